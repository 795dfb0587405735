import { useTexts } from '../../i18n/texts';
import { useFormatter } from '../../i18n/useFormatter';
import { explanationTexts } from './texts';

/** Writes the size of a change: "3.2 points". */
export function usePoints(): (change: number) => string {
  const t = useTexts(explanationTexts);
  const format = useFormatter();
  return (change) => t('points', { count: Math.abs(change), points: format.number(Math.abs(change), 1) });
}
