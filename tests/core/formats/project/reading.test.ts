import { Refusal } from '@sculpt/core/errors/refusal';
import { joinBytes } from '@sculpt/core/formats/project/bytes';
import { projectFromBytes } from '@sculpt/core/formats/project/read-project';
import { projectToBytes } from '@sculpt/core/formats/project/write-project';
import { meshObjects } from '@sculpt/core/project/access';
import { strToU8, unzipSync, Zip, ZipDeflate, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { seededRandom } from '../../support/random';
import { withDocument, withEntries, type Entries, type Json } from '../../support/rezip';
import { fileOf, richProject } from '../../support/rich-project';

const FILE = fileOf(richProject());
const BYTES = projectToBytes(FILE);

const fixture = (name: string) =>
  readFileSync(new URL(`../../../fixtures/projects/${name}`, import.meta.url));
const renamed = (entries: Entries, rename: (name: string) => string) =>
  Object.fromEntries(Object.entries(entries).map(([name, bytes]) => [rename(name), bytes]));

function refusalOf(bytes: Uint8Array) {
  try {
    projectFromBytes(bytes);
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
  return null;
}

/** Makes the directory lie about an entry's unpacked size. */
function claiming(file: Uint8Array, name: string, size: number) {
  const copy = Buffer.from(file);
  copy.writeUInt32LE(size, copy.lastIndexOf(name) - 46 + 24);
  return copy;
}

describe('frozen files', () => {
  test('format 2 opens whole', () => {
    expect(projectFromBytes(fixture('format-2.sculpt'))).toEqual(FILE);
  });

  test("format 1 opens, with each mesh's colours as its Base layer", () => {
    const { project, modifiedAt } = projectFromBytes(fixture('format-1.sculpt'));
    const [{ surface, modifiers, keyframes }] = meshObjects(project);
    const [original] = meshObjects(FILE.project);
    expect({ name: project.name, modifiedAt }).toEqual({ name: 'Old pyramid', modifiedAt: FILE.modifiedAt });
    expect(surface).toEqual({
      ...original.surface,
      layers: [{ ...original.surface.layers[0], id: 'base' }],
      sculptMask: new Uint8Array(5),
    });
    expect(modifiers).toEqual(original.modifiers.slice(0, 4));
    expect(keyframes).toEqual(original.keyframes);
    expect(projectFromBytes(projectToBytes(fileOf(project))).project).toEqual(project);
  });
});

describe('a file that another tool zipped again opens', () => {
  const streamed = () => {
    const pieces: Uint8Array[] = [];
    const zip = new Zip((_, piece) => pieces.push(piece));
    for (const [name, bytes] of Object.entries(unzipSync(BYTES)).reverse()) {
      const entry = new ZipDeflate(name);
      zip.add(entry);
      entry.push(bytes, true);
    }
    zip.end();
    return joinBytes(pieces);
  };
  const commented = () => {
    const file = Buffer.concat([BYTES, Buffer.alloc(5000, 'c')]);
    file.writeUInt16LE(5000, BYTES.length - 2);
    return file;
  };
  test.each<[string, () => Uint8Array]>([
    ['deflated', () => withEntries(BYTES, () => undefined)],
    ['with data descriptors, in another order', streamed],
    ['with a long comment', commented],
    [
      'with backslashes',
      () => withEntries(BYTES, (all) => renamed(all, (name) => `Cat/${name}`.replaceAll('/', '\\'))),
    ],
    [
      'with a byte order mark',
      () =>
        withEntries(BYTES, (all) => ({
          ...all,
          'project.json': joinBytes([strToU8('\ufeff'), all['project.json']]),
        })),
    ],
    [
      'by a Mac, inside a folder',
      () =>
        withEntries(BYTES, (all) => ({
          '__MACOSX/Chat é/._project.json': strToU8('junk'),
          '__MACOSX/project.json': strToU8('junk'),
          'Chat é/': new Uint8Array(0),
          'Chat é/.DS_Store': strToU8('junk'),
          ...renamed(all, (name) => `Chat é/${name}`),
        })),
    ],
    ['by Info-ZIP, with zip64 records', () => fixture('format-2-zip64.sculpt')],
  ])('%s', (_, make) => expect(projectFromBytes(make())).toEqual(FILE));
});

describe('refusals', () => {
  test('a newer format, whatever else it holds', () => {
    expect(refusalOf(zipSync({ 'project.json': strToU8('{"formatVersion":99}') }))).toMatchObject({
      kind: 'newer-format',
      message: 'Update the app to open this project.',
    });
  });

  const surface = (document: Json) => document.objects[0].surface;
  const array =
    (pick: (surface: Json) => string, change: (bytes: Buffer) => unknown) =>
    (document: Json, entries: Entries) => {
      const bytes = Buffer.from(entries[pick(surface(document))]);
      const changed = change(bytes);
      entries[pick(surface(document))] = changed instanceof Uint8Array ? changed : bytes;
    };
  test.each<[string, (document: Json, entries: Entries) => unknown]>([
    ['at formatVersion', (document) => delete document.formatVersion],
    ['There is no format 1.5', (document) => (document.formatVersion = 1.5)],
    ['at objects.0.surface.layers.1.blend', (document) => (surface(document).layers[1].blend = 'burn')],
    ['at objects.0.modifiers.1.levels', (document) => (document.objects[0].modifiers[1].levels = 30)],
    ['at objects.0.keyframes.1', (document) => document.objects[0].keyframes[1].value.pop()],
    ['at modifiedAt', (document) => (document.modifiedAt = 'Tuesday')],
    ['Two objects have the same id', (document) => (document.objects[1].id = 'pyramid')],
    ['A material of Pyramid is missing', (document) => document.materials.shift()],
    ['An image that it uses is missing', (document) => document.images.pop()],
    ['A Base layer has a mask', (document) => surface(document).layers.shift()],
    ['../secret is missing', (document) => (surface(document).sculptMask = '../secret')],
    ['points outside', (_, entries) => (entries['../escape'] = new Uint8Array(1))],
    [
      'has the wrong length',
      array(
        ({ layers }) => layers[1].colors,
        (bytes) => bytes.subarray(4),
      ),
    ],
    [
      'has the wrong length',
      array(
        ({ mesh }) => mesh.positions,
        (bytes) => Buffer.concat([bytes, Buffer.of(0)]),
      ),
    ],
    [
      'uses a vertex that is not there',
      array(
        ({ mesh }) => mesh.corners,
        (bytes) => bytes.writeUInt32LE(5, 8),
      ),
    ],
    [
      'fewer than three corners',
      array(
        ({ mesh }) => mesh.faceStarts,
        (bytes) => bytes.writeUInt32LE(5, 4),
      ),
    ],
    [
      'Faces and corners disagree',
      array(
        ({ mesh }) => mesh.faceStarts,
        (bytes) => bytes.writeUInt32LE(99, 20),
      ),
    ],
    [
      'uses a material that is not there',
      array(
        ({ mesh }) => mesh.slots,
        (bytes) => bytes.writeUInt16LE(2, 0),
      ),
    ],
    [
      'not a finite number',
      array(
        ({ mesh }) => mesh.positions,
        (bytes) => bytes.writeFloatLE(NaN, 8),
      ),
    ],
    [
      'not a finite number',
      array(
        ({ mesh }) => mesh.uvs,
        (bytes) => bytes.writeFloatLE(Infinity, 8),
      ),
    ],
    ['8,192 px', (_, entries) => entries['images/0.png'].fill(1, 17, 20)],
    ['8,192 px', (document) => (document.images[0].width = 8193)],
    ['64 layers', (document) => (surface(document).layers = Array(65).fill(surface(document).layers[0]))],
    ['10,000 objects', (document) => (document.objects = Array(10_001).fill(null))],
    [
      '4 million triangles',
      (document) =>
        (document.objects[0].modifiers = [1, 2, 3].map((id) => ({
          id: `${id}`,
          type: 'subsurf',
          enabled: true,
          levels: 4,
        }))),
    ],
  ])('%s', (cause, change) => expect(refusalOf(withDocument(BYTES, change))?.detail).toContain(cause));

  test('files that are no project', () => {
    expect(refusalOf(new Uint8Array(0))?.message).toBe("Couldn't read this project.");
    expect(refusalOf(zipSync({ 'cat.obj': strToU8('v 0 0 0') }))?.detail).toContain('unzip it first');
    expect(refusalOf(zipSync({ 'cat.sculpt': BYTES }))?.detail).toContain('has projects inside it');
    expect(refusalOf(zipSync({ 'project.json': strToU8('{') }))?.detail).toContain('not valid JSON');
  });

  test('sizes are checked before they are believed', () => {
    const deflated = withEntries(BYTES, () => undefined);
    const [positions] = Object.keys(unzipSync(BYTES)).filter((name) => name.includes('positions'));
    expect(refusalOf(claiming(deflated, positions, 3_600_000_000))?.detail).toContain('2 million vertices');
    expect(refusalOf(claiming(deflated, 'images/0.png', 2 ** 31))?.detail).toContain('1 GB');
    expect(refusalOf(claiming(deflated, 'images/0.png', 2 ** 29))?.detail).toContain('wrong size');
    expect(refusalOf(claiming(deflated, 'project.json', 2 ** 31))?.detail).toContain('128 MB');
    const bomb = withEntries(BYTES, (entries) => void (entries['images/0.png'] = new Uint8Array(2 ** 24)));
    expect(refusalOf(claiming(bomb, 'images/0.png', 100))?.detail).toBe('images/0.png is damaged.');
  });
});

test('what can be done without is dropped: a bad thumbnail, and pointers to objects that are gone', () => {
  const orphaned = withDocument(BYTES, (document) => document.objects.splice(1));
  const { project, thumbnail } = projectFromBytes(claiming(orphaned, 'thumbnail.png', 3));
  expect([thumbnail, project.activeCameraId]).toEqual([null, null]);
  expect(meshObjects(project)[0].modifiers[4]).toMatchObject({ type: 'boolean', operandId: null });
});

describe('seeded mutations', () => {
  test.each([
    ['stored', BYTES],
    ['deflated', withEntries(BYTES, () => undefined)],
  ])('a %s file with changed bytes is refused, or is the same project', (_, file) => {
    const random = seededRandom(9);
    const below = (limit: number) => Math.floor(random() * limit);
    let refused = 0;
    for (let run = 0; run < 600; run++) {
      const mutant = file.slice(0, run % 10 === 0 ? below(file.length) : file.length);
      for (let count = 1 + below(3); count > 0; count--)
        mutant[below(mutant.length)] = [0, 255, below(256)][below(3)];
      if (refusalOf(mutant)) refused++;
      else expect(projectFromBytes(mutant).project).toEqual(FILE.project);
    }
    expect(refused).toBeGreaterThan(300);
  });

  test('a document with a changed value is refused, or opens and saves again', () => {
    const random = seededRandom(10);
    const pick = <Item>(items: Item[]) => items[Math.floor(random() * items.length)];
    const places = (value: Json): [Json, string][] =>
      value && typeof value === 'object'
        ? Object.keys(value).flatMap((key) => [[value, key] as [Json, string], ...places(value[key])])
        : [];
    const outcomes = new Set<string>();
    for (let run = 0; run < 400; run++) {
      const mutant = withDocument(BYTES, (document, entries) => {
        const [parent, key] = pick(places(document));
        parent[key] = pick([
          undefined,
          null,
          -1,
          0,
          1e300,
          '',
          'x',
          [],
          {},
          true,
          pick(Object.keys(entries)),
        ]);
      });
      const refusal = refusalOf(mutant);
      outcomes.add(refusal?.kind ?? 'opened');
      if (refusal) continue;
      const file = projectFromBytes(mutant);
      expect(projectFromBytes(projectToBytes(file))).toEqual(file);
    }
    expect([...outcomes]).toEqual(expect.arrayContaining(['opened', 'unreadable']));
  });
});
