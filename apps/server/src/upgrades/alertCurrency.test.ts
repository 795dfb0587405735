import { put } from '@savings-rate/domain/ledger/change';
import { Draft } from '@savings-rate/domain/ledger/draft';
import { aLedger } from '@savings-rate/domain/testing/builders';
import { expect, test } from 'vitest';
import { fixAlertCurrency } from './alertCurrency';

test('an amount rule takes the home currency as its own', () => {
  const rule = { id: 'amount_over', thresholdCents: 50_000, channels: ['email'] };
  const draft = new Draft(aLedger({ profile: { homeCurrency: 'CAD' }, more: [put('alertRule', rule)] }));
  fixAlertCurrency(undefined, { draft });
  expect(draft.all('alertRule')).toEqual([{ ...rule, currency: 'CAD' }]);
});
