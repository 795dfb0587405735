import { put } from '@savings-rate/domain/ledger/change';
import { refusal } from '@savings-rate/domain/common/refusal';
import { aProfile } from '@savings-rate/domain/testing/builders';
import { act, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { AppState } from 'react-native';
import { signOut } from '../core/api';
import { startSession } from '../core/session';
import { renderApp, settle, TEST_USER } from '../testing/render';
import { submit } from './actions';
import { openStore } from './openStore';

const closeAccount = () => act(() => submit('editAccount', { id: 'checking', closed: true }));
const refuseWith = (server, status) =>
  server.on('PATCH /accounts/checking', () => {
    throw refusal('no', 'Not today.', 'Pas aujourd’hui.', status);
  });

test.each([408, 429, 500, 503])('a %i leaves the edit waiting', async (status) => {
  refuseWith(await renderApp(), status);
  closeAccount();
  await settle();
  expect(screen.getByText(/^Server problem.*1 edit waiting/)).toBeOnTheScreen();
});

test('a Wi-Fi sign-in page does not pass for the server', async () => {
  (await renderApp()).on('PATCH /accounts/checking', () => '<html>Welcome to the café</html>');
  closeAccount();
  await settle();
  expect(screen.getByText(/1 edit waiting/)).toBeOnTheScreen();
});

test.each([403, 404, 405])('a proxy’s own %i page leaves the edit waiting', async (status) => {
  (await renderApp()).on('PATCH /accounts/checking', () => {
    throw new AxiosError('Failed', undefined, undefined, undefined, { status, data: '<html>No</html>' });
  });
  closeAccount();
  await settle();
  expect(screen.getByText(/1 edit waiting/)).toBeOnTheScreen();
});

test.each([400, 403, 404, 409, 422])('a %i drops the edit, and a notice names it', async (status) => {
  const server = await renderApp();
  refuseWith(server, status);
  closeAccount();
  expect(await screen.findByText('Your change to “Checking” was not saved')).toBeOnTheScreen();
  await settle();
  expect(server.ledger.all('notice')).toMatchObject([{ body: 'Not today.' }]);
  expect(openStore(TEST_USER.userId).readQueue()).toEqual([]);
});

test('a 401 returns to sign-in, and the queue waits for the same user alone', async () => {
  const server = await renderApp();
  refuseWith(server, 401);
  closeAccount();
  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
  const sent = [];
  server.on('PATCH /accounts/checking', (body) => sent.push(body) && {});

  act(() => startSession({ token: 'other', userId: 'someone else' }));
  await settle();
  expect(sent).toEqual([]);
  act(signOut);

  act(() => startSession(TEST_USER));
  await settle();
  expect(sent).toEqual([{ closed: true }]);
});

test('signing out leaves nothing on the device', async () => {
  const server = await renderApp();
  server.reachable = false;
  closeAccount();
  await settle();
  const store = openStore(TEST_USER.userId);
  expect(store.readCopy()).toBeDefined();

  act(signOut);
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect([store.readCopy(), store.readQueue()]).toEqual([undefined, []]);
});

test('coming back to the app brings another device’s change of language', async () => {
  AppState.addEventListener.mockClear();
  const server = await renderApp();
  server.change([put('profile', aProfile({ locale: 'fr-CA' }))]);
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  expect(await screen.findByRole('tab', { name: 'Accueil' })).toBeOnTheScreen();
});

test('a first sync that fails says so, and recovers', async () => {
  const server = await renderApp({ prepare: (fake) => (fake.reachable = false) });
  expect(screen.getByText('We can’t reach the server')).toBeOnTheScreen();
  server.reachable = true;
  await settle();
  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('an account deleted on another device is erased from this one, its queue too', async () => {
  (await renderApp()).on('PATCH /accounts/checking', () => {
    throw refusal('account_deleted', 'Gone.', 'Supprimé.', 401);
  });
  closeAccount();
  expect(await screen.findByText(/This account was deleted/)).toBeOnTheScreen();
  const store = openStore(TEST_USER.userId);
  expect([store.readCopy(), store.readQueue()]).toEqual([undefined, []]);
});
