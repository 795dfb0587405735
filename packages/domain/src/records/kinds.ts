import type { z } from 'zod';
import { adviceCardSchema } from './advice';
import { alertRuleSchema, recurringChargeSchema } from './alerts';
import { accountSchema, linkSchema } from './banking';
import { layoutSchema } from './layout';
import { budgetLineSchema, contributionSchema, goalSchema } from './planning';
import { lessonSchema, transactionSchema } from './transaction';
import { noticeSchema, profileSchema, subscriptionSchema } from './user';

/** Everything that a user's ledger holds, and that syncs to their devices. */
export const RECORD_SCHEMAS = {
  profile: profileSchema,
  subscription: subscriptionSchema,
  notice: noticeSchema,
  link: linkSchema,
  account: accountSchema,
  transaction: transactionSchema,
  lesson: lessonSchema,
  goal: goalSchema,
  contribution: contributionSchema,
  budgetLine: budgetLineSchema,
  advice: adviceCardSchema,
  recurringCharge: recurringChargeSchema,
  alertRule: alertRuleSchema,
  layout: layoutSchema,
};

export type Kind = keyof typeof RECORD_SCHEMAS;
export type RecordOf<K extends Kind> = z.infer<(typeof RECORD_SCHEMAS)[K]>;
