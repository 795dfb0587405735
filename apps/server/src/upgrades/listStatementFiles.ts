import type { Day } from '@savings-rate/domain/common/calendar';
import { gapsIn, mergeCoverage } from '@savings-rate/domain/common/coverage';
import type { Ledger } from '@savings-rate/domain/ledger/ledger';
import type { Account, DayRange } from '@savings-rate/domain/records/banking';
import { STATEMENTS_PROVIDER } from '@savings-rate/domain/records/providers';
import type { BankRow, Transaction } from '@savings-rate/domain/records/transaction';
import { bankRowOf } from '@savings-rate/domain/transactions/revision';
import { AccountImport } from '../import/accounts/accountImport';
import { typeShownBy } from '../import/accounts/accountType';
import { describeAccount } from '../import/accounts/describeAccount';
import { factsOf } from '../import/accounts/fileFacts';
import {
  documentName,
  saveHistory,
  type AccountIdentifier,
  type FileFacts,
} from '../import/accounts/importHistory';
import { maskAccountNumbers } from '../import/formats/accountNumbers';
import { spanOf, type Answers } from '../import/formats/statement';
import { accountsFrom } from '../import/importFiles';
import type { LedgerWrite } from '../ledger/ledgers';
import { Documents } from '../platform/db/documents';
import { newId } from '../platform/ids';
import type { Services } from '../services';

/** An account and what format 1 remembered of its files, taken together. */
interface AccountState {
  account: Account;
  memory: {
    marks: AccountIdentifier[];
    names: string[];
    answers: Record<string, Answers>;
    spans: DayRange[];
    balanceDate?: Day;
  };
}

interface LastImport {
  /** Absent when the import made the account. */
  before?: AccountState;
  addedIds: string[];
  revised: { id: string; row: BankRow }[];
  removed: Transaction[];
}

type IdentifiedRow = BankRow & { id: string };

/** Format 1 kept only a file's columns. A budgeting app's give each row an account and a category. */
const APP_LAYOUT = /^account(?:Name|Number),(?:amount,)?category,/;

const withMaskedText = <Row extends BankRow>(row: Row): Row => ({
  ...row,
  description: maskAccountNumbers(row.description),
});

/** The imports that led from one state to the next, as one file. */
function factsBetween(
  before: AccountState | undefined,
  after: AccountState,
  rows: IdentifiedRow[],
  today: Day,
): FileFacts {
  const { account, memory } = after;
  const span = spanOf(rows);
  const addedTo = (ranges: DayRange[], earlier: DayRange[] = []): DayRange[] =>
    mergeCoverage([
      ...ranges.flatMap((range) => gapsIn(mergeCoverage(earlier), range)),
      ...(before && span ? [span] : []),
    ]);
  const masks = [account.mask, ...(account.formerMasks ?? [])];
  const identifiers = memory.marks.toSorted((a, b) => masks.indexOf(a.mask) - masks.indexOf(b.mask));
  const given = {
    id: newId(),
    addedOn: today,
    answers: memory.answers,
    identifiers,
    accountNames: memory.names,
  };
  return {
    ...factsOf({ rows, hints: {}, layout: '' }, given),
    isFromApp: Object.keys(memory.answers).some((layout) => APP_LAYOUT.test(layout)) || undefined,
    spans: addedTo(memory.spans, before?.memory.spans),
    stretches: addedTo(account.coverage, before?.account.coverage).map((range) => ({
      ...range,
      isStated: true,
    })),
    balance:
      memory.balanceDate === undefined
        ? undefined
        : { cents: account.balanceCents, date: memory.balanceDate },
  };
}

/** The last import, which can be told apart, and all that came before it. */
function filesOf(
  state: AccountState,
  stored: Transaction[],
  last: LastImport | undefined,
  today: Day,
): [FileFacts, IdentifiedRow[]][] {
  if (!last?.before) return [[factsBetween(undefined, state, stored, today), stored]];
  const added = new Set(last.addedIds);
  const older = new Map(last.revised.map(({ id, row }) => [id, withMaskedText({ ...row, id })]));
  const earlierRows = [
    ...stored.filter(({ id }) => !added.has(id)).map((row) => older.get(row.id) ?? row),
    ...last.removed.map(withMaskedText),
  ];
  const lastRows = stored.filter(({ id }) => added.has(id) || older.has(id));
  return [
    [factsBetween(undefined, last.before, earlierRows, today), earlierRows],
    [factsBetween(last.before, state, lastRows, today), lastRows],
  ];
}

function typeShownIn(account: Account, rows: Transaction[], ledger: Ledger): FileFacts['shownType'] {
  const { balanceCents = 0 } = account;
  const statement = { rows, hints: {}, balanceShows: balanceCents < 0 ? ('owed' as const) : undefined };
  return typeShownBy(statement, ledger);
}

/** Format 1 could take back an account's last import only. Now each account lists its files. */
export async function listStatementFiles(services: Services, write: LedgerWrite): Promise<void> {
  const { draft, userId, now } = write;
  const memories = new Documents<Pick<AccountState, 'memory'> & { beforeIdleImport?: object }>(
    services,
    'statement account',
  );
  const lastImports = new Documents<LastImport>(services, 'last import');
  for (const account of accountsFrom(draft, STATEMENTS_PROVIDER)) {
    const name = documentName(userId, account.id);
    const [known, last] = [(await memories.find(name))?.value, (await lastImports.find(name))?.value];
    const memory = known?.memory ?? { marks: [], names: [], answers: {}, spans: [] };
    const stored = draft
      .all('transaction')
      .filter(({ accountId }) => accountId === account.id)
      .sort((a, b) => a.date.localeCompare(b.date) || a.id.localeCompare(b.id));
    const parts = filesOf({ account, memory }, stored, last, draft.ledger.today(now));
    const shownType = typeShownIn(account, stored, draft.ledger);
    const files = parts.map(([facts]) => ({ ...facts, shownType }));
    const history = {
      files,
      undoable: [
        ...(last ? [files.slice(-1).map(({ id }) => id)] : []),
        ...(known?.beforeIdleImport ? [[]] : []),
      ],
      dropped: last?.removed.map(withMaskedText) ?? [],
      statedCurrency: account.currency,
    };
    const { files: listed, dataUpTo, cardQuestion } = describeAccount(new AccountImport(account, history));
    draft.put('account', { ...account, files: listed, dataUpTo, cardQuestion });

    const rowsOfFiles = parts.map(([{ id }, rows]) => ({
      id,
      rows: rows.map(bankRowOf),
      transactionIds: rows.map((row) => row.id),
    }));
    saveHistory(services, write, account.id, history, rowsOfFiles);
    write.alongside(async (db) => {
      await memories.delete(db, name);
      await lastImports.delete(db, name);
    });
  }
}
