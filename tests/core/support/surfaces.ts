import { ProjectEditor } from '@sculpt/core/editing/editor';
import { readyToShow, type SlowEdit } from '@sculpt/core/editing/slow-edit';
import { finish } from '@sculpt/core/jobs/job';
import type { Surface } from '@sculpt/core/layers/surface';
import type { Vec3 } from '@sculpt/core/math/vector';
import { faceCount, NO_ATTRIBUTES, packFaces, vertexCount, type Mesh } from '@sculpt/core/mesh/mesh';
import { createShape, quadSphere } from '@sculpt/core/mesh/shapes';
import type { Modifier } from '@sculpt/core/modeling/modifiers/modifier';
import { getMeshObject, updateMeshObject } from '@sculpt/core/project/access';
import { evaluatedSurface } from '@sculpt/core/project/evaluate';
import { randomLayer } from './layers';
import { facesOf, pointsOf } from './mesh-checks';
import { countingIds, projectWith } from './projects';
import { fillRandomBytes } from './random';

export function meshFrom(points: readonly Vec3[], faces: readonly (readonly number[])[]): Mesh {
  return { ...NO_ATTRIBUTES, ...packFaces(faces), positions: Float32Array.from(points.flat()) };
}

export function movedBy(mesh: Mesh, offset: Vec3): Mesh {
  return { ...mesh, positions: mesh.positions.map((value, at) => value + offset[at % 3]) };
}

/** A dented closed mesh near the origin: quads, n-gons, a hole through it, or a mix of quads and triangles. */
export function randomSolid(random: () => number): Mesh {
  const sphere = quadSphere(2 + Math.floor(random() * 3));
  const split = ([a, b, c, d]: number[]) =>
    random() < 0.5
      ? [[a, b, c, d]]
      : [
          [a, b, c],
          [a, c, d],
        ];
  const mixed = meshFrom(pointsOf(sphere), facesOf(sphere).flatMap(split));
  const solids = [createShape('cube'), createShape('cylinder'), createShape('torus'), sphere, mixed];
  const solid = solids[Math.floor(random() * solids.length)];
  const dent = random() < 0.3 ? 0 : 0.03;
  return { ...solid, positions: solid.positions.map((value) => value + (random() - 0.5) * dent) };
}

/** Random layers, masks, UVs, tints and slots on `mesh`. */
export function randomlyPainted(mesh: Mesh, random: () => number): Partial<Surface> {
  const count = vertexCount(mesh);
  const mask = { values: fillRandomBytes(new Uint8Array(count), random), enabled: true };
  return {
    mesh: {
      ...mesh,
      uvs: Float32Array.from({ length: mesh.corners.length * 2 }, random),
      tints: fillRandomBytes(new Uint8Array(mesh.corners.length * 4), random),
      slots: new Uint16Array(faceCount(mesh)),
    },
    layers: [randomLayer('base', count, random, { mask: null }), randomLayer('top', count, random, { mask })],
    sculptMask: fillRandomBytes(new Uint8Array(count), random),
  };
}

/** An editor on one object, which may start with paint and modifiers, and ways to read and change it. */
export function objectWith(mesh: Mesh, surface: Partial<Surface> = {}, modifiers: Modifier[] = []) {
  const newId = countingIds();
  const plain = projectWith(mesh, newId);
  const objectId = plain.objects[0].id;
  const project = updateMeshObject(plain, objectId, (object) => ({
    ...object,
    surface: { ...object.surface, ...surface },
    modifiers,
  }));
  const editor = new ProjectEditor(project, { newId });
  const object = () => getMeshObject(editor.project, objectId);
  return {
    editor,
    objectId,
    object,
    source: () => object().surface,
    shown: () => evaluatedSurface(object()),
    at: (modifierId: string) => ({ objectId, modifierId }),
    run: (edit: SlowEdit) => editor.apply('Edit', (before) => finish(readyToShow(edit(before), objectId))),
  };
}

/** A mesh's points as sorted text, to compare meshes whose vertices are numbered differently. */
export function placesOf(mesh: Mesh) {
  return pointsOf(mesh)
    .map((point) => point.map((value) => Math.round(value * 1e4) + 0).join())
    .sort();
}
