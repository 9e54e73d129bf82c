import type { Page } from '@playwright/test';
import { faceCount, vertexCount } from '@sculpt/core/mesh/mesh';
import { quadSphere } from '@sculpt/core/mesh/shapes';
import { meshObjects } from '@sculpt/core/project/access';
import { evaluatedSurface } from '@sculpt/core/project/evaluate';

import { projectWith } from '../core/support/projects';
import { expect, test } from './support/fixture';
import { pointIn } from './support/input';
import { button, openBuilt, savedProject, startShape } from './support/projects';
import { colorDistance, expectAccessible, screenColors, viewportAtRest } from './support/screen';

const toggle = (page: Page, name: string) => page.getByRole('switch', { name, exact: true });
const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
const savedObject = async (page: Page) => meshObjects(await savedProject(page))[0];

async function shownCounts(page: Page) {
  const { mesh } = evaluatedSurface(await savedObject(page));
  return [vertexCount(mesh), faceCount(mesh)];
}

/** The screen's colours on a grid over the part of the viewport that the sheet leaves clear. */
async function picture(page: Page) {
  await viewportAtRest(page);
  const viewport = page.getByRole('img', { name: 'Viewport' });
  const [from, to] = [await pointIn(viewport, 0.05, 0.2), await pointIn(viewport, 0.8, 0.5)];
  const colorAt = await screenColors(page);
  return Array.from({ length: 400 }, (_, cell) =>
    colorAt({
      x: from.x + ((to.x - from.x) * (cell % 20)) / 19,
      y: from.y + ((to.y - from.y) * Math.floor(cell / 20)) / 19,
    }),
  );
}

const changedCells = (a: number[][], b: number[][]) =>
  a.filter((color, cell) => colorDistance(color, b[cell]) > 8).length;

async function openModifiers(page: Page) {
  await radio(page, 'Object').tap();
  await button(page, 'Modifiers').tap();
}

async function addModifier(page: Page, name: string) {
  await button(page, 'Add modifier').tap();
  await button(page, name).tap();
  await expect(toggle(page, name)).toBeChecked();
}

test('acceptance 03: a Mirror turned off shows the half, and on again the whole', async ({ page }) => {
  await startShape(page, 'Cube');
  await openModifiers(page);
  await expectAccessible(page);
  await button(page, 'Mirror X').tap();
  await expect(toggle(page, 'Mirror')).toBeChecked();
  const whole = await picture(page);
  expect(await shownCounts(page)).toEqual([12, 10]);

  await toggle(page, 'Mirror').tap();
  await expect(toggle(page, 'Mirror')).not.toBeChecked();
  expect(changedCells(await picture(page), whole)).toBeGreaterThan(20);
  expect(await shownCounts(page)).toEqual([8, 5]);

  await toggle(page, 'Mirror').tap();
  await expect(toggle(page, 'Mirror')).toBeChecked();
  expect(changedCells(await picture(page), whole)).toBe(0);
  expect(await shownCounts(page)).toEqual([12, 10]);
});

test('a stack is edited, reordered, applied and removed', async ({ page }) => {
  await startShape(page, 'Cube');
  await openModifiers(page);
  await button(page, 'Subdivision Surface').tap();
  await button(page, 'Decrease Levels').tap();
  await addModifier(page, 'Array');
  await button(page, 'Increase Count').tap();
  await page.getByRole('textbox', { name: 'Offset Y' }).fill('-1.5');
  await button(page, 'Move up').tap();
  await addModifier(page, 'Smooth');
  await page.getByRole('slider', { name: 'Factor' }).press('End');
  await expectAccessible(page);
  expect((await savedObject(page)).modifiers).toMatchObject([
    { type: 'array', count: 3, offset: [expect.any(Number), -1.5, 0] },
    { type: 'subsurf', levels: 1 },
    { type: 'smooth', factor: 1 },
  ]);

  await button(page, 'Remove').tap();
  await button(page, 'Show Subdivision Surface settings').tap();
  await button(page, 'Apply').tap();
  await expect(page.getByRole('switch')).toHaveCount(0);
  const { surface, modifiers } = await savedObject(page);
  expect([vertexCount(surface.mesh), modifiers]).toEqual([26 * 3, []]);
});

test('Mirror asks before it cuts away a half that differs', async ({ page }) => {
  const lopsided = quadSphere(4);
  lopsided.positions[0] -= 0.3;
  await openBuilt(page, projectWith(lopsided));
  await openModifiers(page);
  await button(page, 'Mirror X').tap();
  await expect(page.getByText('The two halves differ in shape.')).toBeVisible();
  await button(page, 'Cancel').tap();
  expect((await savedObject(page)).modifiers).toEqual([]);
  await button(page, 'Mirror X').tap();
  await button(page, 'Replace').tap();
  await expect(toggle(page, 'Mirror')).toBeChecked();
});

test('a stack past the limits is refused with the limit named', async ({ page }) => {
  await startShape(page, 'Sphere');
  await openModifiers(page);
  await button(page, 'Subdivision Surface').tap();
  const levels = page.getByRole('textbox', { name: 'Levels' });
  await levels.fill('4');
  await levels.press('Enter');
  await expect(page.getByText('A project can hold up to 4 million triangles.')).toBeVisible();
  await button(page, 'OK').tap();
  await expect(levels).toHaveValue('1');
});

test('Subdivide previews a cage, and changes it only when asked to', async ({ page }) => {
  await startShape(page, 'Cube');
  await radio(page, 'Edit').tap();
  const sheet = page.getByRole('dialog', { name: 'Subdivide' });
  await button(page, 'Subdivide').tap();
  await expect(sheet.getByText('From 8 to 26 vertices')).toBeVisible();
  const rounded = await picture(page);
  await radio(page, 'Flat').tap();
  expect(changedCells(await picture(page), rounded)).toBeGreaterThan(20);
  await button(page, 'Close').tap();
  await expect(button(page, 'Undo')).toBeDisabled();

  await button(page, 'Subdivide').tap();
  await sheet.getByRole('button', { name: 'Subdivide' }).tap();
  expect(await shownCounts(page)).toEqual([26, 24]);
  await button(page, 'Undo').tap();
  expect(await shownCounts(page)).toEqual([8, 6]);
});

test('Subdivide gives a sculpture four times the vertices', async ({ page }) => {
  await startShape(page, 'Sphere');
  const sheet = page.getByRole('dialog', { name: 'Subdivide' });
  await button(page, 'Subdivide').tap();
  await expect(sheet.getByText('From 24,578 to 98,306 vertices')).toBeVisible();
  await sheet.getByRole('button', { name: 'Subdivide' }).tap();
  await expect(button(page, 'Undo')).toBeEnabled();
  expect(await shownCounts(page)).toEqual([98_306, 98_304]);
});
