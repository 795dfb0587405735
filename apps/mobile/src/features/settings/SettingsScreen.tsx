import type { ReactNode } from 'react';
import { StackScreen } from '../../components/Screen';

export const SettingsScreen = (): ReactNode => <StackScreen title="Settings" />;
