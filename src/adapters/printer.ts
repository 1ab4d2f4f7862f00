import { Mutex } from 'async-mutex';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import type { Printer } from '@/services';
import { withTimeout } from './with-timeout';

// The default is US Letter, and Android would apply the system's text size.
const A4_OPTIONS = { width: 595, height: 842, textZoom: 100 };

// expo-print never settles when the web view's process dies, which would block the queue.
export const PRINT_TIMEOUT_MS = 60_000;

async function printToBytes(html: string): Promise<Uint8Array> {
  const { uri } = await printToFileAsync({ html, ...A4_OPTIONS });
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
}

/** Prints one job at a time, because concurrent expo-print calls are reported to hang. */
export function createPrinter(): Printer {
  const mutex = new Mutex();
  return {
    printHtml: (html) =>
      mutex.runExclusive(() => withTimeout(printToBytes(html), 'printHtml', PRINT_TIMEOUT_MS)),
  };
}
