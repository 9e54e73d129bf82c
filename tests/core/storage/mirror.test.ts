import { projectToBytes } from '@sculpt/core/formats/project/write-project';
import { runJob } from '@sculpt/core/jobs/run-job';
import { syncMirror, type MirrorRecords } from '@sculpt/core/storage/mirror';
import { expect, test } from 'vitest';
import { libraryIn, MemoryFolder } from '../support/memory-folder';
import { fileOf, richProject } from '../support/rich-project';

async function mirrored() {
  const [own, copies] = [new MemoryFolder(), new MemoryFolder()];
  const library = libraryIn(own);
  const records: MirrorRecords = new Map();
  const sync = () => runJob(syncMirror(library.files, copies, records));
  const cat = await runJob(library.add(richProject('Cat')));
  await sync();
  const expectBoth = async (...names: string[]) => {
    await sync();
    expect((await runJob(library.list())).map(({ name }) => name).sort()).toEqual(names);
    expect(copies.names()).toEqual(own.names());
    for (const name of own.names())
      expect(Buffer.compare(copies.get(name).bytes, own.get(name).bytes)).toBe(0);
  };
  const saveCat = () => runJob(cat.slot.save({ ...cat.file, modifiedAt: '2028-01-01T00:00:00.000Z' }));
  return { own, copies, library, records, sync, expectBoth, saveCat };
}

test('the copy follows saves, renames and deletes, and is left alone otherwise', async () => {
  const { copies, library, expectBoth, saveCat } = await mirrored();
  const first = copies.get('Cat.sculpt');
  await expectBoth('Cat');
  expect(copies.get('Cat.sculpt')).toBe(first);
  await saveCat();
  await expectBoth('Cat');
  await runJob(library.rename('Cat.sculpt', 'Lion'));
  await expectBoth('Lion');
  await runJob(library.remove('Lion.sculpt'));
  await expectBoth();
});

test('files that the user adds, duplicates or renames there appear', async () => {
  const { copies, expectBoth } = await mirrored();
  copies.put('Gift.sculpt', projectToBytes(fileOf(richProject('Gift'))));
  copies.put('Cat (1).sculpt', copies.get('Cat.sculpt').bytes);
  await copies.move('Cat.sculpt', 'Tiger.sculpt');
  await expectBoth('Cat (1)', 'Gift', 'Tiger');
});

test('nothing done there loses a project', async () => {
  const { copies, expectBoth } = await mirrored();
  await copies.remove('Cat.sculpt');
  await expectBoth('Cat');
  copies.put('Cat.sculpt', copies.get('Cat.sculpt').bytes.slice(0, 500));
  await expectBoth('Cat');
  copies.put('Cat.sculpt', projectToBytes(fileOf(richProject('Cat'))));
  await expectBoth('Cat', 'Cat copy');
});

test('picking the same folder again duplicates nothing', async () => {
  const { records, expectBoth } = await mirrored();
  records.clear();
  await expectBoth('Cat');
});

test('a copy that is cut off at any step is made again', async () => {
  for (let at = 0, wasReached = true; wasReached; at++) {
    const { copies, sync, expectBoth, saveCat } = await mirrored();
    await saveCat();
    let steps = 0;
    copies.beforeStep = () => {
      if (steps++ >= at) throw new Error('Killed');
    };
    wasReached = await sync().then(
      () => false,
      () => true,
    );
    copies.beforeStep = () => undefined;
    await expectBoth('Cat');
  }
});
