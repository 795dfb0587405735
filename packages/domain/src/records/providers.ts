import type { BankLink } from './banking';

// The values of a link's `provider` that the product itself gives a meaning to.
export const SAMPLE_PROVIDER = 'sample';
export const STATEMENTS_PROVIDER = 'statements';

export function isFromFiles(link: BankLink): boolean {
  return link.provider === STATEMENTS_PROVIDER;
}
