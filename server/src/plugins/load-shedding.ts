import fastifyPlugin from 'fastify-plugin';
import { HttpError } from '../errors.ts';

const SAMPLE_INTERVAL_MS = 100;

/**
 * One stall, such as a pause of the virtual machine, is not an overload. @fastify/under-pressure
 * judges each sample alone, and so refuses requests after any stall.
 */
export const OVERLOAD_SAMPLE_COUNT = 3;

export const MAX_WAITING_QUERIES_PER_CONNECTION = 200;

const RETRY_AFTER_SECONDS = 10;

/** Answers 503 in the enclosing scope while the event loop or the pool's queue is far behind. */
export const loadShedding = fastifyPlugin(async (scope) => {
  const { maxEventLoopDelayMs, databasePoolSize } = scope.config;
  if (maxEventLoopDelayMs === 0) return;

  let slowSampleCount = 0;
  let timer: NodeJS.Timeout | undefined;
  // Sampling starts here because compiling the routes stalls the event loop repeatedly.
  scope.addHook('onListen', async () => {
    let sampledAt = performance.now();
    timer = setInterval(() => {
      const delayMs = performance.now() - sampledAt - SAMPLE_INTERVAL_MS;
      slowSampleCount = delayMs > maxEventLoopDelayMs ? slowSampleCount + 1 : 0;
      sampledAt = performance.now();
    }, SAMPLE_INTERVAL_MS).unref();
  });
  scope.addHook('onClose', async () => clearInterval(timer));

  scope.addHook('onRequest', (_request, reply, done) => {
    const isOverloaded =
      slowSampleCount >= OVERLOAD_SAMPLE_COUNT ||
      scope.pool.waitingCount >= databasePoolSize * MAX_WAITING_QUERIES_PER_CONNECTION;
    if (!isOverloaded) return done();
    reply.header('retry-after', RETRY_AFTER_SECONDS);
    done(new HttpError(503, 'overloaded', `Overloaded; retry in ${RETRY_AFTER_SECONDS} seconds`));
  });
});
