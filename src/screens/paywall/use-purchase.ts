import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '@/contexts/account';
import { useServices } from '@/contexts/services';
import { useApi } from '@/contexts/session';
import type { Receipt } from '@/services';

/** `checkPlan` asks only the server, for a plan that the operator records. */
type PurchaseAction = 'purchase' | 'restore' | 'checkPlan';

const FAILURES = [
  'refused',
  'unreachable',
  'notFound',
  'notRecorded',
  'invalidReceipt',
  'expired',
  'inUse',
  'notActive',
] as const;

type Outcome = (typeof FAILURES)[number] | 'active' | 'cancelled' | 'unavailable';

const OUTCOMES_BY_ERROR_CODE: Record<string, Outcome> = {
  receipt_in_use: 'inUse',
  receipt_expired: 'expired',
  invalid_receipt: 'invalidReceipt',
  store_not_configured: 'invalidReceipt',
};

export function usePurchase() {
  const { billing } = useServices();
  const account = useAccount();
  const api = useApi();

  async function syncPlan(outcomeIfFree: Outcome): Promise<Outcome> {
    await account.syncNow();
    return account.store.getState().plan === 'paid' ? 'active' : outcomeIfFree;
  }

  async function recordReceipt(receipt: Receipt): Promise<Outcome> {
    const result = await api.POST('/billing/receipts', { body: receipt }).catch(() => undefined);
    if (result?.data) return syncPlan('notRecorded');
    return OUTCOMES_BY_ERROR_CODE[result?.error?.code ?? ''] ?? 'notRecorded';
  }

  const {
    mutate,
    data: outcome,
    variables: action,
    isPending,
  } = useMutation({
    async mutationFn(action: PurchaseAction): Promise<Outcome> {
      if (action === 'checkPlan') return syncPlan('notActive');
      const result = await billing[action]().catch(() => ({ status: 'unreachable' }) as const);
      return result.status === 'purchased' ? recordReceipt(result.receipt) : result.status;
    },
  });

  const { data: storePlan } = useQuery({
    queryKey: ['storePlan'],
    queryFn: () => billing.getPlan(),
    gcTime: 0,
    retry: false,
  });

  // The store knows of a renewal, or of a purchase whose receipt never arrived, before the server.
  useEffect(() => {
    if (storePlan === 'paid' && account.store.getState().plan === 'free') mutate('restore');
  }, [account, mutate, storePlan]);

  return {
    runAction: mutate,
    pendingAction: isPending ? action : undefined,
    failure: FAILURES.find((failure) => failure === outcome),
    isRestored: action === 'restore' && outcome === 'active',
    isStoreUnavailable: storePlan === 'unavailable' || outcome === 'unavailable',
  };
}

export type Purchase = ReturnType<typeof usePurchase>;
