import { addDays, DAY_MS } from '@savings-rate/domain/common/calendar';
import { recurringGroups } from '@savings-rate/domain/recurring/groups';
import { expect, test } from 'vitest';
import { ingest, unlink } from '../../import/ingest';
import { startTestServer, type BriefRow } from '../../testing/testServer';

const netflix = (date: string, dollars = 15.99): BriefRow => [date, -dollars, 'NETFLIX.COM'];
const THREE_MONTHS = ['2026-06-14', '2026-07-14', '2026-08-14'].map((date) => netflix(date));

async function withNetflix() {
  const server = await startTestServer();
  const user = await server.signUp();
  await server.addRows(user, THREE_MONTHS);
  const charges = async () => (await user.sync()).all('recurringCharge');
  return { server, user, charges, id: (await charges())[0]!.id };
}

test('three monthly charges arrive by sync as a detected subscription', async () => {
  const { charges } = await withNetflix();
  expect(await charges()).toMatchObject([
    { cadence: 'monthly', averageCents: 1599, nextExpected: '2026-09-14', status: 'detected' },
  ]);
});

test.each(['confirmed', 'ignored'] as const)(
  '%s survives new charges, a new price, another card and older history',
  async (status) => {
    const { server, user, charges, id } = await withNetflix();
    await user.edit('reviewRecurringCharge', { id, status });
    await server.addRows(user, [netflix('2026-09-14', 19.99)]);
    const card = { id: 'card', type: 'credit' } as const;
    await server.addRows(user, [netflix('2026-10-14', 19.99), netflix('2026-11-15', 19.99)], card);
    await server.addRows(user, [netflix('2026-04-14'), netflix('2026-05-14')]);
    expect(await charges()).toMatchObject([{ id, status, averageCents: 1999, nextExpected: '2026-12-15' }]);
  },
);

test('an answer survives the bank taking back the last charge', async () => {
  const { server, user, charges, id } = await withNetflix();
  const [last] = await server.addRows(user, [netflix('2026-09-14')]);
  await user.edit('reviewRecurringCharge', { id, status: 'ignored' });
  const { services } = server;
  await services.ledgers.write(user.id, (write) => ingest(services, write, { removedIds: [last!.id] }));
  expect(await charges()).toMatchObject([{ id, status: 'ignored', lastDate: '2026-08-14' }]);
});

test('a second subscription at the payee does not inherit the first one’s answer', async () => {
  const { server, user, charges, id } = await withNetflix();
  await user.edit('reviewRecurringCharge', { id, status: 'ignored' });
  const second = ['2026-06-02', '2026-07-02', '2026-08-02'].map((date) => netflix(date));
  await server.addRows(user, second);
  expect((await charges()).map(({ lastDate, status }) => `${lastDate} ${status}`).sort()).toEqual([
    '2026-08-02 detected',
    '2026-08-14 ignored',
  ]);
});

test('a subscription goes when its account is unlinked, even a confirmed one', async () => {
  const { server, user, charges, id } = await withNetflix();
  await user.edit('reviewRecurringCharge', { id, status: 'confirmed' });
  await server.services.ledgers.write(user.id, (write) => unlink(server.services, write, ['checking']));
  expect(await charges()).toEqual([]);
});

test('a subscription whose charges become transfers leaves the list at once, and an undo brings it back', async () => {
  const { user, charges, id } = await withNetflix();
  await user.edit('reviewRecurringCharge', { id, status: 'confirmed' });
  const [{ lastTransactionId }] = await charges();
  const listed = async () => recurringGroups(await user.sync(), '2026-08-20').map(({ group }) => group);
  await user.edit('editTransaction', { id: lastTransactionId, categoryId: 'transfer', wholePayee: true });
  expect(await listed()).toEqual([]);
  await user.edit('editTransaction', { id: lastTransactionId, categoryId: null });
  expect(await listed()).toEqual(['confirmed']);
});

test.each(['ZORBEX INV 2039#', 'INV-2039# ZORBEX', 'ZORBEX INVOICE NO 2039#'])(
  'three charges are found as %s, whatever the invoice’s number',
  async (text) => {
    const server = await startTestServer();
    const user = await server.signUp();
    await server.addRows(
      user,
      THREE_MONTHS.map(([date, dollars], n): BriefRow => [date, dollars, text.replace('#', `${n}`)]),
    );
    expect((await user.sync()).all('recurringCharge')).toMatchObject([
      { payee: 'Zorbex', averageCents: 1599 },
    ]);
  },
);

test('monthly pay, savings transfers, card payments and a mortgage are not subscriptions', async () => {
  const server = await startTestServer();
  const user = await server.signUp();
  const rows = ['2026-08-01', '2026-09-01', '2026-10-01'].flatMap((date): BriefRow[] => [
    [date, 3000, 'FERNHILL PAYROLL DIRECT DEP'],
    [date, -200, 'ONLINE TRANSFER TO SAVINGS'],
    [date, -1800, 'ZORBEX MORTGAGE PMT'],
    [date, -450, 'CHASE CREDIT CRD AUTOPAY'],
    netflix(date),
  ]);
  await server.addRows(user, rows);
  expect((await user.sync()).all('recurringCharge')).toMatchObject([{ averageCents: 1599 }]);
});

test('a Standard user’s subscriptions are detected, but answering needs Pro', async () => {
  const server = await startTestServer();
  const user = await server.signUp();
  server.clock.now += 15 * DAY_MS;
  await server.addRows(user, THREE_MONTHS);
  const [charge] = (await user.sync()).all('recurringCharge');
  const reply = await user.edit('reviewRecurringCharge', { id: charge!.id, status: 'ignored' });
  expect(reply).toMatchObject({ status: 403, body: { code: 'pro_required' } });
  expect((await user.sync()).all('recurringCharge')).toEqual([charge]);
});

test('a membership at a shop that is visited daily is detected from its third charge', async () => {
  const server = await startTestServer();
  const user = await server.signUp();
  const visit = (at): BriefRow => [addDays('2024-09-01', at), -20 - ((at * 37) % 9000) / 100, 'COSTCO WHSE'];
  const fee = (month): BriefRow => [`2026-${month}-14`, -12.99, 'COSTCO WHSE'];
  await server.addRows(user, [...Array.from({ length: 700 }, (_, at) => visit(at)), fee('06'), fee('07')]);
  expect((await user.sync()).all('recurringCharge')).toEqual([]);
  await server.addRows(user, [fee('08')]);
  expect((await user.sync()).all('recurringCharge')).toMatchObject([{ averageCents: 1299 }]);
});
