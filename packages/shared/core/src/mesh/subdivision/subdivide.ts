import { inChunks, stage, type Job } from '../../jobs/job';
import { uniformFaceStarts, type Mesh } from '../mesh';
import { NEW_SMOOTH_EDGE, type Rebuild, type Weights } from '../rebuild';
import { CHUNK, planSubdivision, type Plan } from './plan';
import { placePoints, type Seams, type SubdivisionStyle } from './points';
import { continueEdges, cornerWeightCount, joinQuads, splitUvs, weighCorners } from './quads';

/** An inherited order frays a little at each level, so a mesh is sorted afresh while that is cheap. */
const FEWEST_TO_INHERIT_ORDER = 50_000;

/** Splits every face into a quad per corner. Smooth subdivision leaves no hard edges; flat keeps them. */
export function* subdivideMesh(
  mesh: Mesh,
  style: SubdivisionStyle,
  seams: Seams | null = null,
): Job<Rebuild & { readonly plan: Plan }> {
  const plan = yield* stage(0, 0.25, planSubdivision(mesh));
  const overFaces = (from: number, to: number, work: (start: number, end: number) => void): Job<void> =>
    stage(from, to, inChunks(plan.facePoints.length, CHUNK, work));
  const quads = mesh.corners.length;
  const positions = yield* stage(0.25, 0.55, placePoints(plan, mesh.positions, style, seams));

  const corners = new Uint32Array(quads * 4);
  yield* overFaces(0.55, 0.65, (start, end) => joinQuads(plan, corners, start, end));

  const keepsHardEdges = style === 'flat' && mesh.hardEdges !== null;
  const edgeSources = new Int32Array(keepsHardEdges ? quads * 4 : 0).fill(NEW_SMOOTH_EDGE);
  if (keepsHardEdges)
    yield* overFaces(0.65, 0.7, (start, end) => continueEdges(plan, edgeSources, start, end));

  const { uvs } = mesh;
  const blendedUvs = uvs && new Float32Array(quads * 8);
  if (uvs && blendedUvs)
    yield* overFaces(0.7, 0.85, (start, end) => splitUvs(plan, uvs, blendedUvs, start, end));

  const cornerWeights = mesh.tints && emptyWeights(quads * 4, cornerWeightCount(plan));
  if (cornerWeights)
    yield* overFaces(0.85, 0.9, (start, end) => weighCorners(plan, cornerWeights, start, end));

  return {
    plan,
    positions,
    faceStarts: uniformFaceStarts(quads, 4),
    corners,
    vertexWeights: yield* stage(0.9, 1, weighPoints(plan)),
    cornerWeights,
    blendedUvs,
    faceSources: plan.edges.faceOfCorner,
    edgeSources,
    isOrdered: plan.pointCount >= FEWEST_TO_INHERIT_ORDER,
  };
}

function emptyWeights(rows: number, entries: number): Weights {
  return {
    starts: new Uint32Array(rows + 1),
    sources: new Uint32Array(entries),
    shares: new Float32Array(entries),
  };
}

/** Old vertices keep their values, so paint is not blurred. New ones take the mean of their edge or face. */
function* weighPoints(plan: Plan): Job<Weights> {
  const { pointCount, vertexPoints, facePoints, edges, corners } = plan;
  const weights = emptyWeights(pointCount, vertexPoints.length + edges.count * 2 + corners.length);
  weights.shares.fill(0.5);
  const faceOfPoint = new Uint32Array(pointCount);
  for (let face = 0, faces = facePoints.length; face < faces; face++)
    faceOfPoint[facePoints[face]] = face + 1;
  const next = { vertex: 0, edge: 0 };
  yield* inChunks(pointCount, 4 * CHUNK, (start, end) =>
    weighRun(plan, faceOfPoint, weights, next, start, end),
  );
  return weights;
}

/** The points of vertices come in the vertices' own order, and those of edges in the edges'. */
function weighRun(
  { faceStarts, corners, vertexPoints, edges: { ends } }: Plan,
  faceOfPoint: Uint32Array,
  { starts, sources, shares }: Weights,
  next: { vertex: number; edge: number },
  start: number,
  end: number,
): void {
  let { vertex, edge } = next;
  for (let point = start, entry = starts[start]; point < end; point++) {
    const face = faceOfPoint[point] - 1;
    if (face >= 0) {
      const last = faceStarts[face + 1];
      const share = 1 / (last - faceStarts[face]);
      for (let corner = faceStarts[face]; corner < last; corner++) {
        shares[entry] = share;
        sources[entry++] = corners[corner];
      }
    } else if (vertexPoints[vertex] === point) {
      shares[entry] = 1;
      sources[entry++] = vertex++;
    } else {
      sources[entry++] = ends[edge * 2];
      sources[entry++] = ends[edge++ * 2 + 1];
    }
    starts[point + 1] = entry;
  }
  next.vertex = vertex;
  next.edge = edge;
}
