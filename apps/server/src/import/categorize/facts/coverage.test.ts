import type { Account } from '@savings-rate/domain/records/banking';
import { describe, expect, it } from 'vitest';
import { startTestServer, type BriefRow } from '../../../testing/testServer';
import { briefly } from '../testing/readings';

/** How checking's rows count, beside other accounts with rows of their own. */
async function countedBeside(others: [Partial<Account>, BriefRow[]][], rows: BriefRow[]) {
  const server = await startTestServer();
  const user = await server.signUp();
  for (const [account, own] of others) await server.addRows(user, own, account);
  return (await server.addRows(user, rows)).map((row) => briefly({ payee: '', guess: row }));
}

const card = (fields: Partial<Account> = {}): Partial<Account> => ({
  id: 'card',
  type: 'credit',
  mask: '2222',
  ...fields,
});
const PAID = 'PAYMENT THANK YOU';

describe('an account that is left out', () => {
  it('makes what is sent to a card or to checking doubtful spending, with or without a twin', async () => {
    const counted = await countedBeside(
      [
        [card({ includeInRate: false }), [['2026-10-12', 300, PAID]]],
        [{ id: 'other', mask: '3333', includeInRate: false }, [['2026-10-15', 400, 'Transfer in']]],
      ],
      [
        ['2026-10-12', -300, 'DISCOVER E-PAYMENT'],
        ['2026-11-26', -310, 'DISCOVER E-PAYMENT'],
        ['2026-10-15', -400, 'Transfer out'],
        ['2026-11-15', -410, 'Transfer to XXXX3333'],
        ['2026-11-16', 420, 'Transfer from XXXX3333'],
      ],
    );
    expect(counted).toEqual([
      ...Array(2).fill('debt left_out_account?'),
      ...Array(2).fill('other left_out_account?'),
      'transfer bank_transfer',
    ]);
  });

  it('leaves saving a transfer', async () => {
    const savings = { id: 'savings', type: 'savings', mask: '4444', includeInRate: false } as const;
    expect(
      await countedBeside(
        [[savings, [['2026-10-15', 400, 'Transfer in']]]],
        [['2026-10-15', -400, 'Transfer out']],
      ),
    ).toEqual(['transfer pair']);
  });
});

describe('a replaced card', () => {
  it('is known by its old digits and its new ones', async () => {
    const counted = await countedBeside(
      [[card({ formerMasks: ['5555'] }), [['2026-10-12', 300, PAID]]]],
      [
        ['2026-10-12', -300, 'Payment to card ending in 5555'],
        ['2026-11-26', -310, 'Payment to card ending in 2222'],
        ['2026-11-26', -320, 'Payment to card ending in 9999'],
      ],
    );
    expect(counted).toEqual([
      'transfer card_payment',
      'transfer card_payment_in_transit',
      'debt unlinked_card',
    ]);
  });

  it('may be a second account, and its payments count only while neither has data', async () => {
    const old = card({ coverage: [{ from: '2026-07-01', to: '2026-07-31' }], closed: true });
    const next = card({ id: 'next', mask: '5555', coverage: [{ from: '2026-10-01', to: '2026-11-27' }] });
    const counted = await countedBeside(
      [
        [old, [['2026-07-12', 300, PAID]]],
        [next, [['2026-10-12', 330, PAID]]],
      ],
      [
        ['2026-07-12', -300, 'DISCOVER E-PAYMENT'],
        ['2026-09-12', -320, 'DISCOVER E-PAYMENT'],
        ['2026-10-12', -330, 'DISCOVER E-PAYMENT'],
        ['2026-11-25', -340, 'DISCOVER E-PAYMENT'],
      ],
    );
    expect(counted).toEqual([
      'transfer card_payment',
      'debt card_not_covered',
      'transfer card_payment',
      'transfer card_payment_in_transit',
    ]);
  });
});
