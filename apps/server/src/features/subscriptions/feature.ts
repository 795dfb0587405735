import { addToGroup } from '@savings-rate/domain/common/grouping';
import type { Transaction } from '@savings-rate/domain/records/transaction';
import { chargeGroupOf } from '@savings-rate/domain/recurring/charges';
import { detectSeries } from '@savings-rate/domain/recurring/detect';
import { reconcileRecurring } from '@savings-rate/domain/recurring/reconcile';
import type { Feature } from '../../feature';
import { newId } from '../../platform/ids';
import { eachInTurns, mapInTurns } from '../../platform/turns';

/** Detection runs for every tier, so that the list is ready on the day that a user takes Pro. */
export const subscriptionsFeature: Feature = {
  async onBankData(_services, { draft }) {
    const byPayee = new Map<string, Transaction[]>();
    await eachInTurns(draft.all('transaction'), (transaction) => {
      const group = chargeGroupOf(transaction);
      if (group !== undefined) addToGroup(byPayee, group, transaction);
    });
    const found = await mapInTurns(byPayee.values(), detectSeries);
    reconcileRecurring(draft, found.flat(), newId);
  },
};
