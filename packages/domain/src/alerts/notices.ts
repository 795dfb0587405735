import type { Day } from '../common/calendar';
import type { Draft } from '../ledger/draft';
import type { Ledger } from '../ledger/ledger';
import type { Notice } from '../records/user';

/** Of every record that a notice tells of. */
export function idsIn({ about }: Notice): string[] {
  return about ? [about.id, ...(about.otherIds ?? [])] : [];
}

/** Whether what a notice says still holds: a record of it exists, and a link still needs signing in. */
function isCurrent(draft: Draft, notice: Notice): boolean {
  const { about } = notice;
  if (!about) return true;
  if (about.kind === 'link') return draft.get('link', about.id)?.status === 'needs_reauth';
  return idsIn(notice).some((id) => draft.get(about.kind, id) !== undefined);
}

export function lapsedNotices(ledger: Ledger, today: Day): Notice[] {
  return ledger.all('notice').filter(({ lastDay = today }) => lastDay < today);
}

export function dropOutdatedNotices(draft: Draft): void {
  for (const notice of draft.all('notice')) if (!isCurrent(draft, notice)) draft.remove('notice', notice.id);
}
