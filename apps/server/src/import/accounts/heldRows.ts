import { addDays, addMonths, monthOf, type Month } from '@savings-rate/domain/common/calendar';
import type { Ledger } from '@savings-rate/domain/ledger/ledger';
import type { DayRange } from '@savings-rate/domain/records/banking';
import type { BankRow, Transaction } from '@savings-rate/domain/records/transaction';
import { isSameBankRow } from '@savings-rate/domain/transactions/revision';

/** A row of an account as it now stands, and the stored transaction behind it. */
export interface HeldRow {
  accountId: string;
  row: BankRow;
  stored?: Transaction;
}

/** An account's rows during an import. It opens only the months asked for, so a small file costs little. */
export class HeldRows {
  /** Those opened so far and those added, oldest first within a file. */
  private readonly opened = new Set<HeldRow>();
  readonly dropped: Transaction[] = [];
  private readonly openedMonths = new Set<Month>();

  /** Without a ledger it starts empty. */
  constructor(
    private readonly accountId: string,
    private readonly ledger?: Ledger,
  ) {}

  near(range: DayRange, days: number): HeldRow[] {
    const [from, to] = [addDays(range.from, -days), addDays(range.to, days)];
    // The ledger files a row under the month that it counts in, which the user can move by one.
    this.open((month) => month >= addMonths(monthOf(from), -1) && month <= addMonths(monthOf(to), 1));
    return [...this.opened].filter(({ row }) => row.date >= from && row.date <= to);
  }

  all(): HeldRow[] {
    this.open(() => true);
    return [...this.opened];
  }

  /** The rows that are new, or no longer as stored. */
  changed(): HeldRow[] {
    return [...this.opened].filter(({ row, stored }) => !stored || !isSameBankRow(row, stored));
  }

  add(row: BankRow): HeldRow {
    const held = { accountId: this.accountId, row };
    this.opened.add(held);
    return held;
  }

  drop(held: HeldRow): void {
    if (this.opened.delete(held) && held.stored) this.dropped.push(held.stored);
  }

  private open(isWanted: (month: Month) => boolean): void {
    const { accountId, ledger, openedMonths } = this;
    for (const month of ledger?.months().toReversed() ?? []) {
      if (openedMonths.has(month) || !isWanted(month)) continue;
      openedMonths.add(month);
      const own = ledger?.month(month).filter((row) => row.accountId === accountId) ?? [];
      for (const stored of own.reverse()) this.opened.add({ accountId, row: stored, stored });
    }
  }
}
