import type { Day } from '@savings-rate/domain/common/calendar';
import type { Ledger } from '@savings-rate/domain/ledger/ledger';
import { sumOf } from '@savings-rate/domain/common/money';
import { startsIncluded } from '@savings-rate/domain/records/banking';
import type { BankRow } from '@savings-rate/domain/records/transaction';
import { withAnswers } from '../formats/answers';
import type { ReadFile } from '../formats/readFiles';
import { spanOf, type Statement } from '../formats/statement';
import { newId } from '../../platform/ids';
import type {
  AccountSummary,
  Choice,
  SampleRow,
  StatementSummary,
} from '@savings-rate/domain/linking/statements';
import { AccountImport } from './accountImport';
import { marksOf, noteMarks, noteName } from './identifiers';
import { NO_MEMORY } from './importHistory';
import { newAccountFor } from './newAccount';
import { Unanswered } from './questions';
import { choiceIdOf, NEW_ACCOUNT, targetOf, type Clues } from './target';

export interface Upload {
  files: readonly ReadFile[];
  /** Holds for every file. */
  common: Choice;
  choices: Readonly<Record<string, Choice>>;
  openedFromId?: string;
  isPreview: boolean;
}

export interface Setting {
  ledger: Ledger;
  today: Day;
  /** The user's statement accounts. New ones are added to it. */
  books: AccountImport[];
  hash(text: string): string;
}

interface Place {
  key: string;
  fileName: string;
}

const SAMPLE_ROW_COUNT = 5;

/** One name or account cannot stand for all the accounts of a file. */
function commonChoiceFor(statement: Statement, { statements }: ReadFile, common: Choice): Choice {
  if (statements.length === 1) return statement.label ? { ...common, accountName: undefined } : common;
  const { accountId: _, accountName, accountType, ...rest } = common;
  const { number, label, part = 1, hints } = statement;
  return {
    ...rest,
    accountName: number || label || !accountName ? undefined : accountName + (part > 1 ? ` ${part}` : ''),
    accountType: label ? (hints.type ?? accountType) : accountType,
  };
}

function summaryOf(book: AccountImport, id = choiceIdOf(book)): AccountSummary {
  const { name, mask, type, currency } = book.account;
  return { id, name, mask, type, currency };
}

function newBook({ name, type, currency }: AccountSummary, key: string): AccountImport {
  const ids = { id: newId(), linkId: newId() };
  const account = {
    ...ids,
    name,
    type,
    currency,
    includeInRate: startsIncluded(type),
    closed: false,
    coverage: [],
  };
  return Object.assign(new AccountImport(account, NO_MEMORY), { madeBy: key });
}

/** The statement with no doubt left, by the user's answers now or earlier. The new ones are remembered. */
function settled(book: AccountImport, { statement, choice }: Clues, place: Place): Statement {
  const { memory } = book;
  const remembered = memory.answers[statement.layout];
  const result = withAnswers(statement, choice, { type: book.account.type, remembered });
  if (result.dateDoubt) throw new Unanswered({ ...place, field: 'dateOrder', examples: result.dateDoubt });
  if (result.signDoubt) {
    throw new Unanswered({ ...place, field: 'purchaseSign', examples: result.signDoubt.examples });
  }
  book.memory = { ...memory, answers: { ...memory.answers, [statement.layout]: result.answers } };
  return result;
}

function newestOf(rows: readonly BankRow[]): SampleRow[] {
  const ends =
    rows.length > 2 * SAMPLE_ROW_COUNT
      ? rows.toSpliced(SAMPLE_ROW_COUNT, rows.length - 2 * SAMPLE_ROW_COUNT)
      : rows;
  return ends
    .toSorted((a, b) => b.date.localeCompare(a.date))
    .slice(0, SAMPLE_ROW_COUNT)
    .map(({ date, description, amountCents, currency, pending }) => ({
      date,
      description,
      amountCents,
      currency,
      pending,
    }));
}

async function planStatement(
  setting: Setting,
  clues: Clues,
  place: Place,
): Promise<[AccountImport, StatementSummary]> {
  const { ledger, books, today } = setting;
  const { statement, marks, choice, maySuggest } = clues;
  const target = await targetOf(books, clues);
  const others = [...ledger.all('account'), ...books.map(({ account }) => account)];
  const suggestion = newAccountFor(clues, ledger.profile, others);
  const book = target.book ?? newBook(suggestion, place.key);
  const clear = settled(book, clues, place);
  const isNamed = marks.length > 0 || choice.accountName !== undefined || choice.accountId === NEW_ACCOUNT;
  if (!target.book && !isNamed && !maySuggest) throw new Unanswered({ ...place, field: 'accountName' });
  if (!target.book) books.push(book);
  book.bank ??= statement.hints.bank;
  if (choice.accountName && !choice.accountId) noteName(book, choice.accountName);

  const candidates = target.candidates.map((own) => summaryOf(own));
  const dates = spanOf(clear.rows) ?? clear.period ?? { from: today, to: today };
  noteMarks(book, marks, !target.isKnown && dates.to >= (book.account.coverage.at(-1)?.from ?? ''));
  const { rows, newCount } = await book.add(clear, today);
  const posted = rows.filter(({ pending }) => !pending);
  const { dateOrder, purchaseSign } = choice;
  const { name: accountName, type: accountType, currency } = suggestion;
  const id = target.book ? choiceIdOf(book) : NEW_ACCOUNT;
  return [
    book,
    {
      ...place,
      account: summaryOf(book, maySuggest ? id : book.account.id),
      choice: {
        accountId: id,
        dateOrder,
        purchaseSign,
        ...(!target.book && { accountName, accountType, currency }),
      },
      fileMask: marks[0]?.mask,
      candidates,
      suggestion: target.isKnown ? undefined : suggestion,
      stated: [
        ...(statement.type ? ['accountType' as const] : []),
        ...(statement.currency ? ['currency' as const] : []),
      ],
      dates,
      rowCount: rows.length,
      newCount,
      duplicateCount: rows.length - newCount,
      moneyInCents: sumOf(posted, ({ amountCents }) => Math.max(-amountCents, 0)),
      moneyOutCents: sumOf(posted, ({ amountCents }) => Math.max(amountCents, 0)),
      rows: newestOf(rows),
    },
  ];
}

/** Works an upload into the setting's books, one statement after another, and says what it understood. */
export async function plan(setting: Setting, upload: Upload): Promise<StatementSummary[]> {
  const summaries: StatementSummary[] = [];
  for (const [fileAt, file] of upload.files.entries()) {
    if (file.refusal) throw file.refusal;
    const taken = new Set<AccountImport>();
    for (const [at, statement] of file.statements.entries()) {
      const key = `${fileAt}.${at}`;
      const clues: Clues = {
        statement,
        marks: marksOf(statement, setting.hash),
        choice: { ...commonChoiceFor(statement, file, upload.common), ...upload.choices[key] },
        openedFromId: file.statements.length === 1 ? upload.openedFromId : undefined,
        isAlone: upload.files.length === 1,
        taken,
        maySuggest: upload.isPreview,
      };
      const [book, summary] = await planStatement(setting, clues, { key, fileName: file.name });
      taken.add(book);
      summaries.push(summary);
    }
  }
  return summaries;
}
