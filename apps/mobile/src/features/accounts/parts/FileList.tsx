import { gapsIn } from '@savings-rate/domain/common/coverage';
import type { Account, AccountFile, DayRange } from '@savings-rate/domain/records/banking';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/Button';
import { ListRow } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useRemoval } from '../../../components/useRemoval';
import { useTexts } from '../../../i18n/texts';
import { useFormatter } from '../../../i18n/useFormatter';
import { accountTexts } from '../texts';

function useDays(): (range: DayRange) => string {
  const t = useTexts(accountTexts);
  const format = useFormatter();
  return ({ from, to }) => t('days', { from: format.day(from, 'dayYear'), to: format.day(to, 'dayYear') });
}

function FileRow({ account, file }: { account: Account; file: AccountFile }): ReactNode {
  const t = useTexts(accountTexts);
  const days = useDays();
  const name = file.name || t('earlierFiles');
  const removing = useRemoval<{ removedCount: number }>({
    title: t('removeTitle', { name }),
    message: t(account.files?.length === 1 ? 'removeOnlyMessage' : 'removeMessage'),
    confirmLabel: t('remove'),
    path: `/accounts/${encodeURIComponent(account.id)}/files/${encodeURIComponent(file.id)}`,
    outcome: ({ removedCount }) => t('removed', { count: removedCount }),
  });
  return (
    <ListRow
      bare
      title={name}
      detail={[file.dates && days(file.dates), t('rows', { count: file.rowCount })]
        .filter(Boolean)
        .join(' · ')}
      trailing={<IconButton icon="trash" label={t('removeNamed', { name })} {...removing} />}
    />
  );
}

/** The days between an account's files that none of them covers, with what the balances say is missing. */
export function MissingDays({ account }: { account: Account }): ReactNode {
  const t = useTexts(accountTexts);
  const format = useFormatter();
  const days = useDays();
  const { coverage, balanceJumps, currency } = account;
  const [from, to] = [coverage[0]?.from, coverage.at(-1)?.to];
  return (from && to ? gapsIn(coverage, { from, to }) : []).map((gap) => {
    const cents = balanceJumps?.find((jump) => jump.from === gap.from)?.cents;
    const amount = cents && format.money(Math.abs(cents), { currency });
    return (
      <Text key={gap.from} variant="caption" tone="bad" className="pb-2">
        {t('missing', { days: days(gap) })}{' '}
        {amount ? t(cents > 0 ? 'balanceFell' : 'balanceRose', { amount }) : null}
      </Text>
    );
  });
}

/** An account's files, the last added first. */
export function FileList({ account }: { account: Account }): ReactNode {
  const t = useTexts(accountTexts);
  if (!account.files) return null;
  return (
    <View>
      <Text variant="label" tone="muted" level={3}>
        {t('files')}
      </Text>
      {[...account.files].reverse().map((file) => (
        <FileRow key={file.id} account={account} file={file} />
      ))}
    </View>
  );
}
