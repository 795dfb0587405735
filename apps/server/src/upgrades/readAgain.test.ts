import { readFileSync } from 'node:fs';
import type { Change } from '@savings-rate/domain/ledger/change';
import type { Transaction } from '@savings-rate/domain/records/transaction';
import { expect, test, vi } from 'vitest';
import { startTestServer, type BriefRow } from '../testing/testServer';
import { placeAllAgain } from '../import/ingest';

// A later release: its lexicon knows three more names, and it cleans payees into other keys.
vi.mock('../import/categorize/knowledge/merchants.json', async (original) => {
  const lists = (await original()).default;
  return { default: { ...lists, coffee: [...lists.coffee, 'Zorbex Roasters=Zorbex Beans'] } };
});
vi.mock('../import/categorize/knowledge/institutions.json', async (original) => {
  const lists = (await original()).default;
  const payroll = [...lists.payroll, 'Halvorsen Group=Halvorsen'];
  return { default: { ...lists, payroll, loan: [...lists.loan, 'Velmora Finance=Velmora KTS'] } };
});
vi.mock('../import/categorize/payees', async (original) => {
  const { findPayee } = await original();
  const reversed = (key?: string) => key && [...key].reverse().join('');
  return {
    findPayee: (...given) => ({ ...findPayee(...given), payeeKey: reversed(findPayee(...given).payeeKey) }),
  };
});

/** Three months of fifteen payees, with edits, lessons and subscription choices, as release 0.1.0 stored them. */
const RELEASED: Change[] = JSON.parse(
  readFileSync(new URL('fixtures/lessons-0.1.json', import.meta.url), 'utf8'),
);
const ROWS = RELEASED.flatMap(({ kind, record }) => (kind === 'transaction' ? (record as Transaction) : []));

async function upgraded() {
  const server = await startTestServer();
  const user = await server.signUp();
  await server.services.ledgers.write(user.id, ({ draft }) => {
    for (const { kind, record } of RELEASED) draft.put(kind, record);
  });
  await server.services.ledgers.write(user.id, (write) => placeAllAgain(server.services, write));
  return { server, user, ledger: await user.sync() };
}

test('reads every row again, and keeps each edit, taught category and subscription choice', async () => {
  const { ledger } = await upgraded();
  const payees = new Set(ledger.all('transaction').map(({ payee }) => payee));
  expect([...payees]).toEqual(
    expect.arrayContaining(['Zorbex Roasters', 'Halvorsen Group', 'Velmora Finance']),
  );
  for (const {
    id,
    categorySource,
    categoryId,
    reason,
    notes,
    excludedFromRate,
    monthShift,
    payeeKey,
  } of ROWS) {
    const row = ledger.require('transaction', id);
    expect(row.payeeKey).not.toBe(payeeKey);
    expect([row.notes, row.excludedFromRate, row.monthShift]).toEqual([notes, excludedFromRate, monthShift]);
    if (categorySource === 'user') expect(row).toMatchObject({ categoryId, reason });
  }
  const chosen = ledger.all('recurringCharge').filter(({ status }) => status !== 'detected');
  expect(chosen.map(({ payee, status }) => `${payee} ${status}`).sort()).toEqual([
    'Netflix confirmed',
    'Zinnia Streams ignored',
  ]);
});

test('every lesson still reaches its payee’s next row, and goes with the choice that taught it', async () => {
  const { server, user, ledger } = await upgraded();
  const teachers = ROWS.filter(({ reason }) => reason === 'user');
  expect(teachers).toHaveLength(RELEASED.filter(({ kind }) => kind === 'lesson').length);
  const again = teachers.map((row): BriefRow => ['2026-11-20', -row.amountCents / 100, row.description]);
  const added = await server.addRows(user, again, ledger.all('account')[0]);
  expect(added.map(({ description, categoryId, reason }) => [description, categoryId, reason])).toEqual(
    teachers.map(({ description, categoryId }) => [description, categoryId, 'lesson']),
  );

  for (const { id } of teachers) await user.edit('editTransaction', { id, categoryId: null });
  expect((await user.sync()).all('lesson')).toEqual([]);
});
