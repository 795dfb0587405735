import type { Db, Tables } from '../platform/db/schema';
import { accountDeleted } from '../platform/sessions/sessions';

/** How far a user's changes have got, in the database or in a copy of them. */
export type Position = Pick<Tables['users'], 'epoch' | 'head'>;

/** A reader more changes behind than this starts over, so older tombstones are never needed. */
export const LONGEST_CATCH_UP = 5000;

export async function positionOf(db: Db, userId: string): Promise<Position> {
  const user = db.selectFrom('users').where('id', '=', userId);
  return user.select(['epoch', 'head']).executeTakeFirstOrThrow(() => accountDeleted());
}

export function canCatchUp(from: Position, to: Position): boolean {
  return from.epoch === to.epoch && from.head <= to.head && to.head - from.head <= LONGEST_CATCH_UP;
}
