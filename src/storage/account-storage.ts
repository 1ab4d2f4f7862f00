import { parseJson } from '@/domain/json-schema';
import type { Services } from '@/services';

export const FORMAT_VERSION = 1;

export type TypeGuard<Value> = (value: unknown) => value is Value;

/** A write to the phone's storage failed, usually because the disk is full. */
export class StorageError extends Error {
  override name = 'StorageError';
}

export function getKeyPrefix(accountId: string): string {
  return `accounts/${accountId}/`;
}

/** One account's values and files. Values carry a format version and are validated on read. */
export function createAccountStorage(
  { keyValueStore, files }: Pick<Services, 'keyValueStore' | 'files'>,
  accountId: string,
) {
  const prefix = getKeyPrefix(accountId);
  const directory = `accounts/${accountId}`;
  /** The stored text of each unreadable value, by name. It is undefined if the read failed. */
  const unreadableTexts = new Map<string, string | undefined>();
  let hasWriteFailure = false;
  let isErased = false;

  function parseValue<Value>(text: string | null, isValue: TypeGuard<Value>): Value | undefined {
    if (text === null) return undefined;
    const { formatVersion, value } = Object(parseJson(text));
    const isValid = formatVersion === FORMAT_VERSION && value !== undefined && isValue(value);
    return isValid ? value : undefined;
  }

  function setValue(name: string, value: unknown) {
    const text = JSON.stringify({ formatVersion: FORMAT_VERSION, value });
    return keyValueStore.setItem(prefix + name, text);
  }

  async function runWrite(name: string, write: () => Promise<void>) {
    // A screen can still save while it unmounts, after its account was erased.
    if (isErased) return;
    try {
      await write();
    } catch (cause) {
      hasWriteFailure = true;
      throw new StorageError(`Could not write ${name}`, { cause });
    }
  }

  async function preserveUnreadableText(name: string) {
    const text = unreadableTexts.get(name);
    if (text !== undefined) await keyValueStore.setItem(`${prefix}unreadable/${name}`, text);
  }

  /** Returns the rest of each name that starts with `namePrefix`. */
  async function listNames(namePrefix = ''): Promise<string[]> {
    const start = prefix + namePrefix;
    const keys = await keyValueStore.getAllKeys();
    return keys.filter((key) => key.startsWith(start)).map((key) => key.slice(start.length));
  }

  return {
    listNames,
    hasWriteFailure: () => hasWriteFailure,
    isUnreadable: (name: string) => unreadableTexts.has(name),
    getUnreadableCount: () => unreadableTexts.size,

    /** Returns undefined for a value that is absent or invalid. */
    async readValue<Value>(name: string, isValue: TypeGuard<Value>) {
      const text = await keyValueStore.getItem(prefix + name).catch((error: unknown) => {
        unreadableTexts.set(name, undefined);
        throw error;
      });
      const value = parseValue(text, isValue);
      if (text !== null && value === undefined) unreadableTexts.set(name, text);
      else unreadableTexts.delete(name);
      return value;
    },

    /** An unreadable value is first copied to `unreadable/<name>`. */
    writeValue(name: string, value: unknown) {
      return runWrite(name, async () => {
        await preserveUnreadableText(name);
        await setValue(name, value);
        unreadableTexts.delete(name);
        hasWriteFailure = false;
      });
    },

    removeValue(name: string) {
      return runWrite(name, async () => {
        await preserveUnreadableText(name);
        await keyValueStore.removeItem(prefix + name);
        unreadableTexts.delete(name);
      });
    },

    /** Returns those of the cached values that are present and valid. */
    async readCachedValues<Value>(names: readonly string[], isValue: TypeGuard<Value>) {
      const pairs = await keyValueStore.multiGet(names.map((name) => prefix + name));
      return pairs.flatMap(([, text]) => {
        const value = parseValue(text, isValue);
        return value === undefined ? [] : [value];
      });
    },

    /** Never rejects, since a cached value can be rebuilt. */
    async writeCachedValue(name: string, value: unknown) {
      if (!isErased) await setValue(name, value).catch(() => undefined);
    },

    getFilePath: (name: string) => `${directory}/${name}`,

    writeFile(name: string, bytes: Uint8Array) {
      return runWrite(name, () => files.writeFile(`${directory}/${name}`, bytes));
    },

    async eraseAll() {
      isErased = true;
      await files.deletePath(directory);
      await keyValueStore.multiRemove((await listNames()).map((name) => prefix + name));
    },
  };
}

export type AccountStorage = ReturnType<typeof createAccountStorage>;
