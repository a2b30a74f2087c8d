import type { Billing } from './services';

const unavailable = (): Promise<never> => Promise.reject(new Error('No store is connected'));

/** Billing until a store's implementation is handed in: the Paywall reports the store unavailable. */
export const unavailableBilling: Billing = {
  getPrice: unavailable,
  buy: unavailable,
  restore: unavailable,
  entitlement: unavailable,
};
