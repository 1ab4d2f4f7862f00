import { useMutation } from '@tanstack/react-query';
import debounce from 'lodash/debounce';
import { useEffect, useRef, useState } from 'react';
import { useAccountState } from '@/contexts/account';
import { useServices } from '@/contexts/services';
import { useSession } from '@/contexts/session';
import { useLanguage } from '@/contexts/settings';
import { getKeyPrefix } from '@/storage/account-storage';
import type { DateRange } from './export-ranges';

/** An export can take minutes, so only a download that stops advancing times out. */
export const STALL_TIMEOUT_MS = 60_000;

export function useExport() {
  const { files, sharing } = useServices();
  const { createDownloadRequest } = useSession();
  const language = useLanguage();
  // In the account's directory, so that deleting the account erases it.
  const path = useAccountState((state) => `${getKeyPrefix(state.accountId)}export.zip`);
  const [byteCount, setByteCount] = useState(0);
  const download = useRef<AbortController>(null);

  const mutation = useMutation({
    async mutationFn({ from, to }: DateRange) {
      const controller = new AbortController();
      download.current = controller;
      const restartStallTimer = debounce(() => controller.abort(), STALL_TIMEOUT_MS);
      restartStallTimer();
      setByteCount(0);
      await files
        .downloadFile({
          ...createDownloadRequest('/me/export', { from, to, language }),
          path,
          signal: controller.signal,
          onProgress(downloadedByteCount) {
            restartStallTimer();
            setByteCount(downloadedByteCount);
          },
        })
        .finally(restartStallTimer.cancel);
      const fileName = `Arriero ${from} ${to}.zip`;
      await sharing.shareFile({ path, fileName, mimeType: 'application/zip' });
    },
  });

  useEffect(() => () => download.current?.abort(), []);

  function cancelExport() {
    download.current?.abort();
    mutation.reset();
  }

  return {
    startExport: mutation.mutate,
    cancelExport,
    isExporting: mutation.isPending,
    hasFailed: mutation.isError,
    byteCount,
  };
}
