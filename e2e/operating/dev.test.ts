import { expect, test } from 'vitest';
import { devSetup } from '../../scripts/lib/devSetup.mjs';

test('development stays on this computer unless phones are asked for', () => {
  const local = devSetup({}, { phones: false });
  expect([local.serverEnv.HOST, local.expoArgs.at(-1)]).toEqual(['127.0.0.1', '--localhost']);
  expect(local.expoEnv.EXPO_PUBLIC_SERVER_URL).toBe('http://127.0.0.1:3000');
  const open = devSetup({}, { phones: true });
  expect([open.serverEnv.HOST, open.expoArgs.at(-1)]).toEqual(['0.0.0.0', '--lan']);
});

test('Expo is offline only for a developer who says so', () => {
  expect(devSetup({}, { phones: true }).expoEnv).not.toHaveProperty('EXPO_OFFLINE');
  expect(devSetup({ EXPO_OFFLINE: '1' }, { phones: true }).expoEnv.EXPO_OFFLINE).toBe('1');
});
