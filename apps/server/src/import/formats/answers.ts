import type { Day } from '@savings-rate/domain/common/calendar';
import type { AccountType } from '@savings-rate/domain/records/banking';
import { swapDayAndMonth } from './dates';
import { purchaseSignOf } from './signs';
import { spanOf, type Answers, type DateOrder, type Statement } from './statement';

interface Circumstances {
  type?: AccountType;
  today?: Day;
  /** The `answers` of the account's last file with this layout. */
  remembered?: Answers;
  /** A preview asks where an upload without one takes the best guess. */
  isPreview?: boolean;
}

/** With `answers` to remember for the account's next file. */
export type Answered = Statement & { answers: Answers };

/** Where one order would put a row in the future, the order that ends sooner. */
function orderByToday({ rows }: Statement, today: Day | undefined): DateOrder | undefined {
  const mdy = spanOf(rows)?.to ?? '';
  const dmy = spanOf(rows.map(({ date }) => ({ date: swapDayAndMonth(date) })))?.to ?? '';
  if (!today || (mdy <= today && dmy <= today)) return undefined;
  return dmy < mdy ? 'dmy' : 'mdy';
}

function dayFirst(statement: Statement): Statement {
  const rows = statement.rows.map((row) => ({
    ...row,
    date: swapDayAndMonth(row.date),
    postedDate: row.postedDate && swapDayAndMonth(row.postedDate),
  }));
  // Jumps were found with the rows in month-first order.
  return { ...statement, rows, ...(statement.jumps && { jumps: undefined, openingCents: undefined }) };
}

/** The statement with its money in and money out changed over. */
export function reversed(statement: Statement): Statement {
  const { rows, balance, openingCents, jumps, balanceShows, signDoubt } = statement;
  const settled = new Set(signDoubt?.settledRows);
  return {
    ...statement,
    rows: rows.map((row, at) => (settled.has(at) ? row : { ...row, amountCents: -row.amountCents || 0 })),
    // A balance with a date of its own was stated, not worked out from the rows.
    balance: balance && !balance.date ? { cents: -balance.cents || 0 } : balance,
    openingCents: openingCents && -openingCents,
    jumps: jumps?.map((jump) => ({ ...jump, cents: -jump.cents })),
    balanceShows: balanceShows && (balanceShows === 'held' ? 'owed' : 'held'),
  };
}

/** Settles what doubts the answers and the circumstances can. Those that remain are questions. */
export function withAnswers(statement: Statement, given: Answers, circumstances: Circumstances): Answered {
  const { type, today, isPreview, remembered = {} } = circumstances;
  const { dateDoubt, signDoubt } = statement;
  const foundOrder = dateDoubt ? (given.dateOrder ?? orderByToday(statement, today)) : statement.dateOrder;
  const answers = {
    dateOrder: foundOrder ?? remembered.dateOrder,
    purchaseSign: (signDoubt && given.purchaseSign) ?? remembered.purchaseSign,
    signOverride: given.signOverride ?? remembered.signOverride,
    byEarlierPayment: remembered.byEarlierPayment,
  };
  const purchaseSign =
    answers.signOverride ??
    (signDoubt ? purchaseSignOf(signDoubt, { ...answers, type, isPreview }) : statement.purchaseSign);
  const dated = dateDoubt && answers.dateOrder === 'dmy' ? dayFirst(statement) : statement;
  const isTurned = purchaseSign !== undefined && purchaseSign !== (statement.purchaseSign ?? 'negative');
  return {
    ...(isTurned ? reversed(dated) : dated),
    dateDoubt: answers.dateOrder ? undefined : dateDoubt,
    signDoubt: purchaseSign ? undefined : signDoubt,
    purchaseSign,
    answers: { ...answers, byEarlierPayment: purchaseSign ?? answers.byEarlierPayment },
  };
}
