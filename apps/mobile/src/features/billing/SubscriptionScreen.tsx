import type { ReactNode } from 'react';
import { StackScreen } from '../../components/Screen';

export const SubscriptionScreen = (): ReactNode => <StackScreen title="Subscription" />;
