import { CryptoDigestAlgorithm, digest, getRandomValues, randomUUID } from 'expo-crypto';
import type { Crypto } from '@/services';
import { formatHex } from './format-hex';

export const crypto: Crypto = {
  createUuid: randomUUID,
  // expo-crypto's getRandomBytes can fall back to Math.random in a development build.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  hashSha256: async (bytes) =>
    formatHex(await digest(CryptoDigestAlgorithm.SHA256, new Uint8Array(bytes))),
};
