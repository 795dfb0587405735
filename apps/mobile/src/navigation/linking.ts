import type { LinkingOptions } from '@react-navigation/native';
import { CONTEXT_IDS } from '@savings-rate/domain/records/fields';
import type { StackParams } from './routes';

const MONTH = ':month([12]\\d{3}-0[1-9]|[12]\\d{3}-1[0-2])';
const parse = { context: (text: string) => CONTEXT_IDS.find((id) => id === text) };

/** The screens' addresses. All are under /app, so that none is also a route of the API. */
export const LINKING: LinkingOptions<StackParams> = {
  prefixes: ['savingsrate://'],
  config: {
    path: 'app',
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: 'home',
          Transactions: 'transactions',
          Goals: 'goals',
          Budget: 'budget',
          Accounts: 'accounts',
        },
      },
      Onboarding: 'welcome',
      Explanation: { path: `rate/${MONTH}`, parse },
      Figure: { path: `rate/${MONTH}/:figure`, parse },
      Insights: 'insights',
      Transaction: 'transactions/:id',
      Split: 'transactions/:id/split',
      Allocate: 'transactions/:id/allocate',
      Subscriptions: 'subscriptions',
      Goal: 'goals/:id',
      GoalForm: 'goal-form/:id?',
      Link: 'link',
      Settings: 'settings',
      ChangePassword: 'settings/password',
      CloseAccount: 'settings/delete-account',
      Alerts: 'settings/alerts',
      Subscription: 'settings/subscription',
      Paywall: 'plans',
    },
  },
};
