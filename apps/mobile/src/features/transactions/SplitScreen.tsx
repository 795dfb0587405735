import type { ReactNode } from 'react';
import { StackScreen } from '../../components/Screen';

export const SplitScreen = (): ReactNode => <StackScreen title="Split" />;
