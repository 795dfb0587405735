import { z } from 'zod';
import type { Day } from '../common/calendar';
import type { Cents } from '../common/money';
import { dayField } from '../records/fields';
import { goalSchema } from '../records/planning';
import { orRefuse, refusalsByField, type Refusal } from '../common/refusal';

const LONGEST_GOAL_NAME = 60;
const LARGEST_CENTS = 1_000_000_000;

/** For amounts that the user plans or sets aside. */
export const plannedCentsField = z
  .int()
  .refine(
    (cents) => cents >= 0,
    orRefuse('amount_negative', 'The amount cannot be negative.', 'Le montant ne peut pas être négatif.'),
  )
  .refine(
    (cents) => cents <= LARGEST_CENTS,
    orRefuse(
      'amount_too_large',
      'The amount can be at most $10,000,000.',
      'Le montant ne peut pas dépasser 10\u00a0000\u00a0000\u00a0$.',
    ),
  );

export const positiveCentsField = z
  .int()
  .refine(
    (cents) => cents > 0,
    orRefuse('amount_not_positive', 'The amount must be more than 0.', 'Le montant doit être supérieur à 0.'),
  )
  .pipe(plannedCentsField);

const nameField = z
  .string()
  .trim()
  .refine((name) => name !== '', orRefuse('goal_name_missing', 'Give the goal a name.', 'Nommez l’objectif.'))
  .refine(
    (name) => [...name].length <= LONGEST_GOAL_NAME,
    orRefuse(
      'goal_name_too_long',
      `A name can have up to ${LONGEST_GOAL_NAME} characters.`,
      `Un nom peut compter jusqu’à ${LONGEST_GOAL_NAME} caractères.`,
    ),
  );

/** What the goal form holds. */
export const goalFieldsSchema = z.strictObject({
  name: nameField,
  targetCents: positiveCentsField,
  startingCents: plannedCentsField,
  targetDate: dayField.nullable().describe('YYYY-MM-DD, in the future; null for none'),
  priority: goalSchema.shape.priority,
});
export type GoalFields = z.infer<typeof goalFieldsSchema>;

/** A new target date is in the future. The one that a goal already has may have passed. */
export function targetDateRule(today: Day, current?: Day): z.ZodType<Day | null> {
  return dayField
    .refine(
      (date) => date > today || date === current,
      orRefuse('goal_date_passed', 'Choose a date after today.', 'Choisissez une date après aujourd’hui.'),
    )
    .nullable();
}

/** The problem of each field of the goal form. */
export function goalRefusals(
  fields: GoalFields,
  today: Day,
  current?: Day,
): Partial<Record<string, Refusal>> {
  return refusalsByField(goalFieldsSchema.extend({ targetDate: targetDateRule(today, current) }), fields);
}

/** A contribution is money that has been set aside, so it is never dated ahead. */
export function contributionFieldsSchema(today: Day): z.ZodType<{ amountCents: Cents; date: Day }> {
  return z.object({
    amountCents: positiveCentsField,
    date: dayField.refine(
      (date) => date <= today,
      orRefuse(
        'date_ahead',
        'Choose today or an earlier date.',
        'Choisissez aujourd’hui ou une date passée.',
      ),
    ),
  });
}
