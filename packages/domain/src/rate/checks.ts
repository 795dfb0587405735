import type { Month } from '../common/calendar';
import type { CategoryId } from '../transactions/categories';
import { Draft } from '../ledger/draft';
import type { Ledger } from '../ledger/ledger';
import { chooseCategory, lessonKeyOf } from '../transactions/lessons';
import { sumOf, type Cents } from '../common/money';
import type { ContextId } from '../records/fields';
import { countedMonth, type Transaction } from '../records/transaction';
import { basisOf, linesOf, netIn, placeOfCategory, type Basis, type CountedLine, type Place } from './lines';
import { monthLines } from './monthly';
import type { Answer, Check } from './schema';
import { monthTotals, pointsBetween, rateOf, type Totals } from './totals';

const MOST_CHECKS = 3;
const LEAST_EFFECT_POINTS = 1;
const LARGE_SHARE_OF_INCOME = 0.05;

/** Money in may be income, the user's own, or spending paid back. Money out is spent or the user's own. */
const MONEY_IN_ANSWERS: readonly CategoryId[] = ['other_income', 'transfer', 'other'];
const MONEY_OUT_ANSWERS: readonly CategoryId[] = ['other', 'transfer'];

/** The lines that one answer settles, largest first. The question is asked about the first. */
type Question = [CountedLine, ...CountedLine[]];

const sizeOf = ({ homeCents }: CountedLine): Cents => Math.abs(homeCents ?? 0);

/** A split is the user's own word, and no answer could make a pending or excluded row count. */
function isOpen({ transaction, notCounted, homeCents }: CountedLine): boolean {
  if (!transaction.doubt || transaction.splits || homeCents === null) return false;
  return notCounted === undefined || notCounted === 'transfer';
}

function questionsIn(lines: readonly CountedLine[], { incomeCents }: Totals): Question[] {
  const questions = new Map<string, Question>();
  for (const line of lines.filter(isOpen).sort((a, b) => sizeOf(b) - sizeOf(a))) {
    const { transaction, place } = line;
    // A lesson does not reach a row that stays a transfer because of its pair.
    const isPaired = transaction.counterAccountId !== undefined && place === 'not_counted';
    const key = `${place} ${(isPaired ? undefined : lessonKeyOf(transaction)) ?? transaction.id}`;
    const question = questions.get(key);
    if (question) question.push(line);
    else questions.set(key, [line]);
  }
  const isWorthAsking = (line: CountedLine): boolean =>
    line.transaction.doubt === 'always' || sizeOf(line) >= incomeCents * LARGE_SHARE_OF_INCOME;
  return [...questions.values()].filter((question) => question.some(isWorthAsking));
}

interface Setting {
  ledger: Ledger;
  month: Month;
  basis: Basis;
  totals: Totals;
  /** The month's doubtful rows: all that a lesson can change in it. */
  among: readonly Transaction[];
}

/** Runs the real edit on a draft, so that the promised rate is the one that the answer gives. */
function rateAfter(
  { ledger, month, basis, totals, among }: Setting,
  id: string,
  to: CategoryId,
): number | null {
  const draft = new Draft(ledger);
  chooseCategory(draft, id, to, { among });
  const changed = draft
    .changesOf('transaction')
    .flatMap(({ record }) => (record && countedMonth(record) === month ? [record] : []));
  const before = changed.flatMap((row) => linesOf(ledger.require('transaction', row.id), basis));
  const after = changed.flatMap((row) => linesOf(row, basis));
  const moreOut = (place: Place): Cents => netIn(place, after) - netIn(place, before);
  return rateOf(totals.incomeCents - moreOut('income'), totals.spendingCents + moreOut('spending'));
}

/** Losing or gaining a rate altogether outweighs any change in points. */
function effectOf({ rate }: Answer, shown: number | null): number {
  if (rate === null || shown === null) return rate === shown ? 0 : Number.MAX_SAFE_INTEGER;
  return Math.abs(pointsBetween(shown, rate));
}

function checkOf(question: Question, setting: Setting): Check {
  const [{ transaction, place: assumed }] = question;
  const { id, date, amountCents, payee, reason } = transaction;
  const answerWith = (categoryId: CategoryId): Answer => ({
    place: placeOfCategory(categoryId),
    categoryId,
    rate: rateAfter(setting, id, categoryId),
  });
  const otherwise = (amountCents < 0 ? MONEY_IN_ANSWERS : MONEY_OUT_ANSWERS)
    .filter((categoryId) => placeOfCategory(categoryId) !== assumed)
    .map(answerWith)
    .sort((a, b) => effectOf(b, setting.totals.rate) - effectOf(a, setting.totals.rate));
  return {
    transactionId: id,
    date,
    amountCents,
    payee,
    reason,
    count: question.length,
    totalCents: Math.abs(sumOf(question, ({ homeCents }) => homeCents ?? 0)),
    answers: [answerWith(transaction.categoryId), ...otherwise],
    figure: `check.${id}`,
  };
}

/** The doubtful payees or transactions that could move the rate most; without income, the largest. */
export function checksOf(ledger: Ledger, month: Month, context?: ContextId): Check[] {
  const totals = monthTotals(ledger, month, context);
  const among = ledger.month(month).filter(({ doubt }) => doubt);
  const setting = { ledger, month, totals, among, basis: basisOf(ledger, context) };
  const weightOf = ({ answers, totalCents }: Check): number =>
    totals.rate === null ? totalCents : Math.max(...answers.map((answer) => effectOf(answer, totals.rate)));
  return questionsIn(monthLines(ledger, month, context), totals)
    .map((question) => checkOf(question, setting))
    .filter((check) => weightOf(check) >= LEAST_EFFECT_POINTS)
    .sort((a, b) => weightOf(b) - weightOf(a) || b.totalCents - a.totalCents)
    .slice(0, MOST_CHECKS);
}

/** The lines that the check about a transaction stands for. */
export function linesOfCheck(lines: readonly CountedLine[], totals: Totals, id: string): CountedLine[] {
  const asked = questionsIn(lines, totals).find(([first]) => first.transaction.id === id);
  const settled = new Set(asked);
  return lines.filter((line) => settled.has(line));
}
