import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { useTexts } from '../i18n/texts';
import { useMoment } from '../i18n/useMoment';
import type { Trouble } from './engine';
import { useTrouble, useSynced, useWaitingCount } from './hooks';
import { syncTexts } from './texts';

function Strip({ top, trouble }: { top: number; trouble: Trouble }): ReactNode {
  const t = useTexts(syncTexts);
  const moment = useMoment();
  const syncedAt = useSynced((engine) => engine.syncedAt ?? 0);
  const count = useWaitingCount();
  return (
    <View role="status" aria-live="polite" className="bg-tint" style={{ paddingTop: top }}>
      <View className="flex-row items-center justify-center gap-2 px-4 py-1.5">
        <Icon name={trouble === 'offline' ? 'cloud-offline' : 'warning'} size={15} tone="link" />
        <Text variant="caption" tone="ink" className="shrink">
          {`${t(trouble)} · ${t('lastUpdated', { when: moment(syncedAt) })}`}
          {count > 0 && ` · ${t('waiting', { count })}`}
        </Text>
      </View>
    </View>
  );
}

/** Puts the "Last updated" strip above the app while syncing fails. */
export function SyncStrip({ children }: { children: ReactNode }): ReactNode {
  const trouble = useTrouble();
  const insets = useSafeAreaInsets();
  return (
    <>
      {trouble && <Strip top={insets.top} trouble={trouble} />}
      <SafeAreaInsetsContext value={trouble ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
}
