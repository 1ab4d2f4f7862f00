import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';

export const postalRoutes: FastifyPluginAsyncTypebox = async () => {};
