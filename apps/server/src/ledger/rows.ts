import type { Month } from '@savings-rate/domain/common/calendar';
import type { Change } from '@savings-rate/domain/ledger/change';
import { countedMonth } from '@savings-rate/domain/records/transaction';
import type { Db, Tables } from '../platform/db/schema';
import type { Vault } from '../platform/db/vault';
import { accountDeleted } from '../platform/sessions/sessions';

// The `records` table holds each record's latest change, numbered by its user's counter. Rows past the
// user's head are staged and not yet visible, and those in `supersededRows` no longer are.

export type RecordRow = Tables['records'];
export type SealedChange = Pick<RecordRow, 'change' | 'sealed'>;

/** A reader further behind than this starts over, so older tombstones are never needed. */
export const LONGEST_CATCH_UP = 5000;

/** The `month` column is YYYYMM for a transaction, and one of these otherwise. */
export const TOMBSTONE = 0;
export const EVERY_MONTH = 999_999;

export function monthColumn(month: Month): number {
  return Number(month.replace('-', ''));
}

export function monthOfColumn(column: number): Month {
  return String(column).replace(/\d\d$/, '-$&');
}

function placeOf(userId: string, change: number): string {
  return `records ${userId} ${change}`;
}

export function sealChange(vault: Vault, userId: string, number: number, change: Change): RecordRow {
  let month = EVERY_MONTH;
  if (change.record === null) month = TOMBSTONE;
  else if (change.kind === 'transaction') month = monthColumn(countedMonth(change.record));
  return { user_id: userId, change: number, month, sealed: vault.seal(change, placeOf(userId, number)) };
}

/** A row's Change, as JSON. */
export function openChange(vault: Vault, userId: string, row: SealedChange): Buffer {
  return vault.openBytes(row.sealed, placeOf(userId, row.change));
}

export type Position = Pick<Tables['users'], 'epoch' | 'head'>;

/** The head of a user who is deleted, while their rows are being swept. */
export const DELETED_HEAD = 0;

export async function positionOf(db: Db, userId: string): Promise<Position> {
  const user = await db
    .selectFrom('users')
    .select(['epoch', 'head'])
    .where('id', '=', userId)
    .executeTakeFirst();
  if (!user || user.head === DELETED_HEAD) throw accountDeleted();
  return user;
}

export function canCatchUp(from: Position, to: Position): boolean {
  return from.epoch === to.epoch && from.head <= to.head && to.head - from.head <= LONGEST_CATCH_UP;
}

/** The changes after one number and up to another, in order. */
export function changesBetween(db: Db, userId: string, after: number, upTo: number): Promise<SealedChange[]> {
  return db
    .selectFrom('records')
    .select(['change', 'sealed'])
    .where('user_id', '=', userId)
    .where('change', '>', after)
    .where('change', '<=', upTo)
    .orderBy('change')
    .limit(LONGEST_CATCH_UP)
    .execute();
}
