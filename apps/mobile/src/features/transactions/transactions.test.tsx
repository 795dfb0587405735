import { put } from '@savings-rate/domain/ledger/change';
import type { Locale } from '@savings-rate/domain/common/locale';
import { REASONS, type Transaction } from '@savings-rate/domain/records/transaction';
import { aGoal, aLedger, anAccount, aTransaction, TEST_NOW } from '@savings-rate/domain/testing/builders';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Text } from 'react-native';
import { press } from '../../testing/acts';
import { renderApp, settle } from '../../testing/render';
import { countingOf } from './parts/countingSentence';

const splits = [
  { categoryId: 'groceries' as const, amountCents: 8000 },
  { categoryId: 'transfer' as const, amountCents: 4000 },
];
const shop = aTransaction({ id: 'shop', amountCents: 12_000 });
const cafe = aTransaction({ id: 'cafe', payee: 'Café Dépôt', categoryId: 'coffee', date: '2026-11-12' });
const expired = { trialEndsAt: TEST_NOW - 1 };

describe('the list', () => {
  test('leads to linking when it is empty', async () => {
    await renderApp({ path: 'transactions' });
    expect(await screen.findByRole('button', { name: 'Link an account' })).toBeTruthy();
  });

  test('groups rows by date, and searches them', async () => {
    await renderApp({ path: 'transactions', transactions: [shop, cafe] });
    await screen.findByText('Tuesday, November 10');
    fireEvent.changeText(screen.getByLabelText('Search'), 'depot');
    expect(screen.getByText('Thursday, November 12')).toBeTruthy();
    expect(screen.queryByText('Corner Shop')).toBeNull();
  });

  test('selects on a long press, until Android’s Back', async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    await renderApp({ path: 'transactions', transactions: [shop, cafe] });
    fireEvent(await screen.findByText('Corner Shop'), 'longPress');
    expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(/Corner Shop/);
    await press('Select all');
    expect(screen.getByText('2 selected')).toBeTruthy();
    const [, onBack] = listen.mock.lastCall;
    act(() => expect(onBack()).toBe(true));
    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  test('asks before a batch’s category erases a split', async () => {
    const server = await renderApp({ path: 'transactions', transactions: [{ ...shop, splits }, cafe] });
    fireEvent(await screen.findByText('Corner Shop'), 'longPress');
    await press(/Café Dépôt/, 'checkbox');
    await press('Category');
    await press('Dining', 'radio');
    await screen.findByText('Replace 1 split?');
    await press('Replace');
    await screen.findByLabelText('Search');
    await settle();
    expect(server.ledger.all('transaction').map((row) => [row.categoryId, row.splits])).toEqual([
      ['dining', undefined],
      ['dining', undefined],
    ]);
  });

  test('answers a Standard user’s long press with the paywall', async () => {
    await renderApp({ path: 'transactions', transactions: [shop], profile: expired });
    fireEvent(await screen.findByText('Corner Shop'), 'longPress');
    await screen.findByText('Standard and Pro');
    expect(screen.queryByText('1 selected', { includeHiddenElements: true })).toBeNull();
  });
});

describe('a transaction', () => {
  test('shows a conversion with the day of its rate', async () => {
    await renderApp({ path: 'transactions/shop', transactions: [shop], profile: { homeCurrency: 'CAD' } });
    expect(await screen.findByText('US$120.00')).toBeTruthy();
    expect(screen.getByText('$167.52 at the rate of Oct 30, 2026')).toBeTruthy();
  });

  test.each([
    [12_000, /Lowers income: a tax or a work cost/],
    [-12_000, /Counts as income/],
  ])('of %i cents says what Other income would do to it', async (amountCents, effect) => {
    await renderApp({ path: 'transactions/shop', transactions: [{ ...shop, amountCents }] });
    await press(/^Category/);
    expect(screen.getByRole('radio', { name: /Other income/ })).toHaveTextContent(effect);
  });

  test('keeps a note that is too long in its field, and saves it once it fits', async () => {
    const server = await renderApp({ path: 'transactions/shop', transactions: [shop] });
    const notes = await screen.findByLabelText('Notes');
    fireEvent.changeText(notes, 'x'.repeat(1001));
    await press('Back');
    await press('Keep editing');
    expect(screen.getByText('Notes can have up to 1000 characters.')).toBeTruthy();
    expect(screen.getByDisplayValue('x'.repeat(1001))).toBeTruthy();
    fireEvent.changeText(notes, 'For Sam');
    await press('Back');
    await settle();
    expect(server.ledger.require('transaction', 'shop').notes).toBe('For Sam');
  });

  test('splits a paycheque, with a deduction typed as a negative line', async () => {
    const pay = aTransaction({ id: 'pay', amountCents: -200_000, categoryId: 'pay', reason: 'pay' });
    const server = await renderApp({ path: 'transactions/pay/split', transactions: [pay] });
    await press(/^Category, line 2/);
    await press('Health', 'radio');
    fireEvent.changeText(screen.getByLabelText('Amount, line 2'), '-45,50');
    await press('Save');
    await settle();
    expect(server.ledger.require('transaction', 'pay').splits).toEqual([
      { categoryId: 'pay', amountCents: -204_550 },
      { categoryId: 'health', amountCents: 4550 },
    ]);
  });

  test('gives all of its amount to the first goal unless told otherwise', async () => {
    const more = [put('goal', aGoal())];
    const server = await renderApp({ path: 'transactions/shop/allocate', transactions: [shop], more });
    await press('Save');
    await settle();
    expect(server.ledger.all('contribution')).toMatchObject([{ goalId: 'goal', amountCents: 12_000 }]);
  });

  test('still shows its split after the trial, behind a lock', async () => {
    await renderApp({ path: 'transactions/shop', transactions: [{ ...shop, splits }], profile: expired });
    fireEvent.press(await screen.findByText(/Groceries · \$80\.00/));
    expect(await screen.findByText('Standard and Pro')).toBeTruthy();
  });
});

describe('how it counts', () => {
  const ledger = aLedger({
    accounts: [anAccount(), anAccount({ id: 'loan', name: 'Car loan', includeInRate: false })],
  });
  const sentenceOf = (fields: Partial<Transaction>, locale: Locale = 'en') =>
    render(<Text>{countingOf(ledger, aTransaction(fields), locale).sentence}</Text>).root;

  test.each<[Partial<Transaction>, string]>([
    [{ accountId: 'loan', pending: true }, 'Not counted: Car loan is left out of your rate.'],
    [{ pending: true, excludedFromRate: true }, 'Not counted: it is still pending at your bank.'],
    [{ excludedFromRate: true, splits }, 'Not counted: you excluded it from your rate.'],
    [{ currency: 'EUR' }, 'Not counted: we have no exchange rate for EUR.'],
    [
      { categoryId: 'transfer', reason: 'pair' },
      'Not counted: it is money moved between two of your accounts.',
    ],
    [
      { amountCents: -500, reason: 'refund' },
      'Lowers November’s spending: a refund is spending that came back, not income.',
    ],
    [
      { categoryId: 'pay', reason: 'returned_payment' },
      'Lowers November’s income: it undoes a payment that was returned or cancelled.',
    ],
    [
      { amountCents: -500, categoryId: 'pay', reason: 'pay', monthShift: 1 },
      'Counts as income in December: it reads as pay or a pension.',
    ],
    [
      { payee: '<b>{{month}}', reason: 'lesson' },
      'Counts as spending in November: you chose Shopping for <b>{{month}}.',
    ],
    [
      { amountCents: 12_000, splits },
      'You split it: in November, $80.00 counts as spending; $40.00 is a transfer, so it is not counted.',
    ],
  ])('%j', (fields, sentence) => {
    expect(sentenceOf(fields)).toHaveTextContent(sentence);
  });

  test.each(REASONS)('%s has a whole sentence in each language', (reason) => {
    expect(sentenceOf({ reason })).toHaveTextContent(/^Counts as spending in November: [^{}_]{15,}\.$/);
    expect(sentenceOf({ reason }, 'fr-CA')).toHaveTextContent(
      /^Compte comme dépense en novembre\s: [^{}_]{15,}\.$/,
    );
  });
});
