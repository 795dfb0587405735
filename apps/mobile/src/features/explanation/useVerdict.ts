import type { Explanation } from '@savings-rate/domain/rate/schema';
import { isRateWithheld } from '@savings-rate/domain/rate/standing';
import { isAbsurd } from '@savings-rate/domain/rate/totals';
import { useTexts } from '../../i18n/texts';
import { useFormatter } from '../../i18n/useFormatter';
import { explanationTexts } from './texts';

/** An explanation in one sentence: "You kept 23.4% of your income". */
export function useVerdict(explanation: Explanation): string {
  const t = useTexts(explanationTexts);
  const format = useFormatter();
  const { rate, incomeCents, keptCents, from, to } = explanation;
  if (incomeCents < 0) return t('incomeBelowZero');
  if (rate === null) return t(from === to ? 'noIncome' : 'noIncomeInPeriod');
  if (isRateWithheld(explanation)) return t('littleIncome', { income: format.dollars(incomeCents) });
  if (rate >= 0) return t('keptShare', { rate: format.percent(rate) });
  return t('overspentBy', { over: isAbsurd(rate) ? format.dollars(-keptCents) : format.percent(-rate) });
}
