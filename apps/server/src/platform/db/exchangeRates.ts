import { createHash } from 'node:crypto';
import { STARTING_RATES, type RateTable } from '@savings-rate/domain/common/exchange';
import type { Db } from './schema';
import { readState, writeState } from './state';

const STATE_NAME = 'exchange_rates';
/** How long another server's refresh can go unseen. */
const REREAD_MS = 5000;

export interface KnownRates {
  table: RateTable;
  version: string;
}

/** The last known reference rates. The table keeps its identity until it changes. */
export class ExchangeRates {
  private known: KnownRates = { table: STARTING_RATES, version: 'start' };
  private readAt = -Infinity;

  constructor(private readonly db: Db) {}

  async current(): Promise<KnownRates> {
    if (performance.now() - this.readAt > REREAD_MS) {
      this.adopt((await readState(this.db, STATE_NAME)) ?? JSON.stringify(STARTING_RATES));
    }
    return this.known;
  }

  async save(table: RateTable): Promise<void> {
    const text = JSON.stringify(table);
    await writeState(this.db, STATE_NAME, text);
    this.adopt(text);
  }

  private adopt(text: string): void {
    const version = createHash('sha256').update(text).digest('base64url').slice(0, 8);
    if (version !== this.known.version) this.known = { table: JSON.parse(text) as RateTable, version };
    this.readAt = performance.now();
  }
}
