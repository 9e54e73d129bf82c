import { expect, type Page } from '@playwright/test';
import type { Project } from '@sculpt/core/project/project';
import { meshObjects } from '@sculpt/core/project/access';

import type { Point, Touch } from './input';
import { button } from './projects';
import { viewportAtRest } from './screen';

export const surfaceOf = (project: Project, index = 0) => meshObjects(project)[index].surface;

export function middleOf(page: Page): Point {
  const { width, height } = page.viewportSize()!;
  return { x: width / 2, y: height / 2 };
}

export async function switchTo(page: Page, mode: string) {
  await page.getByRole('radio', { name: mode, exact: true }).tap();
  await viewportAtRest(page);
}

export async function closeSheet(page: Page, title: string) {
  const sheet = page.getByRole('dialog', { name: title, exact: true });
  await sheet.getByRole('button', { name: 'Close' }).tap();
  await expect(sheet).toHaveCount(0);
  await viewportAtRest(page);
}

export async function chooseColor(page: Page, hex: string) {
  await button(page, 'Color').tap();
  await page.getByRole('textbox', { name: 'Hex' }).fill(hex);
  await closeSheet(page, 'Color');
}

/** Opens the layer list, does something there and closes it. */
export async function inLayers(page: Page, act: () => Promise<unknown>) {
  await button(page, 'Layers').tap();
  await act();
  await closeSheet(page, 'Layers');
}

export const layerRow = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

export const layerButton = (page: Page, layer: string, name: string) =>
  layerRow(page, layer).getByRole('button', { name, exact: true });

export async function chooseBlend(page: Page, mode: string) {
  await page.getByRole('combobox', { name: 'Blend mode' }).tap();
  await page.getByRole('radio', { name: mode, exact: true }).tap();
}

export async function fillWith(page: Page, touch: Touch, hex: string) {
  await chooseColor(page, hex);
  await button(page, 'Fill').tap();
  await touch.tap(middleOf(page));
  await button(page, 'Brush').tap();
}
