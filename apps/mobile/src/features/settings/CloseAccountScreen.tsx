import type { ReactNode } from 'react';
import { StackScreen } from '../../components/Screen';

export const CloseAccountScreen = (): ReactNode => <StackScreen title="CloseAccount" />;
