import { addDays, monthOf } from '@savings-rate/domain/common/calendar';
import { fold } from '@savings-rate/domain/common/locale';
import type { Ledger } from '@savings-rate/domain/ledger/ledger';
import type { AccountType } from '@savings-rate/domain/records/banking';
import { stemsOf } from '../duplicates/likeness';
import { POSTING_DAYS } from '../duplicates/matching';
import { accountTypeFrom } from '../formats/identity';
import type { FileRow, Statement } from '../formats/statement';
import { isCardPayment, isPay } from '../formats/wording';

export interface TypeClues {
  /** With the signs that it has whatever its type. While they are in doubt, as written. */
  statement: Pick<Statement, 'rows' | 'label' | 'hints' | 'signDoubt' | 'balanceShows'>;
  fileName?: string;
  /** The rows of the user's other accounts that paid out this row's amount within days of it. */
  debitsLike(row: FileRow): FileRow[];
}

interface Sample extends TypeClues {
  moneyIn: FileRow[];
  moneyOut: FileRow[];
}

/** Enough rows to show what an account is. */
const SAMPLE_SIZE = 600;
const MOST_MIRRORED = 12;
/** A few odd rows do not outweigh the rest. */
const NEARLY_ALL = 0.8;

const PAYMENT = /pay?ment|pymt|\bpmt|paiemen|auto ?pay|thank you|merci/;
const NOT_A_CARDS_PAYMENT =
  /zelle|venmo|paypal|cash app|interac|interest|interet|payment from(?! (?:chk|sav|check|acc))/;
const REFUND = /refund|return|revers|rembours|credit|cash ?back|reward|remise|rebate|adjust|redemption/;
const INTEREST = /interest|interet|dividend/;
const TRANSFER = /transfer|\bxfer|\btfr|\btrf|virement|withdrawal|retrait|deposit|depot|\btax\b/;
const TO_A_CARD = /card|carte|\bcrd|visa|\bmc\b|amex|american express|discover|e-?payment|autopay/;
/** What no card does. */
const BANK_ROW =
  /\b(?:atm|abm|gab|ach|ppd|eft|pos|zelle|interac|e-?transfer|checkcard|debit card|che(?:ck|que) ?(?:#|no|paid|\d)|bill pay|overdraft|pre-?auth|deposit|depot|withdrawal|retrait|virement|transfer (?:to|from)|mortgage)/;

const wordsOf = ({ description, bankType = '' }: FileRow): string =>
  fold(`${description} ${bankType}`).replaceAll('_', ' ');
const says =
  (words: RegExp) =>
  (row: FileRow): boolean =>
    words.test(wordsOf(row));
const nearlyAll = (rows: readonly FileRow[], fits: (row: FileRow) => boolean): boolean =>
  rows.filter(fits).length >= NEARLY_ALL * rows.length;
const isPayment = (row: FileRow): boolean => says(PAYMENT)(row) && !says(NOT_A_CARDS_PAYMENT)(row);
const isPurchase = (row: FileRow): boolean =>
  !says(INTEREST)(row) && !says(TRANSFER)(row) && !says(BANK_ROW)(row);

/** `CreditCard1.csv`, `Gold Card`, `Épargne`. A credit union or a debit card is no credit card. */
function typeInName(name = ''): AccountType | undefined {
  const words = fold(name.replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/[^a-z]+/g, ' ')
    .replace(/credit union|(?:visa )?debit(?: card| credit)?|credit debit|carte de debit/g, '');
  return accountTypeFrom(words) ?? (/\b(?:card|carte|cc)\b/.test(words) ? 'credit' : undefined);
}

/** The money in that is no refund: neither worded as one, nor from a payee that was paid. */
function unrefunded({ moneyIn, moneyOut }: Sample): FileRow[] {
  const payees = new Set(moneyOut.filter(isPurchase).map(({ description }) => stemsOf(description)[0]));
  return moneyIn.filter(
    (row) =>
      isPayment(row) || !(REFUND.test(fold(row.description)) || payees.has(stemsOf(row.description)[0])),
  );
}

function isPaidOff(sample: Sample, isPaidBy: (row: FileRow) => boolean): boolean {
  const { moneyOut } = sample;
  if (moneyOut.length === 0 || !nearlyAll(moneyOut, (row) => !says(BANK_ROW)(row))) return false;
  const arrivals = unrefunded(sample).slice(0, MOST_MIRRORED);
  return arrivals.length > 0 && moneyOut.some(isPurchase) && nearlyAll(arrivals, isPaidBy);
}

/** While the signs are in doubt, any row may be money in. */
function arrives({ statement, moneyIn, moneyOut }: Sample, fits: (description: string) => boolean): boolean {
  return (statement.signDoubt ? [...moneyIn, ...moneyOut] : moneyIn).some(({ description }) =>
    fits(description),
  );
}

function isSavedIn({ statement, moneyIn, moneyOut }: Sample): boolean {
  const isMoved = (row: FileRow): boolean => says(TRANSFER)(row) || says(INTEREST)(row);
  return !statement.signDoubt && moneyIn.some(says(INTEREST)) && [...moneyIn, ...moneyOut].every(isMoved);
}

/** Strongest first. The first that speaks decides. */
const EVIDENCE: readonly ((sample: Sample) => AccountType | false | undefined)[] = [
  ({ statement }) => typeInName(statement.label),
  // Nobody is paid onto a card, though a bank may use its card's columns for checking too.
  (sample) => arrives(sample, isPay) && (typeInName(sample.fileName) === 'savings' ? 'savings' : 'checking'),
  ({ statement }) => statement.hints.layoutType === 'credit' && 'credit',
  (sample) => arrives(sample, isCardPayment) && 'credit',
  ({ fileName }) => typeInName(fileName),
  (sample) => isSavedIn(sample) && 'savings',
  ({ statement }) => statement.hints.layoutType,
  ({ statement }) => statement.balanceShows === 'owed' && 'credit',
  (sample) => isPaidOff(sample, isPayment) && 'credit',
  (sample) => isPaidOff(sample, (row) => sample.debitsLike(row).some(says(TO_A_CARD))) && 'credit',
  ({ statement, moneyIn }) =>
    !statement.signDoubt && moneyIn.some(says(INTEREST)) && !moneyIn.some(isPayment) && 'checking',
  ({ moneyIn, moneyOut }) =>
    !moneyIn.some(isPayment) &&
    !nearlyAll([...moneyIn, ...moneyOut], (row) => !says(BANK_ROW)(row)) &&
    'checking',
  ({ statement, moneyIn }) => statement.balanceShows === 'held' && !moneyIn.every(isPayment) && 'checking',
];

/** The debits, stored or in the upload, that money arriving may have come from. */
export function debitsLike(
  { date, amountCents }: FileRow,
  ledger: Ledger,
  others: readonly Statement[] = [],
): FileRow[] {
  const [from, to] = [addDays(date, -POSTING_DAYS), addDays(date, POSTING_DAYS)];
  const stored = [...new Set([from, to].map(monthOf))].map((month) => ledger.month(month));
  return [...stored, ...others.map(({ rows }) => rows)].flatMap((rows: readonly FileRow[]) =>
    rows.filter((row) => row.amountCents === -amountCents && row.date >= from && row.date <= to),
  );
}

/** What a statement that does not state its account's type shows it to be. Undefined without evidence. */
export function typeShownBy(clues: TypeClues): AccountType | undefined {
  const { rows } = clues.statement;
  const some = rows.length > SAMPLE_SIZE ? rows.toSpliced(SAMPLE_SIZE / 2, rows.length - SAMPLE_SIZE) : rows;
  const sample = {
    ...clues,
    moneyIn: some.filter(({ amountCents }) => amountCents < 0),
    moneyOut: some.filter(({ amountCents }) => amountCents > 0),
  };
  for (const evidence of EVIDENCE) {
    const type = evidence(sample);
    if (type) return type;
  }
  return undefined;
}
