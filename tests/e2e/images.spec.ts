import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { pickFile } from './support/files';
import { expect, test } from './support/fixture';
import { offset } from './support/input';
import { dragHandle, inPanel, modelCenter } from './support/objects';
import { button, savedProject, startShape } from './support/projects';
import { colorAt, colorDistance } from './support/screen';

const PANEL = 'Reference and texture';

/** Red on the left and blue on the right. */
async function picture(page: Page, mimeType: string, width: number, height: number, opacity = 1) {
  const url = await page.evaluate(
    ([mimeType, width, height, opacity]) => {
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const pen = canvas.getContext('2d')!;
      pen.globalAlpha = opacity;
      ['red', 'blue'].forEach((color, half) => {
        pen.fillStyle = color;
        pen.fillRect((half * width) / 2, 0, width / 2, height);
      });
      return canvas.toDataURL(mimeType);
    },
    [mimeType, width, height, opacity] as const,
  );
  return { name: mimeType.replace('/', '.'), mimeType, content: Buffer.from(url.split(',')[1], 'base64') };
}

/** As a phone held upright saves it: with a note to turn it clockwise. */
function withQuarterTurn(jpeg: Buffer) {
  const exif =
    'ffe10022' + '457869660000' + '4d4d002a00000008' + '0001' + '011200030000000100060000' + '00000000';
  return Buffer.concat([jpeg.subarray(0, 2), Buffer.from(exif, 'hex'), jpeg.subarray(2)]);
}

test('a PNG becomes a texture with its transparency, and can be removed', async ({ page }) => {
  await startShape(page, 'Plane');
  const file = await picture(page, 'image/png', 64, 64, 0.8);
  await inPanel(page, PANEL, async () => {
    await pickFile(page, () => button(page, 'Add texture').tap(), file);
    await expect(page.getByText('64 × 64 px')).toBeVisible();
  });
  const center = await modelCenter(page);
  const [left, right] = [
    await colorAt(page, offset(center, -60, -50)),
    await colorAt(page, offset(center, 60, -50)),
  ];
  expect([left[0] - left[2], right[2] - right[0]].map((lead) => lead > 80)).toEqual([true, true]);
  const [image] = (await savedProject(page)).images;
  expect([...PNG.sync.read(Buffer.from(image.bytes)).data.subarray(0, 4)]).toEqual([255, 0, 0, 204]);

  await inPanel(page, PANEL, () => button(page, 'Remove texture').tap());
  expect((await savedProject(page)).images).toEqual([]);
});

test('a large, turned photo becomes an upright reference, which is moved, faded, hidden and deleted', async ({
  page,
  touch,
}) => {
  await startShape(page, 'Torus');
  const file = await picture(page, 'image/jpeg', 4096, 2048);
  await inPanel(page, PANEL, async () => {
    await pickFile(page, () => button(page, 'Add reference').tap(), {
      ...file,
      content: withQuarterTurn(file.content),
    });
    await page.getByRole('slider', { name: 'Opacity' }).press('End');
  });
  const colorAbove = async (points: number) => colorAt(page, offset(await modelCenter(page), -60, -points));
  expect(colorDistance(await colorAbove(200), [255, 0, 0])).toBeLessThan(12);
  expect(colorDistance(await colorAbove(-200), [0, 0, 255])).toBeLessThan(12);
  expect((await savedProject(page)).images).toMatchObject([
    { mimeType: 'image/jpeg', width: 1024, height: 2048 },
  ]);

  await dragHandle(page, touch, 'Move', [0, 0], [0, -250]);
  expect(colorDistance(await colorAbove(200), [0, 0, 255])).toBeLessThan(12);
  await inPanel(page, 'Outliner', () => button(page, 'Hide Reference').tap());
  expect(colorDistance(await colorAbove(200), [0, 0, 255])).toBeGreaterThan(100);
  await button(page, 'Delete').tap();
  expect(await savedProject(page)).toMatchObject({
    references: [],
    images: [],
    objects: [{ name: 'Torus' }],
  });
});

test('a file that is no picture is refused', async ({ page }) => {
  await startShape(page, 'Cube');
  await button(page, PANEL).tap();
  const file = { name: 'notes.png', mimeType: 'image/png', content: 'Not a picture' };
  await pickFile(page, () => button(page, 'Add texture').tap(), file);
  await expect(page.getByRole('alertdialog')).toContainText("Couldn't read this picture.");
});
