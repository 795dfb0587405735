import type { ReactNode } from 'react';
import { Divider } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touch } from '../../../components/Touch';
import { useTexts } from '../../../i18n/texts';
import { dashboardTexts } from '../texts';

interface ExplanationLinkProps {
  label: string;
  checkCount: number;
  onPress: () => void;
}

/** The rate card's footer, which says how many questions wait in the explanation. */
export function ExplanationLink({ label, checkCount, onPress }: ExplanationLinkProps): ReactNode {
  const t = useTexts(dashboardTexts);
  return (
    <>
      <Divider />
      <Touch className="min-h-11 flex-row items-center gap-2" onPress={onPress}>
        <Text variant="label" tone="link" className="flex-1">
          {label}
        </Text>
        {checkCount > 0 && <Text variant="caption">{t('toCheck', { count: checkCount })}</Text>}
        <Icon name="chevron-forward" size={16} />
      </Touch>
    </>
  );
}
