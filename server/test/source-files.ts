import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { downloadZip } from 'client-zip';
import { onTestFinished } from 'vitest';

type Content = string | Uint8Array;

/** Writes a file that is deleted after the current test, and returns its path. */
export async function writeSourceFile(fileName: string, content: Content): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'arriero-test-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const path = join(directory, fileName);
  await writeFile(path, content);
  return path;
}

export async function createZip(files: Record<string, Content>): Promise<Buffer> {
  const entries = Object.entries(files).map(([name, input]) => ({ name, input }));
  return Buffer.from(await downloadZip(entries).arrayBuffer());
}

/** Serves files by path on loopback until the current test ends, and returns the base URL. */
export async function serveFiles(files: Record<string, Content>): Promise<string> {
  const server = createServer(({ url = '' }, response) => {
    response.writeHead(url in files ? 200 : 404).end(files[url]);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server[Symbol.asyncDispose]());
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
