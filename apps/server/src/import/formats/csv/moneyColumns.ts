import type { Cents } from '@savings-rate/domain/common/money';
import { decimalMarkOf, readAmount } from '../amounts';
import { chainOf } from './balances';
import type { Columns } from './headers';

interface Numbers {
  at: number;
  /** Undefined for an empty cell. */
  values: (Cents | undefined)[];
  /** Has cents or a minus, which cheque, sequence and account numbers do not. */
  isMoneyLike: boolean;
}

interface Candidate {
  columns: Columns;
  amounts: Cents[];
  score: number;
}

/** A few odd rows do not disqualify a column: they are refused later, with their line. */
const LEAST_SHARE = 0.7;
const FEW_ROWS = 3;
/** What a candidate scores for looking like money, and for a balance that it adds up to. */
const MONEY_LIKE = 3;
const ADDS_UP = 5;
const NEARLY_AN_AMOUNT = /^\D{0,4}\d[\d ,.]{0,20}[.,]\d\d\D{0,4}$/;

function shareOf<Item>(items: readonly Item[], fits: (item: Item, row: number) => unknown): number {
  return items.filter(fits).length / items.length;
}

function numbersIn(cells: readonly string[], at: number): Numbers[] {
  // A column of amounts that cannot be read must be refused, not passed over for the balance.
  const values = cells.map((cell) => readAmount(cell, '.') ?? (NEARLY_AN_AMOUNT.test(cell) ? 1 : undefined));
  const isNumeric = shareOf(cells, (cell, row) => !cell || values[row] !== undefined) >= LEAST_SHARE;
  if (!isNumeric || cells.some((cell) => /^0\d+$/.test(cell))) return [];
  // Some programs write every whole number as `2226.0`.
  const isMoneyLike = cells.some((cell) => decimalMarkOf(cell.replace(/\.0$/, '')) ?? /[-$(]/.test(cell));
  return [{ at, values, isMoneyLike }];
}

const isUsed = ({ values }: Numbers): boolean => values.some(Boolean);

function singles(numbers: readonly Numbers[]): Candidate[] {
  return numbers
    .filter(({ values }) => shareOf(values, Boolean) >= LEAST_SHARE)
    .map(({ at, values, isMoneyLike }) => ({
      columns: { amount: [at] },
      amounts: values.map((cents) => cents ?? 0),
      score: isMoneyLike ? MONEY_LIKE : 0,
    }));
}

/** Neighbours of which each row fills one: money out, then money in. */
function pairs(numbers: readonly Numbers[], width: number): Candidate[] {
  return numbers.flatMap((out, index): Candidate[] => {
    const into = numbers[index + 1];
    if (into?.at !== out.at + 1) return [];
    if (shareOf(out.values, (cents, row) => !cents !== !into.values[row]) < LEAST_SHARE) return [];
    const used = [out, into].filter(isUsed);
    const isSigned = used.some(({ values }) => values.some((cents = 0) => cents < 0));
    if (used.length === 1 && isSigned) return [];
    const amounts = out.values.map((cents, row) => Math.abs(into.values[row] ?? 0) - Math.abs(cents ?? 0));
    // An empty column at the very end may be no more than a trailing separator.
    const bonus = used.length === 2 ? 1 : into.at === width - 1 && width !== 4 ? -0.5 : 0.5;
    // Too few rows to check a balance, and perhaps none with cents: the full column after the two is one.
    const isBeforeBalance =
      amounts.length <= FEW_ROWS &&
      numbers.some(({ at, values }) => at > into.at && values.every((cents = -1) => cents >= 0));
    const score = (isBeforeBalance || used.every(({ isMoneyLike }) => isMoneyLike) ? MONEY_LIKE : 0) + bonus;
    return [{ columns: { out: [out.at], in: [into.at] }, amounts, score }];
  });
}

/** The amount and balance columns of a table that does not name them. A balance that adds up is the best proof. */
export function guessMoneyColumns(cellsAt: readonly string[][], taken: readonly number[]): Columns {
  const numbers = cellsAt.flatMap((cells, at) => (taken.includes(at) ? [] : numbersIn(cells, at)));
  const balances = numbers.filter(
    ({ values }) => shareOf(values, (cents) => cents !== undefined) >= LEAST_SHARE,
  );
  const candidates = [...singles(numbers), ...pairs(numbers, cellsAt.length)].map((candidate) => {
    const own = Object.values(candidate.columns).flat();
    const balance = balances.find(
      ({ at, values }) =>
        !own.includes(at) &&
        chainOf(candidate.amounts.map((cents, row) => ({ cents, balance: values[row] }))),
    );
    const { columns, score } = candidate;
    return balance ? { columns: { ...columns, balance: [balance.at] }, score: score + ADDS_UP } : candidate;
  });
  const [best, second] = candidates.sort((a, b) => b.score - a.score);
  // Of two columns of whole numbers, either could be a reference.
  return !best || (best.score === 0 && second) ? {} : best.columns;
}

/**
 * Where a header names one column of money and some rows leave it empty, the column that fills those rows is
 * the other side. Beside a plain "Amount", one that no word places is money in: `Amount,Payback`.
 */
export function guessOtherSide(cellsAt: readonly string[][], columns: Columns): Columns {
  const { amount, out, in: into } = columns;
  const named = amount ?? out ?? into ?? [];
  if (out && into) return {};
  const sides = amount ? (out ?? into ?? []) : [];
  const taken = Object.values(columns)
    .flat()
    .filter((at) => !sides.includes(at));
  const isNamedRow = (row: number): boolean => named.some((at) => readAmount(cellsAt[at]?.[row] ?? '', '.'));
  const other = cellsAt
    .flatMap((cells, at) => (taken.includes(at) ? [] : numbersIn(cells, at)))
    .find((own) => isUsed(own) && own.values.every((cents, row) => !cents || !isNamedRow(row)));
  if (!other) return {};
  const isNamedIn = amount ? out?.includes(other.at) : into !== undefined;
  return { amount: undefined, out: isNamedIn ? [other.at] : named, in: isNamedIn ? named : [other.at] };
}
