import { put } from '@savings-rate/domain/ledger/change';
import { anAccount, aTransaction, TEST_NOW } from '@savings-rate/domain/testing/builders';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { renderApp, settle } from '../../testing/render';

const month = (date, income, spending) => [
  aTransaction({ date, amountCents: -income * 100, categoryId: 'pay', reason: 'pay' }),
  aTransaction({ date, amountCents: spending * 100 }),
];
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const advice = {
  id: '2026-11-27',
  date: '2026-11-27',
  locale: 'en',
  kind: 'fees',
  feedback: 'none',
} as const;

test('with nothing linked, offers to link', async () => {
  await renderApp({ accounts: [] });
  expect(await screen.findByText('Link an account to see your rate')).toBeOnTheScreen();
  expect(screen.queryByTestId('rate')).toBeNull();
});

test('shows the rate, its change and a spoken trend whose points open their month', async () => {
  await renderApp({ transactions: [...month('2026-10-02', 5000, 3990), ...month('2026-11-02', 5000, 3830)] });
  expect(await screen.findByTestId('rate')).toHaveTextContent('23.4%');
  expect(screen.getByText('3.2 points from October')).toBeOnTheScreen();
  expect(
    screen.getByLabelText(/September 2026, no rate; October 2026, 20.2%; November 2026, 23.4% so far/),
  ).toBeOnTheScreen();
  press('October 2026, 20.2%');
  expect(await screen.findByText('You kept 20.2% of your income')).toBeOnTheScreen();
});

test('before payday, a few cents of interest are no rate, and the last months lead to their questions', async () => {
  const gift = {
    amountCents: -90_000,
    categoryId: 'other_income',
    reason: 'from_person',
    doubt: 'always',
  } as const;
  const transactions = [
    ...['08', '09', '10'].flatMap((number) => month(`2026-${number}-29`, 5000, 4000)),
    aTransaction({ date: '2026-10-12', ...gift }),
    aTransaction({ date: '2026-11-02', amountCents: 150_000 }),
    aTransaction({ date: '2026-11-01', amountCents: -42, categoryId: 'other_income', reason: 'interest' }),
  ];
  await renderApp({
    accounts: [anAccount({ coverage: [{ from: '2026-08-01', to: '2026-11-27' }] })],
    transactions,
  });
  expect(await screen.findByText('About $5,000 of pay is still to come.')).toBeOnTheScreen();
  expect(screen.getByTestId('rate')).toHaveTextContent('—');
  expect(screen.getByText('Only $0.42 has come in. You spent $1,500.')).toBeOnTheScreen();
  expect(screen.getByTestId('recent')).toHaveTextContent(/Last 3 months · 1 to check24\.5%/);
  fireEvent.press(screen.getByTestId('recent'));
  expect(await screen.findByText('You kept 24.5% of your income')).toBeOnTheScreen();
});

test('with only a card, asks for the account where pay arrives', async () => {
  await renderApp({ accounts: [anAccount({ type: 'credit' })], transactions: [aTransaction()] });
  expect(await screen.findByText('No income recorded this month. You spent $10.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add the account where your pay arrives' })).toBeOnTheScreen();
});

test('on Standard, a layout from the trial hides nothing', async () => {
  const widgets = (['rate', 'advice', 'goals'] as const).map((key) => ({ key, visible: key === 'rate' }));
  await renderApp({
    profile: { trialEndsAt: TEST_NOW - 1 },
    more: [
      put('layout', { id: 'own', widgets }),
      put('advice', { ...advice, title: 'Fees', body: 'They cost $35.' }),
    ],
  });
  expect(await screen.findByTestId('advice')).toBeOnTheScreen();
});

test('says how much more went out, in French', async () => {
  await renderApp({ profile: { locale: 'fr-CA' }, transactions: month('2026-11-02', 5000, 5400) });
  expect(
    await screen.findByText('Vous avez dépensé 400 $ de plus que vos revenus de 5 000 $.'),
  ).toBeOnTheScreen();
  expect(screen.getByTestId('rate')).toHaveTextContent('−8,0 %');
});

test('without data this month, leads to the latest month however old', async () => {
  const accounts = [anAccount({ coverage: [{ from: '2025-03-01', to: '2025-03-31' }] })];
  await renderApp({ accounts, transactions: month('2025-03-02', 1000, 900) });
  expect(await screen.findByTestId('rate')).toHaveTextContent('10.0%');
  for (const text of ['Mar 2025', 'No income recorded in November.'])
    expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'March 2025, 10.0%' })).toBeOnTheScreen();
});

test('shows Standard nothing of Pro', async () => {
  await renderApp({ profile: { trialEndsAt: TEST_NOW - 1 }, transactions: month('2026-11-02', 10, 5) });
  await screen.findByTestId('rate');
  expect(screen.queryByRole('button', { name: /Edit layout|Context/ })).toBeNull();
});

test('reorders the cards by drag and hides one', async () => {
  const server = await renderApp();
  press('Edit layout');
  act(() =>
    fireGestureHandler(getByGestureTestId('drag-goals'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationY: -60 },
      { state: State.END, translationY: -300 },
    ]),
  );
  fireEvent.press(screen.getByRole('switch', { name: 'Today’s advice' }));
  await settle();
  expect(server.ledger.all('layout')[0]?.widgets).toEqual([
    { key: 'goals', visible: true },
    { key: 'rate', visible: true },
    { key: 'advice', visible: false },
  ]);
});

test('opens today’s card, where it can be marked helpful', async () => {
  const server = await renderApp({
    more: [put('advice', { ...advice, title: 'Fees', body: 'They cost $35.' })],
  });
  press(/They cost \$35/);
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Helpful' }));
  await settle();
  expect(server.ledger.get('advice', advice.id)?.feedback).toBe('helpful');
});
