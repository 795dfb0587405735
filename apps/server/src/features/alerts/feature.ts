import { newlyDetected, newlyOver, ruleInForce } from '@savings-rate/domain/alerts/rules';
import { amountAlerts, subscriptionAlerts, type AlertText } from '@savings-rate/domain/alerts/wording';
import type { AlertRule, RecurringCharge } from '@savings-rate/domain/records/alerts';
import type { Feature } from '../../feature';
import type { Arrival } from '../../import/ingest';
import type { LedgerWrite } from '../../ledger/ledgers';
import type { Services } from '../../services';
import { notify } from '../notifier/notify';
import { phoneRoutes } from './parts/phone';
import { reminder, scheduleReminders } from './parts/reminders';

function raiseAlerts(services: Services, write: LedgerWrite, arrival: Arrival): void {
  const { draft, now } = write;
  const { ledger } = draft;
  const today = ledger.today(now);
  const raise = ({ id, channels }: AlertRule, texts: AlertText[]): void =>
    texts.forEach((text) => notify(services, write, { topic: id, channels, ...text }));

  const amountRule = ruleInForce(ledger, 'amount_over', now);
  if (amountRule?.thresholdCents !== undefined) {
    const rows = newlyOver(ledger, arrival, amountRule.thresholdCents, today);
    raise(amountRule, amountAlerts(ledger.profile, rows, amountRule.thresholdCents));
  }
  const subscriptionRule = ruleInForce(ledger, 'new_subscription', now);
  if (subscriptionRule)
    raise(subscriptionRule, subscriptionAlerts(ledger.profile, newlyDetected(draft, today)));
}

/** The lists of charges whose reminders are known to be scheduled, so that an idle sync writes nothing. */
const scheduled = new WeakSet<readonly RecurringCharge[]>();

export const alertsFeature: Feature = {
  routes: phoneRoutes,
  tasks: [reminder],

  onBankData(services, write, arrival) {
    const { draft, userId } = write;
    if (arrival.isNews) raiseAlerts(services, write, arrival);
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
