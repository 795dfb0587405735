import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { CATEGORY_IDS, kindOf } from '../transactions/categories';
import { put } from '../ledger/change';
import { convert } from '../common/exchange';
import { sumOf } from '../common/money';
import { CONTEXT_IDS } from '../records/fields';
import type { Transaction } from '../records/transaction';
import { aLedger, anAccount, applyEdit, aTransaction } from '../testing/builders';
import { explain } from './explain';
import { figureOf } from './figures';
import { keptGroups } from './kept';
import { basisOf, linesOf } from './lines';
import { monthLines } from './monthly';
import { monthsOf } from './periods';
import { monthTotals } from './totals';

const MONTH = '2026-11';
const PERIOD = '2026-09--2026-11';
const today = '2026-11-27';
const RUNS = { seed: 20261127, numRuns: 150 };
const accounts = [
  anAccount(),
  anAccount({ id: 'savings', type: 'savings' }),
  anAccount({ id: 'loan', type: 'other', includeInRate: false }),
];

const sometimes = <T>(value: fc.Arbitrary<T>) =>
  fc.oneof({ arbitrary: fc.constant(undefined), weight: 5 }, { arbitrary: value, weight: 1 });
const category = fc.constantFrom(...CATEGORY_IDS);
const context = fc.constantFrom(...CONTEXT_IDS);
const size = fc.integer({ min: 1, max: 300_000 });

const row = fc
  .record({
    accountId: fc.constantFrom('checking', 'checking', 'checking', 'savings', 'loan'),
    date: fc.constantFrom('2026-10-01', '2026-10-31', '2026-11-01', '2026-11-14', '2026-11-26'),
    currency: fc.constantFrom('USD', 'USD', 'USD', 'USD', 'CAD', 'EUR'),
    payee: fc.constantFrom('Pat Lee', 'Corner Shop', 'Northwind'),
    categoryId: fc.oneof(category, fc.constant('pay' as const)),
    doubt: fc.constantFrom(undefined, undefined, 'always' as const, 'if_large' as const),
    pending: sometimes(fc.constant(true as const)),
    excludedFromRate: sometimes(fc.constant(true as const)),
    monthShift: sometimes(fc.constantFrom(-1 as const, 1 as const)),
    contextId: sometimes(context),
    reason: fc.constantFrom('merchant' as const, 'own_savings' as const, 'borrowing' as const),
    size,
    isReversed: sometimes(fc.constant(true)),
    isNameless: sometimes(fc.constant(true)),
    split: sometimes(fc.tuple(category, category, size)),
    allocations: sometimes(fc.array(fc.record({ contextId: context, amountCents: size }), { maxLength: 3 })),
  })
  .map(({ size, isReversed, isNameless, split, ...fields }) => {
    const amountCents = (kindOf(fields.categoryId) === 'income') === !isReversed ? -size : size;
    const splits = split && [
      { categoryId: split[0], amountCents: split[2] },
      { categoryId: split[1], amountCents: amountCents - split[2] },
    ];
    return aTransaction({ ...fields, amountCents, splits, ...(isNameless && { payeeKey: undefined }) });
  });
const rows = fc.array(row, { maxLength: 40, size: 'max' });

function forAnyLedger(holds: (ledger: ReturnType<typeof aLedger>, transactions: Transaction[]) => void) {
  fc.assert(
    fc.property(rows, (transactions) => holds(aLedger({ accounts, transactions }), transactions)),
    RUNS,
  );
}

describe('for any ledger', () => {
  it('income, spending and not counted partition the month, to the cent', () => {
    forAnyLedger((ledger) => {
      const { incomeCents, spendingCents, notCounted } = explain(ledger, MONTH, { today });
      const uncountedIn = (currency: string) =>
        sumOf(notCounted, (total) =>
          total.currency === currency ? total.cents * (total.direction === 'out' ? 1 : -1) : 0,
        );
      const all = ledger.month(MONTH);
      expect(spendingCents - incomeCents + uncountedIn('USD')).toBe(
        sumOf(all, (t) => convert(t.amountCents, t.currency, 'USD', t.date, ledger.rates) ?? 0),
      );
      expect(uncountedIn('EUR')).toBe(sumOf(all, (t) => (t.currency === 'EUR' ? t.amountCents : 0)));
    });
  });

  it('split lines sum to the converted total', () => {
    forAnyLedger((ledger, transactions) => {
      for (const t of transactions) {
        expect(sumOf(linesOf(t, basisOf(ledger)), (line) => line.homeCents ?? 0)).toBe(
          convert(t.amountCents, t.currency, 'USD', t.date, ledger.rates) ?? 0,
        );
      }
    });
  });

  it('the three contexts add up to the whole in every category', () => {
    forAnyLedger((ledger) => {
      for (const id of CATEGORY_IDS) {
        expect(sumOf(CONTEXT_IDS, (some) => monthTotals(ledger, MONTH, some).byCategory[id])).toBe(
          monthTotals(ledger, MONTH).byCategory[id],
        );
      }
    });
  });

  it('a transfer pair, a pending row or an excluded row never moves the rate', () => {
    fc.assert(
      fc.property(rows, row, size, (transactions, extra, cents) => {
        const ledger = aLedger({ accounts, transactions });
        const before = monthTotals(ledger, MONTH);
        const side = { categoryId: 'transfer', reason: 'pair' } as const;
        const added = [
          aTransaction({ ...side, id: 'out', twinId: 'in', amountCents: cents }),
          aTransaction({ ...side, id: 'in', twinId: 'out', amountCents: -cents, accountId: 'savings' }),
          { ...extra, id: 'pending', pending: true as const },
          { ...extra, id: 'excluded', excludedFromRate: true as const },
        ];
        ledger.apply(added.map((t) => put('transaction', t)));
        expect(monthTotals(ledger, MONTH)).toEqual(before);
      }),
      RUNS,
    );
  });

  it('neither the order of arrival nor the time zone changes the explanation', () => {
    forAnyLedger((ledger, transactions) => {
      const other = aLedger({
        profile: { timeZone: 'Pacific/Kiritimati' },
        accounts: accounts.toReversed(),
        transactions: transactions.toReversed(),
      });
      const withoutNotes = (some: typeof ledger) => ({ ...explain(some, MONTH, { today }), notes: [] });
      expect(withoutNotes(other)).toEqual(withoutNotes(ledger));
    });
  });

  it('a period’s sums are its months’ sums', () => {
    forAnyLedger((ledger) => {
      const whole = explain(ledger, PERIOD, { today });
      const months = monthsOf(PERIOD).map((month) => explain(ledger, month, { today }));
      expect(whole.incomeCents).toBe(sumOf(months, ({ incomeCents }) => incomeCents));
      expect(whole.spendingCents).toBe(sumOf(months, ({ spendingCents }) => spendingCents));
      expect(whole.trend.map(({ keptCents }) => keptCents)).toEqual(months.map(({ keptCents }) => keptCents));
    });
  });

  it('the parts of “Where it is now” sum to Kept, and each equals its rows', () => {
    forAnyLedger((ledger) => {
      const side = { categoryId: 'transfer', reason: 'pair' } as const;
      ledger.apply(
        [
          aTransaction({ ...side, id: 'out', twinId: 'in', date: '2026-10-31', amountCents: 700 }),
          aTransaction({ ...side, id: 'in', twinId: 'out', amountCents: -700, accountId: 'savings' }),
        ].map((t) => put('transaction', t)),
      );
      for (const [period, context] of [[MONTH], ['2026-10'], [PERIOD], [MONTH, 'joint']] as const) {
        const parts = keptGroups(ledger, period, context);
        expect(sumOf(parts, ({ cents }) => cents)).toBe(
          explain(ledger, period, { today, context }).keptCents,
        );
        for (const { figure, cents } of parts)
          expect(figureOf(ledger, period, figure, context)?.totalCents).toBe(cents);
      }
    });
  });

  it('the causes in dollars sum to the difference in Kept, and each equals its rows', () => {
    let compared = 0;
    forAnyLedger((ledger) => {
      const { differences = [], keptDifferenceCents = 0 } =
        explain(ledger, MONTH, { today }).comparison ?? {};
      expect(sumOf(differences, ({ keptCents }) => keptCents)).toBe(keptDifferenceCents);
      for (const { figure, differenceCents } of differences.filter((some) => some.figure)) {
        const { totalCents, before } = figureOf(ledger, MONTH, figure!)!;
        expect(totalCents - before!.totalCents).toBe(differenceCents);
        compared += 1;
      }
    });
    expect(compared).toBeGreaterThan(100);
  });

  it('the causes sum to the change shown', () => {
    forAnyLedger((ledger) => {
      const { causes, change } = explain(ledger, MONTH, { today });
      expect(sumOf(causes, ({ points }) => Math.round(points * 10))).toBe(Math.round((change ?? 0) * 10));
    });
  });

  it('a question’s rate is the rate shown after that answer, and undoing it brings the question back', () => {
    let answered = 0;
    forAnyLedger((ledger) => {
      for (const view of [{ today }, { today, context: 'personal' as const }]) {
        const before = explain(ledger, MONTH, view);
        for (const { transactionId: id, answers, figure } of before.checks) {
          const asked = figureOf(ledger, MONTH, figure, view.context)!.lines.map((l) => l.transaction.id);
          for (const { categoryId, rate } of answers) {
            applyEdit(ledger, 'editTransaction', { id, categoryId });
            const after = explain(ledger, MONTH, view);
            expect(after.rate).toBe(rate);
            expect(after.checks.filter((check) => asked.includes(check.transactionId))).toEqual([]);
            applyEdit(ledger, 'editTransaction', { id, categoryId: null });
            expect(explain(ledger, MONTH, view).checks).toEqual(before.checks);
            answered += 1;
          }
        }
      }
    });
    expect(answered).toBeGreaterThan(100);
  });

  it('every figure equals the lines that it opens', () => {
    forAnyLedger((ledger) => {
      for (const some of [undefined, 'joint' as const]) {
        const shown = explain(ledger, MONTH, { today, context: some });
        const opened = (key: string) => figureOf(ledger, MONTH, key, some)!;
        expect(opened('income').totalCents).toBe(shown.incomeCents);
        expect(opened('spending').totalCents).toBe(shown.spendingCents);
        for (const { figure, cents } of [...shown.spending, ...shown.income, ...shown.notCounted]) {
          expect(opened(figure).totalCents).toBe(cents);
        }
        for (const { figure, totalCents } of shown.checks) expect(opened(figure).totalCents).toBe(totalCents);
        for (const { figure, differenceCents } of shown.causes) {
          if (figure)
            expect(opened(figure).totalCents - opened(figure).before!.totalCents).toBe(differenceCents);
        }
        expect(opened('income').lines.length + opened('spending').lines.length).toBe(
          monthLines(ledger, MONTH, some).filter((line) => !line.notCounted).length,
        );
      }
    });
  });
});
