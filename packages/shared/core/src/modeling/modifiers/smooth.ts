import { inChunks, stage, type Job } from '../../jobs/job';
import { findEdges, type Edges } from '../../mesh/edges';
import { vertexCount, type Mesh } from '../../mesh/mesh';
import type { SmoothModifier } from './modifier';
import type { Outcome } from './operation';

const CHUNK = 32_768;

/** The neighbours of vertex v are those in `list` from `starts[v]` up to `starts[v + 1]`. */
interface Neighbours {
  readonly starts: Uint32Array;
  readonly list: Uint32Array;
}

/** Each pass moves every vertex toward the middles of its edges. Borders stay, so a mirror's seam still meets. */
export function* smoothMesh(mesh: Mesh, { iterations, factor }: SmoothModifier): Job<Outcome> {
  const vertices = vertexCount(mesh);
  const edges = yield* stage(0, 0.2, findEdges(mesh));
  const neighbours = yield* stage(0.2, 0.3, listNeighbours(edges, vertices));
  function* move(start: Float32Array): Job<Float32Array> {
    let positions = start;
    for (let pass = 0; pass < iterations; pass++) {
      const from = positions;
      const to = (positions = from.slice());
      const job = inChunks(vertices, CHUNK, (first, end) =>
        relax(neighbours, factor / 2, from, to, first, end),
      );
      yield* stage(pass / iterations, (pass + 1) / iterations, job);
    }
    return positions;
  }
  return { made: yield* stage(0.3, 1, move(mesh.positions)), move };
}

/** A vertex on a border gets no neighbours. */
function* listNeighbours({ ends, uses }: Edges, vertices: number): Job<Neighbours> {
  const isOnBorder = new Uint8Array(vertices);
  const counts = new Uint32Array(vertices);
  const count = inChunks(ends.length, 4 * CHUNK, (start, end) => {
    for (let i = start; i < end; i++) {
      counts[ends[i]]++;
      if (uses[i >> 1] === 1) isOnBorder[ends[i]] = 1;
    }
  });
  yield* stage(0, 0.4, count);
  const starts = new Uint32Array(vertices + 1);
  for (let vertex = 0; vertex < vertices; vertex++) {
    starts[vertex + 1] = starts[vertex] + (isOnBorder[vertex] ? 0 : counts[vertex]);
  }
  const list = new Uint32Array(starts[vertices]);
  const fill = inChunks(ends.length, 4 * CHUNK, (start, end) => {
    for (let i = start; i < end; i++) {
      const vertex = ends[i];
      if (isOnBorder[vertex] === 0) list[starts[vertex] + --counts[vertex]] = ends[i ^ 1];
    }
  });
  yield* stage(0.4, 1, fill);
  return { starts, list };
}

function relax(
  { starts, list }: Neighbours,
  amount: number,
  from: Float32Array,
  to: Float32Array,
  start: number,
  end: number,
): void {
  const own = 1 - amount;
  for (let vertex = start, i = starts[start], at = start * 3; vertex < end; vertex++, at += 3) {
    const last = starts[vertex + 1];
    if (i === last) continue;
    const share = amount / (last - i);
    let x = 0;
    let y = 0;
    let z = 0;
    for (; i < last; i++) {
      const neighbour = list[i] * 3;
      x += from[neighbour];
      y += from[neighbour + 1];
      z += from[neighbour + 2];
    }
    to[at] = from[at] * own + x * share;
    to[at + 1] = from[at + 1] * own + y * share;
    to[at + 2] = from[at + 2] * own + z * share;
  }
}
