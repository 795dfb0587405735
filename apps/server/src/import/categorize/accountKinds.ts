import type { Account } from '@savings-rate/domain/records/banking';
import { isAtShop, namesTrade, says, type Entry } from './entry';
import { readDescription } from './text/read';

/** Finer than an account's type, which does not tell a card from a line of credit or a loan from investments. */
export type AccountKind =
  'checking' | 'savings' | 'card' | 'lineOfCredit' | 'mortgage' | 'loan' | 'investments';

function kindOfCredit(account: Account, entries: readonly Entry[]): AccountKind {
  if (readDescription(account.name).cues.includes('lineOfCredit')) return 'lineOfCredit';
  const isCardRow = (entry: Entry): boolean =>
    isAtShop(entry) || namesTrade(entry.text) || says(entry, 'thanks');
  const isDrawn = (entry: Entry): boolean => entry.isOut && says(entry, 'transfer', 'interest', 'proceeds');
  return entries.some(isDrawn) && !entries.some(isCardRow) ? 'lineOfCredit' : 'card';
}

function kindOfOther(account: Account, entries: readonly Entry[]): AccountKind {
  const { cues } = readDescription(account.name);
  if (cues.includes('lineOfCredit')) return 'lineOfCredit';
  if (cues.includes('mortgage')) return 'mortgage';
  if (cues.includes('loan')) return 'loan';
  const isInvestedRow = (entry: Entry): boolean =>
    says(entry, 'investments', 'retirement', 'broker', 'maybeSavings', 'likelySavings') ||
    (!entry.isOut && says(entry, 'interest') && !says(entry, 'payment'));
  const isLoanRow = (entry: Entry): boolean =>
    says(entry, 'loan', 'mortgage', 'principal') ||
    (entry.isOut ? says(entry, 'interest') : says(entry, 'payment', 'thanks'));
  if (cues.includes('investments') || cues.includes('retirement') || cues.includes('broker'))
    return 'investments';
  const isOwed = (account.balanceCents ?? 0) < 0;
  if (!isOwed && entries.filter(isLoanRow).length <= entries.filter(isInvestedRow).length)
    return 'investments';
  return entries.some((entry) => says(entry, 'mortgage')) ? 'mortgage' : 'loan';
}

export function kindOfAccount(account: Account, entries: readonly Entry[]): AccountKind {
  if (account.type === 'credit') return kindOfCredit(account, entries);
  return account.type === 'other' ? kindOfOther(account, entries) : account.type;
}

export type AccountKinds = ReadonlyMap<Account, AccountKind>;

export function isLoanKind(kind: AccountKind | undefined): boolean {
  return kind === 'loan' || kind === 'mortgage';
}

/** An account from a file without its number may have the digits in the name that the user gave it. */
export function hasDigits({ mask, formerMasks, name }: Account, digits: readonly string[]): boolean {
  return digits.some(
    (last) => (mask ? last === mask : name.endsWith(` ${last}`)) || formerMasks?.includes(last),
  );
}
