import type { Vec3 } from '../math/vector';
import { columnsOf } from '../mesh/columns';
import { RUN_SHIFT, RUN_SIZE } from '../mesh/vertex-set';
import { rimOf, type Footprint, type PlainRuns } from './footprint';
import type { Stamp } from './overlap';
import type { Plane, RestSurface } from './rest-surface';

/** Puts each vertex its weight's share of `shift` away from where `from` has it. */
export function translate(stamp: Stamp, positions: Float32Array, from: Float32Array, shift: Vec3): void {
  const { vertices, weights, count, sway } = stamp;
  const { 0: x, 1: y, 2: z } = shift;
  let shiftX = x;
  let shiftY = y;
  let shiftZ = z;
  for (let i = 0; i < count; i += 1) {
    if (sway) {
      shiftX = x * sway[i * 3];
      shiftY = y * sway[i * 3 + 1];
      shiftZ = z * sway[i * 3 + 2];
    }
    const at = vertices[i] * 3;
    const weight = weights[i];
    positions[at] = from[at] + shiftX * weight;
    positions[at + 1] = from[at + 1] + shiftY * weight;
    positions[at + 2] = from[at + 2] + shiftZ * weight;
  }
}

/** `weighRun` and `translate` in one loop, with the same arithmetic. */
export function translatePlainRuns(
  { runs, tree, ball, stale }: PlainRuns,
  positions: Float32Array,
  shift: Vec3,
): void {
  const { xs: restXs, ys: restYs, zs: restZs } = columnsOf(tree.mesh.positions);
  const { xs, ys, zs } = columnsOf(positions);
  const { x, y, z, perX, perY, perZ } = ball.flat;
  const { 0: shiftX, 1: shiftY, 2: shiftZ } = shift;
  for (let i = 0, size = runs.length, step = RUN_SIZE * 3; i < size; i += 1) {
    const run = runs[i];
    const beyondRim = rimOf(tree, run, ball);
    let at = run * step;
    const end = at + step;
    let far = 0;
    do {
      const dx = (restXs[at] - x) * perX;
      const dy = (restYs[at] - y) * perY;
      const dz = (restZs[at] - z) * perZ;
      const inside = 1 - dx * dx - dy * dy - dz * dz;
      if (inside > 0) {
        const weight = inside * inside;
        xs[at] += shiftX * weight;
        ys[at] += shiftY * weight;
        zs[at] += shiftZ * weight;
      } else if (inside < beyondRim) far |= 1 << (at / 3);
      at += 3;
    } while (at < end);
    stale.add(run, ~far);
  }
}

/**
 * Multiplies each weight by how far its vertex lies under a plane, kept between `least` and `most`.
 * The plane's normal measures a step in the mesh's own space.
 */
export function weighByDepth(
  { vertices, weights, count }: Footprint,
  positions: Float32Array,
  { point, normal }: Plane,
  least: number,
  most: number,
): void {
  const { 0: x, 1: y, 2: z } = normal;
  const level = point[0] * x + point[1] * y + point[2] * z;
  for (let i = 0; i < count; i++) {
    const at = vertices[i] * 3;
    const depth = level - (positions[at] * x + positions[at + 1] * y + positions[at + 2] * z);
    weights[i] *= depth < least ? least : depth > most ? most : depth;
  }
}

/** Narrows the falloff. */
export function sharpen({ weights, count }: Footprint): void {
  for (let i = 0; i < count; i++) weights[i] *= weights[i];
}

/** Draws vertices toward the line through `center` along `direction`. `measure` gives a step's share of that direction. */
export function pinch(
  { vertices, weights, count, sway }: Stamp,
  positions: Float32Array,
  line: { readonly center: Vec3; readonly direction: Vec3; readonly measure: Vec3 },
  rate: number,
): void {
  const { 0: x, 1: y, 2: z } = line.center;
  const { 0: alongX, 1: alongY, 2: alongZ } = line.direction;
  const { 0: perX, 1: perY, 2: perZ } = line.measure;
  for (let i = 0; i < count; i++) {
    const at = vertices[i] * 3;
    const dx = (sway ? x * sway[i * 3] : x) - positions[at];
    const dy = (sway ? y * sway[i * 3 + 1] : y) - positions[at + 1];
    const dz = (sway ? z * sway[i * 3 + 2] : z) - positions[at + 2];
    const height = dx * perX + dy * perY + dz * perZ;
    const share = weights[i] * rate;
    positions[at] += (dx - height * alongX) * share;
    positions[at + 1] += (dy - height * alongY) * share;
    positions[at + 2] += (dz - height * alongZ) * share;
  }
}

/** Moves each vertex along its own normal, by `reach` on each axis. */
export function inflate(footprint: Footprint, positions: Float32Array, rest: RestSurface, reach: Vec3): void {
  const { vertices, weights, count } = footprint;
  const { 0: x, 1: y, 2: z } = reach;
  const { sqrt } = Math;
  for (let i = 0, shift = RUN_SHIFT, within = RUN_SIZE - 1; i < count;) {
    const run = vertices[i] >> shift;
    const { normals } = rest.touch(run);
    for (; i < count && vertices[i] >> shift === run; i++) {
      const at = vertices[i] * 3;
      const from = (vertices[i] & within) * 3;
      const nx = normals[from];
      const ny = normals[from + 1];
      const nz = normals[from + 2];
      const weight = weights[i] / sqrt(nx * nx + ny * ny + nz * nz);
      positions[at] += nx * x * weight;
      positions[at + 1] += ny * y * weight;
      positions[at + 2] += nz * z * weight;
    }
  }
}
