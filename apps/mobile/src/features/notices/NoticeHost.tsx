import type { ReactNode } from 'react';

export const NoticeHost = (): ReactNode => null;
