import type { RateTable } from '@savings-rate/domain/exchange';
import type { Account } from '@savings-rate/domain/records/banking';
import type { BankRow, Reading } from '@savings-rate/domain/records/transaction';
import { mapInTurns } from '../turns';

export interface AccountRow extends BankRow {
  id: string;
  accountId: string;
}

/** All of one user's bank data. Nothing that the user chose takes part. */
export interface Household {
  accounts: readonly Account[];
  rows: readonly AccountRow[];
  rates: RateTable;
}

/** A reading for each row, in the rows' order. */
export function categorize({ accounts, rows }: Household): Promise<Reading[]> {
  const cardIds = new Set(accounts.filter(({ type }) => type === 'credit').map(({ id }) => id));
  return mapInTurns(rows, ({ description, amountCents, accountId }) => ({
    payee: description,
    guess: {
      categoryId: amountCents > 0 || cardIds.has(accountId) ? 'other' : 'other_income',
      reason: 'default',
    },
  }));
}
