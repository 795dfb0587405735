import { anAccount, aTransaction } from '@savings-rate/domain/testing/builders';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp, settle } from '../../testing/render';

const transactions = [
  aTransaction({ amountCents: -482_000, categoryId: 'pay', reason: 'pay', payee: 'Northwind' }),
  aTransaction({ amountCents: 389_400 }),
  aTransaction({ amountCents: -6400, reason: 'refund' }),
  aTransaction({
    id: 'asked',
    amountCents: -18_000,
    payee: 'J. Rivera',
    categoryId: 'other_income',
    reason: 'from_person',
    doubt: 'always',
  }),
];
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('an answer moves the rate and can be undone', async () => {
  const server = await renderApp({ path: 'rate/2026-11', transactions });
  expect(await screen.findByText(/If you were paid back, your rate would be 24.3%/)).toBeOnTheScreen();
  press('Paid back');
  fireEvent.press(await screen.findByRole('radio', { name: 'Dining' }));
  expect(screen.getByText('You kept 24.3% of your income')).toBeOnTheScreen();
  await settle();
  expect(server.ledger.get('transaction', 'asked')?.categoryId).toBe('dining');
  press('Undo your answer about J. Rivera');
  await settle();
  expect(screen.getByText('You kept 23.4% of your income')).toBeOnTheScreen();
});

test('a category names its refund and opens its transactions', async () => {
  await renderApp({ path: 'rate/2026-11', transactions });
  fireEvent.press(await screen.findByText('after a refund of $64.00'));
  expect(await screen.findByTestId('total')).toHaveTextContent(/2 transactions\$3,830\.00/);
  expect(screen.getAllByTestId('transaction')).toHaveLength(2);
});

test('names the days that an account lacks', async () => {
  const accounts = [anAccount({ coverage: [{ from: '2026-11-01', to: '2026-11-12' }] })];
  await renderApp({ path: 'rate/2026-11', accounts, transactions });
  expect(
    await screen.findByText(/Checking ••1111 has no data from November 13 to November 27/),
  ).toBeOnTheScreen();
});

test('early in a month, points that mostly cancel out wait until they are asked for', async () => {
  const pay = (date, amountCents) => aTransaction({ date, amountCents, categoryId: 'pay' });
  const rows = [
    pay('2026-10-01', -500_000),
    aTransaction({ date: '2026-10-02', amountCents: 400_000 }),
    pay('2026-11-01', -100_000),
    aTransaction({ date: '2026-11-02', amountCents: 70_000 }),
  ];
  await renderApp({ path: 'rate/2026-11', transactions: rows });
  expect(await screen.findByText('Too early to compare with October')).toBeOnTheScreen();
  expect(screen.queryByText('−320.0')).toBeNull();
  press('Compare anyway');
  for (const text of [/^Why it rose 10.0/, '−320.0', '+330.0'])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

test('a month without data says so', async () => {
  await renderApp({ path: 'rate/2020-01', transactions });
  expect(await screen.findByText('No transactions for January 2020')).toBeOnTheScreen();
});
