import { addMonths, type Day, type Month } from '../common/calendar';
import { groupBy } from '../common/grouping';
import { medianOf } from '../common/median';
import type { Cents } from '../common/money';
import type { Ledger } from '../ledger/ledger';
import { centsOf, type CountedLine } from '../rate/lines';
import { partyOf, standsForPurchases } from '../rate/movements';
import { periodOf, type Period } from '../rate/periods';
import { periodTotals } from '../rate/totals';
import { usualIncome, usualMonth, type UsualMonth } from '../rate/usual';
import type { AdviceFigure } from '../records/advice';
import { countedMonth } from '../records/transaction';
import type { CategoryId } from '../transactions/categories';
import { idsOf, selectLines } from './selection';
import { wordsFor, type Words } from './words';

/** Something true that a card could say. */
export interface Finding {
  title: string;
  body: string;
  figures: AdviceFigure[];
  /** How much a month it is about. The largest is told first. */
  effectCents: Cents;
  /** Tells apart the findings of one kind. */
  metricRef?: string;
  /** What goes in the name slot. */
  name?: string;
  /** It asks the user to spend `effectCents` less. */
  isCut?: boolean;
  /** It is worth repeating every week. */
  isPressing?: boolean;
}

/** What a rule looks at, and writes with. There is none until a month is whole. */
export interface Finances extends Words {
  ledger: Ledger;
  today: Day;
  usual: UsualMonth;
  /** The latest whole month. */
  month: Month;
  /** The whole months in a row that end with it. */
  span: Period;
  monthCount: number;
  /** One point for a month: of the span's rate, or of a usual income where the span is lean. */
  pointCents: Cents;
  /** From here on, one payment is large. */
  largeCents: Cents;
  /** The span's spending, refunds included. */
  spent: CountedLine[];
  /** Its large purchases and refunds that are no habit. */
  oneOffs: CountedLine[];
}

export type AdviceRule = (finances: Finances) => Finding[];

const LEAST_LARGE_CENTS = 20_000;
const LARGE_SHARE_OF_INCOME = 0.05;
/** A purchase this many times a payee's usual one is a one-off even there. */
const TIMES_USUAL_PURCHASE = 4;

export function byParty(lines: readonly CountedLine[]): CountedLine[][] {
  return [...groupBy(lines, ({ transaction }) => partyOf(transaction)).values()];
}

/** All the lines of each payee that has a large one. */
export function partiesWithLarge(lines: readonly CountedLine[], largeCents: Cents): CountedLine[][] {
  const large = lines.filter((line) => Math.abs(centsOf(line)) >= largeCents).map((line) => line.transaction);
  const parties = new Set(large.filter((row) => !standsForPurchases(row)).map(partyOf));
  return byParty(lines.filter(({ transaction }) => parties.has(partyOf(transaction))));
}

export function monthCountOf(lines: readonly CountedLine[]): number {
  return new Set(lines.map(({ transaction }) => countedMonth(transaction))).size;
}

function oneOffsAmong(ofParty: readonly CountedLine[], largeCents: Cents, monthCount: number): CountedLine[] {
  const paid = ofParty.filter((line) => centsOf(line) > 0);
  const isRare = monthCountOf(paid) <= Math.max(1, monthCount / 3);
  const least = Math.max(largeCents, isRare ? 0 : medianOf(paid.map(centsOf)) * TIMES_USUAL_PURCHASE);
  return ofParty.filter((line) => Math.abs(centsOf(line)) >= least);
}

export function financesOf(ledger: Ledger, today: Day): Finances | undefined {
  const ofWhole = usualMonth(ledger, { today });
  const month = ofWhole?.months.at(-1);
  if (!ofWhole || !month) return undefined;
  // Income is often known for more months than spending is.
  const usual = { ...ofWhole, ...usualIncome(ledger, { today }) };
  let monthCount = 1;
  while (usual.months.includes(addMonths(month, -monthCount))) monthCount += 1;
  const span = periodOf(addMonths(month, 1 - monthCount), month);
  const largeCents = Math.max(LEAST_LARGE_CENTS, usual.incomeCents * LARGE_SHARE_OF_INCOME);
  const spent = selectLines(ledger, { period: span, place: 'spending' });
  return {
    ...wordsFor(ledger, today, usual.incomeCents),
    ledger,
    today,
    usual,
    month,
    span,
    monthCount,
    pointCents: Math.max(0, usual.incomeCents, periodTotals(ledger, span).incomeCents / monthCount) / 100,
    largeCents,
    spent,
    oneOffs: partiesWithLarge(spent, largeCents).flatMap((own) => oneOffsAmong(own, largeCents, monthCount)),
  };
}

/** A category's spending in the span, less its one-offs. */
export function habitsIn({ ledger, span, oneOffs }: Finances, categoryId: CategoryId): CountedLine[] {
  return selectLines(ledger, { period: span, categoryId, exceptIds: idsOf(oneOffs) });
}

/** A usual amount is a median, so it is what one of the months came to. */
export function usualFigure(finances: Finances, categoryId?: CategoryId): AdviceFigure | undefined {
  const { usual, format, say } = finances;
  const exceptIds = usual.unusual.map(({ id }) => id);
  const figureIn = (month: Month): AdviceFigure => {
    const name = format.month(month, 'monthYear');
    const label = say(`The middle month: ${name}`, `Le mois médian\u00a0: ${name}`);
    return finances.figure({ period: month, place: 'spending', categoryId, exceptIds }, label);
  };
  const usualCents = categoryId ? usual.byCategory[categoryId] : usual.spendingCents;
  return usual.months.map(figureIn).find(({ cents }) => cents === usualCents);
}

export function largest<Item>(items: readonly Item[], sizeOf: (item: Item) => number): Item | undefined {
  return items.reduce<Item | undefined>(
    (best, item) => (best === undefined || sizeOf(item) > sizeOf(best) ? item : best),
    undefined,
  );
}
