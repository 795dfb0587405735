import { z } from 'zod';
import { idField } from '../records/fields';
import { defineEdit, given } from './define';

const editAccount = defineEdit({
  summary: 'Include an account in the rate, leave it out, or mark it closed',
  method: 'PATCH',
  path: '/accounts/:id',
  input: z.strictObject({
    id: idField,
    includeInRate: z.boolean().optional(),
    closed: z.boolean().optional(),
  }),
  effect(draft, input) {
    draft.put('account', { ...draft.require('account', input.id), ...given(input) });
    for (const transaction of draft.all('transaction')) {
      if (transaction.counterAccountId === input.id) draft.putSettled(transaction);
    }
  },
});

export const accountEdits = { editAccount };
