import { add, length, normalize, scale, vectorAt, type Vec3 } from '../math/vector';
import { normalsOf } from '../mesh/normals';
import { RUN_SHIFT, RUN_SIZE, runCount } from '../mesh/vertex-set';
import type { Tree } from '../spatial/tree';
import type { Dab, Workpiece } from './dab';
import { falloff, type Ball, type Footprint } from './footprint';

/** A vertex takes all of a dab while the cosine between their normals is above the first, and none below the second. */
const FACING = 0.1;
const AVERTED = -0.5;
/** About how many vertices a dab's plane is averaged from. */
const PLANE_SAMPLES = 64;

export interface Plane {
  readonly point: Vec3;
  readonly normal: Vec3;
}

/** What a stroke remembers of a run from before it touched it. */
interface RunAtRest {
  /** In stretched space, and of any length. */
  readonly normals: Float32Array;
  /** The first one's direction. */
  readonly x: number;
  readonly y: number;
  readonly z: number;
  /** How far the direction of any of them is from that. */
  readonly spread: number;
  readonly isMasked: boolean;
}

function facingShare(cosine: number): number {
  const share = cosine >= FACING ? 1 : cosine > AVERTED ? (cosine - AVERTED) / (FACING - AVERTED) : 0;
  return share * share * (3 - 2 * share);
}

/** True when all of a run takes the whole of a dab along `normal`. */
export function isFacing({ x, y, z, spread }: RunAtRest, normal: Vec3): boolean {
  return x * normal[0] + y * normal[1] + z * normal[2] - spread >= FACING;
}

/**
 * The surface as it was when a stroke began. Dabs are placed and weighed on it, so none is steered by the ones
 * before: ridges come out even, and the tree needs no refitting until the end.
 */
export class RestSurface {
  readonly tree: Tree;
  private readonly work: Workpiece;
  private readonly mask: Uint8Array;
  private readonly liveNormals: Float32Array;
  private readonly runs: (RunAtRest | undefined)[];

  constructor(work: Workpiece, tree: Tree, mask: Uint8Array) {
    this.work = work;
    this.tree = tree;
    this.mask = mask;
    this.runs = new Array<RunAtRest | undefined>(runCount(tree.count));
    this.liveNormals = normalsOf(work.mesh);
  }

  /** Call it before a run's vertices or normals change. */
  touch(run: number): RunAtRest {
    return this.runs[run] ?? this.remember(run);
  }

  /** Lightens the footprint's vertices from `from` on, all of one run, by the sculpt mask. */
  applyMask({ vertices, weights, count }: Footprint, from: number): void {
    const { mask } = this;
    for (let i = from; i < count; i++) weights[i] *= 1 - mask[vertices[i]] / 255;
  }

  /** The same, for those that face away from `normal`: the far side of a thin part. */
  spareFarSide({ normals }: RunAtRest, footprint: Footprint, from: number, normal: Vec3): void {
    const { 0: x, 1: y, 2: z } = normal;
    const { vertices, weights, count } = footprint;
    for (let i = from, within = RUN_SIZE - 1, facing = FACING, { sqrt } = Math; i < count; i++) {
      const at = (vertices[i] & within) * 3;
      const nx = normals[at];
      const ny = normals[at + 1];
      const nz = normals[at + 2];
      const cosine = (nx * x + ny * y + nz * z) / sqrt(nx * nx + ny * ny + nz * nz);
      if (cosine < facing) weights[i] *= facingShare(cosine);
    }
  }

  /** The plane that the near side of the surface under a dab lies along. */
  planeUnder(dab: Dab, ball: Ball, runs: readonly number[]): Plane {
    const { positions } = this.tree.mesh;
    const { 0: towardX, 1: towardY, 2: towardZ } = scale(dab.normal, dab.side);
    let { 0: total, 1: x, 2: y, 3: z, 4: nx, 5: ny, 6: nz } = [0, 0, 0, 0, 0, 0, 0];
    const samples = samplesIn(this.tree, ball, runs);
    for (let i = 0, size = samples.length, { sqrt } = Math; i < size; i += 2) {
      const vertex = samples[i];
      const at = vertex * 3;
      const { normals } = this.touch(vertex >> RUN_SHIFT);
      const from = (vertex & (RUN_SIZE - 1)) * 3;
      const ownX = normals[from];
      const ownY = normals[from + 1];
      const ownZ = normals[from + 2];
      const perLength = 1 / sqrt(ownX * ownX + ownY * ownY + ownZ * ownZ);
      const weight =
        samples[i + 1] * facingShare((ownX * towardX + ownY * towardY + ownZ * towardZ) * perLength);
      total += weight;
      x += positions[at] * weight;
      y += positions[at + 1] * weight;
      z += positions[at + 2] * weight;
      nx += ownX * perLength * weight;
      ny += ownY * perLength * weight;
      nz += ownZ * perLength * weight;
    }
    // The touched face counts for a little, which is all that there is on a coarse mesh.
    const own = 0.05;
    const normal = add(scale([nx, ny, nz], dab.side), scale(dab.normal, own));
    return {
      point: scale(add([x, y, z], scale(dab.center, own)), 1 / (total + own)),
      normal: length(normal) > 0 ? normalize(normal) : dab.normal,
    };
  }

  private remember(run: number): RunAtRest {
    const { mask } = this;
    const { 0: stretchX, 1: stretchY, 2: stretchZ } = this.work.stretch;
    const start = run << RUN_SHIFT;
    const end = Math.min(this.tree.count, start + RUN_SIZE);
    const normals = this.liveNormals.slice(start * 3, end * 3);
    const size = (end - start) * 3;
    for (let at = 0; at < size && (stretchX !== stretchY || stretchX !== stretchZ); at += 3)
      normals.set(
        normalize([normals[at] / stretchX, normals[at + 1] / stretchY, normals[at + 2] / stretchZ]),
        at,
      );
    const { 0: x, 1: y, 2: z } = normalize(vectorAt(normals, 0));
    // The least cosine, squared. Beyond a right angle, the run is as good as turned every way.
    let least = 1;
    let masked = 0;
    for (let vertex = start, at = 0; vertex < end; vertex += 1, at += 3) {
      const nx = normals[at];
      const ny = normals[at + 1];
      const nz = normals[at + 2];
      const along = nx * x + ny * y + nz * z;
      const squared = along > 0 ? (along * along) / (nx * nx + ny * ny + nz * nz) : 0;
      if (squared < least) least = squared;
      masked += mask[vertex];
    }
    const spread = Math.sqrt(2.001 - 2 * Math.sqrt(least));
    const remembered = { normals, x, y, z, spread, isMasked: masked !== 0 };
    this.runs[run] = remembered;
    this.work.preserve(start, end);
    return remembered;
  }
}

/** About `PLANE_SAMPLES` of the vertices in a ball, each followed by its weight. */
function samplesIn({ mesh, count }: Tree, ball: Ball, runs: readonly number[]): number[] {
  const { positions } = mesh;
  const { x, y, z, perX, perY, perZ } = ball.flat;
  // About half of the runs' vertices are in the ball. An odd stride does not fall in step with their order.
  const stride = Math.ceil((runs.length * RUN_SIZE) / 2 / PLANE_SAMPLES) | 1;
  const samples: number[] = [];
  for (let i = 0, size = runs.length, runSize = RUN_SIZE, filled = 0; i < size; i += 1) {
    const start = runs[i] * runSize;
    const end = start + runSize < count ? start + runSize : count;
    for (let vertex = start + stride - 1 - (start % stride); vertex < end; vertex += stride) {
      const at = vertex * 3;
      const dx = (positions[at] - x) * perX;
      const dy = (positions[at + 1] - y) * perY;
      const dz = (positions[at + 2] - z) * perZ;
      const squared = dx * dx + dy * dy + dz * dz;
      if (squared >= 1) continue;
      samples[filled++] = vertex;
      samples[filled++] = falloff(squared);
    }
  }
  return samples;
}
