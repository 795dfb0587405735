import { changesFor } from '@savings-rate/domain/testing/builders';
import { act, render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../App';
import { api } from '../core/api';
import { usePreferences } from '../core/preferences';
import { startSession } from '../core/session';
import { syncNow } from '../sync/actions';
import { FakeServer } from './FakeServer';

export const TEST_USER = { token: 'token', userId: 'user' };

type LedgerContents = NonNullable<Parameters<typeof changesFor>[0]>;

interface AppOptions extends LedgerContents {
  /** The screen's address after `/app/`, such as `goals` or `transactions/t1`. */
  path?: string;
  signedOut?: boolean;
  serverUrl?: string;
  /** Runs before the app starts, to add routes or move the clock. */
  prepare?: (server: FakeServer) => void;
}

/** Lets the app send its edits and fetch what changed. */
export async function settle(): Promise<void> {
  await act(syncNow);
}

/** Starts the whole app on a fake server that holds the given records. */
export async function renderApp({
  path,
  signedOut,
  serverUrl = 'http://127.0.0.1:3000',
  prepare,
  ...contents
}: AppOptions = {}): Promise<FakeServer> {
  const server = new FakeServer(changesFor(contents));
  prepare?.(server);
  api.defaults.adapter = (config) => server.answer(config);
  Linking.getInitialURL = () => Promise.resolve(path === undefined ? null : `savingsrate://app/${path}`);
  usePreferences.setState({ locale: 'en', theme: 'system', isLocaleChosen: false, serverUrl });
  if (!signedOut) {
    startSession(TEST_USER);
    await syncNow();
  }
  render(<App />);
  await settle();
  return server;
}
