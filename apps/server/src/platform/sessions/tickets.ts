import { refusal } from '@savings-rate/domain/common/refusal';
import type { Db } from '../db/schema';
import { deleteDocumentsAbout, Documents, type OwnedDocument } from '../db/documents';
import { MINUTE_MS } from '../http/limits';
import { newToken } from '../ids';
import type { Platform } from '../platform';
import { findSession, sessionHash } from './sessions';

export const TICKET_MS = 30 * MINUTE_MS;
const ABOUT_TICKETS = 'tickets';

/** What the link page was opened for. */
export interface LinkTicket {
  /** To reconnect this link. */
  linkId?: string;
  /** To add a file to this account. */
  accountId?: string;
  theme?: 'light' | 'dark';
}

function tickets(platform: Platform): Documents<{ session: string; purpose: LinkTicket }> {
  return new Documents(platform, 'session ticket');
}

/** A short-lived secret that lets the link page act for one sign-in, on its own routes only. */
export async function issueTicket(
  platform: Platform,
  { userId, bearerToken }: { userId: string; bearerToken: string },
  purpose: LinkTicket,
): Promise<string> {
  const ticket = newToken();
  const value = { session: sessionHash(platform, bearerToken), purpose };
  const options = { aboutId: ABOUT_TICKETS, expiresAt: platform.clock() + TICKET_MS };
  await tickets(platform).save(platform.db, userId, ticket, value, options);
  return ticket;
}

export async function redeemTicket(platform: Platform, ticket: string): Promise<OwnedDocument<LinkTicket>> {
  const found = await tickets(platform).find(ticket);
  if (found && (await findSession(platform, found.value.session))) {
    return { userId: found.userId, value: found.value.purpose };
  }
  throw refusal(
    'ticket_expired',
    'This page has expired. Close it and choose Link again.',
    'Cette page a expiré. Fermez-la, puis choisissez Lier de nouveau.',
    410,
  );
}

export function revokeTickets(db: Db, userId: string): Promise<void> {
  return deleteDocumentsAbout(db, userId, [ABOUT_TICKETS]);
}
