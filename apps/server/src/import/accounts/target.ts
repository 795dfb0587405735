import { fold } from '@savings-rate/domain/common/locale';
import { notFound, refusal } from '@savings-rate/domain/common/refusal';
import { NEW_ACCOUNT, type Choice } from '@savings-rate/domain/linking/statements';
import type { AccountType } from '@savings-rate/domain/records/banking';
import type { Answered } from '../formats/answers';
import type { Statement } from '../formats/statement';
import type { AccountImport } from './accountImport';
import { stretchesOf } from './fileFacts';
import { isKnown, masksIn, mayBeSameNumber } from './identifiers';
import type { AccountIdentifier, FileFacts } from './importHistory';
import { overlapOf, type Overlap } from './overlap';

/** A statement, with all that says which account it is of. */
export interface Clues {
  key: string;
  fileName: string;
  statement: Statement;
  identifiers: AccountIdentifier[];
  choice: Choice;
  /** By the file alone. */
  shownType?: AccountType;
  /** By the file's word, the user's, or what its rows show. */
  type?: AccountType;
  /** The account that the link page was opened from. */
  openedFromId?: string;
  /** The accounts that other parts of the same file went to. */
  taken: Set<AccountImport>;
  /** A preview may suggest what an import must not assume. */
  isPreview: boolean;
  /** The statement as one of this account's. */
  readAs: (target: AccountImport) => Answered;
}

export interface Target {
  /** Absent for a new account. */
  into?: AccountImport;
  /** The file's own number or name settled it. */
  isKnown?: true;
  /** The evidence ran out between these accounts and a new one. */
  askBetween?: AccountImport[];
}

interface Candidate {
  target: AccountImport;
  files: readonly FileFacts[];
  overlap: Overlap;
  hasLayout: boolean;
}

interface Evidence {
  fits(candidate: Candidate, clues: Clues): boolean;
  /** It makes an account likely, and is weighed only once the upload's surer files are placed. */
  isWeak?: true;
  /** One account that fits is still a question. */
  isDoubtful?(candidate: Candidate, clues: Clues): boolean;
}

function suits({ account }: AccountImport, type: AccountType | undefined, currency?: string): boolean {
  const isSameKind = type === undefined || (type === 'credit') === (account.type === 'credit');
  return isSameKind && (currency ?? account.currency) === account.currency;
}

/** Another number is another account, unless rows or the user say that it continues this one. */
function isUncontradicted({ target, overlap, files }: Candidate, clues: Clues): boolean {
  const { statement, identifiers, type } = clues;
  const hasOtherNumber = identifiers.some(({ mask }) => mask) && target.identifiers.some(({ mask }) => mask);
  const hasOtherName =
    statement.label !== undefined &&
    files.some(
      ({ source, identifiers: own }) =>
        own.length > 0 && source === (statement.hints.app ?? statement.hints.bank),
    );
  return overlap !== 'other' && !hasOtherNumber && !hasOtherName && suits(target, type);
}

function isNamedByUser({ target, files }: Candidate, { choice, statement }: Clues): boolean {
  const names = [fold(target.account.name), ...files.flatMap(({ accountNames }) => accountNames)];
  const hasOtherNumber = statement.number && target.identifiers.some(({ mask }) => mask);
  return choice.accountName !== undefined && names.includes(fold(choice.accountName)) && !hasOtherNumber;
}

function sharesLastDigits(candidate: Candidate, clues: Clues): boolean {
  const { target, files } = candidate;
  const { choice, fileName, identifiers } = clues;
  const held = [
    ...target.identifiers.map(({ mask }) => mask),
    ...[target.account.name, ...files.map(({ name }) => name)].flatMap(masksIn),
  ];
  const own = [identifiers[0]?.mask, ...masksIn(choice.accountName ?? fileName)];
  // Between two names that the user gave, digits in a file's name settle nothing.
  const isOwnName =
    choice.accountName !== undefined && target.identifiers.length === 0 && identifiers.length === 0;
  return !isOwnName && own.some((mask) => mask && held.includes(mask)) && isUncontradicted(candidate, clues);
}

function carriesBalanceOver({ target, files, overlap }: Candidate, clues: Clues): boolean {
  const own = stretchesOf(clues.readAs(target));
  const held = files.flatMap(({ stretches }) => stretches);
  const leadsTo = (before: typeof own, after: typeof own): boolean =>
    before.some(
      ({ closingCents, to }) =>
        closingCents && after.some((next) => next.openingCents === closingCents && next.from >= to),
    );
  return overlap !== 'other' && (leadsTo(held, own) || leadsTo(own, held));
}

/** A name that the user gives and no account has is a new account's, in a layout that cannot tell. */
const isUnnamed = ({ choice }: Clues): boolean => choice.accountName === undefined;
const mayGuess = (candidate: Candidate, clues: Clues): boolean =>
  clues.isPreview &&
  isUnnamed(clues) &&
  !candidate.target.account.closed &&
  isUncontradicted(candidate, clues);

/** Strongest first. The first that fits any account decides: one is the answer, and several are a question. */
const EVIDENCE: readonly Evidence[] = [
  { fits: (own, clues) => isNamedByUser(own, clues) && own.target.account.type === clues.choice.accountType },
  { fits: isNamedByUser },
  {
    fits: (own, clues) =>
      own.overlap === 'same' &&
      (isUnnamed(clues) ? clues.isPreview || !clues.statement.number || !own.hasLayout : !own.hasLayout),
  },
  {
    fits: (own, clues) =>
      isUnnamed(clues) && !(clues.statement.number && own.hasLayout) && carriesBalanceOver(own, clues),
  },
  { fits: sharesLastDigits },
  {
    isWeak: true,
    fits: (own, clues) =>
      own.target.account.id === clues.openedFromId && isUnnamed(clues) && isUncontradicted(own, clues),
  },
  {
    isWeak: true,
    fits: (own, clues) => own.hasLayout && own.target.account.type === clues.type && mayGuess(own, clues),
    isDoubtful: ({ overlap }) => overlap === 'unclear',
  },
  {
    // A card's month may hold nothing but purchases, which show no type.
    isWeak: true,
    fits: (own, clues) => own.hasLayout && !own.target.madeBy && mayGuess(own, clues),
    isDoubtful: ({ overlap, target }) => overlap === 'unclear' || target.account.type !== 'credit',
  },
  {
    // An app's export and a bank's file, or an OFX and a CSV, can be one account and share no day.
    isWeak: true,
    fits(own, clues) {
      const { layout, hints } = clues.statement;
      const isOtherForm = ({ isFromApp, answers }: FileFacts): boolean =>
        Boolean(isFromApp) !== Boolean(hints.app) || 'ofx' in answers !== (layout === 'ofx');
      return !own.target.madeBy && own.files.every(isOtherForm) && mayGuess(own, clues);
    },
    isDoubtful: () => true,
  },
];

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
  return accounts.filter(
    (target) =>
      !taken.has(target) &&
      suits(target, type, currency === target.history.statedCurrency ? undefined : currency),
  );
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
  const source = statement.hints.app ?? statement.hints.bank;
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

  for (const { fits, isWeak, isDoubtful } of EVIDENCE) {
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
