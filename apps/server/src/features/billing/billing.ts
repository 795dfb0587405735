import type { BillingState, Checkout, ManageAction } from '@savings-rate/domain/account/billing';
import type { Tier } from '@savings-rate/domain/records/user';

/** Keeps a user's subscription record true. The tier is read from that record and from nothing else. */
export interface Billing {
  getState(userId: string): Promise<BillingState>;
  /** Changes nothing by itself. */
  startCheckout(userId: string, plan: Tier): Promise<Checkout>;
  /** Looks for a purchase that the record does not show yet. */
  restore(userId: string): Promise<BillingState>;
  manage(userId: string, action: ManageAction): Promise<BillingState>;
}
