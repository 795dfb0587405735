import { refusal } from '@savings-rate/domain/common/refusal';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import * as LocalAuthentication from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { submit } from '../../sync/actions';
import { openStore } from '../../sync/openStore';
import { press, type } from '../../testing/acts';
import { renderApp, settle, TEST_USER } from '../../testing/render';

const storedSession = () => SecureStore.getItem('savings-rate.session');
const wrongPassword = () => refusal('wrong_password', 'This password is wrong.', '', 403);

test('language and currency change at once while offline, and sync later', async () => {
  const server = await renderApp({ path: 'settings' });
  server.reachable = false;
  await press(/Language/);
  await press('Français', 'radio');
  await press(/Devise principale/);
  await press(/CAD/, 'radio');
  server.reachable = true;
  await settle();
  expect(server.ledger.profile).toMatchObject({ locale: 'fr-CA', homeCurrency: 'CAD' });
});

test('the lock’s switch is hidden without biometrics', async () => {
  await renderApp({ path: 'settings' });
  await screen.findByText('Theme');
  expect(screen.queryByRole('switch')).toBeNull();
});

test('the lock turns on only once the owner is recognised', async () => {
  jest.mocked(LocalAuthentication.getEnrolledLevelAsync).mockResolvedValue(3);
  jest
    .mocked(LocalAuthentication.authenticateAsync)
    .mockResolvedValueOnce({ success: false, error: 'user_cancel' });
  const server = await renderApp({ path: 'settings' });
  await press(/Biometric lock/, 'switch');
  expect(screen.getByRole('switch')).not.toBeChecked();
  await press(/Biometric lock/, 'switch');
  await settle();
  expect(screen.getByRole('switch')).toBeChecked();
  expect(server.ledger.profile.biometricEnabled).toBe(true);
});

test('an export reaches the share sheet byte for byte, and its file goes at sign-out', async () => {
  const server = await renderApp({ path: 'settings' });
  const bytes = [...Buffer.from('\ufeffname\r\nÉté\r\n')];
  server.on('GET /export/goals.csv', () => new Uint8Array(bytes).buffer);
  await press(/Export your data/);
  await press(/Goals/);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, options] = jest.mocked(shareAsync).mock.calls[0];
  expect([uri.split('/').at(-1), options?.mimeType]).toEqual(['savings-rate-goals.csv', 'text/csv']);
  expect([...(await new File(uri).bytes())]).toEqual(bytes);

  await press('Close');
  await press(/Sign out/);
  expect(new File(uri).exists).toBe(false);
});

test('the export says when edits are waiting', async () => {
  const server = await renderApp({ path: 'settings' });
  server.reachable = false;
  await press(/Home currency/);
  await press(/CAD/, 'radio');
  await press(/Export your data/);
  expect(screen.getByText(/One edit has not reached the server/)).toBeOnTheScreen();
});

test('signing out warns of waiting edits, then takes the token out of the keychain', async () => {
  const server = await renderApp({ path: 'settings' });
  server.reachable = false;
  await press(/Home currency/);
  await press(/CAD/, 'radio');
  await press(/Sign out/);
  expect(screen.getByText(/^1 change has not reached the server/)).toBeOnTheScreen();
  await press('Cancel');
  expect(storedSession()).toContain(TEST_USER.token);

  await press(/Sign out/);
  fireEvent.press(within(screen.getByLabelText('Sign out now?')).getByText('Sign out'));
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(storedSession()).not.toContain(TEST_USER.token);
});

test('changing the password shows each problem and keeps the user signed in', async () => {
  const server = await renderApp({ path: 'settings/password' });
  server.on('POST /auth/password', ({ password }) => {
    if (password !== 'right') throw wrongPassword();
  });
  await press('Save');
  expect(screen.getByText(/Use a password of 8/)).toBeOnTheScreen();
  await type('Current password', 'wrong');
  await type('New password', 'long enough now');
  await press('Save');
  expect(await screen.findByText('This password is wrong.')).toBeOnTheScreen();
  await type('Current password', 'right');
  await press('Save');
  expect(await screen.findByText('Your password is changed.')).toBeOnTheScreen();
});

test('deleting the account needs a connection, and leaves nothing on the phone', async () => {
  const server = await renderApp({ path: 'settings/delete-account' });
  server.on('DELETE /account', () => ({}));
  server.reachable = false;
  await type('Your password', 'right');
  await press('Delete my account');
  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
  const store = openStore(TEST_USER.userId);
  await act(async () => submit('editAccount', { id: 'checking', closed: true }));
  expect([store.readCopy(), store.readQueue()]).toEqual([expect.anything(), [expect.anything()]]);

  server.on('PATCH /accounts/checking', () => new Promise(() => undefined));
  server.reachable = true;
  await press('Delete my account');
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(server.calls).toContainEqual({ route: 'DELETE /account', body: { password: 'right' } });
  expect([store.readCopy(), store.readQueue()]).toEqual([undefined, []]);
  expect(storedSession()).not.toContain(TEST_USER.token);
});
