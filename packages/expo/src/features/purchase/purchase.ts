import { create } from 'zustand';

import { isConnected } from '../../lib/network';
import { useEntitlement } from '../../store/entitlement';
import { showToast } from '../../store/toasts';
import { type Billing, BillingError, type BillingFailure, type Receipt } from './billing';
import { closePurchaseSheet } from './gate';

type Errand = 'buy' | 'restore';

const PATIENCE_MS = 30_000;

const WORDS: Record<Errand, Record<BillingFailure | 'done', string>> = {
  buy: {
    done: 'Pro is unlocked. Thank you!',
    offline: 'Connect to buy Pro.',
    cancelled: 'The purchase was cancelled.',
    refused: 'The store refused the purchase.',
    'timed-out': 'The store took too long. If you were charged, tap Restore.',
  },
  restore: {
    done: 'Pro is restored.',
    offline: 'Connect to restore Pro.',
    cancelled: 'Restoring was cancelled.',
    refused: "The store couldn't look up your purchase.",
    'timed-out': 'The store took too long. Try again.',
  },
};

/** It outlives the sheet, so that closing and reopening that cannot start a second purchase. */
export const usePurchase = create<{ underWay: Errand | null }>(() => ({ underWay: null }));

/** Calls the store only when connected, and gives up on it after a while. */
async function ask<Answer>(call: () => Promise<Answer>): Promise<Answer> {
  if (!(await isConnected())) throw new BillingError('offline');
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new BillingError('timed-out')), PATIENCE_MS);
    call()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

async function run(errand: Errand, call: () => Promise<Receipt | null>): Promise<void> {
  if (usePurchase.getState().underWay) return;
  usePurchase.setState({ underWay: errand });
  try {
    const receipt = await ask(call);
    if (!receipt) return showToast('No purchase to restore.');
    useEntitlement.setState({
      pro: true,
      receiptToken: receipt.receiptToken,
      purchasedAt: receipt.purchasedAt,
    });
    closePurchaseSheet();
    showToast(WORDS[errand].done);
  } catch (error) {
    showToast(WORDS[errand][error instanceof BillingError ? error.failure : 'refused']);
  } finally {
    usePurchase.setState({ underWay: null });
  }
}

export function buyPro(billing: Billing): Promise<void> {
  // A connected device may still have no way to the store. The product tells, before anything is bought.
  return run('buy', () => billing.getProduct().then(() => billing.buy()));
}

export function restorePro(billing: Billing): Promise<void> {
  return run('restore', () => billing.restore());
}

/** Null when the store cannot be reached. */
export function fetchPrice(billing: Billing): Promise<string | null> {
  return ask(() => billing.getProduct()).then(
    ({ price }) => price,
    () => null,
  );
}
