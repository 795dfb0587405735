import type { ContextId } from '@savings-rate/domain/records/fields';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { commonTexts } from '../../../i18n/common';
import { useTexts } from '../../../i18n/texts';
import { explanationTexts } from '../texts';

export function ContextLine({ context }: { context: ContextId | undefined }): ReactNode {
  const t = useTexts(explanationTexts);
  const common = useTexts(commonTexts);
  if (!context) return null;
  return (
    <View className="flex-row items-center gap-2 rounded-tile bg-tint px-4 py-2">
      <Icon name="funnel" size={14} tone="link" />
      <Text variant="label" tone="link" className="flex-1">
        {t('contextOnly', { context: common(context) })}
      </Text>
    </View>
  );
}
