import { put } from '@savings-rate/domain/ledger/change';
import type { RecurringCharge } from '@savings-rate/domain/records/alerts';
import { TEST_NOW } from '@savings-rate/domain/testing/builders';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp, settle } from '../../testing/render';

const charge = (fields: Partial<RecurringCharge> = {}) =>
  put('recurringCharge', {
    id: 'r',
    payeeKey: 'netflix',
    payee: 'Netflix',
    cadence: 'monthly',
    averageCents: 1599,
    currency: 'USD',
    lastDate: '2026-11-14',
    lastTransactionId: 't',
    nextExpected: '2026-12-14',
    status: 'detected',
    ...fields,
  });

test('a subscription can be ignored and restored', async () => {
  const server = await renderApp({ path: 'subscriptions', more: [charge()] });
  fireEvent.press(await screen.findByLabelText('Ignore Netflix, $15.99'));
  await settle();
  expect(server.ledger.get('recurringCharge', 'r')?.status).toBe('ignored');
  fireEvent.press(screen.getByLabelText('Restore Netflix, $15.99'));
  expect(await screen.findByText('To review')).toBeTruthy();
});

test('one that ended long ago is not shown as coming', async () => {
  await renderApp({ path: 'subscriptions', more: [charge({ nextExpected: '2026-04-14' })] });
  expect(await screen.findByText('No recent charge')).toBeTruthy();
  expect(screen.queryByText(/Next on/)).toBeNull();
});

test('a Standard user who opens its address is offered Pro', async () => {
  await renderApp({ path: 'subscriptions', profile: { trialEndsAt: TEST_NOW - 1 }, more: [charge()] });
  expect(await screen.findByText('See plans')).toBeTruthy();
  expect(screen.queryByText('Netflix')).toBeNull();
});
