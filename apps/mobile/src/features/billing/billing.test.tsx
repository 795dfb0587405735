import { put } from '@savings-rate/domain/ledger/change';
import { refusal } from '@savings-rate/domain/common/refusal';
import { TEST_NOW } from '@savings-rate/domain/testing/builders';
import { act, screen } from '@testing-library/react-native';
import { press } from '../../testing/acts';
import { renderApp } from '../../testing/render';

const profile = { trialEndsAt: TEST_NOW - 1 };
const subscription = (status) =>
  put('subscription', { id: 'own', status, plan: 'pro', periodEnd: Date.UTC(2026, 11, 20, 17) });

test('a locked control leads to the paywall, whose checkout needs a connection and can be declined', async () => {
  const server = await renderApp({ path: 'settings', profile });
  server.on('POST /billing/checkout', () => ({ id: 'c1', takesPayment: false }));
  server.on('POST /billing/checkout/c1', () => {
    throw refusal('payment_declined', 'The payment was declined.', '', 402);
  });
  await press(/Alerts/);
  server.reachable = false;
  await press('Get Pro');
  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();

  server.reachable = true;
  await press('Get Pro');
  expect(await screen.findByText('No payment is taken')).toBeOnTheScreen();
  await press('Confirm');
  expect(await screen.findByText('The payment was declined.')).toBeOnTheScreen();
  server.on('POST /billing/checkout/c1', () => server.change([subscription('active')]));
  await press('Confirm');
  expect(await screen.findByRole('button', { name: /Manage subscription/ })).toHaveTextContent(
    /subscriptionPro\W/,
  );
});

test.each([
  ['active', /Renews on December 20/, 'Cancel subscription'],
  ['canceled', /^Pro stays on until December 20/, 'Keep Pro'],
  ['past_due', /payment was declined/, 'Keep Pro'],
  ['none', /Pro access has ended/, 'Get Pro'],
])('a subscription that is %s says so and offers the next step', async (status, text, name) => {
  await renderApp({ path: 'settings/subscription', profile, more: [subscription(status)] });
  expect(await screen.findByText(text)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('a checkout that ends after the paywall was left stays where the user is', async () => {
  const server = await renderApp({ path: 'settings', profile });
  let pay;
  server.on('POST /billing/checkout', () => ({ id: 'c1', takesPayment: false }));
  server.on('POST /billing/checkout/c1', () => new Promise((resolve) => (pay = resolve)));
  await press(/Alerts/);
  await press('Get Pro');
  await press('Confirm');
  // As a browser's Back would, from under the sheet.
  await press('Back');
  await act(async () => pay({}));
  await screen.findByText('You have Pro.');
  expect(screen.getByRole('button', { name: /Manage subscription/ })).toBeOnTheScreen();
});
