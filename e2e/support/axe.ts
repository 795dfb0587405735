import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { Page } from 'playwright-core';
import { expect } from 'vitest';
import { see, switchTheme } from './browser';
import { press } from './press';

const AXE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

/** What axe finds on the page and in its frames, one line a violation. Expect `[]`. */
export async function axeViolations(page: Page, runOnly?: string[]): Promise<string[]> {
  for (const frame of page.frames()) {
    if (!(await frame.evaluate(`'axe' in window`))) await frame.evaluate(AXE);
  }
  return page.evaluate(`axe.run(${JSON.stringify({ runOnly, resultTypes: ['violations'] })}).then(({ violations }) =>
    violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => id + ': ' + html.slice(0, 200))))`);
}

/** Waits for a text that tells the state apart, and expects axe to find nothing. Only colours differ in the dark. */
export async function checkState(page: Page, landmark?: string | RegExp): Promise<void> {
  if (landmark) await see(page, landmark);
  expect.soft(await axeViolations(page), String(landmark)).toEqual([]);
  await switchTheme(page, 'dark');
  expect.soft(await axeViolations(page, ['color-contrast']), `${landmark}, dark`).toEqual([]);
  await switchTheme(page, 'light');
}

/** Opens a sheet or dialog by its button, checks it and closes it. */
export async function checkOverlay(
  page: Page,
  button: string | RegExp,
  landmark: string | RegExp,
): Promise<void> {
  await press(page, button);
  const overlay = page.getByRole('dialog').filter({ has: page.getByText(landmark, { exact: true }) });
  await overlay.waitFor();
  await checkState(page, landmark);
  await page.keyboard.press('Escape');
  await overlay.waitFor({ state: 'detached' });
}
