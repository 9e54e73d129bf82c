import type { Page } from '@playwright/test';
import { vertexCount } from '@sculpt/core/mesh/mesh';
import { meshObjects } from '@sculpt/core/project/access';
import { PNG } from 'pngjs';

import { dracoModel, meshoptModel } from '../core/support/compressed-models';
import { isClosed } from '../core/support/mesh-checks';
import { CUBE_POINTS, CUBE_TRIANGLES, cubeObj, GltfWriter } from '../core/support/model-files';
import { pickFile } from './support/files';
import { expect, test } from './support/fixture';
import { offset } from './support/input';
import { chooseColor, middleOf, surfaceOf, switchTo } from './support/painting';
import {
  backToGallery,
  button,
  editorIsOpen,
  savedProject,
  startShape,
  storedFiles,
} from './support/projects';
import { colorDistance, screenColors, viewportAtRest } from './support/screen';
import { changeView } from './support/viewport';

const importing = (page: Page, name: string, content: Uint8Array | string) =>
  pickFile(page, () => button(page, 'Import').tap(), { name, content });

async function expectNoProject(page: Page) {
  await expect(page.getByText('No projects yet')).toBeVisible();
  expect((await storedFiles(page)).size).toBe(0);
}

async function expectRefusal(page: Page, sentence: string, cause: string) {
  const dialog = page.getByRole('alertdialog', { name: sentence });
  await expect(dialog).toContainText(cause);
  await dialog.getByRole('button').tap();
}

async function dragOver(page: Page, files: Record<string, string>) {
  const dataTransfer = await page.evaluateHandle((files) => {
    const transfer = new DataTransfer();
    for (const [name, content] of Object.entries(files)) transfer.items.add(new File([content], name));
    return transfer;
  }, files);
  await page.dispatchEvent('body', 'dragenter', { dataTransfer });
  await expect(page.getByText('Drop to import')).toBeVisible();
  return () => page.dispatchEvent('body', 'drop', { dataTransfer });
}

/** A sheet whose left half has an orange texture and whose right half is plain green, split down the middle. */
function twoToneSheet() {
  const writer = new GltfWriter();
  const image = new PNG({ width: 2, height: 2 });
  image.data.set([0, 1, 2, 3].flatMap(() => [255, 128, 0, 255]));
  const looks = [
    { baseColorTexture: { index: writer.texture(PNG.sync.write(image)) } },
    { baseColorFactor: [0, 1, 0, 1] },
  ];
  const [across, up] = [41, 81];
  const cells = Array.from({ length: across * up }, (_, at) => [at % across, Math.floor(at / across)]);
  const quads = cells.filter(([x, y]) => x < across - 1 && y < up - 1).map(([x, y]) => y * across + x);
  const indices = quads.flatMap((at) => [at, at + 1, at + across + 1, at, at + across + 1, at + across]);
  return writer.show(
    looks.map((look, half) =>
      writer.primitive(
        cells.flatMap(([x, y]) => [(x + 40 * half) / 40 - 1, y / 40 - 1, 0]),
        indices,
        {
          material: writer.add('materials', { pbrMetallicRoughness: { ...look, metallicFactor: 0 } }),
          attributes: {
            TEXCOORD_0: writer.accessor(
              cells.flatMap(([x, y]) => [x / 40, y / 80]),
              2,
            ),
          },
        },
      ),
    ),
  );
}

test('acceptance 08: a glTF with an external .bin is rejected', async ({ page }) => {
  const writer = new GltfWriter();
  writer.show(writer.primitive(CUBE_POINTS, CUBE_TRIANGLES)).json.buffers = [
    { uri: 'cube.bin', byteLength: 168 },
  ];
  await importing(page, 'cube.gltf', writer.gltf());
  await expectRefusal(page, 'This file needs separate files; use a self-contained GLB or glTF.', 'cube.bin');
  await expectNoProject(page);
});

test('a malformed model shows its cause and makes no project', async ({ page }) => {
  await importing(page, 'cube.obj', `${cubeObj()}f 1 2 9\n`);
  await expectRefusal(page, "Couldn't read this model.", 'Line 15 uses vertex 9 of 8.');
  await expectNoProject(page);
});

test('a dropped model opens with a line on what was left out', async ({ page }) => {
  await expect(button(page, 'Import')).toBeVisible();
  const drop = await dragOver(page, {
    'Crate.mtl': 'newmtl wood',
    'Crate.obj': `mtllib Crate.mtl\n${cubeObj()}`,
  });
  await drop();
  await expect(page.getByText('Left out: colors and textures in the separate MTL file.')).toBeVisible();
  await editorIsOpen(page);
  expect(isClosed(surfaceOf(await savedProject(page, 'Crate')).mesh)).toBe(true);

  await (
    await dragOver(page, { 'notes.txt': 'Buy clay' })
  )();
  await expectRefusal(page, "Couldn't read this model.", 'It is not an OBJ, GLB or glTF file.');
  await editorIsOpen(page);
  expect((await storedFiles(page)).size).toBe(1);
});

test('Cancel stops an import and makes no project', { tag: '@jitless' }, async ({ page }) => {
  await importing(page, 'scan.obj', `${'v 0.123456 0.654321 0.500000\n'.repeat(1_500_000)}${cubeObj()}`);
  const progress = page.getByRole('progressbar', { name: 'Importing scan.obj' });
  await expect(async () => {
    await button(page, 'Cancel').tap({ timeout: 2000 });
    await expect(progress).toHaveCount(0, { timeout: 500 });
  }).toPass({ timeout: 30_000 });
  await expectNoProject(page);
});

test('Draco and meshopt models open without WebAssembly', { tag: '@jitless' }, async ({ page }) => {
  for (const [name, model] of Object.entries({ draco: dracoModel(), meshopt: meshoptModel() })) {
    await importing(page, `${name}.glb`, model.glb());
    await editorIsOpen(page);
    expect(vertexCount(surfaceOf(await savedProject(page, name)).mesh)).toBe(8);
    await backToGallery(page);
  }
});

test('a model imported into a scene is one undo step', async ({ page }) => {
  await startShape(page, 'Torus');
  await button(page, 'Add').tap();
  await pickFile(page, () => button(page, 'Import a model').tap(), { name: 'Crate.obj', content: cubeObj() });
  const names = async () => meshObjects(await savedProject(page)).map(({ name }) => name);
  await expect.poll(names).toEqual(['Torus', 'Crate']);
  await page.getByRole('button', { name: /^Undo/ }).tap();
  await expect.poll(names).toEqual(['Torus']);
});

test('a stroke crosses a seam between materials without a tear, and paint covers both', async ({
  page,
  touch,
}) => {
  await importing(page, 'sheet.glb', twoToneSheet().glb());
  await editorIsOpen(page);
  await switchTo(page, 'Paint');
  await changeView(page, 'Unlit');
  const middle = middleOf(page);
  const expectColors = async (left: number[], right: number[]) => {
    await viewportAtRest(page);
    const colorAt = await screenColors(page);
    const seen = [-40, 30].map((x) => colorAt(offset(middle, x, 0)));
    expect(
      Math.max(colorDistance(seen[0], left), colorDistance(seen[1], right)),
      seen.join(' and '),
    ).toBeLessThan(8);
  };
  await expectColors([255, 128, 0], [0, 255, 0]);

  const stroke = [offset(middle, -80, 0), offset(middle, 80, 0)];
  await switchTo(page, 'Sculpt');
  await touch.drag(stroke);
  await switchTo(page, 'Paint');
  await chooseColor(page, '#0000ff');
  await touch.drag(stroke);
  await expectColors([0, 0, 255], [0, 0, 255]);
  const { mesh } = surfaceOf(await savedProject(page));
  expect(vertexCount(mesh)).toBe(81 * 81);
  expect(mesh.positions.some((value, at) => at % 3 === 2 && value !== 0)).toBe(true);
});
