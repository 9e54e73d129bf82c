import type { Page } from '@playwright/test';

import { expect, test } from './support/fixture';
import { glCounts } from './support/screen';

/** Covers the app with a surface that records the pointer events it gets. */
async function recordPointers(page: Page) {
  const events = await page.evaluateHandle(() => {
    const seen: string[] = [];
    const cover = document.body.appendChild(document.createElement('div'));
    cover.style.cssText = 'position:fixed;inset:0;z-index:9999;touch-action:none';
    cover.onpointerdown = ({ pointerType, pressure }) =>
      seen.push(pointerType === 'pen' ? `pen ${pressure}` : pointerType);
    return seen;
  });
  return () => events.jsonValue();
}

test('the GL context has the faults of expo-gl, and they are reported', async ({ page, faults }) => {
  const canvas = await page.evaluate(() => {
    const gl = document.createElement('canvas').getContext('webgl2')!;
    gl.bindBuffer(gl.ARRAY_BUFFER, gl.createBuffer());
    gl.bufferData(gl.ARRAY_BUFFER, 16, gl.DYNAMIC_DRAW);
    // Sound in a browser. On a phone all 16 bytes go to offset 8, past the end.
    gl.bufferSubData(gl.ARRAY_BUFFER, 8, new Float32Array(4), 2, 2);
    (gl as unknown as { endFrameEXP(): void }).endFrameEXP();
    return gl.canvas;
  });
  expect(canvas).toBeUndefined();
  expect(await glCounts(page)).toEqual({ frames: 1, drawCalls: 0, uploadedBytes: 16, readbacks: 0 });
  expect(faults.splice(0)).toContain('GL error 0x501');
});

test('fingers and the pen reach the page', async ({ page, touch, pen }) => {
  const events = await recordPointers(page);
  await touch.tap({ x: 200, y: 300 }, { fingers: 3 });
  await pen.tap({ x: 200, y: 300 }, { pressure: 0.25 });
  expect(await events()).toEqual(['touch', 'touch', 'touch', 'pen 0.25']);
});

test('without the JIT there is no WebAssembly', { tag: '@jitless' }, async ({ page }) => {
  expect(await page.evaluate(() => typeof WebAssembly)).toBe('undefined');
});
