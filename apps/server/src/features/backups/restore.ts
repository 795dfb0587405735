import { readKeyFile } from '../../platform/db/key';
import { openDatabase } from '../../platform/db/open';
import { newId } from '../../platform/ids';
import { SetupError, type Settings } from '../../platform/settings';
import { hasUsers } from './backup';
import { openArchive } from './parts/archive';
import { replaceTables, type TableBatch } from './parts/tables';

/** Puts a backup's data in the database, whole or not at all, and returns how many users it has. */
export async function restoreBackup(settings: Settings, path: string, overwrite: boolean): Promise<number> {
  const vault = readKeyFile(settings.KEY_FILE);
  const batches = (): AsyncIterable<TableBatch> => openArchive(vault, path) as AsyncIterable<TableBatch>;
  // Reads the whole file once before the database is touched.
  let userCount = 0;
  for await (const { table, rows } of batches()) if (table === 'users') userCount += rows.length;

  const database = await openDatabase(settings);
  try {
    await database.db.transaction().execute(async (db) => {
      if (!overwrite && (await hasUsers(db))) {
        throw new SetupError('The database already has users. Add --overwrite to replace all of its data.');
      }
      await replaceTables(db, batches());
      // Devices may hold changes that the backup lacks; a new epoch makes them sync from the start.
      await db.updateTable('users').set({ epoch: newId(), stager: null }).execute();
    });
  } finally {
    await database.close();
  }
  return userCount;
}
