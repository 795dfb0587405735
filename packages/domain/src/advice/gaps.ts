// What we cannot see, and what to add so that we can.
import { addMonths, monthOf, type Day, type Month } from '../common/calendar';
import { capitalize } from '../common/format';
import type { Ledger } from '../ledger/ledger';
import { lacksDays, monthsSoFar, wholeMonths } from '../rate/months';
import { firstMonthOf, MONTHS_IN_YEAR } from '../rate/periods';
import { periodTotals } from '../rate/totals';
import { accountLabel } from '../records/accountLabel';
import type { AdviceFigure } from '../records/advice';
import type { Account } from '../records/banking';
import type { Reason } from '../records/transaction';
import type { CategoryId } from '../transactions/categories';
import type { AdviceRule, Finding, Finances } from './finances';
import { NAME_SLOT, wordsFor } from './words';

/** Below this share of spending, what comes in is interest or rewards, and the pay is elsewhere. */
const LEAST_INCOME_SHARE = 0.2;

const accountsLacking = (ledger: Ledger, month: Month, today: Day): Account[] =>
  ledger.all('account').filter((account) => lacksDays(account, month, today));

/** What to add when last month is not whole. Until one month is, there is nothing else to say. */
export function addLastMonth(ledger: Ledger, today: Day): Finding[] {
  const { say, monthName } = wordsFor(ledger, today);
  const month = addMonths(monthOf(today), -1);
  const whole = wholeMonths(ledger, { today });
  const [account, ...others] = accountsLacking(ledger, month, today);
  const hasRows = monthsSoFar(ledger, { today }).length > 0;
  if (!hasRows || (!account && whole.length > 0)) return [];
  const name = monthName(month);
  const count = others.length + 1;
  const who = count === 1 ? NAME_SLOT : say(`${count} accounts`, `${count} comptes`);
  const gap = account
    ? say(`Days are missing for ${who}.`, `Il manque des jours pour ${who}.`)
    : say('It has no transactions.', 'Ce mois n’a aucune transaction.');
  const outcome =
    whole.length > 0
      ? say(
          'Add that month’s statements to see how it went.',
          'Ajoutez les relevés de ce mois-là pour en faire le bilan.',
        )
      : say(
          'Advice starts once your statements hold a whole month.',
          'Ajoutez des relevés\u00a0: il faut un mois complet pour vous conseiller.',
        );
  return [
    {
      isPressing: true,
      effectCents: Infinity,
      metricRef: month,
      name: account && accountLabel(account),
      figures: [],
      title: say(`${name} is not complete`, `${capitalize(name)} est incomplet`),
      body: `${gap} ${outcome}`,
    },
  ];
}

export function lacksPay({ ledger, span }: Finances): boolean {
  const { incomeCents, spendingCents } = periodTotals(ledger, span);
  return (
    incomeCents < spendingCents * LEAST_INCOME_SHARE &&
    !ledger.all('account').some(({ type, includeInRate }) => includeInRate && type === 'checking')
  );
}

const addPayAccount: AdviceRule = (finances) => {
  const { span, say, dollars, during } = finances;
  if (!lacksPay(finances)) return [];
  const figure = finances.figure({ period: span, place: 'spending' });
  return [
    {
      isPressing: true,
      effectCents: Infinity,
      figures: [figure],
      title: say('Add the account where your pay arrives', 'Ajoutez le compte où arrive votre paie'),
      body: say(
        `You spent ${dollars(figure)} ${during(span)}. Without your income, we cannot tell what you kept.`,
        `Vous avez dépensé ${dollars(figure)} ${during(span)}. Sans vos revenus, impossible de savoir ce que vous gardez.`,
      ),
    },
  ];
};

const addEarlierMonths: AdviceRule = (finances) => {
  const { ledger, today, span, monthCount, pointCents, say, monthName } = finances;
  const month = addMonths(firstMonthOf(span), -1);
  const [account, ...others] = accountsLacking(ledger, month, today);
  if (!account || monthCount >= MONTHS_IN_YEAR) return [];
  const who = others.length === 0 ? NAME_SLOT : say('your accounts', 'vos comptes');
  return [
    {
      effectCents: pointCents,
      metricRef: 'earlier',
      name: accountLabel(account),
      figures: [],
      title: say('Add older statements', 'Ajoutez des relevés plus anciens'),
      body: say(
        `Go back before ${monthName(firstMonthOf(span))} for ${who}. A whole year shows the bills that come only once.`,
        `Remontez avant ${monthName(firstMonthOf(span))} pour ${who}. Une année entière révèle les factures qui ne viennent qu’une fois.`,
      ),
    },
  ];
};

export const addData: AdviceRule = (finances) => [...addPayAccount(finances), ...addEarlierMonths(finances)];

/** Seeing where money goes saves only a part of it. */
const SHARE_SAVED = 0.25;

export const unseen: AdviceRule = (finances) => {
  const { span, monthCount, pointCents, say, dollars, during } = finances;
  const spentOn = (reason: Reason, categoryId?: CategoryId): AdviceFigure =>
    finances.figure({ period: span, place: 'spending', reasons: [reason], categoryId });
  const [card, cash, other] = [spentOn('unlinked_card'), spentOn('cash'), spentOn('default', 'other')];
  const when = during(span);
  return [
    {
      metricRef: 'card',
      figure: card,
      title: say('Add the card that we cannot see', 'Ajoutez la carte qui nous manque'),
      body: say(
        `You paid it ${dollars(card)} ${when}. Its statements would show where that went.`,
        `Vous y avez versé ${dollars(card)} ${when}. Ses relevés montreraient où va cet argent.`,
      ),
    },
    {
      metricRef: 'cash',
      figure: cash,
      title: say('Follow your cash for a week', 'Suivez votre argent comptant'),
      body: say(
        `You withdrew ${dollars(cash)} ${when}. No statement shows what it buys, so note it down.`,
        `Vous avez retiré ${dollars(cash)} ${when}. Aucun relevé ne dit où va cet argent\u00a0: notez-le une semaine.`,
      ),
    },
    {
      metricRef: 'other',
      figure: other,
      title: say('Sort what we could not place', 'Classez ce qui nous échappe'),
      body: say(
        `It came to ${dollars(other)} ${when}. Give the largest payees a category, to see where it went.`,
        `Cela fait ${dollars(other)} ${when}. Donnez une catégorie aux plus gros montants pour y voir clair.`,
      ),
    },
  ]
    .filter(({ figure }) => figure.cents > pointCents * monthCount)
    .map(({ figure, ...words }) => ({
      ...words,
      figures: [figure],
      effectCents: (figure.cents / monthCount) * SHARE_SAVED,
    }));
};
