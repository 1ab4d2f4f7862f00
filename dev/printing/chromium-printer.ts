import { chromium, type Browser, type Page } from '@playwright/test';
import { Mutex } from 'async-mutex';
import type { Printer } from '@/services';
import { findChromiumExecutable } from './find-chromium';

export type ChromiumPrinter = Printer & { close(): Promise<void> };

/** Stands in for expo-print: A4, no margins, one job at a time. Chromium starts on the first job. */
export function createChromiumPrinter(): ChromiumPrinter {
  const mutex = new Mutex();
  let browser: Browser | undefined;
  let page: Page | undefined;

  return {
    printHtml: (html) =>
      mutex.runExclusive(async () => {
        browser ??= await chromium.launch({ executablePath: findChromiumExecutable() });
        page ??= await browser.newPage({ javaScriptEnabled: false, offline: true });
        await page.setContent(html);
        // pdf-lib checks `instanceof Uint8Array`, which a Buffer fails inside Jest's sandbox.
        return new Uint8Array(await page.pdf({ format: 'A4' }));
      }),
    close: () =>
      mutex.runExclusive(async () => {
        await browser?.close();
        browser = page = undefined;
      }),
  };
}
