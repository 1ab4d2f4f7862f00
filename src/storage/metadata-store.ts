import isEqual from 'lodash/isEqual';
import type { AccountStorage } from './account-storage';
import { isAccountMetadata, type AccountMetadata } from './formats';

const METADATA_NAME = 'metadata';

export function readMetadata(storage: AccountStorage) {
  return storage.readValue(METADATA_NAME, isAccountMetadata);
}

export function writeMetadata(storage: AccountStorage, metadata: AccountMetadata) {
  return storage.writeValue(METADATA_NAME, metadata);
}

export function createMetadataStore(storage: AccountStorage, storedMetadata: AccountMetadata) {
  let metadata = storedMetadata;
  return {
    getValues: () => metadata,

    async updateValues(changes: Partial<AccountMetadata>) {
      const updatedMetadata = { ...metadata, ...changes };
      if (isEqual(updatedMetadata, metadata)) return;
      await writeMetadata(storage, updatedMetadata);
      metadata = updatedMetadata;
    },
  };
}
