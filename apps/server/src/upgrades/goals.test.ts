import { put } from '@savings-rate/domain/ledger/change';
import { Draft } from '@savings-rate/domain/ledger/draft';
import { aGoal, aLedger, anAccount, aTransaction } from '@savings-rate/domain/testing/builders';
import { expect, test } from 'vitest';
import { upgradeGoals } from './goals';

test('a goal loses its withdrawal and a transfer’s second side, and gets its congratulation back', () => {
  const rows = [
    { id: 'sent', twinId: 'received', amountCents: 80_000 },
    { id: 'received', twinId: 'sent', amountCents: -80_000, accountId: 'savings' },
    { id: 'drawn', amountCents: -30_000 },
  ];
  const given = ({ amountCents }) => ({ goalId: 'goal', amountCents: Math.abs(amountCents) });
  const ledger = aLedger({
    accounts: [anAccount(), anAccount({ id: 'savings', type: 'savings' })],
    transactions: rows.map((row) =>
      aTransaction({ ...row, categoryId: 'transfer', allocations: [given(row)] }),
    ),
    more: [
      put('goal', aGoal({ congratulated: true })),
      ...rows.map((row) =>
        put('contribution', {
          ...given(row),
          id: `${row.id}:goal`,
          date: '2026-11-10',
          transactionId: row.id,
        }),
      ),
    ],
  });
  const draft = new Draft(ledger);
  upgradeGoals(undefined, { draft });
  expect(draft.all('contribution').map(({ amountCents }) => amountCents)).toEqual([80_000, -30_000]);
  expect(draft.get('goal', 'goal')?.congratulated).toBe(false);
  expect(draft.changesOf('transaction')).toEqual([]);
});
