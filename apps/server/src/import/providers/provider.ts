import type { IncomingHttpHeaders } from 'node:http';
import type { Day } from '@savings-rate/domain/common/calendar';
import type { Account } from '@savings-rate/domain/records/banking';
import type { BankRow } from '@savings-rate/domain/records/transaction';

/** One login at one institution. Its token can only read, and is stored sealed. */
export interface Connection {
  itemId: string;
  accessToken: string;
  /** Unlike the other ids, it stays the same when the bank is linked again. */
  institutionId: string;
  institutionName: string;
}

export interface ProviderAccount extends Pick<
  Account,
  'name' | 'mask' | 'type' | 'currency' | 'balanceCents'
> {
  id: string;
  /** The day from which the provider has all of its rows, if it knows. Otherwise its first row's day counts. */
  historyFrom?: Day;
}

/** Amounts are whole cents, positive for money out, whatever the provider's own convention. */
export interface ProviderRow extends Omit<BankRow, 'providerTxnId'> {
  id: string;
  accountId: string;
  /** The pending row that this one replaces, where the bank tells. */
  pendingId: string | null;
}

export interface ChangePage {
  added: readonly ProviderRow[];
  modified: readonly ProviderRow[];
  removedIds: readonly string[];
  /** Opaque. Asks for the next page or, after the last, for later changes. */
  cursor: string;
  hasMore: boolean;
}

/** What the link page reports when the user has finished with the provider. */
export interface Completion {
  userId: string;
  /** What the provider's flow handed to the page, such as a one-time token. Never a credential. */
  handoff: string;
  /** The connection whose login the user was asked to renew. */
  renewing?: Connection;
}

export interface Webhook {
  /** Exactly as it was sent, since that is what a signature covers. */
  body: string;
  headers: IncomingHttpHeaders;
}

/** The bank will not answer until the user signs in again. Any other error is taken for an outage. */
export class LoginExpired extends Error {}

/** A source of bank data. It has no method that could move money. */
export interface BankProvider {
  /** Stored on its links, and the end of its webhook's address. */
  readonly name: string;
  connect(completion: Completion, signal: AbortSignal): Promise<Connection>;
  accounts(connection: Connection, signal: AbortSignal): Promise<readonly ProviderAccount[]>;
  /** Without a cursor, the changes are the whole history. */
  changes(connection: Connection, cursor: string | undefined, signal: AbortSignal): Promise<ChangePage>;
  /** Succeeds when the connection is already gone. */
  revoke(connection: Connection, signal: AbortSignal): Promise<void>;
  /** The item that has news, or undefined when the signature is wrong. */
  itemOfWebhook(webhook: Webhook): Promise<string | undefined>;
}
