import * as NativePasskeys from 'react-native-passkeys';
import type { Passkeys } from '@/services';

/** Android rejects with the message "UserCancelled", iOS with a UserCancelledException. */
function isCancellation(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return /user[ _]?cancelled/i.test(`${'code' in error ? error.code : ''} ${error.message}`);
}

async function toCredentialJson(request: Promise<object | null>): Promise<object | null> {
  try {
    const credential = await request;
    if (!credential) return null;
    // The native records hold null where WebAuthn JSON omits a field.
    const json = JSON.stringify(credential, (_key, value: unknown) => value ?? undefined);
    return { clientExtensionResults: {}, ...JSON.parse(json) };
  } catch (error) {
    if (isCancellation(error)) return null;
    throw error;
  }
}

export const passkeys: Passkeys = {
  isSupported: NativePasskeys.isSupported,
  createCredential: (options: Parameters<typeof NativePasskeys.create>[0]) =>
    toCredentialJson(NativePasskeys.create(options)),
  getCredential: (options: Parameters<typeof NativePasskeys.get>[0]) =>
    toCredentialJson(NativePasskeys.get(options)),
};
