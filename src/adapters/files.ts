import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { Files } from '@/services';

export function getDocumentFile(path: string): File {
  return new File(Paths.document, path);
}

/** Neither platform writes atomically, but both rename atomically within the app's container. */
async function createAtomically(path: string, fillFile: (file: File) => Promise<unknown>) {
  const temporaryName = `${randomUUID()}.partial`;
  const temporaryFile = new File(Paths.cache, temporaryName);
  try {
    await fillFile(temporaryFile);
    const destination = getDocumentFile(path);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await temporaryFile.move(destination, { overwrite: true });
  } catch (error) {
    // `move` changes the uri of its receiver, so the name is resolved again.
    const partialFile = new File(Paths.cache, temporaryName);
    if (partialFile.exists) partialFile.delete();
    throw error;
  }
}

export const files: Files = {
  writeFile: (path, bytes) => createAtomically(path, (file) => file.write(bytes)),
  readFile: (path) => getDocumentFile(path).bytes(),
  hasFile: async (path) => getDocumentFile(path).exists,
  async deletePath(path) {
    // `exists` is false for an entry of the other kind.
    const entries = [getDocumentFile(path), new Directory(Paths.document, path)];
    entries.find((entry) => entry.exists)?.delete();
  },
  downloadFile: ({ url, headers, path, signal, onProgress }) =>
    createAtomically(path, (file) =>
      File.downloadFileAsync(url, file, {
        headers,
        signal,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      }),
    ),
};
