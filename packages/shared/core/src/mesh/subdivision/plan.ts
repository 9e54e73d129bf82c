import { inChunks, stage, type Job } from '../../jobs/job';
import { findEdges, type Edges } from '../edges';
import { faceCount, vertexCount, type MeshGeometry } from '../mesh';
import { emptyWeights, type Weights } from '../rebuild';

export const CHUNK = 16_384;

/**
 * Subdivision makes one point for each vertex, edge and face. A plan numbers them: each vertex's point is followed
 * by those of the edges and faces whose lowest vertex it is, so that the points inherit the spatial order.
 */
export interface Plan {
  readonly faceStarts: Uint32Array;
  readonly corners: Uint32Array;
  readonly edges: Edges;
  readonly pointCount: number;
  readonly vertexPoints: Uint32Array;
  readonly edgePoints: Uint32Array;
  readonly facePoints: Uint32Array;
  /** Old vertices keep their values, so paint is not blurred. New ones take the mean of their edge or face. */
  readonly weights: Weights;
}

export function* planSubdivision(mesh: MeshGeometry): Job<Plan> {
  const edges = yield* stage(0, 0.5, findEdges(mesh));
  const [vertices, faces] = [vertexCount(mesh), faceCount(mesh)];
  const pointCount = vertices + edges.count + faces;
  const weights = emptyWeights(pointCount, vertices + edges.count * 2 + mesh.corners.length);
  // Edges' shares are left at this.
  weights.shares.fill(0.5);
  const plan = {
    faceStarts: mesh.faceStarts,
    corners: mesh.corners,
    edges,
    pointCount,
    weights,
    vertexPoints: new Uint32Array(vertices),
    edgePoints: new Uint32Array(edges.count),
    facePoints: new Uint32Array(faces),
  };
  const heads = new Uint32Array(vertices);
  const next = { point: 0, edge: 0 };
  const chain = inChunks(faces, 4 * CHUNK, (start, end) => chainFaces(plan, heads, start, end));
  const number = inChunks(vertices, CHUNK, (start, end) => numberPoints(plan, heads, next, start, end));
  yield* stage(0.5, 0.6, chain);
  yield* stage(0.6, 1, number);
  return plan;
}

/** Chains faces by their lowest vertex. The links, face numbers plus one, wait in `facePoints`. */
function chainFaces(plan: Plan, heads: Uint32Array, start: number, end: number): void {
  const { faceStarts, corners, facePoints } = plan;
  for (let face = start, corner = faceStarts[start]; face < end; face++) {
    let lowest = corners[corner++];
    for (const last = faceStarts[face + 1]; corner < last; corner++) {
      const vertex = corners[corner];
      if (vertex < lowest) lowest = vertex;
    }
    facePoints[face] = heads[lowest];
    heads[lowest] = face + 1;
  }
}

function numberPoints(
  plan: Plan,
  heads: Uint32Array,
  next: { point: number; edge: number },
  start: number,
  end: number,
): void {
  const { faceStarts, corners, vertexPoints, edgePoints, facePoints } = plan;
  const { ends, count } = plan.edges;
  const { starts, sources, shares } = plan.weights;
  let { point, edge } = next;
  for (let vertex = start, entry = starts[point]; vertex < end; vertex++) {
    vertexPoints[vertex] = point;
    shares[entry] = 1;
    sources[entry] = vertex;
    starts[++point] = ++entry;
    for (; edge < count && ends[edge * 2] === vertex; edge++) {
      edgePoints[edge] = point;
      sources[entry] = vertex;
      sources[entry + 1] = ends[edge * 2 + 1];
      starts[++point] = entry += 2;
    }
    for (let face = heads[vertex] - 1; face >= 0;) {
      const following = facePoints[face] - 1;
      const first = faceStarts[face];
      const last = faceStarts[face + 1];
      const share = 1 / (last - first);
      for (let corner = first; corner < last; corner++, entry++) {
        shares[entry] = share;
        sources[entry] = corners[corner];
      }
      facePoints[face] = point;
      starts[++point] = entry;
      face = following;
    }
  }
  next.point = point;
  next.edge = edge;
}
