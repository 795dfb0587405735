import { join } from 'node:path';
import type { SignUpInput } from '@savings-rate/domain/account/credentials';
import type { Account } from '@savings-rate/domain/records/banking';
import type { BankRow, Transaction } from '@savings-rate/domain/records/transaction';
import { anAccount, TEST_NOW } from '@savings-rate/domain/testing/builders';
import { onTestFinished } from 'vitest';
import { ingest } from '../import/ingest';
import { createServer, type Server } from '../server';
import { readSettings } from '../platform/settings';
import { scratchFolder, scratchPostgres } from './scratch';
import { TestUser } from './testUser';

export interface TestServerOptions {
  /** Settings. Pass another server's `env` to share its data. */
  env?: Record<string, string>;
  now?: number;
  demo?: boolean;
}

/** A bank row in brief: the day, dollars (+ is money in, as on a statement) and the bank's text. */
export type BriefRow = [date: string, dollars: number, description: string, more?: Partial<BankRow>];

export interface TestServer extends Server {
  url: string;
  env: Record<string, string>;
  /** The server's time, which stands still until a test sets it. */
  clock: { now: number };
  logLines: string[];
  signUp(fields?: Partial<SignUpInput>): Promise<TestUser>;
  /** Gives a user bank rows through the door that every provider uses. */
  addRows(
    user: TestUser,
    rows: BriefRow[],
    account?: Partial<Account>,
    isNews?: boolean,
  ): Promise<Transaction[]>;
  close(): Promise<void>;
}

/** The settings of an empty database: PostgreSQL when the tests run on it, or else SQLite. */
export async function emptyStorage(): Promise<Record<string, string>> {
  const postgres = process.env.TEST_ON_POSTGRES;
  return { DATA_DIR: scratchFolder(), ...(postgres && { DATABASE_URL: await scratchPostgres(postgres) }) };
}

/**
 * The real server on a free port and an empty database, closed when the test ends. Its tasks run when a
 * test calls `services.runner.runDue()` or `.start()`.
 */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const storage = options.env?.DATA_DIR === undefined ? await emptyStorage() : {};
  const env = {
    PORT: '0',
    AUTH_RATE_LIMIT: '10000',
    LOG_LEVEL: 'debug',
    MAIL_FROM: 'rate@example.com',
    ...storage,
    ...options.env,
  };
  const clock = { now: options.now ?? TEST_NOW };
  const logLines: string[] = [];
  const { app, services } = await createServer({
    settings: readSettings(env, options.demo),
    webRoot: join(import.meta.dirname, '../../../../dist/web'),
    clock: () => clock.now,
    logStream: { write: (line) => logLines.push(line) },
  });
  const url = await app.listen({ host: '127.0.0.1', port: services.settings.PORT });
  let closing: Promise<void> | undefined;
  const close = (): Promise<void> => {
    closing ??= app.close();
    app.server.closeAllConnections();
    return closing;
  };
  onTestFinished(close);

  const addRows: TestServer['addRows'] = (user, rows, fields = {}, isNews = false) =>
    services.ledgers.write(user.id, async (write) => {
      const { draft } = write;
      const account = { ...(draft.get('account', fields.id ?? 'checking') ?? anAccount()), ...fields };
      if (!draft.get('link', account.linkId)) {
        draft.put('link', {
          id: account.linkId,
          provider: 'statements',
          institutionName: '',
          status: 'active',
        });
      }
      draft.put('account', account);
      const added = rows.map(([date, dollars, description, more]) => {
        const amountCents = Math.round(-100 * dollars);
        return { accountId: account.id, date, amountCents, currency: account.currency, description, ...more };
      });
      return [...(await ingest(services, write, { added, isNews })).added];
    });

  const signUp: TestServer['signUp'] = (fields) => TestUser.signUp(url, fields);
  return { app, services, url, env, clock, logLines, signUp, addRows, close };
}
