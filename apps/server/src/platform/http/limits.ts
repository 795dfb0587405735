import { refusal } from '@savings-rate/domain/common/refusal';
import type { FastifyHttpOptions, RawServerDefault } from 'fastify';
import { sql } from 'kysely';
import type { Services } from '../../services';
import type { App } from './app';

export const MAX_BODY_BYTES = 256 * 1024;

export const CONNECTION_LIMITS = {
  // Long enough for the largest statement file on a slow line.
  requestTimeout: 300_000,
  connectionTimeout: 120_000,
  http: { headersTimeout: 15_000, connectionsCheckingInterval: 5000 },
} satisfies FastifyHttpOptions<RawServerDefault>;

export const SLOWEST_BODY_MS = 20_000;

/** Drops a request whose body trickles in. Only a signed-in user's file may take longer. */
export function dropSlowRequests(app: App): void {
  app.addHook('onRequest', ({ raw, headers, routeOptions }, reply, done) => {
    const isUpload =
      routeOptions.config.access === 'ticket' && headers['content-type']?.startsWith('multipart/');
    const hasBody = Number(headers['content-length']) > 0 || 'transfer-encoding' in headers;
    if (hasBody && !isUpload) {
      const timer = setTimeout(() => raw.complete || raw.destroy(), SLOWEST_BODY_MS);
      reply.raw.once('close', () => clearTimeout(timer));
    }
    done();
  });
}

export const MINUTE_MS = 60_000;

export interface Allowance {
  /** What is counted, and for whom. Only its keyed hash is stored. */
  key: string;
  most: number;
  windowMs: number;
}

/** Counts one attempt, across all servers on the database, and refuses those past the allowance. */
export async function countAttempt({ db, vault, clock }: Services, allowance: Allowance): Promise<void> {
  const now = clock();
  const windowEnd = now + allowance.windowMs;
  const isOver = sql`rate_limits.expires_at <= ${now}`;
  const { count } = await db
    .insertInto('rate_limits')
    .values({ key_hash: vault.hash('limit', allowance.key), count: 1, expires_at: windowEnd })
    .onConflict((conflict) =>
      conflict.column('key_hash').doUpdateSet({
        count: sql`case when ${isOver} then 1 else rate_limits.count + 1 end`,
        expires_at: sql`case when ${isOver} then excluded.expires_at else rate_limits.expires_at end`,
      }),
    )
    .returning('count')
    .executeTakeFirstOrThrow();
  if (count <= allowance.most) return;
  throw refusal(
    'too_many_attempts',
    'Too many attempts. Wait a little and try again.',
    'Trop de tentatives. Attendez un peu, puis réessayez.',
    429,
  );
}
