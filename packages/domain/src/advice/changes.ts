// What is different from usual: a category in the latest whole month, a price, a pay.
import { addMonths, daysBetween, monthOf } from '../common/calendar';
import { newestFirst } from '../ledger/ledger';
import { totalOf } from '../rate/lines';
import { partyOf } from '../rate/movements';
import { periodOf } from '../rate/periods';
import { regularsAround } from '../rate/regular';
import { keptOf, monthTotals } from '../rate/totals';
import { isAlike } from '../rate/usual';
import { countedMonth, type Transaction } from '../records/transaction';
import type { CategoryId } from '../transactions/categories';
import { ongoingCharges } from './charges';
import { FLEXIBLE } from './cuts';
import { idsOf, selectLines } from './selection';
import { byParty, usualFigure, type AdviceRule, type Finding, type Finances } from './finances';
import { NAME_SLOT } from './words';

const FEWEST_MONTHS_COMPARED = 3;
const LEAST_CHANGE_CENTS = 2500;
const LEAST_CHANGE_SHARE = 0.15;
/** A price or a pay that has stood this long is no news. */
const NEWS_DAYS = 100;
const LEAST_RISE_SHARE = 0.015;

function categoryChange(finances: Finances, categoryId: CategoryId, sign: 1 | -1): Finding[] {
  const { ledger, usual, month, oneOffs, pointCents, say, dollars, during, points } = finances;
  const totals = monthTotals(ledger, month);
  const [spentCents, usualCents] = [totals.byCategory[categoryId], usual.byCategory[categoryId]];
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
  const typical = isHabit && isComparable && usualFigure(finances, categoryId);
  if (!typical) return [];

  const figure = finances.figure({ period: month, categoryId });
  const [name, gain] = [finances.category(categoryId), points(cents, month)];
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
  // A month that kept less than the difference has none to move.
  if (keptOf(totals) < cents) return [];
  const outcome = gain ? say(` That added ${gain}.`, ` Vous y avez gagné ${gain}.`) : '';
  const step = say('Move the difference to savings.', 'Épargnez la différence.');
  const title = say(`${name} came in below your usual`, `${name}\u00a0: moins que d’habitude`);
  return [{ ...about, effectCents: cents / 2, title, body: `${comparison}${outcome} ${step}` }];
}

export const categoryUp: AdviceRule = (finances) => FLEXIBLE.flatMap((id) => categoryChange(finances, id, 1));
export const categoryDown: AdviceRule = (finances) =>
  FLEXIBLE.flatMap((id) => categoryChange(finances, id, -1));

/** Tells of a fixed amount that has lately become a higher one. The rows come newest first. */
function riseIn(finances: Finances, rows: readonly Transaction[], title: string, step: string): Finding[] {
  const { today, format, say, dollars, figureOfRow } = finances;
  const count = rows.findIndex(({ amountCents }) => amountCents !== rows[0]?.amountCents);
  const [row, before, earlier] = rows.slice(count - 1);
  if (!row || !before || before.amountCents !== earlier?.amountCents) return [];
  const [now, was] = [figureOfRow(row), figureOfRow(before)];
  const hasRisen = row.amountCents / before.amountCents >= 1 + LEAST_RISE_SHARE && now.cents > was.cents;
  // Over twice the old amount, it is another purchase and no new price.
  if (!hasRisen || !isAlike(was.cents, now.cents) || daysBetween(row.date, today) > NEWS_DAYS) return [];
  const rise = say(
    `It went from ${dollars(was)} to ${dollars(now)} on ${format.day(row.date)}.`,
    `Le montant est passé de ${dollars(was)} à ${dollars(now)} le ${format.day(row.date)}.`,
  );
  const about = { metricRef: partyOf(row), name: row.payee, effectCents: now.cents - was.cents };
  return [{ ...about, figures: [now, was], title, body: `${rise} ${step}` }];
}

export const priceUp: AdviceRule = (finances) => {
  const { ledger, today, month, spent, say } = finances;
  const period = periodOf(addMonths(month, -6), monthOf(today));
  const payeesOf = idsOf(ongoingCharges(finances, spent).flat());
  const title = say(`${NAME_SLOT} costs more now`, `${NAME_SLOT} coûte plus cher`);
  const step = say('Ask for the old price, or compare offers.', 'Demandez l’ancien prix ou magasinez.');
  return byParty(selectLines(ledger, { period, place: 'spending', payeesOf })).flatMap((lines) =>
    riseIn(finances, lines.map(({ transaction }) => transaction).sort(newestFirst), title, step),
  );
};

export const payUp: AdviceRule = (finances) => {
  const { ledger, today, say } = finances;
  const title = say(`${NAME_SLOT} pays you more now`, `${NAME_SLOT} vous verse davantage`);
  const step = say('Save the raise before you get used to it.', 'Épargnez la hausse avant de vous y faire.');
  // One larger pay may be overtime, so it takes two.
  return regularsAround(ledger, monthOf(today), { today })
    .filter(({ kind, rows }) => kind === 'pay' && rows.at(-1)?.amountCents === rows.at(-2)?.amountCents)
    .flatMap(({ rows }) => riseIn(finances, [...rows].reverse(), title, step));
};
