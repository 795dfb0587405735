import { sumOf } from '@savings-rate/domain/common/money';
import { isSameValue, type Change } from '@savings-rate/domain/ledger/change';
import { applyAfterChange } from '@savings-rate/domain/ledger/afterChange';
import { Draft } from '@savings-rate/domain/ledger/draft';
import type { Ledger } from '@savings-rate/domain/ledger/ledger';
import type { Kind } from '@savings-rate/domain/records/kinds';
import { Mutex } from 'async-mutex';
import { LRUCache } from 'lru-cache';
import { eraseDeleted, markErasingDue } from '../platform/db/erasing';
import type { ExchangeRates } from '../platform/db/exchangeRates';
import { KeyedLock } from '../platform/keyedLock';
import type { Platform } from '../platform/platform';
import { eachInTurns } from '../platform/turns';
import { blocksBetween, openBlock } from './blocks';
import { commit, type Step } from './commit';
import { requireDiskSpace, requireRoom } from './limits';
import { OpenLedger } from './openLedger';
import { canCatchUp, positionOf, type Position } from './position';

/** About 190 MB when full. */
const MOST_CACHED_RECORDS = 250_000;
/** Ledgers with more changes than this are opened one at a time, or many at once would fill the memory. */
const LARGE_LEDGER = 30_000;

/** One change to a user's data, stored whole or not at all. */
export interface LedgerWrite {
  userId: string;
  draft: Draft;
  now: number;
  /** Adds a step to the database transaction that makes the draft visible. It must use the given `db`. */
  alongside(step: Step): void;
}

type Parts = Platform & { exchangeRates: ExchangeRates };

/** An unlinked account, or a removed file's row. A pending row that its bank drops is routine. */
function removesBankData(ledger: Ledger, { kind, id, record }: Change): boolean {
  return (
    record === null && (kind === 'account' || (kind === 'transaction' && !ledger.get(kind, id)?.pending))
  );
}

/** Reads and writes users' ledgers, keeping the recently used ones open in memory. */
export class Ledgers {
  private readonly locks = new KeyedLock();
  private readonly largeOpening = new Mutex();
  private readonly cache = new LRUCache<string, OpenLedger>({
    maxSize: MOST_CACHED_RECORDS,
    sizeCalculation: ({ blockOfRecord }) => Math.min(blockOfRecord.size + 1, MOST_CACHED_RECORDS),
  });

  constructor(private readonly parts: Parts) {}

  /** The user's ledger as it stands. Later writes change it in place. Never call it inside `write`. */
  read(userId: string): Promise<Ledger> {
    return this.locks.run(userId, async () => (await this.open(userId)).ledger);
  }

  /** Like `read`, but it may be out of date, as it does not wait for a write that is under way. */
  async readAtOnce(userId: string): Promise<Ledger> {
    return this.cache.peek(userId)?.ledger ?? this.read(userId);
  }

  /** Runs the work under the user's lock, then stores its draft. If it throws, nothing is stored. */
  write<Result>(userId: string, work: (write: LedgerWrite) => Result | Promise<Result>): Promise<Result> {
    return this.withLock(userId, async () => {
      const open = await this.open(userId);
      const draft = new Draft(open.ledger);
      const steps: Step[] = [];
      const result = await work({
        userId,
        draft,
        now: this.parts.clock(),
        alongside: (step) => steps.push(step),
      });
      applyAfterChange(draft);
      await this.store(userId, open, draft, steps);
      return result;
    });
  }

  /** Deletes a user with all of their rows. The step runs first, in the same transaction. */
  async delete(userId: string, step: Step): Promise<void> {
    await this.withLock(userId, async () => {
      await this.parts.db.transaction().execute(async (db) => {
        await step(db);
        await db.deleteFrom('users').where('id', '=', userId).execute();
        await markErasingDue(db);
      });
      this.cache.delete(userId);
    });
    await eraseDeleted(this.parts);
  }

  private withLock<Result>(userId: string, work: () => Promise<Result>): Promise<Result> {
    return this.locks.run(userId, () => this.parts.database.lock(`ledger ${userId}`, work));
  }

  private async store(userId: string, open: OpenLedger, draft: Draft, steps: Step[]): Promise<void> {
    const changes: Change[] = [];
    const growth = new Map<Kind, number>();
    await eachInTurns(draft.changes(), (change) => {
      const before = open.ledger.get(change.kind, change.id) ?? null;
      if (isSameValue(change.record, before)) return;
      changes.push(change);
      const added = Number(change.record !== null) - Number(before !== null);
      growth.set(change.kind, (growth.get(change.kind) ?? 0) + added);
    });
    if (changes.length === 0 && steps.length === 0) return;
    for (const [kind, count] of growth) requireRoom(open.ledger, kind, count);
    const totalGrowth = sumOf([...growth], ([, count]) => count);
    await requireDiskSpace(this.parts.database, totalGrowth);
    const mustErase = changes.some((change) => removesBankData(open.ledger, change));
    if (mustErase) steps.push(markErasingDue);

    await commit(this.parts, userId, open, { changes, steps });
    this.remember(userId, open);
    if (mustErase) await eraseDeleted(this.parts);
  }

  /** Brings the cached ledger up to date with what this server or another has stored. */
  private async open(userId: string): Promise<OpenLedger> {
    const { database, exchangeRates } = this.parts;
    let open = this.cache.get(userId);
    // Another server can replace rows while they are read, so this ends only once the head holds still.
    for (;;) {
      const position = await positionOf(database.db, userId);
      if (open && isSameValue(open.position, position)) break;
      if (!open || !canCatchUp(open.position, position)) open = new OpenLedger({ ...position, head: 0 });
      const catchUp = this.catchUp.bind(this, userId, open, position);
      const isLarge = position.head - open.position.head > LARGE_LEDGER;
      await (isLarge ? this.largeOpening.runExclusive(catchUp) : catchUp());
      this.remember(userId, open);
    }
    open.ledger.rates = (await exchangeRates.current()).table;
    return open;
  }

  private async catchUp(userId: string, open: OpenLedger, to: Position): Promise<void> {
    const { database, vault } = this.parts;
    let after = open.position.head;
    while (after < to.head) {
      const rows = await blocksBetween(database.db, userId, after, to.head);
      await eachInTurns(rows, (row) => open.apply(openBlock(vault, row)));
      after = rows.at(-1)?.change ?? to.head;
    }
    open.position = to;
  }

  // The cache weighs a value only when it is new to it.
  private remember(userId: string, open: OpenLedger): void {
    this.cache.delete(userId);
    this.cache.set(userId, open);
  }
}
