import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { signOut } from '../../../core/api';
import { useTexts } from '../../../i18n/texts';
import { biometrics } from '../biometrics';
import { lockTexts } from '../texts';

const MOST_FAILURES = 3;

interface LockScreenProps {
  hasBiometrics: boolean;
  onUnlock: () => void;
}

export function LockScreen({ hasBiometrics, onUnlock }: LockScreenProps): ReactNode {
  const t = useTexts(lockTexts);
  const [failures, setFailures] = useState(0);
  const isAsking = useRef(false);
  const needsPasscode = !hasBiometrics || failures >= MOST_FAILURES;

  async function ask(allowPasscode: boolean): Promise<void> {
    if (isAsking.current) return;
    isAsking.current = true;
    const result = await biometrics.prompt({ allowPasscode });
    isAsking.current = false;
    if (result === 'passed') return onUnlock();
    if (result === 'interrupted' || allowPasscode) return;
    const failed = result === 'unusable' ? MOST_FAILURES : failures + 1;
    setFailures(failed);
    if (failed >= MOST_FAILURES) await ask(true);
  }

  const askAtOnce = useEffectEvent(() => void ask(needsPasscode));
  useEffect(() => {
    Keyboard.dismiss();
    askAtOnce();
  }, []);

  return (
    <EmptyState
      icon="lock-closed"
      level={1}
      title={t('title')}
      message={t(needsPasscode ? 'byPasscode' : 'byBiometrics')}
    >
      <Button label={t(needsPasscode ? 'usePasscode' : 'unlock')} onPress={() => void ask(needsPasscode)} />
      <Button kind="quiet" label={t('usePassword')} onPress={() => signOut('expired')} />
    </EmptyState>
  );
}
