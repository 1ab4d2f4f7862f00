import { parseJson } from '@/domain/json-schema';
import type { SecureStore } from '@/services';

const DELETION_REQUEST_KEY = 'deletion-request';

/** A `DELETE /me` whose outcome this phone does not know yet. */
export type DeletionRequest = { accountId: string; email: string };

export function createDeletionRequestStore(secureStore: SecureStore) {
  return {
    async readRequest(): Promise<Partial<DeletionRequest>> {
      return Object(parseJson((await secureStore.getItem(DELETION_REQUEST_KEY)) ?? ''));
    },
    writeRequest: (request: DeletionRequest) =>
      secureStore.setItem(DELETION_REQUEST_KEY, JSON.stringify(request)),
    removeRequest: () => secureStore.removeItem(DELETION_REQUEST_KEY),
  };
}
