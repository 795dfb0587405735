import { truncateSync, utimesSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { MAX_FILE_BYTES } from '../apps/server/src/import/formats/statement';
import { ofxOf } from '../apps/server/src/import/formats/testing';
import { scratchFolder } from '../apps/server/src/testing/scratch';
import { startTestServer } from '../apps/server/src/testing/testServer';
import { axeViolations } from './support/axe';
import { openApp, see } from './support/browser';
import { CARD_FILE, CHECKING_FILE, chooseFiles } from './support/linkPage';
import { press } from './support/press';

const unclearSigns = (month: string) => ({
  name: 'unclear.csv',
  text: `Date,Description,Amount\n2026-${month}-13,SAFEWAY,20.00\n2026-${month}-14,SHELL,31.00`,
});

async function opened(locale = 'en') {
  const server = await startTestServer();
  const user = await server.signUp({ locale });
  const open = async (purpose = {}) =>
    openApp(server, { path: (await user.call('POST', '/links/start', purpose)).body.url });
  const amounts = async () => (await user.sync()).all('transaction').map(({ amountCents }) => amountCents);
  return { user, open, amounts, page: await open() };
}

test('asks which amounts are purchases, once for an account', async () => {
  const { user, open, amounts, page } = await opened();
  await chooseFiles(page, [unclearSigns('10')]);
  await see(page, 'What kind of account is this?');
  expect(await axeViolations(page)).toEqual([]);
  await press(page, 'Credit card');
  await see(page, 'Which amounts are purchases?');
  await see(page, '20.00');
  expect(await axeViolations(page)).toEqual([]);
  await press(page, /^The positive ones/);
  expect(await page.getByLabel('Type').inputValue()).toBe('credit');
  await press(page, 'Add 2 transactions');
  await see(page, 'All done');
  expect((await amounts()).toSorted()).toEqual([2000, 3100]);

  const next = await open({ accountId: (await user.sync()).all('account')[0]!.id });
  await chooseFiles(next, [unclearSigns('11')]);
  await press(next, 'Add 2 transactions');
  await see(next, 'All done');
  expect((await amounts()).toSorted()).toEqual([2000, 2000, 3100, 3100]);
});

test('asks it in French of an OFX file whose only debit has no minus', async () => {
  const { amounts, page } = await opened('fr-CA');
  const text = ofxOf([['2026-11-02', 12.5, 'IGA']]).replace('OTHER', 'DEBIT');
  await chooseFiles(page, [{ name: 'releve.ofx', text }]);
  await press(page, /^Les montants positifs/);
  await press(page, 'Ajouter 1 transaction');
  await see(page, 'C’est fait');
  expect(await amounts()).toEqual([1250]);
});

test('refuses files that are too large without sending them, and takes the next', async () => {
  const { page } = await opened();
  const sent: string[] = [];
  page.on('request', (request) => request.method() === 'POST' && sent.push(request.url()));
  const folder = scratchFolder();
  const alertFor = async (...sizes: number[]) => {
    const paths = sizes.map((size, at) => {
      const path = join(folder, `${at}.csv`);
      writeFileSync(path, '');
      truncateSync(path, size);
      return path;
    });
    await page.locator('input[type=file]').setInputFiles(paths);
    return page.getByRole('alert').textContent();
  };
  expect(await alertFor(MAX_FILE_BYTES + 1)).toMatch(/^0\.csv: A file can be at most 25 MB/);
  expect(await alertFor(10, MAX_FILE_BYTES, MAX_FILE_BYTES)).toContain('together can be at most 25 MB');
  expect(await axeViolations(page)).toEqual([]);
  expect(sent).toEqual([]);
  await chooseFiles(page, [CARD_FILE]);
  await see(page, 'Does this look right?');
});

test('reads a picked file once, so that it is added though it has changed since', async () => {
  const { amounts, page } = await opened();
  const path = join(scratchFolder(), 'card.csv');
  writeFileSync(path, CARD_FILE.text);
  await page.locator('input[type=file]').setInputFiles(path);
  await see(page, 'Does this look right?');
  utimesSync(path, 1, 1);
  await press(page, 'Add 3 transactions');
  await see(page, 'All done');
  expect(await amounts()).toHaveLength(3);
});

test('names a refused file, goes on with the others, and puts Add after every choice', async () => {
  const { amounts, page } = await opened();
  await chooseFiles(page, [CHECKING_FILE, { name: 'scan.pdf', text: '%PDF-1.7' }, CARD_FILE]);
  await see(page, /^scan\.pdf: /);
  const add = page.getByRole('button', { name: 'Add 6 transactions' });
  expect((await add.boundingBox())!.y).toBeGreaterThan(
    (await page.getByLabel('Type').last().boundingBox())!.y,
  );
  await add.click();
  await see(page, 'All done');
  expect(await amounts()).toHaveLength(6);
});

test('lists the rows that it will skip, and swaps money in and out', async () => {
  const { user, page } = await opened();
  await user.upload('a.csv', CARD_FILE.text, { accountName: 'Visa' });
  await chooseFiles(page, [CARD_FILE]);
  await page.getByText('Already here, so skipped: 3').click();
  expect(await page.locator('details li').count()).toBe(3);
  expect(await axeViolations(page)).toEqual([]);
  await press(page, 'Cancel');
  await chooseFiles(page, [CHECKING_FILE]);
  await press(page, 'Swap money in and out');
  await see(page, '+$3,000.00');
});

test('asks which of two cards a file continues', async () => {
  const { user, page } = await opened();
  await user.upload('a.csv', CARD_FILE.text, { accountName: 'Visa' });
  await user.upload('b.csv', CARD_FILE.text, { accountName: 'Travel' });
  await chooseFiles(page, [{ name: 'next.csv', text: CARD_FILE.text.replace(/\b10\//g, '11/') }]);
  await see(page, 'Which account is this file from?');
  expect(await axeViolations(page)).toEqual([]);
  await press(page, 'Travel');
  await press(page, 'Add 3 transactions');
  await see(page, 'All done');
  expect((await user.sync()).all('account').find(({ files }) => files?.length === 2)?.name).toBe('Travel');
});
