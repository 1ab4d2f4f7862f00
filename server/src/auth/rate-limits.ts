import type { FastifyInstance, FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { queryRow } from '../database/pool.ts';
import { HttpError } from '../errors.ts';
import { createKeyedHash } from './keyed-hash.ts';

type RateLimit = { name: string; subject: string; maxCount: number; window: '1 hour' | '1 day' };

/** Bounds a slow guessing attack that stays under the hourly limit. */
const DAILY_TO_HOURLY_CODE_RATIO = 3;

async function consumeRateLimit(app: FastifyInstance, limit: RateLimit): Promise<void> {
  const { requestCount } = await queryRow<{ requestCount: number }>(
    app.pool,
    `INSERT INTO auth_rate_limits AS stored (key_hash, expires_at) VALUES ($1, now() + $2::interval)
     ON CONFLICT (key_hash) DO UPDATE SET
       request_count = CASE WHEN stored.expires_at > now() THEN stored.request_count + 1 ELSE 1 END,
       expires_at = CASE WHEN stored.expires_at > now() THEN stored.expires_at
                         ELSE excluded.expires_at END
     RETURNING request_count AS "requestCount"`,
    [createKeyedHash(app.config.authSecret, limit.name, limit.window, limit.subject), limit.window],
  );
  if (requestCount > limit.maxCount) {
    throw new HttpError(
      429,
      'too_many_attempts',
      `The limit of ${limit.maxCount} ${limit.name} in ${limit.window} is exceeded`,
    );
  }
}

/** One IPv6 subscriber controls a whole /64 prefix, so it counts as one client. */
function getClientNetwork(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address.toByteArray().slice(0, 8).join('.');
}

export async function limitCodeRequests(request: FastifyRequest, email: string): Promise<void> {
  const app = request.server;
  const { codesPerIp, codesPerAddress } = app.config.hourlyLimits;
  await consumeRateLimit(app, {
    name: 'codes per IP',
    subject: getClientNetwork(request.ip),
    maxCount: codesPerIp,
    window: '1 hour',
  });
  const addressLimit = { name: 'codes per address', subject: email };
  await consumeRateLimit(app, { ...addressLimit, maxCount: codesPerAddress, window: '1 hour' });
  await consumeRateLimit(app, {
    ...addressLimit,
    maxCount: codesPerAddress * DAILY_TO_HOURLY_CODE_RATIO,
    window: '1 day',
  });
}

export async function limitSignInRequests(request: FastifyRequest): Promise<void> {
  await consumeRateLimit(request.server, {
    name: 'sign-in requests per IP',
    subject: getClientNetwork(request.ip),
    maxCount: request.server.config.hourlyLimits.signInsPerIp,
    window: '1 hour',
  });
}
