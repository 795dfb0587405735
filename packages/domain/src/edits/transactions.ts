import { z } from 'zod';
import { chooseCategory, forgetCategory } from '../lessons';
import { categoryField, contextField, idField } from '../records/fields';
import { orRefuse } from '../refusal';
import { defineEdit } from './define';

export const MAX_NOTES_LENGTH = 1000;

const editTransaction = defineEdit({
  summary: 'Change a transaction',
  method: 'PATCH',
  path: '/transactions/:id',
  input: z.strictObject({
    id: idField,
    categoryId: categoryField.nullable().optional().describe('Null takes back the choice and its lesson'),
    wholePayee: z.boolean().optional().describe('With a category: change this payee’s earlier rows too'),
    excludedFromRate: z.boolean().optional(),
    monthShift: z.literal([-1, 0, 1]).optional(),
    notes: z
      .string()
      .refine(
        (notes) => notes.length <= MAX_NOTES_LENGTH,
        orRefuse(
          'notes_too_long',
          `Notes can have up to ${MAX_NOTES_LENGTH} characters.`,
          `Une note peut compter jusqu’à ${MAX_NOTES_LENGTH} caractères.`,
        ),
      )
      .optional(),
    contextId: contextField.optional().describe('Pro'),
  }),
  needsPro: ({ contextId }) => contextId !== undefined,
  effect(draft, { id, categoryId, wholePayee, excludedFromRate, monthShift, notes, contextId }) {
    const edited = { ...draft.require('transaction', id) };
    if (excludedFromRate !== undefined) edited.excludedFromRate = excludedFromRate || undefined;
    if (monthShift !== undefined) edited.monthShift = monthShift === 0 ? undefined : monthShift;
    if (notes !== undefined) edited.notes = notes === '' ? undefined : notes;
    if (contextId !== undefined) edited.contextId = contextId;
    draft.put('transaction', edited);

    if (categoryId === null) forgetCategory(draft, id);
    else if (categoryId !== undefined) chooseCategory(draft, id, categoryId, { wholePayee });
  },
});

export const transactionEdits = { editTransaction };
