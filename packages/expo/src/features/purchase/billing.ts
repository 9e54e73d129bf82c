import type { ComponentType } from 'react';

export interface Product {
  id: string;
  /** As the store words it, with its currency. */
  price: string;
}

export interface Receipt {
  receiptToken: string;
  /** ISO 8601. */
  purchasedAt: string;
}

/** All that the app needs of a store. docs/pro.md says what an adapter must do. */
export interface Billing {
  getProduct(): Promise<Product>;
  buy(): Promise<Receipt>;
  /** Null when nothing was bought. */
  restore(): Promise<Receipt | null>;
}

export type BillingFailure = 'cancelled' | 'offline' | 'refused' | 'timed-out';

export class BillingError extends Error {
  readonly failure: BillingFailure;

  constructor(failure: BillingFailure) {
    super(`Billing failed: ${failure}`);
    this.name = 'BillingError';
    this.failure = failure;
  }
}

export interface Shop {
  billing: Billing;
  /** Shown in the Purchase sheet, under the features. */
  Controls?: ComponentType;
}
