import { useNavigation } from '@react-navigation/native';
import type { Notice } from '@savings-rate/domain/records/user';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { IconTile } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useTexts } from '../../../i18n/texts';
import { submit } from '../../../sync/actions';
import { SHADOWS } from '../../../theme/theme';
import { noticeTexts } from '../texts';

const dismiss = ({ id }: Notice): boolean => submit('dismissNotice', { id });

/** One notice out of all that wait. */
export function NoticeCard({ notice, all }: { notice: Notice; all: readonly Notice[] }): ReactNode {
  const t = useTexts(noticeTexts);
  const navigation = useNavigation();
  const { title, body, about } = notice;
  const isAboutSeveral = about?.otherIds !== undefined;
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  function open({ kind, id }: NonNullable<Notice['about']>): void {
    // A notice about a bank goes by itself, once the bank is reconnected.
    if (kind === 'link') return navigation.navigate('Link', { linkId: id });
    if (kind === 'transaction' && isAboutSeveral) return navigation.navigate('Notice', { id: notice.id });
    dismiss(notice);
    if (kind === 'transaction') navigation.navigate('Transaction', { id });
    else navigation.navigate('RecurringCharges');
  }

  return (
    <View
      role="region"
      aria-label={t('notice')}
      aria-live="polite"
      className="flex-row gap-3 rounded-card border border-accent bg-card p-3"
      style={SHADOWS.floating}
    >
      <IconTile name={about?.kind === 'link' ? 'warning' : 'notifications'} />
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        {!isAboutSeveral && <Text variant="caption">{body}</Text>}
        <View className={`flex-row flex-wrap gap-x-5 ${about ? '-mb-2' : ''}`}>
          {about && (
            <Button
              kind="quiet"
              className="!justify-start"
              label={t(about.kind)}
              onPress={() => open(about)}
            />
          )}
          {all.length > 1 && (
            <Button
              kind="quiet"
              label={t('dismissAll', { count: all.length })}
              onPress={() => all.forEach(dismiss)}
            />
          )}
        </View>
      </View>
      <IconButton icon="close" label={t('dismiss')} className="-m-2" onPress={() => dismiss(notice)} />
    </View>
  );
}
