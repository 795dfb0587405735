import { addDays, daysBetween, type Day } from '../common/calendar';
import type { Draft } from '../ledger/draft';
import { convertRow } from '../common/exchange';
import type { Ledger } from '../ledger/ledger';
import type { Cents } from '../common/money';
import type { AlertKind, AlertRule, RecurringCharge } from '../records/alerts';
import { OWN_ID } from '../records/fields';
import type { Transaction } from '../records/transaction';
import { isOngoing } from '../recurring/schedule';
import { tierAt } from '../account/tiers';

const REMINDER_DAYS = 3;
/** Older rows are history, as when a bank is reconnected after a month. */
const NEWS_DAYS = 10;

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

/** Where there is no exchange rate, the row's own amount is the best measure that we have. */
function sizeAtHome({ profile, rates }: Ledger, row: Transaction): Cents {
  return Math.abs(convertRow(row.amountCents, row, profile.homeCurrency, rates) ?? row.amountCents);
}

/** Some banks withdraw a pending row and send the posted one under an id of its own. */
function replaces(posted: Transaction, pending: Transaction): boolean {
  return (
    posted.accountId === pending.accountId &&
    (posted.amountCents === pending.amountCents || posted.payee === pending.payee)
  );
}

/** The movements of money that have just gone over a threshold, each once, largest first. */
export function newlyOver(ledger: Ledger, news: BankNews, thresholdCents: Cents, today: Day): Transaction[] {
  const isOver = (row: Transaction | undefined): row is Transaction =>
    row !== undefined && sizeAtHome(ledger, row) > thresholdCents;
  const withdrawn = news.removedIds
    .map((id) => ledger.get('transaction', id))
    .filter((row): row is Transaction => row?.pending === true && isOver(row));
  const arrivedIds = new Set(news.added.map(({ id }) => id));

  function wasTold(row: Transaction): boolean {
    const before = ledger.get('transaction', row.id);
    if (before) return isOver(before);
    const index = withdrawn.findIndex((pending) => replaces(row, pending));
    if (index >= 0) return withdrawn.splice(index, 1).length > 0;
    // A transfer has two rows: the first to arrive speaks for both, or else the one going out.
    return row.twinId !== undefined && (!arrivedIds.has(row.twinId) || row.amountCents < 0);
  }

  return [...news.added, ...news.revised]
    .filter((row) => daysBetween(row.date, today) <= NEWS_DAYS && isOver(row) && !wasTold(row))
    .sort((a, b) => sizeAtHome(ledger, b) - sizeAtHome(ledger, a));
}

/** The subscriptions that this draft found, and that are still running. */
export function newlyDetected(draft: Draft, today: Day): RecurringCharge[] {
  return draft
    .all('recurringCharge')
    .filter((charge) => !draft.ledger.get('recurringCharge', charge.id))
    .filter((charge) => charge.status === 'detected' && isOngoing(charge, today));
}

export function reminderDay({ nextExpected }: RecurringCharge): Day {
  return addDays(nextExpected, -REMINDER_DAYS);
}

/** A reminder is of use until the day of the charge. */
export function deservesReminder({ status, nextExpected }: RecurringCharge, today: Day): boolean {
  return status !== 'ignored' && today < nextExpected;
}

/** Forgets the phone number. A rule that only sent text messages falls back to push, and stays on. */
export function dropPhone(draft: Draft): void {
  draft.put('profile', { ...draft.require('profile', OWN_ID), phoneEnding: undefined });
  for (const rule of draft.all('alertRule')) {
    const others = rule.channels.filter((channel) => channel !== 'sms');
    draft.put('alertRule', { ...rule, channels: others.length > 0 ? others : ['push'] });
  }
}
