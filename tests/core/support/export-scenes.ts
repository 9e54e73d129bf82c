import type { Keyframe } from '@sculpt/core/animation/keyframe';
import { encodePng } from '@sculpt/core/formats/png';
import { finish } from '@sculpt/core/jobs/job';
import { createLayer } from '@sculpt/core/layers/layer';
import type { Surface } from '@sculpt/core/layers/surface';
import type { Rgba } from '@sculpt/core/math/color';
import { IDENTITY_TRANSFORM } from '@sculpt/core/math/transform';
import type { Vec3 } from '@sculpt/core/math/vector';
import { NO_ATTRIBUTES, packFaces, type Mesh } from '@sculpt/core/mesh/mesh';
import { updateMeshObject } from '@sculpt/core/project/access';
import { createTexture, type ImagePixels, type Texture } from '@sculpt/core/project/material';
import type { CameraObject, MeshObject, Project } from '@sculpt/core/project/project';

import { projectWith } from './projects';

export function sceneOf(mesh: Mesh, surface: Partial<Surface> = {}, changes: Partial<MeshObject> = {}) {
  const plain = projectWith(mesh);
  return updateMeshObject(plain, plain.objects[0].id, (object) => ({
    ...object,
    ...changes,
    surface: { ...object.surface, ...surface },
  }));
}

export function layerOf(vertices: number, colorOf: (vertex: number) => Rgba) {
  return createLayer(
    'base',
    'Base',
    Uint8Array.from({ length: vertices * 4 }, (_, i) => colorOf(i >> 2)[i & 3]),
  );
}

export const filledWith = (vertices: number, color: Rgba) => layerOf(vertices, () => color);

export function pixelsOf(side: number, colorOf: (x: number, y: number) => Rgba): ImagePixels {
  const rgba = new Uint8Array(side * side * 4);
  for (let i = 0; i < side * side; i++) rgba.set(colorOf(i % side, Math.floor(i / side)), i * 4);
  return { width: side, height: side, rgba };
}

/** Gives every material this texture, over white. */
export function withTexture(project: Project, pixels: ImagePixels, changes: Partial<Texture> = {}): Project {
  const { width, height } = pixels;
  const texture = { ...createTexture('image'), ...changes };
  return {
    ...project,
    images: [
      {
        id: 'image',
        role: 'texture',
        mimeType: 'image/png',
        bytes: finish(encodePng(pixels)),
        width,
        height,
      },
    ],
    materials: project.materials.map((material) => ({
      ...material,
      baseColor: [255, 255, 255, 255],
      texture,
    })),
  };
}

/** Three unit squares in a row along X. Each shows the whole of a texture, so their UVs overlap. */
export function sheetMesh(): Mesh {
  const points = [0, 1, 2, 3].flatMap((x) => [x, 0, 0, x, 1, 0]);
  const faces = [0, 2, 4].map((first) => [first, first + 2, first + 3, first + 1]);
  const uvs = Float32Array.from(faces.flatMap(() => [0, 1, 1, 1, 1, 0, 0, 0]));
  return { ...NO_ATTRIBUTES, ...packFaces(faces), positions: Float32Array.from(points), uvs };
}

/** The sheet, orange above and green below, with its first square painted blue and its last untouched. */
export function texturedSheet() {
  const layers = [layerOf(8, (vertex) => [0, 0, 255, vertex < 4 ? 255 : 0])];
  const pixels = pixelsOf(16, (_, y) => (y < 8 ? [255, 128, 0, 255] : [0, 160, 0, 255]));
  return withTexture(sceneOf(sheetMesh(), { layers }), pixels);
}

/** Adds an active camera that sees six units along -Z. With two places, it moves between them by frame 10. */
export function withShot(project: Project, ...places: Vec3[]): Project {
  const handles = [0, 1, 2].map(() => [1 / 3, 0] as const);
  const keyframes = places.map((value, i): Keyframe => ({
    id: `key-${i}`,
    channel: 'position',
    frame: i * 10,
    value,
    inHandles: handles,
    outHandles: handles,
  }));
  const lens = { kind: 'orthographic', height: 6 } as const;
  const placed = { id: 'camera', name: 'Camera', visible: true, transform: IDENTITY_TRANSFORM };
  const camera: CameraObject = { ...placed, kind: 'camera', keyframes, lens };
  return { ...project, objects: [...project.objects, camera], activeCameraId: camera.id };
}

/** The corners of a binary STL's triangles, as x, y, z. */
export function stlPoints(file: Uint8Array) {
  const view = new DataView(file.buffer, file.byteOffset);
  return Array.from({ length: view.getUint32(80, true) * 9 }, (_, i) =>
    view.getFloat32(84 + Math.floor(i / 9) * 50 + 12 + (i % 9) * 4, true),
  );
}
