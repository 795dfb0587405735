// What is different from usual: a category in the latest whole month, a price, a pay.
import { addMonths, daysBetween, monthOf } from '../common/calendar';
import type { Cents } from '../common/money';
import { newestFirst } from '../ledger/ledger';
import { partyOf } from '../rate/movements';
import { periodOf } from '../rate/periods';
import { regularsAround } from '../rate/regular';
import { monthTotals } from '../rate/totals';
import type { AdviceFigure } from '../records/advice';
import { countedMonth, type Transaction } from '../records/transaction';
import type { CategoryId } from '../transactions/categories';
import { isOngoingCharge } from './charges';
import { LEVERS } from './cuts';
import { selectLines, totalOf } from './figures';
import { usualFigure, type AdviceRule, type Finding, type Scene } from './scene';
import { NAME_SLOT } from './words';

const FEWEST_MONTHS_COMPARED = 3;
const LEAST_CHANGE_CENTS = 2500;
const LEAST_CHANGE_SHARE = 0.15;
/** A price or a pay that has stood this long is no news. */
const NEWS_DAYS = 100;
const LEAST_RISE_SHARE = 0.015;

function categoryChange(scene: Scene, categoryId: CategoryId, sign: 1 | -1): Finding[] {
  const { ledger, usual, month, oneOffs, pointCents, say, dollars, during, points } = scene;
  const [spentCents, usualCents] = [
    monthTotals(ledger, month).byCategory[categoryId],
    usual.byCategory[categoryId],
  ];
  const cents = sign * (spentCents - usualCents);
  const least = Math.max(LEAST_CHANGE_CENTS, usualCents * LEAST_CHANGE_SHARE, pointCents);
  const apart = totalOf(
    oneOffs.filter((line) => line.categoryId === categoryId && countedMonth(line.transaction) === month),
  );
  const refunds = totalOf(
    selectLines(ledger, { period: month, categoryId }).filter(({ amountCents }) => amountCents < 0),
  );
  // One purchase is no habit, and a refund is no thrift.
  const isHabit = cents - Math.abs(sign > 0 ? apart : refunds) >= Math.max(least, cents / 2);
  const isComparable = usual.months.length >= FEWEST_MONTHS_COMPARED && usualCents > 0 && spentCents > 0;
  const typical = isHabit && isComparable && usualFigure(scene, categoryId);
  if (!typical) return [];

  const figure = scene.figure({ period: month, categoryId });
  const [name, gain] = [scene.category(categoryId), points(cents, month)];
  const comparison = say(
    `${dollars(figure)} ${during(month)}, against a usual ${dollars(typical)}.`,
    `${dollars(figure)} ${during(month)}, contre ${dollars(typical)} d’habitude.`,
  );
  const about = { metricRef: categoryId, figures: [figure, typical] };
  if (sign > 0) {
    const step = gain
      ? say(`A usual month would have added ${gain}.`, `Un mois habituel aurait ajouté ${gain}.`)
      : say('Plan the usual amount in Budget.', 'Inscrivez le montant habituel au budget.');
    const title = say(`${name} went above your usual`, `${name}\u00a0: plus que d’habitude`);
    return [{ ...about, isCut: true, effectCents: cents, title, body: `${comparison} ${step}` }];
  }
  const outcome = gain ? say(` That added ${gain}.`, ` Vous y avez gagné ${gain}.`) : '';
  const step = say('Move the difference to savings.', 'Épargnez la différence.');
  const title = say(`${name} came in below your usual`, `${name}\u00a0: moins que d’habitude`);
  return [{ ...about, effectCents: cents / 2, title, body: `${comparison}${outcome} ${step}` }];
}

export const categoryUp: AdviceRule = (scene) =>
  LEVERS.flatMap(({ categoryId }) => categoryChange(scene, categoryId, 1));
export const categoryDown: AdviceRule = (scene) =>
  LEVERS.flatMap(({ categoryId }) => categoryChange(scene, categoryId, -1));

interface Rise {
  /** The first row at the new amount. */
  row: Transaction;
  figures: [now: AdviceFigure, before: AdviceFigure];
  cents: Cents;
}

/** A fixed amount that has lately become a higher one, and stayed there for `fewest` rows. */
function riseIn(
  { today, figureOfRow }: Scene,
  all: readonly Transaction[],
  fewest: number,
): Rise | undefined {
  const rows = [...all].sort(newestFirst);
  const count = rows.findIndex(({ amountCents }) => amountCents !== rows[0]?.amountCents);
  const [row, before, earlier] = count >= fewest ? rows.slice(count - 1) : [];
  if (!row || !before || before.amountCents !== earlier?.amountCents) return undefined;
  const hasRisen = row.amountCents / before.amountCents >= 1 + LEAST_RISE_SHARE;
  const figures: Rise['figures'] = [figureOfRow(row), figureOfRow(before)];
  const cents = figures[0].cents - figures[1].cents;
  return hasRisen && cents > 0 && daysBetween(row.date, today) <= NEWS_DAYS
    ? { row, figures, cents }
    : undefined;
}

function riseFinding(
  { format, say, dollars }: Scene,
  { row, figures, cents }: Rise,
  title: string,
  step: string,
): Finding {
  const [[now, before], day] = [figures.map(dollars), format.day(row.date)];
  return {
    effectCents: cents,
    metricRef: partyOf(row),
    name: row.payee,
    figures,
    title,
    body: `${say(`It went from ${before} to ${now} on ${day}.`, `Le montant est passé de ${before} à ${now} le ${day}.`)} ${step}`,
  };
}

export const priceUp: AdviceRule = (scene) => {
  const { ledger, today, month, say } = scene;
  const period = periodOf(addMonths(month, -6), monthOf(today));
  return scene.habits.flatMap((lines) => {
    const [first] = lines;
    if (!first || !isOngoingCharge(scene, lines)) return [];
    const charges = selectLines(ledger, { period, place: 'spending', payeesOf: [first.transaction.id] });
    const rise = riseIn(
      scene,
      charges.map(({ transaction }) => transaction),
      1,
    );
    const title = say(`${NAME_SLOT} costs more now`, `${NAME_SLOT} coûte plus cher`);
    const step = say(
      'Ask for the old price, or compare offers.',
      'Demandez l’ancien prix ou comparez les offres.',
    );
    return rise ? riseFinding(scene, rise, title, step) : [];
  });
};

export const payUp: AdviceRule = (scene) => {
  const { ledger, today, say } = scene;
  return regularsAround(ledger, monthOf(today), { today }).flatMap(({ kind, rows }) => {
    // One larger pay may be overtime.
    const rise = kind === 'pay' && riseIn(scene, rows, 2);
    const title = say(`${NAME_SLOT} pays you more now`, `${NAME_SLOT} vous verse davantage`);
    const step = say(
      'Save the difference before you get used to it.',
      'Épargnez la différence avant de vous y habituer.',
    );
    return rise ? riseFinding(scene, rise, title, step) : [];
  });
};
