import type { Page } from '@playwright/test';
import { setFrameRange, setKey } from '@sculpt/core/editing/key-edits';
import { createShape } from '@sculpt/core/mesh/shapes';
import { poseAt } from '@sculpt/core/project/pose';

import { countingIds, projectWith } from '../core/support/projects';
import { expect, test } from './support/fixture';
import { offset, pointIn } from './support/input';
import { dragHandle, enter, field, inPanel, modelCenter } from './support/objects';
import { switchTo } from './support/painting';
import { button, openBuilt, openCard, savedProject, startShape, storedFiles } from './support/projects';
import { colorAt, colorDistance, expectAccessible, glCounts, SMALL_PHONE } from './support/screen';

const TIMING = 'Frame rate and range';
const marker = (page: Page, name: string) => page.getByRole('img', { name, exact: true });
const playhead = (page: Page) => page.getByRole('slider', { name: 'Playhead' });
const goTo = (page: Page, frame: number) =>
  inPanel(page, TIMING, () => enter(page, 'Go to frame', String(frame)));
const frameShown = async (page: Page) => Number(await playhead(page).getAttribute('aria-valuenow'));

/** A cube that moves 3 along X from frame 0 to `frame`. */
function sliding(frame: number, frameEnd: number) {
  const newId = countingIds();
  const project = projectWith(createShape('cube'), newId);
  const { id } = project.objects[0];
  return [
    setKey(id, 'position', 0),
    setKey(id, 'position', frame, [3, 0, 0]),
    setFrameRange(0, frameEnd),
  ].reduce((edited, edit) => edit(edited, newId), project);
}

test('a move and a turn are keyed, retimed, shaped and played, and are the same after a reload', async ({
  page,
  touch,
}) => {
  test.slow();
  await startShape(page, 'Cube');
  await switchTo(page, 'Animate');
  await button(page, 'Key position').tap();
  await button(page, 'Key rotation').tap();
  await goTo(page, 30);
  await dragHandle(page, touch, 'Rotate', [0, 0], [68, 0]);
  await dragHandle(page, touch, 'Move', [0, -80], [0, -150]);

  const [first, second] = [
    await pointIn(marker(page, 'Key at frame 0')),
    await pointIn(marker(page, 'Key at frame 30')),
  ];
  await touch.drag([second, offset(second, second.x - first.x, 0)]);
  await expect(marker(page, 'Key at frame 60')).toBeVisible();
  await expectAccessible(page);
  const eased = (await savedProject(page)).objects[0];
  expect(eased.keyframes.map(({ channel, frame }) => `${channel} ${frame}`)).toEqual([
    'position 0',
    'rotation 0',
    'position 60',
    'rotation 60',
  ]);
  const height = poseAt(eased, 60).position[1];
  expect(poseAt(eased, 30).position[1]).toBeCloseTo(height / 2);
  expect(poseAt(eased, 30).rotation[3]).toBeCloseTo(Math.cos(0.25), 2);

  await button(page, 'Curve editor').tap();
  await expect(page.getByRole('combobox', { name: 'Curve' })).toContainText('Position Y');
  const handle = await pointIn(marker(page, 'Out handle at frame 0'));
  await touch.drag([handle, { x: handle.x, y: (await pointIn(marker(page, 'Key at frame 60'))).y }]);
  const shaped = (await savedProject(page)).objects[0];
  expect(poseAt(shaped, 30).position[1]).toBeCloseTo((height * 7) / 8, 1);

  const files = await storedFiles(page);
  const { frames } = await glCounts(page);
  await button(page, 'Play').tap();
  await expect.poll(async () => (await glCounts(page)).frames).toBeGreaterThan(frames + 8);
  await button(page, 'Pause').tap();
  await touch.drag([await pointIn(playhead(page), 0.9), await pointIn(playhead(page), 0.3)]);
  expect(await frameShown(page)).toBe(25);
  await savedProject(page);
  expect(await storedFiles(page)).toEqual(files);

  await page.reload();
  await openCard(page, 'Cube');
  await goTo(page, 30);
  await button(page, 'Properties').tap();
  expect(Number(await field(page, 'Position Y').inputValue())).toBeCloseTo(poseAt(shaped, 30).position[1], 2);
  expect((await savedProject(page)).objects[0].keyframes).toEqual(shaped.keyframes);
});

test('moving a keyed object in Object mode sets a key, which can be deleted', async ({ page, touch }) => {
  await openBuilt(page, sliding(60, 90));
  await goTo(page, 20);
  await switchTo(page, 'Object');
  await inPanel(page, 'Properties', async () => {
    await enter(page, 'Position Y', '1');
    await expect(page.getByText('Key set at frame 20')).toBeVisible();
  });
  await switchTo(page, 'Animate');
  await touch.tap(await pointIn(marker(page, 'Key at frame 60')));
  await button(page, 'Delete key').tap();
  const { keyframes } = (await savedProject(page)).objects[0];
  expect(keyframes.map(({ frame, value }) => [frame, value[1]])).toEqual([
    [0, 0],
    [20, 1],
  ]);
});

test('a camera is added at the view, keyed and looked through', async ({ page, touch }) => {
  await startShape(page, 'Cube');
  await switchTo(page, 'Animate');
  await inPanel(page, 'Cameras', () => button(page, 'Add camera at this view').tap());
  const spot = offset(await modelCenter(page), -40, 40);
  const cube = await colorAt(page, spot);
  await button(page, 'Key position').tap();
  await inPanel(page, TIMING, async () => {
    await page.getByRole('radio', { name: '60 fps' }).tap();
    await enter(page, 'Last frame', '120');
    await enter(page, 'Go to frame', '120');
  });
  await touch.drag([spot, offset(spot, 0, 250)], { fingers: 2 });
  await inPanel(page, 'Cameras', async () => {
    await button(page, 'Move camera to this view').tap();
    await expect(page.getByRole('switch', { name: 'Look through camera' })).toBeChecked();
  });
  expect(colorDistance(await colorAt(page, spot), cube)).toBeGreaterThan(15);
  await goTo(page, 0);
  expect(colorDistance(await colorAt(page, spot), cube)).toBeLessThan(3);

  const { objects, ...settings } = await savedProject(page);
  expect(settings).toMatchObject({ fps: 60, frameEnd: 120, activeCameraId: objects[1].id });
  expect(objects[1].keyframes.map(({ frame }) => frame)).toEqual([0, 0, 120, 120]);
  expect(poseAt(objects[1], 120).rotation).toEqual(
    poseAt(objects[1], 0).rotation.map((part) => expect.closeTo(part)),
  );
});

test.describe('on a small phone', () => {
  test.use({ viewport: SMALL_PHONE });

  test('a key in a long range is moved by two frames', async ({ page, touch }) => {
    await openBuilt(page, sliding(1500, 4000));
    await modelCenter(page);
    await touch.tap(await pointIn(marker(page, 'Key at frame 1500')));
    for (let step = 0; step < 6; step++) await button(page, 'Zoom in').tap();
    const key = await pointIn(marker(page, 'Key at frame 1500'));
    await touch.drag([key, offset(key, 40, 0)]);
    await expect(marker(page, 'Key at frame 1502')).toBeVisible();

    await touch.drag([offset(key, -30, 0), offset(key, -90, 0)]);
    await expect
      .poll(async () => (await pointIn(marker(page, 'Key at frame 1502'))).x)
      .toBeCloseTo(key.x - 20, -1);
    await button(page, 'Show all frames').tap();
    await expect(marker(page, 'Key at frame 0')).toBeVisible();
  });
});
