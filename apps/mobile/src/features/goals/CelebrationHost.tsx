import { goalsReachedBy } from '@savings-rate/domain/goals/reaching';
import type { Goal } from '@savings-rate/domain/records/planning';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { Rise } from '../../components/Rise';
import { Text } from '../../components/Text';
import { useTexts } from '../../i18n/texts';
import { observeOwnEdits } from '../../sync/actions';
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
      onResponderRelease={onEnd}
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

/** Congratulates on the device whose edit reached a goal. The others only see that it is reached. */
export function CelebrationHost(): ReactNode {
  const goals = useSynced(({ ledger }) => ledger.all('goal'));
  const [waiting, setWaiting] = useState<readonly Goal[]>([]);
  const [current] = waiting;
  const showNext = useCallback(() => setWaiting(([, ...later]) => later), []);

  useEffect(
    () =>
      observeOwnEdits(({ changes }) => {
        const reached = goalsReachedBy(changes, goals);
        if (reached.length > 0) setWaiting((earlier) => [...earlier, ...reached]);
      }),
    [goals],
  );

  return current ? <Celebration key={current.id} goal={current} onEnd={showNext} /> : null;
}
