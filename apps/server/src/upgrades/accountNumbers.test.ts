import { Draft } from '@savings-rate/domain/ledger/draft';
import { aLedger, anAccount, aTransaction } from '@savings-rate/domain/testing/builders';
import { expect, test } from 'vitest';
import { cutAccountNumbers } from './accountNumbers';

test('stored rows keep four digits of a number, and the user’s own notes stay whole', () => {
  const notes = 'Invoice 73029914';
  const draft = new Draft(
    aLedger({
      accounts: [anAccount({ name: 'Everyday 7302 9914 0068' })],
      transactions: [
        aTransaction({
          id: 'bill',
          description: 'BILL ACCOUNT 7302 9914 0068',
          payee: 'Bill 73029914',
          notes,
        }),
        aTransaction({ id: 'shop', description: 'ALDI 0112' }),
      ],
    }),
  );
  cutAccountNumbers(undefined, { draft });
  expect(draft.changesOf('transaction').map(({ record }) => record)).toMatchObject([
    { id: 'bill', description: 'BILL ACCOUNT XXXX0068', payee: 'Bill #9914', notes },
  ]);
  expect(draft.all('account')[0].name).toBe('Everyday #0068');
});
