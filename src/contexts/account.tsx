import isEqual from 'lodash/isEqual';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Shipment } from '@/domain/types';
import type { Account, AccountState } from '@/sync/types';
import { useSessionContext } from './session';

export function useAccount(): Account {
  const account = useStore(useSessionContext().store, (state) => state.account);
  if (!account) throw new Error('useAccount must be called from a signed-in screen');
  return account;
}

/** The selected value is compared shallowly, so `selector` may build an object or an array. */
export function useAccountState<Value>(selector: (state: AccountState) => Value): Value {
  return useStore(useAccount().store, useShallow(selector));
}

/** Loads a shipment, and again whenever it changes. */
export function useShipment(id: string) {
  const account = useAccount();
  const summary = useAccountState((state) => state.summaries.find((other) => other.id === id));
  const isHistoryLoaded = useAccountState((state) => state.isHistoryLoaded);
  const [loaded, setLoaded] = useState<{ id: string; shipment?: Shipment }>();

  useEffect(() => {
    let isCurrent = true;
    void account
      .loadShipment(id)
      .catch(() => undefined)
      .then((shipment) => {
        const result = { id, shipment };
        if (isCurrent) setLoaded((previous) => (isEqual(previous, result) ? previous : result));
      });
    return () => {
      isCurrent = false;
    };
  }, [account, id, summary]);

  const isLoading = loaded?.id !== id || (!summary && !isHistoryLoaded);
  return { shipment: isLoading ? undefined : loaded?.shipment, summary, isLoading };
}
