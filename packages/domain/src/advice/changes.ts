import { addMonths, monthOf, monthsEndingWith, type Month } from '../common/calendar';
import type { CategoryId } from '../transactions/categories';
import type { Cents } from '../common/money';
import { stateOf } from '../rate/months';
import { monthTotals, pointsBetween, pointsOf } from '../rate/totals';
import { countedMonth } from '../records/transaction';
import { largest, NAME_SLOT, type AdviceRule, type Finding, type Scene } from './finding';
import { centsOf, habitsOf, oneOffsOf } from './habits';

/** A monthly bill can fall in 30 days twice or not at all, so only day-to-day spending is compared. */
const DAY_TO_DAY: readonly CategoryId[] = [
  'groceries',
  'dining',
  'coffee',
  'transport',
  'shopping',
  'leisure',
];
const LEAST_CHANGE_CENTS = 2500;
const LEAST_CHANGE_SHARE = 0.15;
/** Everyday purchases must make most of a change. */
const LEAST_SHARE_OF_HABIT = 0.5;
export const MONTHS_COMPARED = 12;
const LEAST_SHARE_OF_USUAL_INCOME = 0.8;
const FEWEST_MONTHS_COMPARED = 3;

function largestChange(scene: Scene, sign: 1 | -1): { id: CategoryId; cents: Cents } | undefined {
  const { recent, earlier } = scene;
  if (!recent.isWhole || !earlier.isWhole) return undefined;
  const [habitNow, habitBefore] = [habitsOf(scene, recent), habitsOf(scene, earlier)];
  const changes = DAY_TO_DAY.filter((id) => recent.byCategory[id] >= 0 && earlier.byCategory[id] >= 0)
    .map((id) => ({ id, cents: sign * (recent.byCategory[id] - earlier.byCategory[id]) }))
    .filter(
      ({ id, cents }) =>
        cents >= Math.max(LEAST_CHANGE_CENTS, earlier.byCategory[id] * LEAST_CHANGE_SHARE) &&
        sign * (habitNow(id) - habitBefore(id)) > cents * LEAST_SHARE_OF_HABIT,
    );
  return largest(changes, ({ cents }) => cents);
}

/** Beside a period without spending, a difference would only repeat the other period's amount. */
function comparison({ recent, earlier, when, say, dollars }: Scene, id: CategoryId): string {
  const [now, before] = [recent.byCategory[id], earlier.byCategory[id]];
  const [spent, by] = [dollars(now), dollars(Math.abs(now - before))];
  if (now === 0) {
    return say(
      `Nothing ${when}, after ${by} in the 30 days before.`,
      `Aucune dépense ${when}, contre ${by} les 30 jours précédents.`,
    );
  }
  if (before === 0) {
    return say(
      `${spent} ${when}, after nothing in the 30 days before.`,
      `${spent} ${when}, contre rien les 30 jours précédents.`,
    );
  }
  return say(
    `${spent} ${when}, ${by} ${now > before ? 'more' : 'less'} than in the 30 days before.`,
    `${spent} ${when}, soit ${by} de ${now > before ? 'plus' : 'moins'} que les 30 jours précédents.`,
  );
}

function categoryChange(scene: Scene, sign: 1 | -1): Finding | undefined {
  const { say, category, effect } = scene;
  const change = largestChange(scene, sign);
  if (!change) return undefined;
  const isUp = sign > 0;
  const name = category(change.id);
  const outcome = (points: string): string =>
    isUp
      ? say(`Undoing the rise would add ${points}.`, `Effacer cette hausse ajouterait ${points}.`)
      : say(`That added ${points}.`, `Vous y avez gagné ${points}.`);
  return {
    effectCents: change.cents,
    metricRef: change.id,
    title: isUp
      ? say(`${name} went up`, `${name}\u00a0: en hausse`)
      : say(`${name} came down`, `${name}\u00a0: en baisse`),
    body: comparison(scene, change.id) + effect(change.cents, outcome),
  };
}

export const categoryUp: AdviceRule = (scene) => categoryChange(scene, 1);
export const categoryDown: AdviceRule = (scene) => categoryChange(scene, -1);

/** A whole month's points are the ones that its explanation shows. Another's income is not known yet. */
function costInPoints(scene: Scene, cents: Cents, month: Month): string {
  const { ledger, today, format, say, points, effect } = scene;
  const { incomeCents } = monthTotals(ledger, month);
  if (stateOf(ledger, month, today) !== 'whole' || incomeCents < cents) {
    return effect(cents, (usual) =>
      say(`In a usual month, that is ${usual}.`, `Dans un mois habituel, cela vaut ${usual}.`),
    );
  }
  const [cost, name] = [points(pointsOf(cents, incomeCents)), format.month(month)];
  return say(` That took ${cost} off ${name}’s rate.`, ` Cela vous a coûté ${cost} en ${name}.`);
}

export const largePurchase: AdviceRule = (scene) => {
  const { format, say, dollars } = scene;
  const whole = oneOffsOf(scene, scene.recent).filter(
    ({ categoryId, transaction }) => DAY_TO_DAY.includes(categoryId) && !transaction.splits,
  );
  const purchase = largest(whole, centsOf);
  if (!purchase) return undefined;
  const { transaction, categoryId } = purchase;
  const [amount, day] = [dollars(centsOf(purchase)), format.day(transaction.date)];
  return {
    effectCents: centsOf(purchase),
    metricRef: categoryId,
    name: transaction.payee,
    title: say('One large purchase', 'Une grosse dépense'),
    body:
      say(
        `You paid ${NAME_SLOT} ${amount} on ${day}.`,
        `Vous avez payé ${amount} à ${NAME_SLOT} le ${day}.`,
      ) + costInPoints(scene, centsOf(purchase), countedMonth(transaction)),
  };
};

export const bestMonth: AdviceRule = ({ ledger, today, format, say, points }) => {
  const month = addMonths(monthOf(today), -1);
  const rates: number[] = [];
  for (const some of monthsEndingWith(month, MONTHS_COMPARED).reverse()) {
    const { rate } = monthTotals(ledger, some);
    if (rate === null || stateOf(ledger, some, today) !== 'whole') break;
    rates.push(rate);
  }
  const [rate = 0, ...others] = rates;
  const lead = pointsBetween(Math.max(...others), rate);
  if (rates.length < FEWEST_MONTHS_COMPARED || rate <= 0 || lead <= 0) return undefined;
  const [name, kept] = [format.month(month), format.percent(rate)];
  return {
    effectCents: (monthTotals(ledger, month).incomeCents * lead) / 100,
    metricRef: month,
    title: say(
      `Your best month of the last ${rates.length}`,
      `Le meilleur de vos ${rates.length} derniers mois`,
    ),
    body: say(
      `You kept ${kept} in ${name}, ${points(lead)} more than in your next best.`,
      `Vous avez gardé ${kept} en ${name}, soit ${points(lead)} de plus que votre deuxième meilleur taux.`,
    ),
  };
};

export const recentRate: AdviceRule = ({ recent, usual, format, when, say, dollars }) => {
  const keptCents = recent.incomeCents - recent.spendingCents;
  // A payday just outside the 30 days would make them look far worse than they were.
  const hasUsualPay =
    usual !== undefined && recent.incomeCents >= usual.incomeCents * LEAST_SHARE_OF_USUAL_INCOME;
  if (!hasUsualPay || !recent.isWhole || Math.abs(keptCents) < 100) return undefined;
  const [amount, rate] = [dollars(Math.abs(keptCents)), format.percent(recent.rate)];
  return {
    effectCents: 2,
    title: say('Over 30 days', 'Sur 30 jours'),
    body:
      keptCents > 0
        ? say(
            `You kept ${amount} ${when}, or ${rate} of your income. Moving it to savings won’t lower your rate.`,
            `Vous avez gardé ${amount} ${when}, soit ${rate} de vos revenus. Épargner cette somme ne réduit pas votre taux.`,
          )
        : say(
            `You spent ${amount} more than your income ${when}. Spending that much less would bring you back to zero.`,
            `Vous avez dépensé ${amount} de plus que vos revenus ${when}. C’est l’écart à combler pour revenir à zéro.`,
          ),
  };
};
