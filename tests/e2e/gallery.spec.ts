import type { Page } from '@playwright/test';
import { projectToBytes } from '@sculpt/core/formats/project/write-project';
import { vertexCount } from '@sculpt/core/mesh/mesh';
import { createShape } from '@sculpt/core/mesh/shapes';
import { meshObjects } from '@sculpt/core/project/access';

import { projectWith } from '../core/support/projects';
import { withDocument } from '../core/support/rezip';
import { fileOf, richProject } from '../core/support/rich-project';
import { catchDownload, pickFile } from './support/files';
import { expect, test } from './support/fixture';
import { pointIn } from './support/input';
import {
  backToGallery,
  button,
  card,
  editorIsOpen,
  savedProject,
  startShape,
  storedFiles,
  storeFiles,
} from './support/projects';
import { colorAt, colorDistance, expectAccessible } from './support/screen';

const PYRAMID = projectToBytes(fileOf(richProject()));
const fileNames = async (page: Page) => [...(await storedFiles(page)).keys()].sort();

async function choose(page: Page, name: string, action: string) {
  await button(page, `More for ${name}`).tap();
  await button(page, action).tap();
}

test('acceptance 01: a fresh install shows the empty Gallery', async ({ page }) => {
  await expect(page.getByRole('heading', { name: 'No projects yet' })).toBeVisible();
  for (const name of ['New', 'Import', 'Examples']) await expect(button(page, name)).toBeVisible();
  await expectAccessible(page);
});

test('acceptance 09: a shared project imports as a copy with identical data', async ({ page }) => {
  await storeFiles(page, { 'Pyramid.sculpt': PYRAMID });
  const shared = await catchDownload(page, () => choose(page, 'Pyramid', 'Share'));
  expect(shared.name).toBe('Pyramid.sculpt');
  await pickFile(page, () => button(page, 'Import').tap(), shared);
  await editorIsOpen(page);
  await backToGallery(page);

  const copy = await savedProject(page, 'Pyramid copy');
  expect(copy.id).not.toBe(richProject().id);
  expect(copy).toEqual({ ...richProject('Pyramid copy'), id: copy.id });
  expect(await savedProject(page, 'Pyramid')).toEqual(richProject());
  await expect(card(page, 'Pyramid copy')).toBeVisible();
});

test('acceptance 12: a newer format asks for an update', async ({ page }) => {
  const content = withDocument(PYRAMID, (document) => (document.formatVersion = 99));
  await pickFile(page, () => button(page, 'Import').tap(), { name: 'Future.sculpt', content });
  await expect(page.getByRole('alertdialog', { name: 'Update the app to open this project.' })).toBeVisible();
  expect(await fileNames(page)).toEqual([]);
});

test('a new shape that is left at once has a card with its picture, also after a reload', async ({
  page,
}) => {
  await startShape(page, 'Sphere');
  await expect(page.getByRole('radio', { name: 'Sculpt' })).toBeChecked();
  await backToGallery(page);
  await startShape(page, 'Sphere');
  await backToGallery(page);
  await page.reload();
  expect(vertexCount(meshObjects(await savedProject(page, 'Sphere'))[0].surface.mesh)).toBe(24_578);
  const [ball, corner] = [
    await pointIn(card(page, 'Sphere 2'), 0.55, 0.45),
    await pointIn(card(page, 'Sphere 2'), 0.08, 0.08),
  ];
  await expect
    .poll(async () => colorDistance(await colorAt(page, ball), await colorAt(page, corner)))
    .toBeGreaterThan(25);
  await expectAccessible(page);
});

test('a long press renames, duplicates and deletes', async ({ page, touch }) => {
  const name = '../A <b>cat</b> 🐈';
  await storeFiles(page, { 'Pyramid.sculpt': PYRAMID });
  await touch.longPress(await pointIn(card(page, 'Pyramid'), 0.5, 0.5));
  await button(page, 'Rename').tap();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('alertdialog').getByRole('button', { name: 'Rename' }).tap();
  await choose(page, name, 'Duplicate');
  await expect(card(page, `${name} copy`)).toBeVisible();

  await choose(page, name, 'Delete');
  await button(page, 'Cancel').tap();
  expect(await fileNames(page)).toHaveLength(2);
  await choose(page, name, 'Delete');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).tap();
  await expect(page.getByText('1 project', { exact: true })).toBeVisible();
  expect(await fileNames(page)).toEqual(['_A _b_cat__b_ 🐈 copy.sculpt']);
});

test('among 500 projects, a damaged one is marked and only those in view are drawn', async ({ page }) => {
  const bytes = projectToBytes(fileOf(projectWith(createShape('cube'))));
  const files = Object.fromEntries(
    Array.from({ length: 499 }, (_, index) => [`Cube ${index}.sculpt`, bytes]),
  );
  await storeFiles(page, { ...files, 'Broken.sculpt': bytes.slice(0, 400) });
  await expect(page.getByText('500 projects')).toBeVisible({ timeout: 60_000 });
  expect(await page.getByRole('button', { name: /^Cube/ }).count()).toBeLessThan(60);
  await expect(page.getByText('Damaged')).toBeVisible();
  await card(page, 'Broken').tap();
  await expect(page.getByRole('alertdialog', { name: "Couldn't read this project." })).toBeVisible();
});
