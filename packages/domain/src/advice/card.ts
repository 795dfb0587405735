import { addDays, daysBetween, type Day } from '../common/calendar';
import { isSameValue } from '../ledger/change';
import type { Ledger } from '../ledger/ledger';
import { ADVICE_KINDS, type AdviceCard, type AdviceKind } from '../records/advice';
import { billAhead, extraPay, oneOffs, windfall } from './ahead';
import { categoryDown, categoryUp, payUp, priceUp } from './changes';
import { bills, fees, subscriptions } from './charges';
import { categoryHabit, goalSooner, payeeHabit } from './cuts';
import { addData, addLastMonth, unseen } from './gaps';
import { largest, financesOf, type AdviceRule, type Finding, type Finances } from './finances';
import { cushion, kept, onePoint } from './saving';
import { NAME_SLOT } from './words';

const RULES: Readonly<Record<AdviceKind, AdviceRule>> = {
  add_data: addData,
  bill_ahead: billAhead,
  extra_pay: extraPay,
  windfall,
  category_up: categoryUp,
  category_down: categoryDown,
  price_up: priceUp,
  pay_up: payUp,
  easiest_lever: categoryHabit,
  payee_habit: payeeHabit,
  subscriptions,
  bills,
  fees,
  goal_sooner: goalSooner,
  one_offs: oneOffs,
  cushion,
  unseen,
  kept,
  one_point: onePoint,
};

const REST_DAYS = { pressing: 7, usual: 30, dismissed: 90 };

export type Advice = Finding & { kind: AdviceKind };

function findingsOf(kind: AdviceKind, ledger: Ledger, today: Day, finances: Finances | undefined): Advice[] {
  const findings = [
    ...(kind === 'add_data' ? addLastMonth(ledger, today) : []),
    ...(finances ? RULES[kind](finances) : []),
  ];
  return findings.map((finding) => ({ ...finding, kind }));
}

/** All that is true and worth saying today. A cut under a point is left out while a larger one exists. */
export function adviceOnOffer(ledger: Ledger, today: Day, finances = financesOf(ledger, today)): Advice[] {
  const all = ADVICE_KINDS.flatMap((kind) => findingsOf(kind, ledger, today, finances));
  const cuts = all.filter(({ isCut }) => isCut).map(({ effectCents }) => effectCents);
  const least = Math.min(finances?.pointCents ?? 0, Math.max(...cuts));
  return all.filter(({ isCut, effectCents }) => !isCut || effectCents >= least);
}

const isAbout = (card: AdviceCard, { kind, metricRef }: Advice): boolean =>
  card.kind === kind && card.metricRef === metricRef;

/** 1 once a subject has rested; less until then, and below 0 while a dismissal holds. */
function restOf(advice: Advice, past: readonly AdviceCard[], today: Day): number {
  const rests = past
    .filter((card) => isAbout(card, advice))
    .map(({ date, feedback }) => {
      const days = daysBetween(date, today);
      if (feedback === 'dismissed' && days < REST_DAYS.dismissed) return days / REST_DAYS.dismissed - 1;
      return days / (advice.isPressing ? REST_DAYS.pressing : REST_DAYS.usual);
    });
  return Math.min(1, ...rests);
}

/** Today's subject while it stays true. Otherwise the largest that has rested, or else the most rested. */
export function adviceFor(ledger: Ledger, today: Day): Advice | undefined {
  const finances = financesOf(ledger, today);
  const shown = ledger.get('advice', today);
  // This runs after every edit, so the other rules wait until they are needed.
  const kind = ADVICE_KINDS.find((each) => each === shown?.kind);
  const same =
    shown && kind && findingsOf(kind, ledger, today, finances).find((advice) => isAbout(shown, advice));
  if (same) return same;
  const offered = adviceOnOffer(ledger, today, finances);
  const past = ledger.all('advice').filter(({ date }) => date < today);
  const rest = (advice: Advice): number => restOf(advice, past, today);
  const yesterday = ledger.get('advice', addDays(today, -1));
  const rested = offered.filter((advice) => rest(advice) === 1 && advice.kind !== yesterday?.kind);
  return largest(rested, ({ effectCents }) => effectCents) ?? largest(offered, rest);
}

const named = (text: string, { name = '' }: Advice): string => text.split(NAME_SLOT).join(name);

/** Whether a card says what the advice says, in its own words or a model's. */
export function tells(card: AdviceCard, advice: Advice): boolean {
  return (
    card.title === named(advice.title, advice) &&
    (card.ruleBody ?? card.body) === named(advice.body, advice) &&
    isSameValue(card.figures, advice.figures)
  );
}

export function cardOf(ledger: Ledger, today: Day, advice: Advice, modelBody?: string): AdviceCard {
  const { kind, metricRef, figures, title, body } = advice;
  const shown = ledger.get('advice', today);
  return {
    id: today,
    date: today,
    locale: ledger.profile.locale,
    kind,
    metricRef,
    figures,
    title: named(title, advice),
    body: named(modelBody ?? body, advice),
    ruleBody: modelBody && named(body, advice),
    feedback: shown && isAbout(shown, advice) ? shown.feedback : 'none',
  };
}
