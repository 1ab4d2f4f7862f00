import type { ReceiptValidator } from '../src/billing/receipts.ts';

const SUBSCRIPTION_PERIOD_MS = 30 * 24 * 60 * 60 * 1000;

/** Accepts every receipt of the app's fake Billing. */
export const validateFakeReceipt: ReceiptValidator = async (data) => ({
  purchaseId: data,
  expiresAt: new Date(Date.now() + SUBSCRIPTION_PERIOD_MS),
});
