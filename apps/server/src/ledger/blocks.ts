import type { Month } from '@savings-rate/domain/common/calendar';
import { addToGroup } from '@savings-rate/domain/common/grouping';
import type { Change } from '@savings-rate/domain/ledger/change';
import { countedMonth } from '@savings-rate/domain/records/transaction';
import { batchesOf } from '../platform/db/database';
import type { Db, Tables } from '../platform/db/schema';
import type { Vault } from '../platform/db/vault';
import { LONGEST_CATCH_UP } from './position';

/**
 * One row of the `records` table: changes that one write made to one month. A record is in one block only,
 * so a later write takes it out of its old one.
 */
export interface Block {
  /** The user's change counter after the block was first stored. */
  number: number;
  /** YYYYMM for transactions, or else `TOMBSTONE` or `EVERY_MONTH`. */
  month: number;
  changes: Change[];
}

export type SealedBlock = Tables['records'];

export const TOMBSTONE = 0;
export const EVERY_MONTH = 999_999;
/** Larger blocks would make an import little faster, and every edit rewrites one. */
const CHANGES_A_BLOCK = 50;

export function monthColumn(month: Month): number {
  return Number(month.replace('-', ''));
}

export function monthOfColumn(column: number): Month {
  return String(column).replace(/\d\d$/, '-$&');
}

function monthOfChange({ kind, record }: Change): number {
  if (record === null) return TOMBSTONE;
  return kind === 'transaction' ? monthColumn(countedMonth(record)) : EVERY_MONTH;
}

/** The blocks of a write, numbered on from the user's head. */
export function blocksOf(changes: readonly Change[], head: number): Block[] {
  const byMonth = new Map<number, Change[]>();
  for (const change of changes) addToGroup(byMonth, monthOfChange(change), change);
  const blocks: Block[] = [];
  let number = head;
  for (const [month, group] of byMonth) {
    for (const batch of batchesOf(group, CHANGES_A_BLOCK)) {
      number += batch.length;
      blocks.push({ number, month, changes: batch });
    }
  }
  return blocks;
}

const placeOf = (userId: string, number: number): string => `records ${userId} ${number}`;

export function sealBlock(vault: Vault, userId: string, { number, month, changes }: Block): SealedBlock {
  const sealed = vault.sealJson(JSON.stringify(changes).slice(1, -1), placeOf(userId, number));
  return { user_id: userId, change: number, month, count: changes.length, sealed };
}

/** A block's changes as JSON, with commas between them and no brackets around them. */
export function jsonOfBlock(vault: Vault, row: SealedBlock): string {
  return vault.openJson(row.sealed, placeOf(row.user_id, row.change));
}

export function openBlock(vault: Vault, row: SealedBlock): Block {
  const changes = JSON.parse(`[${jsonOfBlock(vault, row)}]`) as Change[];
  return { number: row.change, month: row.month, changes };
}

/** The blocks after one number and up to another, in order. */
export function blocksBetween(db: Db, userId: string, after: number, upTo: number): Promise<SealedBlock[]> {
  return db
    .selectFrom('records')
    .selectAll()
    .where('user_id', '=', userId)
    .where('change', '>', after)
    .where('change', '<=', upTo)
    .orderBy('change')
    .limit(LONGEST_CATCH_UP)
    .execute();
}
