import type { Pool } from 'pg';
import { loadDatabaseUrl } from '../config.ts';
import { createPool } from '../database/pool.ts';
import { runCommand } from '../run-command.ts';
import type { ProgressListener } from './open-source.ts';

type ImportCommand = {
  /** The arguments, as shown after "Usage:". */
  usage: string;
  /** Imports one source in one transaction and returns the line to print. */
  importSource(pool: Pool, source: string, onProgress: ProgressListener): Promise<string>;
};

/** Imports each command-line argument. Exits with 2 on wrong usage and 1 at the first failure. */
export async function runImportCommand({ usage, importSource }: ImportCommand): Promise<void> {
  const sources = process.argv.slice(2);
  if (sources.length === 0 || sources.some((source) => source.startsWith('-'))) {
    console.error(`Usage: ${usage}`);
    process.exitCode = 2;
    return;
  }
  await runCommand(async () => {
    const pool = createPool(loadDatabaseUrl());
    for (const source of sources) {
      try {
        console.log(await importSource(pool, source, console.error));
      } catch (cause) {
        throw new Error(`Cannot import ${source}`, { cause });
      }
    }
    await pool.end();
  });
}
