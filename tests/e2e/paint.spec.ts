import { flatten } from '@sculpt/core/layers/composite';
import { createLayer } from '@sculpt/core/layers/layer';
import { vertexCount } from '@sculpt/core/mesh/mesh';
import { quadSphere } from '@sculpt/core/mesh/shapes';
import { updateSurface } from '@sculpt/core/project/access';

import { projectWith } from '../core/support/projects';
import { expect, test } from './support/fixture';
import { offset, pointIn } from './support/input';
import {
  chooseBlend,
  chooseColor,
  fillWith,
  inLayers,
  layerButton,
  layerRow,
  middleOf,
  surfaceOf,
  switchTo,
} from './support/painting';
import { button, openBuilt, savedProject } from './support/projects';
import { colorAt, colorDistance, expectAccessible, viewportAtRest } from './support/screen';
import { changeView } from './support/viewport';

const WHITE = { colors: Uint8Array.of(255, 255, 255, 255), varies: false };

async function paintBall(page, layers: Record<string, number[]> = {}) {
  const project = projectWith(quadSphere(36));
  const built = updateSurface(project, project.objects[0].id, (surface) => {
    const filled = (color) => new Uint8Array(vertexCount(surface.mesh) * 4).map((_, at) => color[at % 4]);
    const added = Object.entries(layers).map(([name, color]) => createLayer(name, name, filled(color)));
    return { ...surface, layers: [...surface.layers, ...added] };
  });
  await openBuilt(page, built);
  await switchTo(page, 'Paint');
  await changeView(page, 'Unlit');
  return middleOf(page);
}

async function expectColor(page, point, color, tolerance = 1) {
  await viewportAtRest(page);
  const seen = await colorAt(page, point);
  expect(colorDistance(seen, color), `${seen} is not ${color}`).toBeLessThanOrEqual(tolerance);
}

const layerNames = async (page) => surfaceOf(await savedProject(page)).layers.map(({ name }) => name);

test('acceptance 04: grey multiplied over red is dark red', async ({ page, touch }) => {
  const middle = await paintBall(page);
  await fillWith(page, touch, 'FF0000');
  await inLayers(page, () => button(page, 'Add layer').tap());
  await fillWith(page, touch, '808080');
  await inLayers(page, () => chooseBlend(page, 'Multiply'));

  await expectColor(page, middle, [128, 0, 0]);
  const colors = flatten(surfaceOf(await savedProject(page)).layers, WHITE);
  expect(colors.every((byte, at) => byte === [128, 0, 0, 255][at % 4])).toBe(true);
});

test('acceptance 05: Alpha Lock recolours only the patch', async ({ page, touch }) => {
  const middle = await paintBall(page);
  await inLayers(page, () => button(page, 'Add layer').tap());
  await touch.drag([offset(middle, 0, -20), offset(middle, 0, 20)]);
  const before = surfaceOf(await savedProject(page)).layers[1].colors;
  const bare = await colorAt(page, offset(middle, 0, -100));

  await inLayers(page, () => layerButton(page, 'Layer 1', 'Alpha Lock').tap());
  await expect(button(page, 'Eraser')).toBeDisabled();
  await chooseColor(page, '0000FF');
  await page.getByRole('slider', { name: 'Radius' }).press('End');
  await touch.drag([offset(middle, 0, -110), offset(middle, 0, 110)]);

  await expectColor(page, middle, [0, 0, 255]);
  await expectColor(page, offset(middle, 0, -100), bare);
  const after = surfaceOf(await savedProject(page)).layers[1].colors;
  expect(before.some((byte) => byte > 0)).toBe(true);
  const expected = before.map((byte, at) =>
    at % 4 === 3 || before[at | 3] === 0 ? byte : [0, 0, 255][at % 4],
  );
  expect(Buffer.compare(after, expected)).toBe(0);
});

test('acceptance 06: Merge Visible keeps the hidden layer', async ({ page }) => {
  const middle = await paintBall(page, { Green: [0, 200, 0, 180], Blue: [0, 0, 255, 128] });
  await inLayers(page, () => layerButton(page, 'Green', 'Hide layer').tap());
  const hidden = surfaceOf(await savedProject(page)).layers[1];
  const picture = await colorAt(page, middle);

  await inLayers(page, async () => {
    await button(page, 'Merge Visible').tap();
    await expect(layerRow(page, 'Blue')).toHaveCount(0);
  });
  const { layers } = surfaceOf(await savedProject(page));
  expect(layers.map(({ name }) => name)).toEqual(['Base', 'Green']);
  expect(layers[1]).toEqual(hidden);
  await expectColor(page, middle, picture);
});

test('acceptance 07: visible-surface painting spares the back of a thin plane', async ({ page, touch }) => {
  const slab = quadSphere(36);
  slab.positions.forEach((value, at) => (slab.positions[at] = at % 3 === 2 ? value * 0.02 : value));
  await openBuilt(page, projectWith(slab));
  await switchTo(page, 'Paint');
  const paintedSides = async () => {
    await touch.drag([offset(middleOf(page), 0, -25), offset(middleOf(page), 0, 25)]);
    const { mesh, layers } = surfaceOf(await savedProject(page));
    const depths = mesh.positions.filter(
      (_, at) => at % 3 === 2 && layers[0].colors[((at - 2) / 3) * 4 + 3] > 0,
    );
    return { front: depths.some((z) => z > 0), back: depths.some((z) => z < 0) };
  };
  expect(await paintedSides()).toEqual({ front: true, back: false });

  await button(page, 'Brush settings').tap();
  await page.getByRole('switch', { name: 'Visible surface' }).tap();
  await button(page, 'Close').tap();
  await viewportAtRest(page);
  expect(await paintedSides()).toEqual({ front: true, back: true });
});

test('a mask hides and reveals paint without changing it', async ({ page, touch }) => {
  const middle = await paintBall(page, { Red: [255, 0, 0, 255], Blue: [0, 0, 255, 255] });
  const dab = [offset(middle, 0, -15), offset(middle, 0, 15)];
  await button(page, 'Layers').tap();
  await button(page, 'Add mask').tap();
  await expectAccessible(page);
  await button(page, 'Paint mask').tap();
  await viewportAtRest(page);
  await touch.drag(dab);
  await expectColor(page, middle, [255, 0, 0]);
  await expectColor(page, offset(middle, 0, -100), [0, 0, 255]);

  await page.getByRole('radio', { name: 'Reveal' }).tap();
  await touch.drag(dab);
  await expectColor(page, middle, [0, 0, 255]);
});

test('layers are reordered by dragging, and faded by typing or by one undoable drag', async ({
  page,
  touch,
}) => {
  const middle = await paintBall(page, { Red: [255, 0, 0, 255], Blue: [0, 0, 255, 255] });
  await inLayers(page, async () => {
    await viewportAtRest(page);
    const handle = await pointIn(page.getByRole('img', { name: 'Drag Blue' }));
    await touch.drag([handle, offset(handle, 0, 130)]);
    await expect.poll(() => layerNames(page)).toEqual(['Base', 'Blue', 'Red']);
    await layerButton(page, 'Red', 'Red').tap();
    await page.getByRole('textbox', { name: 'Opacity' }).fill('40');
  });
  await expectColor(page, middle, [102, 0, 153]);

  await inLayers(page, async () => {
    await viewportAtRest(page);
    const slider = page.getByRole('slider', { name: 'Opacity' });
    await touch.drag([await pointIn(slider, 0.6), await pointIn(slider, -0.1)]);
  });
  await expectColor(page, middle, [0, 0, 255]);
  await button(page, 'Undo').tap();
  await expectColor(page, middle, [102, 0, 153]);
});

test('the eyedropper takes the unlit colour, and a hidden layer refuses a stroke', async ({
  page,
  touch,
}) => {
  const middle = await paintBall(page, { Teal: [18, 160, 150, 255] });
  await changeView(page, 'Lit');
  await button(page, 'Eyedropper').tap();
  await touch.tap(offset(middle, 60, 60));
  await button(page, 'Color').tap();
  await expect(page.getByRole('textbox', { name: 'Hex' })).toHaveValue('12A096');
  await button(page, 'Close').tap();

  await inLayers(page, () => layerButton(page, 'Teal', 'Hide layer').tap());
  await touch.tap(middle);
  await expect(page.getByText('Teal is hidden. Show the layer to paint on it.')).toBeVisible();
});
