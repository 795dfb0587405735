import { isSameValue } from '@savings-rate/domain/ledger/change';
import type { Draft } from '@savings-rate/domain/ledger/draft';
import { lessonFor } from '@savings-rate/domain/transactions/lessons';
import type { BankRow, Reading, Transaction } from '@savings-rate/domain/records/transaction';
import { reviseRow } from '@savings-rate/domain/transactions/revision';
import { categorize, type AccountRow } from './categorize/categorize';
import { deleteDocumentsAbout } from '../platform/db/documents';
import { newId } from '../platform/ids';
import type { Services } from '../services';
import { eachInTurns, mapInTurns } from '../platform/turns';
import type { LedgerWrite } from '../ledger/ledgers';

/** What a bank or a file has to say, already de-duplicated. Put its accounts in the draft first. */
export interface BankData {
  added?: readonly (BankRow & { accountId: string })[];
  /** Rows that the bank changed or posted. They keep our id and the user's edits. */
  revised?: readonly { id: string; row: BankRow }[];
  removedIds?: readonly string[];
  /** The rows are a bank's news, not history being loaded, so they may raise alerts. */
  isNews?: boolean;
}

/** What features hear after bank data went into a draft. */
export interface Arrival {
  added: readonly Transaction[];
  revised: readonly Transaction[];
  removedIds: readonly string[];
  isNews: boolean;
}

function readingOf({ payee, payeeKey, guess, twinId, counterAccountId }: Reading): Reading {
  return { payee, payeeKey, guess, twinId, counterAccountId };
}

function isTransaction(row: AccountRow): row is Transaction {
  return 'guess' in row;
}

/** A lesson reaches its payee's new rows and doubtful ones, and leaves a row that turns out not to fit. */
function withLesson(draft: Draft, after: Transaction, before: Transaction | undefined): Transaction {
  if (before && (before.taughtCategoryId || !after.guess.doubt)) return after;
  const taughtCategoryId = lessonFor(draft, after)?.categoryId;
  return taughtCategoryId === after.taughtCategoryId ? after : { ...after, taughtCategoryId };
}

function withReading(draft: Draft, row: AccountRow, reading: Reading): Transaction {
  if (!isTransaction(row)) {
    // An object that starts with a spread gets a hidden class of its own, which costs a third more memory.
    return withLesson(draft, { categorySource: 'ai', ...row, ...reading, ...reading.guess }, undefined);
  }
  const fields = readingOf(reading);
  return isSameValue(readingOf(row), fields) ? row : withLesson(draft, { ...row, ...fields }, row);
}

/** The one door for bank data: stores rows, then categorises and pairs all of the user's rows again. */
export async function ingest(services: Services, write: LedgerWrite, data: BankData): Promise<Arrival> {
  const { draft } = write;
  const { added = [], revised = [], removedIds = [], isNews = false } = data;
  await eachInTurns(removedIds, (id) => draft.remove('transaction', id));
  for (const { id, row } of revised)
    draft.put('transaction', reviseRow(draft.require('transaction', id), row));

  // Ids that sort in the given order keep a day's rows in the bank's order.
  const batch = newId();
  let count = 0;
  const newRows = await mapInTurns(added, (row) => ({
    id: batch + (count++).toString(36).padStart(4, '0'),
    ...row,
  }));
  const rows: AccountRow[] = [...draft.all('transaction'), ...newRows];
  const readings = await categorize({ accounts: draft.all('account'), rows, rates: draft.ledger.rates });

  const transactions: Transaction[] = [];
  await eachInTurns(rows, (row) => {
    const transaction = withReading(draft, row, readings[transactions.length] as Reading);
    if (transaction !== row) draft.put('transaction', transaction);
    transactions.push(transaction);
  });
  // A second pass, because a row's category can depend on its twin's reading.
  await eachInTurns(transactions, (transaction) => draft.putSettled(transaction));

  const current = ({ id }: { id: string }): Transaction => draft.require('transaction', id);
  const arrival = {
    added: await mapInTurns(newRows, current),
    revised: revised.map(current),
    removedIds,
    isNews,
  };
  for (const feature of services.features) await feature.onBankData?.(services, write, arrival);
  return arrival;
}

/** Removes accounts with their transactions and documents, and any link that is left without accounts. */
export async function unlink(
  services: Services,
  write: LedgerWrite,
  accountIds: readonly string[],
): Promise<void> {
  const { draft, userId } = write;
  const linkIds = new Set(accountIds.map((id) => draft.require('account', id).linkId));
  for (const id of accountIds) draft.remove('account', id);
  for (const { linkId } of draft.all('account')) linkIds.delete(linkId);
  for (const id of linkIds) draft.remove('link', id);
  write.alongside((db) => deleteDocumentsAbout(db, userId, [...accountIds, ...linkIds]));

  const gone = draft.all('transaction').filter(({ accountId }) => accountIds.includes(accountId));
  await ingest(services, write, { removedIds: gone.map(({ id }) => id) });
}
