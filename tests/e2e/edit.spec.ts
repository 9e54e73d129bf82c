import type { Page } from '@playwright/test';
import { boundsOf } from '@sculpt/core/math/bounds';
import { edgesOf } from '@sculpt/core/mesh/edges';
import { faceCount, vertexCount, type Mesh } from '@sculpt/core/mesh/mesh';
import { expect, test } from './support/fixture';
import { offset, pointIn } from './support/input';
import { surfaceOf, switchTo } from './support/painting';
import { button, savedProject, startShape } from './support/projects';
import {
  colorAt,
  colorDistance,
  expectAccessible,
  glCounts,
  screenColors,
  viewportAtRest,
} from './support/screen';

const expectStatus = (page: Page, text: string) =>
  expect(page.getByText(text, { exact: true })).toBeVisible();
const savedMesh = async (page: Page) => surfaceOf(await savedProject(page)).mesh;
const counts = (mesh: Mesh) => [vertexCount(mesh), faceCount(mesh)];
const heightOf = (mesh: Mesh) => boundsOf(mesh.positions).max[1];
const isClosed = (mesh: Mesh) => edgesOf(mesh).uses.every((uses) => uses === 2);

/** Finds the clay on screen. Returns the point at shares of its width and height. */
async function findModel(page: Page) {
  const colorOf = await screenColors(page);
  const clay: number[] = [];
  for (let y = 120; y < 620; y += 2) {
    for (let x = 0; x < 390; x += 2) {
      const [red, green, blue] = colorOf({ x, y });
      if (red - blue > 10 && green - blue > 3) clay.push(x, y, 0);
    }
  }
  const { min, max } = boundsOf(clay);
  return (across: number, down: number) => ({
    x: min[0] + (max[0] - min[0]) * across,
    y: min[1] + (max[1] - min[1]) * down,
  });
}

async function editCube(page: Page) {
  await startShape(page, 'Cube');
  await switchTo(page, 'Edit');
  const at = await findModel(page);
  return {
    at,
    top: at(0.5, 0.09),
    front: at(0.33, 0.53),
    nearEdge: at(0.67, 0.6),
    nearCorner: at(0.68, 0.18),
    sky: at(0.2, -0.4),
  };
}

async function endPreview(page: Page, how: 'Apply' | 'Cancel') {
  await button(page, how).tap();
  await expect(button(page, 'Select all')).toBeVisible();
  // The view slides back from above the sheet.
  await expect.poll(async () => (await page.getByRole('img', { name: 'Viewport' }).boundingBox())?.y).toBe(0);
}

async function useTool(page: Page, name: string, typed: Record<string, number>) {
  await button(page, name).tap();
  for (const [field, value] of Object.entries(typed))
    await page.getByRole('textbox', { name: field, exact: true }).fill(String(value));
  await endPreview(page, 'Apply');
}

test('a prop is built from a cube with each tool, by touch', async ({ page, touch }) => {
  test.slow();
  const cube = await editCube(page);
  await touch.tap(cube.top);
  await expectStatus(page, '1 face selected');
  await useTool(page, 'Inset', { Amount: 0.4 });
  await useTool(page, 'Extrude', { Distance: 0.5 });
  await useTool(page, 'Transform', { 'Move Y': 0.25, 'Scale X': 0.5, 'Scale Z': 0.5 });
  await useTool(page, 'Bevel', { Amount: 0.1, Segments: 3 });
  await expectStatus(page, '12 faces selected');

  await touch.tap(cube.sky);
  await switchTo(page, 'Edge');
  await touch.tap(cube.nearEdge);
  await useTool(page, 'Loop cut', { Cuts: 2 });
  await expectStatus(page, '8 edges selected');

  await switchTo(page, 'Face');
  await touch.tap(cube.front);
  await useTool(page, 'Subdivide faces', { Levels: 1 });
  await expectStatus(page, '4 faces selected');
  const prop = await savedMesh(page);
  expect([...counts(prop), isClosed(prop), heightOf(prop)]).toEqual([41, 37, true, expect.closeTo(1.75)]);

  await button(page, 'Delete').tap();
  await expect.poll(async () => counts(await savedMesh(page))).toEqual([40, 33]);

  for (let step = 0; step < 7; step++) await button(page, 'Undo').tap();
  await expect(button(page, 'Undo')).toBeDisabled();
  await expectStatus(page, '1 face selected');
  expect(counts(await savedMesh(page))).toEqual([8, 6]);
});

test("a tool's slider shows its result live; Cancel leaves nothing, and Apply one step", async ({
  page,
  touch,
}) => {
  const cube = await editCube(page);
  await touch.tap(cube.top);
  for (const ending of ['Cancel', 'Apply'] as const) {
    await button(page, 'Extrude').tap();
    const slider = page.getByRole('slider', { name: 'Distance' });
    await slider.tap({ trial: true });
    await viewportAtRest(page);
    const above = cube.at(0.5, -0.55);
    const before = await colorAt(page, above);
    const [from, to] = [await pointIn(slider, 0.6), await pointIn(slider, 0.95)];
    await touch.send('touchStart', [from]);
    for (const point of [offset(from, 20, 0), offset(from, 40, 0), to])
      await touch.send('touchMove', [point]);
    await expect.poll(async () => colorDistance(await colorAt(page, above), before)).toBeGreaterThan(15);
    await touch.send('touchEnd', []);
    await expectAccessible(page);
    await endPreview(page, ending);
    await expect(button(page, 'Undo')).toBeEnabled({ enabled: ending === 'Apply' });
  }
  expect(heightOf(await savedMesh(page))).toBeCloseTo(2.8, 0);
  await button(page, 'Undo').tap();
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('a handle moves one vertex, as one undo step', async ({ page, touch }) => {
  const cube = await editCube(page);
  await switchTo(page, 'Vertex');
  await touch.tap(offset(cube.nearCorner, 12, 10));
  await expectStatus(page, '1 vertex selected');
  await expectAccessible(page);
  await touch.drag([offset(cube.nearCorner, 0, -65), offset(cube.nearCorner, 0, -145)]);
  const { positions } = await savedMesh(page);
  expect(positions.filter((value) => Math.abs(value) !== 1)).toEqual(
    Float32Array.of(boundsOf(positions).max[1]),
  );
  expect(boundsOf(positions).max[1]).toBeGreaterThan(1.4);
  await button(page, 'Undo').tap();
  await expect(button(page, 'Undo')).toBeDisabled();
  expect(heightOf(await savedMesh(page))).toBe(1);
});

test('Box, the hints and the shortcuts lead to a result, and leaving the mode keeps it', async ({
  page,
  touch,
}) => {
  const cube = await editCube(page);
  await button(page, 'Bevel').tap();
  await expectStatus(page, 'Select edges between faces to bevel.');
  await page.keyboard.press('a');
  await expectStatus(page, '6 faces selected');
  await page.keyboard.press('Delete');
  await expect(page.getByRole('alertdialog')).toContainText('A mesh needs at least one face.');
  await page.getByRole('alertdialog').getByRole('button').tap();

  await button(page, 'Select none').tap();
  await button(page, 'Box select').tap();
  await touch.drag([cube.at(-0.05, -0.1), cube.at(1.05, 0.35)]);
  await expectStatus(page, '1 face selected');
  await page.keyboard.press('e');
  await expect(page.getByRole('textbox', { name: 'Distance' })).toHaveValue('0.5');
  await switchTo(page, 'Object');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(heightOf(await savedMesh(page))).toBe(1.5);
});

test('a loop of the sphere is bevelled, and selecting does not send the mesh again', async ({
  page,
  touch,
}) => {
  test.slow();
  await startShape(page, 'Sphere');
  await switchTo(page, 'Edit');
  await switchTo(page, 'Edge');
  const at = await findModel(page);
  const before = await glCounts(page);
  await touch.tap(at(0.42, 0.37));
  await button(page, 'Select loop').tap();
  await expectStatus(page, '256 edges selected');
  await viewportAtRest(page);
  expect((await glCounts(page)).uploadedBytes - before.uploadedBytes).toBeLessThan(24_578 * 12);
  await useTool(page, 'Bevel', { Segments: 2 });
  const mesh = await savedMesh(page);
  expect([vertexCount(mesh), isClosed(mesh)]).toEqual([24_578 + 512, true]);
});
