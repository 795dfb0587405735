import { useTexts } from '../../i18n/texts';
import { useFormatter } from '../../i18n/useFormatter';
import { explanationTexts } from './texts';

/** Puts a rate in a sentence: "You kept 23.4% of your income". */
export function useShare(): (rate: number) => string {
  const t = useTexts(explanationTexts);
  const format = useFormatter();
  return (rate) => t(rate < 0 ? 'overspentShare' : 'keptShare', { rate: format.percent(Math.abs(rate)) });
}
