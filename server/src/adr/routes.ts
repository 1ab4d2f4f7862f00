import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';

export const adrRoutes: FastifyPluginAsyncTypebox = async () => {};
