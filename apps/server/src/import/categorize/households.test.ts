import { sumOf } from '@savings-rate/domain/common/money';
import { monthTotals, rateOf } from '@savings-rate/domain/rate/totals';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readHousehold, type LabelledHousehold } from './testing/householdFile';
import { addRows, answer, householdsIn, ledgerOf, monthsIn, truthOf } from './testing/living';
import { briefly, categorizeAll } from './testing/readings';

const [RULE_CASES, HOUSEHOLDS] = [householdsIn('rules'), householdsIn('households')];
const shuffled = <Item>(items: readonly Item[]) =>
  fc.shuffledSubarray([...items], { minLength: items.length });

/** Answers each month's questions truthfully, and reports each month. */
async function live(household: LabelledHousehold, mostAnswers?: number) {
  const ledger = await ledgerOf(household);
  return monthsIn(household).map((month) => {
    const asked = answer(ledger, household, month, mostAnswers);
    return { month, asked, shown: monthTotals(ledger, month), truth: truthOf(household, month) };
  });
}

it.each(RULE_CASES)('%s is exact to the cent', async (_, household) => {
  const needsAnswers = household.rows.some(({ isUnknowable }) => isUnknowable);
  for (const { shown, truth } of await live(household, needsAnswers ? 3 : 0))
    expect(shown).toMatchObject(truth);
});

it('asks nothing about a month of ordinary rows, round though their sums are', async () => {
  const [, household] = RULE_CASES.find(([name]) => name === 'ordinary-month.txt')!;
  expect((await live(household)).map(({ asked }) => asked)).toEqual([0]);
});

it('needs two answers a month at most, though each history is short and every payee new', async () => {
  const months = (await Promise.all(HOUSEHOLDS.map(([, household]) => live(household)))).flat();
  expect(sumOf(months, ({ asked }) => asked) / months.length).toBeLessThanOrEqual(2);
});

it.each([...RULE_CASES, ...HOUSEHOLDS])(
  '%s reads the same when its rows come a few at a time',
  async (_, household) => {
    const whole = await ledgerOf(household);
    await fc.assert(
      fc.asyncProperty(shuffled(household.rows), async (rows) => {
        const ledger = await ledgerOf({ ...household, rows: [] });
        for (let at = 0; at < rows.length; at += 7) await addRows(ledger, rows.slice(at, at + 7));
        for (const { id } of rows)
          expect(ledger.get('transaction', id)).toEqual(whole.get('transaction', id));
      }),
      { seed: 1, numRuns: 2, endOnFailure: true },
    );
  },
);

describe.each(HOUSEHOLDS)('%s', (_, household) => {
  it('is within half a point each month, once its questions are answered', async () => {
    for (const { month, shown, truth } of await live(household)) {
      const rate = rateOf(truth.incomeCents, truth.spendingCents)!;
      expect(Math.abs(shown.rate! - rate), month).toBeLessThanOrEqual(0.5);
    }
  });

  it('reads the same in any order of rows and accounts, and under any ids', () => {
    const summaryOf = (input: LabelledHousehold) => {
      const lineOf = new Map(
        input.rows.map((row) => [
          row.id,
          `${row.accountId} ${row.date} ${row.amountCents} ${row.description}`,
        ]),
      );
      const readings = categorizeAll(input);
      const lines = readings.map((reading, index) =>
        [
          lineOf.get(input.rows[index]!.id),
          reading.payee,
          reading.payeeKey,
          briefly(reading),
          lineOf.get(reading.twinId ?? ''),
          reading.counterAccountId,
        ].join('|'),
      );
      return lines.sort();
    };
    const expected = summaryOf(household);
    fc.assert(
      fc.property(shuffled(household.rows), shuffled(household.accounts), (rows, accounts) => {
        const renamed = rows.map((row, index) => ({ ...row, id: `id${index}` }));
        expect(summaryOf({ ...household, accounts, rows: renamed })).toEqual(expected);
      }),
      { seed: 1, numRuns: 5 },
    );
  });
});

it('gives any text a payee and a category', () => {
  const { accounts, rows, rates } = readHousehold('account checking USD 1111\n2026-11-10 -5.00 X');
  const word = fc.constantFrom(
    'TO',
    'SQ *',
    'ZELLE',
    'CA',
    '#12',
    '/',
    'INDN:',
    '[PR]',
    'XXXX1234',
    'AND',
    'THE',
    'É',
    'ß',
  );
  const text = fc
    .array(fc.oneof(word, fc.string({ unit: 'grapheme' })), { minLength: 1 })
    .map((parts) => parts.join(' ').trim());
  fc.assert(
    fc.property(text.filter(Boolean), fc.integer(), (description, amountCents) => {
      const [reading] = categorizeAll({
        accounts,
        rates,
        rows: [{ ...rows[0]!, description, amountCents }],
      });
      expect(reading!.payee).not.toBe('');
      expect(reading!.payeeKey).not.toBe('');
    }),
    { seed: 1, numRuns: 1000 },
  );
});
