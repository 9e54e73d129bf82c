import { expect, test } from 'vitest';
import { projectFromBytes } from '@sculpt/core/formats/project/read-project';
import { projectToBytes } from '@sculpt/core/formats/project/write-project';
import { fileOf, richProject } from '../../support/rich-project';

test('a project that uses every part of the model comes back the same', () => {
  const file = fileOf(richProject());
  expect(projectFromBytes(projectToBytes(file))).toEqual(file);
});
