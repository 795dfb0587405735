import type { Month } from '../common/calendar';
import { sumOf, type Cents } from '../common/money';
import { newestFirst, type Ledger } from '../ledger/ledger';
import { basisOf, placeOfCategory, type Basis, type CountedLine, type Place } from '../rate/lines';
import { monthTotals, rateOf } from '../rate/totals';
import type { ContextId } from '../records/fields';
import { countedMonth, type Reason, type Transaction } from '../records/transaction';
import type { CategoryId } from '../transactions/categories';
import { counterpartyOf } from '../transactions/counterparty';
import { reachOf } from '../transactions/lessons';
import { groupKeyOf, groupsIn, openLineOf, sizeOf, type Group } from './groups';
import type { Answer, Question } from './schema';

const MOST_QUESTIONS = 3;

/** A row that reads as one of these is seldom a friend paying back, a tax or a work cost. */
const INCOME_OR_OWN = new Set<Reason>([
  'pay',
  'regular_deposit',
  'interest',
  'own_savings',
  'retirement_withdrawal',
  'borrowing',
]);
const SPENT_OR_OWN = new Set<Reason>([
  'pair',
  'bank_transfer',
  'own_savings',
  'borrowing',
  'loan_payment',
  'twin_recategorized',
  'card_payment',
  'unlinked_card',
  'card_not_covered',
  'left_out_account',
]);

/** Money in is income, the user's own, or paid back. Money out is spent, the user's own, or comes off income. */
function likelyAnswers({ amountCents, reason, categoryId }: Transaction): CategoryId[] {
  const isIn = amountCents < 0;
  const all: CategoryId[] = isIn
    ? ['other_income', 'transfer', 'other']
    : ['other', 'transfer', 'other_income'];
  const likely = (isIn ? INCOME_OR_OWN : SPENT_OR_OWN).has(reason) ? all.slice(0, -1) : all;
  return [categoryId, ...likely.filter((other) => placeOfCategory(other) !== placeOfCategory(categoryId))];
}

interface Period {
  ledger: Ledger;
  basis: Basis;
  months: ReadonlySet<Month>;
  incomeCents: Cents;
  spendingCents: Cents;
}

/** The doubtful rows, in any month, that take a category when it is given to the one asked about. */
function rowsSettledBy(ledger: Ledger, asked: Transaction, categoryId: CategoryId): Transaction[] {
  const isReached = reachOf(ledger, asked, categoryId);
  const rows = ledger
    .ofCounterparty(counterpartyOf(asked))
    .filter((row) => row === asked || (row.doubt && row.reason !== 'twin_recategorized' && isReached(row)));
  if (categoryId !== 'transfer') return rows;
  const twins = rows.flatMap(({ twinId }) => (twinId && ledger.get('transaction', twinId)) || []);
  const otherSides = twins.filter(({ guess }) => guess.doubt);
  return otherSides.length > 0 ? [...new Set([...rows, ...otherSides])] : rows;
}

function answerOf(period: Period, asked: Transaction, categoryId: CategoryId): Answer {
  const place = placeOfCategory(categoryId);
  const moreOut: Record<Place, Cents> = { income: 0, spending: 0, not_counted: 0 };
  for (const row of rowsSettledBy(period.ledger, asked, categoryId)) {
    const line = period.months.has(countedMonth(row)) ? openLineOf(row, period.basis) : undefined;
    if (!line) continue;
    moreOut[line.place] -= line.homeCents ?? 0;
    moreOut[place] += line.homeCents ?? 0;
  }
  const incomeCents = period.incomeCents - moreOut.income;
  const spendingCents = period.spendingCents + moreOut.spending;
  return {
    place,
    categoryId,
    rate: rateOf(incomeCents, spendingCents),
    keptCents: incomeCents - spendingCents,
  };
}

function questionOf(period: Period, key: string, { largest, lines, totalCents }: Group): Question {
  const { ledger, basis } = period;
  const { transaction } = largest;
  const { id, date, amountCents, payee, reason } = transaction;
  const covered = ledger
    .ofCounterparty(counterpartyOf(transaction))
    .flatMap((row) => (row.doubt && groupKeyOf(row) === key && openLineOf(row, basis)) || []);
  return {
    transactionId: id,
    date,
    amountCents,
    payee,
    reason,
    count: sumOf(lines, ({ length }) => length),
    totalCents,
    covers: { count: covered.length, totalCents: sumOf(covered, sizeOf) },
    answers: likelyAnswers(transaction).map((categoryId) => answerOf(period, transaction, categoryId)),
    figure: `check.${id}`,
  };
}

/** The largest guesses of a period, among those that could move one of its months' rate by a point. */
export function questionsOf(ledger: Ledger, months: readonly Month[], context?: ContextId): Question[] {
  const totals = months.map((month) => monthTotals(ledger, month, context));
  const period: Period = {
    ledger,
    basis: basisOf(ledger, context),
    months: new Set(months),
    incomeCents: sumOf(totals, ({ incomeCents }) => incomeCents),
    spendingCents: sumOf(totals, ({ spendingCents }) => spendingCents),
  };
  return [...groupsIn(ledger, months, context)]
    .filter(([, group]) => group.isWorthAsking)
    .sort(([, a], [, b]) => b.totalCents - a.totalCents)
    .slice(0, MOST_QUESTIONS)
    .map(([key, group]) => questionOf(period, key, group));
}

/** The period's lines that the question about a transaction stands for, newest first. */
export function linesOfQuestion(
  ledger: Ledger,
  months: readonly Month[],
  id: string,
  context?: ContextId,
): CountedLine[] {
  const asked = ledger.get('transaction', id);
  const group = asked && groupsIn(ledger, months, context).get(groupKeyOf(asked));
  return (group?.lines.flat() ?? []).sort((a, b) => newestFirst(a.transaction, b.transaction));
}
