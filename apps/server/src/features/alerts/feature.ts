import { newlyDetected, newlyOver, ruleInForce, thresholdOf } from '@savings-rate/domain/alerts/rules';
import { amountAlert, subscriptionAlert } from '@savings-rate/domain/alerts/wording';
import type { RecurringCharge } from '@savings-rate/domain/records/alerts';
import type { Feature } from '../../feature';
import type { LedgerWrite } from '../../ledger/ledgers';
import type { Arrival, Services } from '../../services';
import { notify } from '../notifier/notify';
import { phoneRoutes } from './parts/phone';
import { reminder, scheduleReminders } from './parts/reminders';
import { Told } from './parts/told';

async function tellOfLargeRows(services: Services, write: LedgerWrite, news: Arrival): Promise<void> {
  const { ledger } = write.draft;
  const rule = ruleInForce(ledger, 'amount_over', write.now);
  const threshold = thresholdOf(ledger, rule);
  if (!rule || !threshold) return;
  const told = await Told.open(services, write, rule.id);
  const over = newlyOver(ledger, news, threshold, told.ids());
  const rows = told.takeNew(
    'transaction',
    over,
    (row) => `${row.date} ${row.amountCents} ${row.description}`,
  );
  if (rows.length === 0) return;
  const text = amountAlert(ledger.profile, rows, threshold);
  notify(services, write, { topic: rule.id, channels: rule.channels, ...text });
}

async function tellOfSubscriptions(services: Services, write: LedgerWrite, news: Arrival): Promise<void> {
  const { ledger } = write.draft;
  const rule = ruleInForce(ledger, 'new_subscription', write.now);
  if (!rule) return;
  const told = await Told.open(services, write, rule.id);
  const found = newlyDetected(write.draft, news, ledger.today(write.now));
  const charges = told.takeNew('recurringCharge', found, (charge) => `${charge.payeeKey} ${charge.lastDate}`);
  if (charges.length === 0) return;
  const text = subscriptionAlert(ledger.profile, charges);
  notify(services, write, { topic: rule.id, channels: rule.channels, ...text });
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
      await tellOfSubscriptions(services, write, arrival);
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
