import { sumOf, type Cents } from '@savings-rate/domain/money';
import { decimalMarkOf, isAmount, readAmount, type DecimalMark } from '../amounts';
import { readDateCell, type DateReadings } from '../dates';
import { badAmount, badDate, tooManyRows } from '../refusals';
import { MAX_FILE_ROWS } from '../statement';
import type { Columns, Shape } from './columns';
import { headerWords } from './headers';
import { isAside, mended } from './oddLines';
import type { Line } from './table';
import {
  isBalanceLine,
  isPaidElsewhere,
  isPending,
  isTotalsLine,
  isVoid,
  isWalletHold,
  isWalletTopUp,
  PENDING_PREFIX,
} from '../wording';

/** A transaction's line, before the date order and the sign of a purchase are known. */
export interface Entry {
  line: number;
  cells: string[];
  /** How many times the header has come again above it. */
  section: number;
  /** Absent only on a pending row. */
  date?: DateReadings;
  writtenDate: string;
  postedDate?: DateReadings;
  /** As the file wrote it; from two columns, money in less money out. */
  cents: Cents;
  /** The column that the amount is from. */
  amountAt: number;
  /** From a column of its own, and positive unless it was given back. */
  fee: Cents;
  balance?: Cents;
  pending: boolean;
}

const SAMPLE_ROWS = 2000;
const NO_AMOUNT = /^(?:[-–—$ ]*|n\/a|null)$/i;

/** The first of these columns that the row fills. */
export function cellAt(cells: readonly string[], columns: readonly number[] | undefined): string {
  if (columns) for (const at of columns) if (cells[at]) return cells[at];
  return '';
}

function fileDecimalMark({ body, columns }: Shape): DecimalMark | undefined {
  const money = [columns.amount, columns.out, columns.in, columns.balance].flatMap((own) => own ?? []);
  for (const { cells } of body) {
    for (const at of money) {
      const mark = decimalMarkOf(cells[at] ?? '');
      if (mark && isAmount(cells[at] ?? '')) return mark;
    }
  }
  return undefined;
}

/** Banks write a column of money out, or of money in, with either sign. The rarer sign is a reversal. */
function usualSignOf({ body, columns: all }: Shape, columns: readonly number[] | undefined): number {
  let lead = 0;
  for (const { cells } of body.slice(0, SAMPLE_ROWS)) {
    // Some credit unions write a hold with the other sign.
    if (PENDING_PREFIX.test(cellAt(cells, all.description))) continue;
    lead += Math.sign(readAmount(cellAt(cells, columns), '.') ?? 0);
  }
  return Math.sign(lead);
}

function fillsBothSides(cells: readonly string[], columns: Columns): boolean {
  return isAmount(cellAt(cells, columns.out)) && isAmount(cellAt(cells, columns.in));
}

/** A last row that has a date is a total only if it says so and adds up, since merchants are called Total too. */
function endsWithTotal(entries: readonly Entry[], columns: Columns): boolean {
  const last = entries.at(-1);
  if (!last || entries.length <= 2 || !isTotalsLine(cellAt(last.cells, columns.description))) return false;
  return sumOf(entries, ({ cents }) => cents) === 2 * last.cents;
}

/** The transactions of a table. Titles, totals and balances are passed over; any other odd line is refused. */
export function entriesOf(shape: Shape, separator: string): Entry[] {
  const { body, columns, header } = shape;
  const mark = fileDecimalMark(shape);
  const sides = columns.amount
    ? [{ columns: columns.amount, direction: 0, usual: 0 }]
    : [
        { columns: columns.out ?? [], direction: -1, usual: usualSignOf(shape, columns.out) },
        { columns: columns.in ?? [], direction: 1, usual: usualSignOf(shape, columns.in) },
      ];
  // Where the unused side is always 0, a row with a 0 and a blank has lost its amount.
  const sample = body.slice(0, SAMPLE_ROWS);
  const writesZeros =
    sample.filter(({ cells }) => fillsBothSides(cells, columns)).length * 2 >= sample.length;
  const headerLine = header?.map(headerWords).join();
  const pendingFlagAt = header?.findIndex((name) => /^(?:is\W?)?pending$/i.test(name)) ?? -1;
  const dates = new Map<string, DateReadings | undefined>();
  const dateOf = (written: string): DateReadings | undefined => {
    if (!dates.has(written)) dates.set(written, readDateCell(written));
    return dates.get(written);
  };

  function amountOf(
    line: number,
    cells: readonly string[],
    pending: boolean,
  ): { cents: Cents; amountAt: number } | undefined {
    let found: { cents: Cents; amountAt: number } | undefined;
    for (const side of sides) {
      for (const at of side.columns) {
        const text = cells[at] ?? '';
        if (NO_AMOUNT.test(text)) continue;
        const written = readAmount(text, mark);
        if (written === undefined) throw badAmount(line, text);
        const usual = (!pending && side.usual) || Math.sign(written);
        const cents = side.direction ? side.direction * written * usual : written;
        found = { cents: (found?.cents ?? 0) + cents, amountAt: found?.cents ? found.amountAt : at };
        if (cents !== 0) break;
      }
    }
    return found?.cents === 0 && writesZeros && !fillsBothSides(cells, columns) ? undefined : found;
  }

  const feeSign = usualSignOf(shape, columns.fee) || 1;
  function feeOf(line: number, cells: readonly string[]): Cents {
    const text = cellAt(cells, columns.fee);
    const written = NO_AMOUNT.test(text) ? 0 : readAmount(text, mark);
    if (written === undefined) throw badAmount(line, text);
    return feeSign * written;
  }

  const entries: Entry[] = [];
  const moneyColumns = sides.flatMap((side) => side.columns);
  const isDated = ({ cells }: Line): boolean =>
    dateOf(cellAt(cells, columns.date) || cellAt(cells, columns.postedDate)) !== undefined;
  const lastDated = body.findLast(isDated)?.number ?? 0;
  let section = 0;
  let isUnderPending = false;
  let lastBalance: Cents | undefined;

  for (const line of body) {
    const { number } = line;
    if (!isDated(line)) {
      const words = line.cells.map(headerWords).join();
      if (words === headerLine && entries.at(-1)?.section === section) section += 1;
      if (/^(?:pending|posted) transactions,*$/.test(words)) isUnderPending = isPending(words);
      const place = { isAtTop: entries.length === 0, isAtEnd: number > lastDated };
      if (words === headerLine || isAside(line.cells, moneyColumns, place)) continue;
    }
    const cells = mended(line, shape, separator);
    const writtenPosted = cellAt(cells, columns.postedDate);
    const writtenDate = cellAt(cells, columns.date) || writtenPosted;
    const [date, postedDate] = [dateOf(writtenDate), dateOf(writtenPosted)];
    const description = cellAt(cells, columns.description);
    const type = cellAt(cells, columns.type);
    const statuses = columns.status?.map((at) => cells[at] ?? '') ?? [];
    const pending =
      isUnderPending ||
      (statuses.some(isPending) && !isWalletTopUp(type)) ||
      /^(?:true|yes|y|1)$/i.test(cells[pendingFlagAt] ?? '') ||
      PENDING_PREFIX.test(description) ||
      (!postedDate && isPending(writtenPosted)) ||
      (!date && (isPending(writtenDate) || isPending(description)));
    if (!date && !pending) throw badDate(number, writtenDate);
    if (statuses.some(isVoid) || isWalletHold(type) || isPaidElsewhere(cellAt(cells, columns.funding)))
      continue;
    const balance = readAmount(cellAt(cells, columns.balance), mark);
    const isBalance = isBalanceLine(description);
    const amount = isBalance ? undefined : amountOf(number, cells, pending);
    const fee = isBalance ? 0 : feeOf(number, cells);
    // Beside two columns of money, a fee may have its row to itself.
    if (amount ?? (fee !== 0 && !columns.amount)) {
      const { cents = 0, amountAt = 0 } = amount ?? {};
      const entry = {
        line: number,
        cells,
        section,
        date,
        writtenDate,
        postedDate,
        cents,
        amountAt,
        fee,
        balance,
        pending,
      };
      if (entries.push(entry) > MAX_FILE_ROWS) throw tooManyRows();
    } else {
      // A notice, such as a new interest rate, leaves the balance as it was.
      const isNotice = balance !== undefined && balance === lastBalance;
      const isTitle = entries.length === 0 && cells.filter(Boolean).length === 1;
      if (!(pending || isNotice || isTitle || isBalance)) throw badAmount(number, '');
    }
    lastBalance = balance;
  }
  return endsWithTotal(entries, columns) ? entries.slice(0, -1) : entries;
}
