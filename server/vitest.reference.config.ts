import { defineConfig } from 'vitest/config';

// These tests read the public files in REFERENCE_DATA_DIRECTORY.
export default defineConfig({
  test: { include: ['src/**/*.reference.test.ts'], testTimeout: 300_000, hookTimeout: 300_000 },
});
