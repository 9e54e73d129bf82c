import { addModifier, setModifier } from '@sculpt/core/editing/modifier-edits';
import { changeObject, deleteObject } from '@sculpt/core/editing/object-edits';
import { ResultKeeper } from '@sculpt/core/editing/results/keeper';
import { reviewResults, type StaleResult } from '@sculpt/core/editing/results/refresh';
import { addRemesh, setOperation, setResolution } from '@sculpt/core/editing/solid-edits';
import { projectFromBytes } from '@sculpt/core/formats/project/read-project';
import { projectToBytes } from '@sculpt/core/formats/project/write-project';
import { finish } from '@sculpt/core/jobs/job';
import { runJob } from '@sculpt/core/jobs/run-job';
import { paintArrays } from '@sculpt/core/layers/remap';
import { createShape, quadSphere } from '@sculpt/core/mesh/shapes';
import { createSmooth } from '@sculpt/core/modeling/modifiers/settings';
import { updateSurface } from '@sculpt/core/project/access';
import { createMaterial } from '@sculpt/core/project/material';
import type { Project } from '@sculpt/core/project/project';
import { expect, test } from 'vitest';
import { expectSoundSurface, volumeOf } from '../support/mesh-checks';
import { fillColor, pairOf } from '../support/solids';

type Pair = ReturnType<typeof pairOf>;

const staleIn = (project: Project) =>
  finish(reviewResults(project, 'none')).stale.map(({ modifierId }) => modifierId);

async function cutCube(tool = createShape('cube')) {
  const pair = pairOf(createShape('cube'), tool, { position: [1, 1, 1] });
  await pair.addBoolean('cut');
  return pair;
}

/** Gives a function that waits for the keeper, and returns what it last reported. */
function keep({ editor }: Pair, mayRemake = true) {
  let reported: readonly StaleResult[] = [];
  const keeper = new ResultKeeper(editor, {
    clock: { now: () => 0, pause: async () => undefined },
    mayRemake: () => mayRemake,
    isBusy: () => false,
    onStale: (stale) => (reported = stale),
    onError: (error) => expect.unreachable(String(error)),
  });
  return () => keeper.check().then(() => reported);
}

function write({ editor, object, tool }: Pair, which: 'object' | 'tool', array: 'positions' | 'colors') {
  const { id, surface } = which === 'object' ? object() : tool();
  const draft = editor.editVertices(
    'Stroke',
    array === 'colors' ? { objectId: id, array, layerId: surface.layers[0].id } : { objectId: id, array },
  );
  draft.preserve(0, surface.sculptMask.length);
  if (draft.array instanceof Uint8Array) fillColor(draft.array, [draft.array[0] + 100, 0, 0, 255]);
  else draft.array[0] -= 0.25;
  draft.announce([0, surface.sculptMask.length]);
  draft.commit();
}

test.each<[string, (pair: Pair) => void]>([
  ['the source is sculpted', (pair) => write(pair, 'object', 'positions')],
  ['the source is painted', (pair) => write(pair, 'object', 'colors')],
  ['the operand is sculpted', (pair) => write(pair, 'tool', 'positions')],
  ['the operand is painted', (pair) => write(pair, 'tool', 'colors')],
  ['the object moves', (pair) => pair.place(pair.objectId, { position: [0.1, 0, 0] })],
  ['the operand moves', (pair) => pair.place(pair.toolId, { scale: [1.1, 1, 1] })],
  [
    'the operand gets a modifier',
    (pair) => pair.editor.apply('Add', addModifier(pair.toolId, createSmooth('smooth'))),
  ],
  [
    'a layer fades',
    ({ editor, objectId }) =>
      editor.apply('Fade', (project) =>
        updateSurface(project, objectId, (surface) => ({
          ...surface,
          layers: [{ ...surface.layers[0], opacity: 50 }],
        })),
      ),
  ],
])('a result is stale once %s, and fresh again after undo', async (_, change) => {
  const pair = await cutCube();
  change(pair);
  expect(staleIn(pair.editor.project)).toEqual(['boolean']);
  await pair.editor.undo();
  expect(staleIn(pair.editor.project)).toEqual([]);
});

test('saving, renaming and later modifiers leave it fresh, and it shares no array that strokes write', async () => {
  const pair = await cutCube();
  await pair.run(addRemesh(pair.objectId, 'remesh'));
  pair.editor.apply('Rename', changeObject(pair.toolId, { name: 'Other', visible: true }));
  pair.editor.apply('Add', addModifier(pair.objectId, createSmooth('smooth')));
  const { project } = pair.editor;
  const reopened = projectFromBytes(
    projectToBytes({ project, modifiedAt: project.createdAt, thumbnail: null }),
  ).project;
  expect([staleIn(project), staleIn(reopened)]).toEqual([[], []]);
  const surfaces = [
    pair.object(),
    pair.tool(),
    ...pair.object().modifiers.flatMap((modifier) => ('result' in modifier && modifier.result) || []),
  ];
  const buffers = surfaces.flatMap(({ surface }) =>
    [surface.mesh.positions, ...paintArrays(surface)].map(({ buffer }) => buffer),
  );
  expect(new Set(buffers).size).toBe(12);
});

test('a quick result follows each edit, undo and redo, and adds no step', async () => {
  const pair = await cutCube();
  const settled = keep(pair);
  const volume = async () => {
    expect(await settled()).toEqual([]);
    expectSoundSurface(pair.shown());
    return volumeOf(pair.shown().mesh);
  };
  pair.place(pair.toolId, { position: [1, 1, 0] });
  expect(await volume()).toBeCloseTo(6);
  await pair.run(setOperation(pair.address, 'intersect'));
  pair.place(pair.toolId, { position: [1, 0, 0] });
  expect(await volume()).toBeCloseTo(4);
  for (const [direction, volumes] of [
    ['undo', [2, 6, 7, 8]],
    ['redo', [7, 6, 2, 4]],
  ] as const) {
    for (const expected of volumes) {
      await pair.editor[direction]();
      expect(await volume()).toBeCloseTo(expected);
    }
    expect(pair.editor.nextLabel(direction)).toBeNull();
  }
});

test('a change runs on through the results that are made from it', async () => {
  const pair = await cutCube();
  await pair.run(addRemesh(pair.objectId, 'remesh'));
  await pair.run(setResolution({ objectId: pair.objectId, modifierId: 'remesh' }, 24));
  const settled = keep(pair);
  pair.place(pair.toolId, { position: [1, 1, 0] });
  expect(await settled()).toEqual([]);
  expect(volumeOf(pair.shown().mesh)).toBeCloseTo(6, 0);
  pair.editor.apply('Off', setModifier(pair.address, { enabled: false }));
  expect(await settled()).toEqual([]);
  expect(volumeOf(pair.shown().mesh)).toBeCloseTo(8, 0);
});

test('a slow result is reported, but new paint reaches it without a new mesh', async () => {
  const pair = pairOf(quadSphere(24), createShape('cube'), { position: [1, 1, 1] });
  write(pair, 'object', 'colors');
  await pair.addBoolean('cut');
  const settled = keep(pair);
  const { mesh } = pair.shown();
  write(pair, 'object', 'colors');
  expect(await settled()).toEqual([]);
  expect(pair.shown().mesh).toBe(mesh);
  expect(pair.shown().layers[0].colors).toContain(200);
  pair.place(pair.toolId, { position: [1, 1, 0] });
  expect(await settled()).toEqual([{ ...pair.address, refusal: null }]);
  expect((await runJob(reviewResults(pair.editor.project, 'all'))).stale).toEqual([]);
});

test('one that cannot be made, or may not be, stays as it was and is reported', async () => {
  const [refused, locked] = [await cutCube(), await cutCube()];
  const [afterRefusal, whileLocked] = [keep(refused), keep(locked, false)];
  refused.place(refused.toolId, { scale: [5, 5, 5] });
  locked.place(locked.toolId, { position: [1, 1, 0] });
  expect((await afterRefusal())[0].refusal?.message).toBe('Nothing would be left.');
  expect(await whileLocked()).toHaveLength(1);
  for (const pair of [refused, locked]) expect(volumeOf(pair.shown().mesh)).toBeCloseTo(7);
});

test('a result never comes to use a material that undo could take away', async () => {
  const pair = await cutCube();
  const settled = keep(pair);
  pair.editor.apply('Material', (project) => ({
    ...updateSurface(project, pair.toolId, (surface) => ({ ...surface, materialIds: ['new'] })),
    materials: [...project.materials, createMaterial('new', 'New')],
  }));
  expect(await settled()).toHaveLength(1);
  expect(pair.shown().materialIds).not.toContain('new');
});

test('deleting the operand turns the Boolean off', async () => {
  const pair = await cutCube();
  const settled = keep(pair);
  pair.editor.apply('Delete', deleteObject(pair.toolId));
  expect([await settled(), pair.object().modifiers[0].enabled, volumeOf(pair.shown().mesh)]).toEqual([
    [],
    false,
    expect.closeTo(8),
  ]);
});
