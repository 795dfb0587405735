import type { ReactNode } from 'react';
import { StackScreen } from '../../components/Screen';

export const LinkScreen = (): ReactNode => <StackScreen title="Link" />;
