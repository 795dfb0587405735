import { isSameValue, type Change } from '@savings-rate/domain/ledger/change';
import { applyAfterChange } from '@savings-rate/domain/ledger/afterChange';
import { Draft } from '@savings-rate/domain/ledger/draft';
import { Ledger } from '@savings-rate/domain/ledger/ledger';
import type { Kind } from '@savings-rate/domain/records/kinds';
import { Mutex } from 'async-mutex';
import { LRUCache } from 'lru-cache';
import { eraseDeleted, oweErasing } from '../platform/db/erasing';
import type { ExchangeRates } from '../platform/db/exchangeRates';
import { newId } from '../platform/ids';
import { KeyedLock } from '../platform/keyedLock';
import type { Platform } from '../platform/platform';
import { eachInTurns } from '../platform/turns';
import { commit, type Step } from './commit';
import { requireRoom } from './limits';
import { canCatchUp, changesBetween, DELETED_HEAD, openChange, positionOf, type Position } from './rows';
import { ROWS_A_CHUNK, supersededRows, sweepStaged, sweepSuperseded } from './sweep';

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

/** A user's opened records, and the change number under which each is stored. */
class OpenLedger {
  readonly ledger = new Ledger();
  readonly numbers = new Map<object, number>();

  constructor(public position: Position) {}

  numberOf({ kind, id }: Change): number | undefined {
    const record = this.ledger.get(kind, id);
    return record && this.numbers.get(record);
  }

  apply(change: Change, number: number): void {
    const [undo] = this.ledger.apply([change]);
    if (undo?.record) this.numbers.delete(undo.record);
    if (change.record) this.numbers.set(change.record, number);
  }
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
    sizeCalculation: ({ numbers }) => Math.min(numbers.size + 1, MOST_CACHED_RECORDS),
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

  /** Deletes a user at once for every reader, and then their rows. The step is part of the first. */
  async delete(userId: string, step: Step): Promise<void> {
    const { db } = this.parts;
    const stager = newId();
    const emptied = { head: DELETED_HEAD, stager, email_hash: stager, sealed: Buffer.alloc(0) };
    await this.withLock(userId, async () => {
      await db.transaction().execute(async (db) => {
        await db.updateTable('users').set(emptied).where('id', '=', userId).execute();
        for (const each of [step, oweErasing]) await each(db);
      });
      this.cache.delete(userId);
      await this.tidy(sweepStaged(db, userId, stager));
    });
    await eraseDeleted(this.parts);
  }

  /** Deletes the rows that crashes left unseen. A large write that is under way is waited for, and stays. */
  async sweep(): Promise<void> {
    const { db } = this.parts;
    const staging = await db
      .selectFrom('users')
      .select(['id', 'stager'])
      .where('stager', 'is not', null)
      .execute();
    const listed = await db.selectFrom('superseded').select('user_id').distinct().execute();
    for (const { id, stager } of staging)
      await this.tidy(this.withLock(id, () => sweepStaged(db, id, stager as string)));
    for (const { user_id } of listed) await this.tidy(sweepSuperseded(db, user_id));
    if (staging.length + listed.length > 0) await this.tidy(oweErasing(db));
  }

  /** What it follows is stored, so a failure is only logged. The next `sweep` tries again. */
  private tidy(work: Promise<void>): Promise<void> {
    return work.catch((error: unknown) =>
      this.parts.log.error({ err: error }, 'Old rows could not be deleted yet'),
    );
  }

  private withLock<Result>(userId: string, work: () => Promise<Result>): Promise<Result> {
    return this.locks.run(userId, () => this.parts.database.lock(`ledger ${userId}`, work));
  }

  private async store(userId: string, open: OpenLedger, draft: Draft, steps: Step[]): Promise<void> {
    const changes: Change[] = [];
    const superseded: number[] = [];
    const growth = new Map<Kind, number>();
    await eachInTurns(draft.changes(), (change) => {
      if (isSameValue(change.record, open.ledger.get(change.kind, change.id) ?? null)) return;
      changes.push(change);
      const number = open.numberOf(change);
      if (number !== undefined) superseded.push(number);
      const added = Number(change.record !== null) - Number(number !== undefined);
      growth.set(change.kind, (growth.get(change.kind) ?? 0) + added);
    });
    if (changes.length === 0 && steps.length === 0) return;
    for (const [kind, count] of growth) requireRoom(open.ledger, kind, count);
    const mustErase = changes.some((change) => removesBankData(open.ledger, change));
    if (mustErase) steps.push(oweErasing);

    const from = open.position;
    await commit(this.parts.database, this.parts.vault, { userId, from, changes, superseded, steps });
    let head = from.head;
    await eachInTurns(changes, (change) => open.apply(change, (head += 1)));
    open.position = { ...from, head };
    this.remember(userId, open);
    if (superseded.length > ROWS_A_CHUNK) await this.tidy(sweepSuperseded(this.parts.db, userId));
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
    const superseded = await supersededRows(database.db, userId);
    let after = open.position.head;
    while (after < to.head) {
      const rows = await changesBetween(database.db, userId, after, to.head);
      await eachInTurns(rows, (row) => {
        if (superseded.has(row.change)) return;
        open.apply(JSON.parse(openChange(vault, userId, row).toString()) as Change, row.change);
      });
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
