import { finish, inChunks, stage, type Job } from '../jobs/job';
import type { Bounds } from '../math/bounds';
import { vectorAt } from '../math/vector';
import { columnsOf, type Columns } from '../mesh/columns';
import { faceSpan, measuredOnce } from '../mesh/face-measures';
import { vertexCount, type MeshGeometry } from '../mesh/mesh';
import { findingTopology, REGULAR, type Topology } from '../mesh/topology';
import { RUN_SHIFT, RUN_SIZE, runCount } from '../mesh/vertex-set';

/** A node holds its vertices' low x, y, z, their high x, y, z, and their reach. */
export const NODE_SIZE = 7;
const RUNS_PER_CHUNK = 512;
/** Keeps a reach from being rounded down when it is stored. */
const ROUNDING_MARGIN = 1.0001;

/**
 * A binary tree whose leaves are the mesh's runs of vertices. Node 1 is the root, and the children of node n are
 * 2n and 2n + 1. Every point of a face is within the reach of one of its vertices, and a vertex's normal depends
 * on nothing beyond its reach.
 */
export interface Tree {
  readonly mesh: MeshGeometry;
  readonly topology: Topology;
  /** Of vertices. */
  readonly count: number;
  /** The node of run 0. */
  readonly firstLeaf: number;
  readonly nodes: Float32Array;
}

const known = new WeakMap<Float32Array, Tree>();

export function treeOf(mesh: MeshGeometry): Tree {
  return knownTree(mesh) ?? finish(buildingTree(mesh));
}

/** `treeOf` in slices. */
export function* buildingTree(mesh: MeshGeometry): Job<Tree> {
  const cached = knownTree(mesh);
  if (cached) return cached;
  const topology = yield* stage(0, 0.7, findingTopology(mesh));
  const count = vertexCount(mesh);
  const firstLeaf = 2 ** Math.ceil(Math.log2(runCount(count) || 1));
  const { positions, faceStarts, corners } = mesh;
  const nodes = new Float32Array(2 * firstLeaf * NODE_SIZE);
  const tree = { mesh: { positions, faceStarts, corners }, topology, count, firstLeaf, nodes };
  const fit = inChunks(firstLeaf, RUNS_PER_CHUNK, (start, end) => {
    const chunk: number[] = [];
    for (let run = start; run < end; run++) chunk.push(run);
    fitRuns(tree, chunk);
  });
  yield* stage(0.7, 1, fit);
  if (!knownTree(mesh)) known.set(positions, tree);
  return treeOf(mesh);
}

/** Call it after `positions` was written in place, with the runs of the vertices that moved and those around them. */
export function updateTree(mesh: MeshGeometry, runs: readonly number[]): void {
  const tree = knownTree(mesh);
  if (tree) fitRuns(tree, runs);
}

/** The box around a mesh, as it was when the last stroke ended. */
export function meshBounds(mesh: MeshGeometry): Bounds {
  const root = treeOf(mesh).nodes.subarray(NODE_SIZE, 2 * NODE_SIZE);
  return { min: vectorAt(root, 0), max: vectorAt(root, 1) };
}

/**
 * Visits the runs whose gap is below a limit, nearer ones first. `gapTo` is given where a node starts in `nodes`,
 * and `visit` returns the limit from then on.
 */
export function searchTree(
  { firstLeaf }: Tree,
  gapTo: (at: number) => number,
  visit: (run: number) => number,
  firstLimit: number,
): void {
  const size = NODE_SIZE;
  const waiting = [1, gapTo(size)];
  let limit = firstLimit;
  for (let top = 2; top > 0;) {
    let gap = waiting[--top];
    let node = waiting[--top];
    while (gap < limit && node < firstLeaf) {
      node *= 2;
      gap = gapTo(node * size);
      let otherGap = gapTo(node * size + size);
      if (otherGap < gap) {
        const nearer = otherGap;
        otherGap = gap;
        gap = nearer;
        node++;
      }
      if (otherGap < limit) {
        waiting[top++] = node ^ 1;
        waiting[top++] = otherGap;
      }
    }
    if (gap < limit) limit = visit(node - firstLeaf);
  }
}

function knownTree({ positions, corners }: MeshGeometry): Tree | null {
  const tree = known.get(positions);
  return tree?.mesh.corners === corners ? tree : null;
}

function fitRuns(tree: Tree, runs: readonly number[]): void {
  const spanOf = measuredOnce(tree.mesh, faceSpan);
  const columns = columnsOf(tree.mesh.positions);
  let level = new Set<number>();
  for (let i = 0, size = runs.length; i < size; i++) {
    fitLeaf(tree, columns, runs[i], spanOf);
    level.add((tree.firstLeaf + runs[i]) >> 1);
  }
  while (level.size > 0 && !level.has(0)) {
    const parents = new Set<number>();
    level.forEach((node) => {
      fitBranch(tree.nodes, node);
      parents.add(node >> 1);
    });
    level = parents;
  }
}

function fitLeaf(tree: Tree, { xs, ys, zs }: Columns, run: number, spanOf: (face: number) => number): void {
  const { nodes, firstLeaf } = tree;
  const { neighbourStarts, neighbours, kinds, mixedRuns } = tree.topology;
  const start = run << RUN_SHIFT;
  const end = Math.min(tree.count, start + RUN_SIZE);
  let lowX = Infinity;
  let lowY = Infinity;
  let lowZ = Infinity;
  let highX = -Infinity;
  let highY = -Infinity;
  let highZ = -Infinity;
  let longest = 0;
  for (let vertex = start, slot = neighbourStarts[start]; vertex < end; vertex++) {
    const x = xs[vertex * 3];
    const y = ys[vertex * 3];
    const z = zs[vertex * 3];
    if (x < lowX) lowX = x;
    if (x > highX) highX = x;
    if (y < lowY) lowY = y;
    if (y > highY) highY = y;
    if (z < lowZ) lowZ = z;
    if (z > highZ) highZ = z;
    const last = neighbourStarts[vertex + 1];
    for (; slot < last; slot += 1) {
      const other = neighbours[slot];
      if (other < vertex && other >= start) continue;
      const at = other * 3;
      const dx = xs[at] - x;
      const dy = ys[at] - y;
      const dz = zs[at] - z;
      const squared = dx * dx + dy * dy + dz * dz;
      if (squared > longest) longest = squared;
    }
  }
  for (let vertex = start; mixedRuns[run] && vertex < end; vertex++)
    if (kinds[vertex] > REGULAR) longest = Math.max(longest, widestFace(tree.topology, vertex, spanOf) ** 2);
  const at = (firstLeaf + run) * NODE_SIZE;
  nodes[at] = lowX;
  nodes[at + 1] = lowY;
  nodes[at + 2] = lowZ;
  nodes[at + 3] = highX;
  nodes[at + 4] = highY;
  nodes[at + 5] = highZ;
  nodes[at + 6] = Math.sqrt(longest) * ROUNDING_MARGIN;
}

function widestFace({ fanStarts, fans }: Topology, vertex: number, spanOf: (face: number) => number): number {
  let widest = 0;
  for (let slot = fanStarts[vertex]; slot < fanStarts[vertex + 1]; slot++)
    widest = Math.max(widest, spanOf(fans[slot]));
  return widest;
}

function fitBranch(nodes: Float32Array, node: number): void {
  const size = NODE_SIZE;
  for (let i = 0, at = node * size; i < size; i++) {
    const left = nodes[2 * at + i];
    const right = nodes[2 * at + size + i];
    nodes[at + i] = left < right === i < 3 ? left : right;
  }
}
