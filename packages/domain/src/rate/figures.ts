import { addMonths, type Month } from '../common/calendar';
import { convertedFrom } from '../common/exchange';
import { CATEGORY_IDS, type CategoryId } from '../transactions/categories';
import type { Ledger } from '../ledger/ledger';
import { sumOf, type Cents } from '../common/money';
import type { ContextId } from '../records/fields';
import { linesOfQuestion } from '../questions/questions';
import { placeOfCategory, type CountedLine } from './lines';
import { monthLines } from './monthly';
import { notCountedGroups } from './notCounted';
import type { NotCountedTotal } from './schema';

export type Subject =
  | { kind: 'income' | 'spending' | 'unlinked_card' | 'card_not_covered' | 'converted' | 'check' }
  | { kind: 'category'; categoryId: CategoryId }
  | ({ kind: 'not_counted' } & Pick<NotCountedTotal, 'reason' | 'direction'>);

/** The lines behind a figure of the explanation. They add up to it. */
export interface Figure {
  subject: Subject;
  month: Month;
  currency: string;
  /** Newest first. */
  lines: readonly CountedLine[];
  /** Whether the total counts money in, or money out, as positive. */
  direction: 'in' | 'out';
  totalCents: Cents;
  /** For a cause of the change: the same figure a month earlier. */
  before?: Figure;
}

/**
 * The keys are `income`, `spending`, a category, `change.<income or a category>`, `check.<transaction>`,
 * `not_counted.<reason>.<direction>.<currency>`, `unlinked_card`, `card_not_covered` and `converted`.
 */
export function figureOf(ledger: Ledger, month: Month, key: string, context?: ContextId): Figure | undefined {
  const all = monthLines(ledger, month, context);
  const { homeCurrency } = ledger.profile;
  const [kind = '', ...details] = key.split('.');
  const detail = details.join('.');

  const of = (subject: Subject, direction: Figure['direction'], lines: readonly CountedLine[]): Figure => {
    const moneyOut = sumOf(lines, (line) => line.homeCents ?? line.amountCents);
    const currency = lines[0]?.homeCents === null ? lines[0].transaction.currency : homeCurrency;
    const totalCents = direction === 'out' ? moneyOut : 0 - moneyOut;
    return { subject, month, currency, lines, direction, totalCents };
  };
  const counted = (fits: (line: CountedLine) => boolean): CountedLine[] =>
    all.filter((line) => !line.notCounted && fits(line));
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
      const lines = counted(({ transaction }) => transaction.reason === kind && !transaction.splits);
      return of({ kind }, 'out', lines);
    }
    case 'converted': {
      const lines = counted(({ transaction }) => convertedFrom(transaction, homeCurrency) !== undefined);
      return of({ kind }, directionOf(lines), lines);
    }
    case 'check': {
      const lines = linesOfQuestion(ledger, [month], detail, context);
      return of({ kind }, directionOf(lines), lines);
    }
    case 'not_counted': {
      const group = notCountedGroups(all, homeCurrency).find(({ figure }) => figure === key);
      if (!group) return undefined;
      const { reason, direction, lines } = group;
      return of({ kind, reason, direction }, direction, lines);
    }
    case 'change': {
      if (details.length !== 1) return undefined;
      const figure = figureOf(ledger, month, detail, context);
      return figure && { ...figure, before: figureOf(ledger, addMonths(month, -1), detail, context) };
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
