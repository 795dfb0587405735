// The fault run. `npm run faults` is its long form.
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { addDays } from '@savings-rate/domain/common/calendar';
import type { Ledger } from '@savings-rate/domain/ledger/ledger';
import { expect, onTestFinished, test } from 'vitest';
import { scratchFolder, scratchPostgres } from '../../apps/server/src/testing/scratch';
import { succeeded, TestUser } from '../../apps/server/src/testing/testUser';
import { seededRandom } from '../support/random';
import { spawnServer } from '../support/serverProcess';

const KILLS = Number(process.env.KILLS ?? 6);
/** Enough that a kill can fall inside the write. */
const ROWS_A_FILE = 4500;

const statement = (count: number) =>
  ['Date,Description,Withdrawals,Deposits']
    .concat(
      Array.from({ length: count }, (_, i) => `${addDays('2025-01-01', i % 600)},SHOP ${i},${1 + i}.00,`),
    )
    .join('\n');
const upload = (user: TestUser, accountName: string, count: number) =>
  user.upload('file.csv', statement(count), { accountName, accountType: 'checking', currency: 'USD' });
const freshCopy = ({ serverUrl, id, token, login }: TestUser) =>
  new TestUser(serverUrl, id, token, login).sync();

/** Writes numbered notes on one row, sending each again until it is acknowledged, as a device does. */
class Editor {
  acknowledged = 0;
  private keys = [randomUUID(), randomUUID()];

  constructor(
    readonly user: TestUser,
    private readonly id: string,
  ) {}

  private send(number: number) {
    return this.user.edit('editTransaction', { id: this.id, notes: String(number) }, this.keys[number]);
  }

  async step() {
    succeeded(await this.send(this.acknowledged + 1));
    this.acknowledged += 1;
    this.keys.push(randomUUID());
  }

  async check() {
    const stored = async () =>
      Number((await freshCopy(this.user)).require('transaction', this.id).notes ?? 0);
    const before = await stored();
    expect([this.acknowledged, this.acknowledged + 1], 'an acknowledged edit was lost').toContain(before);
    for (let number = Math.max(1, before - 1); number <= before; number += 1) {
      succeeded(await this.send(number));
      expect(await stored(), 'an edit was applied twice').toBe(before);
    }
  }
}

/** Adds an account from a file and unlinks it, over and over. */
class Importer {
  acknowledged = 0;
  private isStored: boolean | undefined = false;

  constructor(readonly user: TestUser) {}

  async step() {
    const [account] = (await this.user.sync()).all('account');
    this.isStored = undefined;
    succeeded(
      await (account
        ? this.user.call('DELETE', `/accounts/${account.id}`)
        : upload(this.user, 'Big', ROWS_A_FILE)),
    );
    this.isStored = !account;
    this.acknowledged += 1;
  }

  async check() {
    const counts = (copy: Ledger) => [copy.count('account'), copy.count('transaction')];
    const found = counts(await freshCopy(this.user));
    this.isStored ??= found[0] > 0;
    expect(found, 'an import was lost, doubled or half stored').toEqual(
      this.isStored ? [1, ROWS_A_FILE] : [0, 0],
    );
    expect(counts(await this.user.sync()), 'a device’s copy differs').toEqual(found);
  }
}

async function faultRun(env: Record<string, string>) {
  const random = seededRandom(7);
  let server = await spawnServer(env);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  const clients: (Editor | Importer)[] = [];
  for (let i = 0; i < 2; i += 1) {
    const user = await TestUser.signUp(server.url);
    succeeded(await upload(user, 'Small', 2));
    clients.push(...(await user.sync()).all('transaction').map(({ id }) => new Editor(user, id)));
    clients.push(new Importer(await TestUser.signUp(server.url)));
  }

  // A server lives for up to twice a cold import's time, so that on any machine kills fall before, in and after one.
  const importers = clients.filter((client) => client instanceof Importer);
  const start = performance.now();
  await Promise.all(importers.map((importer) => importer.step()));
  const longestLife = 2 * (performance.now() - start);

  for (let kill = 0; kill < KILLS; kill += 1) {
    let isKilled = false;
    const work = clients.map(async (client) => {
      while (!isKilled) await client.step().catch((error) => isKilled || Promise.reject(error));
    });
    const killing = sleep(random() * longestLife).then(() => ((isKilled = true), server.stop('SIGKILL')));
    await Promise.all([...work, killing]);
    server = await spawnServer(env);
    for (const client of clients) client.user.serverUrl = server.url;
    for (const client of clients) await client.check();
  }
  const total = (kind: typeof Editor | typeof Importer) =>
    clients.filter((client) => client instanceof kind).reduce((sum, client) => sum + client.acknowledged, 0);
  console.log(
    `${KILLS} kills, ${total(Editor)} edits and ${total(Importer)} imports or unlinks acknowledged`,
  );
}

const timeout = 120_000 + KILLS * 20_000;
const { TEST_POSTGRES_URL } = process.env;

test('killed during edits and imports, SQLite loses, doubles and halves nothing', { timeout }, () =>
  faultRun({ DATA_DIR: scratchFolder() }),
);

test.skipIf(!TEST_POSTGRES_URL)('and neither does PostgreSQL', { timeout }, async () =>
  faultRun({ DATA_DIR: scratchFolder(), DATABASE_URL: await scratchPostgres(TEST_POSTGRES_URL!) }),
);
