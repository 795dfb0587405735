import { wrongCode } from '@savings-rate/domain/account/recovery';
import { screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { press, type } from '../../testing/acts';
import { renderApp, TEST_USER } from '../../testing/render';

test('says where the code is, refuses a wrong one, and signs in with the right one', async () => {
  const server = await renderApp({ signedOut: true });
  server.on('POST /auth/reset-code', () => ({ delivery: 'log' }));
  server.on('POST /auth/reset', ({ code }) => {
    if (code !== '12345678') throw wrongCode();
    return TEST_USER;
  });
  await type('E-mail', 'saver@example.com');
  await press('Forgot your password?');
  await press('Get a code');
  expect(
    await screen.findByText(/Ask the person who runs it for a code for saver@example.com/),
  ).toBeOnTheScreen();

  await type('Code', '00000000');
  await type('New password', 'long enough now');
  await press('Save and sign in');
  expect(await screen.findByText('This code is wrong or has expired.')).toBeOnTheScreen();
  await type('Code', '12345678');
  await press('Save and sign in');
  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

const lostReply = () => new AxiosError('Network Error', AxiosError.ERR_NETWORK);

test('a reset whose reply is lost signs in, at once or on the next try', async () => {
  const server = await renderApp({ signedOut: true });
  server.on('POST /auth/reset-code', () => ({ delivery: 'email' }));
  server.on('POST /auth/reset', () => {
    server.reachable = false;
    server.on('POST /auth/reset', () => Promise.reject(wrongCode()));
    throw lostReply();
  });
  server.on('POST /auth/sign-in', () => TEST_USER);
  await type('E-mail', 'saver@example.com');
  await press('Forgot your password?');
  await press('Get a code');
  await type('Code', '12345678');
  await type('New password', 'long enough now');
  await press('Save and sign in');
  expect(await screen.findByText(/may already be the new one/)).toBeOnTheScreen();
  server.reachable = true;
  await press('Save and sign in');
  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test.each([
  [1, /Your password is changed/],
  [2, /may already be the new one/],
])('a password change that loses %i replies is not reported as failed', async (lostCount, message) => {
  const server = await renderApp({ path: 'settings/password' });
  let count = 0;
  server.on('POST /auth/password', () => (++count > lostCount ? {} : Promise.reject(lostReply())));
  await type('Current password', 'the old one');
  await type('New password', 'long enough now');
  await press('Save');
  expect(await screen.findByText(message)).toBeOnTheScreen();
});
