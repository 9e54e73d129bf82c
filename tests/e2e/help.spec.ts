import { expect, test } from './support/fixture';
import { expectAccessible } from './support/screen';

test('Help lists gestures and shortcuts, and remembers the left-handed layout', async ({ page }) => {
  const leftHanded = page.getByRole('switch', { name: 'Left-handed layout' });
  await page.getByRole('tab', { name: 'Help' }).tap();
  await expect(page.getByText('Tap with three fingers.')).toBeVisible();
  await expect(page.getByText('Larger brush')).toBeVisible();
  await expectAccessible(page);

  await expect(leftHanded).not.toBeChecked();
  await leftHanded.tap();
  await page.reload();
  await page.getByRole('tab', { name: 'Help' }).tap();
  await expect(leftHanded).toBeChecked();
});
