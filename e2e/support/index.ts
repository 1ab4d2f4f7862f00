import { test as base, expect } from '@playwright/test';
import type { TFunction } from 'i18next';
import { createTranslator } from '@/lang';
import { captureScreenshot, type CaptureOptions } from './capture';
import { attachApp, type App } from './app';
import { startStack, type Stack } from './stack';
import { VARIANTS, type Variant } from './variants';

export { expect };
export { createEmail, type App } from './app';
export { drawSignature } from './gestures';
export { decodeQrCodeFromImage, decodeQrCodeFromPdf, extractPdfText } from './pdf';

type Fixtures = {
  variant: Variant;
  t: TFunction;
  /** The app in `page`. */
  app: App;
  /** Opens another phone, with storage of its own. */
  createApp(): Promise<App>;
  capture(name: string, options?: CaptureOptions): Promise<void>;
};

export const test = base.extend<Fixtures, { stack: Stack }>({
  stack: [
    async ({}, use) => {
      const disposer = new AsyncDisposableStack();
      try {
        await use(await startStack(disposer));
      } finally {
        await disposer.disposeAsync();
      }
    },
    { scope: 'worker', timeout: 300_000 },
  ],
  variant: [VARIANTS['light-en'], { option: true }],
  baseURL: ({ stack }, use) => use(stack.previewUrl),
  viewport: ({ variant }, use) => use(variant.viewport),
  colorScheme: ({ variant }, use) => use(variant.colorScheme),
  locale: ({ variant }, use) => use(variant.language === 'es' ? 'es-ES' : 'en-GB'),
  t: ({ variant }, use) => use(createTranslator(variant.language).t),

  async app({ page, stack, variant, t }, use) {
    const app = await attachApp({ page, stack, variant, t });
    await use(app);
    expect(app.uncaughtErrors).toEqual([]);
  },

  async createApp({ browser, stack, variant, t }, use) {
    const apps: App[] = [];
    await use(async () => {
      const app = await attachApp({ page: await browser.newPage(), stack, variant, t });
      apps.push(app);
      return app;
    });
    await Promise.all(apps.map(({ page }) => page.close()));
    expect(apps.flatMap(({ uncaughtErrors }) => uncaughtErrors)).toEqual([]);
  },

  capture: ({ page }, use, testInfo) =>
    use((name, options) => captureScreenshot(page, testInfo, name, options)),
});
