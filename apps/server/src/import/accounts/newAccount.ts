import { capitalize } from '@savings-rate/domain/common/format';
import { fold, localized, type Localized } from '@savings-rate/domain/common/locale';
import { NEW_ACCOUNT, type AccountSummary } from '@savings-rate/domain/linking/statements';
import { startsIncluded, type AccountType } from '@savings-rate/domain/records/banking';
import type { Profile } from '@savings-rate/domain/records/user';
import { newId } from '../../platform/ids';
import { AccountImport } from './accountImport';
import type { Clues } from './clues';
import { emptyHistory } from './importHistory';

const TYPE_NAMES: Readonly<Record<AccountType, Localized>> = {
  checking: localized('checking', 'compte chèques'),
  savings: localized('savings', 'compte d’épargne'),
  credit: localized('credit card', 'carte de crédit'),
  other: localized('account', 'compte'),
};
const WALLETS = ['PayPal', 'Venmo', 'Cash App'];
const FRENCH_BANK_NAMES: Readonly<Record<string, string>> = {
  'National Bank': 'Banque Nationale',
  'EQ Bank': 'Banque EQ',
  'Rogers Bank': 'Banque Rogers',
  'PC Financial': 'PC Finance',
  Scotiabank: 'Banque Scotia',
};

/** "Chase credit card", or "Carte de crédit Chase". */
function suggestedName({ statement }: Clues, type: AccountType, { locale }: Profile): string {
  const { label, hints, number } = statement;
  const { bank = '' } = hints;
  const typeName = WALLETS.includes(bank) ? '' : TYPE_NAMES[type][locale];
  const words = locale === 'en' ? [bank, typeName] : [typeName, FRENCH_BANK_NAMES[bank] ?? bank];
  return label ?? capitalize([...words, number?.code].filter(Boolean).join(' '));
}

/** The account that a statement would make: from the file, else the user's word, else the layout. */
export function newAccountFor(
  clues: Clues,
  profile: Profile,
  others: readonly AccountSummary[],
): AccountSummary {
  const { statement, identifiers, choice } = clues;
  // Hardly any account but a card writes its purchases positive.
  const isCardLike = choice.purchaseSign === 'positive' && Boolean(statement.signDoubt?.positiveCount);
  const type = clues.type ?? (isCardLike ? 'credit' : 'checking');
  const currency = statement.currency ?? choice.currency ?? statement.hints.currency ?? profile.homeCurrency;
  const mask = identifiers[0]?.mask;
  const wanted = choice.accountName ?? suggestedName(clues, type, profile);
  const names = new Set(others.filter((other) => other.mask === mask).map(({ name }) => fold(name)));
  let name = wanted;
  for (let count = 2; names.has(fold(name)); count++) name = `${wanted} ${count}`;
  return { id: NEW_ACCOUNT, name, mask, type, currency };
}

export function startAccount({ name, type, currency }: AccountSummary, clues: Clues): AccountImport {
  const fields = { name, type, currency, includeInRate: startsIncluded(type), closed: false, coverage: [] };
  const history = { ...emptyHistory(), statedCurrency: clues.statement.currency };
  const target = new AccountImport({ id: newId(), linkId: newId(), ...fields }, history);
  target.madeBy = clues.key;
  return target;
}
