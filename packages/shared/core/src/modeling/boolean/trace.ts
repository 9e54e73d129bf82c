import { inChunks, stage, type Job } from '../../jobs/job';
import { findEdges, type Edges } from '../../mesh/edges';
import { packFaces, uniformFaceStarts, type Mesh, type MeshGeometry } from '../../mesh/mesh';
import { NEW_HARD_EDGE, NEW_SMOOTH_EDGE, type Rebuild, type Weights } from '../../mesh/rebuild';
import { faceTriangles } from '../../mesh/triangulate';
import { gapToTriangle } from '../../spatial/triangle';
import type { Pieces } from './pieces';

const CHUNK = 4096;
const SHARES = new Float64Array(2);

function blankWeights(count: number): Weights {
  return {
    starts: uniformFaceStarts(count, 3),
    sources: new Uint32Array(count * 3),
    shares: new Float32Array(count * 3),
  };
}

/** Finds where on the joined source each part of the result lies. A vertex on the seam belongs to the first party. */
export function* traceToSource(
  source: Mesh,
  { positions, pieces }: Pieces,
  firstOtherFace: number,
): Job<Rebuild> {
  const geometry = { positions, ...packFaces(pieces.map(({ vertices }) => vertices)) };
  const cornerWeights = blankWeights(geometry.corners.length);
  const vertexWeights = blankWeights(positions.length / 3);
  const isTraced = new Uint8Array(positions.length / 3);
  const faceSources = new Uint32Array(pieces.length);
  const trace = inChunks(pieces.length, CHUNK, (start, end) => {
    for (let piece = start; piece < end; piece++) {
      const { face, vertices, corners } = pieces[piece];
      faceSources[piece] = face;
      for (let side = 0, at = geometry.faceStarts[piece] * 3; side < vertices.length; side++, at += 3) {
        const vertex = vertices[side];
        if (corners) {
          cornerWeights.sources[at] =
            cornerWeights.sources[at + 1] =
            cornerWeights.sources[at + 2] =
              corners[side];
          cornerWeights.shares[at] = 1;
        } else locate(source, face, positions, vertex, cornerWeights, at);
        if (isTraced[vertex] === 1) continue;
        isTraced[vertex] = 1;
        for (let i = 0; i < 3; i++) {
          vertexWeights.sources[vertex * 3 + i] = source.corners[cornerWeights.sources[at + i]];
          vertexWeights.shares[vertex * 3 + i] = cornerWeights.shares[at + i];
        }
      }
    }
  });
  yield* stage(0, 0.5, trace);
  const edgeSources = yield* stage(0.5, 1, traceEdges(source, geometry, faceSources, firstOtherFace));
  return { ...geometry, vertexWeights, cornerWeights, faceSources, edgeSources };
}

/** Writes the corners and shares of the place on `face` that is nearest to a vertex. */
function locate(
  source: Mesh,
  face: number,
  positions: Float32Array,
  vertex: number,
  into: Weights,
  at: number,
): void {
  const triangles = faceTriangles(source, face);
  const { corners } = source;
  const [x, y, z] = [positions[vertex * 3], positions[vertex * 3 + 1], positions[vertex * 3 + 2]];
  for (let i = 0, nearest = Infinity, size = triangles.length; i < size; i += 3) {
    const [a, b, c] = [triangles[i], triangles[i + 1], triangles[i + 2]];
    const gap = gapToTriangle(source.positions, corners[a], corners[b], corners[c], x, y, z, SHARES);
    if (gap >= nearest) continue;
    nearest = gap;
    into.sources.set([a, b, c], at);
    into.shares.set([1 - SHARES[0] - SHARES[1], SHARES[0], SHARES[1]], at);
  }
}

/** The seam is hard, a cut across a face is smooth, and an edge between two source faces is as it was. */
function* traceEdges(
  source: Mesh,
  made: MeshGeometry,
  faceSources: Uint32Array,
  firstOtherFace: number,
): Job<Int32Array> {
  const { count, sides, faceOfCorner } = yield* stage(0, 0.4, findEdges(made));
  const oldEdges = source.hardEdges && (yield* stage(0.4, 0.7, findEdges(source)));
  const edgeSources = new Int32Array(made.corners.length).fill(NEW_SMOOTH_EDGE);
  const trace = inChunks(count, CHUNK * 4, (start, end) => {
    for (let edge = start; edge < end; edge++) {
      const one = sides[edge * 2];
      const other = sides[edge * 2 + 1];
      const face = faceSources[faceOfCorner[one]];
      const beyond = faceSources[faceOfCorner[other]];
      if (face < firstOtherFace !== beyond < firstOtherFace)
        edgeSources[one] = edgeSources[other] = NEW_HARD_EDGE;
      else if (oldEdges && face !== beyond)
        edgeSources[one] = edgeSources[other] = cornerBetween(source, oldEdges, face, beyond);
    }
  });
  yield* stage(0.7, 1, trace);
  return edgeSources;
}

/** Faces that were not neighbours meet where something between them was cut away, which leaves a crease. */
function cornerBetween({ faceStarts }: Mesh, edges: Edges, face: number, beyond: number): number {
  const { sides, edgeOfCorner, faceOfCorner } = edges;
  for (let corner = faceStarts[face]; corner < faceStarts[face + 1]; corner++) {
    const edge = edgeOfCorner[corner];
    if (faceOfCorner[sides[edge * 2]] === beyond || faceOfCorner[sides[edge * 2 + 1]] === beyond)
      return corner;
  }
  return NEW_HARD_EDGE;
}
