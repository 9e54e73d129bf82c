import type { Page } from '@playwright/test';
import { vertexCount, type Mesh } from '@sculpt/core/mesh/mesh';
import { createShape, quadSphere } from '@sculpt/core/mesh/shapes';
import { meshObjects } from '@sculpt/core/project/access';
import { evaluatedSurface } from '@sculpt/core/project/evaluate';
import { edgesOf } from '@sculpt/core/mesh/edges';

import { pairOf } from '../core/support/solids';
import { expect, test } from './support/fixture';
import { closeSheet, middleOf, surfaceOf, switchTo } from './support/painting';
import { buyPro, grantPro, purchaseSheet } from './support/pro';
import { button, openBuilt, savedProject, startShape } from './support/projects';
import { viewportAtRest } from './support/screen';

const notice = (page: Page) => page.getByText('Boolean is out of date');

/** The selected object, "Mesh", and a cube whose side stands at x = 0.5. */
const withBlock = (mesh: Mesh) =>
  pairOf(mesh, createShape('cube'), { position: [2.5, 0, 0], scale: [2, 2, 2] });

async function shownMesh(page: Page) {
  await expect(page.getByRole('alertdialog')).toHaveCount(0);
  return evaluatedSurface(meshObjects(await savedProject(page))[0]).mesh;
}

/** The saved result spans these x, and is closed. */
function expectSpan(page: Page, from: number, to: number) {
  return expect(async () => {
    const mesh = await shownMesh(page);
    const xs = mesh.positions.filter((_, at) => at % 3 === 0);
    expect([Math.min(...xs), Math.max(...xs)]).toEqual([expect.closeTo(from), expect.closeTo(to)]);
    expect(new Set(edgesOf(mesh).uses)).toEqual(new Set([2]));
  }).toPass({ timeout: 60_000 });
}

async function select(page: Page, name: string) {
  await button(page, 'Outliner').tap();
  await button(page, name).tap();
  await closeSheet(page, 'Outliner');
}

async function chooseTool(page: Page) {
  await select(page, 'Mesh');
  await button(page, 'Modifiers').tap();
  await button(page, 'Boolean').tap();
  await page.getByRole('combobox', { name: 'Other object' }).tap();
  await page.getByRole('radio', { name: 'Tool' }).tap();
}

async function moveTool(page: Page, x: number) {
  await select(page, 'Tool');
  await button(page, 'Properties').tap();
  const field = page.getByRole('textbox', { name: 'Position X' });
  await field.fill(String(x));
  await field.press('Enter');
}

test(
  'a Boolean cuts, intersects and combines, follows its operand, and is applied',
  { tag: '@jitless' },
  async ({ page }) => {
    test.slow();
    await grantPro(page);
    await openBuilt(page, withBlock(createShape('cube')).editor.project);
    await chooseTool(page);
    await expectSpan(page, -1, 0.5);
    expect((await savedProject(page)).objects[1].visible).toBe(false);
    await page.getByRole('radio', { name: 'Combine' }).tap();
    await expectSpan(page, -1, 4.5);
    await page.getByRole('radio', { name: 'Intersect' }).tap();
    await expectSpan(page, 0.5, 1);
    await closeSheet(page, 'Modifiers');

    await moveTool(page, 2);
    await expectSpan(page, 0, 1);
    await page.getByRole('dialog').getByRole('button', { name: 'Close' }).tap();
    await button(page, 'Undo').tap();
    await expectSpan(page, 0.5, 1);
    await expect(notice(page)).toHaveCount(0);

    await select(page, 'Mesh');
    await button(page, 'Modifiers').tap();
    await button(page, 'Apply').tap();
    await expect(page.getByRole('switch', { name: 'Boolean' })).toHaveCount(0);
    await expectSpan(page, 0.5, 1);
  },
);

test('an open operand is refused with the reason, and stays in view', async ({ page }) => {
  await grantPro(page);
  await openBuilt(page, pairOf(createShape('cube'), createShape('plane')).editor.project);
  await chooseTool(page);
  await expect(page.getByRole('alertdialog')).toContainText('“Tool” is not closed.');
  await button(page, 'OK').tap();
  expect((await savedProject(page)).objects[1].visible).toBe(true);
});

test('without Pro a saved result draws and toggles; a stale one says so, and updating needs Pro', async ({
  page,
}) => {
  const pair = withBlock(quadSphere(24));
  await pair.addBoolean('cut');
  await openBuilt(page, pair.editor.project);
  await select(page, 'Mesh');
  await button(page, 'Modifiers').tap();
  for (const locked of [page.getByRole('radio', { name: 'Combine' }), button(page, 'Apply')]) {
    await locked.tap();
    await purchaseSheet(page).getByRole('button', { name: 'Close' }).tap();
  }
  await page.getByRole('switch', { name: 'Boolean' }).tap();
  await expectSpan(page, -1, 1);
  await page.getByRole('switch', { name: 'Boolean' }).tap();
  await expectSpan(page, -1, 0.5);
  await expect(notice(page)).toHaveCount(0);
  await closeSheet(page, 'Modifiers');

  await moveTool(page, 2.2);
  await expect(notice(page)).toBeVisible();
  await button(page, 'Update').tap();
  await buyPro(page);
  await button(page, 'Update').tap();
  await expectSpan(page, -1, 0.2);
  await expect(notice(page)).toHaveCount(0);
});

test('Remesh in Sculpt gives about the count that it names, in one undo step', async ({ page, touch }) => {
  await startShape(page, 'Torus');
  await switchTo(page, 'Sculpt');
  await expect(button(page, 'Remesh')).toHaveAccessibleDescription('Pro');
  await button(page, 'Remesh').tap();
  await buyPro(page);
  await button(page, 'Remesh').tap();
  await expect(page.getByText('About 25,000 vertices')).toBeVisible();
  await button(page, 'Remesh').tap();
  await expect(page.getByText('About 25,000 vertices')).toHaveCount(0, { timeout: 30_000 });
  const { mesh } = surfaceOf(await savedProject(page));
  expect(vertexCount(mesh) / 25_000).toBeCloseTo(1, 1);

  await viewportAtRest(page);
  const { x, y } = middleOf(page);
  await touch.drag([
    { x: x + 90, y },
    { x: x + 110, y: y + 10 },
  ]);
  await expect
    .poll(async () => surfaceOf(await savedProject(page)).mesh.positions.join() === mesh.positions.join())
    .toBe(false);
  await button(page, 'Undo').tap();
  await button(page, 'Undo').tap();
  expect(vertexCount(await shownMesh(page))).toBe(512);
});

test('the Remesh modifier changes its resolution, and a cancelled change leaves it as it was', async ({
  page,
}) => {
  await grantPro(page);
  await startShape(page, 'Cube');
  await button(page, 'Modifiers').tap();
  await button(page, 'Remesh').tap();
  const resolution = page.getByRole('slider', { name: 'Resolution' });
  await resolution.press('Home');
  await expect(page.getByText('Resolution 16')).toBeVisible();
  expect(vertexCount(await shownMesh(page))).toBe(6 * 16 * 16 + 2);
  await resolution.press('End');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Cancel' }).tap();
  expect(vertexCount(await shownMesh(page))).toBe(6 * 16 * 16 + 2);
  await expect(page.getByText('Resolution 16')).toBeVisible();
});
