import type { Pool } from 'pg';
import { createPool } from '../database/pool.ts';
import type { ProgressListener } from './open-source.ts';

type ImportCommand = {
  /** The arguments, as shown after "Usage:". */
  usage: string;
  /** Imports one source in one transaction and returns the line to print. */
  importSource(pool: Pool, source: string, onProgress: ProgressListener): Promise<string>;
};

function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  if (error instanceof AggregateError) return describeError(error.errors[0]);
  return error.cause ? `${error.message}: ${describeError(error.cause)}` : error.message;
}

/** Imports each command-line argument. Exits with 2 on wrong usage and 1 if any source fails. */
export async function runImportCommand({ usage, importSource }: ImportCommand): Promise<void> {
  const sources = process.argv.slice(2);
  const databaseUrl = process.env.DATABASE_URL;
  if (sources.length === 0 || sources.some((source) => source.startsWith('-')) || !databaseUrl) {
    console.error(`Usage: ${usage}\nDATABASE_URL must name a migrated database.`);
    process.exitCode = 2;
    return;
  }
  const pool = createPool(databaseUrl);
  for (const source of sources) {
    try {
      console.log(await importSource(pool, source, console.error));
    } catch (error) {
      console.error(`Cannot import ${source}: ${describeError(error)}\nIt changed nothing.`);
      process.exitCode = 1;
    }
  }
  await pool.end();
}
