import {
  addMonths,
  dayOfMonth,
  daysBetween,
  daysInMonth,
  monthOf,
  type Day,
  type Month,
} from '../common/calendar';
import { RATE_SCALE, rateOn } from '../common/exchange';
import type { Ledger } from '../ledger/ledger';
import { countedMonth, type Transaction } from '../records/transaction';
import { sameDayLastMonth } from './causes';
import { figureOf } from './figures';
import { basisOf } from './lines';
import { hasOnlyCards } from './mainAccounts';
import { isRunning, lacksDays, missingDaysIn, type Viewpoint } from './months';
import { partyOf } from './movements';
import { daysOf, isOneMonth, monthsOf, type Period } from './periods';
import { rowsIn, SLACK_DAYS, surplusIn, type Regular } from './regular';
import type { Move, Note } from './schema';
import type { Progress } from './standing';
import { keptOf, periodTotals, rateOf, totalsOf } from './totals';
import { unusualPayments, type UnusualPayment } from './usual';

const FEWEST_ROWS_FOR_A_HABIT = 3;
const MOST_UNUSUAL_NOTES = 2;
/** Over a year, a payment that was large for its month may not be worth a sentence. */
const LEAST_UNUSUAL_SHARE = 0.03;
const COUNT_NOTE = { pay: 'paydays', deposit: 'deposits', bill: 'bills' } as const;

/** Accounts that lack the same days share a note. */
function missingDataNotes(ledger: Ledger, period: Period, today: Day): Note[] {
  const notes = new Map<string, Extract<Note, { kind: 'missing_data' }>>();
  for (const account of [...ledger.all('account')].sort((a, b) => a.name.localeCompare(b.name))) {
    const gaps = missingDaysIn(account, period, today);
    if (gaps.length === 0) continue;
    const key = JSON.stringify(gaps);
    const accountIds = [...(notes.get(key)?.accountIds ?? []), account.id];
    notes.set(key, { kind: 'missing_data', accountIds, gaps });
  }
  return [...notes.values()];
}

function runningNotes(ledger: Ledger, view: Viewpoint, { reached, expected = [] }: Progress): Note[] {
  const before = reached ? sameDayLastMonth(ledger, reached, view) : undefined;
  const lastMonth = before && { day: before.day, rate: before.totals.rate, keptCents: keptOf(before.totals) };
  const toCome = expected
    .map(({ regular: { kind, payee, usualCents }, days }) => ({
      kind: `${kind}_expected` as const,
      payee,
      dates: days,
      eachCents: usualCents,
    }))
    .sort((a, b) => String(a.dates).localeCompare(String(b.dates)));
  return [{ kind: 'running', lastMonth }, ...toCome];
}

/** Counts a row in a month beside its date, if it lies within days of that month. */
function moveOf(row: Transaction | undefined, month: Month): Move | undefined {
  if (!row || row.monthShift) return undefined;
  const day = dayOfMonth(row.date);
  const monthShift = month < monthOf(row.date) ? -1 : 1;
  const daysAway = monthShift < 0 ? day - 1 : daysInMonth(monthOf(row.date)) - day;
  return daysAway <= SLACK_DAYS ? { transactionId: row.id, date: row.date, monthShift, month } : undefined;
}

/** The move that evens a month out. A third fortnightly pay belongs where it fell, and has none. */
function evenOut(regular: Regular, month: Month): Move | undefined {
  if (regular.cadence.everyDays) return undefined;
  const [before, after] = [addMonths(month, -1), addMonths(month, 1)];
  const own = rowsIn(regular, month);
  if (surplusIn(regular, month) > 0) {
    const wasLate = surplusIn(regular, before) < 0 && regular.rows.some((row) => countedMonth(row) < month);
    return (wasLate ? moveOf(own[0], before) : undefined) ?? moveOf(own.at(-1), after);
  }
  const spareIn = (some: Month): Transaction[] => (surplusIn(regular, some) > 0 ? rowsIn(regular, some) : []);
  return moveOf(spareIn(before).at(-1), month) ?? moveOf(spareIn(after)[0], month);
}

function countNotes(ledger: Ledger, regular: Regular, month: Month, today: Day): Note[] {
  const { kind, payee, rows, cadence, usualCents } = regular;
  const surplus = surplusIn(regular, month);
  if (surplus === 0 || rows.length < FEWEST_ROWS_FOR_A_HABIT) return [];
  const move = evenOut(regular, month);
  const lastBefore = rows.findLast((row) => countedMonth(row) < month);
  const account = ledger.get('account', regular.accountId);
  const wasDue =
    lastBefore !== undefined && daysBetween(lastBefore.date, daysOf(month).from) <= cadence.longestGap;
  const isKnown = !isRunning(month, today) && account && !lacksDays(account, month, today);
  if (surplus < 0 && !move && !(wasDue && isKnown)) return [];
  const usualCount = cadence.perMonth;
  return [
    { kind: COUNT_NOTE[kind], payee, count: usualCount + surplus, usualCount, eachCents: usualCents, move },
  ];
}

function unusualNotes(ledger: Ledger, period: Period, view: Viewpoint): Note[] {
  const totals = periodTotals(ledger, period, view.context);
  const payments = unusualPayments(ledger, monthsOf(period), view);
  // Over a year, a yearly or quarterly bill is part of the picture and no exception to it.
  const recurs = ({ transaction, yearBefore }: UnusualPayment): boolean =>
    yearBefore !== undefined ||
    payments.filter((other) => partyOf(other.transaction) === partyOf(transaction)).length > 2;
  return payments
    .filter(
      (some) =>
        isOneMonth(period) || (some.cents >= totals.incomeCents * LEAST_UNUSUAL_SHARE && !recurs(some)),
    )
    .slice(0, MOST_UNUSUAL_NOTES)
    .map(({ transaction, cents, yearBefore }) => {
      const own = totalsOf([transaction], basisOf(ledger, view.context));
      return {
        kind: 'unusual',
        payee: transaction.payee,
        date: transaction.date,
        cents,
        yearBefore: yearBefore && { date: yearBefore.transaction.date, cents: yearBefore.cents },
        rateWithout: rateOf(totals.incomeCents - own.incomeCents, totals.spendingCents - own.spendingCents),
        keptWithoutCents: keptOf(totals) + cents,
        figure: `row.${transaction.id}`,
      };
    });
}

function cardNotes(ledger: Ledger, period: Period, { context }: Viewpoint): Note[] {
  return (['unlinked_card', 'card_not_covered'] as const).flatMap((kind) => {
    const cents = figureOf(ledger, period, kind, context)?.totalCents ?? 0;
    return cents > 0 ? [{ kind, cents, figure: kind }] : [];
  });
}

/** Converted pay and converted bills each have their note: netted, they would mean nothing. */
function conversionNotes(ledger: Ledger, period: Period, { context }: Viewpoint): Note[] {
  return (['income', 'spending'] as const).flatMap((place): Note[] => {
    const figure = `converted.${place}`;
    const { lines = [], totalCents: cents = 0 } = figureOf(ledger, period, figure, context) ?? {};
    const latest = lines[0]?.transaction;
    const reference = latest && rateOn(ledger.rates, latest.date);
    if (!reference) return [];
    const [rateDay, scaledRate] = reference;
    return [
      {
        kind: 'converted',
        place,
        cents,
        currency: latest.exchange?.currency ?? latest.currency,
        count: new Set(lines.map(({ transaction }) => transaction)).size,
        cadPerUsd: scaledRate / RATE_SCALE,
        rateDay,
        ageDays: Math.max(0, daysBetween(rateDay, latest.date)),
        figure,
      },
    ];
  });
}

/** What to know about a period, each only when it is true. */
export function notesOf(
  ledger: Ledger,
  period: Period,
  view: Viewpoint,
  progress: Progress,
  regulars: readonly Regular[],
): Note[] {
  const { today } = view;
  return [
    ...(hasOnlyCards(ledger) ? [{ kind: 'only_cards' as const }] : []),
    ...missingDataNotes(ledger, period, today),
    ...(isRunning(period, today) ? runningNotes(ledger, view, progress) : []),
    ...regulars.flatMap((regular) => countNotes(ledger, regular, period, today)),
    ...unusualNotes(ledger, period, view),
    ...cardNotes(ledger, period, view),
    ...conversionNotes(ledger, period, view),
  ];
}
