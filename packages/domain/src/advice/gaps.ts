// What we cannot see, and what to add so that we can.
import { addMonths, monthOf, type Day, type Month } from '../common/calendar';
import { capitalize } from '../common/format';
import type { Ledger } from '../ledger/ledger';
import { missingDaysIn, monthsSoFar, wholeMonths } from '../rate/months';
import { firstMonthOf, MONTHS_IN_YEAR } from '../rate/periods';
import { periodTotals } from '../rate/totals';
import { accountLabel } from '../records/accountLabel';
import type { Selection } from '../records/advice';
import type { Account } from '../records/banking';
import type { AdviceRule, Finding, Scene } from './scene';
import { NAME_SLOT, wordsFor } from './words';

/** Below this share of spending, what comes in is interest or rewards, and the pay is elsewhere. */
const LEAST_INCOME_SHARE = 0.2;

const accountsLacking = (ledger: Ledger, month: Month, today: Day): Account[] =>
  ledger.all('account').filter((account) => missingDaysIn(account, month, today).length > 0);

/** What to add when last month is not whole. It needs no scene, since it is all there is to say without one. */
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
          'Ajoutez les relevés de ce mois pour en faire le bilan.',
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

export function lacksPay({ ledger, span }: Scene): boolean {
  const { incomeCents, spendingCents } = periodTotals(ledger, span);
  return (
    incomeCents < spendingCents * LEAST_INCOME_SHARE &&
    !ledger.all('account').some(({ type, includeInRate }) => includeInRate && type === 'checking')
  );
}

const addPayAccount: AdviceRule = (scene) => {
  const { span, say, dollars, during } = scene;
  if (!lacksPay(scene)) return [];
  const figure = scene.figure({ period: span, place: 'spending' });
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

const addEarlierMonths: AdviceRule = (scene) => {
  const { ledger, today, span, monthCount, pointCents, say, monthName } = scene;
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

export const addData: AdviceRule = (scene) => [...addPayAccount(scene), ...addEarlierMonths(scene)];

/** Seeing where money goes saves only a part of it. */
const SHARE_SAVED = 0.25;

export const unseen: AdviceRule = (scene) => {
  const { span, monthCount, pointCents, say, dollars, during } = scene;
  const blindSpots: {
    metricRef: string;
    rows: Partial<Selection>;
    title: string;
    body: (cost: string) => string;
  }[] = [
    {
      metricRef: 'card',
      rows: { reasons: ['unlinked_card'] },
      title: say('Add the card that we cannot see', 'Ajoutez la carte qui nous manque'),
      body: (cost) =>
        say(
          `You paid it ${cost}. Its statements would show where that went.`,
          `Vous y avez versé ${cost}. Ses relevés montreraient où va cet argent.`,
        ),
    },
    {
      metricRef: 'cash',
      rows: { reasons: ['cash'] },
      title: say('Follow your cash for a week', 'Suivez votre argent comptant'),
      body: (cost) =>
        say(
          `You withdrew ${cost}. No statement shows what it buys, so note it down.`,
          `Vous avez retiré ${cost}. Aucun relevé ne dit où va cet argent\u00a0: notez-le une semaine.`,
        ),
    },
    {
      metricRef: 'other',
      rows: { reasons: ['default'], categoryId: 'other' },
      title: say('Sort what we could not place', 'Classez ce qui nous échappe'),
      body: (cost) =>
        say(
          `It came to ${cost}. Give the largest payees a category, and advice can speak of them.`,
          `Cela fait ${cost}. Donnez une catégorie aux plus gros montants pour obtenir des conseils à leur sujet.`,
        ),
    },
  ];
  return blindSpots.flatMap(({ metricRef, rows, title, body }) => {
    const figure = scene.figure({ ...rows, period: span, place: 'spending' });
    if (figure.cents <= pointCents * monthCount) return [];
    const effectCents = (figure.cents / monthCount) * SHARE_SAVED;
    return {
      effectCents,
      metricRef,
      figures: [figure],
      title,
      body: body(`${dollars(figure)} ${during(span)}`),
    };
  });
};
