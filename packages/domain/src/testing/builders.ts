import { put, type Change } from '../ledger/change';
import { changesOfEdit, type EditInput, type EditName, type Edit } from '../edits/edits';
import { Ledger } from '../ledger/ledger';
import type { Account } from '../records/banking';
import { OWN_ID } from '../records/fields';
import type { Goal } from '../records/planning';
import type { Transaction } from '../records/transaction';
import type { Profile } from '../records/user';
import { TRIAL_MS } from '../account/tiers';

/** Noon in Toronto on 2026-11-27. */
export const TEST_NOW = Date.UTC(2026, 10, 27, 17);

export function aProfile(fields: Partial<Profile> = {}): Profile {
  return {
    id: OWN_ID,
    email: 'saver@example.com',
    locale: 'en',
    homeCurrency: 'USD',
    timeZone: 'America/Toronto',
    biometricEnabled: false,
    onboarded: true,
    trialEndsAt: TEST_NOW + TRIAL_MS,
    createdAt: TEST_NOW,
    ...fields,
  };
}

export function anAccount(fields: Partial<Account> = {}): Account {
  return {
    id: 'checking',
    linkId: 'link',
    name: 'Checking',
    mask: '1111',
    type: 'checking',
    currency: 'USD',
    includeInRate: true,
    closed: false,
    coverage: [{ from: '2026-01-01', to: '2026-11-27' }],
    ...fields,
  };
}

let transactionCount = 0;

/** A purchase, unless the fields say otherwise. Its guess follows its category, reason and doubt. */
export function aTransaction(fields: Partial<Transaction> = {}): Transaction {
  const { categoryId = 'shopping', reason = 'merchant', doubt, payee = 'Corner Shop' } = fields;
  transactionCount += 1;
  return {
    id: `t${String(transactionCount).padStart(6, '0')}`,
    accountId: 'checking',
    date: '2026-11-10',
    amountCents: 1000,
    currency: 'USD',
    description: payee.toUpperCase(),
    payee,
    payeeKey: payee.toLowerCase(),
    guess: { categoryId, reason, doubt },
    categoryId,
    reason,
    categorySource: 'ai',
    ...fields,
  };
}

export function aGoal(fields: Partial<Goal> = {}): Goal {
  return {
    id: 'goal',
    name: 'Summer trip',
    currency: 'USD',
    targetCents: 100_000,
    startingCents: 0,
    priority: 2,
    archived: false,
    congratulated: false,
    createdAt: TEST_NOW,
    ...fields,
  };
}

interface LedgerContents {
  profile?: Partial<Profile>;
  accounts?: Account[];
  transactions?: Transaction[];
  more?: Change[];
}

export function changesFor({
  profile,
  accounts = [anAccount()],
  transactions = [],
  more = [],
}: LedgerContents = {}): Change[] {
  return [
    put('profile', aProfile(profile)),
    ...accounts.map((account) => put('account', account)),
    ...transactions.map((transaction) => put('transaction', transaction)),
    ...more,
  ];
}

export function aLedger(contents?: LedgerContents): Ledger {
  return new Ledger(changesFor(contents));
}

export function applyEdit<Name extends EditName>(
  ledger: Ledger,
  name: Name,
  input: EditInput<Name>,
  now = TEST_NOW,
): void {
  ledger.apply(changesOfEdit(ledger, { name, input } as Edit, now));
}
