import fastifyPlugin from 'fastify-plugin';
import { requireSession } from '../auth/sessions.ts';
import { ErrorBody } from '../schemas.ts';

/** Requires a session on every route of the enclosing scope, and says so in the OpenAPI file. */
export const signedInScope = fastifyPlugin(async (scope) => {
  scope.decorateRequest('session');
  scope.addHook('onRequest', requireSession);
  scope.addHook('onRoute', (route) => {
    route.schema = {
      ...route.schema,
      security: [{ bearerAuth: [] }],
      response: { ...(route.schema?.response as object), 401: ErrorBody },
    };
  });
});
