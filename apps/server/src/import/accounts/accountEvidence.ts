import { fold } from '@savings-rate/domain/common/locale';
import type { AccountType } from '@savings-rate/domain/records/banking';
import type { AccountImport } from './accountImport';
import { readAs, type Clues } from './clues';
import { sourceOf, stretchesOf } from './fileFacts';
import { masksAmong, masksInName } from './identifiers';
import type { FileFacts, Stretch } from './importHistory';
import { overlapOf } from './overlap';

interface Evidence {
  holds: boolean;
  /** It only makes the account likely, and is weighed once the upload's surer files are placed. */
  isWeak?: true;
  /** The user is asked even if no other account fits. */
  needsAsking?: boolean;
}

/** The strongest evidence that a statement is an account's. The lowest rank decides. */
export type Claim = Evidence & { target: AccountImport; rank: number };

export function isSameKind({ account }: AccountImport, type: AccountType | undefined): boolean {
  return type === undefined || (type === 'credit') === (account.type === 'credit');
}

function carriesBalanceOver(before: readonly Stretch[], after: readonly Stretch[]): boolean {
  return before.some(
    ({ closingCents, to }) =>
      closingCents && after.some(({ openingCents, from }) => openingCents === closingCents && from >= to),
  );
}

function sharesLastDigits(target: AccountImport, clues: Clues, hasLayout: boolean): boolean {
  const { accountName } = clues.choice;
  const inFileNames = target.history.files.flatMap(({ name }) => masksInName(name));
  const named = masksInName(accountName ?? clues.fileName);
  const meet = (a: readonly string[], b: readonly string[]): boolean => a.some((mask) => b.includes(mask));
  return (
    meet(named, masksAmong(target.identifiers)) ||
    meet(masksAmong(clues.identifiers), [...masksInName(target.account.name), ...inFileNames]) ||
    // Digits in two files' names may be a date, unless one bank named both.
    (hasLayout && !accountName && meet(named, inFileNames))
  );
}

/** `Chase1204.csv` after `Chase7733.csv`. */
function haveOtherDigits(...fileNames: [string, string | undefined]): boolean {
  const [a, b] = fileNames.map((name = '') => masksInName(/[a-z]\d+/i.exec(name)?.[0])[0]);
  return a !== undefined && b !== undefined && a !== b;
}

/** Undefined if nothing says that the statement is this account's. Its number is known to be no account's. */
export async function claimOf(target: AccountImport, clues: Clues): Promise<Claim | undefined> {
  const { account, history, madeBy } = target;
  const { files } = history;
  const { statement, choice, type, isPreview } = clues;
  const { layout, number, label, hints } = statement;
  const { accountName } = choice;
  const source = sourceOf(statement);
  const read = readAs(target, clues);
  const overlap = await overlapOf(target, read);
  const [own, held] = [stretchesOf(read), files.flatMap(({ stretches }) => stretches)];

  const hasLayout = files.some(
    (file) => layout in file.answers && (!source || (file.source ?? source) === source),
  );
  // Its earlier files may have read like another type than the user gave it.
  const hasType = type !== undefined && [account.type, ...files.map((file) => file.shownType)].includes(type);
  const hasOtherNumber = [target, clues].every(({ identifiers }) => masksAmong(identifiers).length > 0);
  const hasOtherLabel = label && files.some((file) => file.identifiers.length > 0 && file.source === source);
  const isUncontradicted = overlap !== 'other' && !hasOtherNumber && !hasOtherLabel;
  const isPossible = isUncontradicted && (hasType || isSameKind(target, type));

  const names = [fold(account.name), ...files.flatMap((file) => file.accountNames)];
  const isNamed =
    accountName !== undefined && names.includes(fold(accountName)) && !(number && hasOtherNumber);
  // In one layout a new name means a new account, and so does a new number unless a preview shows otherwise.
  const mayContinue = overlap !== 'other' && (!hasLayout || (!accountName && (isPreview || !number)));
  const mayAsk = isUncontradicted && isPreview && !accountName && !account.closed;
  const maySuggest = mayAsk && isPossible;
  const isOdd = overlap === 'unclear' || haveOtherDigits(clues.fileName, files.at(-1)?.name);
  // An app's export and a bank's file, or an OFX and a CSV, can be one account and share no day.
  const isOtherForm = ({ isFromApp, answers }: FileFacts): boolean =>
    !isFromApp !== !hints.app || 'ofx' in answers !== (layout === 'ofx');

  const strongestFirst: Evidence[] = [
    { holds: isNamed && account.type === choice.accountType },
    { holds: isNamed },
    { holds: mayContinue && overlap === 'same' },
    { holds: mayContinue && (carriesBalanceOver(held, own) || carriesBalanceOver(own, held)) },
    { holds: isPossible && sharesLastDigits(target, clues, hasLayout) },
    { holds: isPossible && account.id === clues.openedFromId && !accountName, isWeak: true },
    { holds: maySuggest && hasLayout && hasType, isWeak: true, needsAsking: isOdd },
    // A card's month may hold nothing but purchases, which show no type.
    {
      holds: maySuggest && hasLayout && !madeBy,
      isWeak: true,
      needsAsking: isOdd || account.type !== 'credit',
    },
    { holds: maySuggest && files.every(isOtherForm) && !madeBy, isWeak: true, needsAsking: true },
    { holds: maySuggest && ['contained', 'touching'].includes(overlap), isWeak: true, needsAsking: true },
    // Version 0.1.0 took any account for checking. Its files have no name.
    {
      holds: mayAsk && hasLayout && files.every((file) => file.name === undefined && !file.shownType),
      isWeak: true,
      needsAsking: true,
    },
  ];
  // The user asked for a new account. The same confirmation sent twice still makes only one.
  if (choice.accountId && !(isNamed && ['same', 'contained'].includes(overlap))) return undefined;
  return strongestFirst.map((evidence, rank) => ({ ...evidence, target, rank })).find(({ holds }) => holds);
}
