import { faceCount } from '@sculpt/core/mesh/mesh';
import { meshObjects } from '@sculpt/core/project/access';

import { expect, test } from './support/fixture';
import { inLayers, surfaceOf, switchTo } from './support/painting';
import { backToGallery, button, openCard, savedProject, startShape } from './support/projects';
import { expectAccessible, SMALL_PHONE } from './support/screen';
import { Learner } from './support/tours';

const SCREENS = {
  'small phone': SMALL_PHONE,
  phone: { width: 390, height: 844 },
  tablet: { width: 1024, height: 1366 },
  'phone on its side': { width: 844, height: 390 },
};

for (const [screen, viewport] of Object.entries(SCREENS)) {
  test.describe(`on a ${screen}`, () => {
    test.use({ viewport });

    test('Learn modeling runs to its end', async ({ page, touch }) => {
      const learner = new Learner(page, touch);
      await learner.start('Learn modeling');
      await learner.drag('look around', -110, 10);
      await learner.tap('Switch to Edit');
      await learner.tap('Tap a face');
      await learner.tap('Tap Extrude');
      await learner.tap('Set the distance');
      await learner.tap('Inset draws');
      await learner.tap('Set the amount');
      await learner.tap('Open Modifiers');
      await learner.tap('Add Subdivision Surface');
      await expect(learner.card).toContainText('Tour complete');
      await button(page, 'Finish the tour').tap();

      const [cube] = meshObjects(await savedProject(page, 'Modeling practice'));
      expect(faceCount(cube.surface.mesh)).toBe(14);
      expect(cube.modifiers.map(({ type }) => type)).toEqual(['subsurf']);
      await page.reload();
      await page.getByRole('tab', { name: 'Help' }).tap();
      await expect(button(page, 'Learn modeling')).toHaveAccessibleDescription(/Done/);
      await expect(button(page, 'Learn paint layers')).not.toHaveAccessibleDescription(/Done/);
    });

    test('Learn paint layers runs to its end', async ({ page, touch }) => {
      const learner = new Learner(page, touch);
      const changeColor = async (shift: number) => {
        await learner.tap('Close Layers');
        await learner.tap('Choose another color');
        await learner.drag('Pick a color', shift, 0);
      };
      await learner.start('Learn paint layers');
      await learner.drag('paint its Base', 70, 0);
      await learner.tap('Open the layer list');
      await learner.tap('Add a layer');
      await changeColor(20);
      await learner.drag('Paint across', 0, 60);
      await learner.tap('Close Color');
      await learner.tap('Open the layer list');
      await learner.tap('A blend mode');
      await learner.tap('Try Multiply');
      await learner.tap('Lower the opacity');
      await page.getByRole('textbox', { name: 'Opacity' }).fill('60');
      await page.keyboard.press('Enter');
      await learner.tap('Turn on Alpha Lock');
      await changeColor(-80);
      await learner.drag('Paint all over', 10, 60);
      await learner.tap('Close Color');
      await learner.tap('Open the layer list');
      await learner.tap('Add a mask');
      await learner.tap('Tap Paint mask');
      await learner.drag('hide part of it', 40, 0);
      await learner.tap('Open the layer list');
      expect(surfaceOf(await savedProject(page)).layers).toMatchObject([
        { alphaLock: false },
        { blend: 'multiply', opacity: 60, alphaLock: true, mask: { enabled: true } },
      ]);
      await learner.tap('Merge Down');
      await expect(learner.card).toContainText('Tour complete');
      expect(surfaceOf(await savedProject(page)).layers).toHaveLength(1);
    });
  });
}

test('a tour leads back from another mode, an undo and the Gallery', async ({ page, touch }) => {
  const learner = new Learner(page, touch);
  await learner.start('Learn paint layers');
  await learner.drag('paint its Base', 70, 0);
  await inLayers(page, () => learner.tap('Add a layer'));
  await learner.read('Choose another color');
  await expectAccessible(page);

  await button(page, 'Undo').tap();
  await switchTo(page, 'Object');
  await button(page, 'Delete').tap();
  await learner.tap('The shape is gone');
  await learner.tap('Go back to Paint');
  await learner.tap('Open the layer list');
  await learner.tap('Add a layer');
  await learner.tap('Close Layers');

  await backToGallery(page);
  await startShape(page, 'Cube');
  await expect(learner.card).toHaveCount(0);
  await backToGallery(page);
  await openCard(page, 'Paint practice');
  await expect(learner.card).toContainText('Step 3 of 8');
});

test('the empty Gallery offers the tours, and one that is left starts afresh', async ({ page, touch }) => {
  const learner = new Learner(page, touch);
  await button(page, 'First time? Take a tour').tap();
  await button(page, 'Learn modeling').tap();
  await learner.drag('look around', -110, 10);
  await expect(learner.card).toContainText('Step 2 of 6');
  await button(page, 'Leave the tour').tap();
  await expect(learner.card).toHaveCount(0);

  await backToGallery(page);
  await page.getByRole('tab', { name: 'Help' }).tap();
  await expect(button(page, 'Learn modeling')).not.toHaveAccessibleDescription(/Done/);
  await learner.start('Learn modeling');
  await learner.read('look around');
  expect((await savedProject(page)).name).toBe('Modeling practice 2');
});
