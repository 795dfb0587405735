// What is coming, and can be planned for.
import { addMonths, dayInMonth, dayOfMonth, daysBetween, monthOf, type Day } from '../common/calendar';
import { groupBy } from '../common/grouping';
import { centsOf, type CountedLine } from '../rate/lines';
import { partyOf } from '../rate/movements';
import { MONTHS_IN_YEAR, periodOf } from '../rate/periods';
import { expectedDays, regularsAround, surplusIn } from '../rate/regular';
import { STALE_AFTER_DAYS } from '../rate/standing';
import { isAlike } from '../rate/usual';
import { idsOf, selectLines } from './selection';
import {
  byParty,
  monthCountOf,
  partiesWithLarge,
  type AdviceRule,
  type Finding,
  type Finances,
} from './finances';
import { NAME_SLOT } from './words';

/** A payee that is paid more often than quarterly is part of a usual month. */
const MOST_MONTHS_A_YEAR = 4;
const SAME_SEASON_DAYS = 31;
const SOON_DAYS = 45;
const WINDFALL_DAYS = 120;
const DAYS_IN_MONTH = 365 / MONTHS_IN_YEAR;
const FEWEST_MONTHS_OF_ONE_OFFS = 6;

const aYearOn = (day: Day): Day => dayInMonth(addMonths(monthOf(day), MONTHS_IN_YEAR), dayOfMonth(day));
const dayOf = ({ transaction }: CountedLine): Day => transaction.date;

const isYearAfter = (early: CountedLine, late: CountedLine): boolean =>
  Math.abs(daysBetween(aYearOn(dayOf(early)), dayOf(late))) <= SAME_SEASON_DAYS;

/** Whether a payment is likely to come again in a year, given the payee's others of a like size. */
function mayReturn({ today, usual }: Finances, line: CountedLine, others: readonly CountedLine[]): boolean {
  const day = dayOf(line);
  const isSettled = others.some((other) => centsOf(other) < 0 || isYearAfter(line, other));
  // It takes whole months around it, without its like, to tell it from a monthly bill.
  const around = [-2, -1, 1, 2].filter((step) => usual.months.includes(addMonths(monthOf(day), step)));
  const isMonthly = others.some((other) => Math.abs(daysBetween(day, dayOf(other))) < SOON_DAYS);
  const isTax = line.transaction.guess.reason === 'income_tax';
  if (isSettled || isMonthly) return false;
  const isQuarterly = others.length + 1 >= MOST_MONTHS_A_YEAR;
  if (isTax || isQuarterly || others.some((other) => isYearAfter(other, line))) return true;
  // Seen once, a property tax looks like a repair, so it gets a reminder and no savings plan.
  const isSoon = daysBetween(today, aYearOn(day)) <= SOON_DAYS;
  return around.length >= 2 && (line.categoryId === 'bills' || (line.categoryId === 'housing' && isSoon));
}

/** Among one payee's lines, the large payment whose anniversary comes next. */
function nextToReturn(finances: Finances, lines: readonly CountedLine[]): CountedLine | undefined {
  const paid = lines.filter((line) => centsOf(line) > 0 && aYearOn(dayOf(line)) >= finances.today);
  const monthCount = monthCountOf(paid);
  if (monthCount > MOST_MONTHS_A_YEAR || paid.length > monthCount * 2) return undefined;
  const likeOf = (line: CountedLine): CountedLine[] =>
    lines.filter((other) => other !== line && isAlike(centsOf(line), Math.abs(centsOf(other))));
  return paid
    .sort((a, b) => dayOf(a).localeCompare(dayOf(b)))
    .find((line) => centsOf(line) >= finances.largeCents && mayReturn(finances, line, likeOf(line)));
}

function billFinding(finances: Finances, { transaction }: CountedLine): Finding {
  const { today, format, say, dollars } = finances;
  const [last, due] = [finances.figureOfRow(transaction), aYearOn(transaction.date)];
  const days = daysBetween(today, due);
  const months = Math.max(1, Math.round(days / DAYS_IN_MONTH));
  const paid = say(
    `You paid ${dollars(last)} on ${last.label}.`,
    `Vous avez payé ${dollars(last)} le ${last.label}.`,
  );
  const about = {
    effectCents: last.cents / months,
    metricRef: partyOf(transaction),
    name: transaction.payee,
  };
  if (days <= SOON_DAYS) {
    return {
      ...about,
      isPressing: true,
      figures: [last],
      title: say(`${NAME_SLOT} may be due soon`, `${NAME_SLOT}\u00a0: échéance en vue`),
      body: `${paid} ${say(`If it comes again, have it ready by ${format.day(due, 'dayYear')}.`, `Si cela revient, ayez la somme d’ici le ${format.day(due, 'dayYear')}.`)}`,
    };
  }
  const part = finances.figure(
    last.rows,
    say(`Each month, for ${months} months`, `Chaque mois, pendant ${months} mois`),
    months,
  );
  const month = format.month(monthOf(due));
  return {
    ...about,
    figures: [last, part],
    title: say(`Set money aside for ${NAME_SLOT}`, `${NAME_SLOT}\u00a0: prévoyez le coup`),
    body: `${paid} ${say(`If it comes again in ${month}, saving ${dollars(part)} a month covers it.`, `Si cela revient en ${month}, ${dollars(part)} par mois d’ici là suffisent.`)}`,
  };
}

/** Two anniversaries and their slack. */
const MONTHS_OF_BILLS = 2 * MONTHS_IN_YEAR + 1;

function returningPayments(finances: Finances): CountedLine[] {
  const { ledger, today, largeCents } = finances;
  const period = periodOf(addMonths(monthOf(today), -MONTHS_OF_BILLS), monthOf(today));
  return partiesWithLarge(selectLines(ledger, { period }), largeCents)
    .filter(([line]) => line?.transaction.payeeKey)
    .flatMap((lines) => nextToReturn(finances, lines) ?? []);
}

export const billAhead: AdviceRule = (finances) =>
  returningPayments(finances).map((line) => billFinding(finances, line));

export const extraPay: AdviceRule = (finances) => {
  const { ledger, today, format, say, dollars, monthName } = finances;
  const extras = regularsAround(ledger, monthOf(today), { today }).flatMap((regular) => {
    const dataUpTo = ledger.get('account', regular.accountId)?.coverage.at(-1)?.to;
    const latest = regular.rows.at(-1);
    const isFresh = dataUpTo !== undefined && daysBetween(dataUpTo, today) <= STALE_AFTER_DAYS;
    if (regular.kind !== 'pay' || !regular.cadence.everyDays || !latest || !isFresh) return [];
    return [monthOf(today), addMonths(monthOf(today), 1)].flatMap((month) => {
      const expected = expectedDays(regular, month, dataUpTo);
      const day = expected.at(-1);
      if (!day || day < today || surplusIn(regular, month) + expected.length < 1) return [];
      return { day, latest };
    });
  });
  // Two earners who are paid on the same day get one card.
  return [...groupBy(extras, ({ day }) => day)].map(([day, own]) => {
    const period = periodOf(addMonths(monthOf(today), -2), addMonths(monthOf(today), 1));
    const ids = own.map(({ latest }) => latest.id);
    const pay = finances.figure({ period, ids, isMoneyIn: true }, say('Last pay', 'Dernière paie'));
    const month = monthName(monthOf(day));
    return {
      effectCents: pay.cents,
      metricRef: day,
      figures: [pay],
      title: say(`${month} has an extra payday`, `Une paie de plus en ${month}`),
      body: say(
        `Monthly bills stay the same, so plan to save the pay of ${format.day(day)}. Last time it came to ${dollars(pay)}.`,
        `Vos factures ne changent pas\u00a0: épargnez la paie du ${format.day(day)}. La dernière était de ${dollars(pay)}.`,
      ),
    };
  });
};

/** Such as a tax refund. It is told early enough to decide before the money is there. */
export const windfall: AdviceRule = (finances) => {
  const { ledger, today, largeCents, format, say, dollars } = finances;
  const period = periodOf(addMonths(monthOf(today), -MONTHS_IN_YEAR), monthOf(today));
  const received = selectLines(ledger, { period, place: 'income', reasons: ['benefit'] });
  return byParty(received.filter((line) => -centsOf(line) >= largeCents)).flatMap(([line, ...others]) => {
    const days = line ? daysBetween(today, aYearOn(dayOf(line))) : -1;
    if (!line || others.length > 0 || days < 0 || days > WINDFALL_DAYS) return [];
    const figure = finances.figureOfRow(line.transaction);
    const month = format.month(monthOf(dayOf(line)));
    return {
      effectCents: figure.cents / MONTHS_IN_YEAR,
      metricRef: partyOf(line.transaction),
      name: line.transaction.payee,
      figures: [figure],
      title: say(`Make a plan for ${month}’s money`, `Une rentrée d’argent en ${month}?`),
      body: say(
        `${NAME_SLOT} paid you ${dollars(figure)} on ${figure.label}. In case it does again, decide now how much you will save.`,
        `${NAME_SLOT} vous a versé ${dollars(figure)} le ${figure.label}. Si cela revient, décidez dès maintenant de la part à épargner.`,
      ),
    };
  });
};

export const oneOffs: AdviceRule = (finances) => {
  const { span, monthCount, usual, say, dollars, during } = finances;
  const planned = returningPayments(finances).map(({ transaction }) => partyOf(transaction));
  // A yearly bill has its own card, a car is not next year's need, and what was refunded cost nothing.
  const lines = byParty(finances.oneOffs.filter(({ transaction }) => !planned.includes(partyOf(transaction))))
    .filter((ofParty) => ofParty.every((line) => centsOf(line) > 0 && centsOf(line) < usual.incomeCents))
    .flat();
  if (monthCount < FEWEST_MONTHS_OF_ONE_OFFS || lines.length < 2) return [];
  const all = finances.figure({ period: span, place: 'spending', ids: idsOf(lines) });
  const part = finances.figure(all.rows, say('Each month', 'Chaque mois'), monthCount);
  const count = new Set(all.rows.ids).size;
  return [
    {
      effectCents: part.cents / 2,
      figures: [all, part],
      title: say('Keep a fund for large purchases', 'Prévoyez les gros achats'),
      body: say(
        `${count} of them came to ${dollars(all)} ${during(span)}. Setting aside ${dollars(part)} a month would have covered those.`,
        `${count} d’entre eux ont totalisé ${dollars(all)} ${during(span)}. Réserver ${dollars(part)} par mois les aurait couvertes.`,
      ),
    },
  ];
};
