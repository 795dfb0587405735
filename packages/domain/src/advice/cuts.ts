// What the user could spend less on, measured over the span.
import { convert } from '../common/exchange';
import { localized, type Localized } from '../common/locale';
import type { Cents } from '../common/money';
import { openGoals } from '../goals/progress';
import { partyOf } from '../rate/movements';
import type { AdviceFigure, Selection } from '../records/advice';
import type { CategoryId } from '../transactions/categories';
import { idsOf, totalOf } from './figures';
import { isOngoingCharge } from './charges';
import { largest, type AdviceRule, type Scene } from './scene';
import { NAME_SLOT } from './words';

const SHARES = {
  10: localized('A tenth', 'Un dixième'),
  5: localized('A fifth', 'Un cinquième'),
  4: localized('A quarter', 'Un quart'),
  3: localized('A third', 'Un tiers'),
  2: localized('Half', 'La moitié'),
};
type Divisor = keyof typeof SHARES;

interface Lever {
  categoryId: CategoryId;
  title: Localized;
  /** The cuts that it can bear, gentlest first. */
  divisors: readonly Divisor[];
}

/** What can be cut next week. Housing, health and loans never are. */
export const LEVERS: readonly Lever[] = [
  {
    categoryId: 'dining',
    divisors: [4, 3, 2],
    title: localized('Eat in more often', 'Cuisinez plus souvent'),
  },
  {
    categoryId: 'coffee',
    divisors: [3, 2],
    title: localized('Make coffee at home', 'Faites votre café chez vous'),
  },
  {
    categoryId: 'shopping',
    divisors: [4, 3, 2],
    title: localized('Wait a day before you buy', 'Attendez un jour avant d’acheter'),
  },
  {
    categoryId: 'leisure',
    divisors: [4, 3],
    title: localized('Set a limit for fun', 'Fixez une limite aux loisirs'),
  },
  {
    categoryId: 'groceries',
    divisors: [10, 5],
    title: localized('Plan meals and shop with a list', 'Faites l’épicerie avec une liste'),
  },
  {
    categoryId: 'transport',
    divisors: [10, 5],
    title: localized('Look at what getting around costs', 'Revoyez vos frais de transport'),
  },
];
const LEAST_PURCHASES_A_MONTH = 2;
/** A payee that is most of its category would only repeat the category's card. */
const MOST_SHARE_OF_CATEGORY = 0.75;

interface Cut {
  figure: AdviceFigure;
  /** "$5,975 in 2026, one-offs aside" */
  spending: string;
  /** "A quarter" */
  share: string;
  cents: Cents;
  effectCents: Cents;
}

/** The gentlest cut that is worth a point, or else the deepest. */
function cutOf(scene: Scene, { categoryId, divisors }: Lever, payeesOf?: Selection['payeesOf']): Cut {
  const { ledger, span, monthCount, pointCents, say, dollars, during } = scene;
  const exceptIds = idsOf(scene.oneOffs.filter((line) => line.categoryId === categoryId));
  const figure = scene.figure({ period: span, categoryId, payeesOf, exceptIds });
  const isNetted =
    figure.cents !==
    (exceptIds.length > 0 ? scene.figure({ period: span, categoryId, payeesOf }) : figure).cents;
  const divisor =
    divisors.find((each) => figure.cents / each >= pointCents * monthCount) ?? divisors.at(-1) ?? 2;
  const aside = isNetted ? say(', one-offs aside', ', hors dépenses ponctuelles') : '';
  return {
    figure,
    spending: `${dollars(figure)} ${during(span)}${aside}`,
    share: SHARES[divisor][ledger.profile.locale],
    cents: figure.cents / divisor,
    effectCents: figure.cents / divisor / monthCount,
  };
}

function gainOf({ span, say, points }: Scene, { share, cents }: Cut): string {
  const gain = points(cents, span);
  const less = say(`Cutting ${share.toLowerCase()}`, `${share} en moins`);
  return gain
    ? say(`${less} would have added ${gain}.`, `${less} aurait ajouté ${gain}.`)
    : say(`${less} is a place to start.`, `${less} serait un bon début.`);
}

/** The levers whose category is made of frequent purchases, and not of a pass or a car payment. */
function leversOf(scene: Scene): { lever: Lever; cut: Cut }[] {
  const purchases = scene.habits.filter((lines) => !isOngoingCharge(scene, lines)).flat();
  return LEVERS.flatMap((lever) => {
    const own = purchases.filter(({ categoryId }) => categoryId === lever.categoryId);
    const cut = own.length >= scene.monthCount && cutOf(scene, lever);
    return cut && cut.cents > 0 && totalOf(own) >= cut.cents ? [{ lever, cut }] : [];
  });
}

export const easiestLever: AdviceRule = (scene) =>
  leversOf(scene).map(({ lever: { categoryId, title }, cut }) => ({
    isCut: true,
    effectCents: cut.effectCents,
    metricRef: categoryId,
    figures: [cut.figure],
    title: title[scene.ledger.profile.locale],
    body: `${scene.category(categoryId)}${scene.say(' came to', '\u00a0:')} ${cut.spending}. ${gainOf(scene, cut)}`,
  }));

export const payeeHabit: AdviceRule = (scene) =>
  scene.habits.flatMap((lines) => {
    const { say, monthCount, pointCents, spent } = scene;
    const [{ transaction, categoryId } = {}] = lines;
    const lever = LEVERS.find((each) => each.categoryId === categoryId && each.divisors.includes(2));
    const isFrequent = lines.length >= monthCount * LEAST_PURCHASES_A_MONTH;
    if (!lever || !transaction?.payeeKey || !isFrequent || totalOf(lines) < pointCents * monthCount)
      return [];
    const cut = cutOf(scene, lever, [transaction.id]);
    const categoryCents = totalOf(spent.filter((line) => line.categoryId === categoryId));
    if (cut.figure.cents > categoryCents * MOST_SHARE_OF_CATEGORY) return [];
    return {
      isCut: true,
      effectCents: cut.effectCents,
      metricRef: partyOf(transaction),
      name: transaction.payee,
      figures: [cut.figure],
      title: say(`${NAME_SLOT} adds up`, `${NAME_SLOT}\u00a0: ça s’accumule`),
      body: `${say('You spent', 'Vous y avez dépensé')} ${cut.spending}. ${gainOf(scene, cut)}`,
    };
  });

/** Below this, the cut would hardly move the goal. */
const LEAST_PERCENT_OF_GOAL = 5;

/** What the largest cut would do for the first goal, by priority, that it would move. */
export const goalSooner: AdviceRule = (scene) => {
  const { ledger, today, format, say, category } = scene;
  const goals = openGoals(ledger);
  const best = goals.length > 0 && largest(leversOf(scene), ({ cut }) => cut.cents);
  if (!best) return [];
  const { cut, lever } = best;
  for (const { goal, leftCents } of goals) {
    const left = convert(leftCents, goal.currency, ledger.profile.homeCurrency, today, ledger.rates);
    const percent = left ? Math.floor((100 * cut.cents) / left) : 0;
    if (percent < LEAST_PERCENT_OF_GOAL) continue;
    const part =
      percent < 100
        ? say(`${format.percent(percent, 0)} of`, `${format.percent(percent, 0)} de`)
        : say('all of', 'tout');
    return [
      {
        isCut: true,
        effectCents: cut.effectCents,
        metricRef: goal.id,
        name: goal.name,
        figures: [cut.figure],
        title: say(`Reach “${NAME_SLOT}” sooner`, `Atteignez «\u00a0${NAME_SLOT}\u00a0» plus tôt`),
        body: say(
          `${category(lever.categoryId)} came to ${cut.spending}. ${cut.share} of that would pay ${part} what the goal still needs.`,
          `${category(lever.categoryId)}\u00a0: ${cut.spending}. ${cut.share} paierait ${part} ce qui manque à l’objectif.`,
        ),
      },
    ];
  }
  return [];
};
