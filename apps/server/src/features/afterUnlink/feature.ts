import type { Draft } from '@savings-rate/domain/ledger/draft';
import { SAMPLE_PROVIDER } from '@savings-rate/domain/records/providers';
import type { Transaction } from '@savings-rate/domain/records/transaction';
import type { Feature } from '../../feature';

/** Made-up money leaves no lesson for real rows. */
function forgetSampleRows(draft: Draft, ids: ReadonlySet<string>): void {
  for (const { id, transactionId } of draft.all('lesson')) {
    if (ids.has(transactionId)) draft.remove('lesson', id);
  }
}

/** Drops the texts that can quote removed rows. A notice about one record goes with that record. */
function dropQuotes(draft: Draft, rows: readonly Transaction[]): void {
  const payees = [...new Set(rows.map(({ payee }) => payee))];
  const isQuoting = ({ body }: { body: string }): boolean => payees.some((payee) => body.includes(payee));
  for (const notice of draft.all('notice')) {
    if (!notice.about && isQuoting(notice)) draft.remove('notice', notice.id);
  }
  for (const card of draft.all('advice')) {
    if (isQuoting({ body: `${card.title} ${card.body}` })) draft.remove('advice', card.id);
  }
}

/** Clears what unlinked accounts would leave behind. Lessons taught on real rows stay, for a relinking. */
export const afterUnlinkFeature: Feature = {
  onBankData(_services, { draft }, { removedIds }) {
    const { ledger } = draft;
    const unlinked = ledger.all('account').filter(({ id }) => !draft.get('account', id));
    if (unlinked.length === 0 || removedIds.length === 0) return;

    const rows = removedIds.flatMap((id) => ledger.get('transaction', id) ?? []);
    const samples = unlinked.filter(({ linkId }) => ledger.get('link', linkId)?.provider === SAMPLE_PROVIDER);
    const sampleRows = rows.filter(({ accountId }) => samples.some(({ id }) => id === accountId));
    forgetSampleRows(draft, new Set(sampleRows.map(({ id }) => id)));
    dropQuotes(draft, rows);
    if (samples.length > 0 || draft.all('account').length === 0) {
      for (const { id } of draft.all('advice')) draft.remove('advice', id);
    }
  },
};
