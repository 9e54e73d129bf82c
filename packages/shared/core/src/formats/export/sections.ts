import { inChunks, stage, wait, type Job } from '../../jobs/job';
import type { Composite } from '../../layers/composite';
import type { Surface } from '../../layers/surface';
import { wordsOf } from '../../math/bytes';
import { faceCount, type Mesh } from '../../mesh/mesh';
import { triangulating } from '../../mesh/triangulate';
import type { Indexed } from '../../mesh/weld/loose-mesh';
import { getById } from '../../project/access';
import { slotLooks, type SlotLook } from '../../project/backdrop';
import { createTexture, type ImageAsset, type ImagePixels, type Material } from '../../project/material';
import { compositeOf } from '../../project/paint';
import { encodePng } from '../png';
import { patchesOf, sortByKey } from './atlas';
import { bakeColors, bakeTextured, type Baked } from './bake';
import { cornerColors, isPainted, type CornerColor } from './corner-paint';
import { forEach, type ExportSource } from './scene';

const WHITE = [255, 255, 255, 255] as const;
const RGB = 0xffffff;

export type ImageFile = Pick<ImageAsset, 'mimeType' | 'bytes'>;

/** Triangles that one standard material can draw: its colour, times its image, times the corners' colours. */
export interface Section {
  readonly material: Material;
  /** There whenever the material has a texture. */
  readonly image: ImageFile | null;
  /** The mesh's corners, three per triangle. */
  readonly triangles: Uint32Array;
  /** Takes the place of the mesh's UVs, with a row for each entry of `triangles`. */
  readonly bakedUvs: Indexed | null;
  readonly colorAt: CornerColor | null;
}

interface Group {
  readonly slot: number;
  readonly isBaked: boolean;
  readonly faces: Uint32Array;
}

/** Turns layered paint into standard materials. Only the faces that a format cannot otherwise show are baked. */
export class SectionMaker {
  private readonly source: ExportSource;
  private readonly hasVertexColors: boolean;
  private lastDecoded: { image: ImageAsset; pixels: ImagePixels } | null = null;

  constructor(source: ExportSource, format: { hasVertexColors: boolean }) {
    this.source = source;
    this.hasVertexColors = format.hasVertexColors;
  }

  *sectionsOf(surface: Surface): Job<Section[]> {
    const { project, readImage } = this.source;
    const { mesh } = surface;
    const looks = slotLooks(project, surface, () => null);
    const painted = isPainted(surface);
    const mayBake = painted || (mesh.tints !== null && !this.hasVertexColors);
    const composite = mayBake ? compositeOf(project, surface, readImage) : null;
    const triangles = yield* stage(0, 0.05, triangulating(mesh));
    const groups = yield* stage(0.05, 0.1, this.groupFaces(mesh, looks, composite));
    const make = (group: Group): Job<Section> => {
      const look = looks[group.slot];
      const material = getById(project.materials, surface.materialIds[group.slot]);
      return composite && group.isBaked
        ? this.baked(mesh, triangles, group.faces, material, look, composite)
        : this.passedOn(mesh, triangles, group.faces, material, look, composite);
    };
    return yield* stage(
      0.1,
      1,
      forEach(groups, make, ({ faces }) => faces.length),
    );
  }

  private *groupFaces(mesh: Mesh, looks: readonly SlotLook[], composite: Composite | null): Job<Group[]> {
    const { slots } = mesh;
    const { hasVertexColors } = this;
    const isCovered = composite ? coverageTest(mesh, composite, !hasVertexColors) : null;
    const keyOf = (face: number): number => {
      const slot = slots ? slots[face] : 0;
      if (!isCovered) return slot * 2;
      return slot * 2 + ((looks[slot].texture ? isCovered(face) : !hasVertexColors) ? 1 : 0);
    };
    const ends = new Uint32Array(looks.length * 2);
    const order = yield* sortByKey(faceCount(mesh), ends.length, keyOf, ends);
    return [...ends]
      .map((end, key) => ({
        slot: key >> 1,
        isBaked: key % 2 === 1,
        faces: order.subarray(ends[key - 1] ?? 0, end),
      }))
      .filter(({ faces }) => faces.length > 0);
  }

  private *passedOn(
    mesh: Mesh,
    all: Uint32Array,
    faces: Uint32Array,
    material: Material,
    look: SlotLook,
    composite: Composite | null,
  ): Job<Section> {
    const triangles = faces.length === faceCount(mesh) ? all : yield* trianglesOf(mesh, all, faces);
    const tints = mesh.tints && wordsOf(mesh.tints);
    const plain = {
      triangles,
      bakedUvs: null,
      colorAt: tints && ((corner: number): number => tints[corner]),
    };
    if (look.texture)
      return { ...plain, material, image: getById(this.source.project.images, look.texture.imageId) };
    const untextured = { ...material, texture: null, alphaCutoff: null };
    if (!composite) return { ...plain, material: untextured, image: null };
    const colorAt = cornerColors(mesh, composite, look);
    return { ...plain, material: { ...untextured, baseColor: WHITE }, image: null, colorAt };
  }

  private *baked(
    mesh: Mesh,
    all: Uint32Array,
    faces: Uint32Array,
    material: Material,
    look: SlotLook,
    composite: Composite,
  ): Job<Section> {
    const patches = yield* stage(0, 0.05, patchesOf(mesh, all, faces));
    const { color, texture } = look;
    const alphaCutoff = texture ? material.alphaCutoff : null;
    let baking: Job<Baked>;
    if (texture) {
      const pixels = yield* this.decode(getById(this.source.project.images, texture.imageId));
      baking = bakeTextured(mesh, patches, composite, {
        color,
        texture,
        pixels,
        keepsAlpha: alphaCutoff !== null,
      });
    } else baking = bakeColors(mesh, patches, cornerColors(mesh, composite, look));
    const { pixels, triangles, uvs } = yield* stage(0.05, 0.5, baking);
    return {
      material: {
        ...material,
        baseColor: WHITE,
        alphaCutoff,
        texture: { ...createTexture(''), wrapU: 'clamp', wrapV: 'clamp' },
      },
      image: { mimeType: 'image/png', bytes: yield* stage(0.5, 1, encodePng(pixels)) },
      triangles,
      bakedUvs: uvs,
      colorAt: null,
    };
  }

  /** One image is kept at a time: they are large, and objects that share one mostly follow each other. */
  private *decode(image: ImageAsset): Job<ImagePixels> {
    if (this.lastDecoded?.image !== image)
      this.lastDecoded = { image, pixels: yield* wait(this.source.decodeImage(image)) };
    return this.lastDecoded.pixels;
  }
}

/** Whether paint, or a tint if `countsTints`, changes the texture anywhere on a face. */
function coverageTest(mesh: Mesh, composite: Composite, countsTints: boolean): (face: number) => boolean {
  const { faceStarts, corners } = mesh;
  const offsets = wordsOf(composite.offset);
  const gains = composite.gain && wordsOf(composite.gain);
  const tints = countsTints && mesh.tints ? wordsOf(mesh.tints) : null;
  return (face) => {
    for (let corner = faceStarts[face], end = faceStarts[face + 1]; corner < end; corner++) {
      const vertex = corners[corner];
      if (!gains || (gains[vertex] & RGB) !== RGB || (offsets[vertex] & RGB) !== 0) return true;
      if (tints && tints[corner] !== -1) return true;
    }
    return false;
  };
}

function* trianglesOf({ faceStarts }: Mesh, all: Uint32Array, faces: Uint32Array): Job<Uint32Array> {
  let size = 0;
  for (let i = 0, count = faces.length; i < count; i++)
    size += (faceStarts[faces[i] + 1] - faceStarts[faces[i]] - 2) * 3;
  const triangles = new Uint32Array(size);
  let to = 0;
  yield* inChunks(faces.length, 16_384, (start, end) => {
    for (let i = start; i < end; i++) {
      const face = faces[i];
      const last = (faceStarts[face + 1] - 2 * face - 2) * 3;
      for (let from = (faceStarts[face] - 2 * face) * 3; from < last;) triangles[to++] = all[from++];
    }
  });
  return triangles;
}
