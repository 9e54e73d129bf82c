import { quadSphere } from '@sculpt/core/mesh/shapes';

import { projectWith } from '../core/support/projects';
import { expect, test } from './support/fixture';
import { offset, pointIn } from './support/input';
import { middleOf, surfaceOf, switchTo } from './support/painting';
import { button, openBuilt, openCard, savedProject } from './support/projects';
import { expectAccessible, SMALL_PHONE, viewportAtRest } from './support/screen';

const SHEETS = {
  Object: ['Add', 'Outliner', 'Properties', 'Modifiers', 'Reference and texture', 'View', 'Export'],
  Edit: [],
  Sculpt: ['Brush settings', 'Subdivide', 'Remesh'],
  Paint: ['Color', 'Layers', 'Brush settings'],
  Animate: ['Cameras', 'Frame rate and range'],
};

for (const [size, viewport] of Object.entries({ small: SMALL_PHONE, turned: { width: 640, height: 360 } })) {
  test(`every mode and sheet is accessible, and fits a ${size} phone`, async ({ page }) => {
    test.slow();
    await page.setViewportSize(viewport);
    await openBuilt(page, projectWith(quadSphere(36)));
    for (const [mode, sheets] of Object.entries(SHEETS)) {
      await switchTo(page, mode);
      await expectAccessible(page);
      for (const name of ['Back to Gallery', 'Undo', 'Redo', 'Export'])
        await expect(button(page, name)).toBeInViewport({ ratio: 1 });
      for (const name of sheets) {
        await button(page, name).tap();
        await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.99 });
        await viewportAtRest(page);
        await expectAccessible(page);
        await button(page, 'Close').tap();
        await expect(page.getByRole('dialog')).toHaveCount(0);
      }
    }
  });
}

test('the left-handed layout flips the toolbar', async ({ page }) => {
  const toolbarX = async () => (await pointIn(page.getByRole('toolbar'))).x;
  await openBuilt(page, projectWith(quadSphere(36)));
  expect(await toolbarX()).toBeGreaterThan(340);
  await button(page, 'Back to Gallery').tap();
  await page.getByRole('tab', { name: 'Help' }).tap();
  await page.getByRole('switch', { name: 'Left-handed layout' }).tap();
  await page.getByRole('tab', { name: 'Gallery' }).tap();
  await openCard(page, 'Test');
  expect(await toolbarX()).toBeLessThan(50);
});

test('shortcuts work, but not while typing', async ({ page }) => {
  await openBuilt(page, projectWith(quadSphere(36)));
  const paint = page.getByRole('radio', { name: 'Paint', exact: true });
  await page.keyboard.press('4');
  await expect(paint).toBeChecked();
  await page.keyboard.press(']');
  await expect(page.getByRole('slider', { name: 'Radius' })).toHaveAttribute('aria-valuenow', '29');
  await page.keyboard.press('l');
  const opacity = page.getByRole('textbox', { name: 'Opacity' });
  await opacity.clear();
  await opacity.pressSequentially('31');
  await expect(opacity).toHaveValue('31');
  await expect(paint).toBeChecked();
});

test('an error while drawing shows the way back to the Gallery, and loses nothing', async ({
  page,
  touch,
  faults,
}) => {
  const ball = quadSphere(36);
  await openBuilt(page, projectWith(ball));
  await viewportAtRest(page);
  await touch.drag([middleOf(page), offset(middleOf(page), 0, 60)]);
  await page.evaluate(() => {
    const gl = document.querySelector('canvas')!.getContext('webgl2')!;
    const giveUp = () => {
      throw new Error('The GPU gave up.');
    };
    // From the tap on Frame, so that no earlier frame can fail first.
    addEventListener('click', () => (gl.drawElements = giveUp), { capture: true, once: true });
  });
  await button(page, 'Frame').tap();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await button(page, 'Back to Gallery').tap();

  await openCard(page, 'Test');
  await viewportAtRest(page);
  const { positions } = surfaceOf(await savedProject(page)).mesh;
  expect(positions.some((value, at) => value !== ball.positions[at])).toBe(true);
  expect(faults.splice(0).filter((fault) => !fault.includes('The GPU gave up.'))).toEqual([]);
});
