import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { commonTexts } from '../i18n/common';
import { useTexts } from '../i18n/texts';
import type { IconName } from '../theme/icons';
import { usePalette } from '../theme/theme';
import { IconTile } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** 1 where it is the whole page. */
  level?: 1 | 2;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills the free space of a screen that has nothing to show, or that failed. */
export function EmptyState({ icon, title, message, level = 2, children }: EmptyStateProps): ReactNode {
  return (
    <View className="w-full max-w-[400px] grow items-center justify-center gap-3 self-center px-4 py-8">
      <IconTile name={icon} size={64} />
      <Text variant="title" level={level} className="mt-1 text-center">
        {title}
      </Text>
      {message ? (
        <Text tone="muted" className="text-center">
          {message}
        </Text>
      ) : null}
      {children ? <View className="mt-3 gap-2 self-stretch">{children}</View> : null}
    </View>
  );
}

export function Loading(): ReactNode {
  const t = useTexts(commonTexts);
  return (
    <View className="grow items-center justify-center p-8">
      <ActivityIndicator size="large" aria-label={t('loading')} color={usePalette().accent} />
    </View>
  );
}

/** `Loading` before there is a screen to put it in. */
export function LoadingPage(): ReactNode {
  const t = useTexts(commonTexts);
  return (
    <View role="main" className="grow">
      <Text level={1} className="absolute opacity-0">
        {t('appName')}
      </Text>
      <Loading />
    </View>
  );
}
