import type { ReactNode } from 'react';
import { StackScreen } from '../../components/Screen';

export const FigureScreen = (): ReactNode => <StackScreen title="Figure" />;
