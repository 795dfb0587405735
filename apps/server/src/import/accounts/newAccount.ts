import { capitalize } from '@savings-rate/domain/common/format';
import { fold, localized, type Localized } from '@savings-rate/domain/common/locale';
import type { Account, AccountType } from '@savings-rate/domain/records/banking';
import type { Profile } from '@savings-rate/domain/records/user';
import type { AccountSummary } from '@savings-rate/domain/linking/statements';
import { NEW_ACCOUNT, type Clues } from './target';

const TYPE_NAMES: Readonly<Record<AccountType, Localized>> = {
  checking: localized('checking', 'compte chèques'),
  savings: localized('savings', 'compte d’épargne'),
  credit: localized('credit card', 'carte de crédit'),
  other: localized('account', 'compte'),
};

function suggestedName({ statement }: Clues, type: AccountType, { locale }: Profile): string {
  const words = [statement.hints.bank, TYPE_NAMES[type][locale]];
  const name = [...(locale === 'en' ? words : words.reverse()), statement.number?.code]
    .filter(Boolean)
    .join(' ');
  return statement.label ?? capitalize(name);
}

/** The account that a statement would make: from the file, else the user's word, else the layout. */
export function newAccountFor(clues: Clues, profile: Profile, others: readonly Account[]): AccountSummary {
  const { statement, marks, choice } = clues;
  // Hardly any account but a card writes its purchases positive.
  const isCardLike = choice.purchaseSign === 'positive' && Boolean(statement.signDoubt?.positiveCount);
  const type =
    statement.type ?? choice.accountType ?? statement.hints.type ?? (isCardLike ? 'credit' : 'checking');
  const currency = statement.currency ?? choice.currency ?? statement.hints.currency ?? profile.homeCurrency;
  const mask = marks[0]?.mask;
  const wanted = choice.accountName ?? suggestedName(clues, type, profile);
  const names = new Set(others.filter((other) => other.mask === mask).map(({ name }) => fold(name)));
  let name = wanted;
  for (let count = 2; names.has(fold(name)); count++) name = `${wanted} ${count}`;
  return { id: NEW_ACCOUNT, name, mask, type, currency };
}
