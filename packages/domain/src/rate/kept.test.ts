import { expect, it } from 'vitest';
import { aLedger, aTransaction } from '../testing/builders';
import { keptGroups } from './kept';

it('nets moves to and from one savings account, however each direction is worded', () => {
  const move = (date: string, amountCents: number, payee: string) =>
    aTransaction({
      date,
      amountCents,
      payee,
      payeeKey: 'tfsa',
      categoryId: 'transfer',
      reason: 'own_savings',
    });
  const transactions = [move('2026-10-02', 50_000, 'To TFSA'), move('2026-10-20', -20_000, 'From TFSA')];
  expect(keptGroups(aLedger({ transactions }), '2026-10')).toMatchObject([
    { place: 'savings', name: 'To TFSA', cents: 30_000 },
    { place: 'account', cents: -30_000 },
  ]);
});
