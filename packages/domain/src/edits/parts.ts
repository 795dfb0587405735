import { z } from 'zod';
import type { Cents } from '../common/money';
import {
  allocate,
  MAX_SPLIT_LINES,
  MIN_SPLIT_LINES,
  changedAllocations,
  split,
  targetOf,
} from '../transactions/parts';
import { keepContext } from '../transactions/payeeContext';
import { contextField, idField } from '../records/fields';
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

const allocationsField = z
  .array(allocationSchema)
  .refine(
    (all) => all.every(({ goalId, contextId }) => (goalId === undefined) !== (contextId === undefined)),
    orRefuse(
      'allocation_target',
      'Each allocation goes to one goal or one context.',
      'Chaque affectation vise un seul objectif ou un seul contexte.',
    ),
  )
  .refine(
    (all) => new Set(all.map(targetOf)).size === all.length,
    orRefuse(
      'allocation_repeated',
      'Name each goal or context only once.',
      'Indiquez chaque objectif ou contexte une seule fois.',
    ),
  );

const allocationsFrom = (leastCents: Cents): typeof allocationsField =>
  allocationsField.refine(
    (all) => all.every(({ amountCents }) => amountCents >= leastCents),
    orRefuse(
      'allocation_amount',
      'Each allocation needs an amount above zero.',
      'Chaque affectation doit avoir un montant supérieur à zéro.',
    ),
  );

const setAllocations = defineEdit({
  summary: 'Replace a transaction’s allocations to goals and contexts (Pro)',
  method: 'PUT',
  path: '/transactions/:id/allocations',
  input: z.strictObject({
    id: idField,
    allocations: allocationsFrom(1).describe('An empty list removes them'),
  }),
  needsPro: () => true,
  claimsOwnFields: true,
  effect(draft, { id, allocations }) {
    const transaction = draft.require('transaction', id);
    allocate(draft, transaction, [...changedAllocations(transaction.allocations ?? [], []), ...allocations]);
  },
});

const changeAllocations = defineEdit({
  summary: 'Change some of a transaction’s allocations, and leave the others (Pro)',
  method: 'PATCH',
  path: '/transactions/:id/allocations',
  input: z.strictObject({
    id: idField,
    allocations: allocationsFrom(0).describe('An amount of 0 removes one'),
  }),
  needsPro: () => true,
  claimsOwnFields: true,
  effect(draft, { id, allocations }) {
    allocate(draft, draft.require('transaction', id), allocations);
  },
});

const setPayeeContext = defineEdit({
  summary: 'Give a transaction a context, and keep it for its payee’s new ones (Pro)',
  method: 'PUT',
  path: '/transactions/:id/payee-context',
  input: z.strictObject({
    id: idField,
    contextId: contextField.nullable().describe('Null keeps none, and leaves each row its context'),
    wholePayee: z.boolean().optional().describe('Change this payee’s earlier rows too'),
  }),
  needsPro: () => true,
  claimsOwnFields: true,
  effect(draft, { id, contextId, wholePayee = false }) {
    keepContext(draft, draft.require('transaction', id), contextId ?? undefined, wholePayee);
  },
});

export const partEdits = { setPayeeContext, setSplit, removeSplit, setAllocations, changeAllocations };
