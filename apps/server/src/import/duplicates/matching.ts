import { addDays, dayNumber, daysBetween } from '@savings-rate/domain/common/calendar';
import { covers } from '@savings-rate/domain/common/coverage';
import { addToGroup } from '@savings-rate/domain/common/grouping';
import type { DayRange } from '@savings-rate/domain/records/banking';
import type { BankRow } from '@savings-rate/domain/records/transaction';
import { completes } from '../formats/descriptions';
import { spanOf } from '../formats/statement';
import { eachInTurns, mapInTurns } from '../../platform/turns';
import { areAlike, haveSamePayee, namesNobody, stemsOf } from './likeness';

/** What we already hold of an account. */
export interface Held {
  rows: readonly BankRow[];
  coverage: readonly DayRange[];
  /** Each file's first to last row. */
  spans: readonly DayRange[];
  /** The held rows around the new ones came in the same layout, which words and dates a row one way. */
  isSameLayout?: boolean;
}

class Side {
  twin?: Side;
  readonly day: number;
  postedDay?: number;
  private ownStems?: string[];

  constructor(readonly row: BankRow) {
    this.day = dayNumber(row.date);
    this.postedDay = row.postedDate === undefined ? undefined : dayNumber(row.postedDate);
  }

  get stems(): string[] {
    return (this.ownStems ??= stemsOf(this.row.description));
  }
}

/** One way for rows to be the same: a held row's key is among a new row's keys, and the two fit. */
interface Rule {
  heldKey(held: Side): string | undefined;
  freshKeys(fresh: Side): string[];
  fits?(held: Side, fresh: Side): boolean;
}

export const POSTING_DAYS = 5;
/** No row posts later than this after its date. */
export const FURTHEST_DAYS = 31;
/** Keeps a day with thousands of equal amounts from being compared all against all. */
const MOST_COMPARED = 24;
/** With this share of rows found only days apart, one file has posting dates and the other has not. */
const LAGGING_SHARE = 0.2;
const ROWS_TO_SHOW_A_LAG = 3;
const SAME_DAY_OR_LATER = Array.from({ length: POSTING_DAYS + 1 }, (_, days) => days);

const keyAt = ({ row }: Side, day: number | undefined): string => `${row.amountCents} ${row.currency} ${day}`;
const alike = (held: Side, fresh: Side): boolean => areAlike(held.stems, fresh.stems);
/** `TJ Maxx` is `TJMAXX #0226`. */
const isSpacedOtherwise = ({ row: a }: Side, { row: b }: Side): boolean =>
  completes(a.description, b.description) || completes(b.description, a.description);
const mayBeOnePayee = (held: Side, fresh: Side): boolean =>
  alike(held, fresh) || isSpacedOtherwise(held, fresh) || namesNobody(held.stems) || namesNobody(fresh.stems);
const hasTwoDates = ({ day, postedDay }: Side): boolean => postedDay !== undefined && postedDay !== day;
const byDay = (a: Side, b: Side): number => a.day - b.day;

function sameKey(key: (side: Side) => string | undefined, fits?: Rule['fits']): Rule {
  return { heldKey: key, freshKeys: (fresh) => [key(fresh) ?? ''], fits };
}

const bothDates = (side: Side): string => `${keyAt(side, side.day)} ${side.postedDay}`;
const SAME_ID = sameKey(
  (side) => side.row.providerTxnId && `${bothDates(side)} ${side.row.providerTxnId}`,
  mayBeOnePayee,
);
const IDENTICAL = sameKey((side) => `${bothDates(side)} ${side.row.description}`);

function eitherDateRules(coverage: readonly DayRange[]): Rule[] {
  const posted = (side: Side): string | undefined =>
    side.postedDay === undefined ? undefined : keyAt(side, side.postedDay);
  const dated = (side: Side): string => keyAt(side, side.day);
  // Two fares of one day that posted on different days are two fares.
  const notBothDated = (held: Side, fresh: Side): boolean => !(hasTwoDates(held) && hasTwoDates(fresh));
  const crossed = (held: Side, fresh: Side): boolean =>
    (held.postedDay === undefined || fresh.postedDay === undefined) &&
    covers(coverage, fresh.row.postedDate ?? fresh.row.date);
  return [
    sameKey(bothDates),
    sameKey(posted),
    sameKey(dated, notBothDated),
    { heldKey: posted, freshKeys: (fresh) => [dated(fresh)], fits: crossed },
    { heldKey: dated, freshKeys: (fresh) => [posted(fresh) ?? ''], fits: crossed },
  ];
}

/** The description breaks ties: rows that read alike get the first pick, and then those that `mayBeOne`. */
function alikeFirst(rules: readonly Rule[], mayBeOne: typeof alike): Rule[] {
  return [alike, mayBeOne].flatMap((reads) =>
    rules.map((rule): Rule => ({
      ...rule,
      fits: (held, fresh) => (rule.fits?.(held, fresh) ?? true) && reads(held, fresh),
    })),
  );
}

/** Two layouts that both list these days, and each a row that the other lacks, have dated it differently. */
function nearbyRule(spans: readonly DayRange[], freshSpan: DayRange): Rule {
  return {
    heldKey: (held) => (covers([freshSpan], held.row.date) ? keyAt(held, held.day) : undefined),
    freshKeys: (fresh) =>
      covers(spans, fresh.row.date)
        ? SAME_DAY_OR_LATER.flatMap((days) => [
            keyAt(fresh, fresh.day - days),
            keyAt(fresh, fresh.day + days),
          ])
        : [],
    fits: (held, fresh) => held.postedDay === undefined || fresh.postedDay === undefined,
  };
}

/**
 * One file has only the day of a purchase, and the other only the day it posted. Such rows are the same
 * if the other file has rows around one of them, and so should have listed it.
 */
function laggedRule(spans: readonly DayRange[], freshSpan: DayRange[]): Rule {
  const kindOf = (side: Side): string =>
    hasTwoDates(side) ? 'both' : side.postedDay === undefined ? 'made' : 'posted';
  return {
    heldKey: (held) => `${keyAt(held, held.day)} ${kindOf(held)}`,
    freshKeys(fresh) {
      const kind = kindOf(fresh);
      if (kind === 'made') return SAME_DAY_OR_LATER.map((days) => `${keyAt(fresh, fresh.day + days)} posted`);
      if (kind === 'both') return [];
      return SAME_DAY_OR_LATER.map((days) => `${keyAt(fresh, fresh.day - POSTING_DAYS + days)} made`);
    },
    fits: (held, fresh) =>
      alike(held, fresh) && (covers(freshSpan, held.row.date) || covers(spans, fresh.row.date)),
  };
}

/** A pending row and the row that it became, whose amount a tip may have changed. */
function postingRules(isHeldPending: boolean): Rule[] {
  const keysOf = (key: (side: Side, day: number) => string): Omit<Rule, 'fits'> => ({
    heldKey: (held) => key(held, held.day),
    freshKeys: (fresh) =>
      SAME_DAY_OR_LATER.map((days) => key(fresh, fresh.day + (isHeldPending ? -days : days))),
  });
  const byPayee = keysOf(({ row, stems }, day) => `${Math.sign(row.amountCents)} ${stems[0]} ${day}`);
  return [
    { ...keysOf(keyAt), fits: alike },
    sameKey((side) => keyAt(side, side.day), mayBeOnePayee),
    { ...byPayee, fits: (held, fresh) => haveSamePayee(held.stems, fresh.stems) },
  ];
}

async function pair(held: readonly Side[], fresh: readonly Side[], rules: readonly Rule[]): Promise<number> {
  let count = 0;
  for (const { heldKey, freshKeys, fits } of rules) {
    const [freeHeld = [], freeFresh = []] = [held, fresh].map((sides) => sides.filter(({ twin }) => !twin));
    if (freeHeld.length === 0 || freeFresh.length === 0) break;
    const waiting = new Map<string, Side[]>();
    await eachInTurns(freeHeld.reverse(), (side) => {
      const key = heldKey(side);
      if (key !== undefined) addToGroup(waiting, key, side);
    });
    await eachInTurns(freeFresh, (side) => {
      for (const key of freshKeys(side)) {
        const queue = waiting.get(key);
        const twin = queue?.slice(-MOST_COMPARED).findLast((other) => fits?.(other, side) ?? true);
        if (!queue || !twin) continue;
        queue.splice(queue.lastIndexOf(twin), 1);
        [side.twin, twin.twin] = [twin, side];
        count += 1;
        return;
      }
    });
  }
  return count;
}

/** The rows that no other row of their side shares an amount with, by that amount. */
async function singularIn(sides: readonly Side[]): Promise<Map<number, Side | undefined>> {
  const singular = new Map<number, Side | undefined>();
  await eachInTurns(sides, (side) => {
    const { amountCents } = side.row;
    singular.set(amountCents, singular.has(amountCents) ? undefined : side);
  });
  return singular;
}

/** A file that says only "Date" may mean the posting date: then its rows come later than the other's. */
async function markPostingDates(held: readonly Side[], fresh: readonly Side[]): Promise<boolean> {
  const [singularHeld, singularFresh] = [await singularIn(held), await singularIn(fresh)];
  const lags: number[] = [];
  await eachInTurns(singularFresh, ([cents, side]) => {
    const other = singularHeld.get(cents);
    if (side && other && Math.abs(side.day - other.day) <= POSTING_DAYS && alike(other, side))
      lags.push(side.day - other.day);
  });
  for (const [sides, sign] of [
    [fresh, 1],
    [held, -1],
  ] as const) {
    const laterCount = lags.filter((lag) => lag * sign > 0).length;
    if (laterCount < ROWS_TO_SHOW_A_LAG || laterCount * 2 <= lags.length) continue;
    for (const side of sides) side.postedDay ??= side.day;
    return true;
  }
  return false;
}

function unpair(side: Side): void {
  if (side.twin) side.twin = side.twin.twin = undefined;
}

/**
 * Files that only meet on a day may each hold a part of it, and then ids tell two coffees apart. Some banks
 * make new ids for each download, which shows when rows of several amounts have changed theirs.
 */
function separateByIds(fresh: readonly Side[]): void {
  const strangers = fresh.filter(
    ({ row, twin }) =>
      row.providerTxnId && twin?.row.providerTxnId && row.providerTxnId !== twin.row.providerTxnId,
  );
  if (new Set(strangers.map(({ row }) => row.amountCents)).size === 1) strangers.forEach(unpair);
}

function shareSeveralDays(ranges: readonly DayRange[], { from, to }: DayRange): boolean {
  return ranges.some((own) => daysBetween(own.from > from ? own.from : from, own.to < to ? own.to : to) > 0);
}

async function pairInOneLayout(
  held: Side[],
  fresh: Side[],
  { coverage }: Held,
  span: DayRange,
): Promise<void> {
  await pair(held, fresh, [SAME_ID, IDENTICAL, ...alikeFirst([sameKey(bothDates)], mayBeOnePayee)]);
  const isInside = coverage.some(({ from, to }) => from <= span.from && span.to < to);
  if (!isInside && !shareSeveralDays(coverage, span)) separateByIds(fresh);
}

async function pairAcrossLayouts(
  held: Side[],
  fresh: Side[],
  { coverage, spans }: Held,
  span: DayRange,
): Promise<void> {
  // Another app may call a payee anything, but on days that both list, both have the row.
  const mayBeOne = shareSeveralDays(spans, span) ? (): boolean => true : mayBeOnePayee;
  const sameDay = [IDENTICAL, ...alikeFirst(eitherDateRules(coverage), mayBeOne)];
  const lagged = laggedRule(spans, [span]);
  const sameDayCount = await pair(held, fresh, sameDay);
  const laggedCount = await pair(held, fresh.sort(byDay), [lagged]);
  if (laggedCount > 0 && laggedCount >= LAGGING_SHARE * (sameDayCount + laggedCount)) {
    // Then Tuesday's coffee in one file is Monday's in the other, and the same day is a false lead.
    fresh.forEach(unpair);
    await pair(held, fresh, [IDENTICAL, lagged, ...sameDay]);
  }
  await pair(held, fresh, alikeFirst([nearbyRule(spans, span)], mayBeOne));
}

/** For each of a file's rows that we already hold, the held row. No row is matched twice. */
export async function matchRows(held: Held, rows: readonly BankRow[]): Promise<Map<BankRow, BankRow>> {
  const matches = new Map<BankRow, BankRow>();
  const span = spanOf(rows);
  if (!span || held.rows.length === 0) return matches;
  const near = [{ from: addDays(span.from, -FURTHEST_DAYS), to: addDays(span.to, FURTHEST_DAYS) }];
  const old: Side[] = [];
  await eachInTurns(held.rows, (row) => covers(near, row.date) && old.push(new Side(row)));
  if (old.length === 0) return matches;
  const fresh = await mapInTurns(rows, (row) => new Side(row));
  const posted = (sides: Side[]): Side[] => sides.filter(({ row }) => !row.pending);
  const pending = (sides: Side[]): Side[] => sides.filter(({ row }) => row.pending);

  const areDatedApart = await markPostingDates(posted(old), posted(fresh));
  const pairPosted = held.isSameLayout && !areDatedApart ? pairInOneLayout : pairAcrossLayouts;
  await pairPosted(posted(old), posted(fresh), held, span);
  await pair(pending(old), pending(fresh), [IDENTICAL, ...postingRules(true).slice(0, 2)]);
  await pair(pending(old), posted(fresh), postingRules(true));
  await pair(posted(old), pending(fresh), postingRules(false));
  await eachInTurns(fresh, ({ row, twin }) => twin && matches.set(row, twin.row));
  return matches;
}
