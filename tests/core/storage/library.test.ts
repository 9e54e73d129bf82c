import { sourceOf } from '@sculpt/core/formats/project/bytes';
import { projectToBytes } from '@sculpt/core/formats/project/write-project';
import { runJob } from '@sculpt/core/jobs/run-job';
import { quadSphere } from '@sculpt/core/mesh/shapes';
import { safeStem } from '@sculpt/core/storage/file-names';
import type { Library } from '@sculpt/core/storage/library';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { libraryIn, MemoryFolder } from '../support/memory-folder';
import { projectWith } from '../support/projects';
import { withDocument } from '../support/rezip';
import { fileOf, richProject, TINY_PNG } from '../support/rich-project';

const namesIn = async (library: Library) => (await runJob(library.list())).map(({ name }) => name);

async function stocked(...names: string[]) {
  const folder = new MemoryFolder();
  const library = libraryIn(folder);
  for (const name of names) await runJob(library.add(richProject(name), TINY_PNG));
  return { folder, library };
}

test('projects are listed newest first, with their thumbnails', async () => {
  const { folder, library } = await stocked('Cat', 'Ant', 'Bee');
  expect(await namesIn(library)).toEqual(['Bee', 'Ant', 'Cat']);
  expect((await runJob(library.list()))[0]).toMatchObject({
    fileName: 'Bee.sculpt',
    thumbnail: TINY_PNG,
    problem: null,
  });
  expect(folder.openFiles).toBe(0);
});

test('an import is a separate copy, with a new id and " copy" on a collision', async () => {
  const { library } = await stocked();
  const source = sourceOf(projectToBytes(fileOf(richProject())));
  const copies = [];
  for (let count = 0; count < 3; count++) copies.push((await runJob(library.import(source))).file.project);
  expect(copies.map(({ name }) => name)).toEqual(['Pyramid', 'Pyramid copy', 'Pyramid copy 2']);
  expect(new Set([richProject().id, ...copies.map(({ id }) => id)]).size).toBe(4);
  const { file } = await runJob(library.open('Pyramid copy.sculpt'));
  expect(file.project).toEqual({ ...richProject('Pyramid copy'), id: copies[1].id });
});

test('a refused import leaves nothing behind', async () => {
  const { folder, library } = await stocked();
  const newer = withDocument(
    projectToBytes(fileOf(richProject())),
    (document) => (document.formatVersion = 99),
  );
  await expect(runJob(library.import(sourceOf(newer)))).rejects.toThrow(
    'Update the app to open this project.',
  );
  expect(folder.names()).toEqual([]);
});

test('rename, duplicate and delete', async () => {
  const { folder, library } = await stocked('Cat', 'Dog');
  await runJob(library.rename('Cat.sculpt', 'Lion'));
  expect(await namesIn(library)).toEqual(['Dog', 'Lion']);
  await runJob(library.duplicate('Lion.sculpt'));
  await runJob(library.remove('Dog.sculpt'));
  expect(await namesIn(library)).toEqual(['Lion copy', 'Lion']);
  expect(folder.names()).toEqual(['Lion copy.sculpt', 'Lion.sculpt']);
});

describe('hostile names', () => {
  const HOSTILE = ['a/b', 'a\\b', 'a_b', '../up', '..', '.', '.hidden', 'dot.', 'cat', 'Cat', 'CAT', 'cat~2', 'NUL', 'x.sculpt',
    '.x.sculpt.saving', '\u00e9', 'e\u0301', 'ß', 'SS', '🦖'.repeat(300), 'n'.repeat(300), `${'n'.repeat(300)}2`, '\ufb2c'.repeat(300),
    '\u{1d160}'.repeat(60), 'half\ud83d', 'nul\0l', '100% [a] #1?', ' padded ', '\u202egpj.exe']; // prettier-ignore

  test('never collide, escape the folder or change', async () => {
    const { folder } = await stocked(...HOSTILE);
    expect((await namesIn(libraryIn(folder))).reverse()).toEqual(HOSTILE);
    expect(folder.names().filter((name) => /^\.|[/\\[\]]/.test(name))).toEqual([]);
  });

  test('lose no project when one is renamed to each of them', async () => {
    const { folder, library } = await stocked('cat', 'Moving');
    for (const name of HOSTILE) {
      const [{ fileName }] = await runJob(library.list());
      await runJob(library.rename(fileName, name));
      expect(await namesIn(libraryIn(folder))).toEqual([name, 'cat']);
    }
  });

  test('any text makes a file name', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (name) => {
        expect(safeStem(name)).toMatch(/^[^./\\\s][^/\\]*$/);
        expect(Buffer.byteLength(`.${safeStem(name)}~9999.sculpt.saving`)).toBeLessThanOrEqual(255);
      }),
      { seed: 3 },
    );
  });
});

describe('in the file browser', () => {
  test('a renamed, a duplicated and an added file each appear, and stay apart', async () => {
    const { folder, library } = await stocked('Cat');
    await folder.move('Cat.sculpt', 'Tiger.sculpt');
    folder.put('Tiger 2.sculpt', folder.get('Tiger.sculpt').bytes);
    folder.put('Gift.SCULPT', projectToBytes(fileOf(richProject('Gift'))));
    folder.put('notes.txt', new Uint8Array(3));
    folder.put('._Gift.sculpt', new Uint8Array(3));
    expect(await namesIn(library)).toEqual(['Tiger 2', 'Tiger', 'Gift']);

    const twin = await runJob(library.open('Tiger 2.sculpt'));
    await runJob(twin.slot.save({ ...twin.file, project: { ...twin.file.project, fps: 60 } }));
    await runJob(library.list());
    const { project } = (await runJob(library.open('Tiger.sculpt'))).file;
    expect(project).toMatchObject({ name: 'Tiger', fps: 24 });
    expect(project.id).not.toBe(twin.file.project.id);
    expect(await namesIn(library)).toEqual(['Tiger 2', 'Tiger', 'Gift']);
  });

  test('a file that replaces the open project is not overwritten', async () => {
    const { folder, library } = await stocked('Cat');
    const { file, slot } = await runJob(library.open('Cat.sculpt'));
    const other = projectToBytes(fileOf({ ...richProject('Cat'), fps: 60 }));
    folder.put('Cat.sculpt', other);
    await runJob(slot.save(file));
    await runJob(slot.save(file));
    expect(folder.get('Cat.sculpt').bytes).toBe(other);
    expect(folder.names()).toEqual(['Cat.sculpt', 'Cat~2.sculpt']);
  });

  test('an open project whose file is deleted is saved again', async () => {
    const { folder, library } = await stocked('Cat');
    const { file, slot } = await runJob(library.open('Cat.sculpt'));
    await folder.remove('Cat.sculpt');
    await runJob(slot.save(file));
    expect(await namesIn(library)).toEqual(['Cat']);
  });

  test('damaged, newer and heavy files are listed as what they are', async () => {
    const { folder, library } = await stocked('Cat');
    const { bytes } = folder.get('Cat.sculpt');
    folder.put('Cut.sculpt', bytes.slice(0, 900));
    folder.put('Empty.sculpt', new Uint8Array(0));
    folder.put(
      'Future.sculpt',
      withDocument(bytes, (document) => (document.formatVersion = 3)),
    );
    folder.put(
      'Heavy.sculpt',
      withDocument(bytes, (document) => (document.padding = 'x'.repeat(3_000_000))),
    );
    const listings = await runJob(library.list());
    expect(Object.fromEntries(listings.map(({ name, problem }) => [name, problem?.kind]))).toEqual({
      Cat: undefined,
      Cut: 'unreadable',
      Empty: 'unreadable',
      Future: 'newer-format',
      Heavy: undefined,
    });
  });

  test('damage inside a mesh shows on the card once opening has found it', async () => {
    const { folder, library } = await stocked('Cat');
    const { bytes } = folder.get('Cat.sculpt');
    bytes[Buffer.from(bytes).indexOf('positions.bin\x00\x00\x80', 0, 'latin1') + 20] ^= 1;
    expect((await runJob(library.list()))[0].problem).toBeNull();
    await expect(runJob(library.open('Cat.sculpt'))).rejects.toThrow("Couldn't read this project.");
    expect((await runJob(library.list()))[0].problem?.detail).toContain('positions.bin is damaged');
  });
});

test('500 projects are listed without reading their meshes, and again without reading at all', async () => {
  const { folder, library } = await stocked();
  const bytes = projectToBytes(fileOf(projectWith(quadSphere(64))));
  for (let count = 0; count < 500; count++) folder.put(`Ball ${count}.sculpt`, bytes);
  const early: number[] = [];
  expect(await runJob(library.list((first) => early.push(first.length)))).toHaveLength(500);
  expect(early).toEqual([24]);
  expect(folder.bytesRead / 500).toBeLessThan(bytes.length / 40);
  folder.bytesRead = 0;
  await runJob(library.list());
  expect(folder.bytesRead).toBe(0);
});
