import { notFound, refusal } from '@savings-rate/domain/common/refusal';
import { NEW_ACCOUNT } from '@savings-rate/domain/linking/statements';
import type { Statement } from '../formats/statement';
import { claimOf, isSameKind, type Claim } from './accountEvidence';
import type { AccountImport } from './accountImport';
import type { Clues } from './clues';
import { isKnown, mayBeSameNumber } from './identifiers';

export interface Destination {
  /** Absent for a new account. */
  into?: AccountImport;
  /** The file's own number or name settled it. */
  isKnown?: true;
  /** The evidence ran out between these accounts and a new one. */
  askBetween?: AccountImport[];
}

function suits(target: AccountImport, { type, currency }: Pick<Statement, 'type' | 'currency'>): boolean {
  return isSameKind(target, type) && target.currencyOf({ currency }) === target.account.currency;
}

/** The accounts that could take a statement, by what the file itself states. */
export function candidatesFor(accounts: readonly AccountImport[], clues: Clues): AccountImport[] {
  return accounts.filter((target) => !clues.taken.has(target) && suits(target, clues.statement));
}

function knownAccount(accounts: readonly AccountImport[], clues: Clues): AccountImport | undefined {
  const { statement, identifiers, type } = clues;
  return (
    accounts.find((target) => identifiers.some((own) => isKnown(target.identifiers, own))) ??
    candidatesFor(accounts, clues)
      .filter((target) => statement.number ?? isSameKind(target, type))
      .find((target) => identifiers.some((own) => mayBeSameNumber(target.identifiers, own)))
  );
}

function ofAnotherAccount({ account: { name } }: AccountImport): Error {
  return refusal(
    'other_account',
    `This file is of another type of account, or in another currency, than “${name}”.`,
    `Ce fichier concerne un autre type de compte, ou une autre devise, que «\u00a0${name}\u00a0».`,
  );
}

/**
 * The account that a statement belongs to. What the file says wins over what the user says. Without
 * `weak` only firm evidence counts. With it, `hasRival` says that another file has as good a claim.
 */
export async function whichAccount(
  accounts: readonly AccountImport[],
  clues: Clues,
  weak?: { hasRival: boolean },
): Promise<Destination> {
  const { statement, choice, isPreview } = clues;
  const known = knownAccount(accounts, clues);
  if (known) return { into: known, isKnown: true };
  if (choice.accountId && choice.accountId !== NEW_ACCOUNT) {
    const into = accounts.find(({ choiceId }) => choiceId === choice.accountId);
    if (into && !suits(into, statement)) throw ofAnotherAccount(into);
    if (!into && weak) throw notFound();
    return { into };
  }
  const { type = choice.accountType, currency = choice.currency } = statement;
  const claims: Claim[] = [];
  for (const target of candidatesFor(accounts, clues)) {
    const claim = suits(target, { type, currency }) && (await claimOf(target, clues));
    if (claim && (weak || !claim.isWeak)) claims.push(claim);
  }
  const [best] = claims.sort((a, b) => a.rank - b.rank);
  if (!best) return {};
  const fitting = claims.filter(({ rank }) => rank === best.rank).map(({ target }) => target);
  const isContested = best.isWeak && weak?.hasRival && !best.target.madeBy;
  const isOpen = !choice.accountId && (fitting.length > 1 || isContested || best.needsAsking);
  return isOpen && isPreview ? { askBetween: fitting } : { into: best.target };
}
