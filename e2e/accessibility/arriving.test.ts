import { describe, test } from 'vitest';
import { startTestServer } from '../../apps/server/src/testing/testServer';
import { succeeded } from '../../apps/server/src/testing/testUser';
import { checkState } from '../support/axe';
import { openApp, openSignedIn, openTab, signIn } from '../support/browser';
import { halfYearUser } from '../support/halfYear';
import { press } from '../support/press';

describe('axe finds nothing in either theme', () => {
  test('before signing in', async () => {
    const page = await openApp(await startTestServer({ demo: true }));
    await checkState(page, 'Try the sample household');
    await press(page, 'New here? Sign up');
    await press(page, 'Create account');
    await checkState(page, 'Home currency');
    await press(page, 'I already have an account');
    await page.getByLabel('E-mail').fill('nobody@example.com');
    await press(page, 'Forgot your password?');
    await checkState(page, 'Get a code');
    await press(page, 'Get a code');
    await checkState(page, /Ask the person who runs it/);
  });

  test('while the first sync is slow, then fails, and after a session has ended', async () => {
    const server = await startTestServer();
    const page = await openApp(server);
    let fail!: () => void;
    const failing = new Promise<void>((resolve) => (fail = resolve));
    await page.route('**/sync*', (route) => failing.then(() => route.abort()));
    await signIn(page, await server.signUp());
    await page.getByRole('progressbar').waitFor();
    await checkState(page);
    fail();
    await checkState(page, 'We can’t reach the server');
    await Promise.all([page.waitForResponse('**/auth/sign-out'), press(page, 'Sign out')]);
    await checkState(page, /^Your session has ended/);
  });

  test('while older months are still arriving', async () => {
    const server = await startTestServer();
    const user = await server.signUp();
    const october = Array.from({ length: 3100 }, () => ['2026-10-14', -1, 'KROGER'] as const);
    await server.addRows(user, [['2026-08-03', -5, 'ALDI'], ...october]);
    succeeded(await user.edit('editProfile', { onboarded: true }));
    const page = await openApp(server, { path: '/app/rate/2026-08' });
    await page.route('**/sync?cursor=*', () => undefined);
    await signIn(page, user);
    await checkState(page, 'August');
    await page.getByRole('progressbar').waitFor();
    await press(page, 'Back');
    await openTab(page, 'Transactions');
    await page.getByRole('textbox', { name: 'Search' }).fill('aldi');
    await checkState(page, 'Older months are still loading…');
  });

  test('on a screen that has failed', async () => {
    const server = await startTestServer();
    const user = await halfYearUser(server);
    await server.services.ledgers.write(user.id, ({ draft }) =>
      draft.put('goal', { ...draft.require('goal', 'goal0'), targetDate: 'no day' }),
    );
    await checkState(await openSignedIn(server, user, { path: '/app/goals/goal0' }), 'Try again');
  });

  test('on a newcomer’s empty screens', async () => {
    const server = await startTestServer();
    const page = await openApp(server);
    await signIn(page, await server.signUp());
    await press(page, 'Continue');
    await press(page, 'Not now');
    await checkState(page, 'Step 3 of 3');
    await press(page, 'Not now');
    await checkState(page, 'Link an account to see your rate');
    await openTab(page, 'Transactions');
    await checkState(page, 'No transactions yet');
    await openTab(page, 'Budget');
    await checkState(page, 'No spending this month.');
    await openTab(page, 'Goals');
    await checkState(page, 'What are you saving for?');
    await openTab(page, 'Accounts');
    await checkState(page, 'No accounts yet');
    await press(page, 'Link an account');
    await page.frameLocator('iframe').getByRole('button', { name: 'Choose files' }).waitFor();
    await checkState(page);
    await press(page, 'Back');
    await page.context().setOffline(true);
    await press(page, 'Link an account');
    await checkState(page, 'Linking needs a connection');
  });

  test('in onboarding, once an account is linked', async () => {
    const server = await startTestServer();
    const page = await openApp(server);
    await signIn(page, await halfYearUser(server));
    await press(page, 'Continue');
    // June to October: $4,110 of $25,000.
    await checkState(page, 'You kept 16.4% of your income');
  });

  test.each([
    ['insights', 'No advice yet'],
    ['subscriptions', 'No subscriptions found'],
    ['rate/2026-10', 'October 2026: no transactions'],
    ['rate/2026-10/spending', 'No transactions here'],
    ['goals/gone', 'Go to Home'],
  ])('at /app/%s with nothing to show', async (path, landmark) => {
    const server = await startTestServer();
    const page = await openSignedIn(server, await server.signUp(), { path: `/app/${path}` });
    await checkState(page, landmark);
  });
});
