import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { StackScreen } from '../../../components/Screen';
import { useTexts } from '../../../i18n/texts';
import type { IconName } from '../../../theme/icons';
import { onboardingTexts } from '../texts';

export interface StepProps {
  position: { step: number; total: number };
  onNext: () => void;
  /** Leaves for the dashboard. */
  onSkip: () => void;
}

interface FrameProps extends StepProps {
  icon: IconName;
  title: string;
  message: string;
  /** What the step offers. Without it, the step only continues. */
  offer?: ButtonProps;
  /** The offer has been taken, so continuing becomes the main action. */
  done?: boolean;
  children?: ReactNode;
}

export function Step({ position, onNext, onSkip, offer, done = !offer, ...content }: FrameProps): ReactNode {
  const t = useTexts(onboardingTexts);
  return (
    <StackScreen
      title={t('step', position)}
      right={<Button kind="quiet" label={t('skip')} onPress={onSkip} />}
      footer={
        <>
          {offer && <Button {...offer} kind={done ? 'quiet' : 'primary'} />}
          <Button kind={done ? 'primary' : 'quiet'} label={t(done ? 'next' : 'notNow')} onPress={onNext} />
        </>
      }
    >
      <EmptyState {...content} />
    </StackScreen>
  );
}
