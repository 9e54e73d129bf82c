import { transformDirection, transformPoint, type Matrix } from '../math/transform';
import type { Ray } from '../math/view';
import { NODE_SIZE, type Tree } from './tree';

/** Tells whether the faces of the node that starts at `at` may come into it. */
export type Beam = (nodes: Float32Array, at: number) => boolean;

/** All that is within `radius` of a line of sight, up to one length of its direction. `toLocal` leads to the mesh's space. */
export function beamAround(sight: Ray, radius: number, toLocal: Matrix): Beam {
  const { sqrt } = Math;
  const { 0: originX, 1: originY, 2: originZ } = transformPoint(toLocal, sight.origin);
  const { 0: alongX, 1: alongY, 2: alongZ } = transformDirection(toLocal, sight.direction);
  const { 0: xx, 1: xy, 2: xz, 4: yx, 5: yy, 6: yz, 8: zx, 9: zy, 10: zz } = toLocal;
  const squaredLength = alongX * alongX + alongY * alongY + alongZ * alongZ || 1;
  return (nodes, at) => {
    const halfX = (nodes[at + 3] - nodes[at]) / 2;
    const halfY = (nodes[at + 4] - nodes[at + 1]) / 2;
    const halfZ = (nodes[at + 5] - nodes[at + 2]) / 2;
    let x = nodes[at] + halfX - originX;
    let y = nodes[at + 1] + halfY - originY;
    let z = nodes[at + 2] + halfZ - originZ;
    let along = (x * alongX + y * alongY + z * alongZ) / squaredLength;
    along = along < 0 ? 0 : along > 1 ? 1 : along;
    // The shortest way from the line to the middle of the box. The widths are measured along it, times its length.
    x -= along * alongX;
    y -= along * alongY;
    z -= along * alongZ;
    const squared = x * x + y * y + z * z;
    const u = x * xx + y * xy + z * xz;
    const v = x * yx + y * yy + z * yz;
    const w = x * zx + y * zy + z * zz;
    const boxWidth = (x < 0 ? -x : x) * halfX + (y < 0 ? -y : y) * halfY + (z < 0 ? -z : z) * halfZ;
    return squared <= boxWidth + nodes[at + 6] * sqrt(squared) + radius * sqrt(u * u + v * v + w * w);
  };
}

/** The runs that may have a face in a beam, without the nodes that are marked in `skipped`. */
export function runsInBeam({ nodes, firstLeaf }: Tree, beam: Beam, skipped?: Uint8Array): number[] {
  const runs: number[] = [];
  let filled = 0;
  let node = 1;
  do {
    const isMet = !skipped?.[node] && beam(nodes, node * NODE_SIZE);
    if (isMet && node < firstLeaf) node *= 2;
    else {
      if (isMet) runs[filled++] = node - firstLeaf;
      // On to the next branch: up past every right child, then across.
      node += 1;
      node /= node & -node;
    }
  } while (node > 1);
  return runs;
}
