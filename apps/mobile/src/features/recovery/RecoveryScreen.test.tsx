import { wrongCode } from '@savings-rate/domain/account/recovery';
import { screen } from '@testing-library/react-native';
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
    await screen.findByText(/saver@example.com has an account, the code is in the server’s log/),
  ).toBeOnTheScreen();

  await type('Code', '00000000');
  await type('New password', 'long enough now');
  await press('Save and sign in');
  expect(await screen.findByText('This code is wrong or has expired.')).toBeOnTheScreen();
  await type('Code', '12345678');
  await press('Save and sign in');
  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});
