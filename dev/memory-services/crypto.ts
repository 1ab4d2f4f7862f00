import type { Crypto } from '@/services';

/** The same `seed` gives the same sequence of ids and random bytes. */
export function createMemoryCrypto(seed = String(Math.random())): Crypto {
  // Not an import, because the dev entries bundle the memory server, whose default this is.
  const { createHash } = process.getBuiltinModule('node:crypto');
  let drawCount = 0;

  function drawBytes(byteCount: number): Buffer {
    drawCount += 1;
    const hash = createHash('shake128', { outputLength: byteCount });
    return hash.update(`${seed}:${drawCount}`).digest();
  }

  return {
    getRandomBytes: (byteCount) => Uint8Array.from(drawBytes(byteCount)),
    createUuid: () =>
      drawBytes(15)
        .toString('hex')
        .replace(/(.{8})(.{4})(.{3})(.{3})(.{12})/, '$1-$2-4$3-8$4-$5'),
    hashSha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
  };
}
