import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { ErrorBody } from '../schemas.ts';
import { searchStops } from './search-stops.ts';
import { StopQuery, StopSearchResult } from './schemas.ts';

export const stopRoutes: FastifyPluginAsyncTypebox = async (app) => {
  app.get(
    '/stops',
    {
      schema: {
        summary: 'Truck parking, restaurants and hotels near a point that are not closed at `eta`',
        querystring: StopQuery,
        response: { 200: StopSearchResult, 400: ErrorBody },
      },
    },
    ({ query }) => searchStops(app.pool, query),
  );
};
