import type { ReactNode } from 'react';
import { StackScreen } from '../../components/Screen';

export const ExplanationScreen = (): ReactNode => <StackScreen title="Explanation" />;
