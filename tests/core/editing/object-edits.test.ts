import { addCamera, aimCamera } from '@sculpt/core/editing/camera-edits';
import type { Edit } from '@sculpt/core/editing/editor';
import {
  addReference,
  attachTexture,
  deleteReference,
  removeTexture,
} from '@sculpt/core/editing/image-edits';
import { setKey } from '@sculpt/core/editing/key-edits';
import { addMesh, changeMaterial, deleteObject, duplicateObject } from '@sculpt/core/editing/object-edits';
import { projectFromBytes } from '@sculpt/core/formats/project/read-project';
import { projectToBytes } from '@sculpt/core/formats/project/write-project';
import { IDENTITY_TRANSFORM } from '@sculpt/core/math/transform';
import { faceCount } from '@sculpt/core/mesh/mesh';
import { createShape } from '@sculpt/core/mesh/shapes';
import { meshObjects, updateMeshObject } from '@sculpt/core/project/access';
import { poseAt } from '@sculpt/core/project/pose';
import type { Project } from '@sculpt/core/project/project';
import { expect, test } from 'vitest';

import { countingIds, editorWith } from '../support/projects';
import { fileOf, richProject, TINY_PNG } from '../support/rich-project';

const PICTURE = { mimeType: 'image/png', bytes: TINY_PNG, width: 1, height: 1 } as const;
const reopened = (project: Project) => projectFromBytes(projectToBytes(fileOf(project))).project;

function cubeScene(mesh = createShape('cube')) {
  const scene = editorWith(mesh);
  const apply = (edit: Edit) => {
    scene.editor.apply('Edit', edit);
    return scene.editor.project;
  };
  return { ...scene, apply, materialId: scene.surface().materialIds[0] };
}

test('a duplicate shares nothing that a stroke or a colour change writes to', () => {
  const { apply, objectId, materialId } = cubeScene();
  const [source, copy] = meshObjects(apply(duplicateObject(objectId)));
  const written = ({ surface }: typeof source) => [
    surface.mesh.positions,
    surface.sculptMask,
    surface.layers[0].colors,
  ];
  expect(written(copy)).toEqual(written(source));
  written(copy).forEach((array, i) => expect(array.buffer).not.toBe(written(source)[i].buffer));
  expect(
    apply(changeMaterial(materialId, { metallic: 1 })).materials.map(({ metallic }) => metallic),
  ).toEqual([1, 0]);
  expect(apply(duplicateObject(copy.id)).objects.map(({ name }) => name)).toEqual([
    'Mesh',
    'Mesh 2',
    'Mesh 3',
  ]);
});

test('a project opens again after any of its objects is duplicated, and the original deleted', () => {
  for (const { id } of richProject().objects) {
    const newId = countingIds('new');
    const edited = deleteObject(id)(duplicateObject(id)(richProject(), newId), newId);
    expect(reopened(edited).objects.map((object) => object.id)).toEqual(
      edited.objects.map((object) => object.id),
    );
  }
});

test('deleting turns off a Boolean that used the object, and drops its material and image', async () => {
  const { editor, apply, objectId, object, materialId } = cubeScene();
  const [, cutter] = meshObjects(apply(addMesh('Cutter', createShape('torus'))));
  apply(attachTexture(cutter.surface.materialIds[0], PICTURE));
  const boolean = {
    id: 'cut',
    type: 'boolean',
    enabled: true,
    operation: 'cut',
    operandId: cutter.id,
    result: null,
  } as const;
  const before = apply((project) =>
    updateMeshObject(project, objectId, (old) => ({ ...old, modifiers: [boolean] })),
  );

  const { materials, images } = apply(deleteObject(cutter.id));
  expect(object().modifiers).toEqual([{ ...boolean, enabled: false, operandId: null }]);
  expect([materials.map(({ id }) => id), images]).toEqual([[materialId], []]);
  await editor.undo();
  expect(editor.project).toEqual(before);
});

test('the first camera is the active one, until it is deleted', () => {
  const { apply } = cubeScene();
  const add = addCamera(IDENTITY_TRANSFORM, { kind: 'perspective', fieldOfView: 40 });
  const { id } = apply(add).objects[1];
  expect(apply(add).activeCameraId).toBe(id);
  expect(apply(deleteObject(id)).activeCameraId).toBeNull();
});

test('aiming a camera whose position alone is keyed keeps its earlier shot', () => {
  const { apply } = cubeScene();
  const { id } = apply(addCamera(IDENTITY_TRANSFORM, { kind: 'perspective', fieldOfView: 40 })).objects[1];
  apply(setKey(id, 'position', 0));
  const shot = { position: [1, 2, 3], rotation: [0, 1, 0, 0], scale: [1, 1, 1] } as const;
  const camera = apply(aimCamera(id, 30, shot)).objects[1];
  expect([poseAt(camera, 0), poseAt(camera, 30)]).toEqual([IDENTITY_TRANSFORM, shot]);
});

test('a mesh without UVs shows the whole picture on each side, upright and unmirrored', () => {
  const { apply, surface, materialId } = cubeScene({ ...createShape('cube'), uvs: null });
  apply(attachTexture(materialId, PICTURE));
  const { mesh } = surface();
  for (let face = 0; face < faceCount(mesh); face++) {
    const corners = [0, 1, 2, 3].map((i) => face * 4 + i);
    const uvs = corners.map((corner) => mesh.uvs!.subarray(corner * 2, corner * 2 + 2));
    // V runs downward, so a counter-clockwise face has a negative area.
    const area = uvs.reduce(
      (sum, [u, v], i) => sum + (u * uvs[(i + 1) % 4][1] - v * uvs[(i + 1) % 4][0]) / 2,
      0,
    );
    expect(area).toBe(-1);
    const heights = corners.map((corner) => mesh.positions[mesh.corners[corner] * 3 + 1]);
    if (new Set(heights).size > 1) expect(uvs.map(([, v]) => v)).toEqual(heights.map((y) => (1 - y) / 2));
  }
});

test('an image goes when the last thing that shows it does', () => {
  const { apply, surface, materialId } = cubeScene();
  const { uvs } = surface().mesh;
  const [reference] = apply(addReference(PICTURE, IDENTITY_TRANSFORM)).references;
  apply(attachTexture(materialId, PICTURE));
  expect(apply(attachTexture(materialId, PICTURE)).images.map(({ role }) => role)).toEqual([
    'reference',
    'texture',
  ]);
  expect(surface().mesh.uvs).toBe(uvs);
  expect(apply(removeTexture(materialId)).images.map(({ role }) => role)).toEqual(['reference']);
  expect(apply(deleteReference(reference.id)).images).toEqual([]);
});
