import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { StackScreen } from '../../components/Screen';
import { submit } from '../../sync/actions';

export const OnboardingScreen = (): ReactNode => (
  <StackScreen title="Onboarding">
    <Button label="Skip" onPress={() => submit('editProfile', { onboarded: true })} />
  </StackScreen>
);
