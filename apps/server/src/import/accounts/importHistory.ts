import type { Day } from '@savings-rate/domain/common/calendar';
import type { Account, AccountType, DayRange } from '@savings-rate/domain/records/banking';
import type { BankRow, Transaction } from '@savings-rate/domain/records/transaction';
import type { Answers } from '../formats/answers';
import { Documents } from '../../platform/db/documents';
import type { Services } from '../../services';

/** How a file identified an account. Of its number only a keyed hash and the last four digits are kept. */
export interface AccountIdentifier {
  hash: string;
  mask?: string;
  digitCount?: number;
  code?: string;
  type?: AccountType;
}

/** What earlier files have told us of an account. */
export interface ImportHistory {
  marks: AccountIdentifier[];
  /** The other names that the user has given with the account's files. */
  names: string[];
  /** The user's answers, for each layout that the account's files have had. */
  answers: Record<string, Answers>;
  /** Each file's first to last row. Unlike coverage, these are never widened. */
  spans: DayRange[];
  balanceDate?: Day;
}

/** An account as it was before an import. */
export interface Before {
  account: Account;
  memory: ImportHistory;
}

export interface AccountDocument {
  memory: ImportHistory;
  /** Set while the last import is one that changed no row. The import before it stays undoable. */
  beforeIdleImport?: Before;
}

/** What it takes to undo the last import that changed rows. */
export interface LastImport {
  /** Absent when the import made the account. */
  before?: Before;
  addedIds: string[];
  revised: { id: string; row: BankRow }[];
  removed: Transaction[];
}

export const NO_MEMORY: ImportHistory = { marks: [], names: [], answers: {}, spans: [] };

export function accountDocuments(services: Services): Documents<AccountDocument> {
  return new Documents(services, 'statement account');
}

export function lastImports(services: Services): Documents<LastImport> {
  return new Documents(services, 'last import');
}

export function documentName(userId: string, accountId: string): string {
  return `${userId} ${accountId}`;
}
