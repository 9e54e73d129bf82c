/**
 * The squared distance from a point to the triangle of three vertices. The shares of the second and third vertex
 * in the nearest place are left in `shares`.
 */
export function gapToTriangle(
  positions: Float32Array,
  first: number,
  second: number,
  third: number,
  x: number,
  y: number,
  z: number,
  shares: Float64Array,
): number {
  const ax = positions[first * 3];
  const ay = positions[first * 3 + 1];
  const az = positions[first * 3 + 2];
  const bx = positions[second * 3] - ax;
  const by = positions[second * 3 + 1] - ay;
  const bz = positions[second * 3 + 2] - az;
  const cx = positions[third * 3] - ax;
  const cy = positions[third * 3 + 1] - ay;
  const cz = positions[third * 3 + 2] - az;
  const px = x - ax;
  const py = y - ay;
  const pz = z - az;
  const bb = bx * bx + by * by + bz * bz;
  const bc = bx * cx + by * cy + bz * cz;
  const cc = cx * cx + cy * cy + cz * cz;
  const pb = px * bx + py * by + pz * bz;
  const pc = px * cx + py * cy + pz * cz;
  const area = bb * cc - bc * bc;
  const footU = (cc * pb - bc * pc) / area;
  const footV = (bb * pc - bc * pb) / area;
  const isOver = footU >= 0 && footV >= 0 && footU + footV <= 1;
  let least = -1;
  // Unless the point is over the triangle, the nearest place is on one of its three edges.
  for (let edge = isOver ? 3 : 0, last = isOver ? 3 : 2; edge <= last; edge++) {
    let along = edge === 0 ? pb / bb : edge === 1 ? pc / cc : (pc - pb + bb - bc) / (bb - 2 * bc + cc);
    along = along > 1 ? 1 : along > 0 ? along : 0;
    const u = isOver ? footU : edge === 0 ? along : edge === 1 ? 0 : 1 - along;
    const v = isOver ? footV : edge === 0 ? 0 : along;
    const dx = px - u * bx - v * cx;
    const dy = py - u * by - v * cy;
    const dz = pz - u * bz - v * cz;
    const gap = dx * dx + dy * dy + dz * dz;
    if (least >= 0 && gap >= least) continue;
    least = gap;
    shares[0] = u;
    shares[1] = v;
  }
  return least;
}
