import { inChunks, stage, type Job } from '../../jobs/job';
import { uniformFaceStarts, type Mesh } from '../mesh';
import { emptyWeights, NEW_SMOOTH_EDGE, type Rebuild } from '../rebuild';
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
  const plan = yield* stage(0, 0.35, planSubdivision(mesh));
  const overFaces = (from: number, to: number, work: (start: number, end: number) => void): Job<void> =>
    stage(from, to, inChunks(plan.facePoints.length, CHUNK, work));
  const quads = mesh.corners.length;
  const positions = yield* stage(0.35, 0.65, placePoints(plan, mesh.positions, style, seams));

  const corners = new Uint32Array(quads * 4);
  yield* overFaces(0.65, 0.75, (start, end) => joinQuads(plan, corners, start, end));

  const keepsHardEdges = style === 'flat' && mesh.hardEdges !== null;
  const edgeSources = new Int32Array(keepsHardEdges ? quads * 4 : 0).fill(NEW_SMOOTH_EDGE);
  if (keepsHardEdges)
    yield* overFaces(0.75, 0.8, (start, end) => continueEdges(plan, edgeSources, start, end));

  const { uvs } = mesh;
  const blendedUvs = uvs && new Float32Array(quads * 8);
  if (uvs && blendedUvs)
    yield* overFaces(0.8, 0.95, (start, end) => splitUvs(plan, uvs, blendedUvs, start, end));

  const cornerWeights = mesh.tints && emptyWeights(quads * 4, cornerWeightCount(plan));
  if (cornerWeights) yield* overFaces(0.95, 1, (start, end) => weighCorners(plan, cornerWeights, start, end));

  return {
    plan,
    positions,
    faceStarts: uniformFaceStarts(quads, 4),
    corners,
    vertexWeights: plan.weights,
    cornerWeights,
    blendedUvs,
    faceSources: plan.edges.faceOfCorner,
    edgeSources,
    isOrdered: plan.pointCount >= FEWEST_TO_INHERIT_ORDER,
  };
}
