import type { CategoryId } from '../transactions/categories';
import { roundedRatio, sumOf, type Cents } from '../common/money';
import { largest, type AdviceRule, type Scene } from './finding';
import { centsOf, habitsOf } from './habits';

/** What can be cut next week. Housing, health and loans never are. */
const FLEXIBLE: readonly CategoryId[] = ['dining', 'coffee', 'shopping', 'leisure'];
const ROUND_CUTS: readonly Cents[] = [50_000, 20_000, 10_000, 5000, 2500, 1000];
const SMALL_PURCHASE_CENTS = 1500;
const FEWEST_SMALL_PURCHASES = 8;
const LEAST_FEES_CENTS = 500;

/** The largest round amount within a share of what was spent. */
const roundCut = (spentCents: Cents, share: number): Cents | undefined =>
  ROUND_CUTS.find((cents) => cents <= spentCents * share);

interface Cut {
  categoryId: CategoryId;
  cents: Cents;
  /** The spending that it comes out of. */
  roomCents: Cents;
}

/** About a quarter of the largest flexible habit. */
export function easiestCut(scene: Scene): Cut | undefined {
  const { recent } = scene;
  const habit = habitsOf(scene, recent);
  const room = (id: CategoryId): Cents => Math.min(habit(id), recent.byCategory[id]);
  const categoryId = largest(FLEXIBLE, room);
  const cents = categoryId && roundCut(room(categoryId), 1 / 4);
  return categoryId && cents ? { categoryId, cents, roomCents: room(categoryId) } : undefined;
}

export const easiestLever: AdviceRule = (scene) => {
  const { recent, when, say, dollars, category, effect } = scene;
  const cut = easiestCut(scene);
  if (!cut) return undefined;
  const name = category(cut.categoryId);
  const less = dollars(cut.cents);
  const hasOneOff = cut.roomCents < recent.byCategory[cut.categoryId];
  const aside = hasOneOff ? say(', one-offs aside', ', sans les grosses dépenses') : '';
  return {
    effectCents: cut.cents,
    metricRef: cut.categoryId,
    title: say(`${name} is your easiest lever`, `${name}\u00a0: votre meilleur levier`),
    body:
      `${dollars(cut.roomCents)} ${when}${aside}.` +
      effect(cut.cents, (points) =>
        say(`Spending ${less} less would add ${points}.`, `Dépenser ${less} de moins ajouterait ${points}.`),
      ),
  };
};

export const smallPurchases: AdviceRule = ({ recent, when, say, dollars, effect }) => {
  const small = recent.spent.filter(
    (line) => FLEXIBLE.includes(line.categoryId) && centsOf(line) > 0 && centsOf(line) < SMALL_PURCHASE_CENTS,
  );
  if (small.length < FEWEST_SMALL_PURCHASES) return undefined;
  const totalCents = sumOf(small, centsOf);
  const halfCents = roundedRatio(totalCents, 2);
  const [limit, total] = [dollars(SMALL_PURCHASE_CENTS), dollars(totalCents)];
  return {
    effectCents: halfCents,
    title: say('Small purchases add up', 'Les petits achats s’accumulent'),
    body:
      say(
        `${small.length} extras under ${limit} came to ${total} ${when}.`,
        `${small.length} extras de moins de ${limit} ont coûté ${total} ${when}.`,
      ) +
      effect(halfCents, (points) =>
        say(`Skipping half would add ${points}.`, `En éviter la moitié ajouterait ${points}.`),
      ),
  };
};

export const fees: AdviceRule = ({ recent, when, say, dollars, effect }) => {
  const charged = recent.spent.filter(
    ({ transaction }) => transaction.reason === 'fee' && !transaction.splits,
  );
  const cents = sumOf(charged, centsOf);
  if (cents < LEAST_FEES_CENTS) return undefined;
  return {
    effectCents: cents,
    title: say('Fees and interest', 'Frais et intérêts'),
    body:
      say(`They cost you ${dollars(cents)} ${when}.`, `Ils vous ont coûté ${dollars(cents)} ${when}.`) +
      effect(cents, (points) =>
        say(`Avoiding them would add ${points}.`, `Les éviter ajouterait ${points}.`),
      ),
  };
};

export const bills: AdviceRule = ({ recent, when, say, dollars, effect }) => {
  const cents = roundCut(recent.byCategory.bills, 1 / 10);
  if (!cents) return undefined;
  const [total, less] = [dollars(recent.byCategory.bills), dollars(cents)];
  return {
    effectCents: cents,
    metricRef: 'bills',
    title: say('Ask for a better price', 'Demandez un meilleur prix'),
    body:
      say(`Bills came to ${total} ${when}.`, `Vos factures ont coûté ${total} ${when}.`) +
      effect(cents, (points) =>
        say(
          `Plans that cost ${less} less would add ${points}.`,
          `Payer ${less} de moins ajouterait ${points}.`,
        ),
      ),
  };
};

export const onePoint: AdviceRule = ({ recent, usual, say, dollars }) => {
  const cents = roundedRatio(usual?.incomeCents ?? 0, 100);
  if (!usual || cents < 100 || recent.spent.length === 0) return undefined;
  const [income, point] = [dollars(usual.incomeCents), dollars(cents)];
  return {
    effectCents: 1,
    title: say(`One point is ${point}`, `Un point vaut ${point}`),
    body: say(
      `With about ${income} coming in a month, each ${point} that you keep adds 1 point.`,
      `Avec environ ${income} de revenus par mois, chaque tranche de ${point} gardée ajoute 1 point.`,
    ),
  };
};
