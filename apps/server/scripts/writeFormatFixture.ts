// Writes a database and a backup in today's format, with every kind of record, for formats.test.ts to open.
// Run it once when a release changes a stored format: npx tsx apps/server/scripts/writeFormatFixture.ts NAME
import { existsSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { RECORD_SCHEMAS, type Kind } from '@savings-rate/domain/records/kinds';
import { TEST_NOW } from '@savings-rate/domain/testing/builders';
import { sql } from 'kysely';
import { writeBackup } from '../src/features/backups/backup';
import { createServer } from '../src/server';
import { readSettings } from '../src/platform/settings';
import { linkSample } from '../src/testing/sampleBank';
import { succeeded, TestUser } from '../src/testing/testUser';

const STATEMENT = [
  'Date,Description,Withdrawals,Deposits',
  ...['09', '10', '11'].flatMap((month) => [
    `2026-${month}-02,FERNHILL PAYROLL,,4000.00`,
    `2026-${month}-03,LOYER GESTION BÉLAIR,1500.00,`,
    `2026-${month}-12,NETFLIX.COM,15.99,`,
    `2026-${month}-20,ÉPICERIE DU COIN,1${month}.00,`,
  ]),
].join('\n');

const DATA_DIR = join(import.meta.dirname, '../src/fixtures', process.argv[2]);
if (existsSync(DATA_DIR)) throw new Error('A released format’s fixture is never rewritten: give a new name.');
const server = await createServer({
  settings: readSettings({ DATA_DIR, LOG_LEVEL: 'error' }),
  clock: () => TEST_NOW,
});
const url = await server.app.listen({ host: '127.0.0.1', port: 0 });

const saver = await TestUser.signUp(url, {
  email: 'saver@example.com',
  locale: 'fr-CA',
  homeCurrency: 'CAD',
});
const send = async (method: string, path: string, body: unknown) =>
  succeeded(await saver.call(method, path, body));
await send('PATCH', '/alert-rules/new_subscription', { channels: ['push'] });
succeeded(
  await saver.upload('a.csv', STATEMENT, {
    accountName: 'Chèques',
    accountType: 'checking',
    currency: 'CAD',
  }),
);
const [groceries, , rent] = (await saver.sync()).month('2026-11');
const edit = { id: rent.id, notes: 'first' };
succeeded(await saver.edit('editTransaction', edit, 'replayed'));
await send('PATCH', `/transactions/${rent.id}`, {
  notes: 'Chauffage inclus',
  categoryId: 'housing',
  contextId: 'joint',
});
await send('POST', '/goals', {
  id: 'trip',
  name: 'Voyage',
  targetCents: 240_000,
  startingCents: 0,
  priority: 1,
  currency: 'CAD',
});
await send('PUT', `/transactions/${groceries.id}/allocations`, {
  allocations: [{ goalId: 'trip', amountCents: 500 }],
});
const lines = [
  { categoryId: 'groceries', amountCents: 10_000 },
  { categoryId: 'health', amountCents: 1100 },
];
await send('PUT', `/transactions/${groceries.id}/split`, { lines });
await send('PATCH', '/alert-rules/amount_over', { thresholdCents: 50_000 });
await send('PUT', '/saved-at-work', { employer: 'fernhill', perPayCents: 25_000, from: '2026-09-01' });
succeeded(await saver.edit('setPayeeContext', { id: rent.id, contextId: 'joint' }));
await send('PUT', '/budget/2026-11/groceries', { plannedCents: 40_000, currency: 'CAD' });
await send('PUT', '/layout', { widgets: ['goals', 'rate', 'advice'].map((key) => ({ key, visible: true })) });
await server.services.ledgers.write(saver.id, ({ draft }) =>
  draft.put('notice', {
    id: 'notice',
    title: 'Titre',
    body: 'Texte',
    createdAt: TEST_NOW,
  }),
);

// A provider's link, cut down to its smallest account.
const linked = await TestUser.signUp(url, { email: 'linked@example.com' });
await linkSample(server, linked);
for (const { id, type } of (await linked.sync()).all('account')) {
  if (type !== 'savings') succeeded(await linked.call('DELETE', `/accounts/${id}`));
}

const users = [];
for (const user of [saver, linked]) {
  await user.sync();
  await server.services.runner.runDue();
  const copy = await user.sync();
  const records = (Object.keys(RECORD_SCHEMAS) as Kind[]).flatMap((kind) =>
    copy.all(kind).map((record) => [kind, record]),
  );
  const { rate } = (await user.call('GET', '/rate?month=2026-11')).body;
  users.push({ id: user.id, token: user.token, login: user.login, rate, records });
}
writeFileSync(join(DATA_DIR, 'expected.json'), `${JSON.stringify({ edit, users })}\n`);
renameSync(await writeBackup(server.services, 'manual'), join(DATA_DIR, 'data.backup'));
for (const name of ['backups', 'backup.lock']) rmSync(join(DATA_DIR, name), { recursive: true });
await sql`vacuum`.execute(server.services.db);
await server.app.close();
