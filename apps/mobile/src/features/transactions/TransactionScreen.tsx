import type { ReactNode } from 'react';
import { StackScreen } from '../../components/Screen';

export const TransactionScreen = (): ReactNode => <StackScreen title="Transaction" />;
