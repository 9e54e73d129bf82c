import { inChunks, stage, type Job } from '../../jobs/job';
import { CHUNK, type Plan } from './plan';

/** `smooth` is Catmull-Clark. `flat` splits faces and moves nothing. */
export type SubdivisionStyle = 'smooth' | 'flat';

/**
 * Per vertex, a bit for each mirror plane that it lies on. A border in such a plane is smoothed as if the other
 * half were there, so that the seam gets no ridge.
 */
export type Seams = Uint8Array;

/**
 * Every sum is of 32-bit values in 64 bits, where it is exact, so the order of a vertex's neighbours does not
 * matter and a symmetric mesh stays exactly symmetric.
 */
interface Work extends Plan {
  readonly isSmooth: boolean;
  readonly seams: Seams | null;
  /** Per vertex, the bits of the planes in which it has a border edge. */
  readonly joins: Uint8Array;
  readonly old: Float32Array;
  readonly points: Float32Array;
  /** Per vertex, x, y, z summed over its neighbours and face points, or over its neighbours along sharp edges. */
  readonly sums: Float64Array;
  /** Per vertex, how many of its edges are smooth, and how many are sharp: on a border, or where sheets meet. */
  readonly smoothEdges: Float32Array;
  readonly sharpEdges: Uint32Array;
}

export function* placePoints(
  plan: Plan,
  old: Float32Array,
  style: SubdivisionStyle,
  seams: Seams | null = null,
): Job<Float32Array> {
  const vertices = plan.vertexPoints.length;
  const work: Work = {
    ...plan,
    isSmooth: style === 'smooth',
    seams,
    joins: new Uint8Array(seams ? vertices : 0),
    old,
    points: new Float32Array(plan.pointCount * 3),
    sums: new Float64Array(vertices * 3),
    smoothEdges: new Float32Array(vertices),
    sharpEdges: new Uint32Array(vertices),
  };
  const over = (count: number, place: typeof placeFacePoints): Job<void> =>
    inChunks(count, CHUNK, (start, end) => place(work, start, end));
  yield* stage(0, 0.2, over(plan.facePoints.length, placeFacePoints));
  yield* stage(0.2, 0.85, over(plan.edges.count, placeEdgePoints));
  addReflections(work);
  yield* stage(0.85, 1, over(vertices, placeVertexPoints));
  return work.points;
}

function placeFacePoints(work: Work, start: number, end: number): void {
  const { faceStarts, corners, facePoints, old, points } = work;
  for (let face = start, corner = faceStarts[start]; face < end; face++) {
    const last = faceStarts[face + 1];
    const sides = last - corner;
    let x = 0;
    let y = 0;
    let z = 0;
    for (; corner < last; corner++) {
      const from = corners[corner] * 3;
      x += old[from];
      y += old[from + 1];
      z += old[from + 2];
    }
    const to = facePoints[face] * 3;
    points[to] = x / sides;
    points[to + 1] = y / sides;
    points[to + 2] = z / sides;
  }
}

function placeEdgePoints(work: Work, start: number, end: number): void {
  const { isSmooth, edgePoints, facePoints, old, points, sums, smoothEdges, sharpEdges } = work;
  const { ends, uses, sides, faceOfCorner } = work.edges;
  for (let edge = start; edge < end; edge++) {
    const low = ends[edge * 2];
    const high = ends[edge * 2 + 1];
    const a = low * 3;
    const b = high * 3;
    const to = edgePoints[edge] * 3;
    const ax = old[a];
    const ay = old[a + 1];
    const az = old[a + 2];
    const bx = old[b];
    const by = old[b + 1];
    const bz = old[b + 2];
    if (!isSmooth || uses[edge] !== 2) {
      points[to] = (ax + bx) / 2;
      points[to + 1] = (ay + by) / 2;
      points[to + 2] = (az + bz) / 2;
      if (isSmooth) finishSharpEdge(work, edge, low, high);
      continue;
    }
    const left = facePoints[faceOfCorner[sides[edge * 2]]] * 3;
    const right = facePoints[faceOfCorner[sides[edge * 2 + 1]]] * 3;
    // Half of each face point: a vertex meets each of its faces along two edges.
    const x = (points[left] + points[right]) / 2;
    const y = (points[left + 1] + points[right + 1]) / 2;
    const z = (points[left + 2] + points[right + 2]) / 2;
    points[to] = (ax + bx) / 4 + x / 2;
    points[to + 1] = (ay + by) / 4 + y / 2;
    points[to + 2] = (az + bz) / 4 + z / 2;
    smoothEdges[low]++;
    smoothEdges[high]++;
    if (sharpEdges[low] === 0) {
      sums[a] += bx + x;
      sums[a + 1] += by + y;
      sums[a + 2] += bz + z;
    }
    if (sharpEdges[high] === 0) {
      sums[b] += ax + x;
      sums[b + 1] += ay + y;
      sums[b + 2] += az + z;
    }
  }
}

function finishSharpEdge(work: Work, edge: number, low: number, high: number): void {
  const { seams, joins, edges, old, points, sums, smoothEdges, sharpEdges } = work;
  const planes = seams && edges.uses[edge] === 1 ? seams[low] & seams[high] : 0;
  if (planes === 0) {
    addSharpNeighbour(work, low, high * 3);
    addSharpNeighbour(work, high, low * 3);
    return;
  }
  const face = work.facePoints[edges.faceOfCorner[edges.sides[edge * 2]]] * 3;
  for (let axis = 0; axis < 3; axis++) {
    const middle = planes & (1 << axis) ? 0 : points[face + axis];
    const a = low * 3 + axis;
    const b = high * 3 + axis;
    points[work.edgePoints[edge] * 3 + axis] = (old[a] + old[b]) / 4 + middle / 2;
    // The two halves share this edge, so each counts half of it.
    if (sharpEdges[low] === 0) sums[a] += (old[b] + middle) / 2;
    if (sharpEdges[high] === 0) sums[b] += (old[a] + middle) / 2;
  }
  for (const vertex of [low, high]) {
    smoothEdges[vertex] += 0.5;
    joins[vertex] |= planes;
  }
}

/** Gives each vertex on a seam the neighbours that it has in the other half. */
function addReflections({ joins, sums, smoothEdges, sharpEdges }: Work): void {
  for (let vertex = 0, count = joins.length; vertex < count; vertex++) {
    for (let planes = joins[vertex], plane = 0; planes !== 0; planes >>= 1, plane++) {
      if ((planes & 1) === 0) continue;
      smoothEdges[vertex] *= 2;
      sharpEdges[vertex] *= 2;
      for (let axis = 0; axis < 3; axis++) sums[vertex * 3 + axis] *= axis === plane ? 0 : 2;
    }
  }
}

function addSharpNeighbour({ old, sums, sharpEdges }: Work, vertex: number, neighbourAt: number): void {
  const isFirst = sharpEdges[vertex]++ === 0;
  for (let axis = 0, at = vertex * 3; axis < 3; axis++, at++) {
    sums[at] = (isFirst ? 0 : sums[at]) + old[neighbourAt + axis];
  }
}

/** A vertex on a border follows the border alone. The corner of a sheet stays, as does a meeting of borders. */
function placeVertexPoints(work: Work, start: number, end: number): void {
  const { vertexPoints, old, points, sums, smoothEdges, sharpEdges } = work;
  for (let vertex = start, from = start * 3; vertex < end; vertex++, from += 3) {
    const smooth = smoothEdges[vertex];
    const sharp = sharpEdges[vertex];
    let own = 1;
    let others = 0;
    if (smooth > 0 && sharp === 0) {
      own = (smooth - 2) / smooth;
      others = 1 / (smooth * smooth);
    } else if (smooth > 0 && sharp === 2) {
      own = 0.75;
      others = 0.125;
    }
    const to = vertexPoints[vertex] * 3;
    points[to] = old[from] * own + sums[from] * others;
    points[to + 1] = old[from + 1] * own + sums[from + 1] * others;
    points[to + 2] = old[from + 2] * own + sums[from + 2] * others;
  }
}
