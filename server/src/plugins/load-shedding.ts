import underPressure from '@fastify/under-pressure';
import fastifyPlugin from 'fastify-plugin';
import { HttpError } from '../errors.ts';

/** The mean delay is taken over this long, so that one slow request does not trip the limit. */
const SAMPLE_INTERVAL_MS = 5000;

class OverloadError extends HttpError {
  constructor() {
    super(503, 'overloaded', 'The server is overloaded; retry after the Retry-After seconds');
  }
}

export const loadShedding = fastifyPlugin(async (scope) => {
  await scope.register(underPressure, {
    maxEventLoopDelay: scope.config.maxEventLoopDelayMs,
    sampleInterval: SAMPLE_INTERVAL_MS,
    customError: OverloadError,
  });
});
