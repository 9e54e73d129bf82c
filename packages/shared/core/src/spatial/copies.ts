import type { MeshGeometry, VertexRanges } from '../mesh/mesh';
import { treeOf, type Tree } from './tree';

interface Copies {
  readonly rest: Float32Array;
  snapshot: Float32Array | null;
}

/** Holds the copies of the positions that were sculpted last, and no others. */
let known = new WeakMap<Float32Array, Copies>();

function copiesOf(positions: Float32Array): Copies {
  let copies = known.get(positions);
  if (!copies) {
    copies = { rest: positions.slice(), snapshot: null };
    known = new WeakMap([[positions, copies]]);
  }
  return copies;
}

/** The mesh's tree over a copy of its positions, which a stroke leaves alone until it ends. */
export function restTreeOf(mesh: MeshGeometry): Tree {
  const { rest } = copiesOf(mesh.positions);
  const tree = treeOf(mesh);
  return { ...tree, mesh: { ...tree.mesh, positions: rest } };
}

/** Call it after `moved` was written in place, or at the end of the stroke that wrote it. */
export function updateRestCopy({ positions }: MeshGeometry, moved: VertexRanges): void {
  const copies = known.get(positions);
  if (copies) copyRanges(positions, copies.rest, moved);
}

/** The positions as they are now, right only over `ranges` and until the next call. */
export function snapshotOf({ positions }: MeshGeometry, ranges: VertexRanges): Float32Array {
  const snapshot = (copiesOf(positions).snapshot ??= new Float32Array(positions.length));
  copyRanges(positions, snapshot, ranges);
  return snapshot;
}

function copyRanges(from: Float32Array, to: Float32Array, ranges: VertexRanges): void {
  for (let i = 0; i < ranges.length; i += 2)
    to.set(from.subarray(ranges[i] * 3, ranges[i + 1] * 3), ranges[i] * 3);
}
