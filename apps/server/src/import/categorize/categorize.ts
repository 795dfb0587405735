import type { Reading, Verdict } from '@savings-rate/domain/records/transaction';
import { factFinder, isPlainPurchase, isRepeated, type Facts } from './facts/facts';
import { isOddSum, says } from './facts/row';
import type { Statements } from './facts/statements';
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

/** Something in a debit's words or its payee's habits suggests that it was not spent. */
function hintsOtherwise(row: Facts, { categoryId }: Decision): boolean {
  if (says(row, 'tax')) return categoryId !== 'housing';
  const isHabit = !isOddSum(row) && !says(row, 'wallet') && isRepeated(row);
  const isMoved = says(row, 'transfer', 'deposit') && !says(row, 'peer', 'wallet');
  const isSaved = says(row, 'broker', 'investments', 'savings', 'maybeSavings', 'likelySavings');
  return isHabit || isMoved || isSaved || !!row.history?.sendsMoney || !!row.possibleTwin;
}

/** A debit that only names someone is most likely spending. One that came back cancels out, whatever it was. */
function doubtOf(row: Facts, decision: Decision): Verdict['doubt'] {
  const { strength, reason } = decision;
  if (strength !== 'guessed' || row.isUndone) return undefined;
  const isDebit =
    row.isOut && (PURCHASE_REASONS.has(reason) || reason === 'to_person' || reason === 'cheque');
  return isDebit && !hintsOtherwise(row, decision) ? 'if_large' : 'always';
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
