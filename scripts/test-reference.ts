import { statSync } from 'node:fs';
import path from 'node:path';
import { SERVER_DIRECTORY } from '@dev/stack/paths';
import { runCommand } from '@dev/stack/run-command';

const [directoryArgument, ...testFilters] = process.argv.slice(2);
// npm runs a script in the package's directory, and INIT_CWD is where the user typed the command.
const dataDirectory = path.resolve(process.env.INIT_CWD ?? '', directoryArgument ?? '');

if (!directoryArgument) {
  console.error('Usage: npm run test:reference -- <dataDirectory>');
  process.exitCode = 2;
} else if (!statSync(dataDirectory, { throwIfNoEntry: false })?.isDirectory()) {
  console.error(`dataDirectory "${dataDirectory}" is not a directory`);
  process.exitCode = 2;
} else {
  process.exitCode = runCommand('npm', ['run', 'test:reference', '--', ...testFilters], {
    cwd: SERVER_DIRECTORY,
    env: { REFERENCE_DATA_DIRECTORY: dataDirectory },
  });
}
