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

const pay = (date, amountCents) => aTransaction({ date, amountCents, categoryId: 'pay', payee: 'Northwind' });

test('a change from an absurd rate is explained in dollars', async () => {
  const rows = [
    pay('2026-09-01', -10_000),
    aTransaction({ date: '2026-09-02', amountCents: 400_000 }),
    pay('2026-10-01', -500_000),
    aTransaction({ date: '2026-10-02', amountCents: 300_000 }),
  ];
  await renderApp({ path: 'rate/2026-10', transactions: rows });
  expect(await screen.findByText('Why you are $5,900 ahead')).toBeOnTheScreen();
  for (const text of ['+$4,900.00', '+$1,000.00']) expect(screen.getByText(text)).toBeOnTheScreen();
});

test('what is saved at work is given once, and joins the take-home line', async () => {
  const rows = [
    pay('2026-09-15', -400_000),
    pay('2026-10-15', -400_000),
    aTransaction({ date: '2026-10-02', amountCents: 600_000 }),
  ];
  const server = await renderApp({ path: 'rate/2026-09--2026-10', transactions: rows });
  fireEvent.press(await screen.findByText(/This is take-home money/));
  const field = screen.getByLabelText('Northwind: saved from each pay');
  fireEvent.changeText(field, '-5');
  press('Save');
  expect(screen.getByText('Enter an amount of zero or more.')).toBeOnTheScreen();
  fireEvent.changeText(field, '1,000');
  press('Save');
  expect(await screen.findByText(/With the \$2,000 you saved at work, your rate is 40.0%/)).toBeOnTheScreen();
  expect(screen.getByText('You kept 25.0% of your income')).toBeOnTheScreen();
  await settle();
  expect(server.ledger.profile.savedAtWork).toEqual([
    { employer: 'northwind', perPayCents: 100_000, from: '2026-09-15' },
  ]);
});

test('Kept opens where the money is now', async () => {
  const saved = aTransaction({
    amountCents: 100_000,
    categoryId: 'transfer',
    reason: 'own_savings',
    payee: 'Vanguard',
  });
  await renderApp({ path: 'rate/2026-11', transactions: [...transactions, saved] });
  fireEvent.press(await screen.findByText('Kept'));
  expect(await screen.findByText('You kept $1,170.00')).toBeOnTheScreen();
  expect(screen.getByText('+$170.00')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Vanguard'));
  expect(await screen.findByTestId('total')).toHaveTextContent(/1 transaction\$1,000\.00/);
});

test('a month without data says so', async () => {
  await renderApp({ path: 'rate/2020-01', transactions });
  expect(await screen.findByText('January 2020: no transactions')).toBeOnTheScreen();
});
