import { ALERT_KINDS } from '@savings-rate/domain/records/alerts';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/Button';
import { confirm } from '../../components/confirm';
import { ListRow } from '../../components/Row';
import { StackScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { showError } from '../../components/toast';
import { api } from '../../core/api';
import { useRequest } from '../../core/useRequest';
import { useTexts } from '../../i18n/texts';
import { syncNow } from '../../sync/actions';
import { useLedger, useTier } from '../../sync/hooks';
import { RuleCard } from './parts/RuleCard';
import { alertTexts } from './texts';

function PhoneRow({ digits }: { digits: string }): ReactNode {
  const t = useTexts(alertTexts);
  const { busy, run } = useRequest(({ message }) => showError(message));
  async function remove(): Promise<void> {
    if (!(await confirm({ title: t('removeTitle'), message: t('removeNote'), confirmLabel: t('remove') })))
      return;
    // Waiting edits go first: one that chooses text messages would be refused afterwards.
    run(() =>
      syncNow()
        .then(() => api.delete('/phone'))
        .then(syncNow),
    );
  }
  return (
    <ListRow
      icon="call"
      title={t('phone')}
      detail={t('phoneEnding', { digits })}
      trailing={
        <IconButton icon="trash" label={t('removePhone')} busy={busy} onPress={() => void remove()} />
      }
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
