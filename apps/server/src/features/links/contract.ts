// What the link page is told and what it sends. Types only, so the page may import it.
import type { Locale } from '@savings-rate/domain/common/locale';
import type { Account, BankLink } from '@savings-rate/domain/records/banking';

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
}

export type PageState = OpenPage | { locale: Locale; expired: true };

/** The reply to a completion or a simulation. */
export interface LinkReply {
  link: Pick<BankLink, 'id' | 'status'>;
  syncing: boolean;
}
