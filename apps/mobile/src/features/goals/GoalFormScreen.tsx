import type { ReactNode } from 'react';
import { StackScreen } from '../../components/Screen';

export const GoalFormScreen = (): ReactNode => <StackScreen title="GoalForm" />;
