import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';
import { useAccountState } from '@/contexts/account';
import { useServices } from '@/contexts/services';
import { useLanguage } from '@/contexts/settings';
import type { DraftContext } from '@/domain/draft/types';

/** `refreshContext` renders again, which reads the clock again. So does a return to the foreground. */
export function useDraftContext(): { context: DraftContext; refreshContext(): void } {
  const { clock } = useServices();
  const fleet = useAccountState((state) => state.fleet);
  const language = useLanguage();
  const [, refreshContext] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => refreshContext());
    return () => subscription.remove();
  }, []);

  return {
    context: { fleet, language, now: clock.getNow(), timeZone: clock.getTimeZone() },
    refreshContext,
  };
}
