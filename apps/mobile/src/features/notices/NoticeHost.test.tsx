import { put } from '@savings-rate/domain/ledger/change';
import { aTransaction } from '@savings-rate/domain/testing/builders';
import { screen } from '@testing-library/react-native';
import { press } from '../../testing/acts';
import { renderApp, settle } from '../../testing/render';

const notice = (createdAt, about?) =>
  put('notice', { id: `n${createdAt}`, title: `Notice ${createdAt}`, body: '', createdAt, about });

test('shows the newest notice, then the next, until all are dismissed', async () => {
  const server = await renderApp({ more: [notice(1), notice(3), notice(2)] });
  await screen.findByText('Notice 3');
  await press('Dismiss notice');
  expect(screen.getByText('Notice 2')).toBeOnTheScreen();
  await press('Dismiss 2 notices');
  await settle();
  expect(server.ledger.count('notice')).toBe(0);
});

test('opens its transaction, where no notice covers the form', async () => {
  const row = aTransaction();
  await renderApp({ transactions: [row], more: [notice(1), notice(2, { kind: 'transaction', id: row.id })] });
  await press('View');
  expect(screen.queryByText(/^Notice \d/)).toBeNull();
  await press('Back');
  expect(await screen.findByText('Notice 1')).toBeOnTheScreen();
});

test('a notice about several charges leaves their list to Subscriptions', async () => {
  const about = { kind: 'recurringCharge', id: 'a', otherIds: ['b'] };
  await renderApp({
    more: [put('notice', { id: 'n', title: '2 charges', body: 'Both', createdAt: 1, about })],
  });
  await screen.findByText('2 charges');
  expect(screen.queryByText('Both')).toBeNull();
  await press('View');
  expect(await screen.findByText('Subscriptions')).toBeOnTheScreen();
});
