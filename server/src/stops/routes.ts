import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';

export const stopRoutes: FastifyPluginAsyncTypebox = async () => {};
