import { sumOf } from '@savings-rate/domain/common/money';
import { keptGroups } from '@savings-rate/domain/rate/kept';
import { isLoaded } from '@savings-rate/domain/rate/months';
import type { KeptPart } from '@savings-rate/domain/rate/schema';
import { useMemo, type ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Loading } from '../../components/EmptyState';
import { FigureRow } from '../../components/Row';
import { StackScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useTexts } from '../../i18n/texts';
import { useFormatter } from '../../i18n/useFormatter';
import type { RouteProps } from '../../navigation/routes';
import { useLedger } from '../../sync/hooks';
import { ContextLine } from './parts/ContextLine';
import { keptTexts } from './parts/keptTexts';
import { useViewpoint } from './useExplanation';
import { usePeriodNames } from './usePeriodNames';

const CARDS = {
  savings: ['savings'],
  accounts: ['account', 'between'],
  borrowing: ['borrowing'],
  choices: ['excluded', 'counted_elsewhere', 'counted_here'],
  unseen: ['unseen'],
} as const satisfies Record<string, readonly KeptPart['place'][]>;

function PartRow({ part, onPress }: { part: KeptPart; onPress: () => void }): ReactNode {
  const t = useTexts(keptTexts);
  const format = useFormatter();
  const { place, name, accountType, cents } = part;

  function note(): string | undefined {
    if (accountType === 'credit') return t(cents > 0 ? 'owesLess' : 'owesMore');
    if (place === 'savings') return cents < 0 ? t('takenOut') : undefined;
    if (place === 'borrowing') return t(cents > 0 ? 'repaid' : 'borrowed');
    if (place === 'unseen') return t(cents > 0 ? 'maybeSpending' : 'maybeIncome');
    return place === 'between' ? t('betweenNote') : undefined;
  }

  return (
    <FigureRow
      label={name ?? t(place)}
      note={note()}
      value={format.money(cents, { signed: place === 'account' })}
      onPress={onPress}
    />
  );
}

/** The proof of Kept: where the money is now, in parts that add up to it. */
export function KeptScreen({ route, navigation }: RouteProps<'Kept'>): ReactNode {
  const t = useTexts(keptTexts);
  const format = useFormatter();
  const names = usePeriodNames();
  const ledger = useLedger();
  const period = route.params.month;
  const view = useViewpoint(route.params.context);
  const { context } = view;
  const parts = useMemo(() => keptGroups(ledger, period, context), [ledger, period, context]);
  const keptCents = sumOf(parts, ({ cents }) => cents);
  const amount = format.money(Math.abs(keptCents));
  const open = (figure: string): void => navigation.navigate('Figure', { month: period, figure, context });

  function card(key: keyof typeof CARDS): ReactNode {
    const rows = parts
      .filter((part) => CARDS[key].some((place) => place === part.place))
      .map((part) => <PartRow key={part.figure} part={part} onPress={() => open(part.figure)} />);
    if (rows.length === 0) return null;
    return (
      <Card key={key} tight title={t(key)}>
        {rows}
      </Card>
    );
  }

  if (!isLoaded(period, view)) {
    return (
      <StackScreen title={t('title')}>
        <Loading />
      </StackScreen>
    );
  }
  return (
    <StackScreen title={t(keptCents < 0 ? 'titleOverspent' : 'title')}>
      <ContextLine context={context} />
      <Card className="gap-0.5">
        <Text variant="label" tone="muted">
          {names.dated(period)}
        </Text>
        <Text variant="heading" level={2}>
          {t(keptCents < 0 ? 'overspent' : 'kept', { amount })}
        </Text>
        <Text variant="caption">{t(parts.length > 0 ? 'addsUp' : 'nothing')}</Text>
      </Card>
      {(Object.keys(CARDS) as (keyof typeof CARDS)[]).map(card)}
    </StackScreen>
  );
}
