import { useIsFocused } from '@react-navigation/native';
import { use, useEffect, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OverlaysHidden } from '../../components/Overlay';
import { Rise } from '../../components/Rise';
import { TAB_BAR_SPACE, useNoticeSpace } from '../../components/Screen';
import { api } from '../../core/api';
import { useSynced } from '../../sync/hooks';
import { COLUMN_WIDTH, GUTTER } from '../../theme/theme';
import { NoticeCard } from './parts/NoticeCard';

/** Only a user who wants push has their device registered for it. A failure is made up at the next start. */
function usePushRegistration(): void {
  const wantsPush = useSynced(({ ledger }) =>
    ledger.all('alertRule').some(({ channels }) => channels.includes('push')),
  );
  useEffect(() => {
    if (wantsPush) api.post('/devices', { platform: Platform.OS }).catch(() => undefined);
  }, [wantsPush]);
}

/** The newest notice floats above the tab bar until it is dismissed. It never covers a form. */
export function NoticeHost(): ReactNode {
  const notices = useSynced(({ ledger }) => ledger.all('notice'));
  const isOnTabs = useIsFocused();
  const { bottom } = useSafeAreaInsets();
  const hasNone = notices.length === 0;
  usePushRegistration();
  // The space stays while another screen is open, so that a list keeps its place.
  useEffect(() => (hasNone ? undefined : () => useNoticeSpace.setState({ height: 0 })), [hasNone]);
  // A screen reader would speak a new notice through the lock.
  if (use(OverlaysHidden) || !isOnTabs || hasNone) return null;
  const newest = notices.reduce((best, notice) => (notice.createdAt > best.createdAt ? notice : best));
  return (
    <View
      className="absolute inset-x-0 items-center"
      style={{ bottom: bottom + TAB_BAR_SPACE + 4, paddingHorizontal: GUTTER, pointerEvents: 'box-none' }}
      onLayout={({ nativeEvent }) => useNoticeSpace.setState({ height: nativeEvent.layout.height })}
    >
      <Rise key={newest.id} style={{ width: '100%', maxWidth: COLUMN_WIDTH - 2 * GUTTER }}>
        <NoticeCard notice={newest} all={notices} />
      </Rise>
    </View>
  );
}
