import { newestFirst, type Ledger } from '@savings-rate/domain/ledger/ledger';
import { toDecimal } from '@savings-rate/domain/common/money';
import { basisOf, linesOf, type Place } from '@savings-rate/domain/rate/lines';
import type { Account } from '@savings-rate/domain/records/banking';
import { CONTEXT_IDS } from '@savings-rate/domain/records/fields';
import { countedMonth, type Transaction } from '@savings-rate/domain/records/transaction';
import type { Table } from './csv';

const COUNTS_AS: Record<Place, string> = {
  income: 'income',
  spending: 'spending',
  not_counted: 'not counted',
};

/** A different label for each account: its name and last digits, numbered where those are the same. */
function labelsOf(accounts: readonly Account[]): Map<string, string> {
  const labels = new Map<string, string>();
  const taken = new Set<string>();
  for (const { id, name, mask } of accounts.toSorted((a, b) => (a.id < b.id ? -1 : 1))) {
    const base = mask && !name.includes(mask) ? `${name} ${mask}` : name;
    let label = base;
    for (let number = 2; taken.has(label.toLowerCase()); number += 1) label = `${base} (${number})`;
    taken.add(label.toLowerCase());
    labels.set(id, label);
  }
  return labels;
}

export function transactionsTable(ledger: Ledger): Table<Transaction> {
  const bases = CONTEXT_IDS.map((context) => basisOf(ledger, context));
  const accountLabels = labelsOf(ledger.all('account'));
  return {
    // prettier-ignore
    columns: [
      'date', 'payee', 'description', 'money_in', 'money_out', 'currency', 'account', 'category',
      'counts_as', 'pending', 'counts_in', 'context', 'notes', 'transaction_id',
    ],
    // The months are in order already, but for rows that count in a neighbouring one.
    items: ledger
      .months()
      .flatMap((month) => ledger.month(month))
      .sort(newestFirst),
    rowsOf: (transaction) =>
      bases.flatMap((basis) =>
        linesOf(transaction, basis).map(({ amountCents, categoryId, place }) => [
          transaction.date,
          transaction.payee,
          transaction.description,
          amountCents < 0 ? toDecimal(-amountCents) : '',
          amountCents < 0 ? '' : toDecimal(amountCents),
          transaction.currency,
          accountLabels.get(transaction.accountId),
          categoryId,
          COUNTS_AS[place],
          transaction.pending && 'yes',
          countedMonth(transaction),
          basis.context,
          transaction.notes,
          transaction.id,
        ]),
      ),
  };
}
