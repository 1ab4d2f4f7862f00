import { files } from './files';

const mockEntries = new Map<string, Uint8Array>();
const mockDisk = { isFull: false };

jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));
// Like the native class: a write can stop halfway, and a move changes the uri of its receiver.
jest.mock('expo-file-system', () => ({
  Paths: { document: 'document', cache: 'cache' },
  File: class {
    uri: string;
    parentDirectory = { create: jest.fn() };
    constructor(...segments: string[]) {
      this.uri = segments.join('/');
    }
    get exists() {
      return mockEntries.has(this.uri);
    }
    delete() {
      mockEntries.delete(this.uri);
    }
    async write(bytes: Uint8Array) {
      mockEntries.set(this.uri, mockDisk.isFull ? bytes.slice(0, 1) : bytes);
      if (mockDisk.isFull) throw new Error('No space left on device');
    }
    async move({ uri }: { uri: string }) {
      mockEntries.set(uri, mockEntries.get(this.uri) as Uint8Array);
      this.delete();
      this.uri = uri;
    }
  },
}));

beforeEach(() => {
  mockEntries.clear();
  mockDisk.isFull = false;
});

test('a write leaves only the file, in the document directory', async () => {
  await files.writeFile('pdfs/a.pdf', Uint8Array.of(1, 2));
  expect([...mockEntries]).toEqual([['document/pdfs/a.pdf', Uint8Array.of(1, 2)]]);
});

test('a write that stops halfway keeps the previous file and leaves no partial one', async () => {
  await files.writeFile('pdfs/a.pdf', Uint8Array.of(1, 2));
  mockDisk.isFull = true;
  await expect(files.writeFile('pdfs/a.pdf', Uint8Array.of(3, 4))).rejects.toThrow('No space');
  expect([...mockEntries]).toEqual([['document/pdfs/a.pdf', Uint8Array.of(1, 2)]]);
});
