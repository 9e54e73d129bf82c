import { beforeEach, expect, jest, test } from '@jest/globals';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { openFile } from '@sculpt/core/formats/open-file';
import { runJob } from '@sculpt/core/jobs/run-job';

import { pickFile } from '../../packages/expo/src/lib/file-picker';
import { cubeObj } from '../core/support/model-files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const picker = jest.mocked(getDocumentAsync);
beforeEach(() => void picker.mockReset());

async function pickAndOpen(content: string, signal = { aborted: false }) {
  const copy = new File(Paths.cache, 'copy');
  copy.write(content);
  picker.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'Crate.obj', uri: copy.uri, lastModified: 0 }],
  });
  const { name, reading } = (await pickFile())!;
  const job = reading((source) => openFile(source, name, { newId: () => 'id', createdAt: '' }));
  const outcome = await runJob(job, { signal }).then(
    ({ project }) => project.name,
    (error: Error) => error.message,
  );
  return [outcome, copy.exists];
}

test("the phone's picker offers every file, and its copy is cleared however the import ends", async () => {
  expect(await pickAndOpen(cubeObj())).toEqual(['Crate', false]);
  expect(picker).toHaveBeenCalledWith(expect.objectContaining({ type: '*/*' }));
  expect(await pickAndOpen('v 1 2')).toEqual(["Couldn't read this model.", false]);
  expect(await pickAndOpen(cubeObj(), { aborted: true })).toEqual(['Cancelled.', false]);
});

test('backing out of the picker gives no file', async () => {
  picker.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFile()).toBeNull();
});
