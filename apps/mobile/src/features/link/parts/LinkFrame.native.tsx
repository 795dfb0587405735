import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WebView } from 'react-native-webview';
import { Loading } from '../../../components/EmptyState';
import { usePalette } from '../../../theme/theme';
import type { LinkFrameProps } from './LinkFrame';

export function LinkFrame({ url, title, onMessage, onFailure }: LinkFrameProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <WebView
      aria-label={title}
      source={{ uri: url }}
      incognito
      startInLoadingState
      renderLoading={() => (
        <View className="absolute inset-0 bg-page">
          <Loading />
        </View>
      )}
      style={{ backgroundColor: usePalette().page, marginBottom: bottom }}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onError={onFailure}
    />
  );
}
