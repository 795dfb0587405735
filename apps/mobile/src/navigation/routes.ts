import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Period } from '@savings-rate/domain/rate/periods';
import type { ContextId } from '@savings-rate/domain/records/fields';

/* eslint-disable @typescript-eslint/consistent-type-definitions -- React Navigation needs type aliases */
export type TabParams = {
  Home: undefined;
  Transactions: undefined;
  Goals: undefined;
  Budget: undefined;
  Accounts: undefined;
};

/** Every screen, with what it is opened with. */
export type StackParams = {
  Welcome: undefined;
  Recovery: { email?: string } | undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** `month` is one month or several. */
  Explanation: { month: Period; context?: ContextId };
  Kept: { month: Period; context?: ContextId };
  Figure: { month: Period; figure: string; context?: ContextId };
  Insights: undefined;
  Advice: { id: string };
  Transaction: { id: string };
  Split: { id: string };
  Allocate: { id: string };
  RecurringCharges: undefined;
  Notice: { id: string };
  Goal: { id: string };
  GoalForm: { id?: string } | undefined;
  /** `linkId` reconnects a bank; `accountId` adds a file to a statement account. */
  Link: { linkId?: string; accountId?: string } | undefined;
  Settings: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  Alerts: undefined;
  Paywall: undefined;
  Billing: undefined;
};
/* eslint-enable @typescript-eslint/consistent-type-definitions */

/** The `route` and `navigation` that a screen above the tabs is given. */
export type RouteProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- this is how `useNavigation` gets its types
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
