import { inChunks, stage, type Job } from '../../jobs/job';
import { findEdges, type Edges } from '../../mesh/edges';
import { faceCount, vertexCount, type MeshGeometry } from '../../mesh/mesh';
import { extended, countingUp, type Rebuild, type Weights } from '../../mesh/rebuild';

const CHUNK = 65_536;

/** A corner whose edge no face runs back along, with the corner after it. */
type Rim = readonly [corner: number, next: number];

/**
 * Closes each hole with a fan from its middle, so that inside and outside are defined everywhere. The rim of a patch
 * that faces the wrong way counts twice, which turns it round. Null when the mesh is closed.
 */
export function* fillHoles(mesh: MeshGeometry): Job<Rebuild | null> {
  const edges = yield* stage(0, 0.6, findEdges(mesh));
  const rims = yield* stage(0.6, 0.8, findRims(mesh, edges));
  if (rims.length === 0) return null;
  const holes = groupRims(mesh, rims);
  yield 0.9;
  const vertices = vertexCount(mesh);
  const rimVertices = holes.map((hole) => hole.map(([corner]) => mesh.corners[corner]));
  const middles = rimVertices.flatMap((rim) =>
    [0, 1, 2].map(
      (axis) => rim.reduce((sum, vertex) => sum + mesh.positions[vertex * 3 + axis], 0) / rim.length,
    ),
  );
  const caps = holes.flatMap((hole, index) =>
    hole.map(([corner, next]) => ({ corner, next, middle: vertices + index })),
  );
  return {
    positions: extended(mesh.positions, middles),
    faceStarts: extended(
      mesh.faceStarts,
      caps.map((_, index) => mesh.corners.length + 3 * (index + 1)),
    ),
    corners: extended(
      mesh.corners,
      caps.flatMap(({ corner, next, middle }) => [mesh.corners[next], mesh.corners[corner], middle]),
    ),
    vertexWeights: copiesThenMeans(vertices, rimVertices),
    cornerWeights: copiesThenMeans(
      mesh.corners.length,
      caps.flatMap(({ corner, next }) => [[next], [corner], [corner, next]]),
    ),
    faceSources: extended(
      countingUp(faceCount(mesh)),
      caps.map(({ corner }) => edges.faceOfCorner[corner]),
    ),
    edgeSources: new Int32Array(0),
  };
}

function* findRims({ faceStarts, corners }: MeshGeometry, edges: Edges): Job<Rim[]> {
  const { ends, edgeOfCorner, faceOfCorner } = edges;
  /** Per edge, its faces that run up it less those that run down. */
  const balance = new Int32Array(edges.count);
  const tally = inChunks(corners.length, CHUNK, (start, end) => {
    for (let corner = start; corner < end; corner++) {
      const edge = edgeOfCorner[corner];
      if (ends[edge * 2] !== ends[edge * 2 + 1]) balance[edge] += corners[corner] === ends[edge * 2] ? 1 : -1;
    }
  });
  yield* stage(0, 0.6, tally);
  const rims: Rim[] = [];
  const collect = inChunks(corners.length, CHUNK, (start, end) => {
    for (let corner = start; corner < end; corner++) {
      const edge = edgeOfCorner[corner];
      if (balance[edge] === 0 || balance[edge] > 0 !== (corners[corner] === ends[edge * 2])) continue;
      balance[edge] -= Math.sign(balance[edge]);
      const face = faceOfCorner[corner];
      rims.push([corner, corner + 1 < faceStarts[face + 1] ? corner + 1 : faceStarts[face]]);
    }
  });
  yield* stage(0.6, 1, collect);
  return rims;
}

/** Follows the rim edges from end to end, and splits off a loop whenever a vertex comes round again. */
function groupRims({ corners }: MeshGeometry, rims: readonly Rim[]): Rim[][] {
  const leaving = new Map<number, Rim[]>();
  for (const rim of rims) {
    const vertex = corners[rim[0]];
    if (!leaving.get(vertex)?.push(rim)) leaving.set(vertex, [rim]);
  }
  const holes: Rim[][] = [];
  const path: Rim[] = [];
  const placeOnPath = new Map<number, number>();
  for (const waiting of leaving.values()) {
    for (let rim = waiting.pop(); rim; rim = leaving.get(corners[rim[1]])?.pop()) {
      placeOnPath.set(corners[rim[0]], path.push(rim) - 1);
      const loopStart = placeOnPath.get(corners[rim[1]]);
      if (loopStart === undefined) continue;
      const hole = path.splice(loopStart);
      hole.forEach(([corner]) => placeOnPath.delete(corners[corner]));
      holes.push(hole);
    }
  }
  return holes;
}

/** The old elements as they are, and then a new one for the mean of each group. */
function copiesThenMeans(count: number, groups: readonly (readonly number[])[]): Weights {
  let end = count;
  return {
    starts: extended(
      countingUp(count + 1),
      groups.map((group) => (end += group.length)),
    ),
    sources: extended(countingUp(count), groups.flat()),
    shares: extended(
      new Float32Array(count).fill(1),
      groups.flatMap((group) => group.map(() => 1 / group.length)),
    ),
  };
}
