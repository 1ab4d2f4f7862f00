import * as indexedDb from 'idb-keyval';
import type { Files, KeyValueStore } from '@/services';
import { downloadBytes } from '../download-bytes';

export function createKeyValueStore(name: string): KeyValueStore {
  const store = indexedDb.createStore(name, 'entries');
  return {
    getItem: async (key) => (await indexedDb.get<string>(key, store)) ?? null,
    setItem: (key, value) => indexedDb.set(key, value, store),
    removeItem: (key) => indexedDb.del(key, store),
    getAllKeys: () => indexedDb.keys<string>(store),
    async multiGet(keys) {
      const values = await indexedDb.getMany<string | undefined>([...keys], store);
      return keys.map((key, index) => [key, values[index] ?? null]);
    },
    multiRemove: (keys) => indexedDb.delMany([...keys], store),
  };
}

export function createFiles(sendRequest: typeof fetch): Files {
  const store = indexedDb.createStore('files', 'entries');
  const files: Files = {
    hasFile: async (path) => (await indexedDb.get(path, store)) !== undefined,
    writeFile: (path, bytes) => indexedDb.set(path, bytes, store),
    async readFile(path) {
      const bytes = await indexedDb.get<Uint8Array>(path, store);
      if (!bytes) throw new Error(`No file at path ${path}`);
      return bytes;
    },
    async deletePath(path) {
      const allPaths = await indexedDb.keys<string>(store);
      const childPaths = allPaths.filter((filePath) => filePath.startsWith(`${path}/`));
      await indexedDb.delMany([path, ...childPaths], store);
    },
    async downloadFile(request) {
      await files.writeFile(request.path, await downloadBytes(sendRequest, request));
    },
  };
  return files;
}
