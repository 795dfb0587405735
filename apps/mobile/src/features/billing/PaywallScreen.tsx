import type { ReactNode } from 'react';
import { StackScreen } from '../../components/Screen';

export const PaywallScreen = (): ReactNode => <StackScreen title="Paywall" />;
