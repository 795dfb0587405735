import { daysBetween, type Day } from '@savings-rate/domain/common/calendar';
import { fold } from '@savings-rate/domain/common/locale';
import type { Ledger } from '@savings-rate/domain/ledger/ledger';
import {
  NEW_ACCOUNT,
  type AccountSummary,
  type Choice,
  type StatementSummary,
} from '@savings-rate/domain/linking/statements';
import { startsIncluded, type AccountType } from '@savings-rate/domain/records/banking';
import { newId } from '../../platform/ids';
import { withAnswers, type Answered } from '../formats/answers';
import type { ReadFile } from '../formats/readFiles';
import { spanOf, type Statement } from '../formats/statement';
import type { Clues } from './accountEvidence';
import { AccountImport } from './accountImport';
import { debitsLike, typeShownBy } from './accountType';
import { factsOf } from './fileFacts';
import { identifiersOf } from './identifiers';
import { NO_HISTORY } from './importHistory';
import { newAccountFor } from './newAccount';
import { Unanswered } from './questions';
import { accountSummaryOf, figuresOf, newestOf } from './summary';
import { candidatesFor, targetOf, type Target } from './target';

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
  accounts: AccountImport[];
  hash(text: string): string;
}

/** Two files with this many days in common are rivals for an account, not its next two downloads. */
const RIVAL_DAYS = 10;

/** One name or account cannot stand for all the accounts of a file. */
function commonChoiceFor(
  statement: Statement,
  { statements }: ReadFile,
  common: Choice,
  shownType?: AccountType,
): Choice {
  const { number, label, part = 1 } = statement;
  if (statements.length === 1) return label ? { ...common, accountName: undefined } : common;
  const { accountId: _, accountName, accountType, ...rest } = common;
  return {
    ...rest,
    accountName: number || label || !accountName ? undefined : accountName + (part > 1 ? ` ${part}` : ''),
    accountType: label && shownType ? undefined : accountType,
  };
}

function cluesOf({ ledger, today, hash }: Setting, upload: Upload): Clues[] {
  const { files, common, choices, isPreview } = upload;
  return files.flatMap((file, fileAt) => {
    const taken = new Set<AccountImport>();
    return file.statements.map((statement, at): Clues => {
      const key = `${fileAt}.${at}`;
      const isOnly = file.statements.length === 1;
      const others = files.flatMap(({ statements }) => statements).filter((own) => own !== statement);
      const shownType =
        statement.type ??
        typeShownBy({
          statement: withAnswers(statement, { ...common, ...choices[key] }, { today }),
          fileName: isOnly ? file.name : undefined,
          debitsLike: (row) => debitsLike(row, ledger, others),
        });
      const choice = { ...commonChoiceFor(statement, file, common, shownType), ...choices[key] };
      return {
        key,
        fileName: file.name,
        statement,
        identifiers: identifiersOf(statement, hash),
        choice,
        shownType,
        type: statement.type ?? choice.accountType ?? shownType,
        openedFromId: isOnly ? upload.openedFromId : undefined,
        taken,
        isPreview,
        readAs: (target) =>
          withAnswers(statement, choice, {
            type: target.account.type,
            remembered: target.answersFor(statement.layout),
            today,
            isPreview,
          }),
      };
    });
  });
}

function areRivals(a: Clues, b: Clues): boolean {
  if (a.taken === b.taken || a.statement.layout !== b.statement.layout || a.type !== b.type) return false;
  const [one, other] = [spanOf(a.statement.rows), spanOf(b.statement.rows)];
  return Boolean(
    one && other && Math.min(daysBetween(one.from, other.to), daysBetween(other.from, one.to)) > RIVAL_DAYS,
  );
}

function newImport({ name, type, currency }: AccountSummary, { key, statement }: Clues): AccountImport {
  const fields = { name, type, currency, includeInRate: startsIncluded(type), closed: false, coverage: [] };
  const history = { ...NO_HISTORY, statedCurrency: statement.currency };
  return Object.assign(new AccountImport({ id: newId(), linkId: newId(), ...fields }, history), {
    madeBy: key,
  });
}

/** Asks what the evidence leaves open about the account. */
function askAboutAccount({ ledger, today }: Setting, clues: Clues, { into, askBetween }: Target): void {
  const { key, fileName, statement, choice, type, isPreview } = clues;
  if (into || !isPreview || (type && !askBetween)) return;
  const { label } = statement;
  const shown = withAnswers(statement, choice, { today }).rows;
  const rows = newestOf(shown, statement.currency ?? statement.hints.currency ?? ledger.profile.homeCurrency);
  if (!askBetween) throw new Unanswered({ key, fileName, field: 'accountType', label, rows });
  const candidates = askBetween.map((own) => accountSummaryOf(own));
  throw new Unanswered({ key, fileName, field: 'accountId', label, rows, candidates });
}

/** The statement with no doubt left, by the user's answers now or earlier. */
function settled(target: AccountImport, { key, fileName, readAs }: Clues): Answered {
  const result = readAs(target);
  const { dateDoubt, signDoubt } = result;
  if (dateDoubt) throw new Unanswered({ key, fileName, field: 'dateOrder', examples: dateDoubt });
  if (signDoubt) throw new Unanswered({ key, fileName, field: 'purchaseSign', examples: signDoubt.examples });
  return result;
}

async function addStatement(setting: Setting, clues: Clues, found: Target): Promise<StatementSummary> {
  const { ledger, accounts, today } = setting;
  const { key, fileName, statement, identifiers, choice, shownType, isPreview } = clues;
  askAboutAccount(setting, clues, found);
  const others = [...ledger.all('account'), ...accounts.map((own) => accountSummaryOf(own))];
  const suggestion = newAccountFor(clues, ledger.profile, others);
  const target = found.into ?? newImport(suggestion, clues);
  const clear = settled(target, clues);
  const isNamed =
    identifiers.length > 0 || choice.accountName !== undefined || choice.accountId === NEW_ACCOUNT;
  if (!found.into && !isNamed && !isPreview) throw new Unanswered({ key, fileName, field: 'accountName' });
  const candidates = found.isKnown ? [] : candidatesFor(accounts, clues).map((own) => accountSummaryOf(own));
  if (!found.into) accounts.push(target);
  clues.taken.add(target);

  const facts = factsOf(clear, {
    id: newId(),
    name: fileName,
    addedOn: today,
    answers: { [statement.layout]: clear.answers },
    identifiers,
    accountNames: choice.accountName && !choice.accountId ? [fold(choice.accountName)] : [],
    shownType,
  });
  const file = await target.add(facts, clear.rows);
  const { dateOrder, purchaseSign, signOverride } = choice;
  const { name: accountName, type: accountType, currency } = suggestion;
  const accountId = found.into?.choiceId ?? NEW_ACCOUNT;
  return {
    key,
    fileName,
    account: accountSummaryOf(target, isPreview ? accountId : target.account.id),
    choice: {
      accountId,
      dateOrder,
      purchaseSign,
      signOverride,
      ...(!found.into && { accountName, accountType, currency }),
    },
    fileMask: identifiers[0]?.mask,
    candidates,
    suggestion: found.isKnown ? undefined : suggestion,
    stated: [
      ...(statement.type ? ['accountType' as const] : []),
      ...(statement.currency ? ['currency' as const] : []),
    ],
    purchaseSign: clear.purchaseSign ?? 'negative',
    ...figuresOf(file, target),
  };
}

/** Works an upload into the setting's accounts, and says what it understood of each statement. */
export async function plan(setting: Setting, upload: Upload): Promise<StatementSummary[]> {
  const all = cluesOf(setting, upload);
  const summaries = new Map<Clues, StatementSummary>();
  // Files that are sure of their account go first, so that no other takes it on a likelihood.
  for (const clues of all) {
    const found = await targetOf(setting.accounts, clues);
    if (found.into) summaries.set(clues, await addStatement(setting, clues, found));
  }
  for (const clues of all.filter((own) => !summaries.has(own))) {
    const hasRival = all.some((other) => !summaries.has(other) && areRivals(clues, other));
    summaries.set(
      clues,
      await addStatement(setting, clues, await targetOf(setting.accounts, clues, { hasRival })),
    );
  }
  return all.flatMap((clues) => summaries.get(clues) ?? []);
}
