import type { Cents } from '@savings-rate/domain/common/money';
import { decimalMarkOf, isAmount, readAmount, type DecimalMark } from '../amounts';
import { badAmount } from '../refusals';
import { PENDING_PREFIX } from '../wording';
import type { Shape } from './columns';
import { cellAt, type Columns } from './headers';

export interface Amount {
  /** As the file wrote it; from two columns, money in less money out. */
  cents: Cents;
  /** The column that the amount is from. */
  amountAt: number;
}

interface MoneyReader {
  amountColumns: number[];
  amountOf(line: number, cells: readonly string[], pending: boolean): Amount | undefined;
  feeOf(line: number, cells: readonly string[]): Cents;
  balanceOf(cells: readonly string[]): Cents | undefined;
}

const SAMPLE_ROWS = 2000;
const NO_AMOUNT = /^(?:[-–—$ ]*|n\/a|null)$/i;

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

/** The mark of the first amount that shows one. It tells `1,450` as a thousand from a dollar and a half. */
function decimalMarkIn({ body, columns, separator }: Shape): DecimalMark | undefined {
  const sums = [columns.amount, columns.out, columns.in, columns.balance].flatMap((own) => own ?? []);
  for (const { cells } of body) {
    const amount = sums.map((at) => cells[at] ?? '').find((cell) => decimalMarkOf(cell) && isAmount(cell));
    if (amount) return decimalMarkOf(amount);
  }
  // Files are separated by semicolons because their commas are decimal.
  return separator === ';' ? ',' : undefined;
}

function fillsBothSides(cells: readonly string[], columns: Columns): boolean {
  return isAmount(cellAt(cells, columns.out)) && isAmount(cellAt(cells, columns.in));
}

/** Reads a row's sums by the habits of the whole table. */
export function moneyReader(shape: Shape): MoneyReader {
  const { body, columns } = shape;
  const mark = decimalMarkIn(shape);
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

  function sumIn(line: number, cell = ''): Cents | undefined {
    const cents = readAmount(cell, mark);
    if (cents === undefined && !NO_AMOUNT.test(cell)) throw badAmount(line, cell);
    return cents;
  }

  function amountOf(line: number, cells: readonly string[], pending: boolean): Amount | undefined {
    let found: Amount | undefined;
    for (const side of sides) {
      for (const at of side.columns) {
        const written = sumIn(line, cells[at]);
        if (written === undefined) continue;
        const usual = (!pending && side.usual) || Math.sign(written);
        const cents = side.direction ? side.direction * written * usual : written;
        found = { cents: (found?.cents ?? 0) + cents, amountAt: found?.cents ? found.amountAt : at };
        if (cents !== 0) break;
      }
    }
    return found?.cents === 0 && writesZeros && !fillsBothSides(cells, columns) ? undefined : found;
  }

  const feeSign = usualSignOf(shape, columns.fee) || 1;
  return {
    amountColumns: sides.flatMap((side) => side.columns),
    amountOf,
    feeOf: (line, cells) => feeSign * (sumIn(line, cellAt(cells, columns.fee)) ?? 0),
    balanceOf: (cells) => readAmount(cellAt(cells, columns.balance), mark),
  };
}
