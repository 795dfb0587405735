import type { ReactNode } from 'react';
import { StackScreen } from '../../components/Screen';

export const SubscriptionsScreen = (): ReactNode => <StackScreen title="Subscriptions" />;
