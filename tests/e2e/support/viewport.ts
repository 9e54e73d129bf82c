import type { Page } from '@playwright/test';

import { button } from './projects';
import { colorDistance, screenColors, viewportAtRest } from './screen';

export const STAGE = [142, 142, 142];

/** Picks looks and flips switches in the View sheet, and waits for the picture. */
export async function changeView(page: Page, ...names: string[]) {
  await button(page, 'View').tap();
  const sheet = page.getByRole('dialog', { name: 'View' });
  for (const name of names)
    await sheet.getByRole('radio', { name, exact: true }).or(sheet.getByRole('switch', { name })).tap();
  await button(page, 'Close').tap();
  await sheet.waitFor({ state: 'detached' });
  await page.waitForFunction(() => {
    const { x, y } = document.querySelector('canvas')!.getBoundingClientRect();
    return x === 0 && y === 0;
  });
  await viewportAtRest(page);
}

/** The middle and size of the model on a phone's screen, in a mode without a grid, clear of the controls. */
export async function modelOnScreen(page: Page) {
  await viewportAtRest(page);
  const colorAt = await screenColors(page);
  const [xs, ys]: number[][] = [[], []];
  for (let y = 130; y < 640; y += 2) {
    for (let x = 0; x < 326; x += 2) {
      if (colorDistance(colorAt({ x, y }), STAGE) < 6) continue;
      xs.push(x);
      ys.push(y);
    }
  }
  const [left, right, top, bottom] = [xs, ys].flatMap((values) => [Math.min(...values), Math.max(...values)]);
  return { x: (left + right) / 2, y: (top + bottom) / 2, width: right - left, height: bottom - top };
}
