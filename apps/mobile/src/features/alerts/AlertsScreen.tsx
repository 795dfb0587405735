import { ALERT_KINDS } from '@savings-rate/domain/records/alerts';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/Button';
import { ListRow } from '../../components/Row';
import { StackScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useRemoval } from '../../components/useRemoval';
import { useTexts } from '../../i18n/texts';
import { useLedger, useTier } from '../../sync/hooks';
import { RuleCard } from './parts/RuleCard';
import { alertTexts } from './texts';

function PhoneRow({ digits }: { digits: string }): ReactNode {
  const t = useTexts(alertTexts);
  const question = { title: t('removeTitle'), message: t('removeNote'), confirmLabel: t('remove') };
  const removing = useRemoval({ ...question, path: '/phone' });
  return (
    <ListRow
      icon="call"
      title={t('phone')}
      detail={t('phoneEnding', { digits })}
      trailing={<IconButton icon="trash" label={t('removePhone')} {...removing} />}
    />
  );
}

export function AlertsScreen(): ReactNode {
  const t = useTexts(alertTexts);
  const ledger = useLedger();
  const isPro = useTier() === 'pro';
  const { phoneEnding } = ledger.profile;
  return (
    <StackScreen title={t('title')}>
      {ALERT_KINDS.map((kind) => (
        <RuleCard key={kind} kind={kind} />
      ))}
      {phoneEnding !== undefined && <PhoneRow digits={phoneEnding} />}
      {ledger.count('alertRule') > 0 && (
        <Text variant="caption" className="px-4">
          {t(isPro ? 'inApp' : 'pausedNote')}
        </Text>
      )}
    </StackScreen>
  );
}
