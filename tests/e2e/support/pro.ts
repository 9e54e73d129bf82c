import { expect, type Page } from '@playwright/test';

import { button } from './projects';

export const purchaseSheet = (page: Page) => page.getByRole('dialog', { name: 'Unlock Pro' });

/** With the Purchase sheet open. */
export async function buyPro(page: Page) {
  await button(page, 'Buy').tap();
  await expect(purchaseSheet(page)).toBeHidden();
}

/** Starts the app again as one that has bought Pro. */
export async function grantPro(page: Page) {
  const state = { pro: true, receiptToken: 'test', purchasedAt: '2027-01-01T00:00:00.000Z' };
  await page.evaluate(
    (state) => localStorage.setItem('entitlement', JSON.stringify({ state, version: 0 })),
    state,
  );
  await page.reload();
}
