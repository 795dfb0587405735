import { truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { MAX_FILE_BYTES } from '../apps/server/src/import/formats/statement';
import { ofxOf } from '../apps/server/src/import/formats/testing';
import { scratchFolder } from '../apps/server/src/testing/scratch';
import { startTestServer } from '../apps/server/src/testing/testServer';
import { axeViolations } from './support/axe';
import { openApp, see } from './support/browser';
import { CARD_FILE, chooseFiles } from './support/linkPage';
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
