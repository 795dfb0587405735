import { put } from '@savings-rate/domain/ledger/change';
import { refusal } from '@savings-rate/domain/common/refusal';
import { TEST_NOW } from '@savings-rate/domain/testing/builders';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { press, type } from '../../testing/acts';
import { renderApp, settle } from '../../testing/render';

const more = [put('alertRule', { id: 'new_subscription', channels: ['push'] })];

test('a rule is set offline, while verifying a phone needs a connection', async () => {
  const server = await renderApp({ path: 'settings/alerts' });
  server.reachable = false;
  await press(/Large transactions/, 'switch');
  await type('Tell me about transactions over', '1 234,56');
  await press('Save');
  await press('E-mail', 'checkbox');
  await press('Text', 'checkbox');
  await type('Phone number', '514 555 0123');
  await press('Send a code');
  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();

  server.reachable = true;
  await settle();
  expect(server.ledger.all('alertRule')).toEqual([
    { id: 'amount_over', thresholdCents: 123_456, currency: 'USD', channels: ['push', 'email'] },
  ]);
});

test('a user who wants push has the device registered', async () => {
  const server = await renderApp({ more });
  expect(server.calls).toContainEqual({ route: 'POST /devices', body: { platform: Platform.OS } });
});

test('without Pro, rules are shown as paused and lead to the paywall', async () => {
  const server = await renderApp({ path: 'settings', profile: { trialEndsAt: TEST_NOW - 1 }, more });
  await press(/Paused/);
  await press(/Subscriptions/, 'switch');
  expect(await screen.findByText('Standard and Pro')).toBeOnTheScreen();
  await settle();
  expect(server.appliedEdits).toEqual([]);
});

test('an error goes once its amount is retyped', async () => {
  await renderApp({ path: 'settings/alerts' });
  await press(/Large transactions/, 'switch');
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter an amount.');
  await type('Tell me about transactions over', '200');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('starting again forgets the wrong code and its error', async () => {
  const server = await renderApp({ path: 'settings/alerts', more });
  server.on('POST /phone/code', () => ({ delivery: 'sms' }));
  server.on('PUT /phone', () => {
    throw refusal('wrong_code', 'This code is wrong.', '');
  });
  await press('Text', 'checkbox');
  await type('Phone number', '514 555 0123');
  await press('Send a code');
  await type('Code', '111111');
  await press('Verify');
  await screen.findByText('This code is wrong.');
  await press('Start again');
  await press('Send a code');
  expect(await screen.findByLabelText('Code')).toHaveDisplayValue('');
  expect(screen.queryByRole('alert')).toBeNull();
});
