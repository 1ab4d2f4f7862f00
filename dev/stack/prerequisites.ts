import { existsSync } from 'node:fs';
import path from 'node:path';
import { findChromiumExecutable } from '../printing';
import { getDatabaseUrl, runStatement } from './database';
import { SERVER_DIRECTORY } from './paths';

const MIN_NODE_VERSION = 24;

function checkNodeVersion() {
  if (Number.parseInt(process.versions.node) < MIN_NODE_VERSION) {
    throw new Error(
      `Node ${MIN_NODE_VERSION} or later is required, and this is ${process.version}.`,
    );
  }
}

function checkServerPackages() {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    throw new Error("The server's packages are not installed. Run: npm ci --prefix server");
  }
}

async function checkDatabase() {
  const databaseUrl = getDatabaseUrl();
  await runStatement(databaseUrl, 'SELECT 1').catch((error: NodeJS.ErrnoException) => {
    const { host, pathname } = new URL(databaseUrl);
    throw new Error(
      `Cannot connect to PostgreSQL at ${host}${pathname} (${error.message || error.code}). ` +
        'Check that it is running, that the database exists and that DATABASE_URL is right.',
    );
  });
}

/** Returns one message for each thing that the development stack lacks. */
export async function findMissingPrerequisites(): Promise<string[]> {
  const checks = [checkNodeVersion, checkServerPackages, findChromiumExecutable, checkDatabase];
  const results = await Promise.allSettled(checks.map(async (check) => check()));
  return results.flatMap((result) => (result.status === 'rejected' ? [result.reason.message] : []));
}
