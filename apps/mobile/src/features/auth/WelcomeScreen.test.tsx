import { refusal } from '@savings-rate/domain/refusal';
import { fireEvent, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { renderApp, TEST_USER } from '../../testing/render';

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

test('signs in, and keeps the token in the keychain of this device only', async () => {
  const server = await renderApp({ signedOut: true });
  server.on('POST /auth/sign-in', () => TEST_USER);
  type('E-mail', 'saver@example.com');
  type('Password', 'correct horse');
  press('Sign in');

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
  fireEvent.press(screen.getByRole('radio', { name: 'Français' }));
  press('Première visite? Inscrivez-vous');
  type('Courriel', 'epargne@example.ca');
  type('Mot de passe', 'cheval correct');
  press('Créer le compte');

  await screen.findAllByRole('tab');
  expect(server.calls.find(({ route }) => route === 'POST /auth/sign-up').body).toMatchObject({
    locale: 'fr-CA',
    homeCurrency: 'CAD',
    timeZone: 'America/Toronto',
  });
});

test('names what is wrong with each field, and sends nothing', async () => {
  const server = await renderApp({ signedOut: true });
  press('New here? Sign up');
  type('E-mail', 'saver');
  type('Password', 'short');
  press('Create account');

  expect(screen.getByText(/Enter an e-mail address/)).toBeOnTheScreen();
  expect(screen.getByText(/Use a password of 8/)).toBeOnTheScreen();
  expect(server.calls.filter(({ route }) => route.startsWith('POST'))).toEqual([]);
});

test('shows a refusal or a missing connection, and keeps what was typed', async () => {
  const server = await renderApp({ signedOut: true });
  server.on('POST /auth/sign-in', () => {
    throw refusal('wrong_credentials', 'Wrong password.', 'Mot de passe erroné.', 401);
  });
  type('E-mail', 'saver@example.com');
  type('Password', 'wrong horse');
  press('Sign in');
  expect(await screen.findByText('Wrong password.')).toBeOnTheScreen();

  server.reachable = false;
  press('Sign in');
  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('wrong horse');
});
