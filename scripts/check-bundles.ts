import { globSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '@dev/stack/paths';
import { runQuietly } from '@dev/stack/run-command';

const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 7_000_000;
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|e2e|bench|scripts)\/|^\/server\/(?!src\/shared-domain\/)|^\/src\/.*\.test\.tsx?$/;
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/bundles');

function findProblems(platform: string): string[] {
  const [bundlePath] = globSync(path.join(OUTPUT_DIRECTORY, `_expo/static/js/${platform}/*.hbc`));
  if (!bundlePath) return [`${platform}: the export wrote no bytecode`];
  const { size } = statSync(bundlePath);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode, ${sources.length} modules`);

  const problems = sources
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map((source) => `contains ${source}`);
  // The pattern above would pass anything if the source map's paths changed form.
  if (!sources.includes('/src/Root.tsx')) problems.push('the source map lacks /src/Root.tsx');
  if (size > MAX_BYTECODE_BYTES) problems.push(`${size} bytes exceed ${MAX_BYTECODE_BYTES}`);
  return problems.map((problem) => `${platform}: ${problem}`);
}

const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
runQuietly(
  'expo',
  ['export', ...platformOptions, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  { API_URL: 'https://arriero.example' },
);

const problems = PLATFORMS.flatMap(findProblems);
if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exitCode = 1;
}
