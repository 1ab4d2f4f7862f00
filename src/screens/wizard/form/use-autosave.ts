import debounce from 'lodash/debounce';
import isEqual from 'lodash/isEqual';
import { useEffect, useMemo, useRef, useState } from 'react';
import { AppState } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useAccount } from '@/contexts/account';
import { toStorableDraft } from '@/domain/draft/stored-text';
import type { DraftShipment } from '@/domain/types';

export const SAVE_DELAY_MS = 500;

export type SaveStatus = 'untouched' | 'pending' | 'saved' | 'failed';
type Write = { draft: DraftShipment; status: SaveStatus };

/** Saves `draft` whenever it differs from the last write, starting from its first value. */
export function useAutosave(draft: DraftShipment, isStored: boolean) {
  const account = useAccount();
  const [settledWrite, setSettledWrite] = useState<Write>({
    draft,
    status: isStored ? 'saved' : 'untouched',
  });
  const lastWrite = useRef<{ draft?: DraftShipment; result: Promise<SaveStatus> }>({
    draft,
    result: Promise.resolve(settledWrite.status),
  });

  const saveDraft = useLatestCallback(async (): Promise<SaveStatus> => {
    if (!isEqual(lastWrite.current.draft, draft)) {
      const result = account.saveDraft(toStorableDraft(draft)).then(
        (): SaveStatus => 'saved',
        (): SaveStatus => 'failed',
      );
      lastWrite.current = { draft, result };
    }
    const write = lastWrite.current;
    const status = await write.result;
    // Without its draft, the next call repeats a failed write.
    if (status === 'failed') write.draft = undefined;
    if (write === lastWrite.current) setSettledWrite({ draft, status });
    return status;
  });

  const saveLater = useMemo(() => debounce(saveDraft, SAVE_DELAY_MS), [saveDraft]);
  useEffect(() => void saveLater(), [draft, saveLater]);
  useEffect(() => void saveLater.flush(), [draft.draftStep, saveLater]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') void saveDraft();
    });
    return () => {
      subscription.remove();
      void saveLater.flush();
    };
  }, [saveDraft, saveLater]);

  const isSettled = settledWrite.draft === draft || settledWrite.status === 'failed';
  const saveStatus: SaveStatus = isSettled ? settledWrite.status : 'pending';
  return { saveStatus, saveDraft };
}
