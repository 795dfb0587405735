import type { Edit, EditInput, EditName } from '@savings-rate/domain/edits/edits';
import { Refusal } from '@savings-rate/domain/common/refusal';
import { showError } from '../components/toast';
import { api, problemOf } from '../core/api';
import { useActiveEngine } from './active';

const BANK_TIMEOUT_MS = 60_000;
const SLOW_BANK_WAIT_MS = 4000;

/** Applies an edit at once and queues it; or returns why not, for a form to show. */
export function trySubmit<Name extends EditName>(name: Name, input: EditInput<Name>): Refusal | undefined {
  const { engine } = useActiveEngine.getState();
  if (!engine) return undefined;
  const edit = { name, input } as Edit;
  try {
    engine.submit(edit);
    return undefined;
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

/** Applies an edit at once and queues it. When it is refused, says why in a toast and returns false. */
export function submit<Name extends EditName>(name: Name, input: EditInput<Name>): boolean {
  const refusal = trySubmit(name, input);
  if (refusal) showError(problemOf(refusal).message);
  return !refusal;
}

/** Sends waiting edits and fetches changes, as after a call to `api`. False if that failed. */
export async function syncNow(): Promise<boolean> {
  return (await useActiveEngine.getState().engine?.sync()) ?? false;
}

/** Has the server ask the banks for news, and fetches it. Rejects when the server cannot be reached. */
export async function refreshBanks(options: { onlyIfStale?: true } = {}): Promise<void> {
  try {
    const { data } = await api.post<{ syncing: boolean }>('/links/refresh', options, {
      timeout: BANK_TIMEOUT_MS,
    });
    if (data.syncing) setTimeout(() => void syncNow(), SLOW_BANK_WAIT_MS);
  } finally {
    await syncNow();
  }
}

/** On opening the app. Nobody asked for it, so a failure is not announced. */
export async function refreshStaleBanks(): Promise<void> {
  if (!useActiveEngine.getState().engine?.ledger.count('link')) return;
  await refreshBanks({ onlyIfStale: true }).catch(() => undefined);
}
