import type { AccountType } from '@savings-rate/domain/records/banking';
import { swapDayAndMonth } from './dates';
import type { DateOrder, PurchaseSign, SignClues, Statement } from './statement';

export interface Answers {
  dateOrder?: DateOrder;
  purchaseSign?: PurchaseSign;
  /** No one's answer, but what a payment row showed in one of the account's earlier files. */
  byEarlierPayment?: PurchaseSign;
}

export function opposite(sign: PurchaseSign): PurchaseSign {
  return sign === 'positive' ? 'negative' : 'positive';
}

/** The sign that clearly most rows have. Most rows of a card or a checking account are purchases. */
export function usualSign({ positiveCount, negativeCount }: SignClues): PurchaseSign | undefined {
  const [fewer, more] = [Math.min(positiveCount, negativeCount), Math.max(positiveCount, negativeCount)];
  if (more < 2 * fewer || more < fewer + 2) return undefined;
  return positiveCount > negativeCount ? 'positive' : 'negative';
}

function cardSignFor(
  clues: SignClues,
  { purchaseSign, byEarlierPayment }: Answers,
): PurchaseSign | undefined {
  const { byBalance, byCardPayment, byBarePayment, byWording } = clues;
  const stated = byCardPayment ?? purchaseSign ?? byBarePayment;
  if (stated) return stated;
  const usual = usualSign(clues);
  // In a month of refunds, most rows are no purchases.
  if (usual && (byEarlierPayment ?? byWording) === opposite(usual)) return undefined;
  return byEarlierPayment ?? usual ?? (byBalance && opposite(byBalance)) ?? byWording;
}

function signFor(clues: SignClues, answers: Answers, type?: AccountType): PurchaseSign | undefined {
  if (type === 'credit') return cardSignFor(clues, answers);
  const { byBalance, byWording, negativeCount } = clues;
  const { purchaseSign: answer } = answers;
  const usual = usualSign(clues);
  if ((type === 'checking' || type === 'savings') && byBalance) return byBalance;
  // Banks write withdrawals negative, so only a file that looks otherwise is asked about.
  if (answer || byWording === 'negative') return answer ?? byWording;
  if (byWording === 'positive') return usual === 'negative' ? undefined : byWording;
  const isMostlyDeposits = usual === 'positive' && type !== 'savings';
  return negativeCount === 0 || isMostlyDeposits || (!usual && !type) ? undefined : 'negative';
}

function dayFirst(statement: Statement): Statement {
  const rows = statement.rows.map(({ date, postedDate, ...rest }) => ({
    date: swapDayAndMonth(date),
    postedDate: postedDate && swapDayAndMonth(postedDate),
    ...rest,
  }));
  return { ...statement, rows };
}

function reversed(statement: Statement): Statement {
  const { rows, balance, signDoubt } = statement;
  const settled = new Set(signDoubt?.settledRows);
  return {
    ...statement,
    rows: rows.map((row, at) => (settled.has(at) ? row : { ...row, amountCents: -row.amountCents || 0 })),
    // A balance with a date of its own was stated, not worked out from the rows.
    balance: balance && !balance.date ? { cents: -balance.cents || 0 } : balance,
  };
}

/** Settles what doubts the account's type and the answers can. Those that remain are questions. */
export function withAnswers(statement: Statement, answers: Answers, type?: AccountType): Statement {
  let settled = statement;
  if (settled.dateDoubt && answers.dateOrder) {
    settled = { ...(answers.dateOrder === 'dmy' ? dayFirst(settled) : settled), dateDoubt: undefined };
  }
  const sign = settled.signDoubt && signFor(settled.signDoubt, answers, type);
  return sign ? { ...(sign === 'positive' ? reversed(settled) : settled), signDoubt: undefined } : settled;
}
