import type { Day } from '../common/calendar';
import type { Draft } from '../ledger/draft';
import type { Ledger } from '../ledger/ledger';
import type { Notice } from '../records/user';

/** Whether what a notice says still holds: its record exists, and a link still needs signing in. */
function isCurrent(draft: Draft, { about }: Notice): boolean {
  if (!about) return true;
  if (about.kind === 'link') return draft.get('link', about.id)?.status === 'needs_reauth';
  return draft.get(about.kind, about.id) !== undefined;
}

export function lapsedNotices(ledger: Ledger, today: Day): Notice[] {
  return ledger.all('notice').filter(({ lastDay = today }) => lastDay < today);
}

export function dropOutdatedNotices(draft: Draft): void {
  for (const notice of draft.all('notice')) if (!isCurrent(draft, notice)) draft.remove('notice', notice.id);
}
