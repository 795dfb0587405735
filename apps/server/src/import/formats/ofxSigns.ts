import type { AccountType } from '@savings-rate/domain/records/banking';
import { noDirection } from './refusals';
import { SIGN_EXAMPLE_COUNT, type FileRow, type SignClues } from './statement';
import { isCardPayment, textDirection, type Direction } from './wording';

const ROWS_TO_TRUST_TYPES = 3;
const OUT_TYPE = /^(?:DEBIT|POS|CHECK|FEE|SRVCHG|DIRECTDEBIT|CASH|REPEATPMT)$/;
const IN_TYPE = /^(?:CREDIT|DEP|DIRECTDEP|DIV)$/;

/** Which way a row goes, by all but its sign. */
function directionOf({ bankType = '', description }: FileRow, type?: AccountType): Direction | undefined {
  const isCard = type === 'credit';
  if (IN_TYPE.test(bankType) || (isCard && isCardPayment(description))) return 1;
  const worded = textDirection(description);
  if (OUT_TYPE.test(bankType)) return worded ?? -1;
  if (bankType === 'PAYMENT') return isCard ? 1 : -1;
  if (bankType === 'INT') return isCard ? -1 : 1;
  return worded ?? (bankType === 'ATM' ? -1 : undefined);
}

/**
 * A few banks write debits without a minus, and their credits with or without one. This turns such rows
 * around, or returns the doubt where so few debits could as well be refunds. Elsewhere the sign wins.
 */
export function mendSigns(
  rows: readonly FileRow[],
  type: AccountType | undefined,
  lineOf: (row: number) => number,
): SignClues | undefined {
  const isWrittenOut = ({ amountCents }: FileRow): boolean => amountCents > 0;
  const isDebit = (row: FileRow): boolean => row.amountCents !== 0 && directionOf(row, type) === -1;
  if (rows.some((row) => isWrittenOut(row) && isDebit(row))) return undefined;
  const debits = rows.filter(isDebit);
  const negatives = rows.filter(isWrittenOut);
  const hasNegativeCredit = negatives.some((row) => directionOf(row, type) === 1);
  const isMostlyNegative = negatives.length * 2 >= rows.length;
  const isCardPaidBack = type === 'credit' && negatives.some((row) => isCardPayment(row.description));
  if (debits.length === 0 && !isCardPaidBack) return undefined;
  if (isMostlyNegative && !hasNegativeCredit) return undefined;

  const isUnsigned = negatives.length === 0;
  const credits = new Set(isUnsigned ? rows.filter((row) => directionOf(row, type) === 1) : []);
  const typedCount = debits.filter(({ bankType = '' }) => OUT_TYPE.test(bankType)).length;
  if (typedCount < ROWS_TO_TRUST_TYPES && !(typedCount > 0 && hasNegativeCredit)) {
    const examples = [...new Set([...debits, ...rows])].filter((row) => !credits.has(row));
    return {
      positiveCount: 0,
      negativeCount: 0,
      settledRows: rows.flatMap((row, at) => (credits.has(row) ? [at] : [])),
      examples: examples
        .slice(0, SIGN_EXAMPLE_COUNT)
        .map(({ description, amountCents }) => ({ description, writtenCents: -amountCents })),
    };
  }
  for (const [at, row] of rows.entries()) {
    if (row.amountCents === 0 || credits.has(row)) continue;
    if (isUnsigned && !directionOf(row, type)) throw noDirection(lineOf(at));
    row.amountCents = -row.amountCents;
  }
  return undefined;
}
