import { expect, test } from '@jest/globals';
import { File, Paths } from 'expo-file-system';

import { disk } from './support/disk';

function fileWith(name: string, text: string) {
  const file = new File(Paths.document, name);
  file.write(text);
  return file;
}

test('a write that fills the disk has already spoiled the file', () => {
  const file = fileWith('a', 'old');
  disk.leaveFree(1);
  expect(() => file.write('much longer')).toThrow();
  expect(file.textSync()).toBe('much');
  expect(Paths.availableDiskSpace).toBe(0);
});

test('a move that is killed midway has already deleted its target', async () => {
  const [draft, target] = [fileWith('draft', 'new'), fileWith('target', 'old')];
  disk.killAfter(1);
  await expect(draft.move(target, { overwrite: true })).rejects.toThrow();
  expect([disk.restart(), draft.exists, target.exists]).toEqual([true, true, false]);
  await draft.move(target, { overwrite: true });
  expect(target.textSync()).toBe('new');
});
