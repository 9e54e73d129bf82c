import { finish, inChunks, stage, type Job } from '../jobs/job';
import { faceCount, vertexCount, type MeshGeometry } from './mesh';

const CHUNK = 16_384;

/** Each edge of a mesh once, in the order of their lower vertices. */
export interface Edges {
  readonly count: number;
  /** Two vertices per edge, the lower first. */
  readonly ends: Uint32Array;
  /** Per edge, how many faces use it, up to 255: 1 on a border, 2 inside a surface, more where sheets meet. */
  readonly uses: Uint8Array;
  /** Per edge, two corners that start it, in different faces. On a border the second is -1. */
  readonly sides: Int32Array;
  /** Per corner, the edge to its face's next corner. */
  readonly edgeOfCorner: Uint32Array;
  readonly faceOfCorner: Uint32Array;
}

/** Corners chained by the lower vertex of their edge. Links are corner numbers plus one, so that 0 ends a chain. */
interface Chains {
  readonly heads: Uint32Array;
  readonly links: Uint32Array;
  /** Per higher vertex, one more than the last edge that was found to reach it. */
  readonly latest: Uint32Array;
}

const known = new WeakMap<MeshGeometry['corners'], Edges>();

/** Built once for each topology. */
export function edgesOf(mesh: MeshGeometry): Edges {
  return known.get(mesh.corners) ?? finish(findEdges(mesh));
}

/** `edgesOf` as a job. */
export function* findEdges(mesh: MeshGeometry): Job<Edges> {
  const found = known.get(mesh.corners);
  if (found) return found;
  const vertices = vertexCount(mesh);
  const corners = mesh.corners.length;
  const chains = {
    heads: new Uint32Array(vertices),
    links: new Uint32Array(corners),
    latest: new Uint32Array(vertices),
  };
  const table = {
    count: 0,
    ends: new Uint32Array(corners * 2),
    uses: new Uint8Array(corners),
    sides: new Int32Array(corners * 2).fill(-1),
    edgeOfCorner: new Uint32Array(corners),
    faceOfCorner: new Uint32Array(corners),
  };
  const chain = inChunks(faceCount(mesh), CHUNK, (start, end) =>
    chainCorners(mesh, table, chains, start, end),
  );
  const number = inChunks(vertices, CHUNK, (start, end) => {
    table.count = numberEdges(table, chains, start, end);
  });
  yield* stage(0, 0.4, chain);
  yield* stage(0.4, 1, number);
  const edges = {
    ...table,
    ends: table.ends.slice(0, table.count * 2),
    uses: table.uses.slice(0, table.count),
    sides: table.sides.slice(0, table.count * 2),
  };
  known.set(mesh.corners, edges);
  return edges;
}

/** Leaves each corner's higher vertex in `edgeOfCorner`, for `numberEdges` to replace. */
function chainCorners(mesh: MeshGeometry, table: Edges, chains: Chains, start: number, end: number): void {
  const { faceStarts, corners } = mesh;
  const { edgeOfCorner, faceOfCorner } = table;
  const { heads, links } = chains;
  for (let face = start; face < end; face++) {
    const first = faceStarts[face];
    let to = corners[first];
    for (let corner = faceStarts[face + 1] - 1; corner >= first; corner--) {
      const from = corners[corner];
      const low = from < to ? from : to;
      edgeOfCorner[corner] = from + to - low;
      faceOfCorner[corner] = face;
      links[corner] = heads[low];
      heads[low] = corner + 1;
      to = from;
    }
  }
}

function numberEdges(table: Edges, chains: Chains, start: number, end: number): number {
  const { ends, uses, sides, edgeOfCorner } = table;
  const { heads, links, latest } = chains;
  let count = table.count;
  for (let low = start; low < end; low++) {
    const first = count;
    for (let corner = heads[low] - 1; corner >= 0; corner = links[corner] - 1) {
      const high = edgeOfCorner[corner];
      const edge = latest[high] - 1;
      if (edge >= first) {
        const used = uses[edge];
        if (used < 255) uses[edge] = used + 1;
        sides[edge * 2 + 1] = corner;
        edgeOfCorner[corner] = edge;
      } else {
        ends[count * 2] = low;
        ends[count * 2 + 1] = high;
        uses[count] = 1;
        sides[count * 2] = corner;
        edgeOfCorner[corner] = count;
        latest[high] = ++count;
      }
    }
  }
  return count;
}
