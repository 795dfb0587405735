import type { BankRow, Transaction } from '@savings-rate/domain/records/transaction';
import { reviseRow } from '@savings-rate/domain/transactions/revision';
import type { LedgerWrite } from '../ledger/ledgers';
import { requireRoom } from '../ledger/limits';
import { deleteDocumentsAbout } from '../platform/db/documents';
import { newId } from '../platform/ids';
import { eachInTurns, mapInTurns } from '../platform/turns';
import type { Arrival, Services } from '../services';
import { placeRows } from './placeRows';

/** What a bank or a file has to say, already de-duplicated. Put its accounts in the draft first. */
export interface BankData {
  added?: readonly (BankRow & { accountId: string })[];
  /** Rows that the bank changed or posted. They keep our id and the user's edits. */
  revised?: readonly { id: string; row: BankRow }[];
  removedIds?: readonly string[];
  /** The rows are a bank's news, not history being loaded, so they may raise alerts. */
  isNews?: boolean;
}

/** The one door for bank data: stores rows, then categorises and pairs them among all of the user's. */
export async function ingest(services: Services, write: LedgerWrite, data: BankData): Promise<Arrival> {
  const { draft } = write;
  const { added = [], revised = [], removedIds = [], isNews = false } = data;
  requireRoom(draft.ledger, 'transaction', added.length - removedIds.length);
  const outdated = [...removedIds, ...revised.map(({ id }) => id)].flatMap(
    (id) => draft.get('transaction', id) ?? [],
  );
  await eachInTurns(removedIds, (id) => draft.remove('transaction', id));
  await eachInTurns(revised, ({ id, row }) =>
    draft.put('transaction', reviseRow(draft.require('transaction', id), row)),
  );

  // Ids that sort in the given order keep a day's rows in the bank's order.
  const batch = newId();
  const idAt = (at: number): string => batch + at.toString(36).padStart(4, '0');
  const newRows = await mapInTurns(added.entries(), ([at, row]) => ({ id: idAt(at), ...row }));
  await placeRows(draft, newRows, [...newRows, ...outdated, ...revised.map(({ row }) => row)]);

  const current = ({ id }: { id: string }): Transaction => draft.require('transaction', id);
  const arrival = { added: newRows.map(current), revised: revised.map(current), removedIds, isNews };
  for (const feature of services.features) await feature.onBankData?.(services, write, arrival);
  return arrival;
}

/** For when no stored reading stands: the rules have changed, or an account's name, type or currency. */
export async function placeAllAgain(services: Services, write: LedgerWrite): Promise<void> {
  const revised = write.draft.all('transaction').map((row) => ({ id: row.id, row }));
  await ingest(services, write, { revised });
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
