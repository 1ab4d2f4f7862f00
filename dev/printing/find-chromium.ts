import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const MACOS_EXECUTABLE_PATH = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

/** Returns CHROMIUM_PATH, or else the first Chromium or Chrome executable on PATH. */
export function findChromiumExecutable(
  environment: Record<string, string | undefined> = process.env,
): string {
  const { CHROMIUM_PATH: configuredPath, PATH: searchPath = '' } = environment;
  if (configuredPath) {
    if (existsSync(configuredPath)) return configuredPath;
    throw new Error(`CHROMIUM_PATH is "${configuredPath}", which does not exist.`);
  }

  const directories = searchPath.split(path.delimiter);
  const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  )
    .concat(MACOS_EXECUTABLE_PATH)
    .find((candidatePath) => existsSync(candidatePath));
  if (executablePath) return executablePath;
  throw new Error(
    `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`,
  );
}
