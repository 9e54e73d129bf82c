import { Refusal } from '@sculpt/core/errors/refusal';
import { readModel } from '@sculpt/core/formats/read-model';
import { runJob } from '@sculpt/core/jobs/run-job';
import { flatten } from '@sculpt/core/layers/composite';
import { boundsOf } from '@sculpt/core/math/bounds';
import { isMirroring, matrixOf, transformPoint } from '@sculpt/core/math/transform';
import { cross, dot, vectorAt } from '@sculpt/core/math/vector';
import { triangleVertices } from '@sculpt/core/mesh/triangulate';
import { meshObjects } from '@sculpt/core/project/access';
import { backdropOf } from '@sculpt/core/project/backdrop';
import type { MeshObject, Project } from '@sculpt/core/project/project';
import { strToU8 } from 'fflate';

import { pointsOf } from '../../support/mesh-checks';
import { GltfWriter } from '../../support/model-files';

export type ModelFile = string | Uint8Array | GltfWriter;

export async function imported(file: ModelFile, name = 'model.obj') {
  const bytes = file instanceof GltfWriter ? file.glb() : typeof file === 'string' ? strToU8(file) : file;
  let ids = 0;
  const options = { newId: () => `id-${++ids}`, createdAt: '2026-01-01T00:00:00.000Z' };
  const { project, leftOut } = await runJob(readModel(bytes, name, options));
  const objects = meshObjects(project);
  return { project, leftOut, objects, surface: objects[0].surface, mesh: objects[0].surface.mesh };
}

/** The refusal's kind and cause. */
export async function refusalOf(file: ModelFile, name?: string) {
  const outcome = await imported(file, name).catch((error: unknown) => error);
  if (!(outcome instanceof Refusal)) throw outcome instanceof Error ? outcome : new Error('It was imported.');
  return `${outcome.kind}: ${outcome.detail}`;
}

export const worldPoints = ({ transform, surface }: MeshObject) =>
  pointsOf(surface.mesh).map((point) => transformPoint(matrixOf(transform), point));

const rounded = (value: number) => Number(value.toFixed(4)) + 0;

/** The lowest and highest corners in world space, as six numbers. */
export function worldBox(objects: MeshObject[]) {
  const { min, max } = boundsOf(objects.flatMap(worldPoints).flat());
  return [...min, ...max].map(rounded);
}

/** Positive when the faces look outward as they are drawn. */
export function worldVolume(object: MeshObject) {
  const points = worldPoints(object).flat();
  const triangles = triangleVertices(object.surface.mesh);
  let volume = 0;
  for (let i = 0; i < triangles.length; i += 3) {
    const [a, b, c] = [0, 1, 2].map((side) => vectorAt(points, triangles[i + side]));
    volume += dot(a, cross(b, c)) / 6;
  }
  return rounded(isMirroring(matrixOf(object.transform)) ? -volume : volume);
}

/** The unlit r, g, b of the first object's vertex at `point`. */
export function colorAt(project: Project, point: number[]) {
  const [object] = meshObjects(project);
  const { surface } = object;
  const vertex = worldPoints(object).findIndex((other) => `${other}` === `${point}`);
  return [
    ...flatten(
      surface.layers,
      backdropOf(project, surface, () => null),
    ).subarray(vertex * 4, vertex * 4 + 3),
  ];
}

export const hardCorners = ({ hardEdges }: { hardEdges: Uint8Array | null }) =>
  hardEdges?.reduce((sum, hard) => sum + hard, 0) ?? 0;
