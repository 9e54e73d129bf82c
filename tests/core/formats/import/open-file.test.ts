import { addImported } from '@sculpt/core/editing/import-edit';
import { openFile } from '@sculpt/core/formats/open-file';
import { sourceOf } from '@sculpt/core/formats/project/bytes';
import { projectFromBytes } from '@sculpt/core/formats/project/read-project';
import { projectToBytes } from '@sculpt/core/formats/project/write-project';
import { finish } from '@sculpt/core/jobs/job';
import { strToU8, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';

import { cubeObj } from '../../support/model-files';
import { fileOf, richProject } from '../../support/rich-project';

const options = { newId: () => 'new', createdAt: '2026-01-01T00:00:00.000Z' };
const open = (bytes: Uint8Array, name: string) => finish(openFile(sourceOf(bytes), name, options));

describe('openFile', () => {
  it('goes by the content, not the name', () => {
    const project = richProject();
    expect(open(projectToBytes(fileOf(project)), 'a.obj').project).toEqual({ ...project, id: 'new' });
    expect(open(strToU8(cubeObj()), 'Box v1.2.GLB').project).toMatchObject({
      name: 'Box v1.2',
      objects: [{ kind: 'mesh' }],
    });
  });

  it('tells what to do with a zipped download', () => {
    const zipped = zipSync({ 'source/box.obj': strToU8(cubeObj()) });
    expect(() => open(zipped, 'box.zip')).toThrow(
      expect.objectContaining({ kind: 'unreadable', detail: expect.stringMatching(/unzip/i) }),
    );
  });

  it('refuses a model past the limit having read only its first bytes', () => {
    const lengths: number[] = [];
    const source = {
      size: 256 * 2 ** 20 + 1,
      read: (_: number, length: number) => new Uint8Array(lengths.push(length) && length),
    };
    expect(() => finish(openFile(source, 'big.obj', options))).toThrow(
      expect.objectContaining({ kind: 'too-large' }),
    );
    expect(lengths).toEqual([4]);
  });
});

describe('addImported', () => {
  it('adds a project to itself with ids of its own throughout', () => {
    let ids = 0;
    const own = richProject();
    const joined = addImported(richProject())(own, () => `added-${++ids}`);
    const { project } = projectFromBytes(projectToBytes(fileOf(joined)));
    const lists = ['objects', 'materials', 'images', 'references'] as const;
    expect(lists.map((list) => project[list].length)).toEqual(lists.map((list) => own[list].length * 2));
    const added = JSON.stringify(lists.map((list) => project[list].slice(own[list].length)));
    const pointers = [...added.matchAll(/"(?:imageId|operandId|materialIds)":\[?"(.*?)"/g)].map(
      ([, id]) => id,
    );
    expect(pointers.length).toBeGreaterThan(2);
    expect(pointers.filter((id) => !id.startsWith('added-'))).toEqual([]);
  });
});
