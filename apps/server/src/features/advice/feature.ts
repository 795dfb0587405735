import { adviceFor, cardOf, tells, type Advice } from '@savings-rate/domain/advice/card';
import type { Day } from '@savings-rate/domain/common/calendar';
import type { Ledger } from '@savings-rate/domain/ledger/ledger';
import type { Locale } from '@savings-rate/domain/common/locale';
import type { Feature } from '../../feature';
import type { LedgerWrite } from '../../ledger/ledgers';
import type { Services } from '../../services';
import { reword, type Model } from './model';

const MODEL_TIMEOUT_MS = 10_000;

interface NewCard {
  advice: Advice;
  today: Day;
  locale: Locale;
}

/** How each open ledger stood when its card was last checked, so that an idle sync costs next to nothing. */
const lastChecked = new WeakMap<Ledger, string>();

const stampOf = (ledger: Ledger, now: number): string =>
  `${ledger.today(now)} ${ledger.changeCount} ${ledger.rates.length}`;

/** Keeps today's card true: it follows new data, edits, the language and the home currency. */
function writeTodaysCard({ draft, now }: LedgerWrite): NewCard | undefined {
  const { ledger } = draft;
  const today = ledger.today(now);
  const shown = ledger.get('advice', today);
  // Another card in its place would undo the dismissal.
  if (shown?.feedback === 'dismissed') return undefined;
  const advice = adviceFor(ledger, today);
  if (shown && !advice) draft.remove('advice', today);
  if (!advice || (shown && tells(shown, advice))) return undefined;
  draft.put('advice', cardOf(ledger, today, advice));
  return { advice, today, locale: ledger.profile.locale };
}

async function rewordCard(services: Services, model: Model, userId: string, card: NewCard): Promise<void> {
  const { advice, today, locale } = card;
  const body = await reword(model, locale, advice).catch((error: Error) => {
    services.log.warn(`The advice model was not used: ${error.message}`);
  });
  if (!body) return;
  await services.ledgers.write(userId, ({ draft }) => {
    const shown = draft.get('advice', today);
    if (shown && tells(shown, advice)) draft.put('advice', cardOf(draft.ledger, today, advice, body));
  });
}

export const adviceFeature: Feature = {
  async onSync(services, userId) {
    const { ledgers, clock, settings, runner } = services;
    const ledger = await ledgers.read(userId);
    const stamp = stampOf(ledger, clock());
    if (lastChecked.get(ledger) === stamp) return;
    const card = await ledgers.write(userId, writeTodaysCard);
    lastChecked.set(ledger, stamp);
    if (!card || !settings.ADVICE_MODEL_URL) return;
    const model = {
      url: settings.ADVICE_MODEL_URL,
      name: settings.ADVICE_MODEL,
      timeoutMs: MODEL_TIMEOUT_MS,
    };
    void runner.inBackground(rewordCard(services, model, userId, card));
  },
};
