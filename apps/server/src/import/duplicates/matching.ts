import { dayNumber, daysBetween } from '@savings-rate/domain/common/calendar';
import { covers } from '@savings-rate/domain/common/coverage';
import { addToGroup } from '@savings-rate/domain/common/grouping';
import type { DayRange } from '@savings-rate/domain/records/banking';
import type { BankRow } from '@savings-rate/domain/records/transaction';
import { completes } from '../formats/descriptions';
import { spanOf } from '../formats/statement';
import { areAlike, haveSamePayee, namesNobody, stemsOf } from './likeness';

/** What an account already holds. The rows of the file that is compared with it are called fresh. */
export interface Held {
  rows: readonly BankRow[];
  coverage: readonly DayRange[];
  /** Each file's first to last row. */
  spans: readonly DayRange[];
  /** The held rows around the fresh ones came in the same layout, which words and dates a row one way. */
  isSameLayout?: boolean;
}

/** A held or a fresh row, as one side of a possible match. */
interface Side {
  row: BankRow;
  index: number;
  day: number;
  postedDay: number | undefined;
  stems?: string[];
  match?: Side;
}

type Fits = (held: Side, fresh: Side) => boolean;
type DateField = 'day' | 'postedDay';

/** One way for a held row and a fresh one to be the same. Without any field: one amount on one day. */
interface Rule {
  /** What the two have in common. A row without it is passed over. */
  keyOf?: (side: Side) => string | undefined;
  dates?: readonly [held: DateField, fresh: DateField];
  /** How many days after the fresh row's date the held one's may be, likeliest first. */
  lags?: readonly number[];
  fits?: Fits;
}

export const POSTING_DAYS = 5;
/** Keeps a day with thousands of equal amounts from being compared all against all. */
const MOST_COMPARED = 24;
/** With this share of rows found only days apart, one file has posting dates and the other has not. */
const LAGGING_SHARE = 0.2;
const ROWS_TO_SHOW_A_LAG = 3;
const LATER = Array.from({ length: POSTING_DAYS + 1 }, (_, days) => days);
const EARLIER = LATER.map((days) => -days);

const amountOf = ({ row }: Side): string => `${row.amountCents} ${row.currency}`;
const postingOf = (side: Side): string => `${amountOf(side)} ${side.postedDay}`;
const stemsIn = (side: Side): string[] => (side.stems ??= stemsOf(side.row.description));
const hasTwoDates = ({ day, postedDay }: Side): boolean => postedDay !== undefined && postedDay !== day;
const unmatched = (sides: readonly Side[]): Side[] => sides.filter(({ match }) => !match);

const always: Fits = () => true;
const alike: Fits = (held, fresh) => areAlike(stemsIn(held), stemsIn(fresh));
/** `TJ Maxx` is `TJMAXX #0226`. */
const isSpacedOtherwise: Fits = ({ row: a }, { row: b }) =>
  completes(a.description, b.description) || completes(b.description, a.description);
const mayBeOnePayee: Fits = (held, fresh) =>
  alike(held, fresh) || isSpacedOtherwise(held, fresh) || [held, fresh].map(stemsIn).some(namesNobody);
const lacksPostingDate: Fits = (held, fresh) => held.postedDay === undefined || fresh.postedDay === undefined;

const IDENTICAL: Rule = { keyOf: (side) => `${postingOf(side)} ${side.row.description}` };
const SAME_ID: Rule = {
  keyOf: (side) => side.row.providerTxnId && `${postingOf(side)} ${side.row.providerTxnId}`,
  fits: mayBeOnePayee,
};
/** A tip may change a pending row's amount. */
const SAME_PAYEE: Rule = {
  keyOf: (side) => `${Math.sign(side.row.amountCents)} ${stemsIn(side)[0]}`,
  fits: (held, fresh) => haveSamePayee(stemsIn(held), stemsIn(fresh)),
};

/** The description breaks ties: rows that read alike get the first pick, and then those that `mayBeOne`. */
function alikeFirst(rules: readonly Rule[], mayBeOne: Fits): Rule[] {
  return [alike, mayBeOne].flatMap((reads) =>
    rules.map(({ fits = always, ...rule }): Rule => ({ ...rule, fits: (a, b) => fits(a, b) && reads(a, b) })),
  );
}

/** A pending row and the row that it became. One that kept its date is not taken for a later purchase. */
function pendingRules(lags: readonly number[]): Rule[] {
  return [{ fits: alike }, { lags, fits: alike }, { fits: mayBeOnePayee }];
}

/** Tries each rule on the rows that are still unmatched. Returns how many it matched. */
function pair(held: readonly Side[], fresh: readonly Side[], rules: readonly Rule[]): number {
  let count = 0;
  for (const { keyOf = amountOf, dates = ['day', 'day'] as const, lags = [0], fits = always } of rules) {
    const [freeHeld, freeFresh] = [unmatched(held), unmatched(fresh)];
    if (freeHeld.length === 0 || freeFresh.length === 0) break;
    const waiting = new Map<string, Side[]>();
    for (const side of freeHeld.reverse()) {
      const key = keyOf(side);
      if (key) addToGroup(waiting, `${side[dates[0]]} ${key}`, side);
    }
    for (const side of freeFresh) {
      const [key, day] = [keyOf(side), side[dates[1]]];
      if (!key || day === undefined) continue;
      for (const lag of lags) {
        const queue = waiting.get(`${day + lag} ${key}`);
        const match = queue?.slice(-MOST_COMPARED).findLast((other) => fits(other, side));
        if (!queue || !match) continue;
        queue.splice(queue.lastIndexOf(match), 1);
        [side.match, match.match] = [match, side];
        count += 1;
        break;
      }
    }
  }
  return count;
}

function unpair(side: Side): void {
  if (side.match) side.match = side.match.match = undefined;
}

/** Each amount's row, or undefined where several have that amount. */
function byAmount(sides: readonly Side[]): Map<number, Side | undefined> {
  const only = new Map<number, Side | undefined>();
  for (const side of sides) only.set(side.row.amountCents, only.has(side.row.amountCents) ? undefined : side);
  return only;
}

/** A file that says only "Date" may mean the posting date: then its rows come later than the other's. */
function markPostingDates(held: readonly Side[], fresh: readonly Side[]): boolean {
  const heldByAmount = byAmount(held);
  const lags = [...byAmount(fresh)].flatMap(([cents, side]) => {
    const other = heldByAmount.get(cents);
    const isSame = side && other && Math.abs(side.day - other.day) <= POSTING_DAYS && alike(other, side);
    return isSame ? side.day - other.day : [];
  });
  const areMost = ({ length }: number[]): boolean => length >= ROWS_TO_SHOW_A_LAG && length * 2 > lags.length;
  const later = areMost(lags.filter((lag) => lag > 0))
    ? fresh
    : areMost(lags.filter((lag) => lag < 0)) && held;
  for (const side of later || []) side.postedDay ??= side.day;
  return later !== false;
}

/** A file that is added again with its signs put right mirrors every row that was stored for its days. */
function pairReversed(held: Side[], fresh: Side[], span: DayRange): void {
  const left = unmatched(held).filter(({ row }) => covers([span], row.date));
  const keyOf = ({ row }: Side): string => `${Math.abs(row.amountCents)} ${row.currency}`;
  const fits: Fits = (a, b) => a.row.amountCents !== b.row.amountCents && alike(a, b);
  if (left.length < 2 || left.length > fresh.length) return;
  if (pair(left, fresh, [{ keyOf, fits }]) < left.length) left.forEach(unpair);
}

function pairInOneLayout(held: Side[], fresh: Side[], { coverage }: Held, span: DayRange): void {
  pair(held, fresh, [SAME_ID, IDENTICAL, ...alikeFirst([{ keyOf: postingOf }], mayBeOnePayee)]);
  const isInside = coverage.some(({ from, to }) => from <= span.from && span.to < to);
  if (isInside || shareSeveralDays(coverage, span)) return;
  // Files that only meet on a day may each hold a part of it, and then ids tell two coffees apart. Some banks
  // make new ids for each download, which shows when rows of several amounts have changed theirs.
  const withOtherId = fresh.filter(
    ({ row: { providerTxnId: id }, match }) => id && (match?.row.providerTxnId ?? id) !== id,
  );
  if (byAmount(withOtherId).size === 1) withOtherId.forEach(unpair);
}

function shareSeveralDays(ranges: readonly DayRange[], { from, to }: DayRange): boolean {
  return ranges.some((own) => daysBetween(own.from > from ? own.from : from, own.to < to ? own.to : to) > 0);
}

function eitherDateRules({ coverage }: Held): Rule[] {
  const areCrossed: Fits = (held, fresh) =>
    lacksPostingDate(held, fresh) && covers(coverage, fresh.row.postedDate ?? fresh.row.date);
  return [
    { keyOf: postingOf },
    { dates: ['postedDay', 'postedDay'] },
    // Two fares of one day that posted on different days are two fares.
    { fits: (held, fresh) => !hasTwoDates(held) || !hasTwoDates(fresh) },
    { dates: ['postedDay', 'day'], fits: areCrossed },
    { dates: ['day', 'postedDay'], fits: areCrossed },
  ];
}

/**
 * One file has only the day of a purchase, and the other only the day it posted. Such rows are the same
 * if the other file has rows around one of them, and so should have listed it.
 */
function laggedRules({ spans }: Held, span: DayRange): Rule[] {
  const isExpected: Fits = (held, fresh) =>
    alike(held, fresh) && (covers([span], held.row.date) || covers(spans, fresh.row.date));
  const postsAs: Fits = (made, posted) => made.postedDay === undefined && posted.postedDay === posted.day;
  return [
    { lags: LATER, fits: (held, fresh) => postsAs(fresh, held) && isExpected(held, fresh) },
    { lags: EARLIER.toReversed(), fits: (held, fresh) => postsAs(held, fresh) && isExpected(held, fresh) },
  ];
}

function pairAcrossLayouts(held: Side[], fresh: Side[], account: Held, span: DayRange): void {
  // Another app may call a payee anything, but on days that both list, both have the row.
  const mayBeOne = shareSeveralDays(account.spans, span) ? always : mayBeOnePayee;
  const sameDay = alikeFirst(eitherDateRules(account), mayBeOne);
  const lagged = laggedRules(account, span);
  const sameDayCount = pair(held, fresh, [IDENTICAL, ...sameDay]);
  fresh.sort((a, b) => a.day - b.day);
  const laggedCount = pair(held, fresh, lagged);
  if (laggedCount > 0 && laggedCount >= LAGGING_SHARE * (sameDayCount + laggedCount)) {
    // Then Tuesday's coffee in one file is Monday's in the other, and the same day is a false lead.
    fresh.forEach(unpair);
    pair(held, fresh, [IDENTICAL, ...lagged, ...sameDay]);
  }
  // Two layouts that both list these days, and each a row that the other lacks, have dated it differently.
  const fits: Fits = (a, b) =>
    lacksPostingDate(a, b) && covers([span], a.row.date) && covers(account.spans, b.row.date);
  pair(held, fresh, alikeFirst([{ lags: LATER.flatMap((days) => [-days, days]), fits }], mayBeOne));
}

function sidesOf(rows: readonly BankRow[]): Record<'all' | 'posted' | 'pending', Side[]> {
  const all = rows.map((row, index): Side => {
    const postedDay = row.postedDate === undefined ? undefined : dayNumber(row.postedDate);
    return { row, index, day: dayNumber(row.date), postedDay };
  });
  return {
    all,
    posted: all.filter(({ row }) => !row.pending),
    pending: all.filter(({ row }) => row.pending),
  };
}

/** For each of a file's rows, the index of the held row that is the same one. No row is matched twice. */
export function matchRows(account: Held, rows: readonly BankRow[]): (number | undefined)[] {
  const span = spanOf(rows);
  if (!span) return [];
  const [held, fresh] = [sidesOf(account.rows), sidesOf(rows)];
  const amounts = byAmount(fresh.posted);
  const possible = held.posted.filter(({ row }) => amounts.has(row.amountCents));
  const areDatedApart = markPostingDates(possible, fresh.posted);
  const pairPosted = account.isSameLayout && !areDatedApart ? pairInOneLayout : pairAcrossLayouts;
  pairPosted(possible, fresh.posted, account, span);
  pair(held.pending, fresh.pending, pendingRules(EARLIER));
  pair(held.pending, fresh.posted, [...pendingRules(EARLIER), { ...SAME_PAYEE, lags: EARLIER }]);
  pair(held.posted, fresh.pending, [...pendingRules(LATER), { ...SAME_PAYEE, lags: LATER }]);
  if (shareSeveralDays(account.spans, span)) pairReversed(held.posted, fresh.posted, span);
  return fresh.all.map(({ match }) => match?.index);
}
