import { z } from 'zod';
import { refusal } from '../common/refusal';
import type { Draft } from '../ledger/draft';
import { ACCOUNT_TYPES, startsIncluded, type Account } from '../records/banking';
import { currencyField, idField } from '../records/fields';
import { isFromFiles } from '../records/providers';
import { defineEdit, given } from './define';

export const MAX_ACCOUNT_NAME_LENGTH = 100;
export const accountNameField = z.string().trim().min(1).max(MAX_ACCOUNT_NAME_LENGTH);

/** The amounts stay as they are: it was their currency that was wrong. */
function changeCurrency(draft: Draft, account: Account, currency: string): void {
  const rows = draft.all('transaction').filter(({ accountId }) => accountId === account.id);
  if (!isFromFiles(draft.require('link', account.linkId)) || rows.some((row) => row.currency === currency)) {
    throw refusal(
      'currency_stated',
      'The bank states the currency of this account’s transactions, so it cannot be changed.',
      'La banque précise la devise des transactions de ce compte, alors elle ne peut pas être changée.',
    );
  }
  for (const row of rows)
    if (row.currency === account.currency) draft.put('transaction', { ...row, currency });
}

/** What follows from the user's word on an account's type. */
function withType(account: Account, type: Account['type']): Partial<Account> {
  const isSameKind = startsIncluded(type) === startsIncluded(account.type);
  return {
    cardQuestion: 'answered',
    includeInRate: isSameKind ? account.includeInRate : startsIncluded(type),
  };
}

const editAccount = defineEdit({
  summary: 'Change an account’s name, type or currency, leave it out of the rate, or mark it closed',
  method: 'PATCH',
  path: '/accounts/:id',
  input: z.strictObject({
    id: idField,
    name: accountNameField.optional(),
    type: z.enum(ACCOUNT_TYPES).optional(),
    currency: currencyField.optional(),
    includeInRate: z.boolean().optional(),
    closed: z.boolean().optional(),
  }),
  effect(draft, input) {
    const account = draft.require('account', input.id);
    if (input.currency && input.currency !== account.currency) changeCurrency(draft, account, input.currency);
    draft.put('account', { ...account, ...(input.type && withType(account, input.type)), ...given(input) });
    for (const transaction of draft.all('transaction')) {
      if (transaction.counterAccountId === input.id) draft.putSettled(transaction);
    }
  },
});

export const accountEdits = { editAccount };
