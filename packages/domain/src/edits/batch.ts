import { localized } from '../common/locale';
import { Refusal } from '../common/refusal';
import type { Draft } from '../ledger/draft';

const MOST_CAUSES_NAMED = 3;

function noteRefused(draft: Draft, refusals: readonly Refusal[], total: number, now: number): void {
  const { locale } = draft.ledger.profile;
  const count = refusals.length;
  const title = localized(
    `Your change did not reach ${count} of ${total} transactions`,
    `Votre modification n’a pas touché ${count} des ${total}\u00a0transactions`,
  )[locale];
  const causes = [...new Set(refusals.map(({ text }) => text[locale]))];
  const body = causes.slice(0, MOST_CAUSES_NAMED).join(' ');
  draft.put('notice', { id: `batch-${now}`, title, body, createdAt: now });
}

/**
 * Changes each row that can take it, and leaves a notice about the others. It is refused only when none can.
 * `change` must throw before it writes.
 */
export function forEachThatCan(
  draft: Draft,
  ids: readonly string[],
  now: number,
  change: (id: string) => void,
): void {
  const refusals: Refusal[] = [];
  for (const id of ids) {
    try {
      change(id);
    } catch (error) {
      if (!(error instanceof Refusal) || refusals.push(error) === ids.length) throw error;
    }
  }
  if (refusals.length > 0) noteRefused(draft, refusals, ids.length, now);
}
