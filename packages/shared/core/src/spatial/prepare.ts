import { stage, type Job } from '../jobs/job';
import { vertexCount, type MeshGeometry, type VertexRanges } from '../mesh/mesh';
import { findingNormals, updateNormals } from '../mesh/normals';
import { topologyOf } from '../mesh/topology';
import { RUN_SHIFT, VertexSet } from '../mesh/vertex-set';
import { updateRestCopy } from './copies';
import { buildingTree, updateTree } from './tree';

/** Works out a mesh's topology, normals and tree in slices. Without it, each is made at once on first use. */
export function* prepareMesh(mesh: MeshGeometry): Job<void> {
  yield* stage(0, 0.8, findingNormals(mesh));
  yield* stage(0.8, 1, buildingTree(mesh));
}

/** Updates what a mesh carries after `moved` was written in place. Returns the ranges whose normals changed. */
export function refreshMesh(mesh: MeshGeometry, moved: VertexRanges): VertexRanges {
  const { faceStarts, corners } = mesh;
  const { fanStarts, fans } = topologyOf(mesh);
  const around = new VertexSet(vertexCount(mesh));
  const { bits } = around;
  const shift = RUN_SHIFT;
  const seenPolygons = new Set<number>();
  for (let i = 0; i < moved.length; i += 2) {
    for (let slot = fanStarts[moved[i]], end = fanStarts[moved[i + 1]]; slot < end; slot++) {
      const face = fans[slot];
      const last = faceStarts[face + 1];
      let corner = faceStarts[face];
      if (last - corner > 4) {
        if (seenPolygons.has(face)) continue;
        seenPolygons.add(face);
      }
      for (; corner < last; corner++) {
        const run = corners[corner] >> shift;
        if (bits[run] === 0) around.addRun(run);
      }
    }
  }
  updateNormals(mesh, around);
  updateTree(mesh, around.runs);
  updateRestCopy(mesh, moved);
  return around.toRanges();
}
