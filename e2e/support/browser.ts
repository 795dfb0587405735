import { chromium, type Browser, type BrowserContextOptions, type Page } from 'playwright-core';
import { afterAll, expect, onTestFinished } from 'vitest';
import type { TestServer } from '../../apps/server/src/testing/testServer';
import { succeeded, type TestUser } from '../../apps/server/src/testing/testUser';
import { findBrowser } from '../../scripts/lib/browser.mjs';

const PHONE = { width: 390, height: 844 };
export const THEMES = ['light', 'dark'] as const;
const WAIT_MS = 30_000;

let launched: Promise<Browser> | undefined;
afterAll(async () => (await launched)?.close());

export interface PageOptions extends BrowserContextOptions {
  /** The address to open. */
  path?: string;
}

/** The built web app in a browser profile of its own, phone-sized. An uncaught error fails the test. */
export async function openApp(server: Pick<TestServer, 'url'>, options: PageOptions = {}): Promise<Page> {
  const { path = '/', ...contextOptions } = options;
  launched ??= findBrowser().then((executablePath: string) => chromium.launch({ executablePath }));
  const context = await (
    await launched
  ).newContext({
    baseURL: server.url,
    viewport: PHONE,
    locale: 'en-US',
    timezoneId: 'America/Toronto',
    reducedMotion: 'reduce',
    ...contextOptions,
  });
  context.setDefaultTimeout(WAIT_MS);
  const errors: string[] = [];
  context.on('weberror', (error) => errors.push(String(error.error().stack)));
  onTestFinished(async () => {
    await context.close();
    expect(errors).toEqual([]);
  });
  const page = await context.newPage();
  await page.goto(path);
  return page;
}

/** Fills in the Welcome screen, in either language. */
export async function signIn(page: Page, { login }: Pick<TestUser, 'login'>): Promise<void> {
  await page.getByLabel(/^(E-mail|Courriel)$/).fill(login.email);
  const password = page.getByLabel(/^(Password|Mot de passe)$/);
  await password.fill(login.password);
  await page.getByRole('button', { name: /^(Sign in|Se connecter)$/ }).click();
  await password.waitFor({ state: 'detached' });
}

/** The app with a user signed in, past onboarding. */
export async function openSignedIn(
  server: Pick<TestServer, 'url'>,
  user: TestUser,
  options?: PageOptions,
): Promise<Page> {
  succeeded(await user.edit('editProfile', { onboarded: true }));
  const page = await openApp(server, options);
  await signIn(page, user);
  return page;
}

/** Waits until the text is in view. A string must be an element's whole text. */
export async function see(page: Page, text: string | RegExp): Promise<void> {
  await page.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Changes the system's theme, and waits for the app to follow. */
export async function switchTheme(page: Page, colorScheme: (typeof THEMES)[number]): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.locator(colorScheme === 'dark' ? 'html.dark' : 'html:not(.dark)').waitFor();
}
