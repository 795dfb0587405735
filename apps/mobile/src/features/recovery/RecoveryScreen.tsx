import type { ReactNode } from 'react';
import { StackScreen } from '../../components/Screen';

export const RecoveryScreen = (): ReactNode => <StackScreen title="Recovery" />;
