import type { Day } from '@savings-rate/domain/common/calendar';
import type { Cents } from '@savings-rate/domain/common/money';
import type {
  DateExample,
  DateOrder,
  PurchaseSign,
  SignExample,
} from '@savings-rate/domain/linking/statements';
import type { AccountType, DayRange } from '@savings-rate/domain/records/banking';
import type { BankRow } from '@savings-rate/domain/records/transaction';

/** An upload is held in memory and stored all or nothing, so these limit its files together too. */
export const MAX_FILE_BYTES = 25 * 1024 * 1024;
export const MAX_FILE_ROWS = 100_000;
export const MAX_FILE_ACCOUNTS = 50;

export interface UploadedFile {
  name: string;
  bytes: Uint8Array;
}

export type { DateExample, DateOrder, PurchaseSign, SignExample };

/** Most files name no currency; such a row takes its account's. */
export type FileRow = Omit<BankRow, 'currency'> & { currency?: string };

export interface AccountNumber {
  digits: string;
  /** Tells apart accounts that share their digits, such as a caisse's `EOP` and `ES1`. */
  code?: string;
}

/** What each kind of evidence takes for the sign of a purchase. `signs.ts` weighs them. */
export interface SignClues {
  /** From a column that says debit or credit on every row. */
  byIndicator?: PurchaseSign;
  /** From the bank's layout, or the file's format. */
  byLayout?: PurchaseSign;
  /** From the bank's words for the kinds of row. */
  byType?: PurchaseSign;
  /** From a row that thanks for a payment, if the account is a card. */
  byCardPayment?: PurchaseSign;
  /** From a row that says no more than "Payment", if the account is a card. */
  byBarePayment?: PurchaseSign;
  /** From the running balance, if it is money held. On a card it is money owed. */
  byBalance?: PurchaseSign;
  /** From rows that are worded as pay, interest, purchases or fees. */
  byWording?: PurchaseSign;
  positiveCount: number;
  negativeCount: number;
  /** The places of the rows that are money in whatever the answer, in an OFX file with no minus signs. */
  settledRows?: number[];
  examples: SignExample[];
}

/** What is known of how an account's files with one layout are written. It is stored with the account. */
export interface Answers {
  dateOrder?: DateOrder;
  /** Yields to what a file says. */
  purchaseSign?: PurchaseSign;
  /** The user flipped a preview's signs. Nothing outranks it. */
  signOverride?: PurchaseSign;
  /** No one's answer, but the sign that the account's last file turned out to have. */
  byEarlierPayment?: PurchaseSign;
}

/** One account's part of a file. */
export interface Statement {
  number?: AccountNumber;
  /** The last digits of the card holders' numbers, the most used first. */
  cardMasks?: string[];
  /** The account's name in the file. */
  label?: string;
  /** The last four digits in that name: `Checking (...4417)`. */
  labelMask?: string;
  /** Counts from 1, where a file holds several accounts and identifies none. */
  part?: number;
  type?: AccountType;
  currency?: string;
  /** What the layout suggests, for the user to confirm. */
  hints: {
    bank?: string;
    /** The budgeting app that wrote the file, whose layout says nothing of the account. */
    app?: string;
    /** The only type of account that the layout is known for. */
    layoutType?: AccountType;
    currency?: string;
  };
  /** The same for files with the same columns. Answers are remembered by it. */
  layout: string;
  rows: FileRow[];
  /** The period that the file says it holds. */
  period?: DayRange;
  /** What the account holds; negative when it is owed. Without a date, it follows the last row. */
  balance?: { cents: Cents; date?: Day };
  /** What it held before the oldest row, by the file's running balance. */
  openingCents?: Cents;
  /** Where the running balance jumps between two rows, with the money out that the file lacks there. */
  jumps?: (DayRange & { cents: Cents })[];
  /** A running balance that rises with purchases is money owed. */
  balanceShows?: 'held' | 'owed';
  /** The `providerTxnId` of each row, in any file, that the bank has since replaced or deleted. */
  correctedIds?: string[];
  /** The order that the file's dates show, where they are written in a way that needs one. */
  dateOrder?: DateOrder;
  /** The file does not settle the date order. Until it is answered, the rows are month first. */
  dateDoubt?: DateExample[];
  /** The file does not settle the sign. Until it is answered, negative amounts are money out. */
  signDoubt?: SignClues;
  /** The sign that was taken for a purchase, once there is no doubt. */
  purchaseSign?: PurchaseSign;
}

/** From the first row to the last. */
export function spanOf(rows: readonly { date: Day }[]): DayRange | undefined {
  const [first] = rows;
  if (!first) return undefined;
  const span = { from: first.date, to: first.date };
  for (const { date } of rows) {
    if (date < span.from) span.from = date;
    if (date > span.to) span.to = date;
  }
  return span;
}
