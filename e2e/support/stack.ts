import getPort from 'get-port';
// renderDocuments loads it with import(), for which Playwright does not resolve the @/ alias.
import '@/documents/print-document';
import { createChromiumPrinter } from '@dev/printing';
import { startApiServer } from '@dev/stack/api-server';
import { runStatement } from '@dev/stack/database';
import { startInbox } from '@dev/stack/inbox';
import { startPreviewServer } from '@dev/stack/preview-server';
import { createTestDatabase } from './database';

function getBundle() {
  const { PREVIEW_METRO_URL: metroUrl, PREVIEW_DIRECTORY: directory = '' } = process.env;
  return metroUrl ? { metroUrl, hasHotReload: false } : { directory };
}

/** Starts the real server on a database of its own, with an inbox, a printer and the preview. */
export async function startStack(disposer: AsyncDisposableStack) {
  const inbox = disposer.adopt(await startInbox({ smtpPort: await getPort() }), ({ stop }) =>
    stop(),
  );
  const printer = disposer.adopt(createChromiumPrinter(), ({ close }) => close());

  const port = await getPort();
  const apiUrl = `http://127.0.0.1:${port}`;
  const { url: previewUrl } = disposer.adopt(
    await startPreviewServer({ port: await getPort(), apiUrl, printer, bundle: getBundle() }),
    ({ stop }) => stop(),
  );

  const serverOptions = { host: '127.0.0.1', port, publicUrl: apiUrl, previewUrl, inbox };
  const database = await createTestDatabase(async (databaseUrl) => {
    const serverDisposer = new AsyncDisposableStack();
    await startApiServer(serverDisposer, { ...serverOptions, databaseUrl }).finally(() =>
      serverDisposer.disposeAsync(),
    );
  });
  disposer.defer(database.drop);
  await startApiServer(disposer, { ...serverOptions, databaseUrl: database.url });

  return {
    apiUrl,
    previewUrl,
    inbox,
    printer,
    databaseUrl: database.url,
    runSql: (statement: string, values?: unknown[]) =>
      runStatement(database.url, statement, values),
  };
}

export type Stack = Awaited<ReturnType<typeof startStack>>;
