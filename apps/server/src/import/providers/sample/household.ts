import type { Localized } from '@savings-rate/domain/common/locale';
import type { HomeCurrency } from '@savings-rate/domain/common/money';

export type SampleAccountType = 'checking' | 'savings' | 'credit';

/** The least and the most. */
export type Spread = readonly [number, number];

/** A row of every month. Amounts here are dollars, and `%` in a text becomes a reference number. */
interface Monthly {
  day: number;
  text: string;
  dollars: number | Spread;
}

/** Purchases on the card, on random days at any of the merchants. */
interface Habit {
  merchants: readonly string[];
  timesAMonth: Spread;
  dollars: Spread;
  /** The hold is for the bill alone, and the tip comes when it posts. */
  isTipped?: boolean;
}

interface Transfer {
  fromText: string;
  toText: string;
}

/** An invented family's money, in the wording of its bank. */
export interface SampleHousehold {
  bankName: Localized;
  currency: HomeCurrency;
  accounts: Record<SampleAccountType, { name: Localized; mask: string }>;
  openingDollars: { checking: number; savings: number };
  pay: readonly Monthly[];
  /** Paid from checking. */
  bills: readonly Monthly[];
  /** Charged to the card. */
  subscriptions: readonly Monthly[];
  cafe: string;
  habits: readonly Habit[];
  /** Where the month's one or two larger purchases are made. */
  treats: readonly string[];
  /** Takes back part of a purchase each month. */
  refundingShop: string;
  /** Money from a person, which is the month's thing to check. */
  fromFriends: readonly string[];
  interestText: string;
  cardPayment: Transfer;
  saving: Transfer & { dollars: number };
}
