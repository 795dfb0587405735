import type { ReactNode } from 'react';
import { TabScreen } from '../../components/Screen';

export const GoalsScreen = (): ReactNode => <TabScreen title="Goals" />;
