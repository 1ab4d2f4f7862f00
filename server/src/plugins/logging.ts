import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

type SerializedError = { type: string; message: string; stack: string; [key: string]: unknown };

/** Error messages quote their input: PostgreSQL's its values, SMTP's the recipient. */
function redactValues(message: string): string {
  return message.replace(/".*"|\S+@\S+|[\w-]{22,}/gs, '[redacted]');
}

/** Copies a fixed set of properties, since others, such as pg's `detail`, hold row values. */
function serializeError(error: Error & { code?: string; constraint?: string }): SerializedError {
  const frames = error.stack?.split('\n').filter((line) => line.startsWith('    at ')) ?? [];
  return {
    type: error.name,
    code: error.code,
    constraint: error.constraint,
    message: redactValues(error.message ?? ''),
    stack: frames.join('\n'),
    cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}

/** Logs the route's pattern and not the URL, which can hold a token, a town or a position. */
function serializeRequest(request: FastifyRequest) {
  return { method: request.method, route: request.routeOptions?.url };
}

export const logSerializers = {
  err: (error: Error | undefined) => (error && serializeError(error)) as SerializedError,
  req: serializeRequest,
};

/** Logs failures only. The overridden lines would otherwise hold the URL or a raw message. */
export class FailureLogController extends LogController {
  constructor() {
    super({ disableRequestLogging: true });
  }

  override streamError(error: Error, request: FastifyRequest): void {
    request.log.warn({ req: request, err: error }, 'response stream failed');
  }

  override headersAlreadySent(_error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    reply.log.warn({ req: request }, 'reply was already sent');
  }
}
