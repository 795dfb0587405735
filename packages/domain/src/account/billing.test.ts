import { expect, test } from 'vitest';
import { GRACE_MS, managed, subscribed, subscriptionAt } from './billing';
import { put } from '../ledger/change';
import type { Subscription } from '../records/user';
import { aLedger, TEST_NOW } from '../testing/builders';
import { TRIAL_MS } from './tiers';

const at = (day: string) => Date.parse(`${day}T12:00Z`);
const holding = (subscription: Subscription) => aLedger({ more: [put('subscription', subscription)] });
const subscribedOn = (day: string) => subscribed(subscriptionAt(aLedger(), at(day)), at(day));

test('subscribing during the trial loses none of it', () => {
  const { startedAt, periodEnd } = subscribed(subscriptionAt(aLedger(), TEST_NOW), TEST_NOW);
  expect([startedAt, periodEnd]).toEqual([TEST_NOW + TRIAL_MS, Date.UTC(2027, 0, 11, 17)]);
});

test('renewals keep their day through a short month, however late they are looked at', () => {
  const first = subscribedOn('2027-01-31');
  expect(first.periodEnd).toBe(at('2027-02-28'));
  const second = subscriptionAt(holding(first), first.periodEnd);
  expect(second.periodEnd).toBe(at('2027-03-31'));
  expect(subscriptionAt(holding(second), at('2029-04-10')).periodEnd).toBe(at('2029-04-30'));
});

test('an unpaid renewal keeps Pro for the days of grace only', () => {
  const ledger = holding({ ...subscribedOn('2027-01-10'), renewalDeclined: true });
  const pastDue = subscriptionAt(ledger, at('2027-02-10') + GRACE_MS - 1);
  expect(pastDue).toMatchObject({ status: 'past_due', plan: 'pro' });
  expect(subscriptionAt(ledger, at('2027-02-10') + GRACE_MS)).toMatchObject({
    status: 'none',
    plan: 'standard',
  });
  expect([managed(pastDue, 'resume').status, managed(pastDue, 'cancel').status]).toEqual([
    'past_due',
    'none',
  ]);
});
