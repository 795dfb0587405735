import { MADE_AT_HEADER, requestFor } from '@savings-rate/domain/edits/edits';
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
  async send({ edit, key, madeAt }) {
    const { method, url, body } = requestFor(edit);
    const headers = { 'Idempotency-Key': key, [MADE_AT_HEADER]: madeAt };
    try {
      fromOurServer(await api.request({ method, url, data: body, headers }));
      return { outcome: 'applied' };
    } catch (error) {
      const { status, code, message } = problemOf(error);
      if (status === undefined) throw error;
      // A proxy's own 404 page, shown while the server restarts, has no code and refuses nothing.
      if (code === 'unknown' || status > 500 || WORTH_RETRYING.has(status)) return { outcome: 'postponed' };
      return { outcome: status === 500 ? 'failed' : 'refused', message };
    }
  },

  troubleOf: (error) => (problemOf(error).status === undefined ? 'offline' : 'server'),

  async fetchPage(cursor) {
    return fromOurServer(await api.get<SyncPage>('/sync', { params: { cursor }, timeout: PAGE_TIMEOUT_MS }));
  },
};
