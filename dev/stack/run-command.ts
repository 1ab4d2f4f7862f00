import { spawnSync, type SpawnSyncOptions } from 'node:child_process';
import { ROOT_DIRECTORY } from './paths';

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

type CommandOptions = Pick<SpawnSyncOptions, 'cwd' | 'stdio'> & { env?: Record<string, string> };

/** Runs a command to its end and returns its exit code. `env` adds to this process's environment. */
export function runCommand(
  command: string,
  commandArguments: string[],
  { env, ...options }: CommandOptions = {},
): number {
  const { status, error } = spawnSync(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    env: { ...process.env, ...env },
    ...options,
  });
  if (error) throw error;
  return status ?? 1;
}

/** Shows only the command's errors, and throws unless it succeeds. */
export function runQuietly(
  command: string,
  commandArguments: string[],
  env?: CommandOptions['env'],
): void {
  const exitCode = runCommand(command, commandArguments, {
    env,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  if (exitCode !== 0)
    throw new Error(`${command} ${commandArguments.join(' ')} exited with ${exitCode}`);
}
