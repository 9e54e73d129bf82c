import { unzipSync, zipSync } from 'fflate';
import { z } from 'zod';

import { assert, assertEqual, check } from './support/check';

check('text survives UTF-8 and base64', () => {
  const bytes = new TextEncoder().encode('é粘🎨!');
  assertEqual(bytes, [0xc3, 0xa9, 0xe7, 0xb2, 0x98, 0xf0, 0x9f, 0x8e, 0xa8, 0x21]);
  assertEqual(new TextDecoder().decode(bytes), 'é粘🎨!');
  assertEqual(['c', 'cl', 'cla'].map(btoa), ['Yw==', 'Y2w=', 'Y2xh']);
  assertEqual(['Yw==', 'Y2w=', 'Y2xh'].map(atob), ['c', 'cl', 'cla']);
});

check('closures keep their own loop variable across timers', async () => {
  const later: Promise<number>[] = [];
  for (let i = 0; i < 3; i++) later.push(new Promise((resolve) => setTimeout(() => resolve(i), 0)));
  assertEqual(await Promise.all(later), [0, 1, 2]);
});

check('zod accepts and refuses', () => {
  const layer = z.object({ name: z.string(), opacity: z.number().int().max(100).default(100) });
  assertEqual(layer.parse({ name: 'Base' }), { name: 'Base', opacity: 100 });
  assert(!layer.safeParse({ name: 'Base', opacity: 101 }).success);
});

check('fflate reads what it wrote', () => {
  assertEqual(unzipSync(zipSync({ 'a.bin': new Uint8Array([1, 2, 3]) })), { 'a.bin': [1, 2, 3] });
});
