import { readFile } from 'node:fs/promises';
import type { Feature, TaskKind } from '../../feature';
import { mergeRates, ratesIn } from './parts/observations';

const TIMEOUT_MS = 30_000;

async function bytesAt(source: string): Promise<Uint8Array | ArrayBuffer> {
  if (!/^https?:\/\//i.test(source)) return readFile(source.startsWith('file:') ? new URL(source) : source);
  const reply = await fetch(source, { signal: AbortSignal.timeout(TIMEOUT_MS) });
  if (!reply.ok) throw new Error(`it answered ${reply.status}`);
  return reply.arrayBuffer();
}

/** A failure leaves the last known rates in use. */
const refreshRates: TaskKind = {
  name: 'exchange rates',
  daily: true,
  attempts: 10,
  async run({ settings, exchangeRates }) {
    if (settings.RATES_SOURCE === undefined) return;
    const fresh = await bytesAt(settings.RATES_SOURCE)
      .then((bytes) => ratesIn(new TextDecoder().decode(bytes)))
      .catch((error: unknown) => {
        throw new Error(`RATES_SOURCE cannot be read: ${(error as Error).message}`);
      });
    await exchangeRates.save(mergeRates((await exchangeRates.current()).table, fresh));
  },
};

export const exchangeFeature: Feature = { tasks: [refreshRates] };
