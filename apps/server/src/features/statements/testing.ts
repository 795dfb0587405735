import type { Account } from '@savings-rate/domain/records/banking';
import type { Transaction } from '@savings-rate/domain/records/transaction';
import { startTestServer, type TestServer } from '../../testing/testServer';
import { call, succeeded, type Reply, type TestUser } from '../../testing/testUser';
import type { StatementsReply, StatementSummary } from '@savings-rate/domain/linking/statements';

type Content = string | Buffer;
type Sending = [files: Content | Content[], fields?: object, ticket?: object];

interface Importer {
  server: TestServer;
  user: TestUser;
  send(...sending: Sending): Promise<Reply>;
  /** Sends, and expects no refusal. */
  add(...sending: Sending): Promise<StatementSummary[]>;
  accounts(): Promise<readonly Account[]>;
  /** Oldest first. */
  rows(): Promise<Transaction[]>;
  undo(accountId: string): Promise<Reply>;
}

export const csv = (...rows: string[]): string => ['Date,Description,Amount', ...rows].join('\n');
export const NAMED = { accountName: 'Everyday', accountType: 'checking' };
export const UNCLEAR = csv('03/04/2026,KROGER,-5.00', '03/05/2026,SHELL,-6.00');

/** A new user on a new server, early in January 2027. */
export async function start(profile = {}): Promise<Importer> {
  const server = await startTestServer({ now: Date.UTC(2027, 0, 6, 17) });
  const user = await server.signUp(profile);
  async function send(...[files, fields = {}, ticket = {}]: Sending): Promise<Reply> {
    const { url } = succeeded(await user.call('POST', '/links/start', ticket)).body as { url: string };
    const form = new FormData();
    for (const content of [files].flat()) form.append('file', new Blob([content]), 'statement.csv');
    for (const [name, value] of Object.entries(fields)) form.append(name, String(value));
    return call(`${url}/statements`, 'POST', form);
  }
  return {
    server,
    user,
    send,
    add: async (...sending) => (succeeded(await send(...sending)).body as StatementsReply).statements,
    accounts: async () => (await user.sync()).all('account'),
    rows: async () => (await user.sync()).all('transaction').toSorted((a, b) => a.date.localeCompare(b.date)),
    undo: (id) => user.call('DELETE', `/accounts/${id}/last-import`),
  };
}

/** The fields that confirm a preview. */
export function confirming(statements: readonly StatementSummary[]): { choices: string } {
  return { choices: JSON.stringify(Object.fromEntries(statements.map(({ key, choice }) => [key, choice]))) };
}
