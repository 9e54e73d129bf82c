import { quat } from 'gl-matrix';
import { inChunks, stage, type Job } from '../../jobs/job';
import type { Bounds } from '../../math/bounds';
import { LINEAR_OF_BYTE } from '../../math/color';
import { distance, lerp } from '../../math/vector';
import { pickRows } from '../../mesh/weld/loose-mesh';
import type { Texture } from '../../project/material';
import { poseAt } from '../../project/pose';
import type { CameraObject, SceneObject } from '../../project/project';
import type { CornerColor } from '../export/corner-paint';
import { boundsOfParts, forEach, forEachPart, gatherParts, measure } from '../export/scene';
import type { ExportSource, Part } from '../export/scene';
import { SectionMaker, type ImageFile, type Section } from '../export/sections';
import { indexTriangles, itemsByKey, splitMesh, splitNormals, vectorsAt } from '../export/vertices';
import type { SplitMesh } from '../export/vertices';
import type { ByteSink } from '../project/bytes';
import { GlbBuilder, TARGETS } from './glb-builder';
import { addAnimation } from './write-animation';

const WRAPS = { repeat: 10497, clamp: 33071, mirror: 33648 } as const;
const [NEAREST, LINEAR, LINEAR_MIPMAP_LINEAR] = [9728, 9729, 9987];
const TRANSFORM = 'KHR_texture_transform';
/** Eight bits of linear light would band in the shadows. */
const SHORT_OF_BYTE = Uint16Array.from(LINEAR_OF_BYTE, (light) => light * 65_535 + 0.5);

/** The visible objects with their materials and paint, the cameras, and the animation. */
export function writeGlb(source: ExportSource, sink: ByteSink): Job<void> {
  return new GlbWriter(source).write(sink);
}

class GlbWriter {
  private readonly source: ExportSource;
  private readonly glb = new GlbBuilder();
  private readonly sections: SectionMaker;
  private readonly images = new Map<Uint8Array, number>();

  constructor(source: ExportSource) {
    this.source = source;
    this.sections = new SectionMaker(source, { hasVertexColors: true });
  }

  *write(sink: ByteSink): Job<void> {
    const { project } = this.source;
    const parts = yield* stage(0, 0.05, gatherParts(this.source));
    yield* stage(
      0.05,
      0.85,
      forEachPart(parts, (part) => this.addPart(part)),
    );
    const cameras = project.objects
      .filter((object) => object.kind === 'camera')
      .filter(({ id, visible }) => visible || id === project.activeCameraId);
    if (cameras.length > 0) {
      const bounds = yield* stage(0.85, 0.85, boundsOfParts(parts));
      for (const camera of cameras) this.addCamera(camera, bounds);
    }
    yield* stage(
      0.85,
      0.9,
      addAnimation(this.glb, project, [...parts.map(({ object }) => object), ...cameras]),
    );
    yield* stage(0.9, 1, this.glb.write(project.name, sink));
  }

  /** Objects keep their own space, for the animation's sake. glTF turns a mirrored node's faces round itself. */
  private addNode(object: SceneObject, content: object): void {
    const { position, rotation, scale } = poseAt(object, this.source.frame);
    this.glb.add('nodes', {
      name: object.name,
      translation: position,
      rotation: quat.normalize([], rotation),
      scale: object.kind === 'mesh' ? scale : undefined,
      ...content,
    });
  }

  private addCamera(camera: CameraObject, { min, max }: Bounds): void {
    const { name, lens } = camera;
    const { position } = poseAt(camera, this.source.frame);
    const reach = distance(position, lerp(min, max, 0.5)) + distance(min, max) || 1;
    const range = { znear: reach / 1000, zfar: reach * 100 };
    const projection =
      lens.kind === 'perspective'
        ? { yfov: (lens.fieldOfView * Math.PI) / 180, ...range }
        : { xmag: lens.height / 2, ymag: lens.height / 2, ...range };
    this.addNode(camera, {
      camera: this.glb.add('cameras', { name, type: lens.kind, [lens.kind]: projection }),
    });
  }

  private *addPart({ object, surface }: Part): Job<void> {
    const sections = yield* stage(0, 0.6, this.sections.sectionsOf(surface));
    const split = yield* stage(0.6, 0.7, splitMesh(surface.mesh));
    const normals = yield* stage(0.7, 0.8, splitNormals(split, false));
    const scratch = new Uint32Array(split.count);
    const adding = forEach(sections, (section) => this.addPrimitive(section, split, normals, scratch));
    const primitives = yield* stage(0.8, 1, adding);
    this.addNode(object, { mesh: this.glb.add('meshes', { name: object.name, primitives }) });
  }

  private *addPrimitive(
    section: Section,
    split: SplitMesh,
    normals: Float32Array,
    scratch: Uint32Array,
  ): Job<object> {
    const { glb } = this;
    const { mesh } = split;
    const { triangles, bakedUvs, colorAt } = section;
    const { indices, corners } = bakedUvs
      ? {
          indices: bakedUvs.rows,
          corners: yield* itemsByKey(bakedUvs.values.length / 2, bakedUvs.rows, triangles),
        }
      : yield* indexTriangles(split, triangles, scratch);
    const positions = yield* vectorsAt(mesh.positions, mesh.corners, corners);
    const uvs = bakedUvs?.values ?? (mesh.uvs && (yield* pickRows(mesh.uvs, 2, corners)));
    const colors = colorAt && (yield* linearColors(corners, colorAt));
    const target = TARGETS.vertices;
    return {
      attributes: {
        POSITION: glb.addAccessor(positions, 3, { target, ...(yield* measure(positions)) }),
        NORMAL: glb.addAccessor(yield* vectorsAt(normals, split.drawnCorners, corners), 3, { target }),
        TEXCOORD_0: uvs ? glb.addAccessor(uvs, 2, { target }) : undefined,
        COLOR_0: colors ? glb.addAccessor(colors, 4, { target, normalized: true }) : undefined,
      },
      indices: glb.addAccessor(corners.length < 65_535 ? new Uint16Array(indices) : indices, 1, {
        target: TARGETS.indices,
      }),
      material: this.addMaterial(section),
    };
  }

  private addMaterial({ material, image }: Section): number {
    const { name, baseColor, metallic, roughness, texture, alphaCutoff } = material;
    return this.glb.share('materials', {
      name,
      doubleSided: true,
      ...(alphaCutoff === null ? {} : { alphaMode: 'MASK', alphaCutoff }),
      pbrMetallicRoughness: {
        baseColorFactor: baseColor.map((byte, channel) => (channel < 3 ? LINEAR_OF_BYTE[byte] : byte / 255)),
        baseColorTexture: texture && image ? this.addTexture(texture, image) : undefined,
        metallicFactor: metallic,
        roughnessFactor: roughness,
      },
    });
  }

  private addTexture(
    { offset, rotation, scale, wrapU, wrapV, pixelated }: Texture,
    { mimeType, bytes }: ImageFile,
  ): object {
    const { glb, images } = this;
    const source = images.get(bytes) ?? glb.add('images', { mimeType, bufferView: glb.addView(bytes) });
    images.set(bytes, source);
    const sampler = glb.share('samplers', {
      magFilter: pixelated ? NEAREST : LINEAR,
      minFilter: LINEAR_MIPMAP_LINEAR,
      wrapS: WRAPS[wrapU],
      wrapT: WRAPS[wrapV],
    });
    const index = glb.share('textures', { source, sampler });
    if ([...offset, rotation].every((value) => value === 0) && scale.every((value) => value === 1))
      return { index };
    glb.extensions.add(TRANSFORM);
    return { index, extensions: { [TRANSFORM]: { offset, rotation, scale } } };
  }
}

function* linearColors(corners: Uint32Array, colorAt: CornerColor): Job<Uint16Array> {
  const colors = new Uint16Array(corners.length * 4);
  yield* inChunks(corners.length, 16_384, (start, end) => {
    for (let i = start; i < end; i++) {
      const word = colorAt(corners[i]);
      colors[i * 4] = SHORT_OF_BYTE[word & 255];
      colors[i * 4 + 1] = SHORT_OF_BYTE[(word >> 8) & 255];
      colors[i * 4 + 2] = SHORT_OF_BYTE[(word >> 16) & 255];
      colors[i * 4 + 3] = (word >>> 24) * 257;
    }
  });
  return colors;
}
