import { isDay, type Day } from '../common/calendar';
import { convertedFrom } from '../common/exchange';
import { CATEGORY_IDS, type CategoryId } from '../transactions/categories';
import type { Ledger } from '../ledger/ledger';
import { sumOf, type Cents } from '../common/money';
import type { ContextId } from '../records/fields';
import { linesOfQuestion } from '../questions/questions';
import { keptGroups } from './kept';
import { linesOf, placeOfCategory, type CountedLine } from './lines';
import { monthly, periodLines, type Monthly } from './monthly';
import { standsForPurchases } from './movements';
import { notCountedGroups } from './notCounted';
import { monthsOf, periodBefore, type Period } from './periods';
import type { KeptPart, NotCountedTotal } from './schema';

export type Subject =
  | { kind: 'income' | 'spending' | 'unlinked_card' | 'card_not_covered' | 'converted' | 'check' | 'row' }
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

/** The few lines that the notes speak of, so that a year's notes need not search all of its lines. */
const notedLines: Monthly<readonly CountedLine[]> = monthly((rows, basis) =>
  rows
    .filter((row) => standsForPurchases(row) || row.currency !== basis.homeCurrency)
    .flatMap((row) => linesOf(row, basis)),
);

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
  const counted = (fits: (line: CountedLine) => boolean, among?: typeof notedLines): CountedLine[] =>
    periodLines(ledger, period, context, among).filter((line) => !line.notCounted && fits(line));
  const directionOf = (lines: readonly CountedLine[]): Figure['direction'] =>
    sumOf(lines, ({ homeCents }) => homeCents ?? 0) < 0 ? 'in' : 'out';

  switch (kind) {
    case 'income':
    case 'spending': {
      const lines = counted(({ place }) => place === kind);
      return of({ kind }, kind === 'income' ? 'in' : 'out', lines);
    }
    case 'unlinked_card':
    case 'card_not_covered': {
      const lines = counted(
        ({ transaction }) => transaction.reason === kind && !transaction.splits,
        notedLines,
      );
      return of({ kind }, 'out', lines);
    }
    case 'converted': {
      const lines = counted(
        ({ transaction, place }) =>
          place === detail && convertedFrom(transaction, homeCurrency) !== undefined,
        notedLines,
      );
      return of({ kind }, detail === 'income' ? 'in' : 'out', lines);
    }
    case 'row': {
      const lines = counted(({ transaction }) => transaction.id === detail);
      return of({ kind }, directionOf(lines), lines);
    }
    case 'kept': {
      // The row that names a payee may have left the group since.
      const payee = ledger.get('transaction', details.slice(1).join('.'))?.payee;
      const group = keptGroups(ledger, period, context).find(
        ({ figure, place, name }) =>
          figure === key || (payee !== undefined && place === details[0] && name === payee),
      );
      return group && of({ kind, place: group.place, name: group.name }, group.direction, group.lines);
    }
    case 'check': {
      const lines = linesOfQuestion(ledger, monthsOf(period), detail, context);
      return of({ kind }, directionOf(lines), lines);
    }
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
      return of(
        { kind: 'category', categoryId },
        placeOfCategory(categoryId) === 'income' ? 'in' : 'out',
        lines,
      );
    }
  }
}
