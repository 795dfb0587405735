import { accountLabel } from '@savings-rate/domain/records/accountLabel';
import type { Month } from '@savings-rate/domain/common/calendar';
import { capitalize } from '@savings-rate/domain/common/format';
import type { Filters } from '@savings-rate/domain/transactions/search';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { IconButton } from '../../../components/Button';
import { TextField } from '../../../components/Field';
import { Pill, type Choice } from '../../../components/Pill';
import { useProGate } from '../../../components/Pro';
import { ChoiceSheet } from '../../../components/Sheet';
import { commonTexts } from '../../../i18n/common';
import { useLocale, useTexts } from '../../../i18n/texts';
import { useFormatter } from '../../../i18n/useFormatter';
import { useLedger, useWholeFrom } from '../../../sync/hooks';
import { listTexts } from '../texts';
import { categoryChoices, contextChoices } from './choices';

interface FilterPillProps<Value> {
  title: string;
  allLabel: string;
  /** Called only once the sheet opens: there may be years of months to name. */
  choices: () => readonly Choice<Value>[];
  value: Value | undefined;
  /** Names a value that may no longer be among the choices. */
  nameOf?: (value: Value) => string;
  onChoose: (value: Value | undefined) => void;
  pro?: boolean;
}

function FilterPill<Value>(props: FilterPillProps<Value>): ReactNode {
  const { title, allLabel, choices, value, nameOf, onChoose, pro } = props;
  const t = useTexts(listTexts);
  const { locked, gate } = useProGate();
  const [open, setOpen] = useState(false);
  const show = (): void => setOpen(true);
  const chosen =
    value === undefined
      ? undefined
      : (nameOf?.(value) ?? choices().find((choice) => choice.value === value)?.label);
  return (
    <>
      <Pill
        label={chosen ?? title}
        aria-label={chosen && t('filterIs', { filter: title, value: chosen })}
        selected={value !== undefined}
        locked={pro && locked}
        onPress={pro ? gate(show) : show}
      />
      {open && (
        <ChoiceSheet<Value | undefined>
          title={title}
          choices={[{ value: undefined, label: allLabel }, ...choices()]}
          value={value}
          onChoose={onChoose}
          onClose={() => setOpen(false)}
        />
      )}
    </>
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
          nameOf={nameOfMonth}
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
          choices={() => categoryChoices(locale).map((choice) => ({ ...choice, detail: undefined }))}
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
