import { z } from 'zod';
import type { Draft } from '../ledger/draft';
import { unallocate } from '../goals/allocations';
import {
  contributionFieldsSchema,
  goalFieldsSchema,
  positiveCentsField,
  targetDateRule,
} from '../goals/rules';
import { dayField, homeCurrencyField, idField } from '../records/fields';
import { parseOrRefuse, refusal } from '../common/refusal';
import { requirePro } from '../account/tiers';
import { defineEdit, given } from './define';

// Short and without a colon, because an allocation's contribution has the id `transaction:goal`.
const newIdField = z
  .string()
  .regex(/^[\w-]{1,50}$/)
  .describe('Made by the client');

// An edit can wait offline until after the target date that it sets.
const madeOnField = dayField
  .optional()
  .describe('The day that the user made this edit, which a new target date must follow; today unless given');

function refuseTakenId(draft: Draft, kind: 'goal' | 'contribution', id: string): void {
  if (!draft.get(kind, id)) return;
  throw refusal('already_exists', 'This item already exists.', 'Cet élément existe déjà.', 409);
}

const createGoal = defineEdit({
  summary: 'Create a goal',
  method: 'POST',
  path: '/goals',
  input: goalFieldsSchema.partial({ startingCents: true, targetDate: true, priority: true }).extend({
    id: newIdField,
    currency: homeCurrencyField.optional().describe('The home currency unless given'),
    madeOn: madeOnField,
  }),
  effect(draft, { targetDate = null, startingCents = 0, priority = 2, currency, madeOn, ...fields }, now) {
    const { ledger } = draft;
    refuseTakenId(draft, 'goal', fields.id);
    draft.put('goal', {
      ...fields,
      startingCents,
      priority,
      targetDate: parseOrRefuse(targetDateRule(madeOn ?? ledger.today(now)), targetDate) ?? undefined,
      currency: currency ?? ledger.profile.homeCurrency,
      archived: false,
      congratulated: false,
      createdAt: now,
    });
  },
});

const editGoal = defineEdit({
  summary: 'Change a goal, archive it or bring it back',
  method: 'PATCH',
  path: '/goals/:id',
  input: goalFieldsSchema
    .partial()
    .extend({ id: idField, archived: z.boolean().optional(), madeOn: madeOnField }),
  effect(draft, { targetDate, madeOn, ...fields }, now) {
    const goal = { ...draft.require('goal', fields.id), ...given(fields) };
    if (targetDate !== undefined) {
      const rule = targetDateRule(madeOn ?? draft.ledger.today(now), goal.targetDate);
      goal.targetDate = parseOrRefuse(rule, targetDate) ?? undefined;
    }
    draft.put('goal', goal);
  },
});

const claimCongratulation = defineEdit({
  summary: 'Ask to be the one device that congratulates on a reached goal. The first to ask gets it',
  method: 'POST',
  path: '/goals/:id/congratulation',
  input: z.strictObject({ id: idField, claim: newIdField }),
  effect(draft, { id, claim }) {
    const goal = draft.require('goal', id);
    if (goal.celebratedBy === null) draft.put('goal', { ...goal, celebratedBy: claim });
  },
});

const deleteGoal = defineEdit({
  summary: 'Delete a goal, with its contributions and the allocations to it',
  method: 'DELETE',
  path: '/goals/:id',
  input: z.strictObject({ id: idField }),
  effect(draft, { id }) {
    if (!draft.get('goal', id)) return;
    draft.remove('goal', id);
    for (const contribution of draft.all('contribution')) {
      if (contribution.goalId === id) draft.remove('contribution', contribution.id);
    }
    for (const transaction of draft.all('transaction')) unallocate(draft, transaction, id);
  },
});

const addContribution = defineEdit({
  summary: 'Record money set aside for a goal',
  method: 'POST',
  path: '/goals/:goalId/contributions',
  input: z.strictObject({
    id: newIdField,
    goalId: idField,
    amountCents: positiveCentsField.describe('In the goal’s currency'),
    date: dayField.optional().describe('YYYY-MM-DD; today unless given'),
  }),
  effect(draft, { id, goalId, amountCents, date }, now) {
    draft.require('goal', goalId);
    refuseTakenId(draft, 'contribution', id);
    const today = draft.ledger.today(now);
    const fields = parseOrRefuse(contributionFieldsSchema(today), { amountCents, date: date ?? today });
    draft.put('contribution', { id, goalId, ...fields, createdAt: now });
  },
});

const removeContribution = defineEdit({
  summary: 'Remove a contribution. One that comes from an allocation takes it along, which needs Pro',
  method: 'DELETE',
  path: '/contributions/:id',
  input: z.strictObject({ id: idField }),
  effect(draft, { id }, now) {
    const contribution = draft.get('contribution', id);
    if (!contribution) return;
    draft.remove('contribution', id);
    if (contribution.transactionId === undefined) return;
    requirePro(draft.ledger, now);
    unallocate(draft, draft.require('transaction', contribution.transactionId), contribution.goalId);
  },
});

export const goalEdits = {
  createGoal,
  editGoal,
  claimCongratulation,
  deleteGoal,
  addContribution,
  removeContribution,
};
