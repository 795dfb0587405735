import { put } from '@savings-rate/domain/ledger/change';
import { anAccount, aTransaction } from '@savings-rate/domain/testing/builders';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp, settle } from '../../testing/render';

const prepare = (server) => server.on('POST /links/start', () => ({ url: 'http://inner:9/link/ticket' }));
const findPage = () => screen.findByLabelText('Link an account');
const post = (page, data) => fireEvent(page, 'message', { nativeEvent: { data } });

test('opens the link page on the app’s own server, and ends a first import on its period', async () => {
  const server = await renderApp({ path: 'link', accounts: [], prepare });
  const page = await findPage();
  expect(page.props.source).toEqual({ uri: 'http://127.0.0.1:3000/link/ticket' });

  server.change([
    put('account', anAccount()),
    put(
      'transaction',
      aTransaction({ date: '2026-10-01', amountCents: -500000, categoryId: 'pay', reason: 'pay' }),
    ),
    put('transaction', aTransaction({ date: '2026-09-05', amountCents: 50000 })),
    put('transaction', aTransaction({ date: '2026-10-05', amountCents: 400000 })),
  ]);
  post(page, 'not JSON');
  post(page, '{"type":"linked"}');
  expect(await screen.findByRole('heading', { name: 'Last 2 months' })).toBeOnTheScreen();
});

test('goes back when the page is closed', async () => {
  await renderApp({ path: 'link', prepare });
  post(await findPage(), '{"type":"closed"}');
  await settle();
  expect(screen.getByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Link an account')).toBeNull();
});

test('says that linking needs a connection, and tries again', async () => {
  const server = await renderApp({ path: 'accounts', accounts: [], prepare });
  server.reachable = false;
  fireEvent.press(await screen.findByRole('button', { name: 'Link an account' }));
  expect(await screen.findByText('Linking needs a connection')).toBeOnTheScreen();

  server.reachable = true;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await findPage()).toBeOnTheScreen();
});
