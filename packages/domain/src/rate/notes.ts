import {
  addMonths,
  dayInMonth,
  dayOfMonth,
  daysBetween,
  firstDayOf,
  monthOf,
  type Day,
  type Month,
} from '../common/calendar';
import { gapsIn } from '../common/coverage';
import { RATE_SCALE, rateOn } from '../common/exchange';
import type { Ledger } from '../ledger/ledger';
import { countedMonth } from '../records/transaction';
import { figureOf } from './figures';
import { basisOf } from './lines';
import { isHeld, missingDaysIn, type Viewpoint } from './months';
import { expectedPaydays, hasExtraPayday, paydaysOf, type PayStream } from './paydays';
import type { Note } from './schema';
import { monthTotals, totalsOf } from './totals';

const FEWEST_PAYDAYS_FOR_A_HABIT = 3;

/** Accounts that lack the same days share a note. */
function missingDataNotes(ledger: Ledger, month: Month, today: Day): Note[] {
  const notes = new Map<string, Extract<Note, { kind: 'missing_data' }>>();
  for (const account of [...ledger.all('account')].sort((a, b) => a.name.localeCompare(b.name))) {
    const gaps = missingDaysIn(account, month, today);
    if (gaps.length === 0) continue;
    const key = JSON.stringify(gaps);
    const accountIds = [...(notes.get(key)?.accountIds ?? []), account.id];
    notes.set(key, { kind: 'missing_data', accountIds, gaps });
  }
  return [...notes.values()];
}

function runningNote(ledger: Ledger, view: Viewpoint): Note {
  const month = addMonths(monthOf(view.today), -1);
  const day = dayInMonth(month, dayOfMonth(view.today));
  const period = { from: firstDayOf(month), to: day };
  const isComparable =
    isHeld(month, view) &&
    monthTotals(ledger, month, view.context).rate !== null &&
    ledger
      .all('account')
      .every(
        ({ includeInRate, closed, coverage }) => !includeInRate || closed || !gapsIn(coverage, period)[0],
      );
  if (!isComparable) return { kind: 'running' };
  const rows = ledger.month(month).filter(({ date }) => date <= day);
  return { kind: 'running', lastMonth: { day, rate: totalsOf(rows, basisOf(ledger, view.context)).rate } };
}

function expectedPayNotes(streams: readonly PayStream[], today: Day): Note[] {
  return streams
    .map((stream) => ({
      kind: 'pay_expected' as const,
      payee: stream.payee,
      dates: expectedPaydays(stream, today),
      eachCents: stream.usualCents,
    }))
    .filter(({ dates }) => dates.length > 0)
    .sort((a, b) => String(a.dates).localeCompare(String(b.dates)));
}

function paydayCountNotes(ledger: Ledger, stream: PayStream, month: Month, today: Day): Note[] {
  const { payee, rows, cadence } = stream;
  const count = paydaysOf(stream, month);
  const lastBefore = rows.findLast((row) => countedMonth(row) < month);
  const account = ledger.get('account', stream.accountId);
  const isMissingOne =
    count < cadence.perMonth &&
    month < monthOf(today) &&
    rows.length >= FEWEST_PAYDAYS_FOR_A_HABIT &&
    lastBefore !== undefined &&
    daysBetween(lastBefore.date, firstDayOf(month)) <= cadence.longestGap &&
    account !== undefined &&
    missingDaysIn(account, month, today).length === 0;
  return hasExtraPayday(stream, month) || isMissingOne
    ? [{ kind: 'paydays', payee, count, usualCount: cadence.perMonth }]
    : [];
}

function cardNotes(ledger: Ledger, month: Month, { context }: Viewpoint): Note[] {
  return (['unlinked_card', 'card_not_covered'] as const).flatMap((kind) => {
    const cents = figureOf(ledger, month, kind, context)?.totalCents ?? 0;
    return cents > 0 ? [{ kind, cents, figure: kind }] : [];
  });
}

function conversionNotes(ledger: Ledger, month: Month, { context }: Viewpoint): Note[] {
  const lines = figureOf(ledger, month, 'converted', context)?.lines ?? [];
  const latest = lines[0]?.transaction;
  const reference = latest && rateOn(ledger.rates, latest.date);
  if (!reference) return [];
  const [rateDay, scaledRate] = reference;
  return [
    {
      kind: 'converted',
      currency: latest.exchange?.currency ?? latest.currency,
      count: new Set(lines.map(({ transaction }) => transaction)).size,
      cadPerUsd: scaledRate / RATE_SCALE,
      rateDay,
      ageDays: Math.max(0, daysBetween(rateDay, latest.date)),
      figure: 'converted',
    },
  ];
}

/** What to know about a month, each only when it is true. */
export function notesOf(
  ledger: Ledger,
  month: Month,
  view: Viewpoint,
  streams: readonly PayStream[],
): Note[] {
  const { today } = view;
  const isCurrent = month === monthOf(today);
  return [
    ...missingDataNotes(ledger, month, today),
    ...(isCurrent ? [runningNote(ledger, view)] : []),
    ...(isCurrent ? expectedPayNotes(streams, today) : []),
    ...streams.flatMap((stream) => paydayCountNotes(ledger, stream, month, today)),
    ...cardNotes(ledger, month, view),
    ...conversionNotes(ledger, month, view),
  ];
}
