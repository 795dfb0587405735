import { expect, it } from 'vitest';
import { TRIAL_MS } from '../account/tiers';
import { applyAfterChange } from '../ledger/afterChange';
import { Draft } from '../ledger/draft';
import type { Ledger } from '../ledger/ledger';
import type { Transaction } from '../records/transaction';
import { aLedger, applyEdit, aTransaction, TEST_NOW } from '../testing/builders';

function keptForShop(wholePayee?: boolean): Ledger {
  const rows = [{ id: 'a' }, { id: 'b' }, { id: 'c', payee: 'Bakery' }];
  const ledger = aLedger({ transactions: rows.map(aTransaction) });
  applyEdit(ledger, 'setPayeeContext', { id: 'a', contextId: 'business', wholePayee });
  return ledger;
}

/** The context that a new row gets, in a change that also stores some rows anew. */
function contextOfNew(ledger: Ledger, fields: Partial<Transaction> = {}, reread: Transaction[] = []) {
  const [draft, row] = [new Draft(ledger), aTransaction(fields)];
  for (const each of [...reread, row]) draft.put('transaction', each);
  applyAfterChange(draft);
  ledger.apply(draft.changes());
  return ledger.require('transaction', row.id).contextId;
}

const contexts = (ledger: Ledger) => ['a', 'b', 'c'].map((id) => ledger.require('transaction', id).contextId);

it('reaches the payee’s new rows and refunds, and earlier ones only when asked', () => {
  const ledger = keptForShop();
  expect(contexts(ledger)).toEqual(['business', undefined, undefined]);
  expect(
    [{}, { amountCents: -500 }, { payee: 'Bakery' }].map((fields) => contextOfNew(ledger, fields)),
  ).toEqual(['business', 'business', undefined]);
  expect(contexts(keptForShop(true))).toEqual(['business', 'business', undefined]);
});

it('holds through one row’s exception, and ends when it is switched off from any row', () => {
  const ledger = keptForShop();
  applyEdit(ledger, 'editTransaction', { id: 'a', contextId: 'joint' });
  expect(contextOfNew(ledger)).toBe('business');
  applyEdit(ledger, 'setPayeeContext', { id: 'b', contextId: null });
  expect(contextOfNew(ledger)).toBeUndefined();
  expect(contexts(ledger)).toEqual(['joint', undefined, undefined]);
});

it('follows its rows when payees are cleaned another way, also into two', () => {
  const ledger = keptForShop();
  const reread = ['a', 'b'].map((id) => ({ ...ledger.require('transaction', id), payeeKey: `shop ${id}` }));
  expect(contextOfNew(ledger, { payeeKey: 'shop a' }, reread)).toBe('business');
  expect(contextOfNew(ledger, { payeeKey: 'shop b' })).toBe('business');
});

it('needs Pro', () => {
  const input = { id: 'a', contextId: null };
  expect(() => applyEdit(keptForShop(), 'setPayeeContext', input, TEST_NOW + TRIAL_MS + 1)).toThrow(
    expect.objectContaining({ code: 'pro_required' }),
  );
});
