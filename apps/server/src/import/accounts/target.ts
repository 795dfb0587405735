import { notFound, refusal } from '@savings-rate/domain/common/refusal';
import { NEW_ACCOUNT } from '@savings-rate/domain/linking/statements';
import type { AccountType } from '@savings-rate/domain/records/banking';
import { ACCOUNT_EVIDENCE, isNamedByUser, isSameKind, type Candidate, type Clues } from './accountEvidence';
import type { AccountImport } from './accountImport';
import { sourceOf } from './fileFacts';
import { isKnown, mayBeSameNumber } from './identifiers';
import { overlapOf } from './overlap';

export interface Target {
  /** Absent for a new account. */
  into?: AccountImport;
  /** The file's own number or name settled it. */
  isKnown?: true;
  /** The evidence ran out between these accounts and a new one. */
  askBetween?: AccountImport[];
}

function suits(target: AccountImport, type: AccountType | undefined, currency?: string): boolean {
  return isSameKind(target, type) && target.currencyOf({ currency }) === target.account.currency;
}

function knownAccount(accounts: readonly AccountImport[], clues: Clues): AccountImport | undefined {
  const { statement, identifiers, taken } = clues;
  const type = statement.type ?? (statement.number ? undefined : clues.type);
  return (
    accounts.find((target) => identifiers.some((own) => isKnown(target.identifiers, own))) ??
    accounts.find(
      (target) =>
        !taken.has(target) &&
        suits(target, type, statement.currency) &&
        identifiers.some((own) => mayBeSameNumber(target.identifiers, own)),
    )
  );
}

/** The accounts that could take a statement, by what the file itself states. */
export function candidatesFor(
  accounts: readonly AccountImport[],
  { statement, taken }: Clues,
): AccountImport[] {
  const { type, currency } = statement;
  return accounts.filter((target) => !taken.has(target) && suits(target, type, currency));
}

function chosenAccount(accounts: readonly AccountImport[], clues: Clues): AccountImport {
  const target = accounts.find(({ choiceId }) => choiceId === clues.choice.accountId);
  if (!target) throw notFound();
  if (candidatesFor([target], { ...clues, taken: new Set() }).length > 0) return target;
  throw refusal(
    'other_account',
    `This file is of another type of account, or in another currency, than “${target.account.name}”.`,
    `Ce fichier concerne un autre type de compte, ou une autre devise, que «\u00a0${target.account.name}\u00a0».`,
  );
}

async function compareWith(accounts: readonly AccountImport[], clues: Clues): Promise<Candidate[]> {
  const { statement, choice } = clues;
  const source = sourceOf(statement);
  const candidates: Candidate[] = [];
  for (const target of candidatesFor(accounts, clues)) {
    if (
      !suits(target, statement.type ?? choice.accountType, statement.currency ? undefined : choice.currency)
    )
      continue;
    const { files } = target.history;
    const hasLayout = files.some(
      (file) => statement.layout in file.answers && (file.source ?? source) === (source ?? file.source),
    );
    candidates.push({ target, files, hasLayout, overlap: await overlapOf(target, clues.readAs(target)) });
  }
  return candidates;
}

/**
 * The account that a statement belongs to. What the file says wins over what the user says. Without
 * `weak` only firm evidence counts. With it, `hasRival` says that another file has as good a claim.
 */
export async function targetOf(
  accounts: readonly AccountImport[],
  clues: Clues,
  weak?: { hasRival: boolean },
): Promise<Target> {
  const known = knownAccount(accounts, clues);
  if (known) return { into: known, isKnown: true };
  const { accountId } = clues.choice;
  if (accountId !== undefined && accountId !== NEW_ACCOUNT) {
    return weak || accounts.some(({ choiceId }) => choiceId === accountId)
      ? { into: chosenAccount(accounts, clues) }
      : {};
  }
  const candidates = await compareWith(accounts, clues);
  // The same confirmation sent twice makes one account.
  if (accountId)
    return {
      into: candidates.find((own) => ['same', 'contained'].includes(own.overlap) && isNamedByUser(own, clues))
        ?.target,
    };

  for (const { fits, isWeak, isDoubtful } of ACCOUNT_EVIDENCE) {
    const fitting = isWeak && !weak ? [] : candidates.filter((own) => fits(own, clues));
    const [first, second] = fitting;
    if (!first) continue;
    const isContested = isWeak && weak?.hasRival && !first.target.madeBy;
    const isSure = !second && !isContested && !isDoubtful?.(first, clues);
    return isSure || !clues.isPreview
      ? { into: first.target }
      : { askBetween: fitting.map(({ target }) => target) };
  }
  return {};
}
