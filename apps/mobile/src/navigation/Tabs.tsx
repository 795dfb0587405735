import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { AccountsScreen } from '../features/accounts/AccountsScreen';
import { BudgetScreen } from '../features/budget/BudgetScreen';
import { DashboardScreen } from '../features/dashboard/DashboardScreen';
import { GoalsScreen } from '../features/goals/GoalsScreen';
import { NoticeHost } from '../features/notices/NoticeHost';
import { TransactionsScreen } from '../features/transactions/TransactionsScreen';
import type { TabParams } from './routes';
import { withinBoundary } from './ScreenBoundary';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs(): ReactNode {
  return (
    <>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={withinBoundary}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tab.Screen name="Home" component={DashboardScreen} />
        <Tab.Screen name="Transactions" component={TransactionsScreen} />
        <Tab.Screen name="Goals" component={GoalsScreen} />
        <Tab.Screen name="Budget" component={BudgetScreen} />
        <Tab.Screen name="Accounts" component={AccountsScreen} />
      </Tab.Navigator>
      <NoticeHost />
    </>
  );
}
