import type { Page } from '@playwright/test';
import { createShape, quadSphere } from '@sculpt/core/mesh/shapes';
import { meshObjects, updateObject } from '@sculpt/core/project/access';

import { projectWith } from '../core/support/projects';
import { expect, test } from './support/fixture';
import { offset } from './support/input';
import { button, openBuilt, savedProject } from './support/projects';
import { expectAccessible, glCounts, screenColors, viewportAtRest } from './support/screen';
import { modelOnScreen, STAGE } from './support/viewport';

const MIDDLE = { x: 195, y: 422 };
const EMPTY_SPACE = { x: 40, y: 160 };
const within = (actual: number, wanted: number, slack = 5) =>
  expect(Math.abs(actual - wanted)).toBeLessThanOrEqual(slack);

/** A ball in Sculpt, a fifth less deep than it is wide. */
async function openBall(page: Page, size = 1, away = 0) {
  const mesh = quadSphere(48);
  const positions = mesh.positions.map((value, at) => value * size * (at % 3 === 2 ? 0.8 : 1) + away);
  await openBuilt(page, projectWith({ ...mesh, positions }));
  return modelOnScreen(page);
}

test('two fingers zoom and pan, one orbits, and Frame brings the model back', async ({ page, touch }) => {
  const framed = await openBall(page);
  await touch.pinch(MIDDLE, 200, 100);
  const far = await modelOnScreen(page);
  within(far.height, framed.height * 0.54, 10);
  within(far.x, MIDDLE.x);

  await touch.drag([MIDDLE, offset(MIDDLE, -40, 60)], { fingers: 2 });
  const panned = await modelOnScreen(page);
  within(panned.x, far.x - 38);
  within(panned.y, far.y + 57);

  await touch.drag([EMPTY_SPACE, offset(EMPTY_SPACE, 175, 0)]);
  const turned = await modelOnScreen(page);
  within(turned.width, panned.width * 0.8);
  within(turned.x, panned.x);

  await button(page, 'Frame').tap();
  const again = await modelOnScreen(page);
  within(again.y, MIDDLE.y);
  expect(again.height).toBeGreaterThanOrEqual(framed.height);
  await expect(button(page, 'Undo'), 'moving the view is no edit').toBeDisabled();
});

test('a mouse zooms with the wheel, pans with the middle button and orbits with the right', async ({
  page,
}) => {
  const framed = await openBall(page);
  const drag = async (pressed: 'middle' | 'right', x: number, y: number) => {
    await page.mouse.move(MIDDLE.x, MIDDLE.y);
    await page.mouse.down({ button: pressed });
    await page.mouse.move(MIDDLE.x + x, MIDDLE.y + y, { steps: 8 });
    await page.mouse.up({ button: pressed });
    await page.mouse.move(EMPTY_SPACE.x, EMPTY_SPACE.y);
    return modelOnScreen(page);
  };
  await page.mouse.move(MIDDLE.x, MIDDLE.y);
  await page.mouse.wheel(0, 460);
  const panned = await drag('middle', 0, 80);
  within(panned.height, framed.height * 0.54, 10);
  within(panned.y, MIDDLE.y + 76);
  within((await drag('right', 175, 0)).width, panned.width * 0.8);
  await expect(button(page, 'Undo')).toBeDisabled();
});

for (const [name, size, away] of [
  ['a tiny model', 1e-7, 0],
  ['a huge model', 1e7, 0],
  ['a model far from the origin', 1, 2e5],
] as const) {
  test(`${name} opens framed`, async ({ page }) => {
    const { y, height } = await openBall(page, size, away);
    within(y, MIDDLE.y);
    within(height, 312, 8);
  });
}

test('a stroke uploads only what it touched, and then the viewport draws nothing', async ({ page, pen }) => {
  await openBuilt(page, projectWith(createShape('sphere')));
  const opened = await viewportAtRest(page);
  await pen.tap(MIDDLE);
  await expect(button(page, 'Undo')).toBeEnabled();
  const stroked = await viewportAtRest(page);
  expect(stroked.uploadedBytes).toBeGreaterThan(opened.uploadedBytes);
  const positionsAndNormals = createShape('sphere').positions.byteLength * 2;
  expect(stroked.uploadedBytes - opened.uploadedBytes).toBeLessThan(positionsAndNormals / 4);

  await savedProject(page);
  expect((await glCounts(page)).frames).toBe(stroked.frames);
});

test('a two-finger tap on the model undoes, and a three-finger tap redoes', async ({ page, touch }) => {
  await openBall(page);
  const positions = async () => meshObjects(await savedProject(page))[0].surface.mesh.positions;
  const before = await positions();
  await touch.drag([MIDDLE, offset(MIDDLE, 50, 50)]);
  await expect(button(page, 'Undo')).toBeEnabled();
  const after = await positions();
  expect(after).not.toEqual(before);

  await touch.tap(MIDDLE, { fingers: 2 });
  await expect(button(page, 'Undo')).toBeDisabled();
  expect(await positions()).toEqual(before);
  await touch.tap(MIDDLE, { fingers: 3 });
  await expect(button(page, 'Redo')).toBeDisabled();
  expect(await positions()).toEqual(after);
});

test('the Editor is accessible, and a mode that needs a mesh says so when there is none', async ({
  page,
}) => {
  const project = projectWith(createShape('cube'));
  const lens = { kind: 'perspective', fieldOfView: 40 } as const;
  await openBuilt(
    page,
    updateObject(project, project.objects[0].id, ({ id, name, visible, transform, keyframes }) => ({
      kind: 'camera',
      id,
      name,
      visible,
      transform,
      keyframes,
      lens,
    })),
  );
  await page.getByRole('radio', { name: 'Sculpt' }).tap();
  await expectAccessible(page);
  await button(page, 'Go to Object mode').tap();
  await expect(page.getByRole('radio', { name: 'Object' })).toBeChecked();
});

test('the model is drawn again, and refitted, when the screen turns', async ({ page }) => {
  await openBall(page);
  for (const [width, height] of [
    [844, 390],
    [390, 844],
  ]) {
    await page.setViewportSize({ width, height });
    await expect
      .poll(() => page.locator('canvas').evaluate((canvas: HTMLCanvasElement) => canvas.width))
      .toBe(width);
    await viewportAtRest(page);
    const colorAt = await screenColors(page);
    const [red, , blue] = colorAt({ x: width / 2, y: height / 2 });
    expect(red - blue, 'warm clay is in the middle').toBeGreaterThan(15);
    expect(colorAt({ x: width / 2 + 40, y: 66 })).toEqual(STAGE);
  }
});
