import type { StateStorage } from 'zustand/middleware';

/** What differs between a browser and a phone, apart from components. */
export interface Device {
  /** The server until the user names another. Empty on a phone whose build names none. */
  serverUrl: string;
  /** A browser's server is the one that served the page. */
  choosesServer: boolean;
  /** Outlives the app. */
  settings(): StateStorage;
  /** Holds the session token: the keychain on phones, nothing in a browser. */
  secrets(): StateStorage;
  /** For a record that this device creates. */
  newId(): string;
  /** Calls back when the connection comes or goes or the window gains focus, until told to stop. */
  watchSyncCues(listener: () => void): () => void;
  declareLanguage(locale: string): void;
  /** The next person to sign in starts at the dashboard. */
  forgetLocation(): void;
  /** Has the browser ask before the page closes, until the returned function is called. */
  askBeforeClosing(): () => void;
}

function listen(events: string[], listener: (event: Event) => void): () => void {
  for (const event of events) window.addEventListener(event, listener);
  return () => events.forEach((event) => window.removeEventListener(event, listener));
}

export const device: Device = {
  serverUrl: (__DEV__ && process.env.EXPO_PUBLIC_SERVER_URL) || window.location.origin,
  choosesServer: false,
  settings: () => localStorage,
  secrets: () => ({ getItem: () => null, setItem: () => undefined, removeItem: () => undefined }),
  // `randomUUID` is missing on plain HTTP, as on a home network.
  newId: () =>
    Array.from(crypto.getRandomValues(new Uint8Array(16)), (byte) => byte.toString(16).padStart(2, '0')).join(
      '',
    ),
  watchSyncCues: (listener) => listen(['online', 'offline', 'focus'], listener),
  declareLanguage(locale) {
    document.documentElement.lang = locale;
  },
  forgetLocation: () => window.history.replaceState(null, '', '/'),
  askBeforeClosing: () => listen(['beforeunload'], (event) => event.preventDefault()),
};
