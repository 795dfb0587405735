import { aTransaction } from '@savings-rate/domain/testing/builders';
import { screen } from '@testing-library/react-native';
import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import { press } from '../../testing/acts';
import { renderApp, settle } from '../../testing/render';

const NEW_USER = { profile: { onboarded: false }, accounts: [] };

test('without biometrics there are three steps, and each can be passed', async () => {
  const server = await renderApp(NEW_USER);
  expect(await screen.findByText('Step 1 of 3')).toBeTruthy();
  for (const name of ['Continue', 'Not now', 'Not now']) await press(name);
  expect(await screen.findByText('Link an account to see your rate')).toBeTruthy();
  await settle();
  expect(server.ledger.profile).toMatchObject({ onboarded: true, biometricEnabled: false });
});

test('with biometrics, the second of four steps turns the lock on', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(3);
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });
  const server = await renderApp(NEW_USER);
  await screen.findByText('Step 1 of 4');
  await press('Continue');
  await press('Turn on biometric unlock');
  expect(await screen.findByText('Step 3 of 4')).toBeTruthy();
  await settle();
  expect(server.ledger.profile.biometricEnabled).toBe(true);
});

test('once accounts are linked, their step gives the latest whole month’s rate', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(0);
  const transactions = [
    aTransaction({ date: '2026-10-02', amountCents: -500_000, categoryId: 'pay' }),
    aTransaction({ date: '2026-10-05', amountCents: 400_000 }),
    aTransaction({ date: '2026-11-05' }),
  ];
  await renderApp({ profile: { onboarded: false }, transactions });
  await press('Continue');
  expect(await screen.findByText('October')).toBeTruthy();
  expect(screen.getByText('You kept 20.0% of your income')).toBeTruthy();
});
