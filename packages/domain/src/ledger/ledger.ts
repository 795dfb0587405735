import { dayAt, type Day, type Month } from '../common/calendar';
import type { Change } from './change';
import { STARTING_RATES, type RateTable } from '../common/exchange';
import { OWN_ID } from '../records/fields';
import type { Kind, RecordOf } from '../records/kinds';
import { countedMonth, type Transaction } from '../records/transaction';
import type { Profile } from '../records/user';
import { notFound } from '../common/refusal';
import { counterpartyOf } from '../transactions/counterparty';
import { TransactionIndex, RecordIndex } from './indexes';

export function newestFirst(a: Transaction, b: Transaction): number {
  if (a.date !== b.date) return a.date < b.date ? 1 : -1;
  return Number(a.id < b.id) - Number(a.id > b.id);
}

/**
 * One user's records in memory, on the server and on a device alike. The ledger changes in place, so an
 * edit does not copy it. Its records and lists never change, so results can be cached by their identity.
 */
export class Ledger {
  rates: RateTable = STARTING_RATES;
  /** Grows with each change to a record. */
  changeCount = 0;
  private readonly kinds = new Map<Kind, RecordIndex<unknown>>();
  private readonly byMonth = new TransactionIndex(countedMonth, newestFirst);
  private readonly byCounterparty = new TransactionIndex(counterpartyOf);

  constructor(changes: Iterable<Change> = []) {
    this.apply(changes);
  }

  get profile(): Profile {
    return this.require('profile', OWN_ID);
  }

  /** The user's day at an instant. */
  today(now: number): Day {
    return dayAt(now, this.profile.timeZone);
  }

  get<K extends Kind>(kind: K, id: string): RecordOf<K> | undefined {
    return this.index(kind).byId.get(id);
  }

  require<K extends Kind>(kind: K, id: string): RecordOf<K> {
    const record = this.get(kind, id);
    if (!record) throw notFound();
    return record;
  }

  /** In no stated order: sort what you show. */
  all<K extends Kind>(kind: K): readonly RecordOf<K>[] {
    return this.index(kind).list();
  }

  count(kind: Kind): number {
    return this.index(kind).byId.size;
  }

  /** The transactions that count in a month, newest first. */
  month(month: Month): readonly Transaction[] {
    return this.byMonth.under(month);
  }

  /** The transactions under a payee's key, or another of `counterpartyOf`, in no stated order. */
  ofCounterparty(key: string): readonly Transaction[] {
    return this.byCounterparty.under(key);
  }

  /** The months that have transactions, newest first. */
  months(): readonly Month[] {
    return this.byMonth.keys();
  }

  /** Applies changes in order, and returns the changes that undo them. */
  apply(changes: Iterable<Change>): Change[] {
    const undo: Change[] = [];
    for (const change of changes) {
      const { kind, id } = change;
      undo.push({ kind, id, record: this.get(kind, id) ?? null } as Change);
      if (change.kind === 'transaction') this.refile(this.get('transaction', id), change.record);
      this.index(kind).set(id, change.record);
    }
    this.changeCount += undo.length;
    return undo.reverse();
  }

  private refile(before: Transaction | undefined, after: Transaction | null): void {
    this.byMonth.replace(before, after);
    this.byCounterparty.replace(before, after);
  }

  private index<K extends Kind>(kind: K): RecordIndex<RecordOf<K>> {
    let index = this.kinds.get(kind);
    if (!index) this.kinds.set(kind, (index = new RecordIndex()));
    return index as RecordIndex<RecordOf<K>>;
  }
}
