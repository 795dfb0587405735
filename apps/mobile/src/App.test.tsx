import { put } from '@savings-rate/domain/ledger/change';
import { aGoal, aTransaction } from '@savings-rate/domain/testing/builders';
import { act, render, screen } from '@testing-library/react-native';
import { api } from './core/api';
import { press, type } from './testing/acts';
import { renderApp, settle } from './testing/render';

/** What outlives the app: the phone's storage, and the libraries that the test draws with. */
const LASTING_MODULES = ['expo-sqlite', 'expo-secure-store', 'react', 'react-native'];

/** Starts the app's code afresh, as after the system has killed it. */
function coldStart(server) {
  screen.unmount();
  api.defaults.adapter = () => new Promise(() => undefined);
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- takes a stand-in where there is one
  const lasting = LASTING_MODULES.map((name) => [name, require(name)]);
  jest.resetModules();
  for (const [name, module] of lasting) jest.doMock(name, () => module);

  jest.requireActual('./core/api').api.defaults.adapter = (config) => server.answer(config);
  const { App } = jest.requireActual('./App');
  render(<App />);
  return { ...jest.requireActual('./sync/actions'), ...jest.requireActual('./core/session') };
}

test('a cold start offline shows the stored copy with its waiting edit, which is later sent once', async () => {
  const server = await renderApp({
    path: 'goals',
    transactions: [aTransaction()],
    more: [put('goal', aGoal())],
  });
  server.reachable = false;
  await press(/Summer trip/);
  await press('Edit goal');
  await type('Name', 'Gaspé');
  await press('Save');
  await settle();

  const { syncNow, endSession } = coldStart(server);
  expect(await screen.findByText('Gaspé')).toBeOnTheScreen();
  expect(await screen.findByText(/Last updated.*1 edit waiting/)).toBeOnTheScreen();
  await press('Transactions', 'tab');
  expect(await screen.findByText('Corner Shop')).toBeOnTheScreen();

  server.reachable = true;
  await act(syncNow);
  expect(server.appliedEdits).toMatchObject([{ name: 'editGoal', input: { name: 'Gaspé' } }]);
  expect(screen.queryByText(/edit waiting/)).toBeNull();
  await act(async () => endSession('left'));
});
