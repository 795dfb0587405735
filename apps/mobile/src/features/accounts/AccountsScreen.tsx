import type { ReactNode } from 'react';
import { TabScreen } from '../../components/Screen';

export const AccountsScreen = (): ReactNode => <TabScreen title="Accounts" />;
