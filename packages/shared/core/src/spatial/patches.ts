import { boundsOf, type Bounds } from '../math/bounds';
import { distance, lerp, vectorAt, type Vec3 } from '../math/vector';
import { revisionOf } from '../mesh/revision';
import { REGULAR } from '../mesh/topology';
import { isSplitAtSecond, triangulate } from '../mesh/triangulate';
import { RUN_SHIFT, RUN_SIZE } from '../mesh/vertex-set';
import { NODE_SIZE, type Tree } from './tree';

/**
 * A stretch of a run whose vertices lie close together; a run that leaps across the mesh has several. It is laid out
 * as a node of the tree, followed by the range of its triangles' planes: the low x, y, z and the high x, y, z of their
 * unit normals, then the least and the greatest height of a plane above the middle of the box.
 */
export type Patch = Float32Array;

/** From its first vertex, in reaches. */
const WIDEST_PATCH = 10;
/** The planes of a patch with a border, an irregular vertex or a triangle of no area. */
const ANY_WAY = [-1, -1, -1, 1, 1, 1, -Infinity, Infinity];
/** Remembers faces by their low bits, which spares most of the work of meeting each from all its corners. */
const RECENT = new Int32Array(256);

const known = new WeakMap<Tree, { revision: number; runs: Map<number, Patch[]> }>();

/** Gives a run's patches. They are measured as they are needed, and kept until a vertex moves. */
export function patchesIn(tree: Tree): (run: number) => Patch[] {
  const revision = revisionOf(tree.mesh.positions);
  const entry = known.get(tree);
  const runs = entry?.revision === revision ? entry.runs : new Map<number, Patch[]>();
  known.set(tree, { revision, runs });
  return (run) => {
    let patches = runs.get(run);
    if (!patches) runs.set(run, (patches = splitRun(tree, run)));
    return patches;
  };
}

/** True only if each triangle of a patch has `front` in front of it and `back` behind it. */
export function liesBetween(patch: Patch, front: Vec3, back: Vec3): boolean {
  const planes = NODE_SIZE;
  let frontHeight = -patch[planes + 7];
  let backDepth = patch[planes + 6];
  for (let axis = 0; axis < 3; axis += 1) {
    const middle = (patch[axis] + patch[axis + 3]) / 2;
    const toFront = front[axis] - middle;
    const fromBack = middle - back[axis];
    frontHeight += toFront * patch[planes + (toFront > 0 ? axis : axis + 3)];
    backDepth += fromBack * patch[planes + (fromBack > 0 ? axis : axis + 3)];
  }
  return frontHeight > 0 && backDepth > 0;
}

function splitRun(tree: Tree, run: number): Patch[] {
  const { positions } = tree.mesh;
  const at = (tree.firstLeaf + run) * NODE_SIZE;
  const node = tree.nodes.subarray(at, at + NODE_SIZE);
  const reach = node[6];
  const last = Math.min(tree.count, (run << RUN_SHIFT) + RUN_SIZE);
  const patchOf = (start: number, end: number, { min, max }: Bounds): Patch =>
    new Float32Array(min.concat(max, reach, planeRange(tree, start, end, lerp(min, max, 0.5))));
  const whole = { min: vectorAt(node, 0), max: vectorAt(node, 1) };
  if (distance(whole.min, whole.max) <= WIDEST_PATCH * reach) return [patchOf(run << RUN_SHIFT, last, whole)];
  const patches: Patch[] = [];
  for (
    let start = run << RUN_SHIFT, end = start, widest = (WIDEST_PATCH * reach) ** 2;
    start < last;
    start = end
  ) {
    for (end += 1; end < last; end += 1) {
      const x = positions[end * 3] - positions[start * 3];
      const y = positions[end * 3 + 1] - positions[start * 3 + 1];
      const z = positions[end * 3 + 2] - positions[start * 3 + 2];
      if (x * x + y * y + z * z > widest) break;
    }
    patches.push(patchOf(start, end, boundsOf(positions.subarray(start * 3, end * 3))));
  }
  return patches;
}

function planeRange({ mesh, topology }: Tree, start: number, end: number, middle: Vec3): number[] {
  const { positions, faceStarts, corners } = mesh;
  const { fanStarts, fans, kinds } = topology;
  const { sqrt } = Math;
  for (let vertex = start, regular = REGULAR; vertex < end; vertex += 1)
    if (kinds[vertex] > regular) return ANY_WAY;
  const faces: number[] = [];
  const recent = RECENT.fill(-1);
  for (let slot = fanStarts[start], last = fanStarts[end], filled = 0; slot < last; slot += 1) {
    const face = fans[slot];
    if (recent[face & 255] !== face) faces[filled++] = recent[face & 255] = face;
  }
  const triangles = triangulate(mesh);
  const { 0: middleX, 1: middleY, 2: middleZ } = middle;
  let lowest = Infinity;
  let highest = -Infinity;
  let lowX = 1;
  let lowY = 1;
  let lowZ = 1;
  let highX = -1;
  let highY = -1;
  let highZ = -1;
  for (let i = 0, size = faces.length; i < size; i += 1) {
    const face = faces[i];
    const first = faceStarts[face];
    const sides = faceStarts[face + 1] - first;
    // Regular vertices have only triangles and quads, which are fans from one corner.
    const hub = sides > 3 && isSplitAtSecond(triangles, face, first) ? 1 : 0;
    const a = corners[first + hub] * 3;
    const b = corners[first + hub + 1] * 3;
    const ax = positions[a];
    const ay = positions[a + 1];
    const az = positions[a + 2];
    let vx = positions[b] - ax;
    let vy = positions[b + 1] - ay;
    let vz = positions[b + 2] - az;
    let side = 2;
    do {
      const c = corners[first + ((hub + side) & 3)] * 3;
      const ux = vx;
      const uy = vy;
      const uz = vz;
      vx = positions[c] - ax;
      vy = positions[c + 1] - ay;
      vz = positions[c + 2] - az;
      let x = uy * vz - uz * vy;
      let y = uz * vx - ux * vz;
      let z = ux * vy - uy * vx;
      const length = sqrt(x * x + y * y + z * z);
      if (!(length > 0)) return ANY_WAY;
      if ((x /= length) < lowX) lowX = x;
      if ((y /= length) < lowY) lowY = y;
      if ((z /= length) < lowZ) lowZ = z;
      if (x > highX) highX = x;
      if (y > highY) highY = y;
      if (z > highZ) highZ = z;
      const height = x * (ax - middleX) + y * (ay - middleY) + z * (az - middleZ);
      if (height < lowest) lowest = height;
      if (height > highest) highest = height;
      side += 1;
    } while (side < sides);
  }
  return [lowX, lowY, lowZ, highX, highY, highZ, lowest, highest];
}
