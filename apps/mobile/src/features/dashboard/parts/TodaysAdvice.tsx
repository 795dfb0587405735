import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useTexts } from '../../../i18n/texts';
import { useLedger, useToday } from '../../../sync/hooks';
import { AdviceWords } from '../../insights/AdviceWords';
import { dashboardTexts } from '../texts';

export function TodaysAdvice(): ReactNode {
  const t = useTexts(dashboardTexts);
  const navigation = useNavigation();
  const ledger = useLedger();
  const card = ledger.get('advice', useToday());
  if (card && card.feedback !== 'dismissed') {
    return (
      <Card
        tight
        testID="advice"
        className="py-3"
        onPress={() => navigation.navigate('Advice', { id: card.id })}
      >
        <AdviceWords brief card={card} />
      </Card>
    );
  }
  return (
    ledger.count('advice') > 0 && (
      <Button
        kind="quiet"
        icon="bulb"
        label={t('pastAdvice')}
        onPress={() => navigation.navigate('Insights')}
      />
    )
  );
}
