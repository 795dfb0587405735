import { DAY_MS } from '@savings-rate/domain/common/calendar';
import { expect, test } from 'vitest';
import { linkSample } from '../../testing/sampleBank';
import { startTestServer, type BriefRow } from '../../testing/testServer';
import { succeeded } from '../../testing/testUser';

const CARD = { id: 'card', linkId: 'card-link', type: 'credit' } as const;

async function setUp() {
  const server = await startTestServer();
  const user = await server.signUp();
  /** The copy once the work that a sync starts, such as the day's advice, has ended. */
  async function settled() {
    await user.sync();
    await server.services.runner.runDue();
    return user.sync();
  }
  return { server, user, settled };
}

test('a category taught on the sample does not reach the statement that replaces it', async () => {
  const { server, user, settled } = await setUp();
  await linkSample(server, user);
  const groceries = (await settled())
    .month('2026-10')
    .find(({ categoryId, amountCents }) => categoryId === 'groceries' && amountCents > 0);
  succeeded(await user.edit('editTransaction', { id: groceries.id, categoryId: 'transfer' }));
  server.clock.now += DAY_MS;
  expect((await settled()).count('advice')).toBe(2);

  const csv = `Date,Description,Debit,Credit\n2026-10-15,ACME PAYROLL,,1000.00\n2026-10-20,"${groceries.description}",100.00,\n`;
  succeeded(await user.upload('real.csv', csv, { accountName: 'Mine', removeSamples: 'true' }));

  const ledger = await settled();
  expect((await user.call('GET', '/rate?month=2026-10')).body.rate).toBe(90);
  expect([ledger.count('lesson'), ledger.count('recurringCharge')]).toEqual([0, 0]);
  expect(ledger.get('advice', '2026-11-27')).toBeUndefined();
});

test('a goal that sample money reached is still to be celebrated, and keeps its own contributions', async () => {
  const { server, user, settled } = await setUp();
  const linkId = await linkSample(server, user);
  const pay = (await settled()).month('2026-10').find(({ categoryId }) => categoryId === 'pay');
  for (const [goalId, amountCents] of [
    ['far', 100],
    ['reached', 1000],
  ] as const) {
    await user.edit('createGoal', { id: goalId, name: goalId, targetCents: 1000 });
    await user.edit('addContribution', { id: goalId, goalId, amountCents });
  }
  const allocations = ['far', 'reached'].map((goalId) => ({ goalId, amountCents: 900 }));
  succeeded(await user.edit('setAllocations', { id: pay.id, allocations }));
  const congratulated = async () => (await settled()).all('goal').filter((goal) => goal.congratulated);
  expect(await congratulated()).toHaveLength(2);

  succeeded(await user.call('DELETE', `/links/${linkId}`));
  expect(await congratulated()).toMatchObject([{ id: 'reached' }]);
  expect((await settled()).count('contribution')).toBe(2);
});

test('an unlinked account’s payees leave notices and advice, while lessons and other advice stay', async () => {
  const { server, user, settled } = await setUp();
  await user.edit('setAlertRule', { id: 'amount_over', thresholdCents: 100 });
  await server.addRows(user, [
    ['2026-10-15', 3000, 'ACME PAYROLL'],
    ['2026-11-16', -60, 'MONTHLY SERVICE FEE'],
  ]);
  const purchases: BriefRow[] = [
    ['2025-12-01', -900, 'BEST BUY'],
    ['2024-12-01', -900, 'BEST BUY'],
    ['2026-11-26', -90, 'BEST BUY'],
    ...['21', '22', '23'].map((day): BriefRow => [`2026-11-${day}`, -5, 'STARBUCKS']),
  ];
  const [, , , coffee] = await server.addRows(user, purchases, CARD, true);
  await user.edit('editTransaction', { id: coffee.id, categoryId: 'dining' });
  const mentions = async () => {
    const ledger = await settled();
    return [...ledger.all('notice'), ...ledger.all('advice')].filter(({ title, body }) =>
      (title + body).includes('Best Buy'),
    );
  };
  expect(await mentions()).toHaveLength(2);
  server.clock.now += DAY_MS;
  await settled();
  server.clock.now += DAY_MS;

  succeeded(await user.call('DELETE', '/accounts/card'));
  expect(await mentions()).toEqual([]);
  expect((await settled()).count('lesson')).toBe(1);
  expect((await settled()).get('advice', '2026-11-28')).toBeDefined();

  succeeded(await user.call('DELETE', '/accounts/checking'));
  expect((await settled()).count('advice')).toBe(0);
});
