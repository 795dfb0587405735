import { sumOf, type Cents } from '@savings-rate/domain/common/money';
import { readDateCell, type DateReadings } from '../dates';
import { memoized } from '../memoized';
import { allPaidElsewhere, badAmount, badDate } from '../refusals';
import { isBalanceLine, isTotalsLine } from '../wording';
import type { Shape } from './columns';
import { cellAt, headerWords, type Columns } from './headers';
import { moneyReader, type Amount } from './money';
import { isAside, mended } from './oddLines';
import { isPaidElsewhere, isPending, movedNoMoney } from './status';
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
function endsWithTotal(rows: readonly CsvRow[], columns: Columns): boolean {
  const last = rows.at(-1);
  if (!last || rows.length <= 2 || !isTotalsLine(cellAt(last.cells, columns.description))) return false;
  return sumOf(rows, ({ cents }) => cents) === 2 * last.cents;
}

/** The transactions of a table. Titles, totals and balances are passed over; any other odd line is refused. */
export function csvRowsOf(shape: Shape): CsvRow[] {
  const { body, columns, header } = shape;
  const money = moneyReader(shape);
  const headerLine = header?.map(headerWords).join();
  const dateOf = memoized(readDateCell);
  const writtenDateIn = (cells: string[]): string =>
    cellAt(cells, columns.date) || cellAt(cells, columns.postedDate);
  const isDated = ({ cells }: Line): boolean => dateOf(writtenDateIn(cells)) !== undefined;
  const lastDated = body.findLast(isDated)?.number ?? 0;

  const rows: CsvRow[] = [];
  let section = 0;
  let isUnderPending = false;
  let hasPaidElsewhere = false;
  let lastBalance: Cents | undefined;
  for (const written of body) {
    const line = written.number;
    if (!isDated(written)) {
      const words = written.cells.map(headerWords).join();
      if (words === headerLine && rows.at(-1)?.section === section) section += 1;
      if (/^(?:pending|posted) transactions,*$/.test(words)) isUnderPending = words.startsWith('pending');
      const place = { isAtTop: rows.length === 0, isAtEnd: line > lastDated };
      if (words === headerLine || isAside(written.cells, money.amountColumns, place)) continue;
    }
    const cells = mended(written, shape);
    const writtenDate = writtenDateIn(cells);
    const date = dateOf(writtenDate);
    const postedDate = dateOf(cellAt(cells, columns.postedDate));
    const pending = isUnderPending || isPending(cells, columns, date !== undefined);
    if (!date && !pending) throw badDate(line, writtenDate);
    if (movedNoMoney(cells, columns)) continue;
    const balance = money.balanceOf(cells);
    // A notice, such as a new interest rate, leaves the balance as it was.
    const isNotice = balance !== undefined && balance === lastBalance;
    lastBalance = balance;
    if (isBalanceLine(cellAt(cells, columns.description))) continue;
    const amount = money.amountOf(line, cells, pending);
    const { cents = 0, amountAt = 0 } = amount ?? {};
    if (isPaidElsewhere(cells, columns, cents)) {
      hasPaidElsewhere = true;
      continue;
    }
    const fee = money.feeOf(line, cells);
    const isTitle = rows.length === 0 && cells.filter(Boolean).length === 1;
    // Beside two columns of money, a fee may have its row to itself.
    if (amount ?? (fee !== 0 && !columns.amount))
      rows.push({
        line,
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
      });
    else if (!(pending || isNotice || isTitle)) throw badAmount(line);
  }
  if (hasPaidElsewhere && rows.length === 0) throw allPaidElsewhere();
  return endsWithTotal(rows, columns) ? rows.slice(0, -1) : rows;
}
