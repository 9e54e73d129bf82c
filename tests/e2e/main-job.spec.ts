import { pickFile } from './support/files';
import { expect, test } from './support/fixture';
import { offset } from './support/input';
import { ballFile } from './support/models';
import { chooseBlend, chooseColor, inLayers, middleOf, surfaceOf, switchTo } from './support/painting';
import { backToGallery, button, editorIsOpen, openCard, savedProject } from './support/projects';
import { colorDistance, screenColors, viewportAtRest } from './support/screen';
import { changeView } from './support/viewport';

test(
  'import, sculpt, paint two layers, reload, and find it all saved',
  { tag: '@jitless' },
  async ({ page, touch, pen }) => {
    test.slow();
    const middle = middleOf(page);
    const probes = [-60, -30, 0, 30, 60].flatMap((x) => [-60, 0, 60].map((y) => offset(middle, x, y)));
    const picture = async () => {
      await button(page, 'Frame').tap();
      await changeView(page, 'Unlit');
      return probes.map(await screenColors(page));
    };

    await pickFile(page, () => button(page, 'Import').tap(), ballFile(36));
    await editorIsOpen(page);
    await viewportAtRest(page);
    const imported = surfaceOf(await savedProject(page)).mesh.positions;
    await pen.drag([offset(middle, 40, -60), offset(middle, 40, 60)], { pressure: 0.8 });

    await switchTo(page, 'Paint');
    await chooseColor(page, 'FFCC00');
    await touch.drag([offset(middle, -90, 0), offset(middle, 90, 0)]);
    await inLayers(page, async () => {
      await button(page, 'Add layer').tap();
      await chooseBlend(page, 'Multiply');
    });
    await chooseColor(page, '00FFFF');
    await pen.drag([offset(middle, 0, -90), offset(middle, 0, 90)]);

    const seen = await picture();
    const saved = surfaceOf(await savedProject(page));
    expect(colorDistance(seen[7], [0, 204, 0])).toBeLessThanOrEqual(2);
    expect(saved.mesh.positions.some((value, at) => Math.abs(value - imported[at]) > 0.01)).toBe(true);
    expect(saved.layers.map(({ colors }) => colors.some((byte) => byte > 0))).toEqual([true, true]);

    await page.reload();
    await openCard(page, 'Ball');
    await switchTo(page, 'Paint');
    expect(await picture()).toEqual(seen);
    await backToGallery(page);
    expect(surfaceOf(await savedProject(page))).toEqual(saved);
  },
);
