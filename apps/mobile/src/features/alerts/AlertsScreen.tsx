import type { ReactNode } from 'react';
import { StackScreen } from '../../components/Screen';

export const AlertsScreen = (): ReactNode => <StackScreen title="Alerts" />;
