import { accountLabel } from '@savings-rate/domain/records/accountLabel';
import type { Month } from '@savings-rate/domain/common/calendar';
import { capitalize } from '@savings-rate/domain/common/format';
import type { Filters } from '@savings-rate/domain/transactions/search';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { IconButton } from '../../../components/Button';
import { Chooser, type ChooserProps } from '../../../components/Chooser';
import { TextField } from '../../../components/Field';
import { Pill } from '../../../components/Pill';
import { commonTexts } from '../../../i18n/common';
import { useLocale, useTexts } from '../../../i18n/texts';
import { useFormatter } from '../../../i18n/useFormatter';
import { useLedger, useWholeFrom } from '../../../sync/hooks';
import { listTexts } from '../texts';
import { categoryChoices, contextChoices } from './choices';

interface FilterPillProps<Value> extends Omit<ChooserProps<Value | undefined>, 'children'> {
  allLabel: string;
  /** Names a value that may no longer be among the choices. */
  name?: string;
}

function FilterPill<Value>({ allLabel, name, choices, ...chooser }: FilterPillProps<Value>): ReactNode {
  const t = useTexts(listTexts);
  const { title, value } = chooser;
  const isSet = value !== undefined;
  const chosen = isSet ? (name ?? choices().find((choice) => choice.value === value)?.label) : undefined;
  const spoken = chosen && t('filterIs', { filter: title, value: chosen });
  return (
    <Chooser {...chooser} choices={() => [{ value: undefined, label: allLabel }, ...choices()]}>
      {(control) => <Pill label={chosen ?? title} aria-label={spoken} selected={isSet} {...control} />}
    </Chooser>
  );
}

interface FilterBarProps {
  filters: Filters;
  onChange: (changed: Filters) => void;
}

export function FilterBar({ filters, onChange }: FilterBarProps): ReactNode {
  const t = useTexts(listTexts);
  const common = useTexts(commonTexts);
  const [ledger, locale, format] = [useLedger(), useLocale(), useFormatter()];
  const wholeFrom = useWholeFrom() ?? '';
  const { text = '' } = filters;
  const nameOfMonth = (month: Month): string => capitalize(format.month(month, 'monthYear'));
  return (
    <>
      <TextField
        hideLabel
        label={t('search')}
        placeholder={t('search')}
        icon="search"
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        value={text}
        onChangeText={(typed) => onChange({ text: typed })}
        trailing={
          text !== '' && (
            <IconButton icon="close-circle" label={t('clearSearch')} onPress={() => onChange({ text: '' })} />
          )
        }
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="-mx-4"
        contentContainerClassName="gap-1.5 px-4"
      >
        <FilterPill
          title={common('month')}
          allLabel={t('allMonths')}
          choices={() =>
            ledger
              .months()
              .filter((month) => month >= wholeFrom)
              .map((value) => ({ value, label: nameOfMonth(value) }))
          }
          value={filters.month}
          name={filters.month && nameOfMonth(filters.month)}
          onChoose={(month) => onChange({ month })}
        />
        <FilterPill
          title={t('account')}
          allLabel={t('allAccounts')}
          choices={() =>
            ledger
              .all('account')
              .map((account) => ({ value: account.id, label: accountLabel(account) }))
              .sort((a, b) => a.label.localeCompare(b.label, locale))
          }
          value={filters.accountId}
          onChoose={(accountId) => onChange({ accountId })}
        />
        <FilterPill
          title={t('category')}
          allLabel={t('allCategories')}
          choices={() => categoryChoices(locale)}
          value={filters.categoryId}
          onChoose={(categoryId) => onChange({ categoryId })}
        />
        <FilterPill
          pro
          title={common('context')}
          allLabel={t('allContexts')}
          choices={() => contextChoices(locale)}
          value={filters.contextId}
          onChoose={(contextId) => onChange({ contextId })}
        />
      </ScrollView>
    </>
  );
}
