import type { Page } from '@playwright/test';

import { offset, pointIn, type Touch } from './input';
import { closeSheet } from './painting';
import { button } from './projects';
import { viewportAtRest } from './screen';

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

export async function enter(page: Page, name: string, text: string) {
  await field(page, name).fill(text);
  await field(page, name).press('Enter');
}

/** Opens a toolbar button's sheet, does something there and closes it. */
export async function inPanel(page: Page, name: string, act: () => Promise<unknown>) {
  await button(page, name).tap();
  await act();
  await closeSheet(page, name);
}

/** Where a framed model's middle is, also when the viewport has slid aside. */
export async function modelCenter(page: Page) {
  await viewportAtRest(page);
  return pointIn(page.getByRole('img', { name: 'Viewport' }));
}

/** Drags the handle of that kind that lies at `from`. Both points are measured from the model's middle. */
export async function dragHandle(
  page: Page,
  touch: Touch,
  kind: string,
  from: [number, number],
  to: [number, number],
) {
  await page.getByRole('radio', { name: kind, exact: true }).tap();
  const center = await modelCenter(page);
  await touch.drag([offset(center, ...from), offset(center, ...to)], { steps: 4 });
}
