import type { Change } from '@savings-rate/domain/ledger/change';
import { Ledger } from '@savings-rate/domain/ledger/ledger';
import type { Block } from './blocks';
import type { Position } from './position';

/** A user's records in memory, and the block that stores each. */
export class OpenLedger {
  readonly ledger = new Ledger();
  readonly blockOfRecord = new Map<object, Block>();

  constructor(public position: Position) {}

  /** The blocks whose records the changes replace, each with what would be left in it. */
  blocksLeftBy(changes: readonly Change[]): Block[] {
    const left = new Map<number, Block>();
    for (const { kind, id } of changes) {
      const record = this.ledger.get(kind, id);
      const block = record && this.blockOfRecord.get(record);
      if (!block) continue;
      const copy = left.get(block.number) ?? { ...block, changes: [...block.changes] };
      takeOut(copy, record);
      left.set(block.number, copy);
    }
    return [...left.values()];
  }

  apply(block: Block): void {
    for (const { record: replaced } of this.ledger.apply(block.changes)) {
      if (!replaced) continue;
      takeOut(this.blockOfRecord.get(replaced) as Block, replaced);
      this.blockOfRecord.delete(replaced);
    }
    for (const { record } of block.changes) if (record) this.blockOfRecord.set(record, block);
  }
}

function takeOut({ changes }: Block, record: object): void {
  const index = changes.findIndex((change) => change.record === record);
  changes.splice(index, 1);
}
