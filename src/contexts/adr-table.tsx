import { useQuery, useQueryClient } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';
import type { ApiClient } from '@/api/client';
import { getBundledTable, indexTable, type AdrTable, type AdrTableData } from '@/domain/adr/table';
import type { Files } from '@/services';
import { useServices } from './services';
import { useApi } from './session';

/** A file, because the table has about 1 MB. The name holds the format's version. */
const TABLE_PATH = 'adr/table-v1.json';
const STORED_TABLE_KEY = ['adrTable', 'stored'];
const REFRESH_INTERVAL_MS = millisecondsInDay;

type StoredTable = { etag: string | null; table: AdrTable };

function toStoredTable(etag: string | null, data: AdrTableData): StoredTable {
  if (!data.edition || !(data.variants.length > 0)) throw new Error('The ADR table is empty');
  return { etag, table: indexTable(data) };
}

async function readStoredTable(files: Files): Promise<StoredTable | null> {
  try {
    const { etag, table } = JSON.parse(new TextDecoder().decode(await files.readFile(TABLE_PATH)));
    return toStoredTable(etag, table);
  } catch {
    // An absent or unreadable file is downloaded again.
    return null;
  }
}

/** Returns null if the server's table still has `etag`. */
async function downloadTable(api: ApiClient, etag?: string | null): Promise<StoredTable | null> {
  const { data, response } = await api.GET('/adr', { headers: { 'If-None-Match': etag } });
  if (response.status === 304) return null;
  if (!data) throw new Error(`GET /adr answered with status ${response.status}`);
  return toStoredTable(response.headers.get('ETag'), data);
}

/**
 * Returns the imported table once this phone has it, and the bundled table until then. The first
 * caller reads the stored copy and checks the server for a newer one.
 */
export function useAdrTable(): AdrTable {
  const { files } = useServices();
  const api = useApi();
  const queryClient = useQueryClient();

  const { data: stored } = useQuery({
    queryKey: STORED_TABLE_KEY,
    queryFn: () => readStoredTable(files),
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
  });

  useQuery({
    queryKey: ['adrTable', 'refresh'],
    async queryFn() {
      const downloaded = await downloadTable(api, stored?.etag);
      if (downloaded) {
        queryClient.setQueryData(STORED_TABLE_KEY, downloaded);
        await files.writeFile(TABLE_PATH, new TextEncoder().encode(JSON.stringify(downloaded)));
      }
      return null;
    },
    enabled: stored !== undefined,
    staleTime: REFRESH_INTERVAL_MS,
    gcTime: Infinity,
    retry: false,
    notifyOnChangeProps: [],
  });

  return stored && !stored.table.isBundled ? stored.table : getBundledTable();
}
