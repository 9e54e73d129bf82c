import type { Page } from '@playwright/test';
import { projectFromBytes } from '@sculpt/core/formats/project/read-project';
import { boundsOf } from '@sculpt/core/math/bounds';
import { createShape } from '@sculpt/core/mesh/shapes';
import { strFromU8, unzipSync } from 'fflate';
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { PNG } from 'pngjs';

import { findOnPath } from '../../tools/support/paths';
import { filledWith, sceneOf, stlPoints, texturedSheet, withShot } from '../core/support/export-scenes';
import { catchDownload } from './support/files';
import { expect, test } from './support/fixture';
import { buyPro, grantPro, purchaseSheet } from './support/pro';
import { button, openBuilt, startShape } from './support/projects';
import { colorDistance, expectAccessible, viewportAtRest } from './support/screen';

const STAGE = [142, 142, 142];
const redCube = () => sceneOf(createShape('cube'), { layers: [filledWith(8, [255, 0, 0, 255])] });
const isRed = ([red, green, blue]: ArrayLike<number> & Iterable<number>) => red > 2 * Math.max(green, blue);

async function choose(page: Page, format: string, ...options: string[]) {
  await button(page, 'Export').tap();
  await button(page, format).tap();
  for (const name of options) await page.getByRole('radio', { name, exact: true }).tap();
}

const download = (page: Page, format: string) => catchDownload(page, () => choose(page, format));
const confirm = (page: Page, format: string) =>
  catchDownload(page, () => button(page, `Export ${format}`).tap());

function pixelsOf(file: Uint8Array) {
  const { width, height, data } = PNG.sync.read(Buffer.from(file));
  return {
    width,
    height,
    at: (x: number, y: number) => [...data.subarray((y * width + x) * 4).subarray(0, 4)],
  };
}

/** Each frame of a square video, as a way to read its pixels. */
function framesOf(file: Uint8Array, side: number) {
  const path = test.info().outputPath('video.mp4');
  writeFileSync(path, file);
  const args = ['-v', 'error', '-xerror', '-i', path, '-f', 'rawvideo', '-pix_fmt', 'rgb24', '-'];
  const raw = execFileSync('ffmpeg', args, { maxBuffer: 2 ** 29 });
  return Array.from({ length: raw.length / (side * side * 3) }, (_, index) => (x: number, y: number) => {
    const at = ((index * side + y) * side + x) * 3;
    return [...raw.subarray(at, at + 3)];
  });
}

test('acceptance 10: without Pro, MP4 export opens the Purchase sheet', async ({ page }) => {
  await startShape(page, 'Cube');
  await button(page, 'Export').tap();
  await expectAccessible(page);
  for (const format of ['GLB', 'USDZ']) {
    await button(page, format).tap();
    await purchaseSheet(page).getByRole('button', { name: 'Close' }).tap();
  }
  await button(page, 'MP4').tap();
  await expect(purchaseSheet(page)).toBeVisible();
  await buyPro(page);
  await button(page, 'MP4').tap();
  await expect(button(page, 'Export MP4')).toBeVisible();
});

test('the project, OBJ, SDS and STL are free downloads', async ({ page }) => {
  const modifiers = [{ id: 'smooth', type: 'subsurf', enabled: true, levels: 1 }] as const;
  await openBuilt(
    page,
    sceneOf(createShape('cube'), { layers: [filledWith(8, [255, 0, 0, 255])] }, { modifiers }),
  );

  const project = await download(page, 'Project');
  expect(project.name).toBe('Test.sculpt');
  expect(projectFromBytes(project.content).project.objects).toHaveLength(1);

  const obj = await download(page, 'OBJ');
  expect(obj.name).toBe('Test.obj');
  expect(strFromU8(obj.content).match(/^v .* 1\.000 0\.000 0\.000$/gm)).toHaveLength(26);

  const sds = await download(page, 'SDS');
  expect(sds.name).toBe('Test.sds.obj');
  expect(strFromU8(sds.content)).toContain('o Mesh\n# subdivision-surface levels=1\n');

  await choose(page, 'STL');
  const size = page.getByRole('textbox', { name: 'Longest side' });
  await size.fill('0');
  await button(page, 'Export STL').tap();
  await expect(button(page, 'Export STL')).toBeDisabled();
  await size.fill('42');
  const stl = await confirm(page, 'STL');
  expect(stl.name).toBe('Test.stl');
  expect(boundsOf(stlPoints(stl.content)).max[2]).toBeCloseTo(42, 3);
});

test('STL says when the model is not watertight', async ({ page }) => {
  await startShape(page, 'Plane');
  await choose(page, 'STL');
  await button(page, 'Export STL').tap();
  await expect(page.getByText("This model isn't watertight.")).toBeVisible();
  expect((await catchDownload(page, () => button(page, 'Export anyway').tap())).name).toBe('Plane.stl');
});

test('a scene that shows nothing is refused', async ({ page }) => {
  page.on('download', () => expect('a download').toBe('none'));
  await openBuilt(page, sceneOf(createShape('cube'), {}, { visible: false }));
  await choose(page, 'OBJ');
  await expect(page.getByText('Every object is hidden.')).toBeVisible();
  await button(page, 'OK').tap();
  await button(page, 'PNG').tap();
  await button(page, 'Export PNG').tap();
  await expect(page.getByText('There is nothing to export.')).toBeVisible();
});

test('a PNG has the size picked, and shows the view or the camera without guides', async ({ page }) => {
  await openBuilt(page, withShot(redCube(), [2, 0, 10]));
  await viewportAtRest(page);
  await choose(page, 'PNG', '720p');
  const view = pixelsOf((await confirm(page, 'PNG')).content);
  expect([view.width, view.height]).toEqual([720, 1280]);
  expect(isRed(view.at(360, 640))).toBe(true);
  for (let x = 0; x < 720; x++) expect(view.at(x, 1100)).toEqual([...STAGE, 255]);

  await choose(page, 'PNG', 'Wide', 'Active camera');
  await page.getByRole('switch', { name: 'Transparent background' }).tap();
  const shot = pixelsOf((await confirm(page, 'PNG')).content);
  expect([shot.width, shot.height]).toEqual([1280, 720]);
  // The camera sees six units over 720 pixels, so the cube's right side is 120 pixels left of the middle.
  expect(isRed(shot.at(516, 360))).toBe(true);
  expect(shot.at(524, 360)[3]).toBe(0);
});

test('GLB and USDZ bake paint over a texture that the GPU decoded', { tag: '@jitless' }, async ({ page }) => {
  await grantPro(page);
  await openBuilt(page, texturedSheet());
  await viewportAtRest(page);
  const glb = await download(page, 'GLB');
  expect([glb.name, strFromU8(glb.content.subarray(0, 4))]).toEqual(['Test.glb', 'glTF']);

  const usdz = await download(page, 'USDZ');
  const files = unzipSync(usdz.content);
  expect([usdz.name, ...Object.keys(files)]).toEqual([
    'Test.usdz',
    'model.usda',
    'textures/1.png',
    'textures/2.png',
  ]);
  const { data } = PNG.sync.read(Buffer.from(files['textures/2.png']));
  const colors = new Set(new Uint32Array(new Uint8Array(data).buffer));
  // Blue paint, and the texture's orange where the paint ends.
  expect([colors.has(0xffff0000), colors.has(0xff0080ff)]).toEqual([true, true]);
});

test.describe('MP4', () => {
  test.skip(!findOnPath('ffmpeg') && !process.env.REQUIRED_JUDGES);
  test.beforeEach(({ page }) => grantPro(page));

  test('of an animation has the frames picked', async ({ page }) => {
    await openBuilt(page, withShot(redCube(), [0, 0, 10], [2, 0, 10]));
    await choose(page, 'MP4', '480p', 'Square');
    await page.getByRole('textbox', { name: 'Last frame' }).fill('10');
    const video = await confirm(page, 'MP4');
    const frames = framesOf(video.content, 480);
    expect([video.name, frames.length]).toEqual(['Test.mp4', 11]);
    expect([frames[0](240, 240), frames[10](240, 240), frames[10](80, 240)].map(isRed)).toEqual([
      true,
      false,
      true,
    ]);
  });

  test('of a turntable keeps a long model in frame all the way round', async ({ page }) => {
    test.slow();
    const transform = { position: [5, 1, 0], rotation: [0, 0, 0, 1], scale: [0.3, 0.5, 3] } as const;
    const project = sceneOf(
      createShape('cube'),
      { layers: [filledWith(8, [255, 0, 0, 255])] },
      { transform },
    );
    await openBuilt(page, { ...project, fps: 24 });
    await choose(page, 'MP4', '480p', 'Square');
    const frames = framesOf((await confirm(page, 'MP4')).content, 480);
    expect(frames).toHaveLength(120);
    const places = Array.from({ length: 120 }, (_, step) => step * 4);
    const rim = frames.flatMap((at) => places.flatMap((k) => [at(k, 4), at(k, 475), at(4, k), at(475, k)]));
    expect(rim.filter((color) => colorDistance(color, STAGE) > 8)).toEqual([]);
    const widths = frames.map((at) => places.filter((x) => isRed(at(x, 240))).length * 4);
    expect(Math.max(...widths)).toBeGreaterThan(360);
    expect(Math.min(...widths)).toBeLessThan(120);
  });

  test('can be cancelled, which downloads nothing', async ({ page }) => {
    const names: string[] = [];
    page.on('download', (file) => names.push(file.suggestedFilename()));
    await startShape(page, 'Cube');
    await choose(page, 'MP4', 'Animation');
    await page.getByRole('textbox', { name: 'Last frame' }).fill('9000');
    await button(page, 'Export MP4').tap();
    await page
      .getByRole('alertdialog', { name: 'Exporting MP4' })
      .getByRole('button', { name: 'Cancel' })
      .tap();
    await button(page, 'Close').tap();
    await catchDownload(page, () => button(page, 'OBJ').tap());
    expect(names).toEqual(['Cube.obj']);
  });
});
