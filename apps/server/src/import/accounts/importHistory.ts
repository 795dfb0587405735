import type { Day } from '@savings-rate/domain/common/calendar';
import type { Cents } from '@savings-rate/domain/common/money';
import type { AccountFile, AccountType, DayRange } from '@savings-rate/domain/records/banking';
import type { Transaction } from '@savings-rate/domain/records/transaction';
import type { LedgerWrite } from '../../ledger/ledgers';
import { Documents } from '../../platform/db/documents';
import type { Services } from '../../services';
import type { Answers, FileRow } from '../formats/statement';

/** How a file identified an account. Of its number only a keyed hash and the last four digits are kept. */
export interface AccountIdentifier {
  hash: string;
  mask?: string;
  digitCount?: number;
  code?: string;
  type?: AccountType;
}

/** From a first row to a last, by the day of the purchase and, where the file gives it, of posting. */
export interface RowSpan extends DayRange {
  posted?: DayRange;
  /** The most days that a row took to post. */
  lagDays?: number;
}

/** Days of which a file lists every row. */
export interface Stretch extends RowSpan {
  /** The file states these days, so they say nothing of those around them. */
  isStated?: true;
  openingCents?: Cents;
  closingCents?: Cents;
}

/** All that one file said of one account, but its rows. What is known of an account follows from these. */
export interface FileFacts extends AccountFile {
  addedOn: Day;
  /** The bank or app that its layout belongs to. */
  source?: string;
  isFromApp?: true;
  /** The type that the file stated or read like. */
  shownType?: AccountType;
  /** By layout. Only what 0.1.0 stored, which stands for several files, has several layouts and spans. */
  answers: Record<string, Answers>;
  identifiers: AccountIdentifier[];
  /** The names that the user gave the account with this file. */
  accountNames: string[];
  spans: RowSpan[];
  stretches: Stretch[];
  /** How many days nothing posted, after each day on which something did. */
  pauses: number[];
  /** The day from which a download would hold all that this file lacks. */
  nextFrom?: Day;
  /** Without cents, it only outdates earlier balances. */
  balance?: { cents?: Cents; date: Day };
  correctedIds?: string[];
  /** The days of pending rows that this file outdated without showing them posted. */
  unpostedDays?: Day[];
}

export interface ImportHistory {
  /** In the order of adding. */
  files: FileFacts[];
  /** The files of the last upload that changed rows, then those of a later one that did not. */
  undoable: string[][];
  /** Pending and corrected rows that went, with their edits, for when the file that ended them is removed. */
  dropped: Transaction[];
  /** What the first file called the account's currency. Such rows follow the user's correction of it. */
  statedCurrency?: string;
}

/** A file's rows, and the transaction that each went into. Only a removal reads them. */
export interface FileRows {
  id: string;
  rows: FileRow[];
  transactionIds: (string | null)[];
}

export const emptyHistory = (): ImportHistory => ({ files: [], undoable: [], dropped: [] });

/** A history is named by its account's id, and a file's rows by the file's. */
export const documentName = (userId: string, id: string): string => `${userId} ${id}`;
const histories = (services: Services): Documents<ImportHistory> => new Documents(services, 'import history');
export const fileRows = (services: Services): Documents<FileRows> => new Documents(services, 'file rows');

export async function historyOf(services: Services, userId: string, id: string): Promise<ImportHistory> {
  return (await histories(services).find(documentName(userId, id)))?.value ?? emptyHistory();
}

/** Saves an account's history with the write, and the rows of the given files. */
export function saveHistory(
  services: Services,
  { userId, alongside }: LedgerWrite,
  aboutId: string,
  history: ImportHistory,
  files: readonly FileRows[],
): void {
  alongside((db) =>
    histories(services).save(db, userId, documentName(userId, aboutId), history, { aboutId }),
  );
  for (const file of files)
    alongside((db) => fileRows(services).save(db, userId, documentName(userId, file.id), file, { aboutId }));
}
