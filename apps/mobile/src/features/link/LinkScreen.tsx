import { periodAfterImport } from '@savings-rate/domain/rate/offered';
import { useEffect, useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState, Loading } from '../../components/EmptyState';
import { StackScreen } from '../../components/Screen';
import { showToast } from '../../components/toast';
import { commonTexts } from '../../i18n/common';
import { useTexts } from '../../i18n/texts';
import type { RouteProps } from '../../navigation/routes';
import { syncNow } from '../../sync/actions';
import { useEngine } from '../../sync/hooks';
import { LinkFrame } from './parts/LinkFrame';
import { useLinkPage } from './parts/useLinkPage';
import { linkTexts } from './texts';

/** The link page posts `linked` or `closed` as JSON. A browser extension may post anything. */
function typeOfMessage(data: unknown): unknown {
  try {
    return (JSON.parse(String(data)) as { type?: unknown }).type;
  } catch {
    return undefined;
  }
}

interface AttemptProps extends RouteProps<'Link'> {
  title: string;
  onRetry: () => void;
}

function Attempt({ route: { params = {} }, navigation, title, onRetry }: AttemptProps): ReactNode {
  const t = useTexts(linkTexts);
  const common = useTexts(commonTexts);
  const engine = useEngine();
  const { url, problem } = useLinkPage(params);
  const [stage, setStage] = useState<'open' | 'failed' | 'syncing'>('open');
  const [isFirst] = useState(engine.ledger.count('account') === 0);

  /** An import ends on a number. Onboarding and reconnecting go back to where they were. */
  async function finish(): Promise<void> {
    setStage('syncing');
    const synced = await engine.sync();
    if (!navigation.isFocused()) return;
    if (!synced) showToast(t('comingSoon'));
    const { ledger, wholeFrom } = engine;
    const explains = synced && ledger.profile.onboarded && !params.linkId;
    const view = { today: ledger.today(engine.now()), wholeFrom };
    const month = explains && periodAfterImport(ledger, view, isFirst);
    if (month) navigation.replace('Explanation', { month });
    else navigation.goBack();
  }

  function receive(data: unknown): void {
    const type = typeOfMessage(data);
    if (type === 'linked') void finish();
    else if (type === 'closed') navigation.goBack();
  }

  if (problem || stage === 'failed') {
    const isOffline = !problem || problem.code === 'offline';
    return (
      <EmptyState
        icon={isOffline ? 'cloud-offline' : 'alert-circle'}
        title={t(isOffline ? 'offlineTitle' : 'pageFailed')}
        message={isOffline ? t('offline') : problem.message}
      >
        <Button label={common('retry')} onPress={onRetry} />
      </EmptyState>
    );
  }
  if (!url || stage === 'syncing') return <Loading />;
  return <LinkFrame url={url} title={title} onMessage={receive} onFailure={() => setStage('failed')} />;
}

/** Hosts the server's link page. The app itself never sees a statement or a bank's sign-in. */
export function LinkScreen(props: RouteProps<'Link'>): ReactNode {
  const t = useTexts(linkTexts);
  const [attempt, setAttempt] = useState(0);
  const { linkId, accountId } = props.route.params ?? {};
  const title = t(linkId ? 'bank' : accountId ? 'addFile' : 'link');
  // The page may have stored something before the user went back.
  useEffect(() => () => void syncNow(), []);
  return (
    <StackScreen
      title={title}
      list={() => <Attempt key={attempt} {...props} title={title} onRetry={() => setAttempt(attempt + 1)} />}
    />
  );
}
