import type { Edit } from '@savings-rate/domain/edits/edits';
import { monthTotals } from '@savings-rate/domain/rate/totals';
import { TRIAL_MS } from '@savings-rate/domain/account/tiers';
import { expect, test } from 'vitest';
import { startTestServer } from '../../testing/testServer';
import { succeeded } from '../../testing/testUser';

const lines = [
  { categoryId: 'groceries' as const, amountCents: 8000 },
  { categoryId: 'health' as const, amountCents: 4000 },
];

async function withTwoRows() {
  const server = await startTestServer();
  const user = await server.signUp();
  const rows = await server.addRows(user, [
    ['2026-11-10', -120, 'COSTCO WHOLESALE #55'],
    ['2026-11-11', -30, 'SHELL OIL 5744'],
  ]);
  return { server, user, id: rows[0]!.id, otherId: rows[1]!.id };
}

test('after the trial, every Pro edit is refused and what was made still counts', async () => {
  const { server, user, id, otherId } = await withTwoRows();
  succeeded(await user.edit('setSplit', { id, lines }));
  succeeded(
    await user.edit('setAllocations', { id, allocations: [{ contextId: 'joint', amountCents: 6000 }] }),
  );
  const before = (await user.sync()).month('2026-11');

  server.clock.now += TRIAL_MS;
  const edits: Edit[] = [
    { name: 'setSplit', input: { id, lines: [...lines].reverse() } },
    { name: 'removeSplit', input: { id } },
    { name: 'setAllocations', input: { id, allocations: [] } },
    { name: 'editTransaction', input: { id, contextId: 'business' } },
    { name: 'editTransactions', input: { ids: [otherId], excludedFromRate: true } },
    { name: 'editTransactions', input: { ids: [id], categoryId: 'dining', replaceSplits: true } },
  ];
  for (const { name, input } of edits) {
    expect(await user.edit(name, input), name).toMatchObject({ status: 403, body: { code: 'pro_required' } });
  }
  expect((await user.edit('editTransaction', { id, categoryId: 'dining' })).status).toBe(409);

  const ledger = await user.sync();
  expect(ledger.month('2026-11')).toEqual(before);
  expect(monthTotals(ledger, '2026-11').byCategory).toMatchObject({ groceries: 8000, health: 4000 });
});

test('a split that does not add up is refused with the amount, and a split can be removed', async () => {
  const { user, id } = await withTwoRows();
  expect(await user.edit('setSplit', { id, lines: [lines[0]!, lines[0]!] })).toMatchObject({
    status: 422,
    body: { code: 'split_total', message: 'The lines must total $120.00.' },
  });
  succeeded(await user.edit('setSplit', { id, lines }));
  succeeded(await user.call('DELETE', `/transactions/${id}/split`));
  expect((await user.sync()).require('transaction', id).splits).toBeUndefined();
});

test('a batch that names someone else’s row leaves that row alone', async () => {
  const { server, user, id, otherId } = await withTwoRows();
  const stranger = await server.signUp();
  const [foreign] = await server.addRows(stranger, [['2026-11-10', -5, 'BAKERY']]);
  const spending = async () => monthTotals(await user.sync(), '2026-11').spendingCents;

  const reply = await user.edit('editTransactions', { ids: [id, foreign!.id], excludedFromRate: true });
  expect([reply.status, await spending()]).toEqual([200, 3000]);
  expect((await stranger.sync()).require('transaction', foreign!.id).excludedFromRate).toBeUndefined();
  succeeded(await user.edit('editTransactions', { ids: [id, otherId], excludedFromRate: true }));
  expect(await spending()).toBe(0);
});

test('a batch’s category reaches the payee’s next transaction', async () => {
  const { server, user, id, otherId } = await withTwoRows();
  succeeded(await user.edit('editTransactions', { ids: [id, otherId], categoryId: 'leisure' }));
  const [next] = await server.addRows(user, [['2026-11-20', -41, 'SHELL OIL 5744']]);
  expect(next).toMatchObject({ categoryId: 'leisure', reason: 'lesson' });
});
