import { memoized } from '../memoized';
import { vote } from '../signs';
import {
  categoryDirection,
  isCardPayment,
  plainDirection,
  textDirection,
  typeDirection,
  type Direction,
} from '../wording';
import type { Shape } from './columns';
import type { CsvRow } from './csvRows';

type Directions = (Direction | undefined)[];

const hasBoth = (directions: Directions): boolean => directions.includes(1) && directions.includes(-1);

/** What some columns' words say of each row. A payment is money in beside sales, and money out beside deposits. */
function directionsBy(
  rows: readonly CsvRow[],
  columns: readonly number[] | undefined,
  directionOf: (word: string) => Direction | undefined,
): Directions {
  if (!columns) return [];
  const keys = rows.map(({ cells }) => columns.map((at) => cells[at]).join('\n'));
  const kinds = [...new Set(keys)];
  const has = (words: RegExp): boolean => kinds.some((kind) => words.test(kind));
  const payment = has(/^d[eé]p[oô]/im) ? -1 : has(/^(?:sale|purchase|achat|charge)s?$/im) ? 1 : undefined;
  const directionOfKind = memoized((kind) => {
    const words = kind.split('\n');
    const stated = [...words.map(plainDirection), ...words.map(directionOf)].find(Boolean);
    return stated ?? (/^pa[iy]e?ments?$/im.test(kind) ? payment : undefined);
  });
  return keys.map(directionOfKind);
}

/** What the type columns say of each row, or the CR and DR after its amount. `isPlain` takes only debit and credit. */
export function statedDirections(rows: readonly CsvRow[], { columns }: Shape, isPlain = false): Directions {
  const marks = rows.map(({ cells, amountAt }) => /(?:CR|D[RB])$/i.exec(cells[amountAt] ?? '')?.[0]);
  const someMark = marks.find(Boolean);
  if (!someMark) return directionsBy(rows, columns.type, isPlain ? plainDirection : typeDirection);
  const unmarked = plainDirection(someMark) === 1 ? -1 : 1;
  return marks.map((mark) => (mark ? plainDirection(mark) : unmarked));
}

/** Whether the running balance rose or fell by each amount, taken the way that agrees with what the rows say. */
function balanceDirections(rows: readonly CsvRow[], said: Directions): Directions {
  const [down = [], up = []] = [-1, 1].map((step) =>
    rows.map(({ cents, balance = NaN }, at) => {
      const change = balance - (rows[at + step]?.balance ?? NaN);
      return Math.abs(change) === cents ? Math.sign(change) : 0;
    }),
  );
  const moves = down.filter(Boolean).length >= up.filter(Boolean).length ? down : up;
  const isOwed = moves.reduce((sum, move, at) => sum + move * (said[at] ?? 0), 0) < 0;
  return moves.map((move) => ((isOwed ? -move : move) || undefined) as Direction | undefined);
}

/** Each row's own direction, where one column holds money in and money out without telling them by a sign. */
export function ownDirections(
  rows: readonly CsvRow[],
  descriptions: readonly string[],
  shape: Shape,
): Directions | undefined {
  const { columns, layout } = shape;
  const isUnsigned = rows.every(({ cents }) => cents >= 0);
  if (!columns.amount || !(isUnsigned || layout.purchases === 'byType')) return undefined;
  const stated = statedDirections(rows, shape);
  // A refund may keep its purchase's type, so a known layout outranks a type that is not plainly debit or credit.
  const isSigned = layout.purchases !== undefined && layout.purchases !== 'byType';
  const trusted = isSigned ? statedDirections(rows, shape, true) : stated;
  if (trusted.length > 0 && trusted.every(Boolean) && (!isSigned || hasBoth(trusted))) return trusted;
  if (!isUnsigned) return undefined;

  const worded = descriptions.map(textDirection);
  const said = worded.map((own, at) => stated[at] ?? own);
  const moved = balanceDirections(rows, said);
  const byText = (at: number): Direction | undefined =>
    isCardPayment(descriptions[at] ?? '') ? 1 : worded[at];
  // No balance comes before the oldest row, so only its wording can show a deposit there.
  const isPayThenSpending = moved.includes(-1) && worded.some((own, at) => own === 1 && !moved[at]);
  if (hasBoth(trusted) || hasBoth(moved) || isPayThenSpending) {
    return moved.map((own, at) => own ?? stated[at] ?? byText(at));
  }
  if (isSigned) return undefined;
  const filed = directionsBy(rows, columns.category, categoryDirection);
  if (hasBoth(filed)) return filed.map((own, at) => own ?? byText(at));
  // Pay and purchases with one sign: the file has lost its minus signs.
  const amounts = rows.map(({ cents }) => cents);
  return hasBoth(worded) && !vote(amounts, worded) ? [] : undefined;
}
