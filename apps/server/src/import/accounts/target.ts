import { dayNumber } from '@savings-rate/domain/common/calendar';
import { covers } from '@savings-rate/domain/common/coverage';
import { fold } from '@savings-rate/domain/common/locale';
import type { AccountType } from '@savings-rate/domain/records/banking';
import { notFound, refusal } from '@savings-rate/domain/common/refusal';
import { POSTING_DAYS } from '../duplicates/matching';
import { withAnswers } from '../formats/answers';
import type { Statement } from '../formats/statement';
import { eachInTurns } from '../../platform/turns';
import type { Choice } from '@savings-rate/domain/linking/statements';
import type { AccountImport } from './accountImport';
import { isSameMark, mayBeSameNumber } from './identifiers';
import type { AccountIdentifier } from './importHistory';

export const NEW_ACCOUNT = 'new';

/** A statement, with all that says which account it is of. */
export interface Clues {
  statement: Statement;
  marks: AccountIdentifier[];
  choice: Choice;
  /** The account that the link page was opened from. */
  openedFromId?: string;
  /** The upload has no other file. */
  isAlone: boolean;
  /** The accounts that other parts of the same file went to. */
  taken: ReadonlySet<AccountImport>;
  /** A preview may suggest what an import must not assume. */
  maySuggest: boolean;
}

export interface Target {
  /** Absent for a new account. */
  book?: AccountImport;
  /** The file's own number or name settled it. */
  isKnown: boolean;
  candidates: AccountImport[];
}

const LEAST_SHARED_ROWS = 3;
const LEAST_SHARED_PART = 0.7;

/** The id by which a choice names an account, also one that an earlier file of the upload makes. */
export function choiceIdOf(book: AccountImport): string {
  return book.madeBy ?? book.account.id;
}

function suits(
  { account }: AccountImport,
  type: AccountType | undefined,
  currency: string | undefined,
): boolean {
  const isSameKind = type === undefined || (type === 'credit') === (account.type === 'credit');
  return isSameKind && (currency ?? account.currency) === account.currency;
}

/** Whether, on the days that both have, the statement's rows are the account's. Undefined with too few to tell. */
async function sharesRows(book: AccountImport, { statement, choice }: Clues): Promise<boolean | undefined> {
  const answers = { ...book.memory.answers[statement.layout], ...choice };
  const { rows } = withAnswers(statement, answers, { type: book.account.type });
  const held = new Set<string>();
  await eachInTurns(book.rows.keys(), (row) => held.add(`${row.amountCents} ${dayNumber(row.date)}`));
  let compared = 0;
  let shared = 0;
  await eachInTurns(rows, ({ date, amountCents }) => {
    let isHeld = false;
    for (let days = -POSTING_DAYS; days <= POSTING_DAYS && !isHeld; days++) {
      isHeld = held.has(`${amountCents} ${dayNumber(date) + days}`);
    }
    if (isHeld) shared += 1;
    if (isHeld || covers(book.memory.spans, date)) compared += 1;
  });
  if (shared < compared * LEAST_SHARED_PART) return false;
  return shared >= LEAST_SHARED_ROWS ? true : undefined;
}

async function firstSharing(
  books: readonly AccountImport[],
  clues: Clues,
): Promise<AccountImport | undefined> {
  for (const book of books) if (await sharesRows(book, clues)) return book;
  return undefined;
}

function knownBook(
  books: readonly AccountImport[],
  { statement, marks, taken }: Clues,
): AccountImport | undefined {
  const type = statement.type ?? (statement.cardMasks && statement.hints.type);
  return (
    books.find(({ memory }) => memory.marks.some((own) => marks.some((mark) => isSameMark(own, mark)))) ??
    books.find(
      (book) =>
        !taken.has(book) &&
        suits(book, type, statement.currency) &&
        marks.some((mark) => mayBeSameNumber(book.memory.marks, mark)),
    )
  );
}

function chosenBook(books: readonly AccountImport[], id: string, statement: Statement): AccountImport {
  const book = books.find((own) => choiceIdOf(own) === id);
  if (!book) throw notFound();
  if (suits(book, statement.type, statement.currency)) return book;
  throw refusal(
    'other_account',
    `This file is of another type of account, or in another currency, than “${book.account.name}”.`,
    `Ce fichier concerne un autre type de compte, ou une autre devise, que «\u00a0${book.account.name}\u00a0».`,
  );
}

/** The next file of an account usually has its columns and does not contradict its rows. */
async function likelyBook(
  candidates: readonly AccountImport[],
  clues: Clues,
): Promise<AccountImport | undefined> {
  const { layout, hints } = clues.statement;
  const alike = candidates.filter(
    (book) => layout in book.memory.answers && suits(book, hints.type, undefined),
  );
  const possible = [];
  for (const book of alike) if ((await sharesRows(book, clues)) !== false) possible.push(book);
  return possible.length === 1 ? possible[0] : undefined;
}

/** The account that the page was opened from, unless the statement shows that it is another's. */
async function openedBook(
  candidates: readonly AccountImport[],
  clues: Clues,
): Promise<AccountImport | undefined> {
  const { statement, openedFromId, isAlone } = clues;
  const opened = candidates.find(({ account }) => account.id === openedFromId);
  if (!opened) return undefined;
  const others = candidates.filter((book) => book !== opened);
  const knowsLayout = ({ memory }: AccountImport): boolean => statement.layout in memory.answers;
  const looksOtherwise =
    !suits(opened, statement.hints.type, undefined) || (!isAlone && others.some(knowsLayout));
  if (looksOtherwise && !knowsLayout(opened) && (await sharesRows(opened, clues)) !== true) return undefined;
  if (!isAlone && (await sharesRows(opened, clues)) === false) return undefined;
  return (await firstSharing([opened, ...others], clues)) ?? opened;
}

async function unknownBook(
  candidates: readonly AccountImport[],
  clues: Clues,
): Promise<AccountImport | undefined> {
  const { statement, marks, choice, maySuggest } = clues;
  const name = choice.accountName && fold(choice.accountName);
  const fitting = candidates.filter((book) =>
    suits(book, statement.type ?? choice.accountType, statement.currency ?? choice.currency),
  );
  const named = [
    ...fitting.filter(({ account }) => fold(account.name) === name),
    ...fitting.filter(({ memory }) => name && memory.names.includes(name)),
  ];
  // The same confirmation sent twice makes one account.
  if (choice.accountId === NEW_ACCOUNT) return statement.number ? undefined : firstSharing(named, clues);

  // Another account number is another account, unless the user says that it continues this one.
  const open = fitting.filter(({ account }) => !statement.number || account.mask === undefined);
  const namesMask = (text: string | undefined, mask: string | undefined): boolean =>
    mask !== undefined && (text?.match(/\d+/g) ?? ([] as string[])).includes(mask);
  const inOtherFormat = open.filter(({ memory }) => !(statement.layout in memory.answers));
  const book =
    named.find((own) => open.includes(own) && own.account.type === choice.accountType) ??
    named.find((own) => open.includes(own)) ??
    (name ? undefined : await openedBook(open, clues)) ??
    open.find(({ account }) => namesMask(name, account.mask) || namesMask(account.name, marks[0]?.mask)) ??
    (await firstSharing(inOtherFormat, clues));
  if (book || name || !maySuggest) return book;
  return (await firstSharing(fitting, clues)) ?? (marks.length > 0 ? undefined : likelyBook(fitting, clues));
}

/** The account that a statement belongs to. What the file says wins over what the user says. */
export async function targetOf(books: readonly AccountImport[], clues: Clues): Promise<Target> {
  const { statement, choice, taken } = clues;
  const known = knownBook(books, clues);
  if (known) return { book: known, isKnown: true, candidates: [] };
  const candidates = books.filter(
    (book) => !taken.has(book) && suits(book, statement.type, statement.currency),
  );
  const { accountId = NEW_ACCOUNT } = choice;
  const book =
    accountId === NEW_ACCOUNT
      ? await unknownBook(candidates, clues)
      : chosenBook(books, accountId, statement);
  return { book, isKnown: false, candidates };
}
