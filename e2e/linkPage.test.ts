import { readFileSync } from 'node:fs';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import palettes from '../apps/mobile/src/theme/palettes.json';
import { linkSample } from '../apps/server/src/testing/sampleBank';
import { startTestServer, type TestServer } from '../apps/server/src/testing/testServer';
import type { TestUser } from '../apps/server/src/testing/testUser';
import { axeViolations } from './support/axe';
import { openApp, see, THEMES } from './support/browser';
import { CARD_FILE, CHECKING_FILE, chooseFiles } from './support/linkPage';
import { press } from './support/press';

const UNCLEAR_DATES = {
  name: 'unclear.csv',
  text: 'Date,Description,Withdrawal,Deposit\n03/04/2026,POS SAFEWAY,20.00,\n04/04/2026,SHELL,31.00,',
};

const cardOfx = (number: string, day: string) => ({
  name: `${number}.ofx`,
  text: `<OFX><CREDITCARDMSGSRSV1><CCSTMTTRNRS><CCSTMTRS><CURDEF>USD<CCACCTFROM><ACCTID>${number}</CCACCTFROM><BANKTRANLIST>
<STMTTRN><TRNTYPE>DEBIT<DTPOSTED>${day}<TRNAMT>-12.00<FITID>1<NAME>SAFEWAY</STMTTRN></BANKTRANLIST></CCSTMTRS></CCSTMTTRNRS></CREDITCARDMSGSRSV1></OFX>`,
});

/** The link page as a phone's webview holds it. */
async function openLinkPage(server: TestServer, user: TestUser, purpose = {}): Promise<Page> {
  const page = await openApp(server, { path: (await user.call('POST', '/links/start', purpose)).body.url });
  await page.evaluate(
    'window.told = []; window.ReactNativeWebView = { postMessage: (text) => told.push(text) }',
  );
  return page;
}

const told = (page: Page) => expect.poll(() => page.evaluate('told'));

async function started() {
  const server = await startTestServer();
  return { server, user: await server.signUp() };
}

test('asks about dates, previews, and stores nothing until it is told to', async () => {
  const { server, user } = await started();
  const page = await openLinkPage(server, user);
  await chooseFiles(page, [UNCLEAR_DATES]);
  await page.getByRole('button', { name: /^Apr 3, 2026/ }).press('Enter');
  await see(page, 'Apr 3, 2026 to Apr 4, 2026');
  await page.getByLabel('Account name').fill(' ');
  await press(page, 'Add 2 transactions');
  await see(page, 'Give this account a name.');
  await page.keyboard.type('Joint');
  await page.getByLabel('Currency').selectOption('CAD');
  await see(page, 'CA$51.00');
  expect((await user.sync()).count('account')).toBe(0);

  await press(page, 'Add 2 transactions');
  await told(page).toEqual(['{"type":"linked"}']);
  const ledger = await user.sync();
  expect(ledger.all('account')).toMatchObject([{ name: 'Joint', currency: 'CAD' }]);
  expect(ledger.month('2026-04')).toHaveLength(2);
});

test('a replaced card continues its account', async () => {
  const { server, user } = await started();
  await user.upload('old.ofx', cardOfx('4000000000002222', '20260910').text);
  const page = await openLinkPage(server, user);
  await chooseFiles(page, [cardOfx('4000000000003333', '20261012')]);
  await page.getByLabel('Add to').selectOption({ label: 'Continues Credit card ••2222' });
  await page.getByLabel('Account name').waitFor({ state: 'detached' });
  await press(page, 'Add 1 transaction');
  await told(page).toHaveLength(1);
  expect((await user.sync()).all('account')).toMatchObject([{ mask: '3333', formerMasks: ['2222'] }]);
});

test('says why a file is refused or was not sent, and lets the user go on', async () => {
  const { server, user } = await started();
  const page = await openLinkPage(server, user);
  await chooseFiles(page, [{ name: 'torn.csv', text: CARD_FILE.text.replace('-820.00', 'lots') }]);
  expect(await page.getByRole('alert').textContent()).toMatch(/torn\.csv.*Line 3/);
  await chooseFiles(page, [CARD_FILE]);
  await see(page, 'Does this look right?');
  await page.context().setOffline(true);
  await press(page, 'Add 3 transactions');
  await see(page, /^The server could not be reached/);
  await page.context().setOffline(false);
  await press(page, 'Add 3 transactions');
  await told(page).toHaveLength(1);
});

test('the user’s text stays text', async () => {
  const { server, user } = await started();
  const name = '</script><b>Mine</b> $& {0}';
  await user.upload('a.csv', CHECKING_FILE.text, { accountName: name });
  const page = await openLinkPage(server, user, { accountId: (await user.sync()).all('account')[0]!.id });
  await see(page, `Add a statement to ${name}`);
  await chooseFiles(page, [{ name: '<i>.csv', text: CHECKING_FILE.text.replace('ALDER', '<i>ALDER</i>') }]);
  await see(page, '<i>.csv');
  expect(await page.locator('i').count()).toBe(0);
});

test('an expired page says so, whether it is open or opened again', async () => {
  const { server, user } = await started();
  const page = await openLinkPage(server, user);
  server.clock.now += 31 * 60_000;
  await chooseFiles(page, [CARD_FILE]);
  await press(page, 'Close');
  await told(page).toEqual(['{"type":"closed"}']);
  await page.reload();
  await see(page, 'This page has expired');
  expect(await axeViolations(page)).toEqual([]);
});

test.each(THEMES)('every view has the app’s %s colours and large targets, and passes axe', async (theme) => {
  const { server, user } = await started();
  await linkSample(server, user);
  const page = await openLinkPage(server, user, { theme });
  for (const [role, colour] of Object.entries(palettes[theme])) {
    const name = role.replace(/[A-Z]/, (letter) => `-${letter.toLowerCase()}`);
    const own = await page.evaluate(`{ const probe = document.body.appendChild(document.createElement('p'));
      probe.style.cssText = 'color: var(--${name}); background: ${colour}';
      const { color, backgroundColor } = getComputedStyle(probe); probe.remove(); color === backgroundColor }`);
    expect([role, own]).toEqual([role, true]);
  }
  const check = async (text: string | RegExp) => {
    await see(page, text);
    expect(await axeViolations(page)).toEqual([]);
    for (const control of await page.locator('button, select, input:not([type]), .tick').all()) {
      const { width, height } = (await control.boundingBox())!;
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
    }
  };
  await check('Or try a sample bank');
  await chooseFiles(page, [UNCLEAR_DATES, CARD_FILE]);
  await check(/^Which date is/);
  await press(page, /^Mar 4/);
  await check('Does this look right?');
  await press(page, 'Cancel');
  await press(page, /^Sample US Bank/);
  await press(page, /^New activity/);
  await check('Two new transactions came in.');
  await press(page, /^Expire the login/);
  await check('Reconnect');
});

test('its icons are among those that the app’s font keeps', () => {
  const read = (path: string) => readFileSync(new URL(`../apps/${path}`, import.meta.url), 'utf8');
  const used = read('link-page/src/main.css').match(/(?<=content: '\\)\w+/g) ?? [];
  const kept = Object.values(JSON.parse(read('mobile/src/theme/glyphs.generated.json')));
  expect(used).not.toEqual([]);
  expect(used.filter((code) => !kept.includes(parseInt(code, 16)))).toEqual([]);
});
