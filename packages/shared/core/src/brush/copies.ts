import type { MeshGeometry, VertexRanges } from '../mesh/mesh';
import { revisionOf } from '../mesh/revision';
import { treeOf, type Tree } from '../spatial/tree';

interface Copies {
  readonly rest: Float32Array;
  /** Of the positions that `rest` equals. */
  revision: number;
  snapshot: Float32Array | null;
}

/** Holds the copies of the positions that were sculpted last, and no others. */
let known = new WeakMap<Float32Array, Copies>();

function copiesOf(positions: Float32Array): Copies {
  let copies = known.get(positions);
  if (!copies) {
    copies = { rest: positions.slice(), revision: revisionOf(positions), snapshot: null };
    known = new WeakMap([[positions, copies]]);
  }
  return copies;
}

/** The mesh's tree over a copy of its positions, which a stroke leaves alone until it ends. */
export function restTreeOf(mesh: MeshGeometry): Tree {
  const { rest, revision } = copiesOf(mesh.positions);
  if (revision !== revisionOf(mesh.positions)) updateRestCopy(mesh, [0, rest.length / 3]);
  const tree = treeOf(mesh);
  return { ...tree, mesh: { ...tree.mesh, positions: rest } };
}

/** At a stroke's end, it spares the next stroke from copying the whole mesh. */
export function updateRestCopy({ positions }: MeshGeometry, moved: VertexRanges): void {
  const copies = copiesOf(positions);
  copyRanges(positions, copies.rest, moved);
  copies.revision = revisionOf(positions);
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
