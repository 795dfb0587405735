import type { ReactNode } from 'react';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touch } from '../../../components/Touch';
import { useTexts } from '../../../i18n/texts';
import { useLikelyCards } from '../../accounts/CardQuestion';
import { dashboardTexts } from '../texts';

/** The rate card's footer, which says how many questions wait in the explanation. */
export function ExplanationLink({
  checkCount,
  onPress,
}: {
  checkCount: number;
  onPress: () => void;
}): ReactNode {
  const t = useTexts(dashboardTexts);
  const count = checkCount + useLikelyCards().length;
  return (
    <Touch className="min-h-11 flex-row items-center gap-2" onPress={onPress}>
      <Text variant="label" tone="link" className="flex-1">
        {t('how')}
      </Text>
      {count > 0 && <Text variant="caption">{t('toCheck', { count })}</Text>}
      <Icon name="chevron-forward" size={16} />
    </Touch>
  );
}
