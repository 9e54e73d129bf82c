import { finish, inChunks, stage, type Job } from '../jobs/job';
import { faceCount, vertexCount, type MeshGeometry } from './mesh';
import { RUN_SHIFT, runCount } from './vertex-set';

/** Triangles and quads close around the vertex in one fan. */
export const REGULAR = 0;
/** No edge of the vertex is open, but it has an n-gon, a great many faces, or faces that form no single fan. */
export const IRREGULAR = 1;
/** An edge of the vertex has only one face. */
export const BORDER = 2;

/** What surrounds each vertex. Vertex v owns the entries from `starts[v]` up to `starts[v + 1]` of each list. */
export interface Topology {
  readonly neighbourStarts: Uint32Array;
  /** Each once. Around a `REGULAR` vertex they run counter-clockwise. */
  readonly neighbours: Uint32Array;
  readonly fanStarts: Uint32Array;
  /** The faces around each vertex, lowest first. */
  readonly fans: Uint32Array;
  /** `REGULAR`, `IRREGULAR` or `BORDER`. */
  readonly kinds: Uint8Array;
  /** Per run, 0 if all of its vertices are `REGULAR` with four neighbours, as most of a sculpture's are. */
  readonly mixedRuns: Uint8Array;
}

/** Beside each entry of `fans`, the vertices after and before the fan's own in that face. */
interface Draft extends Topology {
  neighbours: Uint32Array;
  readonly after: Uint32Array;
  readonly before: Uint32Array;
}

const CHUNK = 16_384;
/** Ordering a ring takes time in the square of its size. */
const LARGEST_RING = 64;

const known = new WeakMap<Uint32Array, Topology>();

export function topologyOf(mesh: MeshGeometry): Topology {
  return known.get(mesh.corners) ?? finish(findingTopology(mesh));
}

/** `topologyOf` in slices. */
export function* findingTopology(mesh: MeshGeometry): Job<Topology> {
  const cached = known.get(mesh.corners);
  if (cached) return cached;
  const count = vertexCount(mesh);
  const size = mesh.corners.length;
  const draft: Draft = {
    neighbourStarts: new Uint32Array(count + 1),
    neighbours: new Uint32Array(size),
    fanStarts: new Uint32Array(count + 1),
    fans: new Uint32Array(size),
    kinds: new Uint8Array(count),
    mixedRuns: new Uint8Array(runCount(count)),
    after: new Uint32Array(size),
    before: new Uint32Array(size),
  };
  const { neighbourStarts, fanStarts, fans, kinds, mixedRuns } = draft;
  const countFans = inChunks(size, 16 * CHUNK, (start, end) => tally(mesh.corners, fanStarts, start, end));
  yield* stage(0, 0.1, countFans);
  sumInPlace(fanStarts);
  const free = fanStarts.slice();
  const fillFans = inChunks(faceCount(mesh), CHUNK, (start, end) =>
    dealCorners(mesh, draft, free, start, end),
  );
  yield* stage(0.1, 0.5, fillFans);
  const fillRings = inChunks(count, CHUNK, (start, end) => linkRings(draft, start, end));
  yield* stage(0.5, 1, fillRings);
  const filled = neighbourStarts[count];
  const neighbours =
    filled === draft.neighbours.length ? draft.neighbours : draft.neighbours.slice(0, filled);
  const topology = { neighbourStarts, neighbours, fanStarts, fans, kinds, mixedRuns };
  known.set(mesh.corners, topology);
  return topology;
}

export function neighboursOf({ neighbourStarts, neighbours }: Topology, vertex: number): Uint32Array {
  return neighbours.subarray(neighbourStarts[vertex], neighbourStarts[vertex + 1]);
}

export function facesAround({ fanStarts, fans }: Topology, vertex: number): Uint32Array {
  return fans.subarray(fanStarts[vertex], fanStarts[vertex + 1]);
}

function tally(corners: Uint32Array, counts: Uint32Array, start: number, end: number): void {
  for (let corner = start; corner < end; corner++) counts[corners[corner] + 1]++;
}

function sumInPlace(counts: Uint32Array): void {
  for (let i = 0, size = counts.length, total = 0; i < size; i++) counts[i] = total += counts[i];
}

function dealCorners(mesh: MeshGeometry, draft: Draft, free: Uint32Array, start: number, end: number): void {
  const { faceStarts, corners } = mesh;
  const { fans, after, before, kinds, mixedRuns } = draft;
  for (let face = start, corner = faceStarts[start]; face < end; face++) {
    const last = faceStarts[face + 1];
    if (last - corner > 4)
      for (let i = corner; i < last; i++) {
        kinds[corners[i]] = IRREGULAR;
        mixedRuns[corners[i] >> RUN_SHIFT] = 1;
      }
    let previous = corners[last - 2];
    let vertex = corners[last - 1];
    for (; corner < last; corner++) {
      const next = corners[corner];
      const slot = free[vertex];
      free[vertex] = slot + 1;
      fans[slot] = face;
      after[slot] = next;
      before[slot] = previous;
      previous = vertex;
      vertex = next;
    }
  }
}

function linkRings(draft: Draft, start: number, end: number): void {
  const { fanStarts, neighbourStarts, after, before, mixedRuns } = draft;
  const largest = LARGEST_RING;
  const shift = RUN_SHIFT;
  let { neighbours } = draft;
  let filled = neighbourStarts[start];
  for (let vertex = start, first = fanStarts[start]; vertex < end; vertex++) {
    const last = fanStarts[vertex + 1];
    const ringEnd = filled + last - first;
    if (last - first === 4) {
      // The walk below, unrolled for the four faces that nearly every vertex of a sculpture has.
      const a = after[first];
      const b = before[first];
      const second = after[first + 1];
      const third = after[first + 2];
      const fourth = after[first + 3];
      const c = before[first + (b === second ? 1 : b === third ? 2 : b === fourth ? 3 : 0)];
      const d = before[first + (c === second ? 1 : c === third ? 2 : c === fourth ? 3 : 0)];
      const back = before[first + (d === second ? 1 : d === third ? 2 : d === fourth ? 3 : 0)];
      if (back === a && b !== a && c !== a && d !== a) {
        neighbours[filled] = a;
        neighbours[filled + 1] = b;
        neighbours[filled + 2] = c;
        neighbours[filled + 3] = d;
        neighbourStarts[vertex + 1] = filled = ringEnd;
        first = last;
        continue;
      }
    }
    mixedRuns[vertex >> shift] = 1;
    let at = filled;
    let slot = last;
    if (last - first <= largest && last - first > 2) {
      // Step from each face to the one across its incoming edge. A closed fan comes back after its last face.
      let neighbour = after[first];
      slot = first;
      do {
        neighbours[at++] = neighbour;
        neighbour = before[slot];
        slot = first;
        while (slot < last && after[slot] !== neighbour) slot++;
      } while (slot > first && slot < last && at < ringEnd);
    }
    if (slot === first && at === ringEnd) filled = ringEnd;
    else {
      filled = listLooseNeighbours(draft, vertex, filled);
      neighbours = draft.neighbours;
    }
    neighbourStarts[vertex + 1] = filled;
    first = last;
  }
}

/** For a vertex with no closed fan. Returns where its neighbours end. */
function listLooseNeighbours(draft: Draft, vertex: number, start: number): number {
  const { fanStarts, after, before, kinds } = draft;
  const last = fanStarts[vertex + 1];
  const uses = new Map<number, number>();
  for (let slot = fanStarts[vertex]; slot < last; slot++) {
    uses.set(after[slot], (uses.get(after[slot]) ?? 0) + 1);
    uses.set(before[slot], (uses.get(before[slot]) ?? 0) + 1);
  }
  uses.delete(vertex);
  const needed = start + uses.size + after.length - last;
  if (needed > draft.neighbours.length) {
    const grown = new Uint32Array(needed + (needed >> 3));
    grown.set(draft.neighbours);
    draft.neighbours = grown;
  }
  let filled = start;
  kinds[vertex] = IRREGULAR;
  uses.forEach((faces, neighbour) => {
    draft.neighbours[filled++] = neighbour;
    if (faces === 1) kinds[vertex] = BORDER;
  });
  return filled;
}
