import { newId } from '../ids';
import type { Platform } from '../platform';
import type { Db } from './schema';
import { readState, writeState } from './state';

const ERASING_DUE = 'erasing_due';

/** Call it in the transaction that deletes, so that a crash before `eraseDeleted` only delays that. */
export function markErasingDue(db: Db): Promise<void> {
  return writeState(db, ERASING_DUE, newId());
}

type Parts = Pick<Platform, 'database' | 'log'>;

/**
 * Clears deleted rows out of the database's files, if that is due. Unless the server `mayPause`, it does only
 * what holds nobody up for long. What is left undone stays due.
 */
export async function eraseDeleted({ database, log }: Parts, { mayPause = false } = {}): Promise<void> {
  const { db } = database;
  try {
    const mark = await readState(db, ERASING_DUE);
    if (!mark || !(await database.erase({ mayPause }))) return;
    // A deletion made meanwhile has left another mark, which stays.
    await db.deleteFrom('server_state').where('name', '=', ERASING_DUE).where('value', '=', mark).execute();
  } catch (error) {
    log.error({ err: error }, 'Deleted rows could not be erased yet');
  }
}
