import { dayNumber } from '@savings-rate/domain/common/calendar';
import type { Account } from '@savings-rate/domain/records/banking';
import type { BankRow } from '@savings-rate/domain/records/transaction';
import { cueOfBankType } from '../text/bankFields';
import type { Cue } from '../text/lexicon';
import { readDescription, type Text } from '../text/read';
import { STRENGTH } from '../text/trade';

export interface AccountRow extends BankRow {
  id: string;
  accountId: string;
}

/** What a row shows by itself. */
export interface RowFacts {
  readonly bank: AccountRow;
  readonly account: Account;
  readonly text: Text;
  /** The text's cues, and that of the bank's own word for the kind of row. */
  readonly cues: readonly Cue[];
  readonly day: number;
  readonly isOut: boolean;
  readonly size: number;
}

const TYPE_PREFIX = /^\[([A-Z]{2})\]\s*(?=\S)/;
/** Some banks give these types to every card purchase or bill, so a known trade outranks them. */
const LOOSE_TYPES = new Set<Cue | undefined>(['cash', 'cheque', 'transfer', 'interest', 'fee']);
const ROUND_CENTS = 25_00;

export function rowFactsOf(bank: AccountRow, account: Account): RowFacts {
  const prefix = TYPE_PREFIX.exec(bank.description);
  const text = readDescription(bank.description.slice(prefix?.[0].length));
  const typeCue = cueOfBankType(prefix?.[1] ?? bank.bankType ?? '');
  const isOutranked = LOOSE_TYPES.has(typeCue) && (namesTrade({ text }) || text.cues.includes('purchase'));
  const cues = !typeCue || isOutranked ? text.cues : [...text.cues, typeCue];
  const size = Math.abs(bank.amountCents);
  return { bank, account, text, cues, day: dayNumber(bank.date), isOut: bank.amountCents >= 0, size };
}

/** Whether the row gives any of these cues. */
export function says(row: RowFacts, ...cues: Cue[]): boolean {
  return row.cues.some((cue) => cues.includes(cue));
}

/** Whether the text names a merchant or a trade beyond doubt. */
export function namesTrade({ text }: Pick<RowFacts, 'text'>): boolean {
  return (text.trade?.strength ?? 0) >= STRENGTH.laterTrade;
}

/** Whether the row went over a till. One that names the account's holder came through the clearing house. */
export function isAtShop(row: RowFacts): boolean {
  return (
    (says(row, 'purchase') && !says(row, 'holder')) || (row.text.looksLikeShop && !row.text.leadsWithTransfer)
  );
}

/** People choose round sums. */
export const isRoundSum = ({ size }: RowFacts): boolean => size % ROUND_CENTS === 0;

/** Bills and pay come to the cent, and two such sums are seldom equal by chance. */
export const isOddSum = ({ size }: RowFacts): boolean => size % 100 !== 0;

export const compareText = (a: string, b: string): number => Number(a > b) - Number(a < b);

export const compareAccounts = (a: Account, b: Account): number =>
  compareText(`${a.type} ${a.mask} ${a.name}`, `${b.type} ${b.mask} ${b.name}`);

/** The posted rows that fit, oldest first, in an order that only their contents decide; ids part identical rows. */
export function postedInOrder<Row extends RowFacts>(
  rows: readonly Row[],
  fits: (row: Row) => boolean,
): Row[] {
  const compare = (a: Row, b: Row): number =>
    a.day - b.day ||
    a.bank.amountCents - b.bank.amountCents ||
    compareText(a.bank.description, b.bank.description) ||
    compareAccounts(a.account, b.account) ||
    compareText(a.bank.id, b.bank.id);
  return rows.filter((row) => !row.bank.pending && fits(row)).sort(compare);
}
