import type { ReactNode } from 'react';
import { TabScreen } from '../../components/Screen';

export const TransactionsScreen = (): ReactNode => <TabScreen title="Transactions" />;
