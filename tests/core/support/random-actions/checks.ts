import { createHash } from 'node:crypto';
import { checkNotCircular, operandIds } from '@sculpt/core/editing/results/inputs';
import { paintArrays } from '@sculpt/core/layers/remap';
import type { Surface } from '@sculpt/core/layers/surface';
import { bytesOf } from '@sculpt/core/math/bytes';
import { matrixOf } from '@sculpt/core/math/transform';
import { faceCount, triangleCount, vertexCount } from '@sculpt/core/mesh/mesh';
import { normalsOf } from '@sculpt/core/mesh/normals';
import { sizeOf, stackSizes } from '@sculpt/core/modeling/modifiers/size';
import { getById, getMeshObject, meshObjects } from '@sculpt/core/project/access';
import { drawLayoutOf } from '@sculpt/core/project/drawing';
import { evaluatedSurface } from '@sculpt/core/project/evaluate';
import { checkProjectLimits, storedSurfaces } from '@sculpt/core/project/limits';
import type { ImageReader } from '@sculpt/core/project/material';
import { compositeOf } from '@sculpt/core/project/paint';
import { poseAt } from '@sculpt/core/project/pose';
import type { MeshObject, Project } from '@sculpt/core/project/project';
import { treeOf } from '@sculpt/core/spatial/tree';
import { expect } from 'vitest';
import { largestDifference } from '../layers';
import { expectSoundSurface, isClosed } from '../mesh-checks';

const knownClosed = new WeakMap<Uint32Array, boolean>();

/** The same for equal trees, whatever the order of their fields. */
export function digestOf(tree: unknown, ignoredField?: string) {
  const hash = createHash('sha1');
  const text = JSON.stringify(tree, (field, value) => {
    if (field === ignoredField) return undefined;
    if (typeof value === 'number' && !Number.isFinite(value)) throw new Error(`${field} is ${value}.`);
    if (ArrayBuffer.isView(value)) return hash.update(bytesOf(value)) && value.byteLength;
    if (!value || typeof value !== 'object' || Array.isArray(value)) return value;
    return Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)));
  });
  return hash.update(text).digest('hex');
}

export function closedMeshes(project: Project) {
  const isSolid = (object: MeshObject) => {
    const { mesh } = evaluatedSurface(object);
    return knownClosed.get(mesh.corners) ?? knownClosed.set(mesh.corners, isClosed(mesh)).get(mesh.corners);
  };
  return meshObjects(project)
    .filter(isSolid)
    .map(({ id }) => id);
}

const areDistinct = (items: readonly unknown[]) => new Set(items).size === items.length;

export function expectValidProject(project: Project) {
  checkProjectLimits(project);
  const { objects, materials, images, references, activeCameraId } = project;
  const meshes = meshObjects(project);
  const surfaces = meshes.flatMap(storedSurfaces);
  const lists = [objects, materials, images, references, ...surfaces.map(({ layers }) => layers)];
  for (const list of [...lists, ...meshes.flatMap(({ modifiers, keyframes }) => [modifiers, keyframes])])
    expect(areDistinct(list.map(({ id }) => id)), 'ids are distinct').toBe(true);
  if (activeCameraId !== null) expect(getById(objects, activeCameraId).kind).toBe('camera');
  for (const { imageId } of [...references, ...materials.flatMap(({ texture }) => texture ?? [])])
    getById(images, imageId);
  for (const object of objects) {
    const frames = object.keyframes.map(({ frame }) => frame);
    expect(frames, 'keys are sorted').toEqual([...frames].sort((a, b) => a - b));
    expect(areDistinct(object.keyframes.map(({ frame, channel }) => frame + channel))).toBe(true);
    expect(Array.from(matrixOf(poseAt(object, 5.5)))).not.toContain(NaN);
  }
  for (const object of meshes)
    for (const id of operandIds(object.modifiers))
      checkNotCircular(project, object, getMeshObject(project, id));
  for (const { materialIds, layers } of surfaces) {
    materialIds.forEach((id) => getById(materials, id));
    expect(layers[0].mask, 'Base has no mask').toBe(null);
  }
  const written = surfaces.flatMap((surface) => [surface.mesh.positions, ...paintArrays(surface)]);
  expect(areDistinct(written), 'no array that is written in place is shared').toBe(true);
}

/** Its meshes are sound, and all that is cached from them is what a copy with no caches gives. */
export function expectSoundObject(project: Project, object: MeshObject, readImage: ImageReader) {
  const shown = evaluatedSurface(object);
  for (const surface of new Set([...storedSurfaces(object), shown])) {
    expectSoundSurface(surface);
    expect(faceCount(surface.mesh), 'it has faces').toBeGreaterThan(0);
    expect(surface.mesh.slots?.some((slot) => slot >= surface.materialIds.length) ?? false).toBe(false);
  }
  for (const surface of new Set([object.surface, shown]))
    expect(derivedFrom(project, surface, readImage), 'what is cached').toEqual(
      derivedFrom(project, structuredClone(surface), readImage),
    );
  if (shown === object.surface) return;
  const predicted = stackSizes(sizeOf(object.surface.mesh), object.modifiers).slice(-1)[0];
  expect(vertexCount(shown.mesh), 'the limits count enough').toBeLessThan(predicted.vertices() + 1);
  const [cached, fresh] = [shown, evaluatedSurface(structuredClone(object))].map(byCorner);
  expect(cached.digests, "the stack's result").toEqual(fresh.digests);
  expect(largestDifference(cached.positions, fresh.positions), "the stack's shape").toBe(0);
}

function derivedFrom(project: Project, surface: Surface, readImage: ImageReader) {
  const { mesh } = surface;
  // A mesh keeps the diagonals that its faces were first given, so the triangles themselves may differ.
  const { indices, fans, ...layout } = drawLayoutOf(project, surface);
  const drawnCount = vertexCount(mesh) + layout.copySources.length;
  expect([indices.length, indices.every((vertex) => vertex < drawnCount)]).toEqual([
    triangleCount(mesh) * 3,
    true,
  ]);
  expect(normalsOf(mesh).every(Number.isFinite), 'normals are finite').toBe(true);
  return {
    normals: digestOf(normalsOf(mesh)),
    tree: digestOf(treeOf(mesh).nodes),
    composite: digestOf(compositeOf(project, surface, readImage)),
    layout: digestOf([layout, fans === null]),
  };
}

/** A stack that only follows moved vertices keeps their old numbers, so its result is compared by corner. */
function byCorner(surface: Surface) {
  const { positions, corners, ...rest } = surface.mesh;
  const spread = (values: Float32Array | Uint8Array) => {
    const width = values.length / vertexCount(surface.mesh);
    const spreadValues = new Float32Array(corners.length * width);
    return spreadValues.map((_, at) => values[corners[Math.floor(at / width)] * width + (at % width)]);
  };
  const paint = digestOf(paintArrays(surface).map(spread));
  return { positions: spread(positions), digests: { mesh: digestOf(rest), paint } };
}
