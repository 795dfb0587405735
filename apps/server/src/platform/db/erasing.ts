import { newId } from '../ids';
import type { Platform } from '../platform';
import type { Db } from './schema';
import { readState, writeState } from './state';

const ERASING_OWED = 'erasing_owed';

/** Call it in the transaction that deletes, so that a crash before `eraseDeleted` only delays that. */
export function oweErasing(db: Db): Promise<void> {
  return writeState(db, ERASING_OWED, newId());
}

/** Clears deleted rows out of the database's files, if that is owed. What cannot be done now stays owed. */
export async function eraseDeleted(
  { database, log }: Pick<Platform, 'database' | 'log'>,
  options = { mayPause: false },
): Promise<void> {
  const { db } = database;
  try {
    const owed = await readState(db, ERASING_OWED);
    if (owed === undefined || !(await database.erase(options))) return;
    await db.deleteFrom('server_state').where('name', '=', ERASING_OWED).where('value', '=', owed).execute();
  } catch (error) {
    log.error({ err: error }, 'Deleted rows could not be erased yet');
  }
}
