import { put } from '@savings-rate/domain/ledger/change';
import { aTransaction } from '@savings-rate/domain/testing/builders';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { AccessibilityInfo, AppState, Platform } from 'react-native';
import { startSession, useSession } from '../../core/session';
import { press } from '../../testing/acts';
import { renderApp, settle, TEST_USER } from '../../testing/render';

const { SecurityLevel } = LocalAuthentication;
const authenticate = jest.mocked(LocalAuthentication.authenticateAsync);
const enrolledLevel = jest.mocked(LocalAuthentication.getEnrolledLevelAsync);
const realNow = Date.now;
const listeners = new Set<(state: string) => void>();
let skippedMs = 0;

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() + skippedMs);
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  enrolledLevel.mockResolvedValue(SecurityLevel.BIOMETRIC_STRONG);
  authenticate.mockResolvedValue({ success: false, error: 'authentication_failed' });
});

const LOCKED = { profile: { biometricEnabled: true }, transactions: [aTransaction()] };
const isLocked = () => screen.queryByText('Savings Rate is locked') !== null;
const isAppInView = () => screen.queryByRole('tab', { name: 'Home' }) !== null;
const become = (state) => act(async () => [...listeners].forEach((listener) => listener(state)));
const passcodeAllowed = () => authenticate.mock.calls.map(([options]) => !options.disableDeviceFallback);

async function coldStart() {
  startSession(TEST_USER);
  skippedMs += 3_600_000;
  return renderApp(LOCKED);
}

async function leaveFor(ms) {
  await become('background');
  skippedMs += ms;
  await become('active');
}

test('a cold start hides the app until the owner is recognised', async () => {
  await coldStart();
  expect([isLocked(), isAppInView()]).toEqual([true, false]);
  authenticate.mockResolvedValue({ success: true });
  await press('Unlock');
  expect([isLocked(), isAppInView()]).toEqual([false, true]);
});

test('a fresh sign-in is not locked, and a return is only after two minutes', async () => {
  await renderApp(LOCKED);
  await leaveFor(90_000);
  await leaveFor(90_000);
  expect([isLocked(), isAppInView()]).toEqual([false, true]);
  await leaveFor(120_000);
  expect([isLocked(), isAppInView()]).toEqual([true, false]);
  await leaveFor(1000);
  expect(isLocked()).toBe(true);
});

test('setting the clock back does not avoid the lock', async () => {
  await renderApp(LOCKED);
  await leaveFor(-600_000);
  expect(isLocked()).toBe(true);
});

test('the third failure leads to the passcode', async () => {
  await coldStart();
  await press('Unlock');
  expect(passcodeAllowed()).toEqual([false, false]);
  await press('Unlock');
  expect(passcodeAllowed()).toEqual([false, false, false, true]);
  authenticate.mockResolvedValue({ success: true });
  await press('Use passcode');
  expect(isAppInView()).toBe(true);
});

test('the system’s own lockout leads to the passcode at once', async () => {
  authenticate.mockResolvedValueOnce({ success: false, error: 'lockout' });
  await coldStart();
  await waitFor(() => expect(passcodeAllowed()).toEqual([false, true]));
  expect(isLocked()).toBe(true);
});

test('a device that lost its biometrics asks for the passcode', async () => {
  enrolledLevel.mockResolvedValue(SecurityLevel.SECRET);
  await coldStart();
  expect([isLocked(), passcodeAllowed()]).toEqual([true, [true]]);
});

test('a device with no protection at all is never locked', async () => {
  enrolledLevel.mockResolvedValue(SecurityLevel.NONE);
  await coldStart();
  await leaveFor(600_000);
  expect([isAppInView(), passcodeAllowed()]).toEqual([true, []]);
});

test('the app switcher shows no figures', async () => {
  await renderApp(LOCKED);
  const { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } = ScreenCapture;
  expect(
    Platform.OS === 'ios' ? enableAppSwitcherProtectionAsync : preventScreenCaptureAsync,
  ).toHaveBeenCalled();
  await become('inactive');
  expect(isAppInView()).toBe(false);
  await become('active');
  expect(isAppInView()).toBe(true);
});

test('the password is a way in that keeps waiting edits', async () => {
  await coldStart();
  await press('Sign in with your password');
  expect(useSession.getState()).toEqual({ user: null, ending: 'expired' });
});

test('a screen reader finds the lock’s heading and its two named buttons, and nothing of the app', async () => {
  const server = await coldStart();
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  server.change([put('notice', { id: 'n', title: 'A transaction over $200.00', body: '', createdAt: 1 })]);
  await settle();
  expect(screen.getByRole('heading')).toHaveTextContent('Savings Rate is locked');
  expect(screen.getAllByRole('button')).toEqual(
    ['Unlock', 'Sign in with your password'].map((name) => screen.getByRole('button', { name })),
  );
  expect(announce).not.toHaveBeenCalled();

  authenticate.mockResolvedValue({ success: true });
  await press('Unlock');
  expect(announce).toHaveBeenCalledWith('A transaction over $200.00');
});
