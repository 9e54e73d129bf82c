import { addMesh } from '@sculpt/core/editing/object-edits';
import { IDENTITY_TRANSFORM } from '@sculpt/core/math/transform';
import { createShape } from '@sculpt/core/mesh/shapes';
import type { SceneObject } from '@sculpt/core/project/project';

import { cubeObj } from '../core/support/model-files';
import { countingIds, projectWith } from '../core/support/projects';
import { pickFile } from './support/files';
import { expect, test } from './support/fixture';
import { offset } from './support/input';
import { dragHandle, enter, field, inPanel, modelCenter } from './support/objects';
import { button, openBuilt, savedProject, startShape } from './support/projects';
import { colorAt, expectAccessible } from './support/screen';

const near = (values: number[]) => values.map((value) => expect.closeTo(value, 4));

test('handles turn, scale and move an object, one undo step each', async ({ page, touch }) => {
  await startShape(page, 'Cube');
  await dragHandle(page, touch, 'Scale', [0, -80], [0, 8]);
  await dragHandle(page, touch, 'Rotate', [0, 0], [68, 0]);
  await dragHandle(page, touch, 'Move', [0, -80], [30, -140]);
  const { position, rotation, scale } = (await savedProject(page)).objects[0].transform;
  expect(scale).toEqual([1, expect.closeTo(0.5, 2), 1]);
  expect(rotation[3]).toBeCloseTo(Math.cos(0.5), 2);
  expect([position[0], position[1] > 0.3, position[2]]).toEqual([0, true, 0]);

  for (let step = 0; step < 3; step++) await button(page, 'Undo').tap();
  await expect(button(page, 'Undo')).toBeDisabled();
  expect((await savedProject(page)).objects[0].transform).toEqual(IDENTITY_TRANSFORM);
});

test('Properties takes typed numbers and a material, and refuses a zero scale', async ({ page }) => {
  await startShape(page, 'Cube');
  await inPanel(page, 'Properties', async () => {
    await enter(page, 'Position X', '-0,25');
    await enter(page, 'Rotation Y', '120');
    await enter(page, 'Scale Z', '0');
    await expect(page.getByRole('alertdialog')).toContainText("Scale can't be zero.");
    await page.getByRole('alertdialog').getByRole('button').tap();
    await expect(field(page, 'Rotation Y')).toHaveValue('120');
    await expectAccessible(page);
    await page.getByRole('radio', { name: 'Material' }).tap();
    await enter(page, 'Hex', '#FF0000');
    await page.getByRole('slider', { name: 'Roughness' }).press('End');
  });
  const { objects, materials } = await savedProject(page);
  expect(objects[0].transform).toEqual({
    position: [-0.25, 0, 0],
    rotation: near([0, Math.sqrt(0.75), 0, 0.5]),
    scale: [1, 1, 1],
  });
  expect(materials[0]).toMatchObject({ baseColor: [255, 0, 0, 255], roughness: 1 });
  const [red, green] = await colorAt(page, offset(await modelCenter(page), 30, 60));
  expect(red - green).toBeGreaterThan(80);
});

test('objects are added, duplicated, renamed, hidden, picked, deleted and imported', async ({
  page,
  touch,
}) => {
  await startShape(page, 'Cube');
  await button(page, 'Add').tap();
  await button(page, 'Torus').tap();
  await button(page, 'Duplicate').tap();
  await inPanel(page, 'Properties', async () => {
    await button(page, 'Rename').tap();
    await enter(page, 'Name', 'Halo');
  });
  await inPanel(page, 'Outliner', () => button(page, 'Hide Torus').tap());

  await touch.tap({ x: 15, y: 150 });
  await expect(button(page, 'Delete')).toBeDisabled();
  await touch.tap(offset(await modelCenter(page), 0, 40));
  await page.keyboard.press('Delete');
  await button(page, 'Add').tap();
  await pickFile(page, () => button(page, 'Import a model').tap(), { name: 'crate.obj', content: cubeObj() });
  await expect(button(page, 'Delete')).toBeEnabled();

  const { objects, materials } = await savedProject(page);
  expect(objects).toMatchObject([
    { name: 'Torus', visible: false },
    { name: 'Halo', visible: true },
    { kind: 'mesh' },
  ]);
  expect(materials).toHaveLength(3);
});

test('the outliner finds one object among 10,000', async ({ page }) => {
  const newId = countingIds();
  const project = addMesh('Wheel', createShape('cube'))(projectWith(createShape('cube'), newId), newId);
  const lens = { kind: 'perspective', fieldOfView: 40 } as const;
  const cameras = Array.from({ length: 9998 }, (_, i): SceneObject => {
    return {
      kind: 'camera',
      id: newId(),
      name: `Shot ${i}`,
      visible: false,
      transform: IDENTITY_TRANSFORM,
      keyframes: [],
      lens,
    };
  });
  await openBuilt(page, { ...project, objects: [...cameras, ...project.objects] });
  await inPanel(page, 'Outliner', async () => {
    await button(page, 'Next page').tap();
    await expect(page.getByText('31–60 of 10000')).toBeVisible();
    await field(page, 'Find by name').fill('whee');
    await button(page, 'Wheel').tap();
  });
  await button(page, 'Duplicate').tap();
  await expect(page.getByRole('alertdialog')).toContainText('up to 10,000 objects');
});
