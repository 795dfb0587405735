// What is taken without a decision each time: subscriptions, bills and fees.
import { daysBetween, lastDayOf, monthOf } from '../common/calendar';
import { capitalize } from '../common/format';
import { centsOf, totalOf, type CountedLine } from '../rate/lines';
import { partyOf } from '../rate/movements';
import { firstMonthOf, periodOf } from '../rate/periods';
import type { AdviceFigure } from '../records/advice';
import { isOngoing } from '../recurring/schedule';
import type { CategoryId } from '../transactions/categories';
import { idsOf, selectLines } from './selection';
import { byParty, habitsIn, largest, type AdviceRule, type Finances } from './finances';
import { NAME_SLOT } from './words';

const OPTIONAL: readonly CategoryId[] = ['leisure', 'shopping', 'dining', 'coffee'];
/** More than a weekly charge's: the payee also has ordinary orders. */
const MOST_CHARGES_A_MONTH = { weekly: 5, monthly: 2, yearly: 0.2 };
const LEAST_FEES_CENTS = 1000;
const REFUND_WITHIN_DAYS = 62;
/** Fees that stopped this long before the span's end need no advice. */
const RECENT_FEE_DAYS = 92;

/** Among some of the span's lines, those of each payee that is a subscription which still runs, and little else. */
export function ongoingCharges(
  { ledger, today, monthCount }: Finances,
  among: readonly CountedLine[],
): CountedLine[][] {
  const charges = ledger
    .all('recurringCharge')
    .filter((one) => one.status !== 'ignored' && isOngoing(one, today));
  const most = new Map(
    charges.map((one) => [one.payeeKey, Math.ceil(monthCount * MOST_CHARGES_A_MONTH[one.cadence])]),
  );
  const mostOf = ({ transaction }: CountedLine): number => most.get(partyOf(transaction)) ?? 0;
  return byParty(among.filter(mostOf)).filter((lines) => lines.every((line) => lines.length <= mostOf(line)));
}

/** "$1,488 in 2026, or 1.1 points" */
function costOf({ span, say, dollars, during, points }: Finances, figure: AdviceFigure): string {
  const value = points(figure.cents, span);
  return `${dollars(figure)} ${during(span)}${value ? say(`, or ${value}`, `, soit ${value}`) : ''}`;
}

export const subscriptions: AdviceRule = (finances) => {
  const { span, monthCount, say } = finances;
  const charges = ongoingCharges(
    finances,
    OPTIONAL.flatMap((id) => habitsIn(finances, id)),
  );
  const first = charges[0]?.[0];
  if (!first) return [];
  const figure = finances.figure({ period: span, place: 'spending', ids: idsOf(charges.flat()) });
  const cost = costOf(finances, figure);
  const { length } = charges;
  const words =
    length === 1
      ? {
          name: first.transaction.payee,
          title: say(`Still using ${NAME_SLOT}?`, `${NAME_SLOT} vous sert encore?`),
          body: say(
            `It cost ${cost}. Cancel it if you would not sign up today.`,
            `Cela a coûté ${cost}. Annulez si vous ne vous abonneriez plus aujourd’hui.`,
          ),
        }
      : {
          title: say(`Review ${length} subscriptions`, `Revoyez ${length} abonnements`),
          body: say(
            `They cost ${cost}. Cancel any that you would not sign up for today.`,
            `Ils ont coûté ${cost}. Annulez ceux que vous ne reprendriez pas aujourd’hui.`,
          ),
        };
  return [{ ...words, isCut: true, effectCents: figure.cents / monthCount, figures: [figure] }];
};

/** What asking for a better price can be expected to bring. */
const DISCOUNT = 0.2;

export const bills: AdviceRule = (finances) => {
  const { span, monthCount, spent, say, dollars } = finances;
  const billed = spent.filter(
    ({ categoryId, transaction }) => categoryId === 'bills' && transaction.guess.reason !== 'fee',
  );
  const [top] = largest(byParty(billed), totalOf) ?? [];
  if (!top?.transaction.payeeKey) return [];
  const { id, payee } = top.transaction;
  const all = finances.figure({ period: span, categoryId: 'bills' });
  const dearest = finances.figure({ period: span, categoryId: 'bills', payeesOf: [id] }, payee);
  if (dearest.cents <= 0 || dearest.cents > all.cents) return [];
  const cost = costOf(finances, all);
  return [
    {
      isCut: true,
      effectCents: (all.cents * DISCOUNT) / monthCount,
      metricRef: 'bills',
      name: payee,
      figures: [all, dearest],
      title: say('Look for a cheaper plan on your bills', 'Cherchez un meilleur tarif'),
      body: say(
        `Bills came to ${cost}. Start with the largest: ${NAME_SLOT}, at ${dollars(dearest)}.`,
        `Factures\u00a0: ${cost}. Commencez par la plus lourde\u00a0: ${NAME_SLOT}, ${dollars(dearest)}.`,
      ),
    },
  ];
};

/** A refund names the fee's payee, or gives back its very amount. It may come after the span. */
function givesBack({ transaction: refund }: CountedLine, { transaction: fee }: CountedLine): boolean {
  const isSameAmount =
    refund.amountCents === -fee.amountCents && refund.guess.categoryId === fee.guess.categoryId;
  const isAlike = refund.accountId === fee.accountId && (isSameAmount || partyOf(refund) === partyOf(fee));
  return isAlike && refund.date >= fee.date && daysBetween(fee.date, refund.date) <= REFUND_WITHIN_DAYS;
}

export const fees: AdviceRule = (finances) => {
  const { ledger, today, month, span, monthCount, spent, say, dollars, during } = finances;
  const charged = spent.filter((line) => line.transaction.guess.reason === 'fee' && centsOf(line) > 0);
  if (!charged.some(({ transaction }) => daysBetween(transaction.date, lastDayOf(month)) <= RECENT_FEE_DAYS))
    return [];
  const period = periodOf(firstMonthOf(span), monthOf(today));
  const refunds = selectLines(ledger, { period, place: 'spending' }).filter(
    (line) => centsOf(line) < 0 && charged.some((fee) => givesBack(line, fee)),
  );
  const figure = finances.figure(
    { period, place: 'spending', ids: idsOf([...charged, ...refunds]) },
    capitalize(during(span)),
  );
  if (figure.cents < LEAST_FEES_CENTS) return [];
  const net = refunds.length > 0 ? say(', after refunds', ', après remboursements') : '';
  return [
    {
      effectCents: figure.cents / monthCount,
      figures: [figure],
      title: say('Stop paying fees and interest', 'Évitez les frais et intérêts'),
      body: say(
        `They cost you ${dollars(figure)} ${during(span)}${net}. Ask your bank to waive them, or for a plan without them.`,
        `Ils vous ont coûté ${dollars(figure)} ${during(span)}${net}. Demandez une exemption ou un forfait sans frais.`,
      ),
    },
  ];
};
