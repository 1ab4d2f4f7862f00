import type { Files, KeyValueStore } from '@/services';
import { downloadBytes } from '../download-bytes';

type WriteHook = {
  /** Runs before each write or deletion. Throw from it to simulate a full disk or a crash. */
  beforeWrite?: (key: string) => void;
};

export type MemoryKeyValueStore = KeyValueStore & WriteHook & { entries: Map<string, string> };
export type MemoryFiles = Files & WriteHook & { entries: Map<string, Uint8Array> };

export function createMemoryKeyValueStore(
  entries = new Map<string, string>(),
): MemoryKeyValueStore {
  const store: MemoryKeyValueStore = {
    entries,
    getItem: async (key) => entries.get(key) ?? null,
    getAllKeys: async () => [...entries.keys()],
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
    async setItem(key, value) {
      store.beforeWrite?.(key);
      entries.set(key, value);
    },
    async removeItem(key) {
      store.beforeWrite?.(key);
      entries.delete(key);
    },
    async multiRemove(keys) {
      for (const key of keys) await store.removeItem(key);
    },
  };
  return store;
}

export function createMemoryFiles(
  sendRequest: typeof fetch,
  entries = new Map<string, Uint8Array>(),
): MemoryFiles {
  const files: MemoryFiles = {
    entries,
    hasFile: async (path) => entries.has(path),
    async writeFile(path, bytes) {
      files.beforeWrite?.(path);
      entries.set(path, bytes);
    },
    async readFile(path) {
      const bytes = entries.get(path);
      if (!bytes) throw new Error(`No file at path ${path}`);
      return bytes;
    },
    async deletePath(path) {
      files.beforeWrite?.(path);
      for (const filePath of entries.keys()) {
        if (filePath === path || filePath.startsWith(`${path}/`)) entries.delete(filePath);
      }
    },
    async downloadFile(request) {
      await files.writeFile(request.path, await downloadBytes(sendRequest, request));
    },
  };
  return files;
}
