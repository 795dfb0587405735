import type { ReactNode } from 'react';
import { DialogHost } from '../components/confirm';
import { ToastHost } from '../components/toast';
import { WelcomeScreen } from '../features/auth/WelcomeScreen';
import { RecoveryScreen } from '../features/recovery/RecoveryScreen';
import { Container, Stack } from './Container';

/** These screens leave the browser's address alone, so that a deep link opens after sign-in. */
export function SignedOutApp(): ReactNode {
  return (
    <Container>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="Recovery" component={RecoveryScreen} />
      </Stack.Navigator>
      <DialogHost />
      <ToastHost />
    </Container>
  );
}
