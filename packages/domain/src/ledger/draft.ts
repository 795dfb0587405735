import { put, remove, type Change } from './change';
import type { Ledger } from './ledger';
import type { Kind, RecordOf } from '../records/kinds';
import type { Transaction } from '../records/transaction';
import { notFound } from '../common/refusal';
import { settle } from '../transactions/verdict';

/** Changes being gathered on top of a ledger, which stays as it is. Reads see the changes so far. */
export class Draft {
  private readonly pending = new Map<Kind, Map<string, Change>>();

  /**
   * An edit calls this before it sets a field, and leaves the field alone on false: an edit that was made
   * later, on another device, has set it. Only the server can know, so it gives its own.
   */
  claim: (field: string) => boolean = () => true;

  constructor(readonly ledger: Ledger) {}

  get<K extends Kind>(kind: K, id: string): RecordOf<K> | undefined {
    const change = this.pending.get(kind)?.get(id);
    return change ? ((change.record ?? undefined) as RecordOf<K> | undefined) : this.ledger.get(kind, id);
  }

  require<K extends Kind>(kind: K, id: string): RecordOf<K> {
    const record = this.get(kind, id);
    if (!record) throw notFound();
    return record;
  }

  all<K extends Kind>(kind: K): readonly RecordOf<K>[] {
    const changed = this.pending.get(kind);
    if (!changed) return this.ledger.all(kind);
    const records = this.ledger.all(kind).filter(({ id }) => !changed.has(id));
    for (const { record } of changed.values()) if (record) records.push(record as RecordOf<K>);
    return records;
  }

  put<K extends Kind>(kind: K, record: RecordOf<K>): void {
    this.note(put(kind, record));
  }

  remove(kind: Kind, id: string): void {
    this.note(remove(kind, id));
  }

  /** Stores a transaction with the category that follows from its guess, lesson, twin and accounts. */
  putSettled(transaction: Transaction): void {
    const { id, twinId, counterAccountId } = transaction;
    const settled = settle(transaction, {
      twin: twinId === undefined ? undefined : this.get('transaction', twinId),
      counterAccount: counterAccountId === undefined ? undefined : this.get('account', counterAccountId),
    });
    if (settled !== this.get('transaction', id)) this.put('transaction', settled);
  }

  /** One change for each record of a kind that was touched. */
  changesOf<K extends Kind>(kind: K): Extract<Change, { kind: K }>[] {
    return [...(this.pending.get(kind)?.values() ?? [])] as Extract<Change, { kind: K }>[];
  }

  /** One change for each record that was touched. */
  changes(): Change[] {
    return [...this.pending.keys()].flatMap((kind): Change[] => this.changesOf(kind));
  }

  private note(change: Change): void {
    let changed = this.pending.get(change.kind);
    if (!changed) this.pending.set(change.kind, (changed = new Map<string, Change>()));
    changed.set(change.id, change);
  }
}
