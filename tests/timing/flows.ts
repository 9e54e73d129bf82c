// A benchmark, and no part of `npm test`: npm run e2e -- --config tests/timing
import { catchDownload, pickFile } from '../e2e/support/files';
import { expect, test } from '../e2e/support/fixture';
import { offset } from '../e2e/support/input';
import { ballFile } from '../e2e/support/models';
import { closeSheet, middleOf, switchTo } from '../e2e/support/painting';
import { backToGallery, button, editorIsOpen, openCard } from '../e2e/support/projects';
import { viewportAtRest } from '../e2e/support/screen';

const MOVES = 20;

for (const cuts of [50, 190]) {
  test(
    `the main flows on ${6 * cuts * cuts + 2} vertices`,
    { tag: '@jitless' },
    async ({ page, context, pen }) => {
      const session = await context.newCDPSession(page);
      // The thread's own time leaves out the wait for a GPU that may be drawing in software.
      await session.send('Performance.enable', { timeDomain: 'threadTicks' });
      const busyMs = async () => {
        const { metrics } = await session.send('Performance.getMetrics');
        return metrics.find(({ name }) => name === 'TaskDuration')!.value * 1000;
      };
      const time = async (flow: string, act: () => Promise<unknown>, per = 1) => {
        const before = await busyMs();
        await act();
        console.log(`${flow}: ${Math.round(((await busyMs()) - before) / per)} ms`);
      };
      const opened = () => editorIsOpen(page).then(() => viewportAtRest(page));
      const saved = () => expect(page.getByText('Saved', { exact: true })).toBeVisible();
      const stroke = async (flow: string) => {
        const start = offset(middleOf(page), 50, -80);
        await time(flow, () => pen.drag([start, offset(start, 0, 160)], { steps: MOVES }), MOVES);
        await saved();
      };
      const file = ballFile(cuts);

      await time('Import an OBJ, save it and draw it', () =>
        pickFile(page, () => button(page, 'Import').tap(), file).then(opened),
      );
      await stroke('Pull, a move of the pen');
      await time('Switch to Paint', () => switchTo(page, 'Paint'));
      await stroke('Paint, a move of the pen');
      await time('Open the layer list', () =>
        button(page, 'Layers')
          .tap()
          .then(() => viewportAtRest(page)),
      );
      await time('Add a layer', () =>
        button(page, 'Add layer')
          .tap()
          .then(() => viewportAtRest(page)),
      );
      await closeSheet(page, 'Layers');
      await time('Leave, with a save and a thumbnail', () => backToGallery(page));
      await time('Open the project and draw it', () => openCard(page, 'Ball').then(opened));
      await time('Switch to Edit', () => switchTo(page, 'Edit'));
      await button(page, 'Export').tap();
      await page.getByRole('dialog').getByLabel('STL', { exact: true }).tap();
      await time('Export STL', () => catchDownload(page, () => button(page, 'Export STL').tap()));
    },
  );
}
