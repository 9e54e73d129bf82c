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
  readonly seams: Seams | null;
  /** For each vertex that has a border edge in a mirror plane, the bits of those planes. */
  readonly joins: Map<number, number>;
  readonly old: Float32Array;
  readonly points: Float32Array;
  /** Per vertex: x, y, z summed over its neighbours along smooth edges and its face points, then those edges' count. */
  readonly smoothSums: Float64Array;
  /** The same over its neighbours along sharp edges, which are on a border or where sheets meet. */
  readonly sharpSums: Float64Array;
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
    seams,
    joins: new Map(),
    old,
    points: new Float32Array(plan.pointCount * 3),
    smoothSums: new Float64Array(vertices * 4),
    sharpSums: new Float64Array(vertices * 4),
  };
  const over = (count: number, place: typeof placeFacePoints): Job<void> =>
    inChunks(count, CHUNK, (start, end) => place(work, start, end));
  yield* stage(0, 0.2, over(plan.facePoints.length, placeFacePoints));
  yield* stage(0.2, 0.85, over(plan.edges.count, style === 'smooth' ? placeEdgePoints : placeMidpoints));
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

function placeMidpoints(work: Work, start: number, end: number): void {
  const { edgePoints, old, points } = work;
  const { ends } = work.edges;
  for (let edge = start; edge < end; edge++) {
    const a = ends[edge * 2] * 3;
    const b = ends[edge * 2 + 1] * 3;
    const to = edgePoints[edge] * 3;
    points[to] = (old[a] + old[b]) / 2;
    points[to + 1] = (old[a + 1] + old[b + 1]) / 2;
    points[to + 2] = (old[a + 2] + old[b + 2]) / 2;
  }
}

/** Edges come in runs that share their lower vertex, whose sum is kept at hand meanwhile. */
function placeEdgePoints(work: Work, start: number, end: number): void {
  const { edgePoints, facePoints, old, points, smoothSums: sums } = work;
  const { ends, uses, sides, faceOfCorner } = work.edges;
  for (let edge = start, side = start * 2; edge < end;) {
    const low = ends[side];
    const ax = old[low * 3];
    const ay = old[low * 3 + 1];
    const az = old[low * 3 + 2];
    let sumX = 0;
    let sumY = 0;
    let sumZ = 0;
    let count = 0;
    do {
      const high = ends[side + 1];
      if (uses[edge] === 2) {
        let at = high * 3;
        const bx = old[at];
        const by = old[at + 1];
        const bz = old[at + 2];
        const left = facePoints[faceOfCorner[sides[side]]] * 3;
        const right = facePoints[faceOfCorner[sides[side + 1]]] * 3;
        // Half of each face point: a vertex meets each of its faces along two edges.
        const x = (points[left] + points[right]) / 2;
        const y = (points[left + 1] + points[right + 1]) / 2;
        const z = (points[left + 2] + points[right + 2]) / 2;
        at = edgePoints[edge] * 3;
        points[at] = (ax + bx + x + x) / 4;
        points[at + 1] = (ay + by + y + y) / 4;
        points[at + 2] = (az + bz + z + z) / 4;
        sumX += bx + x;
        sumY += by + y;
        sumZ += bz + z;
        count++;
        at = high * 4;
        sums[at] += ax + x;
        sums[at + 1] += ay + y;
        sums[at + 2] += az + z;
        sums[at + 3] += 1;
      } else {
        placeSharpEdgePoint(work, edge, low, high);
      }
      side += 2;
    } while (++edge < end && ends[side] === low);
    sums[low * 4] += sumX;
    sums[low * 4 + 1] += sumY;
    sums[low * 4 + 2] += sumZ;
    sums[low * 4 + 3] += count;
  }
}

function placeSharpEdgePoint(work: Work, edge: number, low: number, high: number): void {
  const { seams, edges, old, points } = work;
  const planes = seams && edges.uses[edge] === 1 ? seams[low] & seams[high] : 0;
  const face = work.facePoints[edges.faceOfCorner[edges.sides[edge * 2]]] * 3;
  const sums = planes ? work.smoothSums : work.sharpSums;
  // The two halves share an edge on a seam, so each counts half of it.
  const share = planes ? 0.5 : 1;
  for (let axis = 0; axis < 3; axis++) {
    const a = old[low * 3 + axis];
    const b = old[high * 3 + axis];
    const faces = planes === 0 || planes & (1 << axis) ? 0 : points[face + axis];
    points[work.edgePoints[edge] * 3 + axis] = ((a + b) * share) / 2 + faces / 2;
    sums[low * 4 + axis] += (b + faces) * share;
    sums[high * 4 + axis] += (a + faces) * share;
  }
  sums[low * 4 + 3] += share;
  sums[high * 4 + 3] += share;
  if (planes === 0) return;
  for (const vertex of [low, high]) work.joins.set(vertex, (work.joins.get(vertex) ?? 0) | planes);
}

/** Gives each vertex on a seam the neighbours that it has in the other half. */
function addReflections({ joins, smoothSums, sharpSums }: Work): void {
  joins.forEach((planes, vertex) => {
    for (let plane = 0; plane < 3; plane++) {
      if ((planes & (1 << plane)) === 0) continue;
      for (let part = 0; part < 4; part++) {
        smoothSums[vertex * 4 + part] *= part === plane ? 0 : 2;
        sharpSums[vertex * 4 + part] *= part === plane ? 0 : 2;
      }
    }
  });
}

/** A vertex on a border follows the border alone. The corner of a sheet stays, as does a meeting of borders. */
function placeVertexPoints(work: Work, start: number, end: number): void {
  const { vertexPoints, old, points, smoothSums, sharpSums } = work;
  for (let vertex = start, from = start * 3, at = start * 4; vertex < end; vertex++, from += 3, at += 4) {
    const smooth = smoothSums[at + 3];
    const sharp = sharpSums[at + 3];
    let sums = smoothSums;
    let own = 1;
    let others = 0;
    if (smooth > 0 && sharp === 0) {
      own = (smooth - 2) / smooth;
      others = 1 / (smooth * smooth);
    } else if (smooth > 0 && sharp === 2) {
      sums = sharpSums;
      own = 0.75;
      others = 0.125;
    }
    const to = vertexPoints[vertex] * 3;
    points[to] = old[from] * own + sums[at] * others;
    points[to + 1] = old[from + 1] * own + sums[at + 1] * others;
    points[to + 2] = old[from + 2] * own + sums[at + 2] * others;
  }
}
