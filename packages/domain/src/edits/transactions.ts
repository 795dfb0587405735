import { z } from 'zod';
import { chooseCategory, chooseCategoryOfEach, forgetCategory } from '../transactions/lessons';
import { allocateRest, refuseIfSplit } from '../transactions/parts';
import { categoryField, contextField, idField, type ContextId } from '../records/fields';
import type { Transaction } from '../records/transaction';
import { orRefuse } from '../common/refusal';
import { forEachThatCan } from './batch';
import { claimed, defineEdit } from './define';

export const MAX_NOTES_LENGTH = 1000;
export const MAX_BATCH_SIZE = 500;

interface PlainFields {
  excludedFromRate?: boolean;
  monthShift?: -1 | 0 | 1;
  notes?: string;
  contextId?: ContextId;
}

/** A record leaves out what is false, zero or empty. */
function withFields(transaction: Transaction, fields: PlainFields): Transaction {
  const { excludedFromRate, monthShift, notes, contextId } = fields;
  const edited = { ...transaction };
  if (excludedFromRate !== undefined) edited.excludedFromRate = excludedFromRate || undefined;
  if (monthShift !== undefined) edited.monthShift = monthShift === 0 ? undefined : monthShift;
  if (notes !== undefined) edited.notes = notes === '' ? undefined : notes;
  if (contextId !== undefined) edited.contextId = contextId;
  return edited;
}

const editTransaction = defineEdit({
  summary: 'Change a transaction',
  method: 'PATCH',
  path: '/transactions/:id',
  input: z.strictObject({
    id: idField,
    categoryId: categoryField
      .nullable()
      .optional()
      .describe('Null takes back the choice and its lesson. Refused on a split'),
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
  effect(draft, { id, categoryId, wholePayee, ...fields }) {
    const edited = withFields(draft.require('transaction', id), fields);
    if (categoryId) refuseIfSplit(edited);
    draft.put('transaction', edited);

    if (categoryId === null) forgetCategory(draft, id);
    else if (categoryId !== undefined) chooseCategory(draft, id, categoryId, wholePayee);
  },
});

const editTransactions = defineEdit({
  summary: 'Change several transactions. A notice names those that cannot take the change (Pro)',
  method: 'PATCH',
  path: '/transactions',
  input: z.strictObject({
    ids: z
      .array(idField)
      .min(1)
      .refine(
        (ids) => ids.length <= MAX_BATCH_SIZE,
        orRefuse(
          'batch_too_large',
          `Up to ${MAX_BATCH_SIZE} transactions can be changed at once.`,
          `Jusqu’à ${MAX_BATCH_SIZE} transactions peuvent être modifiées à la fois.`,
        ),
      ),
    categoryId: categoryField.optional(),
    replaceSplits: z
      .boolean()
      .optional()
      .describe('With a category: erase splits, which are otherwise refused'),
    contextId: contextField.optional(),
    excludedFromRate: z.boolean().optional(),
    goalId: idField
      .optional()
      .describe('Gets what each has not given to a goal yet; a transfer pair gives once'),
  }),
  needsPro: () => true,
  claimsOwnFields: true,
  effect(draft, { ids, replaceSplits, ...change }, now) {
    const recategorized: string[] = [];
    if (change.goalId !== undefined) draft.require('goal', change.goalId);
    forEachThatCan(draft, [...new Set(ids)], now, (id) => {
      const { categoryId, goalId, ...fields } = claimed(draft, `/transactions/${id}`, change);
      const edited = withFields(draft.require('transaction', id), fields);
      if (categoryId && replaceSplits && draft.claim(`/transactions/${id}/split`)) edited.splits = undefined;
      if (categoryId) refuseIfSplit(edited);
      if (goalId !== undefined) allocateRest(draft, edited, goalId);
      else draft.put('transaction', edited);
      if (categoryId) recategorized.push(id);
    });
    if (change.categoryId) chooseCategoryOfEach(draft, recategorized, change.categoryId);
  },
});

export const transactionEdits = { editTransaction, editTransactions };
