import type { LinkingOptions } from '@react-navigation/native';
import { isPeriod, yearOf } from '@savings-rate/domain/rate/periods';
import { CONTEXT_IDS } from '@savings-rate/domain/records/fields';
import type { StackParams } from './routes';

const PERIOD = ':month([12]\\d{3}-0[1-9]|[12]\\d{3}-1[0-2]|[12]\\d{3}-[01]\\d--[12]\\d{3}-[01]\\d)';
const parse = {
  // A period that is backwards or too long opens the January of its first year.
  month: (text: string) => (isPeriod(text) ? text : `${yearOf(text)}-01`),
  context: (text: string) => CONTEXT_IDS.find((id) => id === text),
};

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
      Explanation: { path: `rate/${PERIOD}`, parse },
      Kept: { path: `kept/${PERIOD}`, parse },
      Figure: { path: `rate/${PERIOD}/:figure`, parse },
      Insights: 'insights',
      Advice: 'insights/:id',
      Transaction: 'transactions/:id',
      Split: 'transactions/:id/split',
      Allocate: 'transactions/:id/allocate',
      RecurringCharges: 'subscriptions',
      Notice: 'notices/:id',
      Goal: 'goals/:id',
      GoalForm: 'goal-form/:id?',
      Link: 'link',
      Settings: 'settings',
      ChangePassword: 'settings/password',
      DeleteAccount: 'settings/delete-account',
      Alerts: 'settings/alerts',
      Billing: 'settings/subscription',
      Paywall: 'plans',
    },
  },
};
