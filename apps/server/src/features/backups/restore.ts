import { markErasingDue } from '../../platform/db/erasing';
import { readKeyFile } from '../../platform/db/key';
import { rebuildTables } from '../../platform/db/migrations';
import { openDatabase } from '../../platform/db/open';
import type { Db } from '../../platform/db/schema';
import type { Vault } from '../../platform/db/vault';
import { newId } from '../../platform/ids';
import { allDeletions, deletionHash, recordDeletions } from '../../platform/sessions/deletions';
import { SetupError, type Settings } from '../../platform/settings';
import { hasUsers } from './backup';
import { checkArchive, openArchive } from './parts/archive';
import { dropTables, fillTables, type TableBatch } from './parts/tables';

/** Returns how many users are left. */
async function leaveOutDeleted(db: Db, vault: Vault, deletions: ReadonlySet<string>): Promise<number> {
  const users = await db.selectFrom('users').select('id').execute();
  const deleted = users.filter(({ id }) => deletions.has(deletionHash(vault, id)));
  for (const { id } of deleted) await db.deleteFrom('users').where('id', '=', id).execute();
  return users.length - deleted.length;
}

/** Puts a backup's data in the database, whole or not at all, and returns how many users it then has. */
export async function restoreBackup(settings: Settings, path: string, overwrite: boolean): Promise<number> {
  const vault = readKeyFile(settings.KEY_FILE);
  const { migration } = await checkArchive(vault, path);
  const database = await openDatabase(settings);
  try {
    return await database.db.transaction().execute(async (db) => {
      if (!overwrite && (await hasUsers(db))) {
        throw new SetupError('The database already has users. Add --overwrite to replace all of its data.');
      }
      const deletions = await allDeletions(db);
      await dropTables(db);
      await rebuildTables(db, database.bytesType, migration, () =>
        fillTables(db, openArchive(vault, path) as AsyncIterable<TableBatch>),
      );
      await recordDeletions(db, deletions);
      await markErasingDue(db);
      // Some may have ended since the backup, and nothing says which.
      await db.deleteFrom('sessions').execute();
      // Devices may hold changes that the backup lacks; a new epoch makes them sync from the start.
      await db.updateTable('users').set({ epoch: newId() }).execute();
      return leaveOutDeleted(db, vault, new Set(deletions));
    });
  } finally {
    await database.close();
  }
}
