import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../common/calendar';
import { applyAfterChange } from '../ledger/afterChange';
import { Draft } from '../ledger/draft';
import { changesOfEdit, type Edit } from '../edits/edits';
import type { Ledger } from '../ledger/ledger';
import type { Transaction } from '../records/transaction';
import { reviseRow } from '../transactions/revision';
import { aLedger, applyEdit, aTransaction, TEST_NOW } from '../testing/builders';
import { contributionsTo, goalsByPriority, openGoals } from './progress';

const TRIP = { id: 'trip', name: 'Trip', targetCents: 100_000, startingCents: 90_000 };
const AFTER_TRIAL = TEST_NOW + 15 * DAY_MS;

function withTrip(transactions: Transaction[] = []): Ledger {
  const ledger = aLedger({ transactions });
  applyEdit(ledger, 'createGoal', { ...TRIP, targetDate: '2026-12-01' });
  return ledger;
}

let claimCount = 0;
const trip = (ledger: Ledger) => goalsByPriority(ledger).find(({ goal }) => goal.id === 'trip');
const refused = (code: string) => expect.objectContaining({ code });

/** The names of the goals whose congratulation a device gets by claiming it after the edit. */
function celebrated(ledger: Ledger, edit: Edit): string[] {
  ledger.apply(changesOfEdit(ledger, edit, TEST_NOW));
  const claim = `claim${(claimCount += 1)}`;
  applyEdit(ledger, 'claimCongratulation', { id: 'trip', claim });
  return ledger
    .all('goal')
    .filter(({ celebratedBy }) => celebratedBy === claim)
    .map(({ name }) => name);
}

const contribution = (id: string, amountCents: number): Edit => ({
  name: 'addContribution',
  input: { id, goalId: 'trip', amountCents },
});

const editTrip = (fields: object): Edit => ({ name: 'editGoal', input: { id: 'trip', ...fields } });

describe('limits', () => {
  test.each([
    [{ name: '  ' }, 'goal_name_missing'],
    [{ name: 'x'.repeat(61) }, 'goal_name_too_long'],
    [{ targetCents: 0 }, 'amount_not_positive'],
    [{ targetCents: 1_000_000_001 }, 'amount_too_large'],
    [{ targetCents: 10.5 }, 'invalid_input'],
    [{ startingCents: -1 }, 'amount_negative'],
    [{ targetDate: '2026-11-27' }, 'goal_date_passed'],
    [{ targetDate: '2027-02-30' }, 'invalid_input'],
  ])('%j is refused when creating and when editing', (fields, code) => {
    expect(() => applyEdit(aLedger(), 'createGoal', { ...TRIP, ...fields })).toThrow(refused(code));
    expect(() => applyEdit(withTrip(), 'editGoal', { id: 'trip', ...fields })).toThrow(refused(code));
  });

  test('the limits themselves are allowed, an emoji counting as one character', () => {
    const ledger = aLedger();
    const fields = { name: '🏠'.repeat(60), targetCents: 1_000_000_000, targetDate: '2026-11-28' };
    applyEdit(ledger, 'createGoal', { id: 'trip', ...fields });
    expect(trip(ledger)).toMatchObject({ goal: { ...fields, priority: 2 }, savedCents: 0 });
  });

  test('a goal whose date has passed can be renamed, and lose its date', () => {
    const ledger = withTrip();
    applyEdit(ledger, 'editGoal', { id: 'trip', name: ' Lisbon ' }, AFTER_TRIAL);
    expect(trip(ledger)?.goal).toMatchObject({ ...TRIP, name: 'Lisbon', targetDate: '2026-12-01' });
    applyEdit(ledger, 'editGoal', { id: 'trip', targetDate: null }, AFTER_TRIAL);
    expect(trip(ledger)?.goal.targetDate).toBeUndefined();
  });

  test('a date chosen offline holds when the edit arrives after it', () => {
    const ledger = aLedger();
    const madeOn = '2026-11-27';
    applyEdit(ledger, 'createGoal', { ...TRIP, targetDate: '2026-11-28', madeOn }, AFTER_TRIAL);
    applyEdit(ledger, 'editGoal', { id: 'trip', targetDate: '2026-11-29', madeOn }, AFTER_TRIAL);
    expect(trip(ledger)?.goal.targetDate).toBe('2026-11-29');
    expect(trip(ledger)?.goal).not.toHaveProperty('madeOn');
    expect(() => applyEdit(ledger, 'editGoal', { id: 'trip', targetDate: madeOn, madeOn })).toThrow(
      refused('goal_date_passed'),
    );
  });

  test('a contribution is more than 0 and not dated ahead', () => {
    const input = { id: 'c1', goalId: 'trip', amountCents: 100, date: '2026-11-28' };
    expect(() => applyEdit(withTrip(), 'addContribution', input)).toThrow(refused('date_ahead'));
    expect(() => celebrated(withTrip(), contribution('c1', -5))).toThrow(refused('amount_not_positive'));
  });

  test('an id that is taken overwrites nothing', () => {
    const ledger = withTrip();
    expect(() => applyEdit(ledger, 'createGoal', TRIP)).toThrow(refused('already_exists'));
    celebrated(ledger, contribution('c1', 100));
    expect(() => celebrated(ledger, contribution('c1', 200))).toThrow(refused('already_exists'));
  });
});

test('goals are sorted by priority, then date, with reached ones last and archived ones left out', () => {
  const ledger = withTrip();
  applyEdit(ledger, 'createGoal', { ...TRIP, id: 'low', priority: 3 });
  applyEdit(ledger, 'createGoal', { ...TRIP, id: 'dateless' });
  applyEdit(ledger, 'createGoal', { ...TRIP, id: 'high', priority: 1 });
  applyEdit(ledger, 'createGoal', { ...TRIP, id: 'old', priority: 1 });
  applyEdit(ledger, 'editGoal', { id: 'old', archived: true });
  applyEdit(ledger, 'createGoal', { ...TRIP, id: 'reached', priority: 1, startingCents: 100_000 });
  expect(openGoals(ledger).map(({ goal }) => goal.id)).toEqual([
    'high',
    'trip',
    'dateless',
    'low',
    'reached',
  ]);
});

describe('reaching a goal', () => {
  test('is celebrated by the edit that first reaches it, and by no other', () => {
    const ledger = withTrip();
    expect(celebrated(ledger, contribution('c1', 9999))).toEqual([]);
    expect(celebrated(ledger, contribution('c2', 1))).toEqual(['Trip']);
    expect(trip(ledger)).toMatchObject({ status: 'reached', savedCents: 100_000, share: 1 });
    expect(celebrated(ledger, { name: 'editGoal', input: { id: 'trip', name: 'Lisbon' } })).toEqual([]);
    expect(celebrated(ledger, contribution('c3', 50_000))).toEqual([]);
  });

  test.each<[string, Edit, Edit]>([
    ['contribution', contribution('typo', 100_000), { name: 'removeContribution', input: { id: 'typo' } }],
    ['target', editTrip({ targetCents: 1000 }), editTrip({ targetCents: 100_000 })],
  ])('is celebrated again after a mistyped %s is corrected', (_, typo, correction) => {
    const ledger = withTrip();
    const edits = [typo, correction, contribution('c1', 10_000)];
    expect(edits.map((edit) => celebrated(ledger, edit))).toEqual([['Trip'], [], ['Trip']]);
  });

  test('is not celebrated again after a withdrawal', () => {
    const ledger = withTrip([aTransaction({ id: 'out', amountCents: -5000, categoryId: 'transfer' })]);
    celebrated(ledger, contribution('c1', 10_000));
    applyEdit(ledger, 'editTransactions', { ids: ['out'], goalId: 'trip' });
    expect(trip(ledger)).toMatchObject({ status: 'active', savedCents: 95_000 });
    expect(celebrated(ledger, contribution('c2', 5000))).toEqual([]);
  });

  test('can come from lowering the target', () => {
    const edit: Edit = { name: 'editGoal', input: { id: 'trip', targetCents: 90_000 } };
    expect(celebrated(withTrip(), edit)).toEqual(['Trip']);
  });
});

describe('an allocation', () => {
  function change(ledger: Ledger, edit: (row: Transaction) => Transaction | null): void {
    const draft = new Draft(ledger);
    const row = edit(ledger.require('transaction', 't'));
    if (row) draft.put('transaction', row);
    else draft.remove('transaction', 't');
    applyAfterChange(draft);
    ledger.apply(draft.changes());
  }

  function allocated(fields: Partial<Transaction> = {}): Ledger {
    const ledger = withTrip([aTransaction({ id: 't', amountCents: 20_000, ...fields })]);
    const allocations = [
      { contextId: 'joint' as const, amountCents: 3000 },
      { goalId: 'trip', amountCents: 12_000 },
    ];
    change(ledger, (row) => ({ ...row, allocations }));
    return ledger;
  }

  test('is a contribution on the transaction’s date, and can reach the goal', () => {
    const ledger = allocated();
    expect(contributionsTo(ledger, 'trip')).toMatchObject([
      { amountCents: 12_000, date: '2026-11-10', transactionId: 't' },
    ]);
    expect(trip(ledger)?.goal.congratulated).toBe(true);
  });

  test('converts to the goal’s currency at that date, whatever the home currency becomes', () => {
    const ledger = allocated({ currency: 'CAD' });
    applyEdit(ledger, 'editProfile', { homeCurrency: 'CAD' });
    expect(trip(ledger)).toMatchObject({ goal: { currency: 'USD' }, savedCents: 90_000 + 8596 });
  });

  test('follows the bank’s revision, and goes with its transaction', () => {
    const ledger = allocated();
    change(ledger, (row) => reviseRow(row, { ...row, date: '2026-11-12', amountCents: 8000 }));
    expect(contributionsTo(ledger, 'trip')).toMatchObject([{ amountCents: 8000, date: '2026-11-12' }]);
    change(ledger, () => null);
    expect(ledger.count('contribution')).toBe(0);
  });

  test('takes its contribution when it goes', () => {
    const ledger = allocated();
    change(ledger, (row) => ({ ...row, allocations: undefined }));
    expect(ledger.count('contribution')).toBe(0);
  });

  test('goes with its contribution, which needs Pro', () => {
    const ledger = allocated();
    const input = { id: contributionsTo(ledger, 'trip')[0]!.id };
    expect(() => applyEdit(ledger, 'removeContribution', input, AFTER_TRIAL)).toThrow(
      refused('pro_required'),
    );
    applyEdit(ledger, 'removeContribution', input);
    expect(ledger.require('transaction', 't').allocations).toEqual([
      { contextId: 'joint', amountCents: 3000 },
    ]);
    expect(ledger.count('contribution')).toBe(0);
  });

  test('goes with its goal on any tier, as do the other contributions', () => {
    const ledger = allocated();
    celebrated(ledger, contribution('c1', 100));
    applyEdit(ledger, 'deleteGoal', { id: 'trip' }, AFTER_TRIAL);
    expect([ledger.count('goal'), ledger.count('contribution')]).toEqual([0, 0]);
    expect(ledger.require('transaction', 't').allocations).toEqual([
      { contextId: 'joint', amountCents: 3000 },
    ]);
  });
});
