import { printToFileAsync } from 'expo-print';
import { PRINT_TIMEOUT_MS, createPrinter } from './printer';

const mockDeletedUris: string[] = [];

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({
    bytes: async () => Uint8Array.of(1, 2),
    delete: () => mockDeletedUris.push(uri),
  })),
}));

const printToFile = jest.mocked(printToFileAsync);

beforeEach(() => {
  jest.useFakeTimers();
  mockDeletedUris.length = 0;
  printToFile.mockReset().mockResolvedValue({ uri: 'file:///cache/1.pdf', numberOfPages: 1 });
});

test('prints on A4, whatever the system text size', async () => {
  await createPrinter().printHtml('<p>');
  expect(printToFile).toHaveBeenCalledWith({ html: '<p>', width: 595, height: 842, textZoom: 100 });
});

test('returns the bytes and deletes the cached file', async () => {
  expect(await createPrinter().printHtml('<p>')).toEqual(Uint8Array.of(1, 2));
  expect(mockDeletedUris).toEqual(['file:///cache/1.pdf']);
});

test('a job that hangs holds the next one back only until its timeout', async () => {
  printToFile.mockReturnValueOnce(new Promise(() => undefined));
  const printer = createPrinter();
  const results = Promise.allSettled([printer.printHtml('first'), printer.printHtml('second')]);
  await jest.advanceTimersByTimeAsync(PRINT_TIMEOUT_MS - 1);
  expect(printToFile).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);
  expect((await results).map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
