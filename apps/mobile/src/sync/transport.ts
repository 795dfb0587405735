import type { SyncPage } from '@savings-rate/domain/sync';
import { api, problemOf } from '../core/api';
import type { Transport } from './engine';

/** These say nothing against the edit itself. After a 401 it waits for the user's next sign-in. */
const WORTH_RETRYING = new Set([401, 408, 429]);
const PAGE_TIMEOUT_MS = 60_000;

export const httpTransport: Transport = {
  async send({ method, url, body }, key) {
    try {
      await api.request({ method, url, data: body, headers: { 'Idempotency-Key': key } });
      return { outcome: 'applied' };
    } catch (error) {
      const { status, message } = problemOf(error);
      if (status === undefined) throw error;
      const isRefusal = status >= 400 && status < 500 && !WORTH_RETRYING.has(status);
      return isRefusal ? { outcome: 'refused', message } : { outcome: 'postponed' };
    }
  },

  async fetchPage(cursor) {
    const { data } = await api.get<SyncPage>('/sync', { params: { cursor }, timeout: PAGE_TIMEOUT_MS });
    if (!Array.isArray(data.changes)) throw new Error('Something other than our server answered.');
    return data;
  },
};
