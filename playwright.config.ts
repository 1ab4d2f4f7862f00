import { defineConfig } from '@playwright/test';
import { findChromiumExecutable } from './dev/printing/find-chromium';
import { VARIANTS, type Variant } from './e2e/support/variants';

// Workers inherit it, so that concurrent runs never share an output directory.
process.env.PLAYWRIGHT_RUN_ID ??= String(process.pid);

export default defineConfig<{ variant: Variant }>({
  globalSetup: './e2e/support/export-preview.ts',
  outputDir: `build/test-results/${process.env.PLAYWRIGHT_RUN_ID}`,
  // Each worker runs a browser, a server and a printer.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromiumExecutable() },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    timezoneId: 'Europe/Madrid',
    contextOptions: { reducedMotion: 'reduce' },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    ...Object.entries(VARIANTS).map(([name, variant]) => ({
      name,
      testDir: 'e2e/screenshots',
      testMatch: '*.ts',
      use: { variant, deviceScaleFactor: 2 },
    })),
  ],
});
