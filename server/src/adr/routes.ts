import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Type } from 'typebox';
import { AdrTable } from './schemas.ts';

export const adrRoutes: FastifyPluginAsyncTypebox = async (app) => {
  app.get('/adr', { schema: { response: { 200: AdrTable, 304: Type.Null() } } }, async () => ({
    edition: '2025',
    isBundled: true,
    variants: [],
  }));
};
