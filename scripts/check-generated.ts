import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '@dev/stack/paths';
import { runQuietly } from '@dev/stack/run-command';

const GENERATED_PATHS = ['server/openapi.json', 'src/api/schema.generated.ts'];

function readGeneratedFiles(): string[] {
  return GENERATED_PATHS.map((filePath) =>
    readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8'),
  );
}

const previousContents = readGeneratedFiles();
runQuietly('npm', ['run', 'generate:api']);
const contents = readGeneratedFiles();
const stalePaths = GENERATED_PATHS.filter(
  (_, index) => contents[index] !== previousContents[index],
);

if (stalePaths.length > 0) {
  console.error(`Out of date, and now regenerated: ${stalePaths.join(', ')}. Commit the result.`);
  process.exitCode = 1;
}
