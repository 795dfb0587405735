import { refusal } from '@savings-rate/domain/common/refusal';
import { screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { press, type } from '../../testing/acts';
import { renderApp, settle, TEST_USER } from '../../testing/render';

test('signs in, and keeps the token in the keychain of this device only', async () => {
  const server = await renderApp({ signedOut: true });
  server.on('POST /auth/sign-in', () => TEST_USER);
  await type('E-mail', 'saver@example.com');
  await type('Password', 'correct horse');
  await press('Sign in');

  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  expect(SecureStore.setItem).toHaveBeenCalledWith(
    'savings-rate.session',
    expect.stringContaining(TEST_USER.token),
    {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    },
  );
});

test('signs up in French with Canadian dollars and the device’s time zone', async () => {
  const server = await renderApp({ signedOut: true });
  server.on('POST /auth/sign-up', () => TEST_USER);
  await press('Français', 'radio');
  await press('Première visite? Inscrivez-vous');
  await type('Courriel', 'epargne@example.ca');
  await type('Mot de passe', 'cheval correct');
  await press('Créer le compte');

  await screen.findAllByRole('tab');
  expect(server.calls.find(({ route }) => route === 'POST /auth/sign-up').body).toMatchObject({
    locale: 'fr-CA',
    homeCurrency: 'CAD',
    timeZone: 'America/Toronto',
  });
});

test('names what is wrong with each field, and sends nothing', async () => {
  const server = await renderApp({ signedOut: true });
  await press('New here? Sign up');
  await type('E-mail', 'saver');
  await type('Password', 'short');
  await press('Create account');

  expect(screen.getByText(/Enter an e-mail address/)).toBeOnTheScreen();
  expect(screen.getByText(/Use a password of 8/)).toBeOnTheScreen();
  expect(server.calls.filter(({ route }) => route.startsWith('POST'))).toEqual([]);
});

test('shows a refusal or a missing connection, and keeps what was typed', async () => {
  const server = await renderApp({ signedOut: true });
  server.on('POST /auth/sign-in', () => {
    throw refusal('wrong_credentials', 'Wrong password.', 'Mot de passe erroné.', 401);
  });
  await type('E-mail', 'saver@example.com');
  await type('Password', 'wrong horse');
  await press('Sign in');
  expect(await screen.findByText('Wrong password.')).toBeOnTheScreen();

  server.reachable = false;
  await press('Sign in');
  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('wrong horse');
});

test('French chosen at sign-in holds, and becomes the account’s language', async () => {
  const server = await renderApp({ signedOut: true });
  server.on('POST /auth/sign-in', () => TEST_USER);
  await press('Français', 'radio');
  await type('Courriel', 'epargne@example.ca');
  await type('Mot de passe', 'cheval correct');
  await press('Se connecter');
  expect(await screen.findByRole('tab', { name: 'Accueil' })).toBeOnTheScreen();
  await settle();
  expect(server.ledger.profile.locale).toBe('fr-CA');
});

test('a build that names no server asks for one, and names it when it cannot be reached', async () => {
  const server = await renderApp({ signedOut: true, serverUrl: '' });
  server.on('GET https://savings.example.org/health', () => ({}));
  await type('Server address', 'typo.example.org');
  await press('Connect');
  expect(await screen.findByText(/answers at https:..typo.example.org/)).toBeOnTheScreen();
  await type('Server address', ' savings.example.org/');
  await press('Connect');
  await screen.findByText('Server: https://savings.example.org');

  server.reachable = false;
  await type('E-mail', 'saver@example.com');
  await type('Password', 'correct horse');
  await press('Sign in');
  expect(await screen.findByText(/connection to https:..savings.example.org/)).toBeOnTheScreen();
  expect(SecureStore.getItem('savings-rate.preferences')).toContain('https://savings.example.org');
});
