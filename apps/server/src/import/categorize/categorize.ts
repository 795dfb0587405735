import type { Reading, Verdict } from '@savings-rate/domain/records/transaction';
import { factFinder, isPlainPurchase, isRepeated, type Facts, type Statements } from './facts/facts';
import { isOddSum, says } from './facts/row';
import { BY_HOUSEHOLD } from './rules/household';
import { firstFitting, type Decision } from './rules/rule';
import { PURCHASE_REASONS } from './rules/spending';
import type { WordedRow } from './rules/wording';
import { lexicon } from './text/lexicon';
import { townsByRegion } from './text/place';

/** A reading, with the name of the rule that decided it. */
export interface RuledReading extends Reading {
  rule: string;
}

/** Indexes the knowledge files now, so that the first import need not. */
export function prepareCategorizer(): void {
  lexicon();
  townsByRegion();
}

/** A debit that only names someone is most likely spending, unless something hints that it is still the user's. */
function isLikelySpent(row: Facts, { reason }: Decision): boolean {
  const isPlain = PURCHASE_REASONS.has(reason) || reason === 'to_person' || reason === 'cheque';
  const isHabit = !isOddSum(row) && !says(row, 'tax', 'wallet') && isRepeated(row);
  const isHinted = says(row, 'transfer', 'broker', 'savings', 'maybeSavings', 'likelySavings');
  return isPlain && row.isOut && !isHabit && !isHinted && !row.history?.sendsMoney && !row.possibleTwin;
}

/** A payment that came back cancels out, so there is nothing to ask. */
function doubtOf(row: Facts, decision: Decision): Verdict['doubt'] {
  if (decision.strength !== 'guessed' || row.isUndone) return undefined;
  return isLikelySpent(row, decision) ? 'if_large' : 'always';
}

function readingOf(row: Facts): RuledReading {
  const decision = firstFitting(BY_HOUSEHOLD, row) ?? row.wording;
  const { rule, categoryId, reason } = decision;
  const { twin, possibleTwin, funded, otherEnd } = row;
  const doubt = doubtOf(row, decision);
  const isToOtherEnd = categoryId === 'transfer' && !doubt;
  return {
    rule,
    payee: row.payee,
    payeeKey: row.payeeKey,
    guess: { categoryId, reason, doubt },
    twinId: (twin ?? possibleTwin)?.bank.id,
    counterAccountId: (twin ?? funded ?? (isToOtherEnd ? otherEnd : undefined))?.account.id,
  };
}

/** Finds the household's facts, and returns what gives each of its rows a reading. */
export function categorizer(statements: Statements): (row: WordedRow) => RuledReading {
  const factsOf = factFinder(statements);
  return (worded) => {
    const { payee, payeeKey } = worded;
    const { rule, categoryId, reason } = worded.wording;
    if (isPlainPurchase(worded)) return { rule, payee, payeeKey, guess: { categoryId, reason } };
    const row = factsOf(worded);
    if (!row.undoes) return readingOf(row);
    // A returned payment takes the place of the one that it undoes, and follows that payee's lessons.
    const original = readingOf(factsOf(row.undoes));
    const guess: Verdict = { categoryId: original.guess.categoryId, reason: 'returned_payment' };
    return { ...original, rule: 'returned', payee, guess, twinId: row.twin?.bank.id };
  };
}
