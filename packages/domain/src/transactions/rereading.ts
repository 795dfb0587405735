import type { Draft } from '../ledger/draft';
import { newestFirst } from '../ledger/ledger';
import type { Lesson, Transaction } from '../records/transaction';
import { counterpartyOf } from './counterparty';
import { lessonFor, lessonKeyOf, SIDES, sideOf } from './lessons';

/** A row before and after it was read again. A new row has no `before`. */
export interface Rereading {
  before: Transaction | undefined;
  after: Transaction;
}

interface Move {
  lesson: Lesson;
  row: Transaction;
  to: string;
}

/** A lesson follows the row that taught it and those that it reached, or with no teacher left, any of its payee's. */
function movesOf(draft: Draft, before: Transaction, after: Transaction): Move[] {
  const [from, to] = [counterpartyOf(before), counterpartyOf(after)];
  if (from === to && before.reason !== 'user') return [];
  return SIDES.flatMap((side) => {
    const lesson = draft.get('lesson', `${side} ${from}`);
    if (!lesson) return [];
    const isTeacher = lesson.transactionId === before.id;
    const follows = isTeacher || before.taughtCategoryId === lesson.categoryId;
    if (!follows && draft.get('transaction', lesson.transactionId)) return [];
    const keys = isTeacher ? [`${side} ${to}`, lessonKeyOf(after)] : [`${side} ${to}`];
    return keys.filter((key) => key !== lesson.id).map((key) => ({ lesson, row: after, to: key }));
  });
}

/** Files lessons under the keys that their rows have now. Where two meet, a teacher's wins, then the newest. */
export function carryLessons(draft: Draft, rereadings: readonly Rereading[]): void {
  const isTeacher = ({ lesson, row }: Move): number => Number(lesson.transactionId === row.id);
  const moves = rereadings
    .flatMap(({ before, after }) => (before ? movesOf(draft, before, after) : []))
    .sort((a, b) => isTeacher(b) - isTeacher(a) || newestFirst(a.row, b.row));
  for (const { lesson, to } of moves)
    if (!draft.get('lesson', to)) draft.put('lesson', { ...lesson, id: to });
}

/**
 * A lesson reaches its payee's new rows and doubtful ones, and stays on a row that it has reached, unless that
 * row turns out to be pay.
 */
export function withLesson(draft: Draft, { before, after }: Rereading): Transaction {
  const isOpen = before?.taughtCategoryId
    ? sideOf(after) === 'pay' && sideOf(before) !== 'pay'
    : after.guess.doubt;
  if (before && !isOpen) return after;
  const taughtCategoryId = lessonFor(draft, after)?.categoryId;
  return taughtCategoryId === after.taughtCategoryId ? after : { ...after, taughtCategoryId };
}
