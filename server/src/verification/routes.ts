import { readFile } from 'node:fs/promises';
import rateLimit from '@fastify/rate-limit';
import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import type { FastifyReply } from 'fastify';
import { formatPdfFileName } from '../shared-domain/documents.ts';
import { CONTENT_SECURITY_POLICY } from './layout.ts';
import { getLanguage, prefersJson, type PublicRequest } from './negotiation.ts';
import { renderDocumentPage, renderFailurePage, type LookupFailure } from './page.ts';
import { findControlDocument, findPublicSummary } from './queries.ts';
import { getControlDocumentSchema, getVerificationSchema } from './route-schemas.ts';

export const MAX_FAILED_LOOKUPS_PER_MINUTE = 60;

const HTML_TYPE = 'text/html; charset=utf-8';
const JSON_TYPE = 'application/json; charset=utf-8';
const FONT_MODULE = '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';

/** no-cache makes a client revalidate, so that it never shows a superseded version. */
const PUBLIC_HEADERS = {
  'cache-control': 'private, no-cache',
  'content-security-policy': CONTENT_SECURITY_POLICY,
  'x-robots-tag': 'noindex',
  vary: 'Accept, Accept-Language',
};

const FAILURE_BODIES = {
  404: { code: 'not_found', message: 'No document has this token. It may not be uploaded yet' },
  410: { code: 'expired', message: "The document's retention period has ended" },
  429: { code: 'too_many_attempts', message: 'Too many look-ups of unknown tokens' },
};

function sendFailure(request: PublicRequest, reply: FastifyReply, statusCode: 404 | 410 | 429) {
  reply.code(statusCode).header('cache-control', 'no-store');
  if (prefersJson(request)) return reply.type(JSON_TYPE).send(FAILURE_BODIES[statusCode]);
  const failure: LookupFailure = statusCode === 410 ? 'expired' : 'notFound';
  return reply.type(HTML_TYPE).send(renderFailurePage(failure, getLanguage(request)));
}

function sendPdf(reply: FastifyReply, fileName: string, content: Buffer | null) {
  if (!content) return reply.code(304).send();
  reply.header('content-disposition', `attachment; filename="${fileName}"`);
  return reply.type('application/pdf').send(content);
}

export const verificationRoutes: FastifyPluginAsyncTypebox = async (app) => {
  // The counters are in memory: in PostgreSQL, each failed look-up would cost a write.
  await app.register(rateLimit, { global: false });
  const countFailedLookup = app.createRateLimit({
    max: MAX_FAILED_LOOKUPS_PER_MINUTE,
    timeWindow: '1 minute',
  });

  async function sendNotFound(request: PublicRequest, reply: FastifyReply) {
    const limit = await countFailedLookup(request);
    if (limit.isAllowed || !limit.isExceeded) return sendFailure(request, reply, 404);
    return sendFailure(request, reply.header('retry-after', limit.ttlInSeconds), 429);
  }

  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(PUBLIC_HEADERS);
    done();
  });

  app.get('/deca/:token', { schema: getControlDocumentSchema }, async (request, reply) => {
    const ifNoneMatch = request.headers['if-none-match'] ?? '';
    const document = await findControlDocument(app.pool, request.params.token, ifNoneMatch);
    if (!document) return sendNotFound(request, reply);
    if (document.isExpired) return sendFailure(request, reply, 410);
    reply.header('etag', document.etag);
    return sendPdf(
      reply,
      formatPdfFileName({ kind: 'control', number: document.number }),
      document.content,
    );
  });

  app.get('/verify/:token', { schema: getVerificationSchema }, async (request, reply) => {
    const { token } = request.params;
    const document = await findPublicSummary(app.pool, token);
    if (!document) return sendNotFound(request, reply);
    if (document.isExpired) return sendFailure(request, reply, 410);
    if (prefersJson(request)) {
      const { number, status, versions } = document.summary;
      return reply.type(JSON_TYPE).send({ number, status, version: versions.length });
    }
    const page = renderDocumentPage(document.summary, token, getLanguage(request));
    return reply.type(HTML_TYPE).send(page);
  });

  const font = await readFile(new URL(import.meta.resolve(FONT_MODULE)));
  app.get('/verify/inter.woff2', { schema: { hide: true } }, (_request, reply) =>
    reply.type('font/woff2').header('cache-control', 'public, max-age=2592000').send(font),
  );
};
