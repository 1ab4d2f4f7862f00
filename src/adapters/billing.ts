import type { Billing } from '@/services';

/** The app has no store billing library, so the Paywall offers the operator's address instead. */
export const billing: Billing = {
  getPlan: async () => 'unavailable',
  purchase: async () => ({ status: 'unavailable' }),
  restore: async () => ({ status: 'unavailable' }),
};
