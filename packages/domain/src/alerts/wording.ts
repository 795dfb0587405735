import { formatterFor, type Formatter } from '../common/format';
import { localized, type Localized } from '../common/locale';
import type { Cadence, RecurringCharge } from '../records/alerts';
import type { Transaction } from '../records/transaction';
import type { Notice, Profile } from '../records/user';
import type { Threshold } from './rules';

export interface AlertText {
  title: Localized;
  body: Localized;
  about?: Notice['about'];
  lastDay?: Notice['lastDay'];
}

const MOST_NAMED = 3;
/** The ids of more would make a notice slow to sync. */
const MOST_LISTED = 1000;

const EVERY: Readonly<Record<Cadence, Localized>> = {
  weekly: localized('a week', 'par semaine'),
  monthly: localized('a month', 'par mois'),
  yearly: localized('a year', 'par année'),
};

type Sentence = (format: Formatter) => string;

function sentence({ homeCurrency }: Profile, english: Sentence, french: Sentence): Localized {
  return localized(english(formatterFor('en', homeCurrency)), french(formatterFor('fr-CA', homeCurrency)));
}

/** However many records are told of at once, they make one message, which names the first few. */
function messageOn<Item extends { id: string }>(
  kind: NonNullable<Notice['about']>['kind'],
  items: readonly Item[],
  lineOf: (item: Item) => Localized,
): Pick<AlertText, 'body' | 'about'> {
  const lines = items.slice(0, MOST_NAMED).map(lineOf);
  const more = items.length - lines.length;
  if (more > 0) lines.push(localized(`And ${more} more.`, `Et ${more} de plus.`));
  const [id = '', ...otherIds] = items.slice(0, MOST_LISTED).map((item) => item.id);
  return {
    body: localized(lines.map(({ en }) => en).join('\n'), lines.map((line) => line['fr-CA']).join('\n')),
    about: { kind, id, ...(otherIds.length > 0 && { otherIds }) },
  };
}

export function amountAlert(profile: Profile, rows: readonly Transaction[], threshold: Threshold): AlertText {
  const limit: Sentence = (format) => format.money(threshold.cents, { currency: threshold.currency });
  const many: Sentence = (format) => `${format.number(rows.length)} transactions`;
  const title = sentence(
    profile,
    (format) => `${rows.length > 1 ? many(format) : 'A transaction'} over ${limit(format)}`,
    (format) => `${rows.length > 1 ? many(format) : 'Une transaction'} de plus de ${limit(format)}`,
  );
  function lineOf({ payee, amountCents, currency, date }: Transaction): Localized {
    const amount: Sentence = (format) => format.money(Math.abs(amountCents), { currency });
    const isOut = amountCents > 0;
    return sentence(
      profile,
      (format) => `${payee}: ${amount(format)} ${isOut ? 'went out' : 'came in'} on ${format.day(date)}.`,
      (format) =>
        `${payee}\u00a0: ${isOut ? 'sortie' : 'entrée'} de ${amount(format)} le ${format.day(date)}.`,
    );
  }
  return { title, ...messageOn('transaction', rows, lineOf) };
}

export function newChargesAlert(profile: Profile, charges: readonly RecurringCharge[]): AlertText {
  const { length } = charges;
  const title =
    length > 1
      ? localized(`${length} new subscriptions`, `${length} nouveaux abonnements`)
      : localized('A new subscription', 'Un nouvel abonnement');
  const lineOf = ({ payee, averageCents, currency, cadence }: RecurringCharge): Localized =>
    sentence(
      profile,
      (format) => `${payee}: about ${format.money(averageCents, { currency })} ${EVERY[cadence].en}.`,
      (format) =>
        `${payee}\u00a0: environ ${format.money(averageCents, { currency })} ${EVERY[cadence]['fr-CA']}.`,
    );
  return { title, ...messageOn('recurringCharge', charges, lineOf) };
}

/** Takes the soonest charge first. */
export function reminderAlert(profile: Profile, charges: readonly RecurringCharge[]): AlertText {
  const { length } = charges;
  const title =
    length > 1
      ? localized(`${length} charges are coming`, `${length} prélèvements approchent`)
      : localized('A charge is coming', 'Un prélèvement approche');
  function lineOf({ payee, averageCents, currency, nextExpected }: RecurringCharge): Localized {
    const amount: Sentence = (format) => format.money(averageCents, { currency });
    return sentence(
      profile,
      (format) => `${payee}: about ${amount(format)} is expected on ${format.day(nextExpected)}.`,
      (format) => `${payee}\u00a0: environ ${amount(format)} prévus le ${format.day(nextExpected)}.`,
    );
  }
  return { title, lastDay: charges.at(-1)?.nextExpected, ...messageOn('recurringCharge', charges, lineOf) };
}
