import { refusal } from '@savings-rate/domain/common/refusal';
import type { Ledger } from '@savings-rate/domain/ledger/ledger';
import type { Kind } from '@savings-rate/domain/records/kinds';
import type { Database } from '../platform/db/database';

// A ledger is worked on whole, in memory, so what one user stores must fit there.
export const MOST_TRANSACTIONS = 150_000;
const MOST_OF_ANOTHER_KIND = 50_000;

/** A write that adds more records than this must leave room on the disk for everyone's sign-ins and edits. */
const MOST_RECORDS_OF_AN_EDIT = 100;
/** Generous: a record is written twice, to SQLite's log and to its file. */
const BYTES_A_RECORD = 1000;
const RESERVED_BYTES = 16 * 1024 * 1024;

/** Refuses to grow a ledger past its limit. One that is past it already can still be edited and shrunk. */
export function requireRoom(ledger: Ledger, kind: Kind, growth: number): void {
  const isTransaction = kind === 'transaction';
  const most = isTransaction ? MOST_TRANSACTIONS : MOST_OF_ANOTHER_KIND;
  if (growth <= 0 || ledger.count(kind) + growth <= most) return;
  const [english, french] = [most.toLocaleString('en-CA'), most.toLocaleString('fr-CA')];
  throw isTransaction
    ? refusal(
        'storage_limit',
        `You can keep up to ${english} transactions. Unlink an account or remove a file to make room.`,
        `Vous pouvez conserver jusqu’à ${french} transactions. Dissociez un compte ou retirez un fichier pour faire de la place.`,
      )
    : refusal(
        'storage_limit',
        `You can keep up to ${english} items of this kind. Delete some to make room.`,
        `Vous pouvez conserver jusqu’à ${french} éléments de ce type. Supprimez-en pour faire de la place.`,
      );
}

export async function requireDiskSpace(database: Database, growth: number): Promise<void> {
  if (growth <= MOST_RECORDS_OF_AN_EDIT) return;
  if ((await database.freeBytes()) >= growth * BYTES_A_RECORD + RESERVED_BYTES) return;
  throw refusal(
    'disk_full',
    'The server’s disk is too full for this, so nothing was stored. Tell the person who runs it.',
    'Le disque du serveur est trop plein; rien n’a été enregistré. Avisez la personne qui le gère.',
    507,
  );
}
