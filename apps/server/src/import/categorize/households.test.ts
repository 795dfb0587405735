import { readdirSync, readFileSync } from 'node:fs';
import { monthOf } from '@savings-rate/domain/common/calendar';
import type { CategoryId } from '@savings-rate/domain/transactions/categories';
import { convert } from '@savings-rate/domain/common/exchange';
import { sumOf } from '@savings-rate/domain/common/money';
import type { Explanation } from '@savings-rate/domain/rate/schema';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { startTestServer, type BriefRow } from '../../testing/testServer';
import { categorize } from './categorize';
import { readHousehold, type LabelledHousehold, type Place } from './testing/householdFile';
import { briefly } from './testing/readings';

const ANSWERS: Record<Place, CategoryId> = { income: 'other_income', spending: 'other', neither: 'transfer' };
const MOST_ANSWERS = 3;

function fixturesIn(folder: string) {
  const url = new URL(`fixtures/${folder}/`, import.meta.url);
  return readdirSync(url).map(
    (name) => [name, readHousehold(readFileSync(new URL(name, url), 'utf8'))] as const,
  );
}

function truthOf({ rows, homeCurrency, rates }: LabelledHousehold, month: string) {
  const total = (place: Place) =>
    sumOf(
      rows.filter((row) => row.place === place && monthOf(row.date) === month),
      (row) => convert(row.amountCents, row.currency, homeCurrency, row.date, rates)!,
    );
  return { incomeCents: 0 - total('income'), spendingCents: total('spending') };
}

/** Loads a household into a server, answers each month's questions truthfully, and reports each month. */
async function live(household: LabelledHousehold, mostAnswers = MOST_ANSWERS) {
  const server = await startTestServer({ now: Date.UTC(2026, 11, 10) });
  const user = await server.signUp({ homeCurrency: household.homeCurrency as 'USD' | 'CAD' });
  for (const account of household.accounts) {
    const own = household.rows.filter(({ accountId }) => accountId === account.id);
    await server.addRows(
      user,
      own.map((row): BriefRow => [row.date, -row.amountCents / 100, row.description]),
      account,
    );
  }
  const explained = async (month: string): Promise<Explanation> =>
    (await user.call('GET', `/rate?month=${month}`)).body;
  const months = [];
  for (const month of [...new Set(household.rows.map(({ date }) => monthOf(date)))].sort()) {
    let shown = await explained(month);
    let asked = 0;
    for (; shown.checks[0] && asked < mostAnswers; asked += 1) {
      const { transactionId, date, amountCents } = shown.checks[0];
      const row = household.rows.find((own) => own.date === date && own.amountCents === amountCents)!;
      await user.edit('editTransaction', { id: transactionId, categoryId: ANSWERS[row.place] });
      shown = await explained(month);
    }
    months.push({ month, shown, asked, truth: truthOf(household, month) });
  }
  return months;
}

it.each(fixturesIn('rules'))('%s is exact to the cent', async (_, household) => {
  const needsAnswers = household.rows.some(({ isUnknowable }) => isUnknowable);
  for (const { shown, truth } of await live(household, needsAnswers ? MOST_ANSWERS : 0))
    expect(shown).toMatchObject(truth);
});

it('asks nothing about a month of ordinary rows, round though their sums are', async () => {
  const [, household] = fixturesIn('rules').find(([name]) => name === 'ordinary-month.txt')!;
  expect((await live(household)).map(({ asked }) => asked)).toEqual([0]);
});

describe.each(fixturesIn('households'))('%s', (_, household) => {
  it('is within half a point each month, after at most three answers', async () => {
    for (const { month, shown, truth } of await live(household)) {
      const rate = (100 * (truth.incomeCents - truth.spendingCents)) / truth.incomeCents;
      expect(Math.abs(shown.rate! - rate), month).toBeLessThanOrEqual(0.5);
    }
  });

  it('reads the same in any order of rows and accounts, and under any ids', async () => {
    const summaryOf = async (input: LabelledHousehold) => {
      const lineOf = new Map(
        input.rows.map((row) => [
          row.id,
          `${row.accountId} ${row.date} ${row.amountCents} ${row.description}`,
        ]),
      );
      const readings = await categorize(input);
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
    const expected = await summaryOf(household);
    const shuffled = <Item>(items: readonly Item[]) =>
      fc.shuffledSubarray([...items], { minLength: items.length });
    await fc.assert(
      fc.asyncProperty(shuffled(household.rows), shuffled(household.accounts), async (rows, accounts) => {
        const renamed = rows.map((row, index) => ({ ...row, id: `id${index}` }));
        expect(await summaryOf({ ...household, accounts, rows: renamed })).toEqual(expected);
      }),
      { seed: 1, numRuns: 5 },
    );
  });
});

it('gives any text a payee and a category', async () => {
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
  await fc.assert(
    fc.asyncProperty(text.filter(Boolean), fc.integer(), async (description, amountCents) => {
      const [reading] = await categorize({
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
