import { adviceFor, cardOf, inputsOfAdvice, tells, type Advice } from '@savings-rate/domain/advice/card';
import type { Day } from '@savings-rate/domain/common/calendar';
import type { Ledger } from '@savings-rate/domain/ledger/ledger';
import type { Locale } from '@savings-rate/domain/common/locale';
import type { Feature } from '../../feature';
import type { LedgerWrite } from '../../ledger/ledgers';
import type { Services } from '../../services';
import { reword, type Model } from './model';

const MODEL_PATIENCE_MS = 10_000;

interface NewCard {
  advice: Advice;
  today: Day;
  locale: Locale;
}

/** What each open ledger's card was last worked out from, so that an idle sync costs next to nothing. */
const lastInputs = new WeakMap<Ledger, readonly unknown[]>();

function isUpToDate(ledger: Ledger, today: Day): boolean {
  if (ledger.get('advice', today)?.feedback === 'dismissed') return true;
  const last = lastInputs.get(ledger);
  return last !== undefined && inputsOfAdvice(ledger, today).every((input, index) => input === last[index]);
}

/** Keeps today's card true: it follows new data, edits, the language and the home currency. */
function writeTodaysCard({ draft, now }: LedgerWrite): NewCard | undefined {
  const { ledger } = draft;
  const today = ledger.today(now);
  const shown = ledger.get('advice', today);
  // Another card in its place would undo the dismissal.
  if (shown?.feedback === 'dismissed') return undefined;
  const advice = adviceFor(ledger, today);
  const isCurrent = shown && advice ? tells(shown, advice) : !shown && !advice;
  if (isCurrent) lastInputs.set(ledger, inputsOfAdvice(ledger, today));
  else if (advice) draft.put('advice', cardOf(ledger, today, advice));
  else draft.remove('advice', today);
  const isNew = advice && draft.get('advice', today) !== shown;
  return isNew ? { advice, today, locale: ledger.profile.locale } : undefined;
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
    if (isUpToDate(ledger, ledger.today(clock()))) return;
    const card = await ledgers.write(userId, writeTodaysCard);
    if (!card || !settings.ADVICE_MODEL_URL) return;
    const model = {
      url: settings.ADVICE_MODEL_URL,
      name: settings.ADVICE_MODEL,
      patienceMs: MODEL_PATIENCE_MS,
    };
    void runner.inBackground(rewordCard(services, model, userId, card));
  },
};
