import { z } from 'zod';
import { budgetLineId, planOf } from '../budget/budget';
import { addMonths } from '../common/calendar';
import { EXPENSE_CATEGORY_IDS } from '../transactions/categories';
import { plannedCentsField } from '../goals/rules';
import { homeCurrencyField, monthField } from '../records/fields';
import { refusal } from '../common/refusal';
import { defineEdit } from './define';

const planCategory = defineEdit({
  summary: 'Plan a category’s spending for a month',
  method: 'PUT',
  path: '/budget/:month/:categoryId',
  input: z.strictObject({
    month: monthField,
    categoryId: z.enum(EXPENSE_CATEGORY_IDS),
    plannedCents: plannedCentsField.nullable().describe('Null removes the plan'),
    currency: homeCurrencyField.optional().describe('The home currency unless given'),
  }),
  effect(draft, { month, categoryId, plannedCents, currency = draft.ledger.profile.homeCurrency }) {
    const id = budgetLineId(month, categoryId);
    if (plannedCents === null) draft.remove('budgetLine', id);
    else draft.put('budgetLine', { id, month, categoryId, plannedCents, currency });
  },
});

const copyLastPlan = defineEdit({
  summary: 'Give each category that was planned the month before the same amount',
  method: 'POST',
  path: '/budget/:month/copy',
  input: z.strictObject({ month: monthField }),
  effect(draft, { month }) {
    const lines = planOf(draft.ledger, addMonths(month, -1));
    if (lines.length === 0) {
      throw refusal('no_plan', 'The month before has no plan.', 'Le mois précédent n’a pas de budget.');
    }
    for (const line of lines) {
      if (!draft.claim(`/budget/${month}/${line.categoryId}`)) continue;
      draft.put('budgetLine', { ...line, id: budgetLineId(month, line.categoryId), month });
    }
  },
});

export const budgetEdits = { planCategory, copyLastPlan };
