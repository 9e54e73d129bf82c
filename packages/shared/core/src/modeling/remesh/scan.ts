import type { Job } from '../../jobs/job';
import type { Axis } from '../../math/vector';
import type { MeshGeometry } from '../../mesh/mesh';

/** Triangles and hits between pauses. */
const WORK_PER_SLICE = 20_000;

/**
 * A grid line along the axis meets a triangle at `depth`. The line is at `u` on the next axis and `v` on the one
 * after. `facing` is 1 or -1, by the side from which it meets it.
 */
export type OnHit = (u: number, v: number, depth: number, facing: number, triangle: number) => void;

/**
 * Finds where the grid lines along an axis meet a mesh of triangles, in grid space. Neighbours work out their
 * shared edge with the same numbers, so no line slips between them or meets both.
 */
export function* scanAlong(mesh: MeshGeometry, axis: Axis, onHit: OnHit): Job<void> {
  const count = mesh.corners.length / 3;
  for (let next = 0; next < count;) {
    next = scanSome(mesh, axis, next, onHit);
    yield next / count;
  }
}

/** Returns the triangle to go on from. */
function scanSome({ positions, corners }: MeshGeometry, axis: Axis, first: number, onHit: OnHit): number {
  const { ceil } = Math;
  const uAxis = (axis + 1) % 3;
  const vAxis = (axis + 2) % 3;
  const count = corners.length / 3;
  let triangle = first;
  for (let work = 0; triangle < count && work < WORK_PER_SLICE; triangle++, work++) {
    let low = corners[triangle * 3] * 3;
    let middle = corners[triangle * 3 + 1] * 3;
    let high = corners[triangle * 3 + 2] * 3;
    let winding = 1;
    for (let pass = 0; pass < 2; pass++) {
      if (positions[low + vAxis] > positions[middle + vAxis]) {
        middle += low;
        low = middle - low;
        middle -= low;
        winding = -winding;
      }
      if (pass === 0 && positions[middle + vAxis] > positions[high + vAxis]) {
        high += middle;
        middle = high - middle;
        high -= middle;
        winding = -winding;
      }
    }
    const lowV = positions[low + vAxis];
    const middleV = positions[middle + vAxis];
    const highV = positions[high + vAxis];
    for (let v = ceil(lowV); v < highV; v++, work++) {
      const from = v < middleV ? low : middle;
      const to = v < middleV ? middle : high;
      const onLong = (v - lowV) / (highV - lowV);
      const onShort = (v - positions[from + vAxis]) / (positions[to + vAxis] - positions[from + vAxis]);
      const longU = positions[low + uAxis] + onLong * (positions[high + uAxis] - positions[low + uAxis]);
      const shortU = positions[from + uAxis] + onShort * (positions[to + uAxis] - positions[from + uAxis]);
      const isLongFirst = longU < shortU;
      const endU = isLongFirst ? shortU : longU;
      let u = ceil(isLongFirst ? longU : shortU);
      if (u >= endU) continue;
      const longDepth = positions[low + axis] + onLong * (positions[high + axis] - positions[low + axis]);
      const shortDepth = positions[from + axis] + onShort * (positions[to + axis] - positions[from + axis]);
      for (; u < endU; u++, work++) {
        const depth = longDepth + ((u - longU) / (shortU - longU)) * (shortDepth - longDepth);
        onHit(u, v, depth, isLongFirst ? winding : -winding, triangle);
      }
    }
  }
  return triangle;
}
