import type { Reason } from '@savings-rate/domain/records/transaction';
import type { CategoryId } from '@savings-rate/domain/transactions/categories';

/**
 * Proven rests on the data's structure, and read on wording that has one meaning. All else is guessed, and may
 * become a question.
 */
export type Strength = 'proven' | 'read' | 'guessed';

/** A category, which decides the place, and the reason that the user reads. */
export type Placing = readonly [CategoryId, Reason];

export interface Rule<Facts> {
  strength: Strength;
  gives: Placing | ((facts: Facts) => Placing);
  when: (facts: Facts) => boolean;
}

/** Rules by name, in order. Each has its examples and counterexamples under that name in `examples/`. */
export type Rules<Facts> = Readonly<Record<string, Rule<Facts>>>;

export interface Decision {
  rule: string;
  strength: Strength;
  categoryId: CategoryId;
  reason: Reason;
}

const ruleOf =
  (strength: Strength) =>
  <Facts>(gives: Rule<Facts>['gives'], when: Rule<Facts>['when']): Rule<Facts> => ({ strength, gives, when });

export const proven = ruleOf('proven');
export const read = ruleOf('read');
export const guessed = ruleOf('guessed');
export const always = (): boolean => true;

/** The first rule that fits decides. */
export function firstFitting<Facts>(rules: Rules<Facts>, facts: Facts): Decision | undefined {
  for (const name in rules) {
    const { strength, gives, when } = rules[name] as Rule<Facts>;
    if (!when(facts)) continue;
    const [categoryId, reason] = typeof gives === 'function' ? gives(facts) : gives;
    return { rule: name, strength, categoryId, reason };
  }
  return undefined;
}
