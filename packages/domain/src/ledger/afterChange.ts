import type { Draft } from './draft';
import { contributeAllocations } from '../goals/allocations';
import { congratulateReachedGoals } from '../goals/reaching';
import { dropOutdatedNotices } from '../alerts/notices';
import { applyKeptContexts } from '../transactions/payeeContext';

/** Rules that hold after any change, whether an edit or a bank made it. They run in this order. */
const RULES: readonly ((draft: Draft) => void)[] = [
  applyKeptContexts,
  contributeAllocations,
  congratulateReachedGoals,
  dropOutdatedNotices,
];

export function applyAfterChange(draft: Draft): void {
  for (const rule of RULES) rule(draft);
}
