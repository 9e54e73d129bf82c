import { flatten } from '@sculpt/core/layers/composite';
import { isMirroring, matrixOf, transformPoint } from '@sculpt/core/math/transform';
import { vectorAt } from '@sculpt/core/math/vector';
import { triangleCount, vertexCount } from '@sculpt/core/mesh/mesh';
import { triangleVertices } from '@sculpt/core/mesh/triangulate';
import { getById, meshObjects } from '@sculpt/core/project/access';
import { backdropOf } from '@sculpt/core/project/backdrop';
import { evaluatedSurface } from '@sculpt/core/project/evaluate';
import { poseAt } from '@sculpt/core/project/pose';
import type { Project } from '@sculpt/core/project/project';

export interface Summary {
  objects: number;
  vertices: number;
  triangles: number;
  textured: boolean;
}

export interface Geometry {
  positions: number[];
  indices: number[];
  colors: number[];
}

/** Counts are after modifiers. */
export function summaryOf(project: Project): Summary {
  const surfaces = meshObjects(project).map(evaluatedSurface);
  return {
    objects: project.objects.length,
    vertices: surfaces.reduce((total, { mesh }) => total + vertexCount(mesh), 0),
    triangles: surfaces.reduce((total, { mesh }) => total + triangleCount(mesh), 0),
    textured: surfaces.some(({ materialIds }) =>
      materialIds.some((id) => getById(project.materials, id).texture),
    ),
  };
}

/** All meshes as one, in world space at the first frame, wound outward, with their sRGB colours less textures. */
export function geometryOf(project: Project): Geometry {
  const geometry: Geometry = { positions: [], indices: [], colors: [] };
  for (const object of meshObjects(project)) {
    const surface = evaluatedSurface(object);
    const matrix = matrixOf(poseAt(object, project.frameStart));
    const first = geometry.positions.length / 3;
    const colors = flatten(
      surface.layers,
      backdropOf(project, surface, () => null),
    );
    for (let vertex = 0; vertex < vertexCount(surface.mesh); vertex++) {
      geometry.positions.push(...transformPoint(matrix, vectorAt(surface.mesh.positions, vertex)));
      geometry.colors.push(colors[vertex * 4], colors[vertex * 4 + 1], colors[vertex * 4 + 2]);
    }
    const triangles = triangleVertices(surface.mesh);
    const order = isMirroring(matrix) ? [0, 2, 1] : [0, 1, 2];
    for (let i = 0; i < triangles.length; i += 3)
      geometry.indices.push(...order.map((side) => first + triangles[i + side]));
  }
  return geometry;
}
