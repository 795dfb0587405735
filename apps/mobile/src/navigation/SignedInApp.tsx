import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { DialogHost } from '../components/confirm';
import { ToastHost } from '../components/toast';
import { AlertsScreen } from '../features/alerts/AlertsScreen';
import { PaywallScreen } from '../features/billing/PaywallScreen';
import { BillingScreen } from '../features/billing/BillingScreen';
import { ExplanationScreen } from '../features/explanation/ExplanationScreen';
import { FigureScreen } from '../features/explanation/FigureScreen';
import { KeptScreen } from '../features/explanation/KeptScreen';
import { CelebrationHost } from '../features/goals/CelebrationHost';
import { GoalFormScreen } from '../features/goals/GoalFormScreen';
import { GoalScreen } from '../features/goals/GoalScreen';
import { AdviceScreen } from '../features/insights/AdviceScreen';
import { InsightsScreen } from '../features/insights/InsightsScreen';
import { LinkScreen } from '../features/link/LinkScreen';
import { LockGate } from '../features/lock/LockGate';
import { NoticeScreen } from '../features/notices/NoticeScreen';
import { OnboardingScreen } from '../features/onboarding/OnboardingScreen';
import { useFirstQuestions } from '../features/onboarding/useFirstQuestions';
import { ChangePasswordScreen } from '../features/settings/ChangePasswordScreen';
import { AccountDeletionScreen } from '../features/settings/AccountDeletionScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { RecurringChargesScreen } from '../features/recurring/RecurringChargesScreen';
import { AllocateScreen } from '../features/transactions/AllocateScreen';
import { SplitScreen } from '../features/transactions/SplitScreen';
import { TransactionScreen } from '../features/transactions/TransactionScreen';
import { followSession } from '../sync/connect';
import { useSynced } from '../sync/hooks';
import { SyncGate } from '../sync/SyncGate';
import { SyncStrip } from '../sync/SyncStrip';
import { Container, Stack } from './Container';
import { LINKING } from './linking';
import { withinBoundary } from './ScreenBoundary';
import { Tabs } from './Tabs';

followSession();

const SCREEN_OPTIONS = {
  headerShown: false,
  // A browser takes the size away from what an opaque screen covers, and a list without a size loses its place.
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
} as const;

function Screens(): ReactNode {
  const onboarded = useSynced(({ ledger }) => ledger.profile.onboarded);
  useFirstQuestions(onboarded);
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={withinBoundary}>
      {onboarded ? (
        <>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="Explanation" component={ExplanationScreen} />
          <Stack.Screen name="Kept" component={KeptScreen} />
          <Stack.Screen name="Figure" component={FigureScreen} />
          <Stack.Screen name="Insights" component={InsightsScreen} />
          <Stack.Screen name="Advice" component={AdviceScreen} />
          <Stack.Screen name="Transaction" component={TransactionScreen} />
          <Stack.Screen name="Split" component={SplitScreen} />
          <Stack.Screen name="Allocate" component={AllocateScreen} />
          <Stack.Screen name="RecurringCharges" component={RecurringChargesScreen} />
          <Stack.Screen name="Notice" component={NoticeScreen} />
          <Stack.Screen name="Goal" component={GoalScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
          <Stack.Screen name="DeleteAccount" component={AccountDeletionScreen} />
          <Stack.Screen name="Alerts" component={AlertsScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
          <Stack.Screen name="Billing" component={BillingScreen} />
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      <Stack.Group navigationKey={String(onboarded)}>
        <Stack.Screen name="Link" component={LinkScreen} />
        <Stack.Screen name="GoalForm" component={GoalFormScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}

/** Everything behind sign-in. The web loads it as a script of its own. */
export function SignedInApp(): ReactNode {
  return (
    <SyncGate>
      <LockGate>
        <Container linking={LINKING}>
          <SyncStrip>
            <Screens />
          </SyncStrip>
          <CelebrationHost />
          <DialogHost />
          <ToastHost />
        </Container>
      </LockGate>
    </SyncGate>
  );
}
