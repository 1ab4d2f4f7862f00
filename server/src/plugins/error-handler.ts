import type {
  FastifyError,
  FastifyReply,
  FastifyRequest,
  FastifySchemaValidationError,
} from 'fastify';
import { HttpError } from '../errors.ts';

const CODES_BY_STATUS: Record<number, string> = {
  413: 'payload_too_large',
  415: 'unsupported_media_type',
};

function getFieldPath({ instancePath, params }: FastifySchemaValidationError): string[] {
  const property = params.missingProperty ?? params.additionalProperty ?? params.tag;
  return [...instancePath.split('/').slice(1), ...(typeof property === 'string' ? [property] : [])];
}

function describeProblem({ keyword, message }: FastifySchemaValidationError): string {
  if (keyword === 'required') return 'is required';
  if (keyword === 'additionalProperties') return 'is not a known field';
  if (keyword === 'discriminator') return 'is not one of the allowed values';
  if (keyword === 'pattern') return 'has an invalid format';
  return message ?? 'is invalid';
}

/** A union reports a problem for each member. The deepest is that of the member that was meant. */
function convertValidationError(problems: FastifySchemaValidationError[], part: string): HttpError {
  const problem = problems.reduce((deepest, candidate) =>
    getFieldPath(candidate).length > getFieldPath(deepest).length ? candidate : deepest,
  );
  const field = getFieldPath(problem).join('.') || part;
  return new HttpError(400, 'invalid_request', `${field} ${describeProblem(problem)}`, { field });
}

function convertError(error: FastifyError, request: FastifyRequest): HttpError {
  if (error instanceof HttpError) return error;
  if (error.validation?.length) {
    return convertValidationError(error.validation, error.validationContext ?? 'body');
  }
  const { statusCode = 500 } = error;
  if (statusCode >= 500) {
    return new HttpError(500, 'internal_error', 'Internal server error', {}, error);
  }
  const message =
    statusCode === 413 ? `body exceeds ${request.routeOptions.bodyLimit} bytes` : error.message;
  return new HttpError(statusCode, CODES_BY_STATUS[statusCode] ?? 'invalid_request', message, {
    field: error.code?.startsWith('FST_ERR_CTP') ? 'body' : undefined,
  });
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { statusCode, code, message, details, cause } = convertError(error, request);
  request.log[cause && statusCode >= 500 ? 'error' : 'info'](
    { req: request, statusCode, code, err: cause },
    'request failed',
  );
  if (statusCode === 401) reply.header('www-authenticate', 'Bearer');
  reply
    .code(statusCode)
    .type('application/json; charset=utf-8')
    .send({ code, message, ...details });
}

export function handleUnknownRoute(): never {
  throw new HttpError(404, 'not_found', 'No route matches this method and path');
}
