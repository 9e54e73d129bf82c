import { boundsOf } from '../math/bounds';
import { invert, transformDirection, transformPoint, type Matrix } from '../math/transform';
import { vectorAt } from '../math/vector';
import { vertexCount, type MeshGeometry } from '../mesh/mesh';
import { raycast } from '../spatial/raycast';

export const PREVIEW_SIDE = 28;
const OUTLINE_SAMPLES = 400;
const NOTHING = -1;
/** Where a layer is transparent, the mesh still shows faintly. */
const BARE = 214;

/** For each pixel of a small square picture of the mesh, top row first, the vertex seen there. */
export function previewVertices(mesh: MeshGeometry, localToCamera: Matrix): Int32Array {
  const seen = new Int32Array(PREVIEW_SIDE * PREVIEW_SIDE).fill(NOTHING);
  const toLocal = invert(localToCamera);
  if (!toLocal) return seen;
  const count = vertexCount(mesh);
  const samples = Math.min(count, OUTLINE_SAMPLES);
  const outline = Array.from({ length: samples }, (_, sample) =>
    transformPoint(localToCamera, vectorAt(mesh.positions, Math.floor((sample * count) / samples))),
  );
  const { min, max } = boundsOf(outline.flat());
  const side = Math.max(max[0] - min[0], max[1] - min[1]) * 1.05;
  const direction = transformDirection(toLocal, [0, 0, -1]);
  const fromMiddle = (pixel: number): number => ((pixel + 0.5) / PREVIEW_SIDE - 0.5) * side;
  return seen.map((_, pixel) => {
    const x = (min[0] + max[0]) / 2 + fromMiddle(pixel % PREVIEW_SIDE);
    const y = (min[1] + max[1]) / 2 - fromMiddle(Math.floor(pixel / PREVIEW_SIDE));
    const hit = raycast(mesh, { origin: transformPoint(toLocal, [x, y, max[2] + side]), direction });
    return hit ? mesh.corners[hit.corners[hit.weights.indexOf(Math.max(...hit.weights))]] : NOTHING;
  });
}

/** A layer's colours, or a mask's values in grey, as r, g, b, a bytes for each pixel of `previewVertices`. */
export function previewPixels(seen: Int32Array, values: Uint8Array, kind: 'colors' | 'mask'): Uint8Array {
  const rgba = new Uint8Array(seen.length * 4);
  seen.forEach((vertex, pixel) => {
    if (vertex === NOTHING) return;
    for (let channel = 0; channel < 3; channel++) {
      rgba[pixel * 4 + channel] =
        kind === 'mask'
          ? values[vertex]
          : Math.round(BARE + ((values[vertex * 4 + channel] - BARE) * values[vertex * 4 + 3]) / 255);
    }
    rgba[pixel * 4 + 3] = 255;
  });
  return rgba;
}
