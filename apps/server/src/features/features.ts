import type { Feature } from '../feature';
import { accountsFeature } from './accounts/feature';
import { adviceFeature } from './advice/feature';
import { alertsFeature } from './alerts/feature';
import { authFeature } from './auth/feature';
import { backupsFeature } from './backups/feature';
import { billingFeature } from './billing/feature';
import { cleanupFeature } from './cleanup/feature';
import { deleteAccountFeature } from './deleteAccount/feature';
import { demoFeature } from './demo/feature';
import { editsFeature } from './edits/feature';
import { exchangeFeature } from './exchange/feature';
import { exportFeature } from './export/feature';
import { afterUnlinkFeature } from './afterUnlink/feature';
import { linksFeature } from './links/feature';
import { notifierFeature } from './notifier/feature';
import { rateFeature } from './rate/feature';
import { recoveryFeature } from './recovery/feature';
import { statementsFeature } from './statements/feature';
import { recurringChargesFeature } from './recurringCharges/feature';
import { syncFeature } from './sync/feature';

/** Their hooks run in this order: alerts need the recurring charges that were just detected. */
export const FEATURES: readonly Feature[] = [
  authFeature,
  recoveryFeature,
  deleteAccountFeature,
  syncFeature,
  editsFeature,
  linksFeature,
  statementsFeature,
  accountsFeature,
  afterUnlinkFeature,
  exchangeFeature,
  demoFeature,
  rateFeature,
  exportFeature,
  billingFeature,
  notifierFeature,
  recurringChargesFeature,
  alertsFeature,
  adviceFeature,
  backupsFeature,
  cleanupFeature,
];
