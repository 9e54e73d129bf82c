import { inChunks, stage, type Job } from '../../jobs/job';
import { blendUvs } from '../../layers/interpolate';
import { findEdges } from '../../mesh/edges';
import { uniformFaceStarts, type Mesh, type MeshGeometry } from '../../mesh/mesh';
import type { Rebuild, Weights } from '../../mesh/rebuild';
import { triangulate } from '../../mesh/triangulate';
import { gapToTriangle } from '../../spatial/triangle';
import type { Anchors } from './anchors';

const CHUNK = 8192;
/** UVs that differ by more than this many voxels' worth across a quad lie on two sides of a seam. */
const SEAM_VOXELS = 4;

const SHARES = new Float64Array(2);

/** The source's triangles and the new quads, both in grid space, and the places that tie them. */
export interface Fit {
  readonly source: MeshGeometry;
  readonly positions: Float32Array;
  readonly corners: Uint32Array;
  readonly anchors: Anchors;
}

/** A vertex takes the values at its anchor, and a quad the material at that of its first vertex. */
export function* weighAnchors(
  old: Mesh,
  fit: Fit,
): Job<Pick<Rebuild, 'vertexWeights' | 'cornerWeights' | 'faceSources'>> {
  const { corners, anchors } = fit;
  const { faceOfCorner } = yield* stage(0, 0.1, findEdges(old));
  const oldCorners = triangulate(old);
  const starts = uniformFaceStarts(anchors.triangles.length, 3);
  function* weightsOver(table: Uint32Array): Job<Weights> {
    const sources = new Uint32Array(anchors.shares.length);
    yield* inChunks(anchors.triangles.length, CHUNK * 8, (start, end) => {
      for (let vertex = start; vertex < end; vertex++)
        for (let i = 0; i < 3; i++) sources[vertex * 3 + i] = table[anchors.triangles[vertex] * 3 + i];
    });
    return { starts, sources, shares: anchors.shares };
  }
  const vertexWeights = yield* stage(0.1, 0.2, weightsOver(fit.source.corners));
  const faceSources = new Uint32Array(corners.length / 4);
  const findFaces = inChunks(faceSources.length, CHUNK * 8, (start, end) => {
    for (let quad = start; quad < end; quad++)
      faceSources[quad] = faceOfCorner[oldCorners[anchors.triangles[corners[quad * 4]] * 3]];
  });
  yield* stage(0.2, 0.25, findFaces);
  if (!old.uvs && !old.tints) return { vertexWeights, cornerWeights: null, faceSources };
  const byVertex = yield* stage(0.25, 0.35, weightsOver(oldCorners));
  return {
    vertexWeights,
    cornerWeights: yield* stage(0.35, 1, weighCorners(old, fit, byVertex)),
    faceSources,
  };
}

/** A quad that straddles a UV seam stays on its first vertex's side, or it would show the whole image. */
function* weighCorners(old: Mesh, fit: Fit, byVertex: Weights): Job<Weights> {
  const { source, positions, corners, anchors } = fit;
  const uvs = old.uvs && (yield* stage(0, 0.2, blendUvs(old.uvs, { ...byVertex, order: null })));
  const sources = new Uint32Array(corners.length * 3);
  const shares = new Float32Array(corners.length * 3);
  const weigh = inChunks(corners.length / 4, CHUNK, (start, end) => {
    const { sources: vertexSources, shares: vertexShares } = byVertex;
    for (let quad = start; quad < end; quad++) {
      const lead = corners[quad * 4];
      const triangle = anchors.triangles[lead] * 3;
      const reach = old.uvs
        ? SEAM_VOXELS ** 2 * uvRate(old.uvs, source, triangle, vertexSources, lead * 3)
        : 0;
      for (let corner = quad * 4, to = quad * 12; corner < quad * 4 + 4; corner++, to += 3) {
        const vertex = corners[corner];
        const du = uvs ? uvs[vertex * 2] - uvs[lead * 2] : 0;
        const dv = uvs ? uvs[vertex * 2 + 1] - uvs[lead * 2 + 1] : 0;
        const isAcross = du * du + dv * dv > reach;
        const from = (isAcross ? lead : vertex) * 3;
        for (let i = 0; i < 3; i++) {
          sources[to + i] = vertexSources[from + i];
          shares[to + i] = vertexShares[from + i];
        }
        if (!isAcross) continue;
        const { corners: ends } = source;
        const [x, y, z] = [positions[vertex * 3], positions[vertex * 3 + 1], positions[vertex * 3 + 2]];
        gapToTriangle(
          source.positions,
          ends[triangle],
          ends[triangle + 1],
          ends[triangle + 2],
          x,
          y,
          z,
          SHARES,
        );
        shares.set([1 - SHARES[0] - SHARES[1], SHARES[0], SHARES[1]], to);
      }
    }
  });
  yield* stage(0.2, 1, weigh);
  return { starts: uniformFaceStarts(corners.length, 3), sources, shares };
}

/** The squared change of UV per voxel, along whichever of a triangle's edges it is greatest. */
function uvRate(
  uvs: Float32Array,
  source: MeshGeometry,
  triangle: number,
  oldCorners: Uint32Array,
  at: number,
): number {
  const { positions, corners } = source;
  let rate = 0;
  for (let side = 0, before = 2; side < 3; before = side++) {
    const a = corners[triangle + before] * 3;
    const b = corners[triangle + side] * 3;
    const dx = positions[a] - positions[b];
    const dy = positions[a + 1] - positions[b + 1];
    const dz = positions[a + 2] - positions[b + 2];
    const du = uvs[oldCorners[at + before] * 2] - uvs[oldCorners[at + side] * 2];
    const dv = uvs[oldCorners[at + before] * 2 + 1] - uvs[oldCorners[at + side] * 2 + 1];
    const along = (du * du + dv * dv) / (dx * dx + dy * dy + dz * dz);
    if (along > rate) rate = along;
  }
  return rate;
}
