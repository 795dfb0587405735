import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../components/Button';
import { EmptyState, LoadingPage } from '../components/EmptyState';
import { signOut, unreachableText } from '../core/api';
import { commonTexts } from '../i18n/common';
import { useTexts } from '../i18n/texts';
import { syncNow } from './actions';
import { useActiveEngine } from './active';
import { EngineContext, useTrouble, useSynced } from './hooks';
import { syncTexts } from './texts';

function FirstSync(): ReactNode {
  const t = useTexts(syncTexts);
  const common = useTexts(commonTexts);
  const trouble = useTrouble();
  if (!trouble) return <LoadingPage />;
  const message = trouble === 'offline' ? unreachableText() : common('failed');
  return (
    <View role="main" className="flex-1 p-4">
      <EmptyState level={1} icon="cloud-offline" title={t('unreachableTitle')} message={message}>
        <Button label={common('retry')} onPress={() => void syncNow()} />
        <Button kind="quiet" label={t('signOut')} onPress={() => signOut('expired')} />
      </EmptyState>
    </View>
  );
}

function WhenReady({ children }: { children: ReactNode }): ReactNode {
  return useSynced((engine) => engine.ready) ? children : <FirstSync />;
}

/** Shows its children once the device has a copy to read. */
export function SyncGate({ children }: { children: ReactNode }): ReactNode {
  const engine = useActiveEngine((active) => active.engine);
  if (!engine) return null;
  return (
    <EngineContext value={engine}>
      <WhenReady>{children}</WhenReady>
    </EngineContext>
  );
}
