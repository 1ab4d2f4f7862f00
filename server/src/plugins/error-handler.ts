import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { HttpError } from '../errors.ts';

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  if (error instanceof HttpError) {
    return reply
      .code(error.statusCode)
      .send({ code: error.code, message: error.message, ...error.details });
  }
  if (error.statusCode && error.statusCode < 500) {
    return reply.code(error.statusCode).send({ code: 'invalid_request', message: error.message });
  }
  request.log.error(error);
  return reply.code(500).send({ code: 'internal_error', message: 'Internal server error' });
}
