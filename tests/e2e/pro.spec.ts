import type { Page } from '@playwright/test';

import { expect, test } from './support/fixture';
import { buyPro, purchaseSheet } from './support/pro';
import { button, openCard, startShape, savedProject } from './support/projects';
import { expectAccessible } from './support/screen';

const toast = (page: Page, words: string) => page.getByRole('status').getByText(words);

async function openFromHelp(page: Page, outcome?: string) {
  await page.getByRole('tab', { name: 'Help' }).tap();
  await button(page, 'Buy or restore Pro').tap();
  await expect(page.getByText('$9.99')).toBeVisible();
  if (outcome) await chooseOutcome(page, outcome);
}

async function chooseOutcome(page: Page, outcome: string) {
  await page.getByRole('combobox', { name: 'Outcome' }).tap();
  await page.getByRole('radio', { name: outcome }).tap();
}

const entitlement = (page: Page) =>
  page.evaluate(() => JSON.parse(localStorage.getItem('entitlement') ?? '{"state":{"pro":false}}').state);

test('acceptance 11: a test purchase unlocks booleans, and survives a restart', async ({ page }) => {
  const boolean = button(page, 'Boolean');
  await startShape(page, 'Cube');
  const { name } = await savedProject(page);
  await button(page, 'Modifiers').tap();
  await expect(page.getByRole('dialog').getByText('Pro', { exact: true })).toHaveCount(2);
  await boolean.tap();
  await expect(purchaseSheet(page).getByText('Test purchase')).toBeVisible();
  await expectAccessible(page);
  await buyPro(page);
  await expect(toast(page, 'Pro is unlocked.')).toBeVisible();
  await expect(page.getByText('Pro', { exact: true })).toHaveCount(0);
  expect(await entitlement(page)).toEqual({
    pro: true,
    receiptToken: expect.stringMatching(/./),
    purchasedAt: expect.stringMatching(/^\d{4}-\d\d-\d\dT/),
  });

  await page.reload();
  await openCard(page, name);
  await button(page, 'Modifiers').tap();
  await boolean.tap();
  await expect(page.getByRole('switch', { name: 'Boolean' })).toBeChecked();
});

for (const [outcome, words] of [
  ['Cancel', 'The purchase was cancelled.'],
  ['Refuse', 'The store refused the purchase.'],
  ['Offline', 'Connect to buy Pro.'],
]) {
  test(`the outcome ${outcome} leaves Pro locked, and says why`, async ({ page }) => {
    await openFromHelp(page, outcome);
    await button(page, 'Buy').tap();
    await expect(toast(page, words)).toBeVisible();
    await expect(button(page, 'Buy')).toBeEnabled();
    expect((await entitlement(page)).pro).toBe(false);
  });
}

test('a device that is offline does not attempt the purchase', async ({ page, context }) => {
  await openFromHelp(page);
  await context.setOffline(true);
  await button(page, 'Buy').tap();
  await expect(toast(page, 'Connect to buy Pro.')).toBeVisible();
  await context.setOffline(false);
  await button(page, 'Restore').tap();
  await expect(toast(page, 'No purchase to restore.')).toBeVisible();
  expect((await entitlement(page)).pro).toBe(false);
});

test('a slow store times out after 30 s, and Restore picks the purchase up', async ({ page }) => {
  await page.clock.install();
  await page.reload();
  await openFromHelp(page, 'Slow');
  await button(page, 'Buy').tap();
  await expect(button(page, 'Buy')).toHaveAttribute('aria-busy', 'true');
  await page.clock.fastForward(20_000);
  await expect(button(page, 'Restore')).toBeDisabled();
  await page.clock.fastForward(10_000);
  await expect(toast(page, 'The store took too long.')).toBeVisible();
  await page.clock.fastForward(10_000);
  expect((await entitlement(page)).pro).toBe(false);

  await button(page, 'Restore').tap();
  await expect(toast(page, 'Pro is restored.')).toBeVisible();
  await expect(page.getByText('You have Pro')).toBeVisible();
  expect((await entitlement(page)).pro).toBe(true);
});
