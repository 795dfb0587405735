import { confirm, type Question } from './confirm';
import { showError, showToast } from './toast';
import { api } from '../core/api';
import { useRequest } from '../core/useRequest';
import { syncNow } from '../sync/actions';

/** Removing years of rows takes longer than other requests. */
const TIMEOUT_MS = 120_000;

interface Removal<Reply> {
  question: Question;
  path: string;
  /** What to say afterwards. */
  outcome?: (reply: Reply) => string;
}

/** Asks, deletes on the server, then syncs. It needs a connection. */
export function useRemoval(): { busy: boolean; remove<Reply>(removal: Removal<Reply>): void } {
  const { busy, run } = useRequest(({ message }) => showError(message));

  async function askAndRemove<Reply>({ question, path, outcome }: Removal<Reply>): Promise<void> {
    if (!(await confirm(question))) return;
    run(async () => {
      // Edits made before this go first, while what they refer to still exists.
      await syncNow();
      const { data } = await api.delete<Reply>(path, { timeout: TIMEOUT_MS });
      await syncNow();
      if (outcome) showToast(outcome(data));
    });
  }

  return { busy, remove: (removal) => void askAndRemove(removal) };
}
