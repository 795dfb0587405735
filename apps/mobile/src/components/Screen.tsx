import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
  Platform,
  RefreshControl,
  ScrollView,
  useWindowDimensions,
  View,
  type RefreshControlProps,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { useRequest } from '../core/useRequest';
import { commonTexts } from '../i18n/common';
import { useTexts } from '../i18n/texts';
import { refreshBanks } from '../sync/actions';
import { COLUMN_WIDTH, GUTTER, SHADOWS, usePalette } from '../theme/theme';
import { IconButton } from './Button';
import { Rise } from './Rise';
import { Text } from './Text';
import { showError } from './toast';

/** What the floating tab bar covers, above the safe area. */
export const TAB_BAR_SPACE = 84;
/** What a notice covers above the tab bar. */
export const useNoticeSpace = create(() => ({ height: 0 }));
const GAP = 12;
const IS_WEB = Platform.OS === 'web';

/** To spread on the list that a screen hosts. */
export interface ListProps {
  contentContainerStyle: ViewStyle;
  refreshControl: ReactElement<RefreshControlProps> | undefined;
  keyboardShouldPersistTaps: 'handled';
}

export interface ScreenProps {
  title: string;
  /** Controls at the right of the header. */
  right?: ReactNode;
  /** Pull-to-refresh on phones, and a Refresh button on the web. */
  refreshable?: boolean;
  /** Draws a list that scrolls by itself. The children then stay fixed above it. */
  list?: (props: ListProps) => ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** 12 apart, in a centred column that scrolls. */
  children?: ReactNode;
}

interface FrameProps extends ScreenProps {
  header: (refreshButton: ReactNode) => ReactNode;
  bottomSpace: number;
}

function Frame({ title, header, refreshable, list, footer, bottomSpace, children }: FrameProps): ReactNode {
  const t = useTexts(commonTexts);
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { accent } = usePalette();
  const { busy, run } = useRequest(({ message }) => showError(message));
  const refresh = (): void => run(refreshBanks);
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const { width } = useWindowDimensions();
  const margin = Math.max(insets.left, insets.right, (width - COLUMN_WIDTH) / 2);
  const column = { paddingHorizontal: margin + GUTTER };
  const paddingBottom = insets.bottom + bottomSpace;
  const scrolling: ListProps = {
    contentContainerStyle: {
      // The right margin is left free, so that a desktop's scroll bar takes from it and not from the cards.
      maxWidth: width - margin,
      paddingLeft: margin + GUTTER,
      paddingRight: GUTTER,
      paddingTop: list && children ? 0 : GAP,
      paddingBottom: footer ? GAP : paddingBottom,
    },
    refreshControl:
      refreshable && !IS_WEB ? (
        <RefreshControl refreshing={busy} onRefresh={refresh} tintColor={accent} colors={[accent]} />
      ) : undefined,
    keyboardShouldPersistTaps: 'handled',
  };

  return (
    <View role="main" className="flex-1 bg-page">
      <View style={[column, { zIndex: 1 }]}>
        {header(
          refreshable && IS_WEB && (
            <IconButton icon="refresh" label={t('refresh')} busy={busy} onPress={refresh} />
          ),
        )}
      </View>
      <Rise style={{ flex: 1 }}>
        {list ? (
          <>
            {children ? <View style={[column, { paddingTop: GAP, gap: 4 }]}>{children}</View> : null}
            <View className="flex-1">{list(scrolling)}</View>
          </>
        ) : (
          <ScrollView
            {...scrolling}
            contentContainerStyle={[scrolling.contentContainerStyle, { flexGrow: 1, gap: GAP }]}
          >
            {children}
          </ScrollView>
        )}
      </Rise>
      {footer ? <View style={[column, { paddingTop: 8, paddingBottom, gap: 8 }]}>{footer}</View> : null}
    </View>
  );
}

/** One of the five tabs, under its hanging header card. It is refreshable unless told otherwise. */
export function TabScreen({ refreshable = true, ...props }: ScreenProps): ReactNode {
  const t = useTexts(commonTexts);
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const header = (refreshButton: ReactNode): ReactNode => (
    <View
      className="flex-row items-center rounded-b-[28px] border border-t-0 border-line bg-card pb-2.5 pl-5 pr-3"
      style={[SHADOWS.faint, { paddingTop: Math.max(top, 12) }]}
    >
      <Text variant="title" level={1} className="flex-1">
        {props.title}
      </Text>
      {props.right}
      {refreshButton}
      <IconButton
        icon="settings-outline"
        label={t('settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
  const bottomSpace = TAB_BAR_SPACE + 8 + useNoticeSpace(({ height }) => height);
  return <Frame {...props} refreshable={refreshable} header={header} bottomSpace={bottomSpace} />;
}

/** A screen above the tabs, with a back button when there is somewhere to go back to. */
export function StackScreen(props: ScreenProps): ReactNode {
  const t = useTexts(commonTexts);
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const header = (refreshButton: ReactNode): ReactNode => (
    <View className="flex-row items-center gap-2.5 pb-1" style={{ paddingTop: top + GAP }}>
      {navigation.canGoBack() && (
        <IconButton
          outlined
          icon="chevron-back"
          tone="ink"
          label={t('back')}
          onPress={() => navigation.goBack()}
        />
      )}
      <View className="min-h-11 flex-1 justify-center">
        <Text variant="title" level={1} numberOfLines={2}>
          {props.title}
        </Text>
      </View>
      {props.right}
      {refreshButton}
    </View>
  );
  return <Frame {...props} header={header} bottomSpace={GUTTER} />;
}
