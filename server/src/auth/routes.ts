import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';

export const signInRoutes: FastifyPluginAsyncTypebox = async () => {};

export const sessionRoutes: FastifyPluginAsyncTypebox = async () => {};
