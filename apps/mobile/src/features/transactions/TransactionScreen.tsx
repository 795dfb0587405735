import { CATEGORIES } from '@savings-rate/domain/categories';
import { capitalize } from '@savings-rate/domain/format';
import { countedMonth } from '@savings-rate/domain/records/transaction';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { ChoiceRow } from '../../components/ChoiceRow';
import { useProGate } from '../../components/Pro';
import { ListRow, SwitchRow } from '../../components/Row';
import { StackScreen } from '../../components/Screen';
import { commonTexts } from '../../i18n/common';
import { useLocale, useTexts } from '../../i18n/texts';
import { useFormatter } from '../../i18n/useFormatter';
import type { RouteProps } from '../../navigation/routes';
import { submit } from '../../sync/actions';
import { useLedger } from '../../sync/hooks';
import { CategoryRow } from './parts/CategoryRow';
import { contextChoices } from './parts/choices';
import { NotesField } from './parts/NotesField';
import { flowOf } from './parts/rowSummary';
import { SummaryCard } from './parts/SummaryCard';
import { detailTexts, listTexts, partTexts } from './texts';

const MONTH_SHIFTS = [-1, 0, 1] as const;

export function TransactionScreen({ route, navigation }: RouteProps<'Transaction'>): ReactNode {
  const [t, list, parts] = [useTexts(detailTexts), useTexts(listTexts), useTexts(partTexts)];
  const common = useTexts(commonTexts);
  const [ledger, locale, format] = [useLedger(), useLocale(), useFormatter()];
  const { locked, gate } = useProGate();
  const { id } = route.params;
  const transaction = ledger.require('transaction', id);
  const { date, currency, splits, allocations } = transaction;

  const months = MONTH_SHIFTS.map((shift) => ({
    value: shift,
    label: capitalize(format.month(countedMonth({ date, monthShift: shift || undefined }), 'monthYear')),
    detail: shift === 0 ? t('ownMonth') : undefined,
  }));
  const splitLines = splits?.map(
    ({ categoryId, amountCents }) =>
      `${CATEGORIES[categoryId].name[locale]} · ${flowOf(format, amountCents, currency)}`,
  );
  const allocationLines = allocations?.map(({ goalId = '', contextId, amountCents }) => {
    const name = contextId ? common(contextId) : ledger.get('goal', goalId)?.name;
    return `${name} · ${format.money(amountCents, { currency })}`;
  });
  const splitRow = (
    <ListRow
      bare
      chevron
      title={parts('split')}
      detail={splitLines?.join('\n') ?? parts('splitDetail')}
      locked={locked}
      onPress={gate(() => navigation.navigate('Split', { id }))}
    />
  );

  return (
    <StackScreen title={t('title')}>
      <SummaryCard transaction={transaction} />
      <Card tight>
        {splits ? splitRow : <CategoryRow key={id} transaction={transaction} />}
        <ChoiceRow<(typeof MONTH_SHIFTS)[number]>
          title={t('countsIn')}
          note={t('countsInHint')}
          choices={months}
          value={transaction.monthShift ?? 0}
          onChoose={(monthShift) => submit('editTransaction', { id, monthShift })}
        />
        <SwitchRow
          label={t('exclude')}
          value={transaction.excludedFromRate ?? false}
          onChange={(excludedFromRate) => submit('editTransaction', { id, excludedFromRate })}
        />
      </Card>
      <NotesField key={id} transaction={transaction} />
      <Card tight>
        {!splits && splitRow}
        <ListRow
          bare
          chevron
          title={parts('allocations')}
          detail={allocationLines?.join('\n') ?? parts('allocationsDetail')}
          locked={locked}
          onPress={gate(() => navigation.navigate('Allocate', { id }))}
        />
        <ChoiceRow
          pro
          title={list('context')}
          choices={contextChoices(locale)}
          value={transaction.contextId ?? 'personal'}
          onChoose={(contextId) => submit('editTransaction', { id, contextId })}
        />
      </Card>
    </StackScreen>
  );
}
