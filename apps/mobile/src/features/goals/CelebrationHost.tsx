import type { Goal } from '@savings-rate/domain/records/planning';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { Rise } from '../../components/Rise';
import { shieldTap } from '../../components/TapShield';
import { Text } from '../../components/Text';
import { device } from '../../core/device';
import { useTexts } from '../../i18n/texts';
import { submit } from '../../sync/actions';
import { useSynced } from '../../sync/hooks';
import { useReducedMotion } from '../../theme/motion';
import { SHADOWS } from '../../theme/theme';
import { Confetti } from './parts/Confetti';
import { goalTexts } from './texts';

const SHOWN_MS = 4000;

/** It goes by itself, or at a press anywhere. */
function Celebration({ goal, onEnd }: { goal: Goal; onEnd: () => void }): ReactNode {
  const t = useTexts(goalTexts);
  const message = t('youReached', { name: goal.name });
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    // A device without a motor still gets the words.
    notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
    const timer = setTimeout(onEnd, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [message, onEnd]);
  return (
    <View
      className="absolute inset-0 items-center justify-center overflow-hidden bg-black/40 p-8"
      onStartShouldSetResponder={() => true}
      onResponderRelease={(event) => {
        shieldTap(event);
        onEnd();
      }}
    >
      {!useReducedMotion() && <Confetti />}
      <Rise style={{ width: '100%', maxWidth: 320 }}>
        <Card role="alert" className="items-center gap-2 py-7" style={SHADOWS.floating}>
          <IconTile name="trophy" size={64} />
          <Text variant="title">{t('congratulations')}</Text>
          <Text tone="muted" className="max-w-full text-center">
            {message}
          </Text>
        </Card>
      </Rise>
    </View>
  );
}

/** The reached goals whose one congratulation the server gave to this device, one at a time. */
function useReachedGoals(): [current: Goal | undefined, showNext: () => void] {
  const goals = useSynced(({ ledger }) => ledger.all('goal'));
  // Until then the claim has only won on this device's own copy.
  const isSettled = useSynced((engine) => engine.isSettled);
  const [claims] = useState(() => new Set<Goal['celebratedBy']>());
  const [waiting, setWaiting] = useState<readonly Goal[]>([]);
  useEffect(() => {
    for (const goal of goals) {
      if (goal.celebratedBy === null) {
        const claim = device.newId();
        claims.add(claim);
        submit('claimCongratulation', { id: goal.id, claim });
      } else if (isSettled && claims.delete(goal.celebratedBy)) {
        setWaiting((earlier) => [...earlier, goal]);
      }
    }
  }, [goals, isSettled, claims]);
  return [waiting[0], useCallback(() => setWaiting(([, ...later]) => later), [])];
}

/** Congratulates on one device. The others only see that the goal is reached. */
export function CelebrationHost(): ReactNode {
  const [current, showNext] = useReachedGoals();

  return current ? <Celebration key={current.id} goal={current} onEnd={showNext} /> : null;
}
