import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';

export const fleetRoutes: FastifyPluginAsyncTypebox = async () => {};
