import { addMonths, monthOf, monthsEndingWith } from '../calendar';
import type { CategoryId } from '../categories';
import type { Cents } from '../money';
import type { CountedLine } from '../rate/lines';
import { stateOf } from '../rate/months';
import { monthTotals, pointsBetween } from '../rate/totals';
import { largest, NAME_SLOT, type AdviceRule, type Finding, type Scene } from './finding';
import { centsOf } from './levers';
import type { Period } from './periods';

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
const LEAST_LARGE_CENTS = 20_000;
const LARGE_SHARE_OF_INCOME = 0.05;
export const MONTHS_COMPARED = 12;
const LEAST_SHARE_OF_USUAL_INCOME = 0.8;
const FEWEST_MONTHS_COMPARED = 3;

function oneOffPurchase({ recent, earlier, usual }: Scene, period: Period): CountedLine | undefined {
  const least = Math.max(LEAST_LARGE_CENTS, (usual?.incomeCents ?? 0) * LARGE_SHARE_OF_INCOME);
  const sizeable = [...recent.spent, ...earlier.spent].filter((line) => Math.abs(centsOf(line)) >= least / 2);
  // Another sizeable line of the same payee is a habit, an instalment or the refund of this one.
  const isOneOff = (line: CountedLine): boolean =>
    !line.transaction.splits &&
    !sizeable.some((other) => other !== line && other.transaction.payee === line.transaction.payee);
  return largest(
    period.spent.filter(
      (line) => centsOf(line) >= least && DAY_TO_DAY.includes(line.categoryId) && isOneOff(line),
    ),
    centsOf,
  );
}

function largestChange(scene: Scene, sign: 1 | -1): { id: CategoryId; cents: Cents } | undefined {
  const { recent, earlier } = scene;
  // A one-off purchase has its own card, and is no change of habit.
  const withOneOff = [recent, earlier].map((period) => oneOffPurchase(scene, period)?.categoryId);
  if (!recent.isWhole || !earlier.isWhole) return undefined;
  const changes = DAY_TO_DAY.filter(
    (id) => !withOneOff.includes(id) && recent.byCategory[id] >= 0 && earlier.byCategory[id] >= 0,
  )
    .map((id) => ({ id, cents: sign * (recent.byCategory[id] - earlier.byCategory[id]) }))
    .filter(
      ({ id, cents }) => cents >= Math.max(LEAST_CHANGE_CENTS, earlier.byCategory[id] * LEAST_CHANGE_SHARE),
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

export const largePurchase: AdviceRule = (scene) => {
  const { format, say, dollars, effect } = scene;
  const purchase = oneOffPurchase(scene, scene.recent);
  if (!purchase) return undefined;
  const [amount, day] = [dollars(centsOf(purchase)), format.day(purchase.transaction.date)];
  return {
    effectCents: centsOf(purchase),
    metricRef: purchase.categoryId,
    name: purchase.transaction.payee,
    title: say('One large purchase', 'Une grosse dépense'),
    body:
      say(
        `You spent ${amount} at ${NAME_SLOT} on ${day}.`,
        `Vous avez dépensé ${amount} chez ${NAME_SLOT} le ${day}.`,
      ) +
      effect(centsOf(purchase), (points) =>
        say(`That alone took ${points} off your rate.`, `À elle seule, cette dépense a coûté ${points}.`),
      ),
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
    title: say(`Your best month of the last ${rates.length}`, `Votre meilleur mois sur ${rates.length}`),
    body: say(
      `You kept ${kept} in ${name}, ${points(lead)} more than in your next best.`,
      `Vous avez gardé ${kept} en ${name}, soit ${points(lead)} de plus qu’à votre deuxième meilleur mois.`,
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
            `Vous avez gardé ${amount} ${when}, soit ${rate} de vos revenus. Les virer à l’épargne ne baisse pas votre taux.`,
          )
        : say(
            `You spent ${amount} more than came in ${when}. Spending that much less would bring you back to zero.`,
            `Vous avez dépensé ${amount} de plus que vos revenus ${when}. C’est l’écart à combler pour revenir à zéro.`,
          ),
  };
};
