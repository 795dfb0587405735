import type { Draft } from '@savings-rate/domain/ledger/draft';
import { startsIncluded } from '@savings-rate/domain/records/banking';
import { lastFourOf, maskAccountNumbers } from '../../../import/formats/accountNumbers';
import type { ProviderAccount } from '../../../import/providers/provider';
import { newId } from '../../../platform/ids';
import type { KnownAccount } from './linkState';

/** Ids change on relinking, so an account is recognised by its number or, without one, by its name. */
export function isSameAccount(a: ProviderAccount, b: ProviderAccount): boolean {
  return a.type === b.type && a.currency === b.currency && (a.mask ? a.mask === b.mask : a.name === b.name);
}

/** Puts the listed accounts in the draft, except those that the user unlinked, and returns all now known. */
export function adoptAccounts(
  draft: Draft,
  linkId: string,
  known: readonly KnownAccount[],
  listed: readonly ProviderAccount[],
): KnownAccount[] {
  const byAccountId = new Map(known.map((account) => [account.accountId, account]));
  const unlisted = new Set(known.filter(({ id }) => !listed.some((account) => account.id === id)));
  for (const { balanceCents, ...account } of listed) {
    const alike = [...unlisted].filter((other) => isSameAccount(other, account));
    const before =
      known.find(({ id }) => id === account.id) ??
      alike.find(({ name }) => name === account.name) ??
      alike[0];
    if (before) unlisted.delete(before);
    const accountId = before?.accountId ?? newId();
    byAccountId.set(accountId, { ...account, accountId });

    const { type, currency } = account;
    const name = maskAccountNumbers(account.name);
    const listedNow = {
      name,
      type,
      currency,
      balanceCents,
      mask: lastFourOf(account.mask ?? '') || undefined,
    };
    const held = draft.get('account', accountId);
    if (!before) {
      const includeInRate = startsIncluded(type);
      draft.put('account', {
        id: accountId,
        linkId,
        ...listedNow,
        includeInRate,
        closed: false,
        coverage: [],
      });
    } else if (held?.linkId === linkId) {
      // What the user has changed stays.
      if (held.name !== maskAccountNumbers(before.name)) listedNow.name = held.name;
      if (held.type !== before.type) listedNow.type = held.type;
      draft.put('account', { ...held, ...listedNow });
    }
  }
  return [...byAccountId.values()];
}
