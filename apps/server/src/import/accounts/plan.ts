import { daysBetween } from '@savings-rate/domain/common/calendar';
import { fold } from '@savings-rate/domain/common/locale';
import { NEW_ACCOUNT, type StatementSummary } from '@savings-rate/domain/linking/statements';
import { newId } from '../../platform/ids';
import { withAnswers } from '../formats/answers';
import { spanOf } from '../formats/statement';
import { cluesOf, readAs, type Clues, type Upload, type Uploader } from './clues';
import { factsOf } from './fileFacts';
import { newAccountFor, startAccount } from './newAccount';
import { Unanswered } from './questions';
import { accountSummaryOf, figuresOf, newestOf } from './summary';
import { candidatesFor, whichAccount, type Destination } from './whichAccount';

/** Two files with this many days in common are rivals for an account, not its next two downloads. */
const RIVAL_DAYS = 10;

function areRivals(a: Clues, b: Clues): boolean {
  if (a.taken === b.taken || a.statement.layout !== b.statement.layout || a.type !== b.type) return false;
  const [one, other] = [spanOf(a.statement.rows), spanOf(b.statement.rows)];
  if (!one || !other) return false;
  return Math.min(daysBetween(one.from, other.to), daysBetween(other.from, one.to)) > RIVAL_DAYS;
}

/** Adds a statement to its account, or throws the first question that the evidence leaves open. */
async function addStatement(uploader: Uploader, clues: Clues, found: Destination): Promise<StatementSummary> {
  const { ledger, accounts, today } = uploader;
  const { key, fileName, statement, identifiers, choice, shownType, isPreview } = clues;
  const { into, isKnown, askBetween } = found;
  const others = [...ledger.all('account'), ...accounts.map(accountSummaryOf)];
  const suggestion = newAccountFor(clues, ledger.profile, others);
  const { name: accountName, type: accountType, currency } = suggestion;
  if (askBetween || (!into && isPreview && !clues.type)) {
    const rows = newestOf(withAnswers(statement, choice, { today }).rows, currency);
    const about = { key, fileName, label: statement.label, rows };
    if (!askBetween) throw new Unanswered({ ...about, field: 'accountType' });
    throw new Unanswered({ ...about, field: 'accountId', candidates: askBetween.map(accountSummaryOf) });
  }
  const target = into ?? startAccount(suggestion, clues);
  const read = readAs(target, clues);
  const { dateDoubt, signDoubt } = read;
  if (dateDoubt) throw new Unanswered({ key, fileName, field: 'dateOrder', examples: dateDoubt });
  if (signDoubt) throw new Unanswered({ key, fileName, field: 'purchaseSign', examples: signDoubt.examples });
  const isNamed = identifiers.length > 0 || choice.accountName || choice.accountId === NEW_ACCOUNT;
  if (!into && !isNamed && !isPreview) throw new Unanswered({ key, fileName, field: 'accountName' });

  const candidates = isKnown ? [] : candidatesFor(accounts, clues).map(accountSummaryOf);
  if (!into) accounts.push(target);
  clues.taken.add(target);
  const answers = { [statement.layout]: read.answers };
  const accountNames = choice.accountName && !choice.accountId ? [fold(choice.accountName)] : [];
  const given = {
    id: newId(),
    name: fileName,
    addedOn: today,
    answers,
    identifiers,
    accountNames,
    shownType,
  };
  const file = await target.add(factsOf(read, given), read.rows);

  const { dateOrder, purchaseSign, signOverride } = choice;
  const confirming = { accountId: into?.choiceId ?? NEW_ACCOUNT, dateOrder, purchaseSign, signOverride };
  const stated = { accountType: statement.type, currency: statement.currency };
  return {
    key,
    fileName,
    account: { ...accountSummaryOf(target), id: isPreview ? confirming.accountId : target.account.id },
    choice: into ? confirming : { ...confirming, accountName, accountType, currency },
    fileMask: identifiers[0]?.mask,
    candidates,
    suggestion: isKnown ? undefined : suggestion,
    stated: (['accountType', 'currency'] as const).filter((field) => stated[field]),
    purchaseSign: read.purchaseSign ?? 'negative',
    ...figuresOf(file, target),
  };
}

/** Works an upload into the user's accounts, in memory, and says what it understood of each statement. */
export async function plan(uploader: Uploader, upload: Upload): Promise<StatementSummary[]> {
  const all = cluesOf(uploader, upload);
  const summaries = new Map<Clues, StatementSummary>();
  // Files that are sure of their account go first, so that no other takes it on a likelihood.
  for (const clues of all) {
    const found = await whichAccount(uploader.accounts, clues);
    if (found.into) summaries.set(clues, await addStatement(uploader, clues, found));
  }
  for (const clues of all.filter((own) => !summaries.has(own))) {
    const hasRival = all.some((other) => !summaries.has(other) && areRivals(clues, other));
    const found = await whichAccount(uploader.accounts, clues, { hasRival });
    summaries.set(clues, await addStatement(uploader, clues, found));
  }
  return all.flatMap((clues) => summaries.get(clues) ?? []);
}
