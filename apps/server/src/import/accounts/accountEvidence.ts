import { fold } from '@savings-rate/domain/common/locale';
import type { Choice } from '@savings-rate/domain/linking/statements';
import type { AccountType } from '@savings-rate/domain/records/banking';
import type { Answered } from '../formats/answers';
import type { Statement } from '../formats/statement';
import type { AccountImport } from './accountImport';
import { sourceOf, stretchesOf } from './fileFacts';
import { masksIn } from './identifiers';
import type { AccountIdentifier, FileFacts, Stretch } from './importHistory';
import type { Overlap } from './overlap';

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

/** An account that could take a statement, and how the two compare. */
export interface Candidate {
  target: AccountImport;
  files: readonly FileFacts[];
  overlap: Overlap;
  hasLayout: boolean;
}

type Test = (candidate: Candidate, clues: Clues) => boolean;

interface Evidence {
  fits: Test;
  /** It makes an account likely, and is weighed only once the upload's surer files are placed. */
  isWeak?: true;
  /** One account that fits is still a question. */
  isDoubtful?: Test;
}

export function isSameKind({ account }: AccountImport, type: AccountType | undefined): boolean {
  return type === undefined || (type === 'credit') === (account.type === 'credit');
}

const masksOf = (identifiers: readonly AccountIdentifier[]): string[] =>
  identifiers.flatMap(({ mask }) => mask ?? []);

/** The statement's number would have been known, were it one of the account's. */
const hasOtherNumber: Test = ({ target }, { identifiers }) =>
  masksOf(identifiers).length > 0 && masksOf(target.identifiers).length > 0;

/** Its earlier files may have read like another type than the user gave it. */
const hasType: Test = ({ target, files }, { type }) =>
  type !== undefined && (target.account.type === type || files.some(({ shownType }) => shownType === type));

const isUncontradicted: Test = (candidate, clues) => {
  const { statement, type } = clues;
  const hasOtherLabel =
    statement.label !== undefined &&
    candidate.files.some(
      ({ source, identifiers }) => identifiers.length > 0 && source === sourceOf(statement),
    );
  const suitsType = isSameKind(candidate.target, type) || hasType(candidate, clues);
  return candidate.overlap !== 'other' && !hasOtherNumber(candidate, clues) && !hasOtherLabel && suitsType;
};

export const isNamedByUser: Test = (candidate, clues) => {
  const { accountName } = clues.choice;
  const names = [
    fold(candidate.target.account.name),
    ...candidate.files.flatMap((file) => file.accountNames),
  ];
  const isOtherAccount = clues.statement.number && hasOtherNumber(candidate, clues);
  return accountName !== undefined && names.includes(fold(accountName)) && !isOtherAccount;
};

/** In one layout a new name means a new account, and so does a new number unless a preview shows otherwise. */
const mayContinue: Test = ({ hasLayout }, { choice, statement, isPreview }) =>
  !hasLayout || (choice.accountName === undefined && (isPreview || !statement.number));

const carriesBalanceOver: Test = ({ target, files, overlap }, clues) => {
  const own = stretchesOf(clues.readAs(target));
  const held = files.flatMap(({ stretches }) => stretches);
  const leadsTo = (before: readonly Stretch[], after: readonly Stretch[]): boolean =>
    before.some(
      ({ closingCents, to }) =>
        closingCents && after.some((next) => next.openingCents === closingCents && next.from >= to),
    );
  return overlap !== 'other' && (leadsTo(held, own) || leadsTo(own, held));
};

const sharesLastDigits: Test = (candidate, clues) => {
  const { target, files, hasLayout } = candidate;
  const { choice, fileName, identifiers } = clues;
  const inFileNames = files.flatMap(({ name }) => masksIn(name));
  const named = masksIn(choice.accountName ?? fileName);
  const meet = (a: readonly string[], b: readonly string[]): boolean => a.some((mask) => b.includes(mask));
  const isShared =
    meet(named, masksOf(target.identifiers)) ||
    meet(masksOf(identifiers), [...masksIn(target.account.name), ...inFileNames]) ||
    // Digits in two files' names may be a date, unless one bank named both.
    (hasLayout && choice.accountName === undefined && meet(named, inFileNames));
  return isShared && isUncontradicted(candidate, clues);
};

/** A stray row, or `Chase1204.csv` after `Chase7733.csv`. */
const isOdd: Test = ({ overlap, files }, { fileName }) => {
  const digitsOf = (name = ''): string | undefined => masksIn(/[a-z]\d+/i.exec(name)?.[0])[0];
  const [own, held] = [digitsOf(fileName), digitsOf(files.at(-1)?.name)];
  return overlap === 'unclear' || (own !== undefined && held !== undefined && own !== held);
};

const maySuggest: Test = (candidate, clues) =>
  clues.isPreview &&
  clues.choice.accountName === undefined &&
  !candidate.target.account.closed &&
  isUncontradicted(candidate, clues);

/** An app's export and a bank's file, or an OFX and a CSV, can be one account and share no day. */
const isOtherForm: Test = ({ files }, { statement: { layout, hints } }) =>
  files.every(
    ({ isFromApp, answers }) =>
      Boolean(isFromApp) !== Boolean(hints.app) || 'ofx' in answers !== (layout === 'ofx'),
  );

const isStored: Test = ({ target }) => target.madeBy === undefined;
const all =
  (...tests: Test[]): Test =>
  (candidate, clues) =>
    tests.every((test) => test(candidate, clues));

/** Strongest first. The first that fits any account decides: one is the answer, and several are a question. */
export const ACCOUNT_EVIDENCE: readonly Evidence[] = [
  { fits: all(isNamedByUser, ({ target }, { choice }) => target.account.type === choice.accountType) },
  { fits: isNamedByUser },
  { fits: all(mayContinue, ({ overlap }) => overlap === 'same') },
  { fits: all(mayContinue, carriesBalanceOver) },
  { fits: sharesLastDigits },
  {
    isWeak: true,
    fits: all(
      ({ target }, { openedFromId, choice }) => target.account.id === openedFromId && !choice.accountName,
      isUncontradicted,
    ),
  },
  { isWeak: true, fits: all(({ hasLayout }) => hasLayout, hasType, maySuggest), isDoubtful: isOdd },
  {
    // A card's month may hold nothing but purchases, which show no type.
    isWeak: true,
    fits: all(({ hasLayout }) => hasLayout, isStored, maySuggest),
    isDoubtful: (candidate, clues) => isOdd(candidate, clues) || candidate.target.account.type !== 'credit',
  },
  { isWeak: true, fits: all(isOtherForm, isStored, maySuggest), isDoubtful: () => true },
];
