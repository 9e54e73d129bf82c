import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';
import { PNG } from 'pngjs';

import type { Point } from './input';

export const TABLET = { width: 1180, height: 820 };
export const SMALL_PHONE = { width: 360, height: 640 };

/** Takes one screenshot and returns a reader of its [r, g, b] colours, 0-255. */
export async function screenColors(page: Page) {
  const { data, width } = PNG.sync.read(await page.screenshot({ scale: 'css' }));
  return ({ x, y }: Point) => {
    const start = (Math.round(y) * width + Math.round(x)) * 4;
    return [...data.subarray(start, start + 3)];
  };
}

export async function colorAt(page: Page, point: Point) {
  return (await screenColors(page))(point);
}

/** The largest difference in any channel. */
export function colorDistance(a: number[], b: number[]) {
  return Math.max(...a.map((channel, index) => Math.abs(channel - b[index])));
}

/** Totals since the page loaded. Subtract two readings to see what an action cost. */
export function glCounts(page: Page) {
  return page.evaluate(() => window.glCounts);
}

/** Waits until the viewport has drawn and then rested for 20 of the browser's frames. Returns the totals. */
export async function viewportAtRest(page: Page) {
  await page.evaluate(async () => {
    for (let rested = 0, frames = 0; rested < 20; frames = window.glCounts.frames) {
      await new Promise(requestAnimationFrame);
      rested = frames > 0 && frames === window.glCounts.frames ? rested + 1 : 0;
    }
  });
  return glCounts(page);
}

/** Checks what is on screen against WCAG 2.2 AA. */
export async function expectAccessible(page: Page) {
  await page.evaluate(axe.source);
  const violations = await page.evaluate(async () => {
    const { violations } = await (window as unknown as { axe: typeof axe }).axe.run({
      runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
    });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`),
    );
  });
  expect(violations).toEqual([]);
}
