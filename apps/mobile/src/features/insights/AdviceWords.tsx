import type { AdviceCard } from '@savings-rate/domain/records/advice';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';

interface AdviceWordsProps {
  card: AdviceCard;
  /** Cuts a very long name short, so that the dashboard keeps its size. */
  brief?: boolean;
}

export function AdviceWords({ card: { title, body }, brief }: AdviceWordsProps): ReactNode {
  return (
    <View className="gap-0.5">
      <Text variant="strong" numberOfLines={brief ? 2 : undefined}>
        {title}
      </Text>
      <Text variant="caption" numberOfLines={brief ? 4 : undefined}>
        {body}
      </Text>
    </View>
  );
}
