import { put, remove } from '@savings-rate/domain/ledger/change';
import { anAccount, TEST_NOW } from '@savings-rate/domain/testing/builders';
import { fireEvent, screen } from '@testing-library/react-native';
import { press } from '../../testing/acts';
import { renderApp, settle } from '../../testing/render';

const bank = {
  id: 'link',
  provider: 'sample',
  institutionName: 'Harbor Bank',
  status: 'active',
  lastSyncAt: TEST_NOW,
};
const files = { id: 'link', provider: 'statements', institutionName: 'Statements', status: 'active' };
const open = (link, accounts = [anAccount({ name: 'Everyday', balanceCents: 123456 })]) =>
  renderApp({ path: 'accounts', accounts, more: [put('link', link)] });

test('does not repeat a type that is also the account’s name', async () => {
  await open(bank, [anAccount({ name: 'Checking' })]);
  expect(await screen.findByText('••1111')).toBeOnTheScreen();
  expect(screen.getAllByText(/Checking/)).toHaveLength(1);
});

test('lists a bank’s accounts with type, number, balance and last sync', async () => {
  await open(bank);
  expect(await screen.findByRole('heading', { name: 'Harbor Bank' })).toBeOnTheScreen();
  expect(screen.getByText('Checking ••1111')).toBeOnTheScreen();
  expect(screen.getByText('$1,234.56')).toBeOnTheScreen();
  expect(screen.getByText(/^Last sync: 12:00\sPM$/)).toBeOnTheScreen();
});

test('leaves an account out of the rate while offline, and sends that later', async () => {
  const server = await open(bank);
  server.reachable = false;
  fireEvent.press(await screen.findByText('Everyday'));
  fireEvent.press(screen.getByRole('switch', { name: /Include in savings rate/, checked: true }));
  await settle();
  await press('Close');
  expect(screen.getByText(/Not counted/)).toBeOnTheScreen();
  expect(screen.getByText(/Last updated 12:00\sPM · 1 edit waiting/)).toBeOnTheScreen();

  server.reachable = true;
  await settle();
  expect(server.ledger.get('account', 'checking').includeInRate).toBe(false);
  expect(screen.queryByText(/Last updated/)).toBeNull();
});

test('unlinks only after confirmation', async () => {
  const server = await open(bank);
  server.on('DELETE /links/link', () =>
    server.change([remove('account', 'checking'), remove('link', 'link')]),
  );
  fireEvent.press(await screen.findByRole('button', { name: 'Unlink Harbor Bank' }));
  await press('Cancel');
  await settle();
  expect(server.ledger.count('link')).toBe(1);

  await press('Unlink Harbor Bank');
  fireEvent.press(screen.getAllByRole('button', { name: 'Unlink' }).at(-1));
  expect(await screen.findByText('No accounts yet')).toBeOnTheScreen();
});

test('badges the tab and offers Reconnect when a bank has stopped syncing', async () => {
  const server = await open({ ...bank, status: 'needs_reauth' });
  server.on('POST /links/start', () => ({ url: 'http://inner:3000/link/ticket' }));
  expect(await screen.findByRole('tab', { name: /needs reconnecting/ })).toBeOnTheScreen();
  expect(screen.getByText('$1,234.56')).toBeOnTheScreen();
  await press('Reconnect');
  await screen.findByLabelText('Bank connection');
  expect(server.calls).toContainEqual({
    route: 'POST /links/start',
    body: { linkId: 'link', theme: 'light' },
  });
});

const november = {
  id: 'nov',
  name: 'november.csv',
  dates: { from: '2026-11-02', to: '2026-11-27' },
  rowCount: 12,
};
const fromFiles = (fields = {}) =>
  anAccount({
    name: 'Everyday',
    dataUpTo: '2026-11-27',
    files: [{ id: 'old', rowCount: 1 }, november],
    ...fields,
  });

test('lists an account’s files, and removes any one', async () => {
  const server = await open(files, [fromFiles()]);
  server.on('DELETE /accounts/checking/files/nov', () => ({ removedCount: 12, accountRemoved: false }));
  expect(await screen.findByText('Data up to Nov 27, 2026')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Everyday'));
  expect(screen.getByText('Added earlier')).toBeOnTheScreen();
  expect(screen.getByText('Nov 2, 2026 to Nov 27, 2026 · 12 rows')).toBeOnTheScreen();
  await press('Remove november.csv');
  await press('Remove');
  expect(await screen.findByText('Removed 12 transactions.')).toBeOnTheScreen();
});

test('says which days are missing, and by how much', async () => {
  const coverage = [
    { from: '2026-10-01', to: '2026-10-13' },
    { from: '2026-10-18', to: '2026-11-27' },
  ];
  await open(files, [
    fromFiles({ coverage, balanceJumps: [{ from: '2026-10-14', to: '2026-10-17', cents: 150_000 }] }),
  ]);
  expect(
    await screen.findByText(/^Missing: Oct 14, 2026 to Oct 17, 2026\. The balance fell by \$1,500\.00/),
  ).toBeOnTheScreen();
});

test('renames an account and changes its type and currency, but not to a blank name', async () => {
  const server = await open(files, [fromFiles()]);
  fireEvent.press(await screen.findByText('Everyday'));
  await press('Edit this account');
  fireEvent.changeText(screen.getByLabelText('Account name'), ' ');
  await press('Save');
  expect(screen.getByText('Give this account a name.')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Account name'), 'Visa');
  fireEvent.press(screen.getByRole('radio', { name: 'Credit card' }));
  fireEvent.press(screen.getByRole('radio', { name: 'CAD' }));
  await press('Save');
  await settle();
  expect(server.ledger.get('account', 'checking')).toMatchObject({
    name: 'Visa',
    type: 'credit',
    currency: 'CAD',
  });
});

test('saving the form keeps a name that another device gave meanwhile', async () => {
  const server = await open(files, [fromFiles()]);
  fireEvent.press(await screen.findByText('Everyday'));
  await press('Edit this account');
  server.change([put('account', { ...fromFiles(), name: 'Joint' })]);
  await settle();
  await press('Savings', 'radio');
  await press('Save');
  await settle();
  expect(server.ledger.get('account', 'checking')).toMatchObject({ name: 'Joint', type: 'savings' });
});

test('asks the banks for news on opening, and again on pull-to-refresh', async () => {
  const server = await open(bank);
  await screen.findByText('Everyday');
  fireEvent(screen.UNSAFE_getAllByProps({ refreshing: false })[0], 'refresh');
  await settle();
  const refreshes = server.calls.filter(({ route }) => route === 'POST /links/refresh');
  expect(refreshes.map(({ body }) => body)).toEqual([{ onlyIfStale: true }, {}]);
});

test('an account that reads like a card is a thing to check, until the user says what it is', async () => {
  const accounts = [fromFiles({ cardQuestion: 'open' })];
  const server = await renderApp({ path: 'rate/2026-11', accounts, more: [put('link', files)] });
  expect(await screen.findByText('One thing to check')).toBeOnTheScreen();
  await press('Credit card');
  await settle();
  expect(screen.queryByText(/a credit card\?$/)).toBeNull();
  expect(server.ledger.get('account', 'checking')).toMatchObject({
    type: 'credit',
    cardQuestion: 'answered',
  });
});

test('does not repeat a type that the account’s name says', async () => {
  await open(files, [fromFiles({ name: 'Oak Bank checking' })]);
  expect(await screen.findByText('••1111')).toBeOnTheScreen();
});
