import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';

export const verificationRoutes: FastifyPluginAsyncTypebox = async () => {};
