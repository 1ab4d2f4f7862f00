import { useAccountState } from '@/contexts/account';

export function useNeedsProfile(): boolean {
  // Until the first download ends, a missing carrier may still be on the server.
  return useAccountState((state) => !state.fleet.carrier && !state.isRestoring);
}
