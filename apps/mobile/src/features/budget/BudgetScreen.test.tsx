import { put } from '@savings-rate/domain/ledger/change';
import { EXPENSE_CATEGORY_IDS } from '@savings-rate/domain/transactions/categories';
import { aTransaction } from '@savings-rate/domain/testing/builders';
import { screen } from '@testing-library/react-native';
import { press, type } from '../../testing/acts';
import { renderApp, settle } from '../../testing/render';

const diningPlan = (month: string, plannedCents: number) =>
  put('budgetLine', { id: `${month}:dining`, month, categoryId: 'dining', plannedCents, currency: 'USD' });

test('the chart speaks its largest categories and the rest', async () => {
  const transactions = EXPENSE_CATEGORY_IDS.slice(0, 10).map((categoryId) => aTransaction({ categoryId }));
  await renderApp({ path: 'budget', transactions });
  const spoken =
    'Spending by category: Housing 10%, Bills 10%, Groceries 10%, Dining 10%, Everything else 60%';
  expect(await screen.findByLabelText(spoken)).toBeTruthy();
});

test('a month of refunds alone has no chart, and says why', async () => {
  await renderApp({ path: 'budget', transactions: [aTransaction({ amountCents: -6400 })] });
  expect(await screen.findByText('Not in the chart, as refunds exceed spending: Shopping.')).toBeTruthy();
  expect(screen.queryByLabelText(/Spending by category/)).toBeNull();
});

test('a bad amount is explained, and an empty one removes the plan', async () => {
  const server = await renderApp({ path: 'budget', more: [diningPlan('2026-11', 20_000)] });
  await press(/Dining/);
  await type('Planned for November', '-5');
  await press('Save');
  expect(screen.getByText('The amount cannot be negative.')).toBeTruthy();
  await type('Planned for November', '');
  await press('Save');
  await settle();
  expect(server.ledger.count('budgetLine')).toBe(0);
});

test('copying asks before it replaces an amount', async () => {
  const more = [diningPlan('2026-10', 30_000), diningPlan('2026-11', 20_000)];
  await renderApp({ path: 'budget', more });
  await press('Copy last month’s plan');
  await press('Replace');
  expect(await screen.findByText('$300.00 planned')).toBeTruthy();
});

test('a sheet with a typed amount asks before it closes', async () => {
  await renderApp({ path: 'budget' });
  await press(/Dining/);
  await type('Planned for November', '80');
  await press('Close');
  await press('Keep editing');
  expect(screen.getByDisplayValue('80')).toBeTruthy();
  await press('Close');
  await press('Discard');
  expect(screen.queryByDisplayValue('80')).toBeNull();
});

test('a plan is compared with the spending that it covers', async () => {
  const dining = aTransaction({ categoryId: 'dining', amountCents: 5000 });
  const server = await renderApp({
    path: 'budget',
    transactions: [dining],
    more: [diningPlan('2026-11', 20_000)],
  });
  expect(await screen.findByText('of $200.00 planned')).toBeTruthy();
  server.change([put('transaction', aTransaction({ categoryId: 'housing', amountCents: 150_000 }))]);
  await settle();
  expect(screen.getByText('$50.00 of $200.00 in planned categories')).toBeTruthy();
  expect(screen.queryByText('of $200.00 planned')).toBeNull();
});

test('a category with no plan shows only what was spent', async () => {
  await renderApp({
    path: 'budget',
    transactions: [aTransaction({ categoryId: 'dining', amountCents: 5000 })],
  });
  expect(await screen.findByRole('button', { name: /Dining/ })).toHaveTextContent(/Dining\$50\.00$/);
});
