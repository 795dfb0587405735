import { expect, it } from 'vitest';
import { remove } from '../ledger/change';
import { Draft } from '../ledger/draft';
import type { Ledger } from '../ledger/ledger';
import type { Transaction } from '../records/transaction';
import { aLedger, applyEdit, aTransaction } from '../testing/builders';
import { carryLessons, withLesson } from './rereading';

const PAY = { categoryId: 'pay', reason: 'pay' } as const;
const deposit = (id: string, fields: Partial<Transaction> = {}) =>
  aTransaction({ id, amountCents: -5000, categoryId: 'other_income', doubt: 'always', ...fields });

/** Reads rows again with these changes, and gives the category that a new row like each would be taught. */
function reread(ledger: Ledger, changes: Record<string, Partial<Transaction>>) {
  const draft = new Draft(ledger);
  const rereadings = Object.entries(changes).map(([id, fields]) => {
    const before = ledger.require('transaction', id);
    return { before, after: { ...before, ...fields } };
  });
  carryLessons(draft, rereadings);
  const taught = (before: Transaction | undefined, after: Transaction) =>
    withLesson(draft, { before, after }).taughtCategoryId;
  return {
    next: rereadings.map(({ after }) => taught(undefined, after)),
    kept: rereadings.map(({ before, after }) => taught(before, after)),
  };
}

function taughtLedger(...more: Transaction[]) {
  const ledger = aLedger({ transactions: [deposit('teacher'), deposit('pupil'), ...more] });
  applyEdit(ledger, 'editTransaction', { id: 'teacher', categoryId: 'transfer' });
  return ledger;
}

it('follows a payee that is split in two, but not to rows that it never reached', () => {
  const ledger = taughtLedger(deposit('sure', { doubt: undefined }));
  const changes = { teacher: { payeeKey: 'a' }, pupil: { payeeKey: 'b' }, sure: { payeeKey: 'c' } };
  expect(reread(ledger, changes).next).toEqual(['transfer', 'transfer', undefined]);
});

it('follows any of the payee’s rows once its teacher is gone', () => {
  const ledger = taughtLedger(deposit('sure', { doubt: undefined }));
  ledger.apply([remove('transaction', 'teacher')]);
  expect(reread(ledger, { sure: { payeeKey: 'c' } }).next).toEqual(['transfer']);
});

it('gives two payees that become one the newer teacher’s lesson, and leaves their rows as they were', () => {
  const ledger = taughtLedger(deposit('newer', { payee: 'Other', date: '2026-11-20' }));
  applyEdit(ledger, 'editTransaction', { id: 'newer', categoryId: 'dining' });
  const { next, kept } = reread(ledger, {
    pupil: { payeeKey: 'a' },
    teacher: { payeeKey: 'a' },
    newer: { payeeKey: 'a' },
  });
  expect([next[0], kept[0]]).toEqual(['dining', 'transfer']);
});

it('captures recognised pay only when the row that taught it turns out to be pay too', () => {
  expect(reread(taughtLedger(), { pupil: { guess: PAY } }).kept).toEqual([undefined]);
  expect(reread(taughtLedger(), { pupil: { guess: PAY }, teacher: { guess: PAY } }).kept[0]).toBe('transfer');
});
