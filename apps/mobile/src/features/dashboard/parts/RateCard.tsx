import { useNavigation } from '@react-navigation/native';
import { addMonths, monthOf, type Month } from '@savings-rate/domain/common/calendar';
import { capitalize } from '@savings-rate/domain/common/format';
import { isFromFiles } from '@savings-rate/domain/records/providers';
import { questionsOf } from '@savings-rate/domain/questions/questions';
import { explain } from '@savings-rate/domain/rate/explain';
import { latestRatedMonth } from '@savings-rate/domain/rate/months';
import type { ContextId } from '@savings-rate/domain/records/fields';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Text, type TextTone } from '../../../components/Text';
import { useTexts } from '../../../i18n/texts';
import { useFormatter } from '../../../i18n/useFormatter';
import { useLedger, useTier } from '../../../sync/hooks';
import { useExplanation, useMonthTitle, useViewpoint } from '../../explanation/useExplanation';
import { dashboardTexts } from '../texts';
import { ContextChip } from './ContextChip';
import { ExplanationLink } from './ExplanationLink';
import { ChangeLine, RateSentence } from './RateWords';
import { Trend } from './Trend';

const TOO_WIDE_FOR_A_DECIMAL = 1000;

function toneOf(rate: number | null): TextTone {
  if (rate === null) return 'muted';
  return rate < 0 ? 'bad' : 'ink';
}

export function RateCard(): ReactNode {
  const t = useTexts(dashboardTexts);
  const format = useFormatter();
  const navigation = useNavigation();
  const ledger = useLedger();
  const [context, setContext] = useState<ContextId>();
  const view = useViewpoint(context);
  const current = useExplanation(monthOf(view.today), view);
  const { rate, hasData } = current;

  // Statements arrive after their month, so without data the card leads to the latest month with a rate.
  const latestMonth = hasData ? undefined : latestRatedMonth(ledger, view);
  const explained = useMemo(
    () => (latestMonth ? explain(ledger, latestMonth, view) : current),
    [ledger, latestMonth, view, current],
  );
  const isRecent = current.trend.some(({ month }) => month === explained.month);
  const { trend } = isRecent ? current : explained;
  const usesStatements = ledger.all('link').some(isFromFiles);
  // Before payday the card quotes last month's rate, so it says when that one is still in doubt.
  const lastMonth = addMonths(current.month, -1);
  const quotesLastMonth = hasData && current.awaitsPay && current.lastMonthRate !== null;
  const lastMonthChecks = useMemo(
    () => (quotesLastMonth ? questionsOf(ledger, [lastMonth], view.context).length : 0),
    [quotesLastMonth, ledger, lastMonth, view.context],
  );
  const labelFor = (month: Month): string => t('howMonth', { month: capitalize(format.month(month)) });
  const open = (month: Month): void => navigation.navigate('Explanation', { month, context: view.context });

  return (
    <Card tight className="pb-0 pt-4">
      <View className="z-10 flex-row items-center gap-2">
        <Text variant="label" tone="muted" level={2} className="flex-1">
          {useMonthTitle(current.month)}
        </Text>
        {useTier() === 'pro' && (
          <View className="-my-2.5 -mr-1.5">
            <ContextChip value={context} onChange={setContext} />
          </View>
        )}
      </View>
      <View accessible={rate === null} {...(rate === null && { role: 'img', 'aria-label': t('noRate') })}>
        <Text testID="rate" variant={rate === null ? 'noHero' : 'hero'} tone={toneOf(rate)}>
          {format.percent(rate, Math.abs(rate ?? 0) < TOO_WIDE_FOR_A_DECIMAL ? 1 : 0)}
        </Text>
      </View>
      <View className="gap-0.5">
        <RateSentence explanation={current} />
        {latestMonth ? (
          <Text>
            {t.rich('latest', {
              rate: format.percent(explained.rate),
              month: format.month(latestMonth, isRecent ? 'monthName' : 'monthYear'),
            })}
          </Text>
        ) : (
          <ChangeLine explanation={current} />
        )}
      </View>
      {!hasData && usesStatements && (
        <Button
          kind="quiet"
          icon="add"
          label={t('addNewer')}
          className="-mb-2 -ml-0.5 -mt-1.5 self-start"
          onPress={() => navigation.navigate('Link')}
        />
      )}
      {trend.some((point) => point.rate !== null) ? (
        <Trend points={trend} onOpen={open} />
      ) : (
        <View className="h-3" />
      )}
      <ExplanationLink
        label={latestMonth ? labelFor(latestMonth) : t('how')}
        checkCount={explained.checks.length}
        onPress={() => open(explained.month)}
      />
      {lastMonthChecks > 0 && (
        <ExplanationLink
          label={labelFor(lastMonth)}
          checkCount={lastMonthChecks}
          onPress={() => open(lastMonth)}
        />
      )}
    </Card>
  );
}
