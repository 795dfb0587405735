import { addDays, daysBetween, type Day } from '@savings-rate/domain/common/calendar';
import { sumOf } from '@savings-rate/domain/common/money';
import type { DayRange } from '@savings-rate/domain/records/banking';
import { POSTING_DAYS } from '../duplicates/matching';
import { spanOf, type FileRow, type Statement } from '../formats/statement';
import type { FileFacts, RowSpan, Stretch } from './importHistory';

export const sourceOf = ({ hints }: Statement): string | undefined => hints.app ?? hints.bank;
const postingDayOf = ({ date, postedDate }: FileRow): Day => postedDate ?? date;

export function rowSpanOf(rows: readonly FileRow[]): RowSpan | undefined {
  const span = spanOf(rows);
  const dated = rows.filter(({ postedDate, pending }) => postedDate && !pending);
  const posted = spanOf(dated.map((row) => ({ date: postingDayOf(row) })));
  const lag = dated.reduce((most, row) => Math.max(most, daysBetween(row.date, postingDayOf(row))), 0);
  return span && { ...span, posted, lagDays: Math.min(lag, POSTING_DAYS) };
}

export function hullOf(ranges: readonly (DayRange | undefined)[]): DayRange | undefined {
  return spanOf(ranges.flatMap((range) => (range ? [{ date: range.from }, { date: range.to }] : [])));
}

function pausesIn({ rows, jumps = [] }: Statement): number[] {
  const days = [...new Set(rows.map(postingDayOf))].sort();
  // Where the balance jumps, rows are missing, so the account was not quiet.
  const beforeJump = new Set(jumps.map(({ from }) => from));
  return days
    .slice(0, -1)
    .flatMap((day, at) => (beforeJump.has(day) ? [] : daysBetween(day, days[at + 1] ?? day) - 1));
}

const outflowOf = (rows: readonly FileRow[]): number =>
  sumOf(rows, (row) => (row.pending ? 0 : row.amountCents));

function statedStretch({ rows, balance }: Statement, period: DayRange): Stretch {
  const days = hullOf([period, spanOf(rows)]) ?? period;
  // A balance of a later day may hold rows that the file does not.
  const closingCents = balance && (balance.date ?? days.to) <= days.to ? balance.cents : undefined;
  const openingCents = closingCents === undefined ? undefined : closingCents + outflowOf(rows);
  return { ...days, isStated: true, openingCents, closingCents };
}

/** A file's first to last row, cut where its running balance jumps. */
function listedStretches({ rows, balance, openingCents: first, jumps = [] }: Statement): Stretch[] {
  const cuts = jumps.filter(({ from, to }) => from < to);
  let openingCents = first;
  return [...cuts, undefined].flatMap((cut, at): Stretch[] => {
    const after = cuts[at - 1]?.from ?? '';
    const own = rows.filter((row) => postingDayOf(row) > after && (!cut || postingDayOf(row) <= cut.from));
    const closingCents = cut && openingCents !== undefined ? openingCents - outflowOf(own) : balance?.cents;
    const span = rowSpanOf(own);
    const stretch = span && { ...span, openingCents, closingCents };
    if (cut && closingCents !== undefined) openingCents = closingCents - cut.cents;
    return stretch ? [stretch] : [];
  });
}

export function stretchesOf(statement: Statement): Stretch[] {
  return statement.period ? [statedStretch(statement, statement.period)] : listedStretches(statement);
}

/** A bank may pick rows by the day of the purchase, so those still pending or yet to post lie before the end. */
function nextDownloadFrom({ rows, period }: Statement, span: RowSpan | undefined): Day | undefined {
  const last = hullOf([period, span, span?.posted])?.to;
  if (!last) return undefined;
  const settled = period ? last : addDays(last, -(span?.lagDays ?? 0));
  return rows.reduce((first, { date, pending }) => (pending && date < first ? date : first), settled);
}

type Given = Pick<
  FileFacts,
  'id' | 'name' | 'addedOn' | 'answers' | 'identifiers' | 'accountNames' | 'shownType'
>;

/** What is kept of a statement that has no doubt left. */
export function factsOf(statement: Statement, given: Given): FileFacts {
  const { rows, period, balance, hints, correctedIds } = statement;
  const span = rowSpanOf(rows);
  const balanceDate = (balance && (balance.date ?? period?.to)) ?? span?.to;
  const nextFrom = nextDownloadFrom(statement, span);
  return {
    ...given,
    dates: span ? { from: span.from, to: span.to } : period,
    rowCount: rows.length,
    source: sourceOf(statement),
    isFromApp: hints.app === undefined ? undefined : true,
    spans: span ? [span] : [],
    stretches: stretchesOf(statement),
    pauses: pausesIn(statement),
    nextFrom: nextFrom && nextFrom > given.addedOn ? given.addedOn : nextFrom,
    balance: balanceDate === undefined ? undefined : { cents: balance?.cents, date: balanceDate },
    correctedIds,
  };
}
