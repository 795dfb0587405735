import { isDay, type Day } from '../common/calendar';
import { convertedFrom } from '../common/exchange';
import { CATEGORY_IDS, type CategoryId } from '../transactions/categories';
import type { Ledger } from '../ledger/ledger';
import { sumOf, type Cents } from '../common/money';
import type { ContextId } from '../records/fields';
import { linesOfQuestion } from '../questions/questions';
import { keptGroups } from './kept';
import { placeOfCategory, totalOf, type CountedLine } from './lines';
import { periodLines } from './monthly';
import { partyOf } from './movements';
import { notCountedGroups } from './notCounted';
import { monthsOf, periodBefore, type Period } from './periods';
import type { KeptPart, NotCountedTotal } from './schema';

export type Subject =
  | { kind: 'income' | 'spending' | 'unlinked_card' | 'card_not_covered' | 'converted' | 'question' | 'row' }
  | ({ kind: 'kept' } & Pick<KeptPart, 'place' | 'name'>)
  | { kind: 'category'; categoryId: CategoryId }
  | ({ kind: 'not_counted' } & Pick<NotCountedTotal, 'reason' | 'direction'>);

/** The lines behind a figure of the explanation. They add up to it. */
export interface Figure {
  subject: Subject;
  period: Period;
  /** Set when it stops before the period's end. */
  upTo?: Day;
  currency: string;
  /** Newest first. */
  lines: readonly CountedLine[];
  /** Whether the total counts money in, or money out, as positive. */
  direction: 'in' | 'out';
  totalCents: Cents;
  /** For a cause of the change: the same figure in the period that it is compared with. */
  before?: Figure;
}

const directionOf = (place: string): Figure['direction'] => (place === 'income' ? 'in' : 'out');

/**
 * The keys are `income`, `spending`, a category, `change.<income or a category>[.<last day compared>]`,
 * `check.<transaction>`, `row.<transaction>`, `not_counted.<reason>.<direction>.<currency>`, `unlinked_card`,
 * `card_not_covered`, `converted.<income or spending>` and `kept.<place>[.<account or transaction>]`.
 */
export function figureOf(
  ledger: Ledger,
  period: Period,
  key: string,
  context?: ContextId,
): Figure | undefined {
  const { homeCurrency } = ledger.profile;
  const [kind = '', ...details] = key.split('.');
  const detail = details.join('.');

  const of = (subject: Subject, direction: Figure['direction'], lines: readonly CountedLine[]): Figure => {
    const moneyOut = sumOf(lines, (line) => line.homeCents ?? line.amountCents);
    const currency = lines[0]?.homeCents === null ? lines[0].transaction.currency : homeCurrency;
    const totalCents = direction === 'out' ? moneyOut : 0 - moneyOut;
    return { subject, period, currency, lines, direction, totalCents };
  };
  const counted = (fits: (line: CountedLine) => boolean): CountedLine[] =>
    periodLines(ledger, period, context).filter((line) => !line.notCounted && fits(line));
  const eitherWay = (subject: Subject, lines: readonly CountedLine[]): Figure =>
    of(subject, totalOf(lines) < 0 ? 'in' : 'out', lines);

  switch (kind) {
    case 'income':
    case 'spending': {
      const lines = counted(({ place }) => place === kind);
      return of({ kind }, directionOf(kind), lines);
    }
    case 'unlinked_card':
    case 'card_not_covered': {
      const lines = counted(({ transaction }) => transaction.reason === kind && !transaction.splits);
      return of({ kind }, 'out', lines);
    }
    case 'converted': {
      const lines = counted(
        (line) => line.place === detail && !!convertedFrom(line.transaction, homeCurrency),
      );
      return of({ kind }, directionOf(detail), lines);
    }
    case 'row': {
      const lines = counted(({ transaction }) => transaction.id === detail);
      return eitherWay({ kind }, lines);
    }
    case 'kept': {
      // The row that names a payee may have left the group since.
      const named = ledger.get('transaction', details.slice(1).join('.'));
      const isNamed = (line: CountedLine): boolean => !!named && partyOf(line.transaction) === partyOf(named);
      const group = keptGroups(ledger, period, context).find(
        ({ figure, place, lines }) => figure === key || (place === details[0] && lines.some(isNamed)),
      );
      return group && of({ kind, place: group.place, name: group.name }, group.direction, group.lines);
    }
    case 'check':
      return eitherWay({ kind: 'question' }, linesOfQuestion(ledger, monthsOf(period), detail, context));
    case 'not_counted': {
      const group = notCountedGroups(periodLines(ledger, period, context), homeCurrency).find(
        ({ figure }) => figure === key,
      );
      if (!group) return undefined;
      const { reason, direction, lines } = group;
      return of({ kind, reason, direction }, direction, lines);
    }
    case 'change': {
      const [what = '', upTo] = details;
      const figure = figureOf(ledger, period, what, context);
      const before = figureOf(ledger, periodBefore(period), what, context);
      if (!figure || !before || (upTo !== undefined && !isDay(upTo))) return undefined;
      const lines = before.lines.filter(({ transaction }) => !upTo || transaction.date <= upTo);
      return {
        ...figure,
        before: { ...of(before.subject, before.direction, lines), period: before.period, upTo },
      };
    }
    default: {
      const categoryId = CATEGORY_IDS.find((id) => id === key);
      if (!categoryId) return undefined;
      const lines = counted((line) => line.categoryId === categoryId);
      return of({ kind: 'category', categoryId }, directionOf(placeOfCategory(categoryId)), lines);
    }
  }
}
