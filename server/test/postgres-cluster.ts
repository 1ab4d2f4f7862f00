import { execFile } from 'node:child_process';
import { globSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import { findFreePort } from './server-process.ts';

const NOBODY_ID = 65534;

/** Creates and starts a PostgreSQL cluster in a temporary directory, for a test that crashes it. */
export async function startPostgresCluster() {
  const directory = await mkdtemp(join(tmpdir(), 'arriero-postgres-'));
  const port = await findFreePort();
  // PostgreSQL refuses to run as root.
  const owner = process.getuid?.() === 0 ? { uid: NOBODY_ID, gid: NOBODY_ID } : undefined;
  if (owner) await chown(directory, owner.uid, owner.gid);
  // Debian keeps the server's programs out of PATH.
  const PATH = [process.env.PATH, ...globSync('/usr/lib/postgresql/*/bin')].join(delimiter);
  const env = { PATH, LC_ALL: 'C', PGDATA: join(directory, 'data'), PGPORT: String(port) };

  async function runProgram(program: string, ...args: string[]): Promise<void> {
    await promisify(execFile)(program, args, { ...owner, env, cwd: directory });
  }

  const startArguments = ['--log=log', '--options=-h 127.0.0.1 -c unix_socket_directories='];
  await runProgram('initdb', '--username=arriero', '--auth=trust', '--encoding=UTF8', '--no-sync');
  await runProgram('pg_ctl', 'start', ...startArguments);

  return {
    url: `postgres://arriero@127.0.0.1:${port}/postgres`,
    /** Stops without a checkpoint, so that the start runs crash recovery. */
    crashAndRestart: () => runProgram('pg_ctl', 'restart', '--mode=immediate', ...startArguments),
    async remove() {
      await runProgram('pg_ctl', 'stop', '--mode=immediate');
      await rm(directory, { recursive: true });
    },
  };
}
