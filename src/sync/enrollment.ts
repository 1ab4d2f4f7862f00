import { createSyncApi } from '@/api/sync-api';
import { getMissingBlocks } from '@/domain/numbering';
import { createAccountStorage } from '@/storage/account-storage';
import type { AccountMetadata } from '@/storage/formats';
import { readMetadata, writeMetadata } from '@/storage/metadata-store';
import { getToday, type SyncServices } from './replica';

export function getDeviceIdKey(accountId: string): string {
  return `device-id.${accountId}`;
}

/**
 * Number blocks belong to a device id that is in both secure storage and the account's data. A
 * backup restored on another phone lacks the first, and a reinstalled app on iOS the second. Either
 * could repeat a number, so it takes a new id.
 */
async function resolveDevice(
  { secureStore, crypto }: SyncServices,
  accountId: string,
  metadata: AccountMetadata | undefined,
): Promise<Pick<AccountMetadata, 'deviceId' | 'numberBlocks'>> {
  const storedDeviceId = await secureStore.getItem(getDeviceIdKey(accountId));
  if (metadata && metadata.deviceId === storedDeviceId) return metadata;
  const deviceId = crypto.createUuid();
  await secureStore.setItem(getDeviceIdKey(accountId), deviceId);
  return { deviceId, numberBlocks: [] };
}

/** Stores what issuing offline needs: the profile and a number block. Returns the account id. */
export async function enrollDevice(services: SyncServices, token: string): Promise<string> {
  const api = createSyncApi({ services, getToken: () => token });
  const { accountId, email, plan, publicUrl, freeUsed } = await api.getProfile();
  const storage = createAccountStorage(services, accountId);
  const storedMetadata = await readMetadata(storage);
  const { deviceId, numberBlocks } = await resolveDevice(services, accountId, storedMetadata);
  const metadata: AccountMetadata = {
    ...(storedMetadata ?? { freeUsed, cursor: '', isRestored: false, phoneDefaults: {} }),
    email,
    plan,
    publicUrl,
    deviceId,
    numberBlocks,
  };
  // The device id is stored first, so that a repeated sign-in asks for the same block.
  await writeMetadata(storage, metadata);

  const numberingState = { deviceId, blocks: numberBlocks, usedNumbers: [] };
  const requests = getMissingBlocks(numberingState, getToday(services));
  const newBlocks = await Promise.all(requests.map(api.reserveNumberBlock));
  await writeMetadata(storage, { ...metadata, numberBlocks: [...numberBlocks, ...newBlocks] });
  return accountId;
}
