import type { Month } from '@savings-rate/domain/common/calendar';
import { capitalize } from '@savings-rate/domain/common/format';
import type { ReactNode } from 'react';
import { commonTexts } from '../i18n/common';
import { useTexts } from '../i18n/texts';
import { useFormatter } from '../i18n/useFormatter';
import { Chooser } from './Chooser';
import { Pill, type Choice } from './Pill';

interface MonthPickerProps {
  value: Month;
  /** The months on offer, in the order to show. */
  months: readonly Month[];
  /** Longer periods, listed first. They are asked for only once the sheet opens. */
  periods?: () => Choice<string>[];
  /** Names the value when it is one of those. */
  label?: string;
  onChange: (month: Month) => void;
}

/** A pill that names the month and opens a sheet of the others. */
export function MonthPicker({ value, months, periods, label, onChange }: MonthPickerProps): ReactNode {
  const t = useTexts(commonTexts);
  const format = useFormatter();
  const shown = label ?? capitalize(format.month(value, 'monthYearShort'));
  const spoken = t(label ? 'periodIs' : 'monthIs', { month: shown });
  const choices = (): Choice<string>[] => [
    ...(periods?.() ?? []),
    ...months.map((month) => ({ value: month, label: capitalize(format.month(month, 'monthYear')) })),
  ];
  return (
    <Chooser title={t(periods ? 'period' : 'month')} choices={choices} value={value} onChoose={onChange}>
      {(control) => <Pill caret label={shown} aria-label={spoken} {...control} />}
    </Chooser>
  );
}
