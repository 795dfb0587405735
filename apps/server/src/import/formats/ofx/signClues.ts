import type { AccountType } from '@savings-rate/domain/records/banking';
import { noDirection } from '../refusals';
import { examplesOf } from '../signs';
import type { FileRow, SignClues } from '../statement';
import { isCardPayment, textDirection, type Direction } from '../wording';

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
 * OFX writes debits negative, but a few banks leave out the minus, and write their credits with or without one.
 * So few such debits that they could as well be refunds show nothing.
 */
export function ofxSignClues(
  rows: readonly FileRow[],
  type: AccountType | undefined,
  lineOf: (row: number) => number,
): SignClues {
  const nothing = { positiveCount: 0, negativeCount: 0, examples: [] };
  const isWrittenOut = ({ amountCents }: FileRow): boolean => amountCents > 0;
  const isDebit = (row: FileRow): boolean => row.amountCents !== 0 && directionOf(row, type) === -1;
  if (rows.some((row) => isWrittenOut(row) && isDebit(row))) return { ...nothing, byLayout: 'negative' };
  const debits = rows.filter(isDebit);
  const negatives = rows.filter(isWrittenOut);
  const hasNegativeCredit = negatives.some((row) => directionOf(row, type) === 1);
  const isMostlyNegative = negatives.length * 2 >= rows.length;
  const isCardPaidBack = type === 'credit' && negatives.some((row) => isCardPayment(row.description));
  if ((debits.length === 0 && !isCardPaidBack) || (isMostlyNegative && !hasNegativeCredit))
    return { ...nothing, byLayout: 'negative' };

  const isUnsigned = negatives.length === 0;
  const credits = new Set(isUnsigned ? rows.filter((row) => directionOf(row, type) === 1) : []);
  const typedCount = debits.filter(({ bankType = '' }) => OUT_TYPE.test(bankType)).length;
  const isTyped = typedCount >= ROWS_TO_TRUST_TYPES || (typedCount > 0 && hasNegativeCredit);
  const unclearAt = rows.findIndex((row) => row.amountCents !== 0 && !directionOf(row, type));
  if (isTyped && isUnsigned && unclearAt >= 0) throw noDirection(lineOf(unclearAt));
  const examples = [...new Set([...debits, ...rows])].filter((row) => !credits.has(row));
  return {
    ...nothing,
    byType: isTyped ? 'positive' : undefined,
    settledRows: rows.flatMap((row, at) => (credits.has(row) ? [at] : [])),
    examples: examplesOf(
      examples.map(({ description, amountCents }) => ({ description, writtenCents: -amountCents })),
    ),
  };
}
