import { ProjectEditor } from '@sculpt/core/editing/editor';
import { joinBytes } from '@sculpt/core/formats/project/bytes';
import { projectFromBytes } from '@sculpt/core/formats/project/read-project';
import { projectToBytes, writeProject } from '@sculpt/core/formats/project/write-project';
import { crc32 } from '@sculpt/core/formats/project/zip/crc';
import { copySurface } from '@sculpt/core/layers/surface';
import { createShape, quadSphere } from '@sculpt/core/mesh/shapes';
import { meshObjects } from '@sculpt/core/project/access';
import fc from 'fast-check';
import { unzipSync } from 'fflate';
import { crc32 as zlibCrc32 } from 'node:zlib';
import { expect, test } from 'vitest';
import { countingIds, editorWith, projectWith } from '../../support/projects';
import { fileOf, richProject } from '../../support/rich-project';
import { arbitraryFile } from './arbitrary-project';

function scribble(editor: ProjectEditor, array: 'positions' | 'sculptMask', value: number) {
  const draft = editor.editVertices('Stroke', { objectId: editor.project.objects[0].id, array });
  const count = draft.array.length / (array === 'positions' ? 3 : 1);
  draft.preserve(0, count);
  draft.array.fill(value);
  draft.announce([0, count]);
  return draft;
}

test('every field of the model comes back the same', () => {
  fc.assert(
    fc.property(
      arbitraryFile,
      (file) => void expect(projectFromBytes(projectToBytes(file))).toStrictEqual(file),
    ),
    { seed: 5, numRuns: 80 },
  );
});

test("the checksum is zlib's, at any alignment and in any pieces", () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 80, size: 'max' }), fc.nat(9), fc.nat(70), (all, skip, cut) => {
      const bytes = all.subarray(skip);
      expect(crc32(bytes.subarray(cut), crc32(bytes.subarray(0, cut)))).toBe(zlibCrc32(bytes));
    }),
    { seed: 5, numRuns: 300 },
  );
});

test('another library reads the zip, and finds little-endian arrays', () => {
  const entries = unzipSync(projectToBytes(fileOf(richProject())));
  const document = JSON.parse(new TextDecoder().decode(entries['project.json']));
  expect(Object.keys(entries).slice(0, 2)).toEqual(['project.json', 'thumbnail.png']);
  expect(document.formatVersion).toBe(2);
  expect(Buffer.from(entries[document.objects[0].surface.mesh.positions]).readFloatLE(13 * 4)).toBe(1.5);
});

test('a stroke, an undo or a cancelled stroke at any point of a save leaves the file as the project was', () => {
  const { editor } = editorWith(quadSphere(48));
  for (let turn = 0, wasReached = true; wasReached; turn++) {
    scribble(editor, 'positions', turn).commit();
    const expected = structuredClone(editor.project);
    const pieces: Uint8Array[] = [];
    const job = writeProject(fileOf(editor.project), (piece) => void pieces.push(piece));
    wasReached = false;
    for (let step = 0; !job.next().done; step++) {
      if (step !== turn) continue;
      wasReached = true;
      if (turn % 2) void editor.undo();
      scribble(editor, 'positions', -1).commit();
      scribble(editor, 'sculptMask', turn)[turn % 3 ? 'commit' : 'cancel']();
    }
    expect(Buffer.compare(joinBytes(pieces), projectToBytes(fileOf(expected)))).toBe(0);
    expect(
      Buffer.compare(
        projectToBytes(fileOf(editor.project)),
        projectToBytes(fileOf(structuredClone(editor.project))),
      ),
    ).toBe(0);
  }
});

test('a project that was read, edited and saved again has fresh checksums', () => {
  const editor = new ProjectEditor(projectFromBytes(projectToBytes(fileOf(richProject()))).project, {
    newId: countingIds(),
  });
  scribble(editor, 'sculptMask', 200).commit();
  expect(projectFromBytes(projectToBytes(fileOf(editor.project))).project).toEqual(editor.project);
});

test('a stray NaN is saved as zero, so the project still opens', () => {
  const project = projectWith(createShape('cube'));
  const [cube] = meshObjects(project);
  cube.surface.mesh.positions[4] = NaN;
  const objects = [{ ...cube, transform: { ...cube.transform, position: [1, Infinity, 3] as const } }];
  const [read] = meshObjects(projectFromBytes(projectToBytes(fileOf({ ...project, objects }))).project);
  expect(read.transform.position).toEqual([1, 0, 3]);
  expect(read.surface.mesh.positions).toEqual(cube.surface.mesh.positions.map((value) => value || 0));
});

test('a project that would not open again is not written', () => {
  const project = projectWith(createShape('cube'));
  const [cube] = meshObjects(project);
  const { mesh } = cube.surface;
  const withSurface = (change: object) => ({
    ...project,
    objects: [{ ...cube, surface: { ...cube.surface, ...change } }],
  });
  projectToBytes(fileOf(project));
  for (const faulty of [
    { ...project, materials: [] },
    { ...project, frameEnd: 1.5 },
    withSurface({ sculptMask: new Uint8Array(3) }),
    withSurface({ mesh: { ...mesh, corners: mesh.corners.map((vertex) => vertex + 1) } }),
    withSurface({ mesh: { ...mesh, slots: new Uint16Array(6).fill(1) } }),
  ]) {
    expect(() => projectToBytes(fileOf(faulty))).toThrow("Couldn't save this project.");
  }
});

test('shared arrays are stored once, and those that strokes write to come back apart', () => {
  const project = projectWith(createShape('cube'));
  const [cube] = meshObjects(project);
  const file = projectToBytes(fileOf({ ...project, objects: [cube, { ...cube, id: 'twin' }] }));
  expect(Object.keys(unzipSync(file)).filter((name) => name.includes('corners'))).toHaveLength(1);
  const [first, second] = meshObjects(projectFromBytes(file).project).map(({ surface }) => surface);
  expect(second.mesh.corners).toBe(first.mesh.corners);
  expect(second.mesh.positions.buffer).not.toBe(first.mesh.positions.buffer);
  expect(second.sculptMask.buffer).not.toBe(first.sculptMask.buffer);
  expect(second.layers[0].colors.buffer).not.toBe(first.layers[0].colors.buffer);
  expect(second.layers[0].colors.byteOffset).toBe(0);
});

test('more entries than a plain zip can count', { timeout: 120_000 }, () => {
  const project = projectWith(createShape('plane'));
  const [plane] = meshObjects(project);
  const layers = Array.from({ length: 64 }, (_, index) => ({
    ...plane.surface.layers[0],
    id: `layer-${index}`,
  }));
  const objects = Array.from({ length: 1000 }, (_, index) => ({
    ...plane,
    id: `plane-${index}`,
    surface: copySurface({ ...plane.surface, layers }, ({ id }) => id),
  }));
  objects[999].surface.layers[63].colors.fill(77);
  const file = projectToBytes(fileOf({ ...project, objects }));
  expect(Object.keys(unzipSync(file)).length).toBeGreaterThan(65_535);
  expect(meshObjects(projectFromBytes(file).project)[999]).toEqual(objects[999]);
});
