import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays, monthsEndingWith } from '../common/calendar';
import { formatterFor } from '../common/format';
import { LOCALES } from '../common/locale';
import { roundedRatio, sumOf } from '../common/money';
import { put, type Change } from '../ledger/change';
import type { Ledger } from '../ledger/ledger';
import { explain } from '../rate/explain';
import type { AdviceKind } from '../records/advice';
import type { Transaction } from '../records/transaction';
import { aGoal, aLedger, anAccount, applyEdit, aTransaction } from '../testing/builders';
import { EXPENSE_CATEGORY_IDS, type CategoryId } from '../transactions/categories';
import { adviceFor, adviceOnOffer, cardOf } from './card';
import { selectLines } from './selection';
import { LONGEST_BODY } from './rewording';

const TODAY = '2027-01-06';
const YEAR = monthsEndingWith('2026-12', 12);

/** Dollars are positive for money out. */
const row = (
  date: string,
  dollars: number,
  payee: string,
  categoryId: CategoryId,
  more: Partial<Transaction> = {},
) => aTransaction({ date, amountCents: Math.round(dollars * 100), payee, categoryId, ...more });

/** $5,000 in and $2,310 out in each month of 2026, with rent on the 1st and $400 of dining. */
const year = (): Transaction[] =>
  YEAR.flatMap((month) => [
    row(`${month}-01`, 1500, 'Maple Court', 'housing'),
    row(`${month}-03`, -5000, 'Fernhill', 'pay', { reason: 'pay' }),
    ...['05', '12', '19', '26'].flatMap((day) => [
      row(`${month}-${day}`, 100, `Diner ${day}`, 'dining'),
      row(`${month}-${day}`, 100, 'Grocer', 'groceries'),
      row(`${month}-${day}`, 2.5, 'Kiosk', 'coffee'),
    ]),
  ]);

function ledgerWith(
  extra: Transaction[] = [],
  { from = '2026-01-01', to = '2027-01-05', rows = year(), more = [] as Change[] } = {},
) {
  const transactions = [...rows, ...extra].filter(({ date }) => from <= date && date <= to);
  return aLedger({ accounts: [anAccount({ coverage: [{ from, to }] })], transactions, more });
}

function said(ledger: Ledger, kind: AdviceKind, today = TODAY): string[] {
  return adviceOnOffer(ledger, today)
    .filter((advice) => advice.kind === kind)
    .map((advice) => cardOf(ledger, today, advice))
    .map(({ title, body }) => `${title}: ${body}`.replaceAll('\u00a0', ' '));
}

function showDays(ledger: Ledger, count: number, from = TODAY) {
  return Array.from({ length: count }, (_, index) => {
    const day = addDays(from, index);
    const card = cardOf(ledger, day, adviceFor(ledger, day)!);
    ledger.apply([put('advice', card)]);
    return card;
  });
}

describe('what is true', () => {
  it('quotes a whole month’s Kept, with its rent, on any day', () => {
    const ledger = ledgerWith([row('2027-01-01', 1500, 'Maple Court', 'housing')]);
    for (const day of ['2027-01-01', TODAY, '2027-01-31']) {
      expect(said(ledger, 'kept', day)[0]).toContain('You kept $2,690 in December, or 53.8%.');
    }
  });

  it('does not offer to save a rent that slipped into the next month', () => {
    const rows = year().map((each) => (each.date === '2026-12-01' ? { ...each, date: '2026-11-30' } : each));
    expect(said(ledgerWith([], { rows }), 'kept').join()).not.toContain('December');
  });

  it.each([
    ['2026-12-30', -35, []],
    ['2027-01-04', -35, []],
    ['2026-12-30', -10, [expect.stringContaining('$25 in 2026, after refunds')]],
  ])('takes a fee’s refund of %s, %i, off it', (date, dollars, expected) => {
    const fee = row('2026-12-28', 35, 'Overdraft fee', 'bills', { reason: 'fee' });
    expect(said(ledgerWith([fee]), 'fees')).toEqual([expect.stringContaining('cost you $35 in 2026.')]);
    const payee = dollars === -35 ? 'Fee reversal' : 'Overdraft fee';
    expect(said(ledgerWith([fee, row(date, dollars, payee, 'bills', { reason: 'refund' })]), 'fees')).toEqual(
      expected,
    );
  });

  it('only says what to add when there are sixteen days', () => {
    const ledger = ledgerWith([], { from: '2026-12-16', to: '2026-12-31' });
    expect(adviceOnOffer(ledger, TODAY)).toHaveLength(1);
    expect(said(ledger, 'add_data')).toEqual([
      'December is not complete: Days are missing for Checking ••1111. Advice starts once your statements hold a whole month.',
    ]);
  });

  it('asks someone who added only a card for the account with their pay', () => {
    const accounts = [anAccount({ type: 'credit', coverage: [{ from: '2026-01-01', to: TODAY }] })];
    const ledger = aLedger({ accounts, transactions: year().filter(({ amountCents }) => amountCents > 0) });
    expect(adviceFor(ledger, TODAY)?.title).toBe('Add the account where your pay arrives');
    expect(adviceOnOffer(ledger, TODAY).filter(({ body }) => /point|You kept/.test(body))).toEqual([]);
  });

  it('gives no points for months in which little came in', () => {
    const rows = year().filter(({ date, amountCents }) => amountCents > 0 || !date.startsWith('2026-11'));
    const ledger = ledgerWith([], { rows });
    ledger.apply([
      put(
        'account',
        anAccount({ id: 'card', type: 'credit', coverage: [{ from: '2026-11-01', to: TODAY }] }),
      ),
    ]);
    expect(said(ledger, 'easiest_lever')[0]).toContain(
      '$800 from November to December. Cutting a quarter is a place to start.',
    );
    expect(said(ledger, 'one_point')).toEqual([]);
  });

  it('compares a month with the usual one, so a return to normal is no news', () => {
    const feast = ['07', '14', '21'].map((day) => row(`2026-12-${day}`, 70, 'Diner 05', 'dining'));
    expect(said(ledgerWith(feast), 'category_up')).toEqual([
      'Dining went above your usual: $610 in December, against a usual $400. A usual month would have added 4.2 points.',
    ]);
    const inNovember = feast.map((each) => ({ ...each, date: each.date.replace('-12-', '-11-') }));
    expect(said(ledgerWith(inNovember), 'category_down')).toEqual([]);
    const rows = year().filter(
      ({ date, categoryId }) => categoryId !== 'dining' || !date.startsWith('2026-11-1'),
    );
    expect(said(ledgerWith([], { rows }), 'category_up')).toEqual([]);
  });

  it('offers to save a fall only where the month kept that much', () => {
    const rows = year().filter(
      ({ date, categoryId }) => categoryId !== 'dining' || !date.startsWith('2026-12-1'),
    );
    expect(said(ledgerWith([], { rows }), 'category_down')).toEqual([
      expect.stringContaining('$200 in December'),
    ]);
    expect(
      said(ledgerWith([row('2026-12-20', 7690, 'County', 'housing')], { rows }), 'category_down'),
    ).toEqual([]);
  });

  it('takes a purchase from a subscription’s seller for neither its cost nor its new price', () => {
    const rows = [
      ...YEAR.map((month) => row(`${month}-09`, 120, 'Pear', 'leisure')),
      row('2026-12-20', 1500, 'Pear', 'leisure'),
    ];
    const charge = {
      id: 'pear',
      payeeKey: 'pear',
      cadence: 'monthly',
      nextExpected: '2027-01-09',
      status: 'detected',
    };
    const ledger = ledgerWith(rows, { more: [put('recurringCharge', charge)] });
    expect(said(ledger, 'subscriptions')).toEqual([expect.stringContaining('It cost $1,440 in 2026')]);
    expect(said(ledger, 'price_up')).toEqual([]);
  });

  it('calls a one-off no habit, and a refund no thrift', () => {
    const banquet = ledgerWith([row('2026-12-12', 900, 'Banquet Hall', 'dining')]);
    expect(said(banquet, 'category_up')).toEqual([]);
    expect(said(banquet, 'easiest_lever')[0]).toContain('$4,800 in 2026, one-offs aside');
    expect(said(ledgerWith([row('2026-12-12', -150, 'Grocer', 'groceries')]), 'category_down')).toEqual([]);
  });
});

describe('going for the money', () => {
  const tax = (date: string, dollars: number) => row(date, dollars, 'County Tax', 'housing');

  it('tells of a yearly bill before any cut, until it is paid', () => {
    const bills = [tax('2025-02-03', 7420), tax('2026-02-02', 7690)];
    const ledger = ledgerWith(bills, { from: '2025-01-01' });
    expect(adviceFor(ledger, TODAY)?.body).toBe(
      'You paid $7,690 on Feb 2, 2026. If it comes again, have it ready by Feb 2, 2027.',
    );
    const paid = ledgerWith([...bills, tax('2027-01-05', 7800)], { from: '2025-01-01' });
    expect(said(paid, 'bill_ahead')).toEqual([
      'Set money aside for County Tax: You paid $7,800 on Jan 5, 2027. If it comes again in January, saving $650 a month covers it.',
    ]);
  });

  it('does not set money aside twice for a yearly bill', () => {
    const others = [row('2026-05-02', 900, 'Sofas', 'shopping'), row('2026-09-02', 300, 'Vet', 'health')];
    const ledger = ledgerWith([tax('2025-06-03', 2400), tax('2026-06-02', 2500), ...others], {
      from: '2025-01-01',
    });
    expect(said(ledger, 'bill_ahead')).toHaveLength(1);
    expect(said(ledger, 'one_offs')).toEqual([expect.stringContaining('2 of them came to $1,200 in 2026')]);
  });

  it('tells of a quarterly payment’s next date, and not of next year’s', () => {
    const days = ['2026-01-02', '2026-04-15', '2026-06-15', '2026-09-15', '2027-01-02'];
    const ledger = ledgerWith(days.map((date) => row(date, 900, 'Revenue', 'other')));
    expect(said(ledger, 'bill_ahead')).toEqual([expect.stringContaining('in April, saving $300 a month')]);
  });

  it('takes neither one month’s rent nor one purchase for a yearly bill', () => {
    expect(said(ledgerWith([], { from: '2026-12-01' }), 'bill_ahead')).toEqual([]);
    expect(said(ledgerWith([row('2026-02-02', 2000, 'Sofas', 'shopping')]), 'bill_ahead')).toEqual([]);
  });

  it('offers no cut under a point while a larger one exists', () => {
    const cuts = (rows: Transaction[]) => said(ledgerWith([], { rows }), 'easiest_lever').join();
    expect(cuts(year())).toContain(
      'Dining came to $4,800 in 2026. Cutting a quarter would have added 2.0 points.',
    );
    expect(cuts(year())).not.toContain('Coffee');
    expect(cuts(year().filter(({ categoryId }) => !['dining', 'groceries'].includes(categoryId)))).toContain(
      'Coffee',
    );
  });

  it('notices a regular charge that rose', () => {
    const charges = YEAR.map((month) =>
      row(`${month}-09`, month < '2026-11' ? 60 : 75.5, 'Netline', 'bills'),
    );
    const charge = {
      id: 'net',
      payeeKey: 'netline',
      cadence: 'monthly',
      nextExpected: '2027-01-09',
      status: 'detected',
    };
    expect(said(ledgerWith(charges, { more: [put('recurringCharge', charge)] }), 'price_up')).toEqual([
      expect.stringContaining('Netline costs more now: It went from $60 to $75.50 on November 9.'),
    ]);
  });

  it('sees a third payday coming, and a raise, but not in old data', () => {
    const pays = Array.from({ length: 27 }, (_, index) =>
      row(addDays('2026-01-02', index * 14), index < 25 ? -2000 : -2100, 'Harbor', 'pay', { reason: 'pay' }),
    );
    const ledger = ledgerWith(pays);
    expect(said(ledger, 'extra_pay')).toEqual([
      expect.stringMatching(/^January has an extra .* January 29\..* \$2,100\.$/),
    ]);
    expect(said(ledger, 'pay_up')).toEqual([expect.stringContaining('from $2,000 to $2,100 on December 18')]);
    expect(said(ledger, 'extra_pay', '2027-01-25')).toEqual([]);
    const partner = pays.map(({ date }) => row(date, -900, 'Clinic', 'pay', { reason: 'pay' }));
    expect(said(ledgerWith([...pays, ...partner]), 'extra_pay')).toEqual([expect.stringContaining('$3,000')]);
  });

  it('ties the largest cut to a goal', () => {
    const ledger = ledgerWith([], { more: [put('goal', aGoal({ targetCents: 480_000 }))] });
    expect(said(ledger, 'goal_sooner')[0]).toContain(
      'A quarter of that would pay 25% of what the goal still needs.',
    );
  });
});

describe('the day’s card', () => {
  it('comes every day, also weeks after the last file, and goes through every subject before it repeats', () => {
    const ledger = ledgerWith();
    const count = adviceOnOffer(ledger, TODAY).length;
    const cards = showDays(ledger, 45);
    expect(new Set(cards.slice(0, count).map(({ title }) => title)).size).toBe(count);
    expect(cards.find(({ date }) => date === '2027-02-01')?.title).toBe('January is not complete');
  });

  it('leaves out a dismissed subject while there are others', () => {
    const ledger = ledgerWith();
    const [{ id, title }] = showDays(ledger, 1);
    applyEdit(ledger, 'rateAdvice', { id, feedback: 'dismissed' });
    expect(showDays(ledger, 80, addDays(TODAY, 1)).map((card) => card.title)).not.toContain(title);
  });
});

it('every amount on a card is the sum of the rows that it opens, and agrees with the explanation', () => {
  const rows = fc.array(
    fc.record({
      date: fc.integer({ min: 0, max: 735 }).map((days) => addDays('2025-01-01', days)),
      amountCents: fc.oneof(
        fc.integer({ min: -9000, max: 30_000 }),
        fc.integer({ min: -300_000, max: 800_000 }),
      ),
      payee: fc.constantFrom('Grocer', 'Diner 05', 'Insurer', 'Bank', 'Airline', 'Agency'),
      categoryId: fc.constantFrom(...EXPENSE_CATEGORY_IDS, 'other_income', 'transfer'),
      reason: fc.constantFrom('merchant', 'fee', 'cash', 'default', 'benefit', 'unlinked_card'),
      currency: fc.constantFrom('USD', 'USD', 'CAD', 'EUR'),
      excludedFromRate: fc.constantFrom(undefined, undefined, undefined, true),
      monthShift: fc.constantFrom(undefined, undefined, undefined, 1, -1),
      isSplit: fc.boolean(),
    }),
    { maxLength: 40, size: 'max' },
  );
  const kinds = new Set<AdviceKind>();
  const from = fc.constantFrom('2025-01-01', '2026-09-20');
  const property = fc.property(
    rows,
    fc.constantFrom(...LOCALES),
    from,
    fc.nat(45),
    (fields, locale, from, days) => {
      const extra = fields.map(({ isSplit, ...each }) => {
        const rest = { categoryId: each.categoryId, amountCents: each.amountCents - 4000 };
        return aTransaction({
          ...each,
          splits: isSplit ? [rest, { categoryId: 'dining', amountCents: 4000 }] : undefined,
        });
      });
      const ledger = ledgerWith(extra, { from, more: [put('goal', aGoal())] });
      applyEdit(ledger, 'editProfile', { locale });
      const [format, today] = [formatterFor(locale, 'USD'), addDays(TODAY, days)];
      for (const { kind, title, body, figures } of adviceOnOffer(ledger, today)) {
        kinds.add(kind);
        const spellings = figures.map(({ rows, divisor = 1, cents }) => {
          const moneyOut = sumOf(selectLines(ledger, rows), ({ homeCents }) => homeCents!);
          expect(cents).toBe(roundedRatio(rows.isMoneyIn ? -moneyOut : moneyOut, divisor));
          expect(cents).toBeGreaterThan(0);
          return [format.money(cents), format.money(cents, { whole: true })];
        });
        const amounts =
          `${title} ${body}`.match(/\$[\d,.]*\d|\d{1,3}(?:\u00a0\d{3})*(?:,\d\d)?\u00a0\$/g) ?? [];
        expect(amounts).toHaveLength(figures.length);
        for (const amount of amounts) expect(spellings.flat()).toContain(amount);
        expect(body.length).toBeLessThanOrEqual(LONGEST_BODY);

        const [first] = figures;
        const shown = first && explain(ledger, first.rows.period, { today });
        if (kind === 'kept') expect(first.cents).toBe(Math.abs(shown.incomeCents - shown.spendingCents));
        if (
          first?.rows.categoryId &&
          !/aside|ponctuelles/.test(body) &&
          !first.rows.payeesOf &&
          !first.rows.reasons
        ) {
          expect(shown.spending).toContainEqual(
            expect.objectContaining({ categoryId: first.rows.categoryId, cents: first.cents }),
          );
        }
      }
    },
  );
  fc.assert(property, { seed: 14, numRuns: 60 });
  expect(kinds.size).toBeGreaterThanOrEqual(12);
});
