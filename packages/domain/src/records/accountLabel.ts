import type { Account } from './banking';

/** "Visa ••4242" */
export function accountLabel({ name, mask }: Pick<Account, 'name' | 'mask'>): string {
  return mask && !name.includes(mask) ? `${name}\u00a0••${mask}` : name;
}
