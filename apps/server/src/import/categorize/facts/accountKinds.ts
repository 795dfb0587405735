import type { Account } from '@savings-rate/domain/records/banking';
import type { WordedRow } from '../rules/wording';
import { readDescription } from '../text/read';
import type { Statements } from './statements';
import type { Purchase } from './payeeHistory';
import { compareAccounts, says } from './row';

/** Finer than an account's type, which does not tell a card from a line of credit or a loan from investments. */
export type AccountKind = 'cash' | 'wallet' | 'card' | 'lineOfCredit' | 'mortgage' | 'loan' | 'investments';

export type AccountKinds = ReadonlyMap<Account, AccountKind>;

export const isLoanKind = (kind: AccountKind | undefined): boolean => kind === 'loan' || kind === 'mortgage';

const isDrawn = (row: WordedRow): boolean => row.isOut && says(row, 'transfer', 'interest', 'proceeds');
const isLoanRow = (row: WordedRow): boolean =>
  says(row, 'loan', 'mortgage', 'principal') ||
  (row.isOut ? says(row, 'interest') : says(row, 'payment', 'thanks'));
const isInvestedRow = (row: WordedRow): boolean =>
  says(row, 'investments', 'retirement', 'broker', 'maybeSavings') || row.wording.reason === 'interest';

/** By the account's name, or else by its rows. */
function kindOf(account: Account, rows: readonly WordedRow[], settled: readonly Purchase[]): AccountKind {
  const { cues } = readDescription(account.name);
  if (account.type === 'checking' || account.type === 'savings') {
    const isWallet =
      cues.includes('wallet') || cues.includes('remitter') || rows.some((row) => says(row, 'walletMove'));
    return isWallet ? 'wallet' : 'cash';
  }
  if (cues.includes('lineOfCredit')) return 'lineOfCredit';
  if (account.type === 'credit') {
    const isCard =
      rows.some((row) => says(row, 'thanks') || row.wording.reason === 'merchant') ||
      settled.some(({ accountId, guess }) => accountId === account.id && guess.reason === 'merchant');
    return !isCard && rows.some(isDrawn) ? 'lineOfCredit' : 'card';
  }
  if (cues.includes('mortgage') || rows.some((row) => says(row, 'mortgage'))) return 'mortgage';
  const isOwed = cues.includes('loan') || (account.balanceCents ?? 0) < 0;
  return isOwed || rows.filter(isLoanRow).length > rows.filter(isInvestedRow).length ? 'loan' : 'investments';
}

export function kindsOf({ accounts, rows, settled }: Statements): AccountKinds {
  const rowsOf = (account: Account): WordedRow[] => rows.filter((row) => row.account === account);
  return new Map(accounts.toSorted(compareAccounts).map((own) => [own, kindOf(own, rowsOf(own), settled)]));
}

/** An account from a file without its number may have the digits in the name that the user gave it. */
export function hasDigits({ mask, formerMasks, name }: Account, digits: readonly string[]): boolean {
  return digits.some(
    (last) => (mask ? last === mask : name.endsWith(` ${last}`)) || formerMasks?.includes(last),
  );
}
