import type { ReactNode } from 'react';
import { TabScreen } from '../../components/Screen';

export const BudgetScreen = (): ReactNode => <TabScreen title="Budget" />;
