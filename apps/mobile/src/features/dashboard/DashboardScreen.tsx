import { useNavigation } from '@react-navigation/native';
import { OWN_ID } from '@savings-rate/domain/records/fields';
import { DEFAULT_WIDGETS, type WidgetKey } from '@savings-rate/domain/records/layout';
import { useState, type ComponentType, type ReactNode } from 'react';
import { Button, IconButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useProGate } from '../../components/useProGate';
import { TabScreen } from '../../components/Screen';
import { useTexts } from '../../i18n/texts';
import { useSynced } from '../../sync/hooks';
import { TopGoalsCard } from '../goals/TopGoalsCard';
import { LayoutSheet } from './parts/LayoutSheet';
import { RateCard } from './parts/RateCard';
import { TodaysAdvice } from './parts/TodaysAdvice';
import { dashboardTexts } from './texts';

const CARDS: Readonly<Record<WidgetKey, ComponentType>> = {
  rate: RateCard,
  advice: TodaysAdvice,
  goals: TopGoalsCard,
};

export function DashboardScreen(): ReactNode {
  const t = useTexts(dashboardTexts);
  const navigation = useNavigation();
  const hasAccounts = useSynced(({ ledger }) => ledger.count('account') > 0);
  const layout = useSynced(({ ledger }) => ledger.get('layout', OWN_ID));
  const { locked, gate } = useProGate();
  const [editing, setEditing] = useState(false);
  const widgets = layout?.widgets ?? DEFAULT_WIDGETS;

  if (!hasAccounts) {
    return (
      <TabScreen title={t('title')}>
        <EmptyState icon="link" title={t('emptyTitle')} message={t('empty')}>
          <Button label={t('link')} onPress={() => navigation.navigate('Link')} />
        </EmptyState>
      </TabScreen>
    );
  }

  // Standard's dashboard shows nothing of Pro, except a lock on a layout that it has kept.
  const editButton = (!locked || layout !== undefined) && (
    <IconButton
      icon="options"
      label={t('editLayout')}
      locked={locked}
      onPress={gate(() => setEditing(true))}
    />
  );
  return (
    <TabScreen title={t('title')} right={editButton}>
      {widgets.map(({ key, visible }) => {
        const WidgetCard = CARDS[key];
        // Standard cannot edit a layout, so none may hide a card from it.
        return (visible || locked) && <WidgetCard key={key} />;
      })}
      {editing && !locked && <LayoutSheet widgets={widgets} onClose={() => setEditing(false)} />}
    </TabScreen>
  );
}
