import {
  addDays,
  daysBetween,
  firstDayOf,
  lastDayOf,
  monthOf,
  type Day,
} from '@savings-rate/domain/common/calendar';
import { mergeCoverage } from '@savings-rate/domain/common/coverage';
import type { Account, DayRange } from '@savings-rate/domain/records/banking';
import type { BankRow, Transaction } from '@savings-rate/domain/records/transaction';
import { bankRowOf } from '@savings-rate/domain/transactions/revision';
import { matchRows } from '../duplicates/matching';
import { completes } from '../formats/descriptions';
import { spanOf, type Statement } from '../formats/statement';
import { eachInTurns, mapInTurns } from '../../platform/turns';
import type { Before, ImportHistory } from './importHistory';

const MONTH_EDGE_DAYS = 7;
const PENDING_LIFE_DAYS = 10;

/** The days that a statement speaks for. */
function rangeOf(period: DayRange | undefined, span: DayRange | undefined, today: Day): DayRange[] {
  let range = spanOf([period, span].flatMap((own) => (own ? [{ date: own.from }, { date: own.to }] : [])));
  if (!range) return [];
  if (!period) {
    const [first, last] = [firstDayOf(monthOf(range.from)), lastDayOf(monthOf(range.to))];
    range = {
      from: daysBetween(first, range.from) <= MONTH_EDGE_DAYS ? first : range.from,
      to: daysBetween(range.to, last) <= MONTH_EDGE_DAYS ? last : range.to,
    };
  }
  return range.from > today ? [] : [{ from: range.from, to: range.to > today ? today : range.to }];
}

/** The union of spans, with no gap closed. */
function joined(spans: readonly DayRange[], span: DayRange): DayRange[] {
  const isApart = ({ from, to }: DayRange): boolean => to < span.from || from > span.to;
  const days = [span, ...spans.filter((own) => !isApart(own))].flatMap(({ from, to }) => [from, to]);
  return [...spans.filter(isApart), spanOf(days.map((date) => ({ date }))) ?? span];
}

/** The held row with what the other file knows better, so that the order of imports does not matter. */
function bestOf(held: BankRow, fresh: BankRow): BankRow {
  if (fresh.pending) return held;
  if (held.pending) return fresh;
  const isCutShort =
    fresh.description.length > held.description.length &&
    completes(fresh.description, held.description) &&
    !completes(held.description, fresh.description);
  if (!isCutShort && fresh.date === held.date) return held;
  const [date = held.date, postedDate] = [held.date, fresh.date].sort();
  const hasBothDates = held.postedDate !== undefined && held.postedDate !== held.date;
  if (!isCutShort && hasBothDates) return held;
  return {
    ...bankRowOf(held),
    ...(date !== postedDate && !hasBothDates && { date, postedDate }),
    ...(isCutShort && { description: fresh.description }),
  };
}

/** One account while an upload's statements are added to it. Nothing is stored until all have been. */
export class AccountImport {
  /** The key of the statement that made the account, while it is not stored yet. */
  madeBy?: string;
  /** The bank that a file named or resembled. */
  bank?: string;
  isTouched = false;
  /** Each row as it now stands, and the stored transaction behind it. */
  readonly rows = new Map<BankRow, Transaction | undefined>();
  readonly removed: Transaction[] = [];

  constructor(
    public account: Account,
    public memory: ImportHistory,
    readonly before?: Before,
  ) {}

  /** Adds the rows that are not there yet, and returns them all with how many were new. */
  async add(statement: Statement, today: Day): Promise<{ rows: BankRow[]; newCount: number }> {
    const { account, memory } = this;
    // A field added after a spread would give each row a hidden class of its own, and twice the size.
    const rows = await mapInTurns(statement.rows, (row) => ({ currency: account.currency, ...row }));
    const held = { rows: [...this.rows.keys()], coverage: account.coverage, spans: memory.spans };
    const matches = await matchRows(held, rows);
    const span = spanOf(rows);
    const coverage = mergeCoverage([...account.coverage, ...rangeOf(statement.period, span, today)]);
    const staleBy = addDays(coverage.at(-1)?.to ?? today, -PENDING_LIFE_DAYS);
    const isStale = ({ pending, date }: BankRow): boolean => pending === true && date <= staleBy;

    let newCount = 0;
    const isNewestFirst = (rows[0]?.date ?? '') > (rows.at(-1)?.date ?? '');
    await eachInTurns(isNewestFirst ? rows.toReversed() : rows, (row) => {
      const twin = matches.get(row);
      if (twin) this.replace(twin, bestOf(twin, row));
      else if (!isStale(row)) {
        this.rows.set(row, undefined);
        newCount += 1;
      }
    });
    await eachInTurns(this.rows, ([row, stored]) => {
      if (isStale(row) && this.rows.delete(row) && stored) this.removed.push(stored);
    });

    this.isTouched = true;
    this.account = { ...account, coverage };
    this.memory = { ...memory, spans: span ? joined(memory.spans, span) : memory.spans };
    this.noteBalance(statement, span?.to);
    return { rows, newCount };
  }

  private replace(old: BankRow, row: BankRow): void {
    if (row === old) return;
    this.rows.set(row, this.rows.get(old));
    this.rows.delete(old);
  }

  /** Keeps the newest balance, and none that later rows have outdated. */
  private noteBalance({ balance, period }: Statement, lastDay: Day | undefined): void {
    const { balanceDate: known = '' } = this.memory;
    const balanceDate = (balance && (balance.date ?? period?.to)) ?? lastDay;
    if (!balanceDate || balanceDate < known || (!balance && balanceDate === known)) return;
    this.account = { ...this.account, balanceCents: balance?.cents };
    this.memory = { ...this.memory, balanceDate };
  }
}
