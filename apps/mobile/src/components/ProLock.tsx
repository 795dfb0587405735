import type { ReactNode } from 'react';
import { View } from 'react-native';
import { commonTexts } from '../i18n/common';
import { useTexts } from '../i18n/texts';
import { Icon } from './Icon';

export function ProLock(): ReactNode {
  const t = useTexts(commonTexts);
  return (
    <View
      role="img"
      aria-label={t('needsPro')}
      className="h-[18px] w-[18px] items-center justify-center rounded-full bg-accent"
    >
      <Icon name="lock-closed" size={10} tone="onAccent" />
    </View>
  );
}
