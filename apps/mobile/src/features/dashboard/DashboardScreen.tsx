import type { ReactNode } from 'react';
import { TabScreen } from '../../components/Screen';

export const DashboardScreen = (): ReactNode => <TabScreen title="Dashboard" />;
