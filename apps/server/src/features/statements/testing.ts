import type { Account } from '@savings-rate/domain/records/banking';
import type { Transaction } from '@savings-rate/domain/records/transaction';
import { startTestServer, type TestServer } from '../../testing/testServer';
import { call, succeeded, type Reply, type TestUser } from '../../testing/testUser';
import type {
  Question,
  StatementsProblem,
  StatementsReply,
  StatementSummary,
} from '@savings-rate/domain/linking/statements';

type Content = string | Buffer | File;
type Sending = [files: Content | Content[], fields?: object, ticket?: object];

interface Importer {
  server: TestServer;
  user: TestUser;
  send(...sending: Sending): Promise<Reply>;
  /** Sends, and expects no refusal. */
  add(...sending: Sending): Promise<StatementSummary[]>;
  /** Previews, answers what is asked, and confirms what is suggested. */
  accept(files: Content | Content[], answer?: (question: Question) => string): Promise<StatementSummary[]>;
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
  return importerOn(await startTestServer({ now: Date.UTC(2027, 0, 6, 17) }), profile);
}

export async function importerOn(server: TestServer, profile = {}): Promise<Importer> {
  const user = await server.signUp(profile);
  async function send(...[files, fields = {}, ticket = {}]: Sending): Promise<Reply> {
    const { url } = succeeded(await user.call('POST', '/links/start', ticket)).body as { url: string };
    const form = new FormData();
    for (const content of [files].flat())
      form.append('file', content instanceof File ? content : new File([content], 'statement.csv'));
    for (const [name, value] of Object.entries(fields)) form.append(name, String(value));
    return call(`${url}/statements`, 'POST', form);
  }
  const add: Importer['add'] = async (...sending) =>
    (succeeded(await send(...sending)).body as StatementsReply).statements;
  const accept: Importer['accept'] = async (files, answer) => {
    const said: Record<string, object> = {};
    for (;;) {
      const reply = await send(files, { preview: true, choices: JSON.stringify(said) });
      const { question } = reply.body as StatementsProblem;
      if (!question || !answer)
        return add(files, confirming((succeeded(reply).body as StatementsReply).statements));
      said[question.key] = { ...said[question.key], [question.field]: answer(question) };
    }
  };
  return {
    server,
    user,
    send,
    add,
    accept,
    accounts: async () => (await user.sync()).all('account'),
    rows: async () => (await user.sync()).all('transaction').toSorted((a, b) => a.date.localeCompare(b.date)),
    undo: (id) => user.call('DELETE', `/accounts/${id}/last-import`),
  };
}

/** The fields that confirm a preview. */
export function confirming(statements: readonly StatementSummary[]): { choices: string } {
  return { choices: JSON.stringify(Object.fromEntries(statements.map(({ key, choice }) => [key, choice]))) };
}
