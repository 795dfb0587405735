import { addDays, type Day } from '../common/calendar';
import type { Draft } from '../ledger/draft';
import { convertRow } from '../common/exchange';
import type { Ledger } from '../ledger/ledger';
import type { Cents } from '../common/money';
import type { AlertKind, AlertRule, RecurringCharge } from '../records/alerts';
import type { Transaction } from '../records/transaction';
import { isDisowned } from '../recurring/groups';
import { isOngoing } from '../recurring/schedule';
import { tierAt } from '../account/tiers';

const REMINDER_DAYS = 3;

/** What a bank just sent. The draft holds it; the draft's ledger is as it was before. */
export interface BankNews {
  added: readonly Transaction[];
  revised: readonly Transaction[];
  removedIds: readonly string[];
}

/** The rule if it is on. Without Pro it is kept, but paused. */
export function ruleInForce(ledger: Ledger, kind: AlertKind, now: number): AlertRule | undefined {
  return tierAt(ledger, now) === 'pro' ? ledger.get('alertRule', kind) : undefined;
}

export interface Threshold {
  cents: Cents;
  currency: string;
}

export function thresholdOf({ profile }: Ledger, rule: AlertRule | undefined): Threshold | undefined {
  if (rule?.thresholdCents === undefined) return undefined;
  return { cents: rule.thresholdCents, currency: rule.currency ?? profile.homeCurrency };
}

/** Some banks withdraw a pending row and send the posted one under an id of its own. */
function replaces(posted: Transaction, pending: Transaction): boolean {
  return (
    posted.accountId === pending.accountId &&
    (posted.amountCents === pending.amountCents || posted.payee === pending.payee)
  );
}

/** The movements of money that have just gone over a threshold, each once, largest first. */
export function newlyOver(
  ledger: Ledger,
  news: BankNews,
  threshold: Threshold,
  toldIds: ReadonlySet<string>,
): Transaction[] {
  // Where there is no exchange rate, the row's own amount is the best measure that we have.
  const sizeOf = (row: Transaction): Cents =>
    Math.abs(convertRow(row.amountCents, row, threshold.currency, ledger.rates) ?? row.amountCents);
  const isOver = (row: Transaction | undefined): row is Transaction =>
    row !== undefined && sizeOf(row) > threshold.cents;
  const withdrawn = news.removedIds
    .map((id) => ledger.get('transaction', id))
    .filter((row): row is Transaction => row?.pending === true && isOver(row));
  const arrivedIds = new Set(news.added.map(({ id }) => id));

  function wasTold(row: Transaction): boolean {
    const before = ledger.get('transaction', row.id);
    if (before) return isOver(before);
    const index = withdrawn.findIndex((pending) => replaces(row, pending));
    if (index >= 0) return withdrawn.splice(index, 1).length > 0;
    // A transfer has two rows: the one already told speaks for both, or else the one going out.
    const { twinId = '' } = row;
    return toldIds.has(twinId) || (arrivedIds.has(twinId) && row.amountCents < 0);
  }

  return [...news.added, ...news.revised]
    .filter((row) => isOver(row) && !wasTold(row))
    .sort((a, b) => sizeOf(b) - sizeOf(a));
}

/** The recurring charges that this draft found in the accounts with news, and that are still running. */
export function newlyDetected(draft: Draft, news: BankNews, today: Day): RecurringCharge[] {
  const accountIds = new Set<string | undefined>(
    [...news.added, ...news.revised].map(({ accountId }) => accountId),
  );
  return draft
    .all('recurringCharge')
    .filter((charge) => !draft.ledger.get('recurringCharge', charge.id))
    .filter((charge) => accountIds.has(draft.get('transaction', charge.lastTransactionId)?.accountId))
    .filter((charge) => charge.status === 'detected' && isOngoing(charge, today));
}

export function reminderDay({ nextExpected }: RecurringCharge): Day {
  return addDays(nextExpected, -REMINDER_DAYS);
}

/** A reminder is of use until the day of the charge. */
export function deservesReminder({ status, nextExpected }: RecurringCharge, today: Day): boolean {
  return status !== 'ignored' && today < nextExpected;
}

/** Soonest first. */
export function dueReminders(ledger: Ledger, today: Day): RecurringCharge[] {
  return ledger
    .all('recurringCharge')
    .filter((charge) => reminderDay(charge) <= today && deservesReminder(charge, today))
    .filter((charge) => !isDisowned(ledger, charge))
    .sort((a, b) => a.nextExpected.localeCompare(b.nextExpected));
}
