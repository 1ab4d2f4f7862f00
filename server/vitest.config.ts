import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    exclude: ['**/node_modules/**', '**/*.reference.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
