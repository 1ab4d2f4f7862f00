import { useEffect, useMemo, useState } from 'react';
import type { IssuedShipment } from '@/domain/types';
import { useAccount } from './account';

const RECENT_SHIPMENT_COUNT = 200;

/** The source of suggestions, starting with `original`. If the read fails there are no others. */
export function useRecentShipments(original?: IssuedShipment): IssuedShipment[] {
  const account = useAccount();
  const [shipments, setShipments] = useState<IssuedShipment[]>([]);
  useEffect(() => {
    account.loadRecentShipments(RECENT_SHIPMENT_COUNT).then(setShipments, () => undefined);
  }, [account]);
  return useMemo(() => (original ? [original, ...shipments] : shipments), [original, shipments]);
}
