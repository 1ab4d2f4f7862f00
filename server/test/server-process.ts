import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import packageJson from '../package.json' with { type: 'json' };
import { testEnvironment } from './config.ts';

const PRODUCTION_ENTRY = new URL('../src/main.ts', import.meta.url);
/** The heap limits of `npm start`, which decide how much memory the server uses. */
const HEAP_FLAGS = packageJson.scripts.start.match(/--max-\S+/g) ?? [];
const POLL_INTERVAL_MS = 100;

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Starts a server on loopback, without load shedding, and waits until it answers. */
export async function startServerProcess(databaseUrl: string, entry = PRODUCTION_ENTRY) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, [...HEAP_FLAGS, fileURLToPath(entry)], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...testEnvironment,
      NODE_OPTIONS: process.env.NODE_OPTIONS,
      DATABASE_URL: databaseUrl,
      PORT: String(port),
      LOG_LEVEL: undefined,
    },
  });
  const exit = once(child, 'exit');

  while (!(await fetch(`${url}/health`).catch(() => undefined))) {
    if (child.exitCode !== null) throw new Error(`${entry} exited with code ${child.exitCode}`);
    await setTimeout(POLL_INTERVAL_MS);
  }

  async function kill(): Promise<void> {
    child.kill('SIGKILL');
    await exit;
  }
  return { url, pid: Number(child.pid), kill, [Symbol.asyncDispose]: kill };
}
