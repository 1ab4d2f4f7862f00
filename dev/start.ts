import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import getPort from 'get-port';
import type { Printer } from '@/services';
import { createChromiumPrinter } from './printing';
import { samples } from './samples';
import { copyWithNewIds, sampleFleet, seedAccount, shiftDatesToToday } from './seed';
import { signInThroughApi, startApiServer } from './stack/api-server';
import { startChildProcess } from './stack/child-process';
import { getDatabaseUrl } from './stack/database';
import { startInbox, type Inbox } from './stack/inbox';
import { ROOT_DIRECTORY } from './stack/paths';
import { findMissingPrerequisites } from './stack/prerequisites';
import { startPreviewServer } from './stack/preview-server';
import { EXPO_CLI_PATH } from './stack/run-command';

const DEV_EMAIL = 'marta@example.com';

function getLanHost(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal);
  return process.env.LAN_HOST || (lanAddress?.address ?? '127.0.0.1');
}

/** A configured port must be free. A default one gives way to any free port. */
async function choosePort(settingName: string, defaultPort: number): Promise<number> {
  const setting = process.env[settingName];
  if (!setting) return getPort({ port: defaultPort });
  const port = Number(setting);
  if (Number.isInteger(port) && port > 0 && port < 65_536 && (await getPort({ port })) === port) {
    return port;
  }
  throw new Error(`${settingName} is "${setting}", which is not a free port`);
}

async function seedDevAccount(apiUrl: string, inbox: Inbox, printer: Printer) {
  const { syncApi } = await signInThroughApi(apiUrl, inbox, DEV_EMAIL);
  if ((await syncApi.getChanges('')).changes.length > 0) return;
  console.log(`Seeding ${DEV_EMAIL}`);
  const shipments = Object.values(samples).map(copyWithNewIds);
  // Dated yesterday, so that no seeded event is later than one that a developer adds.
  const yesterday = new Date(Date.now() - 86_400_000);
  await seedAccount(
    syncApi,
    shiftDatesToToday({ fleet: sampleFleet, shipments }, yesterday),
    printer,
  );
}

function startMetro(
  disposer: AsyncDisposableStack,
  {
    name,
    port,
    options,
    env,
  }: { name: string; port: number; options: string[]; env?: Record<string, string> },
) {
  return startChildProcess(disposer, {
    name,
    nodeArguments: [EXPO_CLI_PATH, 'start', `dev/${name}`, '--port', String(port), ...options],
    cwd: ROOT_DIRECTORY,
    env,
    readinessUrl: `http://localhost:${port}/status`,
  });
}

/** Resolves when everything is up, to the promises of the child processes' exits. */
async function startServices(disposer: AsyncDisposableStack): Promise<Promise<Error>[]> {
  const lanHost = getLanHost();
  const port = await choosePort('PORT', 3000);
  const previewPort = await choosePort('PREVIEW_PORT', 8080);
  const inboxPort = await choosePort('INBOX_PORT', 1080);
  const phoneMetroPort = await choosePort('METRO_PORT', 8081);
  const previewMetroPort = await getPort();
  const apiUrl = `http://127.0.0.1:${port}`;
  const publicUrl = `http://${lanHost}:${port}`;

  const inbox = await startInbox({ smtpPort: await getPort(), webPort: inboxPort });
  disposer.defer(inbox.stop);
  const printer = createChromiumPrinter();
  disposer.defer(printer.close);
  const bundle = { metroUrl: `http://localhost:${previewMetroPort}`, hasHotReload: true };
  const preview = await startPreviewServer({ port: previewPort, apiUrl, printer, bundle });
  disposer.defer(preview.stop);

  const children = await Promise.all([
    startApiServer(disposer, {
      databaseUrl: getDatabaseUrl(),
      host: lanHost === '127.0.0.1' ? lanHost : '0.0.0.0',
      port,
      publicUrl,
      previewUrl: preview.url,
      inbox,
      // Each start signs in to the dev account.
      settings: { CODE_LIMIT_PER_ADDRESS: '1000' },
    }),
    startMetro(disposer, { name: 'preview', port: previewMetroPort, options: ['--localhost'] }),
    startMetro(disposer, {
      name: 'phone',
      port: phoneMetroPort,
      options: ['--dev-client', '--scheme', 'arriero'],
      env: { API_URL: publicUrl, REACT_NATIVE_PACKAGER_HOSTNAME: lanHost },
    }),
  ]);
  await seedDevAccount(apiUrl, inbox, printer);

  console.log(`
Arriero is running. Ctrl+C stops it.

  Browser preview  ${preview.url}
  Mail inbox       http://127.0.0.1:${inboxPort}
  API              ${publicUrl}
  Phone            http://${lanHost}:${phoneMetroPort} (enter it in the development build)

Sign in as ${DEV_EMAIL} for sample shipments, or with any other address for an empty account.
The code arrives in the inbox.
`);
  return children.map(({ exit }) => exit);
}

async function runUntilInterrupted() {
  const problems = await findMissingPrerequisites();
  if (problems.length > 0) throw new Error(problems.join('\n'));

  const disposer = new AsyncDisposableStack();
  const interruption = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  const childExit = startServices(disposer).then((exits) => Promise.race(exits));
  try {
    const outcome = await Promise.race([interruption, childExit]);
    if (outcome instanceof Error) throw outcome;
  } finally {
    await disposer.disposeAsync();
  }
}

runUntilInterrupted().then(
  () => process.exit(0),
  (error: Error) => {
    console.error(error.message);
    process.exit(1);
  },
);
