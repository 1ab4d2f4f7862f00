import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getDatabaseUrl } from '@dev/stack/database';
import { EXPO_CLI_PATH, runQuietly } from '@dev/stack/run-command';

/** Playwright's global setup. It bundles the preview once, unless a running Metro is named. */
export default async function exportPreview() {
  getDatabaseUrl();
  if (process.env.PREVIEW_METRO_URL) return undefined;

  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'arriero-preview-'));
  console.log('Bundling the preview');
  const options = ['--platform', 'web', '--no-minify', '--output-dir', outputDirectory];
  runQuietly(process.execPath, [EXPO_CLI_PATH, 'export', ...options, 'dev/preview']);
  process.env.PREVIEW_DIRECTORY = outputDirectory;
  return () => rm(outputDirectory, { recursive: true });
}
