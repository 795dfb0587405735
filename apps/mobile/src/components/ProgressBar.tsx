import type { ReactNode } from 'react';
import { View } from 'react-native';

const FILLS = { accent: 'bg-accent', good: 'bg-good', bad: 'bg-bad' } as const;

interface ProgressBarProps {
  /** From 0 to 1; anything beyond is cut off. */
  share: number;
  /** For screen readers. Leave it out when the text beside the bar says the same. */
  label?: string;
  tone?: keyof typeof FILLS;
  thick?: boolean;
}

export function ProgressBar({ share, label, tone = 'accent', thick }: ProgressBarProps): ReactNode {
  const percent = Math.min(100, Math.max(0, share * 100 || 0));
  return (
    <View
      {...(label
        ? {
            accessible: true,
            role: 'progressbar',
            'aria-label': label,
            'aria-valuenow': Math.floor(percent),
            'aria-valuemin': 0,
            'aria-valuemax': 100,
          }
        : { 'aria-hidden': true })}
      className={`overflow-hidden rounded-full bg-line ${thick ? 'h-3' : 'h-1.5'}`}
    >
      <View className={`h-full rounded-full ${FILLS[tone]}`} style={{ width: `${percent}%` }} />
    </View>
  );
}
