import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = join(dirname(fileURLToPath(import.meta.url)), '../..');

/** Expo needs no account and no network, and reports nothing. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** The arguments that make Node run an installed package's command. */
export const COMMANDS = {
  expo: join(ROOT, 'node_modules/expo/bin/cli'),
  jest: join(ROOT, 'node_modules/jest/bin/jest.js'),
  playwright: join(ROOT, 'node_modules/playwright-core/cli.js'),
  vitest: join(ROOT, 'node_modules/vitest/vitest.mjs'),
};

/** Runs a program to its end, and stops this one if it fails. Its output goes to `stdout` (1) or `stderr` (2). */
export function run(program, args, { cwd = ROOT, env = {}, output = 1 } = {}) {
  const { status, error } = spawnSync(program, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['ignore', output, 2],
    shell: program === 'npm' && process.platform === 'win32',
  });
  if (status === 0) return;
  console.error(`Failed: ${[program, ...args].join(' ')}${error ? ` (${error.message})` : ''}`);
  process.exit(status ?? 1);
}

export function findProgram(name, moreFolders = []) {
  const folders = [...(process.env.PATH ?? '').split(delimiter), ...moreFolders];
  return folders.map((folder) => join(folder, name)).find(existsSync);
}
