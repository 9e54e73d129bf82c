import type { ProjectEditor } from '@sculpt/core/editing/editor';
import {
  addLayer,
  addMask,
  deleteLayer,
  duplicateLayer,
  invertMask,
  moveLayer,
  setLayer,
} from '@sculpt/core/editing/layer-edits';
import { VALUES_PER_VERTEX, type VertexTarget } from '@sculpt/core/editing/vertex-target';
import { quadSphere } from '@sculpt/core/mesh/shapes';
import { isDeepStrictEqual } from 'node:util';
import { expect, test } from 'vitest';
import { editorWith } from '../support/projects';
import { seededRandom } from '../support/random';

function scribble(editor: ProjectEditor, target: VertexTarget, random: () => number) {
  const draft = editor.editVertices('Stroke', target);
  const stride = VALUES_PER_VERTEX[target.array];
  const vertices = draft.array.length / stride;
  for (let dab = 0; dab < 3; dab++) {
    const start = Math.floor(random() * vertices);
    const end = Math.min(vertices, start + 1 + Math.floor(random() * 70));
    draft.preserve(start, end);
    for (let i = start * stride; i < end * stride; i++) draft.array[i] += 1;
    draft.announce([start, end]);
  }
  return draft;
}

function memoryCache() {
  const files = new Map<string, Uint8Array>();
  return {
    files,
    write: async (key, bytes) => void files.set(key, bytes.slice()),
    read: async (key) => files.get(key)!,
    remove: async (key) => void files.delete(key),
  };
}

const writesDone = () => new Promise((resolve) => setTimeout(resolve));
const rename = (name: string) => (project) => ({ ...project, name });

test.each([
  [1, Infinity],
  [2, Infinity],
  [3, 2000],
  [4, 0],
])(
  'any run of edits undoes and redoes to identical bytes (seed %i, memory %d)',
  async (seed, historyBudget) => {
    const random = seededRandom(seed);
    const historyCache = memoryCache();
    const { editor, objectId, surface } = editorWith(quadSphere(5), { historyCache, historyBudget });
    const pick = (items) => items[Math.floor(random() * items.length)];
    const states = [structuredClone(editor.project)];
    const unsubscribe = editor.subscribe(
      ({ kind }) => kind === 'step' && states.push(structuredClone(editor.project)),
    );

    while (states.length < 80) {
      const layer = pick(surface().layers);
      const at = { objectId, layerId: layer.id };
      const edits = [
        addLayer(at, editor.newId()),
        duplicateLayer(at, editor.newId()),
        setLayer(at, { opacity: random() * 100 }),
      ];
      if (layer !== surface().layers[0])
        edits.push(deleteLayer(at), moveLayer(at, 1), addMask(at), invertMask(at));
      const targets: VertexTarget[] = [
        { objectId, array: 'positions' },
        { objectId, array: 'sculptMask' },
        { ...at, array: 'colors' },
      ];
      if (layer.mask) targets.push({ ...at, array: 'layerMask' });
      if (random() < 0.5) editor.apply('Edit', pick(edits));
      else scribble(editor, pick(targets), random)[pick(['commit', 'commit', 'cancel'])]();
      if (random() < 0.3) await writesDone();
    }
    unsubscribe();
    await writesDone();
    expect(historyCache.files.size > 0).toBe(historyBudget < Infinity);

    for (const state of states.toReversed().slice(1)) {
      await editor.undo();
      expect(isDeepStrictEqual(editor.project, state)).toBe(true);
    }
    for (const state of states.slice(1)) {
      await editor.redo();
      expect(isDeepStrictEqual(editor.project, state)).toBe(true);
    }
    editor.close();
    await writesDone();
    expect(historyCache.files.size).toBe(0);
  },
);

test('history holds 100 steps', async () => {
  const { editor } = editorWith(quadSphere(1));
  for (let step = 1; step <= 130; step++) editor.apply('Rename', rename(`${step}`));
  while (editor.nextLabel('undo')) await editor.undo();
  expect(editor.project.name).toBe('30');
});

test('a stroke that is taken back, and an edit that changes nothing, leave redo intact', async () => {
  const { editor, objectId } = editorWith(quadSphere(3));
  editor.apply('Rename', rename('Other'));
  await editor.undo();
  const before = structuredClone(editor.project);
  scribble(editor, { objectId, array: 'positions' }, seededRandom(1)).cancel();
  editor.apply('Rename', rename('Test'));
  expect(editor.project).toEqual(before);
  expect([editor.nextLabel('undo'), editor.nextLabel('redo')]).toEqual([null, 'Rename']);
});

test('undo during a preview takes the preview back, and the preview then does nothing', async () => {
  const { editor } = editorWith(quadSphere(1));
  const preview = editor.preview('Rename');
  preview.show(rename('One'));
  await editor.undo();
  preview.show(rename('Two'));
  expect([editor.project.name, editor.hasDraft]).toEqual(['Test', false]);
});

test('steps stay in memory when the cache cannot be written', async () => {
  const historyCache = { ...memoryCache(), write: () => Promise.reject(new Error('Disk full')) };
  const { editor, objectId } = editorWith(quadSphere(3), { historyCache, historyBudget: 0 });
  const before = structuredClone(editor.project);
  for (const seed of [1, 2, 3])
    scribble(editor, { objectId, array: 'positions' }, seededRandom(seed)).commit();
  while (editor.nextLabel('undo')) await editor.undo();
  expect(editor.project).toEqual(before);
});
