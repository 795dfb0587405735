import { confirm, type Confirmation } from './confirm';
import { showError, showToast } from './toast';
import { api } from '../core/api';
import { useRequest } from '../core/useRequest';
import { syncNow } from '../sync/actions';

/** Removing years of rows takes longer than other requests. */
const TIMEOUT_MS = 120_000;

interface Removal<Reply> extends Confirmation {
  path: string;
  /** What to say afterwards. */
  outcome?: (reply: Reply) => string;
}

/** To spread on a button that asks, deletes on the server, then syncs. It needs a connection. */
export function useRemoval<Reply>(removal: Removal<Reply>): { busy: boolean; onPress(): void } {
  const { path, outcome, ...question } = removal;
  const { busy, run } = useRequest(({ message }) => showError(message));

  async function remove(): Promise<void> {
    // Edits made before this go first, while what they refer to still exists.
    await syncNow();
    const { data } = await api.delete<Reply>(path, { timeout: TIMEOUT_MS });
    await syncNow();
    if (outcome) showToast(outcome(data));
  }

  return { busy, onPress: () => void confirm(question).then((agreed) => agreed && run(remove)) };
}
