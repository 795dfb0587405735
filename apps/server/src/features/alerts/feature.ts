import { newlyDetected, newlyOver, ruleInForce, thresholdOf } from '@savings-rate/domain/alerts/rules';
import { amountAlert, newChargesAlert } from '@savings-rate/domain/alerts/wording';
import type { RecurringCharge } from '@savings-rate/domain/records/alerts';
import type { Feature } from '../../feature';
import type { LedgerWrite } from '../../ledger/ledgers';
import type { Arrival, Services } from '../../services';
import { alertOnce } from './parts/alertOnce';
import { phoneRoutes } from './parts/phone';
import { reminder, scheduleReminders } from './parts/reminders';

async function tellOfLargeRows(services: Services, write: LedgerWrite, news: Arrival): Promise<void> {
  const { ledger } = write.draft;
  const rule = ruleInForce(ledger, 'amount_over', write.now);
  const threshold = thresholdOf(ledger, rule);
  if (!rule || !threshold) return;
  await alertOnce(services, write, {
    topic: rule.id,
    channels: rule.channels,
    kind: 'transaction',
    find: (toldIds) => newlyOver(ledger, news, threshold, toldIds),
    factsOf: (row) => `${row.date} ${row.amountCents} ${row.description}`,
    textOf: (rows) => amountAlert(ledger.profile, rows, threshold),
  });
}

async function tellOfNewCharges(services: Services, write: LedgerWrite, news: Arrival): Promise<void> {
  const { ledger } = write.draft;
  const rule = ruleInForce(ledger, 'new_subscription', write.now);
  if (!rule) return;
  await alertOnce(services, write, {
    topic: rule.id,
    channels: rule.channels,
    kind: 'recurringCharge',
    find: () => newlyDetected(write.draft, news, ledger.today(write.now)),
    factsOf: (charge) => `${charge.payeeKey} ${charge.lastDate}`,
    textOf: (charges) => newChargesAlert(ledger.profile, charges),
  });
}

/** The lists of charges whose reminders are known to be scheduled, so that an idle sync writes nothing. */
const scheduled = new WeakSet<readonly RecurringCharge[]>();

export const alertsFeature: Feature = {
  routes: phoneRoutes,
  tasks: [reminder],

  async onBankData(services, write, arrival) {
    const { draft, userId } = write;
    if (arrival.isNews) {
      await tellOfLargeRows(services, write, arrival);
      await tellOfNewCharges(services, write, arrival);
    }
    if (!draft.get('alertRule', 'new_subscription')) return;
    const changed = draft.changesOf('recurringCharge').flatMap(({ record }) => record ?? []);
    write.alongside((db) => scheduleReminders(services, db, { userId, ledger: draft.ledger }, changed));
  },

  // A device syncs after each edit, which is how a rule that was just turned on gets its reminders.
  async onSync(services, userId) {
    const ledger = await services.ledgers.read(userId);
    const charges = ledger.all('recurringCharge');
    if (!ledger.get('alertRule', 'new_subscription') || scheduled.has(charges)) return;
    await scheduleReminders(services, services.db, { userId, ledger }, charges);
    scheduled.add(charges);
  },
};
