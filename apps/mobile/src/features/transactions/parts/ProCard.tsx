import { useNavigation } from '@react-navigation/native';
import { CATEGORIES } from '@savings-rate/domain/transactions/categories';
import type { Transaction } from '@savings-rate/domain/records/transaction';
import { memo, type ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { ChoiceRow } from '../../../components/Chooser';
import { useProGate } from '../../../components/useProGate';
import { ListRow } from '../../../components/Row';
import { commonTexts } from '../../../i18n/common';
import { useLocale, useTexts } from '../../../i18n/texts';
import { useFormatter } from '../../../i18n/useFormatter';
import { submit } from '../../../sync/actions';
import { useSynced } from '../../../sync/hooks';
import { partTexts } from '../texts';
import { contextChoices } from './choices';
import { PayeeContextRow } from './PayeeContextRow';
import { flowOf } from './rowSummary';

export function SplitRow({
  id,
  currency,
  splits,
}: Pick<Transaction, 'id' | 'currency' | 'splits'>): ReactNode {
  const [t, locale, format, navigation] = [useTexts(partTexts), useLocale(), useFormatter(), useNavigation()];
  const { locked, gate } = useProGate();
  const lines = splits?.map(
    ({ categoryId, amountCents }) =>
      `${CATEGORIES[categoryId].name[locale]} · ${flowOf(format, amountCents, currency)}`,
  );
  return (
    <ListRow
      bare
      chevron
      title={t('split')}
      detail={lines?.join('\n') ?? t('splitDetail')}
      locked={locked}
      onPress={gate(() => navigation.navigate('Split', { id }))}
    />
  );
}

type ProCardProps = Pick<Transaction, 'id' | 'currency' | 'splits' | 'allocations' | 'contextId'>;

/** The split is offered here until there is one, which then stands in place of the category. */
export const ProCard = memo(function ProCard(transaction: ProCardProps): ReactNode {
  const [t, common] = [useTexts(partTexts), useTexts(commonTexts)];
  const [locale, format, navigation] = [useLocale(), useFormatter(), useNavigation()];
  const goals = useSynced(({ ledger }) => ledger.all('goal'));
  const { locked, gate } = useProGate();
  const { id, currency, splits, allocations } = transaction;
  const lines = allocations?.map(({ goalId, contextId, amountCents }) => {
    const name = contextId ? common(contextId) : goals.find((goal) => goal.id === goalId)?.name;
    return `${name} · ${format.money(amountCents, { currency })}`;
  });
  return (
    <Card tight>
      {!splits && <SplitRow id={id} currency={currency} />}
      <ListRow
        bare
        chevron
        title={t('allocations')}
        detail={lines?.join('\n') ?? t('allocationsDetail')}
        locked={locked}
        onPress={gate(() => navigation.navigate('Allocate', { id }))}
      />
      <ChoiceRow
        pro
        title={common('context')}
        choices={contextChoices(locale)}
        value={transaction.contextId ?? 'personal'}
        onChoose={(contextId) => submit('editTransaction', { id, contextId })}
      />
      <PayeeContextRow id={id} />
    </Card>
  );
});
