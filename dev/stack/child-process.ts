import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { isUrlResponding, waitUntil } from './wait-until';

const START_TIMEOUT_MS = 240_000;

type ChildOptions = {
  name: string;
  /** The script and its arguments, for Node. */
  nodeArguments: string[];
  cwd: string;
  /** Added to this process's environment. */
  env?: Record<string, string>;
  /** Answers 200 once the process is ready. */
  readinessUrl: string;
};

/** Starts a Node process, which `disposer` stops, and prefixes its output with `name`. */
export async function startChildProcess(
  disposer: AsyncDisposableStack,
  { name, nodeArguments, cwd, env, readinessUrl }: ChildOptions,
) {
  const child = spawn(process.execPath, nodeArguments, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  // Covers an exit that skips `disposer`, such as an uncaught error.
  process.once('exit', () => child.kill());
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => line && console.log(`[${name}] ${line}`));
  }

  let hasExited = false;
  const exit = once(child, 'exit').then(([exitCode, signal]) => {
    hasExited = true;
    return new Error(`The ${name} process exited with ${exitCode ?? signal}`);
  });
  disposer.defer(async () => {
    child.kill();
    await exit;
  });

  await waitUntil(readinessUrl, () => hasExited || isUrlResponding(readinessUrl), START_TIMEOUT_MS);
  if (hasExited) throw await exit;
  return { exit };
}
