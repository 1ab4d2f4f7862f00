import type { Billing, PurchaseResult, Receipt } from '@/services';

export const BILLING_OUTCOMES = ['succeed', 'refuse', 'unreachable', 'unavailable'] as const;
export type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

export type FakeBilling = Billing & {
  /** Decides the result of the next calls. */
  outcome: BillingOutcome;
  /** The store's last purchase, which `restore` returns. */
  receipt?: Receipt;
};

/** A store whose receipts only the validator in server/dev accepts. */
export function createFakeBilling(createId: () => string): FakeBilling {
  function getFailure(): PurchaseResult | undefined {
    if (billing.outcome === 'succeed') return undefined;
    return { status: billing.outcome === 'refuse' ? 'refused' : billing.outcome };
  }

  const billing: FakeBilling = {
    outcome: 'succeed',
    async getPlan() {
      if (billing.outcome === 'unavailable') return 'unavailable';
      return billing.receipt ? 'paid' : 'free';
    },
    async purchase() {
      const failure = getFailure();
      if (failure) return failure;
      billing.receipt = { store: 'fake', data: createId() };
      return { status: 'purchased', receipt: billing.receipt };
    },
    async restore() {
      const { receipt } = billing;
      return getFailure() ?? (receipt ? { status: 'purchased', receipt } : { status: 'notFound' });
    },
  };
  return billing;
}
