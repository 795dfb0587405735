import type { ReactNode } from 'react';
import { StackScreen } from '../../components/Screen';

export const AllocateScreen = (): ReactNode => <StackScreen title="Allocate" />;
