import { expect, jest, test } from '@jest/globals';
import { projectFromBytes } from '@sculpt/core/formats/project/read-project';
import { type Job, wait } from '@sculpt/core/jobs/job';
import { runJob } from '@sculpt/core/jobs/run-job';
import { emptyFolder, type FileOutput } from '@sculpt/core/storage/folder';
import { historyCacheIn } from '@sculpt/core/storage/history-cache';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { projectsFolder, undoFolder } from '../../packages/expo/src/lib/folders';
import { discardOutgoing, writeOutgoing } from '../../packages/expo/src/lib/sharing';
import { libraryIn } from '../core/support/memory-folder';
import { richProject } from '../core/support/rich-project';
import { disk } from './support/disk';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

const namesIn = (directory: Directory) => directory.list().map(({ name }) => name);

async function opened() {
  const { file, slot } = await runJob(libraryIn(projectsFolder).add(richProject('Cat')));
  return (frameEnd: number) => runJob(slot.save({ ...file, project: { ...file.project, frameEnd } }));
}

/** Launches the app again, and returns which version of the one project it finds. */
async function relaunched() {
  await runJob(libraryIn(projectsFolder).list());
  expect(namesIn(Paths.document)).toEqual(['Cat.sculpt']);
  return projectFromBytes(new File(Paths.document, 'Cat.sculpt').bytesSync()).project.frameEnd;
}

test('killed at any step of a save, and again during recovery, a phone reopens a whole project', async () => {
  const found = new Set<number>();
  for (let first = 0, wasKilled = true; wasKilled; first++) {
    for (let second = 0, wasKilledAgain = true; wasKilledAgain; second++) {
      disk.reset();
      const save = await opened();
      disk.killAfter(first);
      await save(99).catch(() => undefined);
      wasKilled = disk.restart();
      disk.killAfter(second);
      await runJob(libraryIn(projectsFolder).list());
      wasKilledAgain = disk.restart();
      found.add(await relaunched());
    }
  }
  expect([...found]).toEqual([48, 99]);
});

test('a full disk is named, and the old file stays whole', async () => {
  const save = await opened();
  disk.leaveFree(3000);
  await expect(save(99)).rejects.toThrow('Not enough space to save.');
  expect(await relaunched()).toBe(48);
  disk.leaveFree(1_000_000);
  await save(99);
  expect(await relaunched()).toBe(99);
});

test('awkward names stay inside the documents folder', async () => {
  const names = ['../up', '100% #1?', '🦖 [x]', 'a%2Fb', 'file:///x', 'n'.repeat(300)];
  for (const name of names) await runJob(libraryIn(projectsFolder).add(richProject(name)));
  const listings = await runJob(libraryIn(projectsFolder).list());
  expect(listings.map(({ name }) => name).reverse()).toEqual(names);
  expect(Paths.document.list().filter((entry) => entry instanceof File)).toHaveLength(names.length);
});

test('an undo step goes to the cache, comes back, and is cleared', async () => {
  const cache = historyCacheIn(undoFolder, { now: () => 0, pause: async () => undefined });
  const bytes = Uint8Array.from({ length: 600_000 }, (_, index) => index % 251).subarray(3);
  await cache.write('step-0', bytes);
  expect(Buffer.compare(await cache.read('step-0'), bytes)).toBe(0);
  await emptyFolder(undoFolder);
  expect(await undoFolder.list()).toEqual([]);
});

test('an outgoing file can be patched, reaches the share sheet, and leaves nothing if it fails', async () => {
  function* write(output: FileOutput): Job<void> {
    yield* wait(output.write(Uint8Array.of(1, 0, 3)));
    yield* wait(output.write(Uint8Array.of(2), 1));
    yield* wait(output.write(Uint8Array.of(4)));
  }
  await (await runJob(writeOutgoing('My film.mp4', write))).share('video/mp4');
  const [address, options] = jest.mocked(shareAsync).mock.calls[0];
  expect([new File(address).name, options?.mimeType]).toEqual(['My film.mp4', 'video/mp4']);
  expect([...new File(address).bytesSync()]).toEqual([1, 2, 3, 4]);

  await discardOutgoing();
  disk.leaveFree(2);
  await expect(runJob(writeOutgoing('Big.mp4', write))).rejects.toMatchObject({ kind: 'no-space' });
  expect(namesIn(new Directory(Paths.cache, 'outgoing'))).toEqual([]);
});
