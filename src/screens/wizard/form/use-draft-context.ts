import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';
import { useAccountState } from '@/contexts/account';
import { useAdrTable } from '@/contexts/adr-table';
import { useServices } from '@/contexts/services';
import { useLanguage } from '@/contexts/settings';
import type { DraftContext } from '@/domain/draft/types';

/** A return to the foreground renders again, which reads the clock again. */
export function useDraftContext(): DraftContext {
  const { clock } = useServices();
  const adrTable = useAdrTable();
  const fleet = useAccountState((state) => state.fleet);
  const language = useLanguage();
  const [, refreshContext] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => refreshContext());
    return () => subscription.remove();
  }, []);

  return { adrTable, fleet, language, now: clock.getNow(), timeZone: clock.getTimeZone() };
}
