import { maskAccountNumbers } from '../import/formats/accountNumbers';
import type { LedgerWrite } from '../ledger/ledgers';
import type { Services } from '../services';

const BANK_TEXTS = ['description', 'payee', 'bankType', 'providerCategory'] as const;

/** Format 1 kept a number that had spaces in it, or no word such as "account" before it. */
export function cutAccountNumbers(_services: Services, { draft }: LedgerWrite): void {
  for (const row of draft.all('transaction')) {
    const changes = BANK_TEXTS.flatMap((field) => {
      const cut = row[field] && maskAccountNumbers(row[field]);
      return cut === row[field] ? [] : [[field, cut] as const];
    });
    if (changes.length > 0) draft.put('transaction', { ...row, ...Object.fromEntries(changes) });
  }
  for (const account of draft.all('account')) {
    const name = maskAccountNumbers(account.name);
    if (name !== account.name) draft.put('account', { ...account, name });
  }
}
