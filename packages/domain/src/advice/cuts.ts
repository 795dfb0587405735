// What the user could spend less on, measured over the span.
import { convert } from '../common/exchange';
import { localized, type Localized } from '../common/locale';
import type { Cents } from '../common/money';
import { openGoals } from '../goals/progress';
import { totalOf, type CountedLine } from '../rate/lines';
import { partyOf } from '../rate/movements';
import type { AdviceFigure, Selection } from '../records/advice';
import { idsOf } from './selection';
import { ongoingCharges } from './charges';
import { byParty, habitsIn, largest, type AdviceRule, type Finances } from './finances';
import { NAME_SLOT } from './words';

const SHARES = {
  10: localized('A tenth', 'Un dixième'),
  5: localized('A fifth', 'Un cinquième'),
  4: localized('A quarter', 'Un quart'),
  3: localized('A third', 'Un tiers'),
  2: localized('Half', 'La moitié'),
};
type Divisor = keyof typeof SHARES;

/** What can be cut next week. Housing, health and loans never are. */
export const FLEXIBLE = ['dining', 'coffee', 'shopping', 'leisure', 'groceries', 'transport'] as const;
type Flexible = (typeof FLEXIBLE)[number];

/** Each one's card, and the cuts that it can bear, gentlest first. */
const CUTS: Readonly<Record<Flexible, { title: Localized; divisors: readonly Divisor[] }>> = {
  dining: { divisors: [4, 3, 2], title: localized('Eat in more often', 'Cuisinez plus souvent') },
  coffee: { divisors: [3, 2], title: localized('Make coffee at home', 'Faites votre café chez vous') },
  shopping: {
    divisors: [4, 3, 2],
    title: localized('Wait a day before you buy', 'Attendez avant d’acheter'),
  },
  leisure: { divisors: [4, 3], title: localized('Set a limit for fun', 'Fixez une limite aux loisirs') },
  groceries: { divisors: [10, 5], title: localized('Shop with a list', 'Faites l’épicerie avec une liste') },
  transport: { divisors: [10, 5], title: localized('Get around for less', 'Déplacez-vous pour moins cher') },
};
const LEAST_PURCHASES_A_MONTH = 2;
/** A payee that is most of its category would only repeat the category's card. */
const MOST_SHARE_OF_CATEGORY = 0.75;

interface Cut {
  categoryId: Flexible;
  figure: AdviceFigure;
  /** "$5,975 in 2026, one-offs aside" */
  spending: string;
  /** "A quarter" */
  share: string;
  cents: Cents;
  effectCents: Cents;
}

/** The gentlest cut that is worth a point, or else the deepest. */
function cutOf(finances: Finances, categoryId: Flexible, payeesOf?: Selection['payeesOf']): Cut {
  const { ledger, span, monthCount, pointCents, say, dollars, during } = finances;
  const exceptIds = idsOf(finances.oneOffs.filter((line) => line.categoryId === categoryId));
  const figure = finances.figure({ period: span, categoryId, payeesOf, exceptIds });
  const whole = exceptIds.length > 0 ? finances.figure({ period: span, categoryId, payeesOf }) : figure;
  const { divisors } = CUTS[categoryId];
  const divisor =
    divisors.find((each) => figure.cents / each >= pointCents * monthCount) ?? divisors.at(-1) ?? 2;
  const aside = figure.cents !== whole.cents ? say(', one-offs aside', ', hors dépenses ponctuelles') : '';
  return {
    categoryId,
    figure,
    spending: `${dollars(figure)} ${during(span)}${aside}`,
    share: SHARES[divisor][ledger.profile.locale],
    cents: figure.cents / divisor,
    effectCents: figure.cents / divisor / monthCount,
  };
}

function gainOf({ span, say, points }: Finances, { share, cents }: Cut): string {
  const gain = points(cents, span);
  const less = say(`Cutting ${share.toLowerCase()}`, `${share} en moins`);
  return gain
    ? say(`${less} would have added ${gain}.`, `${less} aurait ajouté ${gain}.`)
    : say(`${less} is a place to start.`, `${less} serait un bon début.`);
}

/** A cut to each category that is made of frequent purchases, and not of a pass or a car payment. */
function categoryCuts(finances: Finances): Cut[] {
  return FLEXIBLE.flatMap((categoryId) => {
    const habits = habitsIn(finances, categoryId);
    const charged = ongoingCharges(finances, habits).flat();
    const cut = habits.length - charged.length >= finances.monthCount && cutOf(finances, categoryId);
    return cut && cut.cents > 0 && totalOf(habits) - totalOf(charged) >= cut.cents ? cut : [];
  });
}

export const categoryHabit: AdviceRule = (finances) =>
  categoryCuts(finances).map((cut) => ({
    isCut: true,
    effectCents: cut.effectCents,
    metricRef: cut.categoryId,
    figures: [cut.figure],
    title: CUTS[cut.categoryId].title[finances.ledger.profile.locale],
    body: `${finances.category(cut.categoryId)}${finances.say(' came to', '\u00a0:')} ${cut.spending}. ${gainOf(finances, cut)}`,
  }));

export const payeeHabit: AdviceRule = (finances) => {
  const { say, monthCount, pointCents } = finances;
  const isWorthTelling = (lines: readonly CountedLine[], categoryCents: Cents): boolean =>
    lines.length >= monthCount * LEAST_PURCHASES_A_MONTH &&
    totalOf(lines) >= pointCents * monthCount &&
    totalOf(lines) <= categoryCents * MOST_SHARE_OF_CATEGORY;
  return FLEXIBLE.filter((id) => CUTS[id].divisors.includes(2)).flatMap((categoryId) => {
    const habits = habitsIn(finances, categoryId);
    const categoryCents = totalOf(habits);
    return byParty(habits).flatMap((lines) => {
      const transaction = lines[0]?.transaction;
      if (!transaction?.payeeKey || !isWorthTelling(lines, categoryCents)) return [];
      const cut = cutOf(finances, categoryId, [transaction.id]);
      return {
        isCut: true,
        effectCents: cut.effectCents,
        metricRef: partyOf(transaction),
        name: transaction.payee,
        figures: [cut.figure],
        title: say(`${NAME_SLOT} adds up`, `${NAME_SLOT}\u00a0: ça s’accumule`),
        body: `${say('You spent', 'Vous y avez dépensé')} ${cut.spending}. ${gainOf(finances, cut)}`,
      };
    });
  });
};

/** Below this, the cut would hardly move the goal. */
const LEAST_PERCENT_OF_GOAL = 5;

/** What the largest cut would do for the first goal, by priority, that it would move. */
export const goalSooner: AdviceRule = (finances) => {
  const { ledger, today, format, say, category } = finances;
  const goals = openGoals(ledger);
  const cut = goals.length > 0 && largest(categoryCuts(finances), ({ cents }) => cents);
  if (!cut) return [];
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
          `${category(cut.categoryId)} came to ${cut.spending}. ${cut.share} of that would pay ${part} what the goal still needs.`,
          `${category(cut.categoryId)}\u00a0: ${cut.spending}. ${cut.share} paierait ${part} ce qui manque à l’objectif.`,
        ),
      },
    ];
  }
  return [];
};
