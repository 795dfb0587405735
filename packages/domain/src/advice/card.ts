import { addMonths, daysBetween, monthOf, monthsEndingWith, type Day } from '../common/calendar';
import type { Ledger } from '../ledger/ledger';
import { ADVICE_KINDS, type AdviceCard, type AdviceKind } from '../records/advice';
import { bestMonth, categoryDown, categoryUp, largePurchase, MONTHS_COMPARED, recentRate } from './changes';
import { largest, NAME_SLOT, sceneOf, type AdviceRule, type Finding } from './finding';
import { goalSooner } from './goal';
import { bills, easiestLever, fees, onePoint, smallPurchases } from './levers';

const RULES: Readonly<Record<AdviceKind, AdviceRule>> = {
  category_up: categoryUp,
  category_down: categoryDown,
  easiest_lever: easiestLever,
  large_purchase: largePurchase,
  small_purchases: smallPurchases,
  fees,
  bills,
  best_month: bestMonth,
  goal_sooner: goalSooner,
  recent_rate: recentRate,
  one_point: onePoint,
};

const REST_DAYS = 7;
const REST_DAYS_FOR_A_DISMISSAL = 21;
const DISMISSAL_MEMORY_DAYS = 180;

export type Advice = Finding & { kind: AdviceKind };

/** A kind rests for a week after its card, and three weeks more for each time that it was dismissed. */
function isResting(kind: AdviceKind, history: readonly AdviceCard[], today: Day): boolean {
  const past = history.filter((card) => card.kind === kind && card.date < today);
  const age = ({ date }: AdviceCard): number => daysBetween(date, today);
  const dismissals = past.filter(
    (card) => card.feedback === 'dismissed' && age(card) <= DISMISSAL_MEMORY_DAYS,
  );
  return past.some((card) => age(card) < REST_DAYS + dismissals.length * REST_DAYS_FOR_A_DISMISSAL);
}

/** The day's advice: the kind already shown today while it stays true, or else the one with most effect. */
export function adviceFor(ledger: Ledger, today: Day): Advice | undefined {
  const scene = sceneOf(ledger, today);
  const find = (kind: AdviceKind): Advice[] => {
    const finding = RULES[kind](scene);
    return finding ? [{ ...finding, kind }] : [];
  };
  const shown = ledger.get('advice', today);
  const [same] = shown ? find(shown.kind) : [];
  if (same) return same;
  const rested = ADVICE_KINDS.filter((kind) => !isResting(kind, ledger.all('advice'), today));
  return largest(rested.flatMap(find), ({ effectCents }) => effectCents);
}

/** All that `adviceFor` reads. While each keeps its identity, the advice stays the same. */
export function inputsOfAdvice(ledger: Ledger, today: Day): unknown[] {
  const months = monthsEndingWith(addMonths(monthOf(today), 1), MONTHS_COMPARED + 2);
  return [
    today,
    ledger.profile,
    ledger.rates,
    ...(['account', 'goal', 'contribution', 'advice'] as const).map((kind) => ledger.all(kind)),
    ...months.map((month) => ledger.month(month)),
  ];
}

const named = (text: string, { name = '' }: Advice): string => text.split(NAME_SLOT).join(name);

/** Whether a card says what the advice says, in its own words or a model's. */
export function tells(card: AdviceCard, advice: Advice): boolean {
  return (
    card.title === named(advice.title, advice) && (card.ruleBody ?? card.body) === named(advice.body, advice)
  );
}

export function cardOf(ledger: Ledger, today: Day, advice: Advice, modelBody?: string): AdviceCard {
  const { kind, metricRef, title, body } = advice;
  const shown = ledger.get('advice', today);
  return {
    id: today,
    date: today,
    locale: ledger.profile.locale,
    kind,
    metricRef,
    title: named(title, advice),
    body: named(modelBody ?? body, advice),
    ruleBody: modelBody && named(body, advice),
    feedback: shown?.kind === kind ? shown.feedback : 'none',
  };
}
