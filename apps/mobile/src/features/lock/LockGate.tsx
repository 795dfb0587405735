import { useEffect, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Logo } from '../../components/Logo';
import { OverlaysHidden } from '../../components/Overlay';
import { useSynced } from '../../sync/hooks';
import { biometrics } from './biometrics';
import { LockScreen } from './parts/LockScreen';
import { usePresence } from './parts/usePresence';
import { useProtection } from './parts/useProtection';

/** Covers the app while it is locked or out of view. The screens stay mounted, so nothing typed is lost. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const protection = useProtection();
  const isLockOn = useSynced(({ ledger }) => ledger.profile.biometricEnabled) && protection !== 'none';
  const { isUnknown, appState, recognize } = usePresence(isLockOn);
  const isLocked = isLockOn && isUnknown;
  const isCovered = isLocked || appState !== 'active';
  useEffect(() => (isLockOn ? biometrics.hideFromSwitcher() : undefined), [isLockOn]);

  return (
    <>
      <OverlaysHidden value={isLocked || appState === 'background'}>
        <View aria-hidden={isCovered} collapsable={false} className="flex-1">
          {children}
        </View>
      </OverlaysHidden>
      {isCovered && (
        <View role="main" className="absolute inset-0 bg-page">
          <ScrollView contentContainerClassName="grow items-center justify-center p-4">
            {isLocked && protection ? (
              <LockScreen hasBiometrics={protection === 'biometrics'} onUnlock={recognize} />
            ) : (
              <Logo />
            )}
          </ScrollView>
        </View>
      )}
    </>
  );
}
