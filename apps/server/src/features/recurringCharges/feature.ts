import { detectSeries } from '@savings-rate/domain/recurring/detect';
import { chargesToSearch, reconcileRecurring } from '@savings-rate/domain/recurring/reconcile';
import type { Feature } from '../../feature';
import { newId } from '../../platform/ids';
import { mapInTurns } from '../../platform/turns';

/** Detection runs for every tier, so that the list is ready on the day that a user takes Pro. */
export const recurringChargesFeature: Feature = {
  async onBankData(_services, { draft }) {
    const found = await mapInTurns(chargesToSearch(draft), detectSeries);
    reconcileRecurring(draft, found.flat(), newId);
  },
};
