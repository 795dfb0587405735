import { addMonths, monthOf } from '../common/calendar';
import { addToGroup, groupBy } from '../common/grouping';
import type { Ledger } from '../ledger/ledger';
import { accountLabel } from '../records/accountLabel';
import type { ContextId } from '../records/fields';
import { countedMonth, type Reason, type Transaction } from '../records/transaction';
import { totalOf, type CountedLine } from './lines';
import { periodLines } from './monthly';
import { partyOf } from './movements';
import { firstMonthOf, includesMonth, lastMonthOf, periodOf, type Period } from './periods';
import { KEPT_PLACES, type KeptPart } from './schema';

// Where what was kept is now. The accounts gained all that was posted to them in the period. Kept differs from
// that only by rows that are posted and not counted, or counted and posted in another month.

type KeptPlace = KeptPart['place'];

export interface KeptGroup extends KeptPart {
  /** Whether `cents` counts money in, or money out, as positive. */
  direction: 'in' | 'out';
  lines: CountedLine[];
}

const PLACE_OF_REASON: Partial<Record<Reason, KeptPlace>> = {
  own_savings: 'savings',
  retirement_withdrawal: 'savings',
  borrowing: 'borrowing',
  card_payment_in_transit: 'between',
  wallet: 'between',
};

function placeOfTransfer(
  ledger: Ledger,
  { counterAccountId, twinId, reason, guess }: Transaction,
): KeptPlace {
  const twin = twinId === undefined ? undefined : ledger.get('transaction', twinId);
  const otherId = twin?.categoryId === 'transfer' ? twin.accountId : twin ? undefined : counterAccountId;
  const other = otherId === undefined ? undefined : ledger.get('account', otherId);
  if (other?.includeInRate) return 'between';
  const known = PLACE_OF_REASON[reason] ?? PLACE_OF_REASON[guess.reason];
  if (known || !other) return known ?? 'unseen';
  if (other.type === 'credit') return 'borrowing';
  return other.type === 'checking' ? 'unseen' : 'savings';
}

/** Only the sides that do not cancel: one that arrives in another period, or in another currency. */
function withoutPairs(lines: readonly CountedLine[]): CountedLine[] {
  const whole = lines.filter(({ transaction }) => !transaction.splits);
  const byId = new Map(whole.map((line) => [line.transaction.id, line]));
  return lines.filter(({ transaction: { id, twinId = '' }, homeCents }) => {
    const twin = byId.get(twinId);
    return !byId.has(id) || twin?.transaction.twinId !== id || twin.homeCents !== 0 - (homeCents ?? 0);
  });
}

/** The parts of Kept, which add up to it to the cent. By place, largest first. */
export function keptGroups(ledger: Ledger, period: Period, context?: ContextId): KeptGroup[] {
  const byPlace = new Map<KeptPlace, CountedLine[]>();
  const around = periodOf(addMonths(firstMonthOf(period), -1), addMonths(lastMonthOf(period), 1));
  for (const line of periodLines(ledger, around, context)) {
    const { transaction, notCounted, homeCents } = line;
    if (!homeCents || notCounted === 'account_left_out' || notCounted === 'pending') continue;
    const isPosted = includesMonth(period, monthOf(transaction.date));
    const isCounted = !notCounted && includesMonth(period, countedMonth(transaction));
    if (isPosted) addToGroup(byPlace, 'account', line);
    if (isPosted === isCounted) continue;
    if (!notCounted) addToGroup(byPlace, isPosted ? 'counted_elsewhere' : 'counted_here', line);
    else if (notCounted === 'excluded') addToGroup(byPlace, 'excluded', line);
    else addToGroup(byPlace, placeOfTransfer(ledger, transaction), line);
  }
  byPlace.set('between', withoutPairs(byPlace.get('between') ?? []));

  function groupsIn(place: KeptPlace): KeptGroup[] {
    const isByPayee = place === 'savings' || place === 'borrowing' || place === 'unseen';
    const direction = place === 'account' || place === 'counted_here' ? 'in' : 'out';
    const grouped = groupBy(byPlace.get(place) ?? [], ({ transaction }) =>
      place === 'account' ? transaction.accountId : isByPayee ? partyOf(transaction) : '',
    );
    return [...grouped].map(([key, lines]) => {
      const account = place === 'account' ? ledger.get('account', key) : undefined;
      // An address names a payee by its oldest row, so that no name is in one.
      const id = isByPayee ? lines.at(-1)?.transaction.id : key;
      // A bank may word each direction apart ("to TFSA", "from TFSA"), so the larger one names the group.
      const total = totalOf(lines);
      const payee = isByPayee
        ? lines.find((line) => line.amountCents * total > 0)?.transaction.payee
        : undefined;
      return {
        place,
        name: account ? accountLabel(account) : payee,
        accountType: account?.type,
        cents: direction === 'in' ? -total : total,
        figure: id ? `kept.${place}.${id}` : `kept.${place}`,
        direction,
        lines,
      };
    });
  }

  return KEPT_PLACES.flatMap((place) =>
    groupsIn(place)
      .filter(({ cents }) => cents !== 0)
      .sort((a, b) => Math.abs(b.cents) - Math.abs(a.cents) || a.figure.localeCompare(b.figure)),
  );
}
