import { localized, type Localized } from '@savings-rate/domain/common/locale';
import { Refusal } from '@savings-rate/domain/common/refusal';
import type { FastifyHttpOptions, FastifyInstance, RawServerDefault } from 'fastify';
import { sql } from 'kysely';
import type { Platform } from '../platform';

export const MAX_BODY_BYTES = 256 * 1024;

export const CONNECTION_LIMITS = {
  // Long enough for the largest statement file on a slow line.
  requestTimeout: 300_000,
  connectionTimeout: 120_000,
  http: { headersTimeout: 15_000, connectionsCheckingInterval: 5000 },
} satisfies FastifyHttpOptions<RawServerDefault>;

export const SLOWEST_BODY_MS = 20_000;

/** Drops a request whose body trickles in. Only a signed-in user's file may take longer. */
export function dropSlowRequests(app: FastifyInstance): void {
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

function durationOf(seconds: number): Localized {
  const minutes = Math.ceil(seconds / 60);
  const [count, en, fr] =
    seconds < 60
      ? [seconds, 'second', 'seconde']
      : minutes < 120
        ? [minutes, 'minute', 'minute']
        : [Math.ceil(minutes / 60), 'hour', 'heure'];
  const plural = count > 1 ? 's' : '';
  return localized(`${count} ${en}${plural}`, `${count}\u00a0${fr}${plural}`);
}

/** A refusal that passes. It says how long the wait is, in its message and in `Retry-After`. */
export class TryLater extends Refusal {
  constructor(
    code: string,
    cause: Localized,
    readonly seconds: number,
  ) {
    const wait = durationOf(seconds);
    const english = `${cause.en} Try again in ${wait.en}.`;
    super(code, localized(english, `${cause['fr-CA']} Réessayez dans ${wait['fr-CA']}.`), 429);
  }
}

/** Counts one attempt, across all servers on the database, and refuses those past the allowance. */
export async function countAttempt({ db, vault, clock }: Platform, allowance: Allowance): Promise<void> {
  const now = clock();
  const windowEnd = now + allowance.windowMs;
  const isOver = sql`rate_limits.expires_at <= ${now}`;
  // Left by a clock that ran ahead.
  const endsTooLate = sql`rate_limits.expires_at > excluded.expires_at`;
  const counted = await db
    .insertInto('rate_limits')
    .values({ key_hash: vault.hash('limit', allowance.key), count: 1, expires_at: windowEnd })
    .onConflict((conflict) =>
      conflict.column('key_hash').doUpdateSet({
        count: sql`case when ${isOver} then 1 else rate_limits.count + 1 end`,
        expires_at: sql`case when ${isOver} or ${endsTooLate}
          then excluded.expires_at else rate_limits.expires_at end`,
      }),
    )
    .returning(['count', 'expires_at'])
    .executeTakeFirstOrThrow();
  if (counted.count <= allowance.most) return;
  const cause = localized('Too many attempts.', 'Trop de tentatives.');
  throw new TryLater('too_many_attempts', cause, Math.ceil((counted.expires_at - now) / 1000));
}
