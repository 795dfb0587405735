import { formatterFor, type Formatter } from '../common/format';
import { localized, type Localized } from '../common/locale';
import type { Cents } from '../common/money';
import type { Cadence, RecurringCharge } from '../records/alerts';
import type { Transaction } from '../records/transaction';
import type { Notice, Profile } from '../records/user';

export interface AlertText {
  title: Localized;
  body: Localized;
  about?: Notice['about'];
  lastDay?: Notice['lastDay'];
}

/** More than this at once become one message. */
const MOST_SEPARATE = 3;

const EVERY: Readonly<Record<Cadence, Localized>> = {
  weekly: localized('a week', 'par semaine'),
  monthly: localized('a month', 'par mois'),
  yearly: localized('a year', 'par année'),
};

type Sentence = (format: Formatter) => string;

function sentence({ homeCurrency }: Profile, english: Sentence, french: Sentence): Localized {
  return localized(english(formatterFor('en', homeCurrency)), french(formatterFor('fr-CA', homeCurrency)));
}

/** One message for each item, or a single one when that would be a flood. */
function withoutFlood(profile: Profile, texts: AlertText[], title: Localized): AlertText[] {
  if (texts.length <= MOST_SEPARATE) return texts;
  const shown = texts.slice(0, MOST_SEPARATE);
  const more = texts.length - shown.length;
  const body = sentence(
    profile,
    () => [...shown.map((text) => text.body.en), `And ${more} more.`].join('\n'),
    () => [...shown.map((text) => text.body['fr-CA']), `Et ${more} de plus.`].join('\n'),
  );
  return [{ title, body }];
}

export function amountAlerts(
  profile: Profile,
  rows: readonly Transaction[],
  thresholdCents: Cents,
): AlertText[] {
  const titled = (english: string, french: string): Localized =>
    sentence(
      profile,
      (format) => `${english} over ${format.money(thresholdCents)}`,
      (format) => `${french} de plus de ${format.money(thresholdCents)}`,
    );
  const texts = rows.map(({ id, payee, amountCents, currency, date }): AlertText => {
    const amount: Sentence = (format) => format.money(Math.abs(amountCents), { currency });
    const isOut = amountCents > 0;
    return {
      title: titled('A transaction', 'Une transaction'),
      body: sentence(
        profile,
        (format) => `${payee}: ${amount(format)} ${isOut ? 'went out' : 'came in'} on ${format.day(date)}.`,
        (format) =>
          `${payee}\u00a0: ${isOut ? 'sortie' : 'entrée'} de ${amount(format)} le ${format.day(date)}.`,
      ),
      about: { kind: 'transaction', id },
    };
  });
  return withoutFlood(profile, texts, titled(`${rows.length} transactions`, `${rows.length} transactions`));
}

export function subscriptionAlerts(profile: Profile, charges: readonly RecurringCharge[]): AlertText[] {
  const texts = charges.map(({ id, payee, averageCents, currency, cadence }): AlertText => ({
    title: localized('A new subscription', 'Un nouvel abonnement'),
    body: sentence(
      profile,
      (format) => `${payee}: about ${format.money(averageCents, { currency })} ${EVERY[cadence].en}.`,
      (format) =>
        `${payee}\u00a0: environ ${format.money(averageCents, { currency })} ${EVERY[cadence]['fr-CA']}.`,
    ),
    about: { kind: 'recurringCharge', id },
  }));
  const { length } = charges;
  return withoutFlood(
    profile,
    texts,
    localized(`${length} new subscriptions`, `${length} nouveaux abonnements`),
  );
}

export function reminderAlert(profile: Profile, charge: RecurringCharge): AlertText {
  const { id, payee, averageCents, currency, nextExpected } = charge;
  const amount: Sentence = (format) => format.money(averageCents, { currency });
  return {
    title: localized('A charge is coming', 'Un prélèvement approche'),
    body: sentence(
      profile,
      (format) => `${payee}: about ${amount(format)} is expected on ${format.day(nextExpected)}.`,
      (format) => `${payee}\u00a0: environ ${amount(format)} prévus le ${format.day(nextExpected)}.`,
    ),
    lastDay: nextExpected,
    about: { kind: 'recurringCharge', id },
  };
}
