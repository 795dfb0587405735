import type { ReactNode } from 'react';
import { StackScreen } from '../../components/Screen';

export const GoalScreen = (): ReactNode => <StackScreen title="Goal" />;
