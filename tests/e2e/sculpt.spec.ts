import { vertexCount } from '@sculpt/core/mesh/mesh';
import { quadSphere } from '@sculpt/core/mesh/shapes';

import { isSymmetric } from '../core/support/mesh-checks';
import { projectWith } from '../core/support/projects';
import { expect, test } from './support/fixture';
import { offset } from './support/input';
import { middleOf, surfaceOf, switchTo } from './support/painting';
import { button, openBuilt, savedProject, startShape } from './support/projects';
import { expectAccessible, glCounts, SMALL_PHONE, viewportAtRest } from './support/screen';

async function sculptBall(page, cuts = 36) {
  await openBuilt(page, projectWith(quadSphere(cuts)));
  await viewportAtRest(page);
  const middle = middleOf(page);
  return [offset(middle, 50, -40), offset(middle, 50, 40)];
}

/** How far the saved ball reaches in and out from its first radius of 1. */
async function relief(page) {
  const { positions } = surfaceOf(await savedProject(page)).mesh;
  const radii = Array.from({ length: positions.length / 3 }, (_, v) =>
    Math.hypot(...positions.subarray(v * 3, v * 3 + 3)),
  );
  return { raised: Math.max(...radii) - 1, sunk: 1 - Math.min(...radii) };
}

test('Pull raises and Push sinks the surface, symmetrically, and finger taps undo and redo', async ({
  page,
  touch,
}) => {
  const line = await sculptBall(page);
  await expectAccessible(page);
  await touch.drag(line);
  const pulled = await relief(page);
  expect(pulled.raised).toBeGreaterThan(0.01);
  expect(pulled.sunk).toBeLessThan(1e-5);
  expect(isSymmetric(surfaceOf(await savedProject(page)).mesh, 0)).toBe(true);

  await touch.tap(middleOf(page), { fingers: 2 });
  expect((await relief(page)).raised).toBeLessThan(1e-5);
  await touch.tap(middleOf(page), { fingers: 3 });
  expect(await relief(page)).toEqual(pulled);

  await button(page, 'Undo').tap();
  await button(page, 'Push').tap();
  await touch.drag(line);
  expect((await relief(page)).sunk).toBeGreaterThan(0.01);
});

test('a light pen does less than a heavy one', async ({ page, pen }) => {
  const line = await sculptBall(page);
  await pen.drag(line, { pressure: 1 });
  const heavy = (await relief(page)).raised;
  await button(page, 'Undo').tap();
  await pen.drag(line, { pressure: 0.25 });
  expect((await relief(page)).raised / heavy).toBeCloseTo(0.25, 1);
});

test('the mask protects the surface until it is cleared', async ({ page, touch }) => {
  const line = await sculptBall(page);
  const pull = async () => {
    await button(page, 'Pull').tap();
    await touch.drag(line);
    return (await relief(page)).raised;
  };
  await button(page, 'Mask').tap();
  await button(page, 'Invert mask').tap();
  expect(await pull()).toBeLessThan(1e-5);
  await button(page, 'Mask').tap();
  await button(page, 'Clear mask').tap();
  expect(await pull()).toBeGreaterThan(0.01);
});

test('a coarse mesh is offered detail that keeps its shape', async ({ page }) => {
  await startShape(page, 'Cube');
  await switchTo(page, 'Sculpt');
  await button(page, 'Add detail').tap();
  await expect(button(page, 'Undo')).toBeEnabled();
  await expect(button(page, 'Add detail')).toHaveCount(0);
  const { mesh } = surfaceOf(await savedProject(page));
  expect(vertexCount(mesh)).toBeGreaterThan(20_000);
  const reach = (v) => Math.max(...mesh.positions.subarray(v * 3, v * 3 + 3).map(Math.abs));
  expect(mesh.corners.every((vertex) => reach(vertex) === 1)).toBe(true);
});

test('a brush finer than the mesh says so, and offers detail', async ({ page, touch }) => {
  const line = await sculptBall(page);
  await touch.drag(line);
  await expect(button(page, 'Add detail')).toHaveCount(0);
  await page.getByRole('slider', { name: 'Radius' }).press('Home');
  await touch.drag(line);
  await button(page, 'Add detail').tap();
  await expect.poll(async () => vertexCount(surfaceOf(await savedProject(page)).mesh)).toBe(6 * 72 * 72 + 2);
});

for (const mode of ['Sculpt', 'Paint']) {
  test(`a ${mode} stroke renders no React, reads nothing back and uploads a small part of the mesh`, async ({
    page,
    pen,
  }) => {
    await page.addInitScript(() => {
      const hook = {
        commits: 0,
        supportsFiber: true,
        renderers: new Map(),
        inject: () => 1,
        onCommitFiberRoot: () => hook.commits++,
      };
      Object.assign(window, { __REACT_DEVTOOLS_GLOBAL_HOOK__: hook });
    });
    await page.reload();
    const commits = () => page.evaluate('__REACT_DEVTOOLS_GLOBAL_HOOK__.commits');
    const [start] = await sculptBall(page, 64);
    await switchTo(page, mode);
    await savedProject(page);
    await page.evaluate(() => (document.activeElement as HTMLElement).blur());
    const [before, commitsBefore] = [await viewportAtRest(page), await commits()];
    expect(commitsBefore).toBeGreaterThan(0);

    await pen.down(start);
    for (let step = 1; step <= 6; step++) await pen.move(offset(start, 0, step * 8));
    await viewportAtRest(page);
    const after = await glCounts(page);
    expect(await commits()).toBe(commitsBefore);
    await pen.up(offset(start, 0, 48));

    const wholeMesh = 24_578 * (mode === 'Sculpt' ? 24 : 4);
    const perFrame = (after.uploadedBytes - before.uploadedBytes) / (after.frames - before.frames);
    expect(after.readbacks).toBe(before.readbacks);
    expect(perFrame).toBeGreaterThan(0);
    expect(perFrame).toBeLessThan(wholeMesh / 4);
  });

  test(`${mode} leaves 70% of a small phone to the model`, async ({ page }) => {
    await page.setViewportSize(SMALL_PHONE);
    await sculptBall(page);
    await switchTo(page, mode);
    const share = await page.getByRole('img', { name: 'Viewport' }).evaluate((viewport) => {
      let [free, all] = [0, 0];
      for (let y = 2; y < innerHeight; y += 4) {
        for (let x = 2; x < innerWidth; x += 4, all++)
          if (viewport.contains(document.elementFromPoint(x, y))) free++;
      }
      return free / all;
    });
    expect(share).toBeGreaterThan(0.7);
  });
}
