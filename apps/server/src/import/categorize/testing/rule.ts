import type { AccountType } from '@savings-rate/domain/records/banking';
import { expect, it } from 'vitest';
import { briefly, readAlone } from './readings';

/** One test for a rule: each guess with the rows that must get it. */
export function rule(name: string, cases: Record<string, string[]>, type: AccountType = 'checking'): void {
  it(name, async () => {
    for (const [guess, texts] of Object.entries(cases)) {
      for (const text of texts) expect.soft(briefly(await readAlone(text, type)), text).toBe(guess);
    }
  });
}
