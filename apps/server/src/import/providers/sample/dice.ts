import { createHash } from 'node:crypto';
import type { Cents } from '@savings-rate/domain/common/money';
import type { Spread } from './household';

/** Random choices that are always the same for the same seed. */
export class Dice {
  private rolls = 0;

  constructor(private readonly seed: string) {}

  /** A whole number, both ends included. */
  between([least, most]: Spread): number {
    const bytes = createHash('sha256').update(`${this.seed} ${this.rolls++}`).digest();
    return least + (bytes.readUInt32BE() % (most - least + 1));
  }

  cents(dollars: number | Spread): Cents {
    if (typeof dollars === 'number') return Math.round(100 * dollars);
    return this.between([100 * dollars[0], 100 * dollars[1]]);
  }

  pick(texts: readonly string[]): string {
    return texts[this.between([0, texts.length - 1])] ?? '';
  }

  /** Puts a reference number in place of a text's `%`. */
  withReference(text: string): string {
    return text.replace('%', () => String(this.between([100_000, 999_999])));
  }
}
