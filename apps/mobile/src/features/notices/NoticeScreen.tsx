import { idsIn } from '@savings-rate/domain/alerts/notices';
import { newestFirst } from '@savings-rate/domain/ledger/ledger';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StackScreen } from '../../components/Screen';
import type { RouteProps } from '../../navigation/routes';
import { submit } from '../../sync/actions';
import { useLedger } from '../../sync/hooks';
import { TransactionList } from '../transactions/TransactionList';

/** The transactions that one notice tells of. It is dismissed on leaving, so that a reload still finds it. */
export function NoticeScreen({ route, navigation }: RouteProps<'Notice'>): ReactNode {
  const ledger = useLedger();
  const [notice] = useState(() => ledger.require('notice', route.params.id));
  const rows = useMemo(
    () =>
      idsIn(notice)
        .flatMap((id) => ledger.get('transaction', id) ?? [])
        .sort(newestFirst),
    [ledger, notice],
  );
  useEffect(
    () => navigation.addListener('beforeRemove', () => submit('dismissNotice', { id: notice.id })),
    [navigation, notice],
  );
  return <StackScreen title={notice.title} list={(props) => <TransactionList {...props} rows={rows} />} />;
}
