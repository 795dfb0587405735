// What the link page is told and what it sends.
import type { Locale } from '../common/locale';
import type { Account, BankLink } from '../records/banking';

/** What the link page can make happen at a sample bank. */
export const SIMULATIONS = ['activity', 'posting', 'expiry'] as const;
export type Simulation = (typeof SIMULATIONS)[number];

export interface SampleOffer {
  /** The handoff that links it. */
  id: string;
  name: string;
  currency: string;
  link?: Pick<BankLink, 'id' | 'status'>;
}

export interface OpenPage {
  locale: Locale;
  homeCurrency: string;
  /** The account that the page was opened to add a file to. */
  account?: Pick<Account, 'name' | 'mask'>;
  /** The link that the page was opened for. */
  linkId?: string;
  samples: SampleOffer[];
  hasRealAccounts: boolean;
  /** So that the page can refuse a file without sending it. */
  maxBytes: number;
}

export type PageState = OpenPage | { locale: Locale; expired: true };

/** The reply to a completion or a simulation. */
export interface LinkReply {
  link: Pick<BankLink, 'id' | 'status'>;
  syncing: boolean;
}
