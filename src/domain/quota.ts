import type { Plan } from './types';

export const FREE_SHIPMENT_COUNT = 10;
const OFFLINE_GRACE_COUNT = 1;

type Usage = { plan: Plan; usedCount: number; isServerReachable: boolean };

/** Offline, the user cannot buy a plan, so one issue past the quota is allowed. */
export function canIssueShipment({ plan, usedCount, isServerReachable }: Usage): boolean {
  const graceCount = isServerReachable ? 0 : OFFLINE_GRACE_COUNT;
  return plan === 'paid' || usedCount < FREE_SHIPMENT_COUNT + graceCount;
}
