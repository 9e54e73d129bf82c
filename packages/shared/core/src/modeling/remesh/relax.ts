import { inChunks, stage, type Job } from '../../jobs/job';
import { uniformFaceStarts } from '../../mesh/mesh';
import { findingTopology, type Topology } from '../../mesh/topology';
import { reflect, type Net } from './net';

const CHUNK = 8192;
/** The part of the way to its neighbours' middle that a vertex slides along the surface in each pass. */
const SLIDE = 0.7;
/** The same across the surface. It irons out the grid's steps on sharp edges; the pass outward limits the shrinking. */
const LIFTS = [0.55, -0.5, 0.55, 0.3];

/** Evens out the quads, which the grid leaves in every size. */
export function* relax(net: Net, placed: Float32Array, planeX: number): Job<Float32Array> {
  const { corners, vertexCount } = net;
  const faceStarts = uniformFaceStarts(corners.length / 4, 4);
  const topology = yield* stage(0, 0.3, findingTopology({ positions: placed, faceStarts, corners }));
  let positions = placed;
  let next: Float32Array = new Float32Array(placed.length);
  reflect(net, positions, planeX);
  for (const [pass, lift] of LIFTS.entries()) {
    const move = inChunks(vertexCount, CHUNK, (start, end) =>
      relaxSome(topology, positions, next, lift, start, end),
    );
    yield* stage(0.3 + (0.7 * pass) / LIFTS.length, 0.3 + (0.7 * (pass + 1)) / LIFTS.length, move);
    [positions, next] = [next, positions];
    reflect(net, positions, planeX);
  }
  return positions;
}

function relaxSome(
  { neighbourStarts, neighbours }: Topology,
  positions: Float32Array,
  next: Float32Array,
  lift: number,
  start: number,
  end: number,
): void {
  const slide = SLIDE;
  for (let vertex = start, at = start * 3; vertex < end; vertex++, at += 3) {
    const first = neighbourStarts[vertex];
    const last = neighbourStarts[vertex + 1];
    const x = positions[at];
    const y = positions[at + 1];
    const z = positions[at + 2];
    let ax = positions[neighbours[last - 1] * 3] - x;
    let ay = positions[neighbours[last - 1] * 3 + 1] - y;
    let az = positions[neighbours[last - 1] * 3 + 2] - z;
    let sumX = 0;
    let sumY = 0;
    let sumZ = 0;
    let normalX = 0;
    let normalY = 0;
    let normalZ = 0;
    for (let slot = first; slot < last; slot++) {
      const other = neighbours[slot] * 3;
      const bx = positions[other] - x;
      const by = positions[other + 1] - y;
      const bz = positions[other + 2] - z;
      normalX += ay * bz - az * by;
      normalY += az * bx - ax * bz;
      normalZ += ax * by - ay * bx;
      sumX += ax = bx;
      sumY += ay = by;
      sumZ += az = bz;
    }
    const squared = normalX * normalX + normalY * normalY + normalZ * normalZ || 1;
    const across = ((lift - slide) * (sumX * normalX + sumY * normalY + sumZ * normalZ)) / squared;
    const count = last - first;
    next[at] = x + (slide * sumX + across * normalX) / count;
    next[at + 1] = y + (slide * sumY + across * normalY) / count;
    next[at + 2] = z + (slide * sumZ + across * normalZ) / count;
  }
}
