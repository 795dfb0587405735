import { sumOf, type Cents } from '@savings-rate/domain/common/money';
import { readDateCell, type DateReadings } from '../dates';
import { badAmount, badDate, tooManyRows } from '../refusals';
import { MAX_FILE_ROWS } from '../statement';
import {
  isBalanceLine,
  isBetweenPeople,
  isPaidElsewhere,
  isPending,
  isTotalsLine,
  isVoid,
  isWalletHold,
  isWalletTopUp,
  PENDING_PREFIX,
} from '../wording';
import { cellAt, type Columns, type Shape } from './columns';
import { headerWords } from './headers';
import { moneyReader, type Amount } from './money';
import { isAside, mended } from './oddLines';
import type { Line } from './table';

/** A transaction's line, before the date order and the sign of a purchase are known. */
export interface CsvRow extends Amount {
  line: number;
  cells: string[];
  /** How many times the header has come again above it. */
  section: number;
  /** Absent only on a pending row. */
  date?: DateReadings;
  writtenDate: string;
  postedDate?: DateReadings;
  /** From a column of its own, and positive unless it was given back. */
  fee: Cents;
  balance?: Cents;
  pending: boolean;
}

/** A last row that has a date is a total only if it says so and adds up, since merchants are called Total too. */
function endsWithTotal(entries: readonly CsvRow[], columns: Columns): boolean {
  const last = entries.at(-1);
  if (!last || entries.length <= 2 || !isTotalsLine(cellAt(last.cells, columns.description))) return false;
  return sumOf(entries, ({ cents }) => cents) === 2 * last.cents;
}

function hasStatus(
  cells: readonly string[],
  { status }: Columns,
  fits: (status: string) => boolean,
): boolean {
  return status?.some((at) => fits(cells[at] ?? '')) ?? false;
}

export function movedNoMoney(cells: readonly string[], columns: Columns): boolean {
  return hasStatus(cells, columns, isVoid) || isWalletHold(cellAt(cells, columns.type));
}

/** What paid for a wallet's row. Only a payment sent to a person has its source for its other end. */
function fundingOf(cells: readonly string[], columns: Columns, cents: Cents): string {
  const isSent = columns.otherEnd && cents < 0 && isBetweenPeople(cellAt(cells, columns.type));
  return cellAt(cells, isSent ? columns.otherEnd : columns.funding);
}

/** The transactions of a table. Titles, totals and balances are passed over; any other odd line is refused. */
export function entriesOf(shape: Shape, separator: string): CsvRow[] {
  const { body, columns, header } = shape;
  const money = moneyReader(shape, separator);
  const headerLine = header?.map(headerWords).join();
  const pendingFlagAt = header?.findIndex((name) => /^(?:is\W?)?pending$/i.test(name)) ?? -1;
  const dates = new Map<string, DateReadings | undefined>();
  const dateOf = (written: string): DateReadings | undefined => {
    if (!dates.has(written)) dates.set(written, readDateCell(written));
    return dates.get(written);
  };

  const entries: CsvRow[] = [];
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
      if (words === headerLine || isAside(line.cells, money.amountColumns, place)) continue;
    }
    const cells = mended(line, shape, separator);
    const writtenPosted = cellAt(cells, columns.postedDate);
    const writtenDate = cellAt(cells, columns.date) || writtenPosted;
    const [date, postedDate] = [dateOf(writtenDate), dateOf(writtenPosted)];
    const description = cellAt(cells, columns.description);
    const pending =
      isUnderPending ||
      (hasStatus(cells, columns, isPending) && !isWalletTopUp(cellAt(cells, columns.type))) ||
      /^(?:true|yes|y|1)$/i.test(cells[pendingFlagAt] ?? '') ||
      (columns.status !== undefined &&
        !cellAt(cells, columns.status) &&
        cells.some((cell) => /^pending\b/i.test(cell))) ||
      PENDING_PREFIX.test(description) ||
      (!postedDate && isPending(writtenPosted)) ||
      (!date && (isPending(writtenDate) || isPending(description)));
    if (!date && !pending) throw badDate(number, writtenDate);
    if (movedNoMoney(cells, columns)) continue;
    const balance = money.balanceOf(cells);
    const isBalance = isBalanceLine(description);
    const amount = isBalance ? undefined : money.amountOf(number, cells, pending);
    if (isPaidElsewhere(fundingOf(cells, columns, amount?.cents ?? 0))) continue;
    const fee = isBalance ? 0 : money.feeOf(number, cells);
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
