import { formatterFor } from '@savings-rate/domain/common/format';
import { requestFor, type Edit } from '@savings-rate/domain/edits/edits';
import type { Ledger } from '@savings-rate/domain/ledger/ledger';
import { currentLocale, translator } from '../i18n/texts';
import { syncTexts } from './texts';

/** What an edit was about, as the user knows it. */
function subjectOf(ledger: Ledger, edit: Edit): string {
  const t = translator(syncTexts);
  const { url, body } = requestFor(edit);
  const [, area, id = ''] = url.split('/').map(decodeURIComponent);
  const row = ledger.get('transaction', id);
  if (row) {
    const day = formatterFor(currentLocale(), row.currency).day(row.date);
    return t('toTransaction', { payee: row.payee, day });
  }
  const name = (ledger.get('goal', id) ?? ledger.get('account', id) ?? body).name;
  if (typeof name === 'string') return t('toNamed', { name });
  if (area === 'transactions' || area === 'budget') return t(area);
  return t(area === 'goals' || area === 'contributions' ? 'goals' : 'settings');
}

/** The notice that names an edit which the server would not take. An edit of a notice is not worth one. */
export function noticeOfDropped(ledger: Ledger, edit: Edit, id: string, reason: string): Edit | undefined {
  if (requestFor(edit).url.startsWith('/notices')) return undefined;
  const title = translator(syncTexts)('dropped', { subject: subjectOf(ledger, edit) });
  return { name: 'addNotice', input: { id, title, body: reason } };
}
