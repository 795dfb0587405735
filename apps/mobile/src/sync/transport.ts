import type { SyncPage } from '@savings-rate/domain/ledger/sync';
import { api, problemOf } from '../core/api';
import type { Transport } from './engine';

/** These say nothing against the edit itself. After a 401 it waits for the user's next sign-in. */
const WORTH_RETRYING = new Set([401, 408, 429]);
const PAGE_TIMEOUT_MS = 60_000;

/** A Wi-Fi sign-in page answers 200 to anything, which must not pass for a saved edit. */
function fromOurServer<Reply>({ data }: { data: Reply }): Reply {
  if (typeof data !== 'object') throw new Error('Something other than our server answered.');
  return data;
}

export const httpTransport: Transport = {
  async send({ method, url, body }, key) {
    try {
      fromOurServer(await api.request({ method, url, data: body, headers: { 'Idempotency-Key': key } }));
      return { outcome: 'applied' };
    } catch (error) {
      const { status, code, message } = problemOf(error);
      if (status === undefined) throw error;
      // A proxy's own 404 page, shown while the server restarts, has no code and refuses nothing.
      const isRefusal = code !== 'unknown' && status >= 400 && status < 500 && !WORTH_RETRYING.has(status);
      return isRefusal ? { outcome: 'refused', message } : { outcome: 'postponed' };
    }
  },

  async fetchPage(cursor) {
    return fromOurServer(await api.get<SyncPage>('/sync', { params: { cursor }, timeout: PAGE_TIMEOUT_MS }));
  },
};
