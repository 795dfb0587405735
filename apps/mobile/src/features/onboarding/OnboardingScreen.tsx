import { useState, type ReactNode } from 'react';
import { submit } from '../../sync/actions';
import { useBiometricLock } from '../lock/useBiometricLock';
import { GoalStep, LinkStep, LockStep, RateStep } from './parts/steps';

const ALL_STEPS = [RateStep, LockStep, LinkStep, GoalStep];

function finish(): void {
  submit('editProfile', { onboarded: true });
}

export function OnboardingScreen(): ReactNode {
  const { available } = useBiometricLock();
  const steps = ALL_STEPS.filter((step) => step !== LockStep || available);
  const [index, setIndex] = useState(0);
  const Current = steps[index] ?? GoalStep;
  return (
    <Current
      position={{ step: index + 1, total: steps.length }}
      onNext={Current === GoalStep ? finish : () => setIndex(index + 1)}
      onSkip={finish}
    />
  );
}
