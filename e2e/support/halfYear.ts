import type { CategoryId } from '@savings-rate/domain/transactions/categories';
import type { SignUpInput } from '@savings-rate/domain/account/credentials';
import type { Transaction } from '@savings-rate/domain/records/transaction';
import { anAccount, aTransaction } from '@savings-rate/domain/testing/builders';
import type { TestServer } from '../../apps/server/src/testing/testServer';
import { succeeded, type TestUser } from '../../apps/server/src/testing/testUser';

/** Dollars are positive for money out. */
const row = (
  day: string,
  dollars: number,
  payee: string,
  categoryId: CategoryId,
  more: Partial<Transaction> = {},
) =>
  aTransaction({ date: `2026-${day}`, amountCents: Math.round(dollars * 100), payee, categoryId, ...more });

const EARLIER_SPENDING = { '06': 1960, '07': 2210, '08': 1810, '09': 1760, '10': 1700 };

/** November stands at 23.4%, and has something in every part of the explanation. */
export const halfYearRows = (): Transaction[] => [
  ...Object.entries(EARLIER_SPENDING).flatMap(([month, dollars]) => [
    row(`${month}-01`, 1750, 'Maple Court', 'housing'),
    row(`${month}-02`, -5000, 'Northwind', 'pay', { reason: 'pay' }),
    row(`${month}-12`, 540, 'Chipotle', 'dining'),
    row(`${month}-14`, dollars, 'Kroger', 'groceries'),
  ]),
  row('11-01', 1750, 'Maple Court', 'housing'),
  row('11-02', -4820, 'Northwind', 'pay', { reason: 'pay' }),
  row('11-04', -180, 'J. Rivera', 'other_income', { reason: 'from_person', doubt: 'always' }),
  row('11-05', 395.3, 'Chipotle', 'dining'),
  row('11-06', 14.7, 'Chipotle', 'dining'),
  row('11-07', 354, 'Target', 'shopping'),
  row('11-08', -64, 'Target', 'shopping', { reason: 'refund' }),
  row('11-09', 720, 'Costco', 'groceries', {
    splits: [
      { categoryId: 'groceries', amountCents: 62_000 },
      { categoryId: 'health', amountCents: 10_000 },
    ],
  }),
  row('11-10', 310, 'Shell', 'transport', { contextId: 'business' }),
  row('11-11', 69.8, 'Tim Hortons', 'coffee', { currency: 'CAD' }),
  row('11-12', 300, 'Store Card', 'debt', { reason: 'unlinked_card' }),
  row('11-15', 2140, 'Visa payment', 'transfer', { id: 'out', twinId: 'in', reason: 'card_payment' }),
  row('11-16', -2140, 'Payment', 'transfer', { id: 'in', twinId: 'out', reason: 'pair', accountId: 'card' }),
  row('11-20', 500, 'Conference', 'leisure', { excludedFromRate: true }),
  row('11-27', 42.1, 'Kroger', 'groceries', { pending: true }),
];

/** A user with six months of categorised transactions and three goals. */
export async function halfYearUser(
  server: TestServer,
  fields?: Partial<SignUpInput>,
  rows = halfYearRows(),
): Promise<TestUser> {
  const user = await server.signUp(fields);
  await server.services.ledgers.write(user.id, ({ draft }) => {
    draft.put('link', { id: 'link', provider: 'statements', institutionName: '', status: 'active' });
    draft.put('account', anAccount());
    draft.put('account', anAccount({ id: 'card', name: 'Visa', mask: '2222', type: 'credit' }));
    for (const transaction of rows) draft.put('transaction', transaction);
  });
  for (const [index, name] of ['Emergency fund', 'Down payment', 'Summer trip'].entries()) {
    const goal = { id: `goal${index}`, name, targetCents: 1_000_000 * (index + 1), startingCents: 620_000 };
    succeeded(await user.edit('createGoal', goal));
  }
  // A sync waits only a moment for the day's advice, and a test should not depend on that race.
  await user.sync();
  await server.services.runner.runDue();
  return user;
}
