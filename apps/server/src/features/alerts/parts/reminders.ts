import { deservesReminder, dueReminders, reminderDay, ruleInForce } from '@savings-rate/domain/alerts/rules';
import { reminderAlert } from '@savings-rate/domain/alerts/wording';
import { dayAt, dayNumber, DAY_MS, type Day } from '@savings-rate/domain/common/calendar';
import type { Ledger } from '@savings-rate/domain/ledger/ledger';
import type { RecurringCharge } from '@savings-rate/domain/records/alerts';
import type { Db } from '../../../platform/db/schema';
import type { TaskKind } from '../../../feature';
import { addTask } from '../../../platform/jobs/tasks';
import type { Services } from '../../../services';
import { alertOnce } from './alertOnce';

// Each expected charge has a task of its own, so no job has to go through every user.

const HOUR_MS = 3_600_000;
const REMINDER_HOUR = 9;
/** No time zone is further ahead of UTC. */
const EARLIEST_ZONE_MS = 14 * HOUR_MS;

function morningOf(day: Day, timeZone: string): number {
  let midnight = dayNumber(day) * DAY_MS - EARLIEST_ZONE_MS;
  while (dayAt(midnight, timeZone) < day) midnight += HOUR_MS / 2;
  return midnight + REMINDER_HOUR * HOUR_MS;
}

/** Tells of every charge that is due by now, so the tasks of the others find nothing left to say. */
export const reminder: TaskKind<null> = {
  name: 'reminder',
  attempts: 20,
  async run(services, { userId }) {
    if (!userId) return;
    await services.ledgers.write(userId, async (write) => {
      const { ledger } = write.draft;
      const rule = ruleInForce(ledger, 'new_subscription', write.now);
      if (!rule) return;
      await alertOnce(services, write, {
        topic: 'reminder',
        channels: rule.channels,
        kind: 'recurringCharge',
        find: () => dueReminders(ledger, ledger.today(write.now)),
        factsOf: (charge) => `${charge.payeeKey} ${charge.nextExpected}`,
        textOf: (charges) => reminderAlert(ledger.profile, charges),
      });
    });
  },
};

/** Adds the reminders that these charges lack. Whether one is still wanted is decided when it is due. */
export async function scheduleReminders(
  services: Services,
  db: Db,
  { userId, ledger }: { userId: string; ledger: Ledger },
  charges: readonly RecurringCharge[],
): Promise<void> {
  const today = ledger.today(services.clock());
  for (const charge of charges.filter((candidate) => deservesReminder(candidate, today))) {
    const { id, nextExpected } = charge;
    const runAt = morningOf(reminderDay(charge), ledger.profile.timeZone);
    await addTask(services, db, reminder, { userId, key: `${id} ${nextExpected}`, payload: null, runAt });
  }
}
