import { joinBytes } from '@sculpt/core/formats/project/bytes';
import { strToU8 } from 'fflate';
import { expect, test } from 'vitest';

import { texturedSheet } from '../../support/export-scenes';
import { exported } from './support';

test('a texture with padding after its end exports as a clean one does', async () => {
  const clean = texturedSheet();
  const images = clean.images.map((image) => ({ ...image, bytes: joinBytes([image.bytes, strToU8('   ')]) }));
  expect(await exported('OBJ', { ...clean, images })).toEqual(await exported('OBJ', clean));
});
