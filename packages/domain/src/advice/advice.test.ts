import { describe, expect, it } from 'vitest';
import { addDays } from '../common/calendar';
import type { CategoryId } from '../transactions/categories';
import { put, type Change } from '../ledger/change';
import type { Ledger } from '../ledger/ledger';
import { ADVICE_KINDS, type AdviceCard, type AdviceKind } from '../records/advice';
import type { Transaction } from '../records/transaction';
import { aLedger, anAccount, applyEdit, aTransaction } from '../testing/builders';
import { adviceFor, cardOf, tells } from './card';
import { isFaithful } from './rewording';

const today = '2026-11-27';
const spend = (date: string, dollars: number, categoryId: CategoryId, fields: Partial<Transaction> = {}) =>
  aTransaction({
    date: `2026-${date}`,
    amountCents: dollars * 100,
    categoryId,
    payee: categoryId,
    ...fields,
  });

const household = () => [
  ...['08', '09', '10', '11'].flatMap((month) => [
    spend(`${month}-15`, -5000, 'pay', { reason: 'pay' }),
    spend(`${month}-05`, month === '10' ? 1750 : 2750, 'housing'),
    spend(`${month}-16`, 300, 'bills'),
  ]),
  ...[spend('10-10', 280, 'dining'), spend('11-18', 410, 'dining')],
  ...[spend('10-10', 400, 'groceries'), spend('11-18', 310, 'groceries')],
  ...Array.from({ length: 10 }, () => spend('11-20', 5, 'coffee')),
  spend('11-21', 35, 'other', { reason: 'fee' }),
  spend('11-22', 700, 'transport', { payee: 'Main Street Garage' }),
];

const goal = put('goal', {
  id: 'fund',
  name: 'Emergency fund',
  currency: 'USD',
  targetCents: 2_950_000,
  startingCents: 620_000,
  priority: 1,
  archived: false,
  congratulated: false,
  createdAt: 0,
});

const pastCard = (date: string, kind: AdviceKind, feedback: AdviceCard['feedback'] = 'none'): Change =>
  put('advice', { id: date, date, kind, feedback, locale: 'en', title: '', body: '' });

function cardOn(ledger: Ledger, day = today) {
  const advice = adviceFor(ledger, day);
  return advice && cardOf(ledger, day, advice);
}

describe('a card', () => {
  it.each<[AdviceKind, string]>([
    [
      'easiest_lever',
      'Dining is your easiest lever: $410 in the last 30 days. Spending $100 less would add 2.0 points.',
    ],
    [
      'category_up',
      'Dining went up: $410 in the last 30 days, $130 more than in the 30 days before. Undoing the rise would add 2.6 points.',
    ],
    [
      'category_down',
      'Groceries came down: $310 in the last 30 days, $90 less than in the 30 days before. That added 1.8 points.',
    ],
    [
      'large_purchase',
      'One large purchase: You paid Main Street Garage $700 on November 22. In a usual month, that is 14.0 points.',
    ],
    [
      'small_purchases',
      'Small purchases add up: 10 extras under $15 came to $50 in the last 30 days. Skipping half would add 0.5 points.',
    ],
    ['fees', 'Fees and interest: They cost you $35 in the last 30 days. Avoiding them would add 0.7 points.'],
    [
      'best_month',
      'Your best month of the last 3: You kept 45.4% in October, 6.4 points more than in your next best.',
    ],
    [
      'goal_sooner',
      'Reach “Emergency fund” sooner: At the $2,057 that you keep a month, it is 12 months away. Spending $100 less on Dining makes it 11.',
    ],
  ])('of kind %s states its figures', (kind, text) => {
    const card = cardOn(aLedger({ transactions: household(), more: [goal, pastCard(today, kind)] }));
    expect(`${card?.title}: ${card?.body}`.replaceAll('\u00a0', ' ')).toBe(text);
  });

  it.each(ADVICE_KINDS)(
    'of kind %s fits the dashboard in both languages, and never names housing',
    (kind) => {
      for (const locale of ['en', 'fr-CA'] as const) {
        const ledger = aLedger({
          profile: { locale },
          transactions: household(),
          more: [goal, pastCard(today, kind)],
        });
        const advice = adviceFor(ledger, today)!;
        expect(advice.kind).toBe(kind);
        expect(isFaithful(advice.body, advice.body)).toBe(true);
        expect(advice.title + advice.body).not.toMatch(/housing|logement|garage|emergency/i);
      }
    },
  );

  it('is absent when there is nothing to say', () => {
    expect(cardOn(aLedger())).toBeUndefined();
    expect(cardOn(aLedger({ transactions: [spend('11-05', 1750, 'housing')] }))).toBeUndefined();
  });

  it('measures points against a usual month, though the 30 days miss a payday', () => {
    const transactions = household().filter(
      ({ date, categoryId }) => categoryId !== 'pay' || date < '2026-11',
    );
    const card = cardOn(aLedger({ transactions, more: [pastCard(today, 'easiest_lever')] }));
    expect(card?.body).toMatch(/\$100 less would add 2\.0\spoints/);
  });

  it('measures a large purchase in a whole month against that month, as its explanation does', () => {
    const transactions = [...household(), spend('11-25', -2000, 'other_income')];
    const accounts = [anAccount({ coverage: [{ from: '2026-08-01', to: '2026-12-05' }] })];
    expect(cardOn(aLedger({ accounts, transactions }), '2026-12-05')?.body).toMatch(
      /That took 10\.0\spoints off November’s rate\.$/,
    );
  });

  it('takes a refund for no change of habit', () => {
    const shopping = [spend('10-25', 190, 'shopping'), spend('11-04', -190, 'shopping')];
    const transactions = [...household(), ...shopping, spend('11-26', 195, 'shopping')];
    expect(cardOn(aLedger({ transactions, more: [pastCard(today, 'category_down')] }))).toMatchObject({
      title: 'Groceries came down',
    });
  });

  it.each<AdviceKind>(['easiest_lever', 'category_up'])(
    'of kind %s takes a one-off purchase for no habit, split or not',
    (kind) => {
      const lines = [
        { categoryId: 'shopping', amountCents: 75_000 },
        { categoryId: 'other', amountCents: 15_000 },
      ] as const;
      for (const splits of [undefined, [...lines]]) {
        const transactions = [...household(), spend('11-14', 900, 'shopping', { splits })];
        const card = cardOn(aLedger({ transactions, more: [pastCard(today, kind)] }));
        expect(card).toMatchObject({ kind, metricRef: 'dining' });
      }
    },
  );

  it('sizes a lever by its everyday spending, and says so', () => {
    const transactions = [...household(), spend('11-14', 2000, 'dining', { payee: 'Wedding Hall' })];
    expect(cardOn(aLedger({ transactions, more: [pastCard(today, 'easiest_lever')] }))?.body).toMatch(
      /^\$410 in the last 30 days, one-offs aside\. Spending \$100 less/,
    );
  });

  it('says by how much spending passed income', () => {
    const transactions = [...household(), spend('11-14', 1000, 'health')];
    expect(cardOn(aLedger({ transactions, more: [pastCard(today, 'recent_rate')] }))?.body).toMatch(
      /^You spent \$555 more than your income in the last 30 days\./,
    );
  });

  it('gives no points without income', () => {
    expect(cardOn(aLedger({ transactions: [spend('11-05', 90, 'dining')] }))?.body).toBe(
      '$90 in the last 30 days, after nothing in the 30 days before.',
    );
  });

  it.each([
    ['en', '10-10', 'Nothing in the last 30 days, after $90 in the 30 days before.'],
    ['fr-CA', '10-10', 'Aucune dépense ces 30 derniers jours, contre 90 $ les 30 jours précédents.'],
    ['fr-CA', '11-10', '90 $ ces 30 derniers jours, contre rien les 30 jours précédents.'],
  ] as const)('states an amount once when the other period had none (%s, %s)', (locale, date, body) => {
    const card = cardOn(aLedger({ profile: { locale }, transactions: [spend(date, 90, 'dining')] }));
    expect(card?.body.replaceAll('\u00a0', ' ')).toBe(body);
  });

  it('speaks of the last days with data when statements are behind, and compares only whole periods', () => {
    const accounts = [anAccount({ coverage: [{ from: '2026-11-01', to: '2026-11-30' }] })];
    const more = [pastCard('2026-12-20', 'category_up'), pastCard('2026-12-19', 'large_purchase')];
    const card = cardOn(aLedger({ accounts, transactions: household(), more }), '2026-12-20');
    expect(card?.body).toMatch(/^\$410 in November\./);
  });

  it('follows the language and the home currency, and keeps its kind and feedback', () => {
    const ledger = aLedger({
      transactions: household(),
      more: [pastCard(today, 'easiest_lever', 'helpful')],
    });
    const english = cardOn(ledger)!;
    expect(tells(english, adviceFor(ledger, today)!)).toBe(true);
    applyEdit(ledger, 'editProfile', { locale: 'fr-CA', homeCurrency: 'CAD' });
    expect(tells(english, adviceFor(ledger, today)!)).toBe(false);
    expect(cardOn(ledger)).toMatchObject({
      locale: 'fr-CA',
      feedback: 'helpful',
      body: expect.stringMatching(/^572\s\$/),
    });
  });
});

describe('from day to day', () => {
  it('starts with the largest effect and repeats no kind within a week', () => {
    const ledger = aLedger({
      transactions: household(),
      accounts: [anAccount({ coverage: [{ from: '2026-01-01', to: '2026-12-31' }] })],
    });
    const kinds = Array.from({ length: 8 }, (_, index) => {
      const card = cardOn(ledger, addDays('2026-11-23', index))!;
      ledger.apply([put('advice', card)]);
      return card.kind;
    });
    expect(kinds[0]).toBe('large_purchase');
    expect(new Set(kinds.slice(0, 7)).size).toBe(7);
    expect(kinds[7]).toBe('large_purchase');
  });

  it('lets a dismissed kind rest longer', () => {
    const after = (feedback: AdviceCard['feedback']) =>
      cardOn(
        aLedger({ transactions: household(), more: [pastCard('2026-11-10', 'large_purchase', feedback)] }),
      )?.kind;
    expect(after('none')).toBe('large_purchase');
    expect(after('dismissed')).toBe('best_month');
  });
});

describe('a rewording', () => {
  const original = '$1,410 in the last 30 days. Spending $100 less would add 2.0 points.';
  it.each([
    ['You spent $1,410 in 30 days; $100 less adds 2.0 points.', true],
    ['You spent $1,400 in 30 days; $100 less adds 2.0 points.', false],
    ['You spent $100 in 30 days; $1,410 less adds 2.0 points.', false],
    ['You spent $1,410 in 30 days; $100 less adds 2.0%.', false],
    ['You spent $1,410 in 30 days; $100 less adds 2.0 points, $1,200 a year.', false],
    ['You spent $1,410 in 30 days; $100 less adds 2.0 points, a thousand a year.', false],
    ['You spent $1,410 in 30 days; $100 less on rent adds 2.0 points.', false],
    ['You spent a lot.', false],
  ])('%s', (body, isKept) => {
    expect(isFaithful(original, body)).toBe(isKept);
  });
});
