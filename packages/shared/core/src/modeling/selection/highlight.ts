import { distance, vectorAt } from '../../math/vector';
import { edgesOf } from '../../mesh/edges';
import type { MeshGeometry } from '../../mesh/mesh';
import { firstTriangleOf, triangulate } from '../../mesh/triangulate';
import { convert, type Selection } from './selection';

const SAMPLED_EDGES = 64;

/** Two vertex numbers for each edge that a selection covers. */
export function highlightedEdges(mesh: MeshGeometry, selection: Selection): Uint32Array {
  const { members } = convert(mesh, selection, 'edge');
  const { ends } = edgesOf(mesh);
  const count = members.length;
  const pairs = new Uint32Array(count * 2);
  for (let i = 0; i < count; i++) {
    pairs[i * 2] = ends[members[i] * 2];
    pairs[i * 2 + 1] = ends[members[i] * 2 + 1];
  }
  return pairs;
}

/** Three vertex numbers for each triangle of the faces that a selection covers. */
export function highlightedTriangles(mesh: MeshGeometry, selection: Selection): Uint32Array {
  const { members } = convert(mesh, selection, 'face');
  const { corners } = mesh;
  const triangles = triangulate(mesh);
  const vertices = new Uint32Array(triangles.length);
  let filled = 0;
  for (let i = 0, count = members.length; i < count; i++) {
    const end = firstTriangleOf(mesh, members[i] + 1) * 3;
    for (let at = firstTriangleOf(mesh, members[i]) * 3; at < end; at++)
      vertices[filled++] = corners[triangles[at]];
  }
  return vertices.slice(0, filled);
}

/** The mean length of some edges from all over the mesh, which says how fine its cage must be drawn. */
export function typicalEdgeLength(mesh: MeshGeometry): number {
  const { ends, count } = edgesOf(mesh);
  const samples = Math.min(count, SAMPLED_EDGES);
  let total = 0;
  for (let sample = 0; sample < samples; sample++) {
    const edge = Math.floor((sample * count) / samples);
    total += distance(vectorAt(mesh.positions, ends[edge * 2]), vectorAt(mesh.positions, ends[edge * 2 + 1]));
  }
  return total / samples;
}
