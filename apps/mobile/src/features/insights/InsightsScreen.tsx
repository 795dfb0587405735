import type { ReactNode } from 'react';
import { StackScreen } from '../../components/Screen';

export const InsightsScreen = (): ReactNode => <StackScreen title="Insights" />;
