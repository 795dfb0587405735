import { medianOf } from '@savings-rate/domain/common/median';
import { basisOf, linesOf } from '@savings-rate/domain/rate/lines';
import type { Ledger } from '@savings-rate/domain/ledger/ledger';
import { lessonKeyOf } from '@savings-rate/domain/transactions/lessons';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { LabelledHousehold, LabelledRow } from './testing/householdFile';
import { answer, householdsIn, ledgerOf, monthsIn, truthOf } from './testing/living';

const LARGE_SHARE = 0.05;
const PLACES = { income: 'income', spending: 'spending', neither: 'not_counted' };

const nonsense = fc
  .array(fc.stringMatching(/^[BFGKQVXZ][AEIOU][QXZ]{2}[AEIOU][KVZ]$/), { minLength: 1, maxLength: 3 })
  .map((words) => words.join(' '));

function largeRowsOf(household: LabelledHousehold): LabelledRow[] {
  const usualIncome = medianOf(monthsIn(household).map((month) => truthOf(household, month).incomeCents));
  return household.rows.filter(({ amountCents }) => Math.abs(amountCents) >= usualIncome * LARGE_SHARE);
}

/** Cut short, an employer's pay and its expense claims may read as one payee, and one answer covers both. */
function sharesPayee(ledger: Ledger, row: LabelledRow, { rows }: LabelledHousehold): boolean {
  const keyOf = ({ id }: LabelledRow) => lessonKeyOf(ledger.require('transaction', id));
  const isGuess = ({ id }: LabelledRow) => ledger.require('transaction', id).guess.doubt;
  return rows.some((other) => other.place !== row.place && isGuess(row) && keyOf(other) === keyOf(row));
}

/** The large rows that are still in the wrong place when every question has been answered truthfully. */
async function misplacedIn(household: LabelledHousehold, isCut = false): Promise<string[]> {
  const ledger = await ledgerOf(household);
  // An answer about income can make a smaller sum worth a question in another month.
  while (monthsIn(household).some((month) => answer(ledger, household, month) > 0));
  const placeOf = ({ id }: LabelledRow) =>
    linesOf(ledger.require('transaction', id), basisOf(ledger))[0]!.place;
  return largeRowsOf(household)
    .filter((row) => placeOf(row) !== PLACES[row.place] && !(isCut && sharesPayee(ledger, row, household)))
    .map(
      (row) =>
        `${row.accountId} ${-row.amountCents / 100} ${row.description}: ${ledger.require('transaction', row.id).guess.reason}`,
    );
}

describe.each(householdsIn('households'))('%s is right, or asks what makes it right', (_, household) => {
  it('when any large row is worded in nonsense', async () => {
    const large = largeRowsOf(household);
    const texts = fc.sample(nonsense, { seed: 13, numRuns: large.length });
    for (const [index, garbled] of large.entries()) {
      const rows = household.rows.map((row) =>
        row === garbled ? { ...row, description: texts[index]! } : row,
      );
      expect.soft(await misplacedIn({ ...household, rows }), garbled.description).toEqual([]);
    }
  });

  it('when all texts are cut to 32 characters', async () => {
    const rows = household.rows.map((row) => ({ ...row, description: row.description.slice(0, 32).trim() }));
    expect(await misplacedIn({ ...household, rows }, true)).toEqual([]);
  });
});
