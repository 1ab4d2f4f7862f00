import { once } from 'node:events';
import path from 'node:path';
import express from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import type { Printer } from '@/services';
import { PREVIEW_PATHS } from '../preview/paths';

type PreviewServerOptions = {
  port: number;
  apiUrl: string;
  printer: Printer;
  /** A running Metro, or the directory of an exported preview. */
  bundle: { metroUrl: string; hasHotReload: boolean } | { directory: string };
};

/**
 * Serves the preview, the API and the printer from one loopback origin, so that the API needs no
 * CORS, which a phone app does not use.
 */
export async function startPreviewServer({ port, apiUrl, printer, bundle }: PreviewServerOptions) {
  const app = express();
  app.use(PREVIEW_PATHS.api, createProxyMiddleware({ target: apiUrl }));

  app.use(
    PREVIEW_PATHS.pdfJs,
    express.static(path.dirname(require.resolve('pdfjs-dist/package.json'))),
  );
  // Another origin cannot post JSON without a CORS preflight, which this server does not answer.
  app.post(PREVIEW_PATHS.print, express.json({ limit: '20mb' }), async (request, response) => {
    const html: unknown = request.body?.html;
    if (typeof html === 'string') response.type('pdf').send(await printer.printHtml(html));
    else response.status(400).send('The body must be JSON with a string "html"');
  });

  if ('metroUrl' in bundle) {
    app.use(createProxyMiddleware({ target: bundle.metroUrl, ws: bundle.hasHotReload }));
  } else {
    app.use(express.static(bundle.directory));
    app.use((_request, response) => response.sendFile('index.html', { root: bundle.directory }));
  }

  const server = app.listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    // WebAuthn accepts the name localhost and no IP address.
    url: `http://localhost:${port}`,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
