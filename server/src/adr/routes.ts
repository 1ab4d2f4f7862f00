import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { FastifyPluginAsync } from 'fastify';
import { Type } from 'typebox';
import type { Queryable } from '../database/pool.ts';
import { createBundledTable } from '../shared-domain/adr-table/table.ts';
import { getImport, getImportRevision } from './queries.ts';
import { AdrTable } from './schemas.ts';
import { translateVariants } from './translate.ts';

type EncodedTable = { etag: string; json: Buffer; gzippedJson: Buffer };

const GZIP_ACCEPTED_PATTERN = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;

async function loadTable(database: Queryable): Promise<AdrTable> {
  const adrImport = await getImport(database);
  if (!adrImport) return createBundledTable();
  const { variants } = translateVariants(adrImport.variants, adrImport.spanishNames);
  return { edition: adrImport.edition, isBundled: false, variants };
}

async function encodeTable(table: AdrTable): Promise<EncodedTable> {
  const json = Buffer.from(JSON.stringify(table));
  const etag = `"${createHash('sha256').update(json).digest('base64url')}"`;
  return { etag, json, gzippedJson: await promisify(gzip)(json) };
}

export const adrRoutes: FastifyPluginAsync = async (app) => {
  let cache: { revision?: string; table: Promise<EncodedTable> } | undefined;

  /** Encodes the table once per import. Concurrent requests share that work. */
  async function getEncodedTable(): Promise<EncodedTable> {
    const revision = await getImportRevision(app.pool);
    if (!cache || cache.revision !== revision) {
      const table = loadTable(app.pool).then(encodeTable);
      cache = { revision, table };
      table.catch(() => (cache = undefined));
    }
    return cache.table;
  }

  app.get(
    '/adr',
    { schema: { response: { 200: AdrTable, 304: Type.Null() } } },
    async (request, reply) => {
      const { etag, json, gzippedJson } = await getEncodedTable();
      // The tag is weak because both encodings share it.
      reply.headers({
        etag: `W/${etag}`,
        'cache-control': 'private, no-cache',
        vary: 'accept-encoding',
      });
      if (request.headers['if-none-match']?.includes(etag)) return reply.code(304).send();
      reply.type('application/json; charset=utf-8');
      return GZIP_ACCEPTED_PATTERN.test(request.headers['accept-encoding'] ?? '')
        ? reply.header('content-encoding', 'gzip').send(gzippedJson)
        : reply.send(json);
    },
  );
};
