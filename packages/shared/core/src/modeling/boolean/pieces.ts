import { inChunks, type Job } from '../../jobs/job';
import { lerp, vectorAt } from '../../math/vector';
import { faceCount, type MeshGeometry } from '../../mesh/mesh';
import type { Solution } from './solve';

const CHUNK = 2048;
/** How far along its edges the second party's paint begins. */
const COLLAR = 0.02;

/** A face of the result. */
export interface Piece {
  /** The source face that it lies in. */
  readonly face: number;
  readonly vertices: readonly number[];
  /** When it is that whole face, the source corner at each vertex. */
  readonly corners: readonly number[] | null;
}

export interface Pieces {
  readonly positions: Float32Array;
  /** In the order of their source faces. */
  readonly pieces: readonly Piece[];
}

/** Faces that the boolean left whole become the polygons that they were. The others stay triangles. */
export function* gatherPieces(source: MeshGeometry, { positions, triangles, faces }: Solution): Job<Pieces> {
  const heads = new Int32Array(faceCount(source)).fill(-1);
  const links = new Int32Array(faces.length);
  for (let triangle = faces.length - 1; triangle >= 0; triangle--) {
    links[triangle] = heads[faces[triangle]];
    heads[faces[triangle]] = triangle;
  }
  const pieces: Piece[] = [];
  yield* inChunks(heads.length, CHUNK, (start, end) => {
    for (let face = start; face < end; face++) {
      const parts: number[][] = [];
      for (let at = heads[face]; at >= 0; at = links[at])
        parts.push([triangles[at * 3], triangles[at * 3 + 1], triangles[at * 3 + 2]]);
      const whole = wholeFace(source, face, positions, parts);
      if (whole) pieces.push(whole);
      else parts.forEach((vertices) => pieces.push({ face, vertices, corners: null }));
    }
  });
  return { positions, pieces };
}

/** Null unless the triangles have just the face's vertices, and its outline one way round or the other. */
function wholeFace(
  source: MeshGeometry,
  face: number,
  positions: Float32Array,
  parts: number[][],
): Piece | null {
  const first = source.faceStarts[face];
  const sides = source.faceStarts[face + 1] - first;
  if (parts.length !== sides - 2) return null;
  const vertices = new Array<number>(sides).fill(-1);
  let forward = 0;
  let backward = 0;
  for (let part = 0; part < sides - 2; part++) {
    for (let i = 0, last = -1; i <= 3; i++) {
      const vertex = parts[part][i % 3];
      let side = vertices.indexOf(vertex);
      if (side < 0) {
        side = sideAt(source, first, sides, positions, vertex);
        if (side < 0 || vertices[side] >= 0) return null;
        vertices[side] = vertex;
      }
      if (last >= 0 && side === (last + 1) % sides) forward++;
      if (last >= 0 && last === (side + 1) % sides) backward++;
      last = side;
    }
  }
  const corners = vertices.map((_, side) => first + side);
  if (forward === sides && backward === 0) return { face, vertices, corners };
  return backward === sides && forward === 0
    ? { face, vertices: vertices.reverse(), corners: corners.reverse() }
    : null;
}

function sideAt(
  source: MeshGeometry,
  first: number,
  sides: number,
  positions: Float32Array,
  vertex: number,
): number {
  const old = source.positions;
  const at = vertex * 3;
  for (let side = 0; side < sides; side++) {
    const from = source.corners[first + side] * 3;
    if (
      old[from] === positions[at] &&
      old[from + 1] === positions[at + 1] &&
      old[from + 2] === positions[at + 2]
    )
      return side;
  }
  return -1;
}

/**
 * A vertex on the seam can hold only one party's paint, the first's, which would fade across the other's whole face.
 * This cuts a narrow strip off the second's faces along the seam for it to fade in.
 */
export function addCollar({ positions, pieces }: Pieces, firstOtherFace: number): Pieces {
  const count = positions.length / 3;
  const isOwn = new Uint8Array(count);
  for (const { face, vertices } of pieces)
    if (face < firstOtherFace) vertices.forEach((vertex) => (isOwn[vertex] = 1));
  const added: number[] = [];
  const known = new Map<number, number>();
  const between = (from: number, to: number): number => {
    const [seam, other] = isOwn[from] ? [from, to] : [to, from];
    const key = seam * count + other;
    if (!known.has(key)) {
      known.set(key, count + added.length / 3);
      added.push(...lerp(vectorAt(positions, seam), vectorAt(positions, other), COLLAR));
    }
    return known.get(key) as number;
  };
  const split = (piece: Piece): Piece | Piece[] => {
    const { face, vertices } = piece;
    if (face < firstOtherFace) return piece;
    const after = (side: number): number => vertices[(side + 1) % vertices.length];
    const entry = vertices.findIndex((vertex, side) => !isOwn[vertex] && isOwn[after(side)]);
    if (entry < 0) return piece;
    const rest: number[] = [];
    const strips: number[][] = [];
    for (let side = entry; side < entry + vertices.length; side++) {
      const [from, to] = [vertices[side % vertices.length], after(side)];
      if (isOwn[from] !== isOwn[to]) {
        if (isOwn[to]) strips.push([]);
        strips[strips.length - 1].push(between(from, to));
        rest.push(between(from, to));
      }
      (isOwn[to] ? strips[strips.length - 1] : rest).push(to);
    }
    return [...strips, rest].map((outline) => ({ face, vertices: outline, corners: null }));
  };
  const collared = pieces.flatMap(split);
  const all = new Float32Array(positions.length + added.length);
  all.set(positions);
  all.set(added, positions.length);
  return { positions: all, pieces: collared };
}
