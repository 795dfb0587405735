import { z } from 'zod';
import { allocate, MAX_ALLOCATIONS, MAX_SPLIT_LINES, MIN_SPLIT_LINES, split } from '../transactions/parts';
import { idField } from '../records/fields';
import { allocationSchema, splitLineSchema } from '../records/transaction';
import { orRefuse } from '../common/refusal';
import { defineEdit } from './define';

const setSplit = defineEdit({
  summary: 'Split a transaction across categories (Pro)',
  method: 'PUT',
  path: '/transactions/:id/split',
  input: z.strictObject({
    id: idField,
    lines: z
      .array(splitLineSchema)
      .refine(
        ({ length }) => length >= MIN_SPLIT_LINES && length <= MAX_SPLIT_LINES,
        orRefuse(
          'split_length',
          `A split has ${MIN_SPLIT_LINES} to ${MAX_SPLIT_LINES} lines.`,
          `Un fractionnement compte de ${MIN_SPLIT_LINES} à ${MAX_SPLIT_LINES} lignes.`,
        ),
      )
      .refine(
        (lines) => lines.every(({ amountCents }) => amountCents !== 0),
        orRefuse('empty_line', 'Each line needs an amount.', 'Chaque ligne doit avoir un montant.'),
      )
      .describe('Positive for money out; they sum to the transaction’s amount'),
  }),
  needsPro: () => true,
  effect(draft, { id, lines }) {
    split(draft, draft.require('transaction', id), lines);
  },
});

const removeSplit = defineEdit({
  summary: 'Return a split transaction to the category that it had (Pro)',
  method: 'DELETE',
  path: '/transactions/:id/split',
  input: z.strictObject({ id: idField }),
  needsPro: () => true,
  effect(draft, { id }) {
    draft.put('transaction', { ...draft.require('transaction', id), splits: undefined });
  },
});

const setAllocations = defineEdit({
  summary: 'Replace a transaction’s allocations to goals and contexts (Pro)',
  method: 'PUT',
  path: '/transactions/:id/allocations',
  input: z.strictObject({
    id: idField,
    allocations: z
      .array(allocationSchema)
      .refine(
        ({ length }) => length <= MAX_ALLOCATIONS,
        orRefuse(
          'too_many_allocations',
          `A transaction can have up to ${MAX_ALLOCATIONS} allocations.`,
          `Une transaction peut compter jusqu’à ${MAX_ALLOCATIONS} affectations.`,
        ),
      )
      .refine(
        (all) => all.every(({ goalId, contextId }) => (goalId === undefined) !== (contextId === undefined)),
        orRefuse(
          'allocation_target',
          'Each allocation goes to one goal or one context.',
          'Chaque affectation vise un seul objectif ou un seul contexte.',
        ),
      )
      .refine(
        (all) => new Set(all.map(({ goalId, contextId }) => `${goalId} ${contextId}`)).size === all.length,
        orRefuse(
          'allocation_repeated',
          'Name each goal or context only once.',
          'Indiquez chaque objectif ou contexte une seule fois.',
        ),
      )
      .refine(
        (all) => all.every(({ amountCents }) => amountCents > 0),
        orRefuse(
          'allocation_amount',
          'Each allocation needs an amount above zero.',
          'Chaque affectation doit avoir un montant supérieur à zéro.',
        ),
      )
      .describe('An empty list removes them'),
  }),
  needsPro: () => true,
  effect(draft, { id, allocations }) {
    allocate(draft, draft.require('transaction', id), allocations);
  },
});

export const partEdits = { setSplit, removeSplit, setAllocations };
