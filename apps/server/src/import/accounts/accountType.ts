import { addDays, monthOf } from '@savings-rate/domain/common/calendar';
import { fold } from '@savings-rate/domain/common/locale';
import type { Ledger } from '@savings-rate/domain/ledger/ledger';
import type { AccountType } from '@savings-rate/domain/records/banking';
import { stemsOf } from '../duplicates/likeness';
import { POSTING_DAYS } from '../duplicates/matching';
import { accountTypeFrom } from '../formats/identity';
import type { FileRow, Statement } from '../formats/statement';
import { isCardPayment, isPay } from '../formats/wording';

/** With the signs that it has whatever its type. While they are in doubt, as written. */
type TypelessStatement = Pick<Statement, 'rows' | 'label' | 'hints' | 'signDoubt' | 'balanceShows'>;

interface Sample {
  statement: TypelessStatement;
  fileName: string;
  rows: FileRow[];
  moneyIn: FileRow[];
  moneyOut: FileRow[];
  /** Another of the user's accounts paid this row's amount to a card within days of it. */
  mirrorsCardPayment(row: FileRow): boolean;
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
  (...patterns: RegExp[]) =>
  (row: FileRow): boolean =>
    patterns.some((words) => words.test(wordsOf(row)));
const nearlyAll = (rows: readonly FileRow[], fits: (row: FileRow) => boolean): boolean =>
  rows.filter(fits).length >= NEARLY_ALL * rows.length;
const isPayment = (row: FileRow): boolean => says(PAYMENT)(row) && !says(NOT_A_CARDS_PAYMENT)(row);
const isPurchase = (row: FileRow): boolean => !says(INTEREST, TRANSFER, BANK_ROW)(row);
const suitsCard = (row: FileRow): boolean => !says(BANK_ROW)(row);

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
  if (moneyOut.length === 0 || !nearlyAll(moneyOut, suitsCard)) return false;
  const arrivals = unrefunded(sample).slice(0, MOST_MIRRORED);
  return arrivals.length > 0 && moneyOut.some(isPurchase) && nearlyAll(arrivals, isPaidBy);
}

/** While the signs are in doubt, any row may be money in. */
function arrives({ statement, rows, moneyIn }: Sample, fits: (description: string) => boolean): boolean {
  return (statement.signDoubt ? rows : moneyIn).some(({ description }) => fits(description));
}

function earnsInterest({ statement, moneyIn }: Sample): boolean {
  return !statement.signDoubt && moneyIn.some(says(INTEREST));
}

/** Strongest first. The first that speaks decides. */
const EVIDENCE: readonly ((sample: Sample) => AccountType | false | undefined)[] = [
  ({ statement }) => typeInName(statement.label),
  // Nobody is paid onto a card, though a bank may use its card's columns for checking too.
  (sample) => arrives(sample, isPay) && (typeInName(sample.fileName) === 'savings' ? 'savings' : 'checking'),
  ({ statement }) => statement.hints.layoutType === 'credit' && 'credit',
  (sample) => arrives(sample, isCardPayment) && 'credit',
  ({ fileName }) => typeInName(fileName),
  (sample) => earnsInterest(sample) && sample.rows.every(says(TRANSFER, INTEREST)) && 'savings',
  ({ statement }) => statement.hints.layoutType,
  ({ statement }) => statement.balanceShows === 'owed' && 'credit',
  (sample) => isPaidOff(sample, isPayment) && 'credit',
  (sample) => isPaidOff(sample, sample.mirrorsCardPayment) && 'credit',
  (sample) => earnsInterest(sample) && !sample.moneyIn.some(isPayment) && 'checking',
  ({ rows, moneyIn }) => !moneyIn.some(isPayment) && !nearlyAll(rows, suitsCard) && 'checking',
  ({ statement, moneyIn }) => statement.balanceShows === 'held' && !moneyIn.every(isPayment) && 'checking',
];

/**
 * What a statement that does not state its account's type shows it to be. Undefined without evidence.
 * `others` are the statements that came with it.
 */
export function typeShownBy(
  statement: TypelessStatement,
  ledger: Ledger,
  others: readonly Statement[] = [],
  fileName = '',
): AccountType | undefined {
  function mirrorsCardPayment({ date, amountCents }: FileRow): boolean {
    const [from, to] = [addDays(date, -POSTING_DAYS), addDays(date, POSTING_DAYS)];
    const isSent = (row: FileRow): boolean =>
      row.amountCents === -amountCents && row.date >= from && row.date <= to && says(TO_A_CARD)(row);
    const stored = [from, to].map((day) => ledger.month(monthOf(day)));
    return [...stored, ...others.map(({ rows }) => rows)].some((rows) => rows.some(isSent));
  }
  const rows = statement.rows.toSpliced(SAMPLE_SIZE / 2, statement.rows.length - SAMPLE_SIZE);
  const moneyIn = rows.filter(({ amountCents }) => amountCents < 0);
  const moneyOut = rows.filter(({ amountCents }) => amountCents > 0);
  const sample = { statement, fileName, rows, moneyIn, moneyOut, mirrorsCardPayment };
  for (const evidence of EVIDENCE) {
    const type = evidence(sample);
    if (type) return type;
  }
  return undefined;
}
