import type { Transaction } from '../records/transaction';

type Order<Item> = (a: Item, b: Item) => number;

/** Records by id, with a list that keeps its identity until one of them changes. */
export class RecordIndex<Item> {
  readonly byId = new Map<string, Item>();
  private listed: readonly Item[] | undefined;

  constructor(private readonly order?: Order<Item>) {}

  set(id: string, item: Item | null): void {
    this.listed = undefined;
    if (item === null) this.byId.delete(id);
    else this.byId.set(id, item);
  }

  list(): readonly Item[] {
    if (this.listed) return this.listed;
    const items = [...this.byId.values()];
    return (this.listed = this.order ? items.sort(this.order) : items);
  }
}

const NO_TRANSACTIONS: readonly Transaction[] = [];

/** Transactions indexed by a key of theirs. No index is empty. */
export class TransactionIndex {
  private readonly indexes = new Map<string, RecordIndex<Transaction>>();
  private listedKeys: readonly string[] | undefined;

  constructor(
    private readonly keyOf: (transaction: Transaction) => string | undefined,
    private readonly order?: Order<Transaction>,
  ) {}

  under(key: string): readonly Transaction[] {
    return this.indexes.get(key)?.list() ?? NO_TRANSACTIONS;
  }

  /** Highest first. The list keeps its identity until an index comes or goes. */
  keys(): readonly string[] {
    return (this.listedKeys ??= [...this.indexes.keys()].sort().reverse());
  }

  replace(before: Transaction | undefined, after: Transaction | null): void {
    const from = before && this.keyOf(before);
    const to = after ? this.keyOf(after) : undefined;
    if (before && from !== undefined && from !== to) this.set(from, before.id, null);
    if (after && to !== undefined) this.set(to, after.id, after);
  }

  private set(key: string, id: string, transaction: Transaction | null): void {
    const count = this.indexes.size;
    let index = this.indexes.get(key);
    if (!index) this.indexes.set(key, (index = new RecordIndex(this.order)));
    index.set(id, transaction);
    if (index.byId.size === 0) this.indexes.delete(key);
    if (this.indexes.size !== count) this.listedKeys = undefined;
  }
}
