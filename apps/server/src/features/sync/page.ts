import { addMonths, DAY_MS, dayAt, monthOf } from '@savings-rate/domain/common/calendar';
import type { SyncPage } from '@savings-rate/domain/ledger/sync';
import { MONTHS_IN_YEAR } from '@savings-rate/domain/rate/periods';
import { readTogether } from '../../platform/db/database';
import type { Db } from '../../platform/db/schema';
import {
  blocksBetween,
  EVERY_MONTH,
  jsonOfBlock,
  monthColumn,
  monthOfColumn,
  TOMBSTONE,
  type SealedBlock,
} from '../../ledger/blocks';
import { canCatchUp, positionOf } from '../../ledger/position';
import type { Services } from '../../services';
import { mapInTurns } from '../../platform/turns';
import { readCursor, writeCursor } from './cursor';

// A page ends on the month that holds this transaction. The first is small, so that Home shows at once.
const FIRST_PAGE_SIZE = 3000;
const LATER_PAGE_SIZE = 8000;

interface Backlog {
  rows: SealedBlock[];
  before?: number;
}

/** Whole months, newest first. The first page also has all that is not a transaction. */
async function nextMonths(
  db: Db,
  userId: string,
  head: number,
  before: number,
  now: number,
): Promise<Backlog> {
  const isFirst = before > EVERY_MONTH;
  const own = db.selectFrom('records').where('user_id', '=', userId).where('change', '<=', head);
  let room = isFirst ? FIRST_PAGE_SIZE : LATER_PAGE_SIZE;
  const newest = await own
    .select(['month', 'count'])
    .where('month', '>', TOMBSTONE)
    .where('month', '<', Math.min(before, EVERY_MONTH))
    .orderBy('month', 'desc')
    .limit(room + 1)
    .execute();
  const last = newest.find(({ count }) => (room -= count) < 0);
  const monthsAgo = (count: number): number =>
    monthColumn(addMonths(monthOf(dayAt(now - DAY_MS, 'UTC')), -count));
  // Home needs last month, and nothing before the last twelve, in any time zone.
  const from = last && Math.min(Math.max(last.month, isFirst ? monthsAgo(MONTHS_IN_YEAR) : 0), monthsAgo(1));
  const rows = await own
    .selectAll()
    .where('month', '>=', from ?? TOMBSTONE + 1)
    .where('month', '<', before)
    .execute();
  return { rows, before: from };
}

export async function needsSeveralPages(db: Db, userId: string): Promise<boolean> {
  const own = db.selectFrom('records').where('user_id', '=', userId);
  const transactions = own.where('month', '>', TOMBSTONE).where('month', '<', EVERY_MONTH);
  const { count } = await transactions
    .select(db.fn.sum<number>('count').as('count'))
    .executeTakeFirstOrThrow();
  return count > FIRST_PAGE_SIZE;
}

/** A SyncPage as JSON. The stored changes are JSON already, and go out without being parsed. */
export async function syncPage(services: Services, userId: string, cursorText?: string): Promise<string> {
  const { vault, clock } = services;
  const known = readCursor(cursorText);
  const rates = await services.exchangeRates.current();

  const { position, reset, rows, before } = await readTogether(services.db, async (db) => {
    const position = await positionOf(db, userId);
    const reset = !known || !canCatchUp(known, position);
    const from = reset ? { head: position.head, before: EVERY_MONTH + 1 } : known;
    const backlog: Backlog =
      from.before === undefined
        ? { rows: [] }
        : await nextMonths(db, userId, from.head, from.before, clock());
    const news = from.head < position.head ? await blocksBetween(db, userId, from.head, position.head) : [];
    return { position, reset, rows: backlog.rows.concat(news), before: backlog.before };
  });

  const rest: Omit<SyncPage, 'changes'> = {
    cursor: writeCursor({ ...position, before, rates: rates.version }),
    reset,
    wholeFrom: before === undefined ? null : monthOfColumn(before),
    rates: reset || known?.rates !== rates.version ? rates.table : undefined,
    now: clock(),
  };
  const changes = await mapInTurns(rows, (row) => jsonOfBlock(vault, row));
  return `{"changes":[${changes.join(',')}],${JSON.stringify(rest).slice(1)}`;
}
