import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { Type } from 'typebox';
import { ErrorBody, RequiredText } from '../schemas.ts';
import { findNearestTown, searchTowns } from './queries.ts';
import { Latitude, Longitude, TownCandidate } from './schemas.ts';

export const postalRoutes: FastifyPluginAsyncTypebox = async (app) => {
  app.get(
    '/postal',
    {
      schema: {
        summary:
          'Towns whose name is or starts with `town`: exact matches first, then by population',
        querystring: Type.Object({
          town: RequiredText,
          country: Type.Optional(Type.String({ pattern: '^[A-Za-z]{2}$', default: 'ES' })),
        }),
        response: { 200: Type.Object({ candidates: Type.Array(TownCandidate) }), 400: ErrorBody },
      },
    },
    async ({ query: { town, country = 'ES' } }) => ({
      candidates: await searchTowns(app.pool, country.toUpperCase(), town),
    }),
  );

  app.get(
    '/postal/nearest',
    {
      schema: {
        summary: 'The town that a position is most likely in',
        querystring: Type.Object({ lat: Latitude, lng: Longitude }),
        response: { 200: Type.Object({ candidate: Type.Optional(TownCandidate) }), 400: ErrorBody },
      },
    },
    async ({ query }) => ({ candidate: await findNearestTown(app.pool, query) }),
  );
};
