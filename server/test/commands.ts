import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

/** Starts a file under src/ with `environment` as its only settings. */
export function spawnEntryPoint(path: string, environment: NodeJS.ProcessEnv, args: string[] = []) {
  return spawn(process.execPath, [join(import.meta.dirname, '../src', path), ...args], {
    env: environment,
  });
}

export async function runEntryPoint(...parameters: Parameters<typeof spawnEntryPoint>) {
  const child = spawnEntryPoint(...parameters);
  const [stdout, stderr] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  return { exitCode: child.exitCode, stdout, stderr };
}
