import type { Edit } from '@sculpt/core/editing/editor';
import {
  deleteKeys,
  moveKeys,
  poseObject,
  resetHandles,
  setFrameRange,
  setHandle,
  setKey,
} from '@sculpt/core/editing/key-edits';
import { projectFromBytes } from '@sculpt/core/formats/project/read-project';
import { projectToBytes } from '@sculpt/core/formats/project/write-project';
import { createShape } from '@sculpt/core/mesh/shapes';
import { poseAt } from '@sculpt/core/project/pose';
import { expect, test } from 'vitest';

import { editorWith } from '../support/projects';
import { fileOf } from '../support/rich-project';

/** A cube whose X is keyed to the frame's own number. */
function keyedAt(...frames: number[]) {
  const { editor, objectId: id, object } = editorWith(createShape('cube'));
  const apply = (edit: Edit) => editor.apply('Edit', edit);
  frames.forEach((frame) => apply(setKey(id, 'position', frame, [frame, 0, 0])));
  return { editor, id, object, apply, keys: () => object().keyframes };
}

test('posing sets a key on a keyed channel, and the transform on the others', () => {
  const { id, object, apply, keys } = keyedAt(0);
  apply(poseObject(id, 20, { position: [1, 2, 3], scale: [2, 2, 2] }));
  apply(poseObject(id, 20, { position: [4, 5, 6] }));
  expect(keys().map(({ channel, frame }) => [channel, frame])).toEqual([
    ['position', 0],
    ['position', 20],
  ]);
  expect(poseAt(object(), 20)).toMatchObject({ position: [4, 5, 6], scale: [2, 2, 2] });
  expect(poseAt(object(), 0)).toMatchObject({ position: [0, 0, 0], scale: [2, 2, 2] });
});

test('a key without a value takes the pose at its frame', () => {
  const { id, apply, keys } = keyedAt(0, 20);
  apply(setKey(id, 'position', 10));
  expect(keys()[1].value[0]).toBeCloseTo(10);
});

test('a zero scale, a pose that is no number and a backward range are refused', () => {
  const { editor, id, apply } = keyedAt();
  const before = editor.project;
  expect(() => apply(poseObject(id, 0, { scale: [1, 0, 1] }))).toThrow("Scale can't be zero.");
  expect(() => apply(poseObject(id, 0, { position: [NaN, 0, 0] }))).toThrow();
  expect(() => apply(setFrameRange(30, 30))).toThrow('The last frame must come after the first.');
  expect(editor.project).toBe(before);
});

test('a key passes others, and never replaces one', () => {
  const { id, apply, keys } = keyedAt(0, 10, 11);
  const moved = [keys()[0].id];
  const framesAndValues = () => keys().map(({ frame, value }) => [frame, value[0]]);
  apply(moveKeys(id, moved, 11));
  expect(framesAndValues()).toEqual([
    [9, 0],
    [10, 10],
    [11, 11],
  ]);
  apply(moveKeys(id, moved, 40.3));
  expect(framesAndValues()).toEqual([
    [10, 10],
    [11, 11],
    [40, 0],
  ]);
});

test("deleting a channel's last key leaves the object where it was", () => {
  const { id, object, apply, keys } = keyedAt(7);
  apply(deleteKeys(id, [keys()[0].id]));
  expect(keys()).toEqual([]);
  expect(poseAt(object(), 0).position).toEqual([7, 0, 0]);
});

test('a shaped handle outlasts changes around it, until it is reset', () => {
  const { id, apply, keys } = keyedAt(0, 30);
  apply(setHandle(id, keys()[1].id, 'inHandles', 0, [1.5, 4]));
  apply(setKey(id, 'position', 60, [60, 0, 0]));
  expect(keys()[1].inHandles[0]).toEqual([1, 4]);
  apply(resetHandles(id, 'position'));
  expect(keys()[1].inHandles[0]).toEqual([1 / 3, -10]);
});

test('keys are saved exactly, and undone exactly', async () => {
  const { editor, id, apply, keys } = keyedAt(0, 10, 30);
  const before = keys();
  expect(projectFromBytes(projectToBytes(fileOf(editor.project))).project.objects[0].keyframes).toEqual(
    before,
  );
  apply(moveKeys(id, [before[0].id], 20));
  await editor.undo();
  expect(keys()).toEqual(before);
});
