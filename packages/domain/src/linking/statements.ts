// What `POST /link/:ticket/statements` takes and answers.
import type { Day } from '../common/calendar';
import type { Cents } from '../common/money';
import type { AccountType, DayRange } from '../records/banking';

export type DateOrder = 'mdy' | 'dmy';
export type PurchaseSign = 'positive' | 'negative';

export interface DateExample {
  written: string;
  description: string;
  mdy: Day;
  dmy: Day;
}

export interface SignExample {
  description: string;
  writtenCents: Cents;
}

/** The `accountId` of an account that is to be made. */
export const NEW_ACCOUNT = 'new';

/** What the user says about one account of one file. What the file itself says wins. */
export interface Choice {
  /** An existing account to add to, or `new`. */
  accountId?: string;
  /** Without `accountId`, an account that already has this name is added to. */
  accountName?: string;
  accountType?: AccountType;
  currency?: string;
  dateOrder?: DateOrder;
  purchaseSign?: PurchaseSign;
  /** The sign of a purchase, whatever the file seems to say. */
  signOverride?: PurchaseSign;
}

/** The text parts beside the `file` parts. A `Choice` field given here holds for every file. */
export interface StatementFields extends Choice {
  preview?: 'true' | 'false';
  /** Unlinks the sample banks in the same write. */
  removeSamples?: 'true' | 'false';
  /** Goes on without the files that cannot be read, if any other can. */
  skipRefused?: 'true' | 'false';
  /** JSON of `Record<key, Choice>`, by the `key` of a `StatementSummary` or a `Question`. */
  choices?: string;
}

export interface AccountSummary {
  /** In a preview, `new` for an account to be made, or the key of an earlier statement that makes it. */
  id: string;
  name: string;
  mask?: string;
  type: AccountType;
  currency: string;
}

export interface SampleRow {
  date: Day;
  description: string;
  /** Positive for money out. */
  amountCents: Cents;
  currency: string;
  pending?: true;
}

export interface CurrencyTotals {
  currency: string;
  moneyInCents: Cents;
  moneyOutCents: Cents;
}

/** One account of one file. To confirm a preview, send `{ [key]: choice }` back in `choices`. */
export interface StatementSummary {
  key: string;
  fileName: string;
  /** Where the rows go. */
  account: AccountSummary;
  /** The choice that leads to `account`. */
  choice: Choice;
  /** The last digits that the file gives. With them, an existing account reads "continues …2222". */
  fileMask?: string;
  /** The existing accounts that could take the rows. Empty when the file's number is already known. */
  candidates: AccountSummary[];
  /** What a new account would be. Absent when the file's number is already known. */
  suggestion?: AccountSummary;
  /** The fields of a new account that the file states, and that the user so cannot change. */
  stated: ('accountType' | 'currency')[];
  /** From the first row to the last. */
  dates: DayRange;
  rowCount: number;
  newCount: number;
  duplicateCount: number;
  /** Of the rows in the account's currency. */
  moneyInCents: Cents;
  moneyOutCents: Cents;
  otherCurrencies: CurrencyTotals[];
  /** The sign that was taken for a purchase. Send the other as `signOverride` to flip the amounts. */
  purchaseSign: PurchaseSign;
  /** The newest few. */
  rows: SampleRow[];
  /** The newest of the rows that are already there, 100 at most. */
  skippedRows: SampleRow[];
}

/** The 200 reply. */
export interface StatementsReply {
  /** False for a preview. */
  stored: boolean;
  statements: StatementSummary[];
  /** The files that `skipRefused` left out. Each message names its file. */
  refused: { code: string; message: string }[];
  /** A sample bank is linked: offer `removeSamples`. */
  hasSamples: boolean;
}

interface Asked {
  key: string;
  fileName: string;
}

/** Answer by sending the files again with `{ [key]: { [field]: answer } }` in `choices`. */
export type Question = Asked &
  (
    | { field: 'dateOrder'; examples: DateExample[] }
    | {
        field: 'purchaseSign';
        /** Amounts carry the sign that the file wrote. */
        examples: SignExample[];
      }
    // `label` is the account's name in the file.
    | { field: 'accountType'; label?: string; rows: SampleRow[] }
    | { field: 'accountId'; label?: string; rows: SampleRow[]; candidates: AccountSummary[] }
    // Never asked by a preview, which suggests an account instead.
    | { field: 'accountName' }
  );

/** The 422 reply. Without `question` it is a refusal, and `message` says why. */
export interface StatementsProblem {
  code: string;
  message: string;
  question?: Question;
}

/** The reply to removing a file, or the last import. */
export interface RemovalReply {
  removedCount: number;
  /** The account had no other file, so it went too. */
  accountRemoved: boolean;
}
