import { refusal } from '@savings-rate/domain/common/refusal';
import type { Db } from '../db/schema';
import { deleteDocumentsAbout, Documents, type OwnedDocument } from '../db/documents';
import { MINUTE_MS } from '../http/limits';
import { newToken } from '../ids';
import type { Services } from '../../services';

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

function tickets(services: Services): Documents<LinkTicket> {
  return new Documents(services, 'link ticket');
}

/** A short-lived secret that lets the link page act for one user, on its own routes only. */
export async function issueTicket(services: Services, userId: string, purpose: LinkTicket): Promise<string> {
  const ticket = newToken();
  const options = { aboutId: ABOUT_TICKETS, expiresAt: services.clock() + TICKET_MS };
  await tickets(services).save(services.db, userId, ticket, purpose, options);
  return ticket;
}

export async function redeemTicket(services: Services, ticket: string): Promise<OwnedDocument<LinkTicket>> {
  const found = await tickets(services).find(ticket);
  if (found) return found;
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
