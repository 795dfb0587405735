import type { LedgerWrite } from '../ledger/ledgers';
import { STORED_FORMAT } from '../platform/db/schema';
import type { Services } from '../services';
import { cutAccountNumbers } from './accountNumbers';
import { fixAlertCurrency } from './alertCurrency';
import { placeAllAgain } from '../import/ingest';
import { listStatementFiles } from './listStatementFiles';
import { upgradeGoals } from './goals';

/** Brings part of what one user stored in an earlier format up to today's. */
export type UpgradeStep = (services: Services, write: LedgerWrite) => void | Promise<void>;

/** From format 1. They run in this order, on one draft. */
const STEPS: readonly UpgradeStep[] = [
  cutAccountNumbers,
  listStatementFiles,
  upgradeGoals,
  fixAlertCurrency,
  placeAllAgain,
];

function upgradeUser(services: Services, userId: string): Promise<void> {
  return services.ledgers.write(userId, async (write) => {
    // Another server that started at the same time may have got here first.
    const user = services.db.selectFrom('users').select('format').where('id', '=', userId);
    if ((await user.executeTakeFirstOrThrow()).format === STORED_FORMAT) return;
    for (const step of STEPS) await step(services, write);
    write.alongside((db) =>
      db.updateTable('users').set({ format: STORED_FORMAT }).where('id', '=', userId).execute(),
    );
  });
}

/** Upgrades each user whole or not at all. One that fails keeps its data, and is tried at the next start. */
export async function upgradeUsers(services: Services): Promise<void> {
  const outdated = services.db.selectFrom('users').select('id').where('format', '<', STORED_FORMAT);
  for (const { id } of await outdated.execute()) {
    await upgradeUser(services, id).catch((error: unknown) =>
      services.log.error({ err: error, userId: id }, 'A user’s data could not be upgraded'),
    );
  }
}
