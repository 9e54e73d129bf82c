import { projectToBytes } from '@sculpt/core/formats/project/write-project';
import { JobCancelled, runJob } from '@sculpt/core/jobs/run-job';
import { quadSphere } from '@sculpt/core/mesh/shapes';
import { describe, expect, test } from 'vitest';
import { libraryIn, MemoryFolder } from '../support/memory-folder';
import { projectWith } from '../support/projects';
import { fileOf, richProject } from '../support/rich-project';

/** Large enough to be written in several pieces. */
const PROJECT = projectWith(quadSphere(34));

async function opened() {
  const folder = new MemoryFolder();
  const { file, slot } = await runJob(libraryIn(folder).add({ ...PROJECT, frameEnd: 1 }));
  const save = (frameEnd: number, name = file.project.name) =>
    runJob(slot.save({ ...file, project: { ...file.project, frameEnd, name } }));
  return { folder, file, slot, save };
}

/** Runs `action` with one step failing, or with that step and all later ones, as when the app is killed. */
async function broken(
  folder: MemoryFolder,
  at: number,
  fault: 'fails' | 'is cut off',
  action: () => Promise<unknown>,
) {
  let steps = 0;
  folder.beforeStep = (step) => {
    if (steps++ === at || (steps > at && fault === 'is cut off')) throw new Error(`No ${step}`);
  };
  const succeeded = await action().then(
    () => true,
    () => false,
  );
  folder.beforeStep = () => undefined;
  return { succeeded, wasReached: steps > at };
}

/** Launches the app again, and returns which version of the one project it finds. */
async function relaunched(folder: MemoryFolder) {
  const library = libraryIn(folder);
  const listings = await runJob(library.list());
  expect(folder.names()).toEqual([listings[0].fileName]);
  return (await runJob(library.open(listings[0].fileName))).file.project.frameEnd;
}

describe.each(['fails', 'is cut off'] as const)('a save that %s at each step', (fault) => {
  test.each(['Test', 'Renamed'])('leaves the old project or the new one (%s)', async (name) => {
    const found: number[] = [];
    for (let at = 0, wasReached = true; wasReached; at++) {
      const { folder, save } = await opened();
      const outcome = await broken(folder, at, fault, () => save(2, name));
      wasReached = outcome.wasReached;
      found.push(await relaunched(folder));
      if (outcome.succeeded) expect(found[at]).toBe(2);
    }
    expect(found.join('')).toMatch(/^1{6,}2{3,}$/);
  });

  test(
    'and whose retry or recovery breaks too, still leaves a whole project',
    { timeout: 120_000 },
    async () => {
      for (let first = 0, firstReached = true; firstReached; first++) {
        for (let second = 0, secondReached = true; secondReached; second++) {
          const { folder, save } = await opened();
          firstReached = (await broken(folder, first, fault, () => save(2))).wasReached;
          const again = fault === 'fails' ? () => save(3) : () => runJob(libraryIn(folder).list());
          secondReached = (await broken(folder, second, 'is cut off', again)).wasReached;
          const version = await relaunched(folder);
          expect(fault === 'fails' && !secondReached ? [3] : [1, 2, 3]).toContain(version);
        }
      }
    },
  );
});

test('a new project that is cut off is whole or absent', async () => {
  for (let at = 0, wasReached = true; wasReached; at++) {
    const folder = new MemoryFolder();
    ({ wasReached } = await broken(folder, at, 'is cut off', () => runJob(libraryIn(folder).add(PROJECT))));
    await runJob(libraryIn(folder).list());
    if (!wasReached || folder.names().length > 0) expect(await relaunched(folder)).toBe(PROJECT.frameEnd);
  }
});

test('recovery does not overwrite a file that the user has put there since', async () => {
  const folder = new MemoryFolder();
  folder.put('.Cat.sculpt.saving', projectToBytes(fileOf(richProject('Cat'))));
  folder.put('Cat.sculpt', projectToBytes(fileOf({ ...richProject('Cat'), id: 'another' })));
  const listings = await runJob(libraryIn(folder).list());
  expect(listings.map(({ id }) => id).sort()).toEqual(['another', 'rich-project']);
});

test('a listing during a save leaves that save alone', async () => {
  const folder = new MemoryFolder();
  const library = libraryIn(folder);
  const { file, slot } = await runJob(library.add(PROJECT));
  let time = 0;
  const clock = { now: () => time++, pause: async () => void (await runJob(library.list())) };
  await runJob(slot.save({ ...file, project: { ...file.project, frameEnd: 7 } }), { clock, sliceMs: 0 });
  expect(await relaunched(folder)).toBe(7);
});

test('a full disk is named, keeps the old file, and is saved to once there is room', async () => {
  const { folder, save } = await opened();
  folder.capacity = folder.usedBytes() * 1.7;
  await expect(save(2)).rejects.toMatchObject({ kind: 'no-space', message: 'Not enough space to save.' });
  expect([folder.names(), folder.openFiles]).toEqual([['Test.sculpt'], 0]);
  expect(await relaunched(folder)).toBe(1);
  folder.capacity = Infinity;
  await save(3);
  expect(await relaunched(folder)).toBe(3);
});

test('a cancelled import leaves nothing behind', async () => {
  const folder = new MemoryFolder();
  const signal = { aborted: false };
  folder.beforeStep = (step) => (signal.aborted ||= step === 'write');
  await expect(runJob(libraryIn(folder).add(PROJECT), { signal })).rejects.toThrow(JobCancelled);
  expect([folder.names(), folder.openFiles]).toEqual([[], 0]);
});
