import type { Day } from '../common/calendar';
import type { Ledger } from '../ledger/ledger';
import type { RecurringCharge } from '../records/alerts';
import { kindOf } from '../transactions/categories';
import { isOngoing } from './schedule';

const GROUPS = ['detected', 'confirmed', 'ended', 'ignored'] as const;
type RecurringGroup = (typeof GROUPS)[number];

function groupOf(charge: RecurringCharge, today: Day): RecurringGroup {
  return charge.status === 'ignored' || isOngoing(charge, today) ? charge.status : 'ended';
}

/**
 * Its last charge has since become a transfer or income. The record stays, with the user's answer, in case that
 * is undone.
 */
export function isDisowned(ledger: Ledger, { lastTransactionId }: RecurringCharge): boolean {
  const last = ledger.get('transaction', lastTransactionId);
  return last !== undefined && kindOf(last.categoryId) !== 'expense';
}

/** The groups that hold anything, in the order to show, each with the next charge first. */
export function recurringGroups(
  ledger: Ledger,
  today: Day,
): { group: RecurringGroup; charges: RecurringCharge[] }[] {
  const all = ledger
    .all('recurringCharge')
    .filter((charge) => !isDisowned(ledger, charge))
    .sort((a, b) => a.nextExpected.localeCompare(b.nextExpected) || a.id.localeCompare(b.id));
  return GROUPS.map((group) => ({
    group,
    charges: all.filter((charge) => groupOf(charge, today) === group),
  })).filter(({ charges }) => charges.length > 0);
}
