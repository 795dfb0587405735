import { newId } from '../ids';
import type { Platform } from '../platform';
import type { Db } from './schema';
import { readState, writeState } from './state';

const ERASING_OWED = 'erasing_owed';

/** Call it in the transaction that deletes, so that a crash before `eraseDeleted` only delays that. */
export function oweErasing(db: Db): Promise<void> {
  return writeState(db, ERASING_OWED, newId());
}

type Parts = Pick<Platform, 'database' | 'log'>;

/** What cannot be done now stays owed. */
async function erase({ database, log }: Parts, mayPause: boolean): Promise<void> {
  const { db } = database;
  const attempt = newId();
  try {
    await writeState(db, ERASING_OWED, attempt);
    if (!(await database.erase({ mayPause }))) return;
    await db
      .deleteFrom('server_state')
      .where('name', '=', ERASING_OWED)
      .where('value', '=', attempt)
      .execute();
  } catch (error) {
    log.error({ err: error }, 'Deleted rows could not be erased yet');
  }
}

/** Clears the rows just deleted out of the database's files, as far as that holds nobody up for long. */
export function eraseDeleted(parts: Parts): Promise<void> {
  return erase(parts, false);
}

/** For a time when the server may pause. */
export async function eraseOwed(parts: Parts): Promise<void> {
  if (await readState(parts.database.db, ERASING_OWED)) await erase(parts, true);
}
