import type { ReactNode } from 'react';

export const CelebrationHost = (): ReactNode => null;
