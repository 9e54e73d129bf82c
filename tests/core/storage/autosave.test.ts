import { ProjectEditor } from '@sculpt/core/editing/editor';
import { projectFromBytes } from '@sculpt/core/formats/project/read-project';
import { runJob } from '@sculpt/core/jobs/run-job';
import { quadSphere } from '@sculpt/core/mesh/shapes';
import { meshObjects } from '@sculpt/core/project/access';
import { Autosave, type SaveClock } from '@sculpt/core/storage/autosave';
import { historyCacheIn } from '@sculpt/core/storage/history-cache';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { libraryIn, MemoryFolder } from '../support/memory-folder';
import { countingIds, projectWith } from '../support/projects';
import { TINY_PNG } from '../support/rich-project';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const pass = (ms: number) => vi.advanceTimersByTimeAsync(ms);
/** Long enough for a save, whose every step here takes a frame. */
const SAVE_MS = 200;

function slowClock(): SaveClock {
  let work = 0;
  return {
    now: () => Date.now() + ((work += 5) % 10),
    date: () => new Date().toISOString(),
    pause: () => new Promise((resolve) => setTimeout(resolve, 1)),
    after(ms, action) {
      const timer = setTimeout(action, ms);
      return () => clearTimeout(timer);
    },
  };
}

async function editing(historyFolder?: MemoryFolder) {
  const folder = new MemoryFolder();
  const { file, slot } = await runJob(libraryIn(folder).add(projectWith(quadSphere(8))));
  const clock = slowClock();
  const history = historyFolder && { historyCache: historyCacheIn(historyFolder, clock), historyBudget: 1 };
  const editor = new ProjectEditor(file.project, { newId: countingIds(), ...history });
  const states: string[] = [];
  const counts = { saves: 0 };
  const autosave = new Autosave({
    editor,
    stored: file,
    clock,
    save: (saved, frozen) => (counts.saves++, slot.save(saved, frozen)),
    onState: ({ kind }) => states.at(-1) !== kind && states.push(kind),
  });
  const beginStroke = (value: number) => {
    const draft = editor.editVertices('Mask', { objectId: file.project.objects[0].id, array: 'sculptMask' });
    draft.preserve(0, 1);
    draft.array[0] = value;
    draft.announce([0, 1]);
    return draft;
  };
  const onDisk = () => projectFromBytes(folder.get('Test.sculpt').bytes);
  const savedValue = () => meshObjects(onDisk().project)[0].surface.sculptMask[0];
  const stroke = (value: number) => beginStroke(value).commit();
  return { folder, editor, autosave, states, counts, beginStroke, stroke, onDisk, savedValue };
}

test('saves 2 s after the last change, once', async () => {
  const { stroke, savedValue, states, counts, onDisk } = await editing();
  stroke(1);
  await pass(1500);
  stroke(2);
  const editedAt = new Date().toISOString();
  await pass(1999);
  expect(counts.saves).toBe(0);
  await pass(1 + SAVE_MS);
  expect([savedValue(), onDisk().modifiedAt]).toEqual([2, editedAt]);
  await pass(60_000);
  expect([counts.saves, states]).toEqual([1, ['saving', 'saved']]);
});

test("under constant strokes, saves at a stroke's end every 30 s", async () => {
  const { beginStroke, savedValue, counts } = await editing();
  for (let second = 1; second <= 65; second++) {
    const draft = beginStroke(second);
    await pass(1000);
    draft.commit();
  }
  expect(counts.saves).toBe(2);
  expect([60, 61, 62]).toContain(savedValue());
});

test('saves what came before a preview that is left open, and not the preview', async () => {
  const { editor, stroke, savedValue, onDisk } = await editing();
  stroke(7);
  editor.preview('Frame rate').show((project) => ({ ...project, fps: 60 }));
  await pass(2000 + SAVE_MS);
  expect([savedValue(), onDisk().project.fps]).toEqual([7, 30]);
});

test('never stores an open draft, and saves once it is taken back', async () => {
  const { stroke, beginStroke, savedValue, counts } = await editing();
  stroke(1);
  const draft = beginStroke(99);
  await pass(40_000);
  expect(counts.saves).toBe(0);
  draft.cancel();
  await pass(2000 + SAVE_MS);
  expect(savedValue()).toBe(1);
});

test('an edit made during a save is not in it, and gets a save of its own', async () => {
  const { stroke, savedValue, states } = await editing();
  stroke(1);
  await pass(2001);
  expect(savedValue()).toBe(0);
  stroke(2);
  await pass(SAVE_MS);
  expect([savedValue(), states]).toEqual([1, ['saving']]);
  await pass(2000);
  expect([savedValue(), states]).toEqual([2, ['saving', 'saved']]);
});

test('going to the background ends the stroke and finishes every save with no timer or frame', async () => {
  const { stroke, beginStroke, autosave, savedValue } = await editing();
  stroke(1);
  await pass(2001);
  beginStroke(2);
  expect(await autosave.flushAtOnce()).toBe(true);
  expect(savedValue()).toBe(2);
});

test('a failed save stays shown through later edits, and retries by itself', async () => {
  const { folder, stroke, autosave, savedValue, states } = await editing();
  folder.capacity = folder.usedBytes();
  stroke(1);
  await pass(3000);
  stroke(2);
  await pass(25_000);
  expect(await autosave.flushAtOnce()).toBe(false);
  expect([savedValue(), states]).toEqual([0, ['saving', 'failed']]);
  folder.capacity = Infinity;
  await pass(10_000 + SAVE_MS);
  expect([savedValue(), states]).toEqual([2, ['saving', 'failed', 'saved']]);
});

test('undo is saved, and a thumbnail is saved without counting as an edit', async () => {
  const { editor, stroke, autosave, savedValue, onDisk, states } = await editing();
  stroke(1);
  await pass(3000);
  await editor.undo();
  await pass(3000);
  expect(savedValue()).toBe(0);
  const { modifiedAt } = onDisk();
  states.length = 0;
  autosave.setThumbnail(TINY_PNG);
  await pass(SAVE_MS);
  expect(onDisk()).toMatchObject({ modifiedAt, thumbnail: TINY_PNG });
  expect(states).toEqual(['saved']);
});

test('a thumbnail that cannot be saved raises no alarm', async () => {
  const { folder, autosave, states } = await editing();
  folder.capacity = folder.usedBytes();
  autosave.setThumbnail(TINY_PNG);
  expect(await autosave.flushAtOnce()).toBe(true);
  expect(states).toEqual(['saved']);
});

test('undo steps go to cache files and come back', async () => {
  const cache = new MemoryFolder();
  const { editor, stroke } = await editing(cache);
  [1, 2, 3, 4].forEach(stroke);
  await pass(SAVE_MS);
  expect(cache.names()).toHaveLength(3);
  for (const expected of [3, 2, 1, 0]) {
    await Promise.all([editor.undo(), pass(SAVE_MS)]);
    expect(meshObjects(editor.project)[0].surface.sculptMask[0]).toBe(expected);
  }
  editor.close();
  await pass(SAVE_MS);
  expect(cache.names()).toEqual([]);
});
