import type { Page } from '@playwright/test';
import { projectFromBytes } from '@sculpt/core/formats/project/read-project';
import { readFileSync } from 'node:fs';

import { expect, test } from './support/fixture';
import { offset } from './support/input';
import { middleOf, surfaceOf, switchTo } from './support/painting';
import { backToGallery, button, card, editorIsOpen, savedProject } from './support/projects';
import { viewportAtRest } from './support/screen';

async function openExample(page: Page, name: string) {
  await button(page, 'Examples').tap();
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).tap();
  await editorIsOpen(page);
  await viewportAtRest(page);
}

test('acceptance 02: editing an example changes a copy, and the example reopens unchanged', async ({
  page,
  touch,
}) => {
  const bundled = projectFromBytes(new Uint8Array(readFileSync('assets/examples/robot.sculpt'))).project;
  await openExample(page, 'Robot');
  await switchTo(page, 'Edit');
  await switchTo(page, 'Vertex');
  await button(page, 'Frame').tap();
  await viewportAtRest(page);
  await touch.tap(offset(middleOf(page), 25, -45));
  await expect(page.getByText('1 vertex selected')).toBeVisible();
  await button(page, 'Transform').tap();
  await page.getByRole('textbox', { name: 'Move Y' }).fill('0.5');
  await button(page, 'Apply').tap();
  await backToGallery(page);
  await expect(card(page, 'Robot')).toBeVisible();

  await openExample(page, 'Robot');
  const [edited, fresh] = [await savedProject(page, 'Robot'), await savedProject(page, 'Robot copy')];
  const original = surfaceOf(bundled).mesh.positions;
  expect(surfaceOf(edited).mesh.positions.filter((value, at) => value !== original[at])).toHaveLength(1);
  expect(fresh.objects).toEqual(bundled.objects);
  expect(new Set([bundled.id, edited.id, fresh.id]).size).toBe(3);
});

test('each example opens in the mode that shows what it teaches', async ({ page }) => {
  const modes = {
    Spacecraft: 'Object',
    'Painted creature': 'Paint',
    Speaker: 'Object',
    'Animated scene': 'Animate',
  };
  for (const [name, mode] of Object.entries(modes)) {
    await openExample(page, name);
    await expect(page.getByRole('radio', { name: mode, exact: true })).toBeChecked();
    await backToGallery(page);
    await expect(card(page, name)).toBeVisible();
  }
});
