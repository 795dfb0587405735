import type { LedgerWrite } from '../ledger/ledgers';
import type { Services } from '../services';

/** Format 1 read an alert's amount in whatever the home currency was at the time. */
export function fixAlertCurrency(_services: Services, { draft }: LedgerWrite): void {
  const rule = draft.get('alertRule', 'amount_over');
  if (rule) draft.put('alertRule', { currency: draft.ledger.profile.homeCurrency, ...rule });
}
