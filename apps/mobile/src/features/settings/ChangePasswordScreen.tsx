import type { ReactNode } from 'react';
import { StackScreen } from '../../components/Screen';

export const ChangePasswordScreen = (): ReactNode => <StackScreen title="ChangePassword" />;
