import type { Day } from '@savings-rate/domain/common/calendar';
import type { Ledger } from '@savings-rate/domain/ledger/ledger';
import type { Choice } from '@savings-rate/domain/linking/statements';
import type { AccountType } from '@savings-rate/domain/records/banking';
import { withAnswers, type Answered } from '../formats/answers';
import type { ReadFile } from '../formats/readFiles';
import type { Statement } from '../formats/statement';
import type { AccountImport } from './accountImport';
import { typeShownBy } from './accountType';
import { identifiersOf } from './identifiers';
import type { AccountIdentifier } from './importHistory';

export interface Upload {
  files: readonly ReadFile[];
  /** Holds for every file. */
  common: Choice;
  choices: Readonly<Record<string, Choice>>;
  /** The account that the link page was opened from. */
  openedFromId?: string;
  /** A preview may suggest what an import must not assume, and asks where an import guesses. */
  isPreview: boolean;
}

/** The user whom an upload is for. */
export interface Uploader {
  ledger: Ledger;
  today: Day;
  /** The user's statement accounts. New ones are added to it. */
  accounts: AccountImport[];
  hash(accountNumber: string): string;
}

/** A statement, with all that says which account it is of. */
export interface Clues extends Pick<Upload, 'openedFromId' | 'isPreview'> {
  key: string;
  fileName: string;
  statement: Statement;
  identifiers: AccountIdentifier[];
  choice: Choice;
  today: Day;
  /** By the file alone. */
  shownType?: AccountType;
  /** By the file's word, the user's, or what its rows show. */
  type?: AccountType;
  /** The accounts that the same file's statements went to. They share this set. */
  taken: Set<AccountImport>;
}

/** The statement as one of this account's, whose earlier answers hold for it. */
export function readAs(target: AccountImport, { statement, choice, today, isPreview }: Clues): Answered {
  const remembered = target.answersFor(statement.layout);
  return withAnswers(statement, choice, { type: target.account.type, remembered, today, isPreview });
}

/** One name or account cannot stand for all the accounts of a file. */
function commonChoiceFor(statement: Statement, isOnly: boolean, common: Choice, hasType: boolean): Choice {
  const { number, label, part = 1 } = statement;
  if (isOnly) return label ? { ...common, accountName: undefined } : common;
  const { accountId: _, accountName, accountType, ...rest } = common;
  return {
    ...rest,
    accountName: number || label || !accountName ? undefined : accountName + (part > 1 ? ` ${part}` : ''),
    accountType: label && hasType ? undefined : accountType,
  };
}

export function cluesOf({ ledger, today, hash }: Uploader, upload: Upload): Clues[] {
  const { files, common, choices, isPreview } = upload;
  const all = files.flatMap(({ statements }) => statements);
  return files.flatMap(({ name: fileName, statements }, fileAt) => {
    const isOnly = statements.length === 1;
    const openedFromId = isOnly ? upload.openedFromId : undefined;
    const ofFile = { fileName, openedFromId, today, isPreview, taken: new Set<AccountImport>() };
    return statements.map((statement, at): Clues => {
      const key = `${fileAt}.${at}`;
      const others = all.filter((other) => other !== statement);
      const answered = withAnswers(statement, { ...common, ...choices[key] }, { today });
      const shownType = statement.type ?? typeShownBy(answered, ledger, others, isOnly ? fileName : '');
      const choice = { ...commonChoiceFor(statement, isOnly, common, Boolean(shownType)), ...choices[key] };
      const type = statement.type ?? choice.accountType ?? shownType;
      return {
        ...ofFile,
        key,
        statement,
        identifiers: identifiersOf(statement, hash),
        choice,
        shownType,
        type,
      };
    });
  });
}
