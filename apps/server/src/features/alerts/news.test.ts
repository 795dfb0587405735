import { DAY_MS } from '@savings-rate/domain/common/calendar';
import { expect, test } from 'vitest';
import { startTestServer, type BriefRow } from '../../testing/testServer';
import { succeeded } from '../../testing/testUser';
import { ingest } from '../../import/ingest';

const OVER_500 = { id: 'amount_over', thresholdCents: 50_000 } as const;
const FIRST: BriefRow[] = [
  ['2026-10-05', -700, 'IKEA'],
  ['2026-10-06', -15.99, 'NETFLIX.COM'],
  ['2026-09-06', -15.99, 'NETFLIX.COM'],
  ['2026-11-25', -4, 'CORNER SHOP'],
];
const LAPTOP: BriefRow = ['2026-11-03', -1899, 'BEST BUY'];

async function setUp() {
  const server = await startTestServer();
  const user = await server.signUp();
  succeeded(await user.edit('setAlertRule', OVER_500));
  succeeded(await user.edit('setAlertRule', { id: 'new_subscription' }));
  async function upload(rows: BriefRow[]) {
    const lines = rows.map(([date, dollars, text]) => `${date},${text},${-dollars},`);
    const csv = ['Date,Description,Debit,Credit', ...lines].join('\n');
    succeeded(await user.upload('bank.csv', csv, { accountName: 'Chequing' }));
  }
  async function undo() {
    const [{ id }] = (await user.sync()).all('account');
    succeeded(await user.call('DELETE', `/accounts/${id}/last-import`));
  }
  /** Reads the notices and dismisses them. */
  async function read() {
    await user.sync();
    await server.services.runner.runDue();
    const notices = (await user.sync()).all('notice');
    for (const { id } of notices) await user.edit('dismissNotice', { id });
    return notices;
  }
  const titles = async () => (await read()).map(({ title }) => title).sort();
  return { server, user, upload, undo, read, titles };
}

test('a row is news however old, also in a file that ends on the same day as the last', async () => {
  const { upload, titles } = await setUp();
  await upload(FIRST);
  expect(await titles()).toEqual([]);
  await upload([...FIRST, LAPTOP]);
  expect(await titles()).toEqual(['A transaction over $500.00']);
  await upload([...FIRST, LAPTOP]);
  expect(await titles()).toEqual([]);
});

test('a row is news in a file that fills in earlier days', async () => {
  const { upload, titles } = await setUp();
  await upload(FIRST);
  await upload([LAPTOP]);
  expect(await titles()).toEqual(['A transaction over $500.00']);
});

test('two rows are one message, which names both', async () => {
  const { user, upload, read } = await setUp();
  await upload(FIRST);
  await upload([...FIRST, LAPTOP, ['2026-11-24', -640, 'IKEA']]);
  const [{ title, about }, ...others] = await read();
  expect([title, others]).toEqual(['2 transactions over $500.00', []]);
  const ledger = await user.sync();
  expect([about.id, ...about.otherIds].map((id) => ledger.get('transaction', id).amountCents)).toEqual([
    189_900, 64_000,
  ]);
});

test('beside another account’s first file, a payment to it is news and its own subscriptions are not', async () => {
  const { server, user, titles } = await setUp();
  await server.addRows(user, [FIRST[0]]);
  await server.addRows(user, [], { id: 'visa', type: 'credit' });
  const row = (accountId, date, amountCents, description) => ({
    accountId,
    date,
    amountCents,
    description,
    currency: 'USD',
  });
  const history = [
    row('visa', '2026-11-24', -189_900, 'PAYMENT THANK YOU'),
    ...['09', '10', '11'].map((month) => row('visa', `2026-${month}-20`, 1599, 'NETFLIX.COM')),
  ];
  await server.services.ledgers.write(user.id, async (write) => {
    await ingest(server.services, write, { added: history });
    const added = [row('checking', '2026-11-24', 189_900, 'VISA CARD PAYMENT')];
    const arrival = await ingest(server.services, write, { added, isNews: true });
    expect(arrival.added[0].twinId).toBeDefined();
  });
  expect(await titles()).toEqual(['A transaction over $500.00']);
});

test('a file that is undone and added again repeats nothing, and a second such purchase is told', async () => {
  const { server, upload, undo, titles } = await setUp();
  const second: BriefRow[] = [
    ...FIRST,
    ['2026-11-06', -15.99, 'NETFLIX.COM'],
    ['2026-11-26', -1899, 'BEST BUY'],
  ];
  await upload(FIRST);
  server.clock.now += 7 * DAY_MS;
  await upload(second);
  expect(await titles()).toEqual(['A charge is coming', 'A new subscription', 'A transaction over $500.00']);
  for (let time = 0; time < 2; time += 1) {
    await undo();
    await upload(second);
    expect(await titles()).toEqual([]);
  }
  await upload([...second, second.at(-1)]);
  expect(await titles()).toEqual(['A transaction over $500.00']);
});

test('the reminders that a first import makes due are one message, and a later one comes by itself', async () => {
  const { server, user, read, titles } = await setUp();
  const monthly = (day: string, text: string) =>
    ['08', '09', '10'].map((month): BriefRow => [`2026-${month}-${day}`, -9.99, text]);
  const later = ['09', '10', '11'].map((month): BriefRow => [`2026-${month}-04`, -9.99, 'DROPBOX']);
  await server.addRows(user, [
    ...monthly('28', 'NETFLIX.COM'),
    ...monthly('29', 'SPOTIFY'),
    ...monthly('29', 'HULU'),
    ...later,
  ]);
  expect(await read()).toMatchObject([
    { title: '3 charges are coming', lastDay: '2026-11-29', about: { kind: 'recurringCharge' } },
  ]);
  server.clock.now += 4 * DAY_MS;
  expect(await titles()).toEqual(['A charge is coming']);
});

test('a rule that is switched off tells nothing, and comes back with its amount and channels', async () => {
  const { server, user, titles } = await setUp();
  await user.edit('setAlertRule', { id: 'amount_over', channels: ['email'] });
  for (let device = 0; device < 2; device += 1)
    succeeded(await user.edit('removeAlertRule', { id: 'amount_over' }));
  await server.addRows(user, [LAPTOP], {}, true);
  expect([await titles(), (await user.sync()).get('alertRule', 'amount_over')]).toEqual([[], undefined]);
  succeeded(await user.edit('setAlertRule', { id: 'amount_over' }));
  expect((await user.sync()).get('alertRule', 'amount_over')).toMatchObject({
    ...OVER_500,
    channels: ['email'],
  });
});

test('a rule whose phone was removed while it was off comes back on push', async () => {
  const { user } = await setUp();
  await user.call('POST', '/phone/code', { phone: '5145550123' });
  await user.call('PUT', '/phone', { phone: '5145550123', code: '123456' });
  succeeded(await user.edit('setAlertRule', { id: 'amount_over', channels: ['sms'] }));
  await user.edit('removeAlertRule', { id: 'amount_over' });
  await user.call('DELETE', '/phone');
  succeeded(await user.edit('setAlertRule', { id: 'amount_over' }));
  expect((await user.sync()).get('alertRule', 'amount_over').channels).toEqual(['push']);
});

test('US$500 stays US$500 when the home currency becomes Canadian', async () => {
  const { server, user, titles } = await setUp();
  await user.edit('editProfile', { homeCurrency: 'CAD' });
  await user.edit('setAlertRule', { id: 'amount_over', channels: ['push', 'email'] });
  await server.addRows(user, [['2026-11-26', -600, 'IKEA']], { currency: 'CAD' }, true);
  expect(await titles()).toEqual([]);
  await server.addRows(user, [['2026-11-26', -720, 'BEST BUY']], {}, true);
  expect(await titles()).toEqual(['A transaction over US$500.00']);
  await user.edit('setAlertRule', OVER_500);
  expect((await user.sync()).get('alertRule', 'amount_over').currency).toBe('CAD');
});
