import type { ReactNode } from 'react';
import { View } from 'react-native';

const FILLS = { accent: 'bg-accent', good: 'bg-good', bad: 'bg-bad' } as const;

interface ProgressBarProps {
  /** From 0 to 1; anything beyond is cut off. */
  share: number;
  tone?: keyof typeof FILLS;
  thick?: boolean;
}

/** Screen readers skip it, so the text beside it must say the same. */
export function ProgressBar({ share, tone = 'accent', thick }: ProgressBarProps): ReactNode {
  const percent = Math.min(100, Math.max(0, share * 100 || 0));
  return (
    <View aria-hidden className={`overflow-hidden rounded-full bg-line ${thick ? 'h-3' : 'h-1.5'}`}>
      <View className={`h-full rounded-full ${FILLS[tone]}`} style={{ width: `${percent}%` }} />
    </View>
  );
}
