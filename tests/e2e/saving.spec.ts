import type { Page } from '@playwright/test';
import { projectFromBytes } from '@sculpt/core/formats/project/read-project';
import { quadSphere } from '@sculpt/core/mesh/shapes';
import { meshObjects } from '@sculpt/core/project/access';
import type { Project } from '@sculpt/core/project/project';

import { projectWith } from '../core/support/projects';
import { catchDownload } from './support/files';
import { expect, test } from './support/fixture';
import { offset, type Pen, pointIn } from './support/input';
import {
  backToGallery,
  button,
  card,
  openBuilt,
  openCard,
  savedProject,
  startShape,
  storedFiles,
} from './support/projects';
import { viewportAtRest } from './support/screen';

const BALL = projectWith(quadSphere(24));

const isSculpted = (project: Project) => {
  const [before, after] = [BALL, project].map((each) => meshObjects(each)[0].surface.mesh.positions);
  return after.some((value, index) => value !== before[index]);
};
const onDisk = async (page: Page) => projectFromBytes((await storedFiles(page)).get('Test.sculpt')!).project;

async function openBall(page: Page) {
  await openBuilt(page, BALL);
  await viewportAtRest(page);
}

async function sculpt(page: Page, pen: Pen) {
  const middle = await pointIn(page.getByRole('img', { name: 'Viewport' }), 0.5, 0.5);
  await pen.drag([middle, offset(middle, 40, 20)]);
  await expect(button(page, 'Undo')).toBeEnabled();
}

/** Makes the browser refuse new files, as it does when its quota is spent. */
function fillDisk(page: Page, isFull: boolean) {
  return page.evaluate((isFull) => {
    const store = IDBObjectStore.prototype as IDBObjectStore & { realPut?: IDBObjectStore['put'] };
    store.realPut ??= store.put;
    const refuse = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
    store.put = isFull ? refuse : store.realPut;
  }, isFull);
}

test('a stroke is saved by itself, and is there after a reload', async ({ page, pen }) => {
  await openBall(page);
  await sculpt(page, pen);
  const saved = await savedProject(page);
  expect(isSculpted(saved)).toBe(true);
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await page.reload();
  await openCard(page, 'Test');
  await backToGallery(page);
  expect(await savedProject(page)).toEqual(saved);
});

test('going to the background saves without waiting for a timer', async ({ page, pen }) => {
  await openBall(page);
  await page.evaluate(() => {
    const { setTimeout } = window;
    // The autosave's own timer never fires.
    Object.assign(window, {
      setTimeout: (action: () => void, ms = 0) => setTimeout(action, ms >= 1000 ? 1e9 : ms),
    });
  });
  await sculpt(page, pen);
  await expect(page.getByText('Saving', { exact: true })).toBeVisible();
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  expect(isSculpted(await savedProject(page))).toBe(true);
});

test('a full disk keeps the work open and the old file whole, and the project can be shared', async ({
  page,
  pen,
}) => {
  await openBall(page);
  await fillDisk(page, true);
  await sculpt(page, pen);
  await expect(button(page, 'Not saved')).toBeVisible();
  await expect(page.getByText('Not enough space to save.')).toBeVisible();

  await button(page, 'Back to Gallery').tap();
  await expect(page.getByRole('dialog', { name: 'Not enough space to save.' })).toBeVisible();
  const shared = await catchDownload(page, () => button(page, 'Share').tap());
  expect(isSculpted(projectFromBytes(shared.content).project)).toBe(true);
  expect(isSculpted(await onDisk(page))).toBe(false);

  await button(page, 'Make room').tap();
  await expect(card(page, 'Test')).toHaveAccessibleDescription(/Not saved/);
  await openCard(page, 'Test');
  await expect(button(page, 'Undo')).toBeEnabled();
  await fillDisk(page, false);
  await backToGallery(page);
  expect(isSculpted(await onDisk(page))).toBe(true);
});

test('closing the page warns only while there is unsaved work', async ({ page, pen }) => {
  const warnings: string[] = [];
  page.on('dialog', (dialog) => {
    warnings.push(dialog.type());
    void dialog.dismiss();
  });
  await openBall(page);
  await page.reload();
  await openCard(page, 'Test');
  await viewportAtRest(page);
  await fillDisk(page, true);
  await sculpt(page, pen);
  await page.close({ runBeforeUnload: true });
  await expect.poll(() => warnings).toEqual(['beforeunload']);
});

test('a second tab waits until the first has closed', async ({ page, context }) => {
  await startShape(page, 'Cube');
  const second = await context.newPage();
  await second.goto(page.url());
  await expect(second.getByRole('heading', { name: 'Open in another tab' })).toBeVisible();
  await expect(button(second, 'New')).toHaveCount(0);
  await page.close();
  await expect(card(second, 'Cube')).toBeVisible();
});

test('the browser is asked to keep the projects', async ({ page }) => {
  await page.evaluate(() => {
    navigator.storage.persist = async () => Boolean((document.title = 'asked'));
  });
  await startShape(page, 'Plane');
  await expect(page).toHaveTitle('asked');
});
