import { selectLines, sumOfSelection } from '@savings-rate/domain/advice/selection';
import { roundedRatio } from '@savings-rate/domain/common/money';
import { newestFirst } from '@savings-rate/domain/ledger/ledger';
import { firstMonthOf } from '@savings-rate/domain/rate/periods';
import type { AdviceFigure } from '@savings-rate/domain/records/advice';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Loading } from '../../components/EmptyState';
import { FigureRow } from '../../components/Row';
import { StackScreen } from '../../components/Screen';
import { useTexts } from '../../i18n/texts';
import { useFormatter } from '../../i18n/useFormatter';
import type { RouteProps } from '../../navigation/routes';
import { useLedger, useWholeFrom } from '../../sync/hooks';
import { TransactionList } from '../transactions/TransactionList';
import { DatedAdvice } from './parts/DatedAdvice';
import { insightsTexts } from './texts';

interface FiguresCardProps {
  figures: readonly AdviceFigure[];
  shown: AdviceFigure;
  onShow: (index: number) => void;
}

/** Each amount of a card, added up again from today's transactions. */
function FiguresCard({ figures, shown, onShow }: FiguresCardProps): ReactNode {
  const [t, format, ledger] = [useTexts(insightsTexts), useFormatter(), useLedger()];
  const isChoice = figures.filter(({ divisor }) => !divisor).length > 1;
  return (
    <Card tight>
      {figures.map((figure, index) => {
        const { label, rows, divisor } = figure;
        const totalCents = sumOfSelection(ledger, rows);
        const cents = roundedRatio(totalCents, divisor ?? 1);
        const notes = [
          divisor && `${format.money(totalCents)} ÷ ${format.number(divisor)}`,
          cents !== figure.cents && t('changedSince'),
          isChoice && figure === shown && t('listedBelow'),
        ];
        return (
          <FigureRow
            key={index}
            testID="figure"
            flush={!isChoice}
            strong={figure === shown}
            label={label}
            note={notes.filter(Boolean).join(' · ')}
            value={format.money(cents)}
            onPress={isChoice && figure !== shown ? () => onShow(index) : undefined}
          />
        );
      })}
    </Card>
  );
}

/** One card, over the transactions behind its figures. */
export function AdviceScreen({ route, navigation }: RouteProps<'Advice'>): ReactNode {
  const [t, ledger, wholeFrom] = [useTexts(insightsTexts), useLedger(), useWholeFrom()];
  const card = ledger.require('advice', route.params.id);
  const { figures = [] } = card;
  const [index, setIndex] = useState(0);
  const isArriving = figures.some(({ rows }) => wholeFrom && firstMonthOf(rows.period) < wholeFrom);
  const shown = isArriving ? undefined : (figures[index] ?? figures[0]);
  const rows = useMemo(
    () =>
      (shown ? selectLines(ledger, shown.rows) : []).sort((a, b) =>
        newestFirst(a.transaction, b.transaction),
      ),
    [ledger, shown],
  );
  const asksForData = card.kind === 'add_data' || (card.kind === 'unseen' && card.metricRef === 'card');

  const header = (
    <View className="pb-1">
      <DatedAdvice card={card} />
      <View className="gap-3">
        {asksForData && <Button label={t('addStatements')} onPress={() => navigation.navigate('Link')} />}
        {shown && (figures.length > 1 || rows.length !== 1) && (
          <FiguresCard figures={figures} shown={shown} onShow={setIndex} />
        )}
        {isArriving && <Loading />}
      </View>
    </View>
  );
  return (
    <StackScreen
      title={t('advice')}
      right={
        <Button
          kind="quiet"
          label={t('seeAll')}
          onPress={() => navigation.navigate('Insights', undefined, { pop: true })}
        />
      }
      list={(props) => <TransactionList {...props} rows={rows} ListHeaderComponent={header} />}
    />
  );
}
