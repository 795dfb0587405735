import type { Month } from '@savings-rate/domain/common/calendar';
import { capitalize } from '@savings-rate/domain/common/format';
import { useState, type ReactNode } from 'react';
import { commonTexts } from '../i18n/common';
import { useTexts } from '../i18n/texts';
import { useFormatter } from '../i18n/useFormatter';
import { Pill, type Choice } from './Pill';
import { ChoiceSheet } from './Sheet';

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
  const [open, setOpen] = useState(false);
  const shown = label ?? capitalize(format.month(value, 'monthYearShort'));
  return (
    <>
      <Pill
        caret
        label={shown}
        aria-label={t(label ? 'periodIs' : 'monthIs', { month: shown })}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceSheet
          title={t(periods ? 'period' : 'month')}
          choices={[
            ...(periods?.() ?? []),
            ...months.map((month) => ({
              value: month,
              label: capitalize(format.month(month, 'monthYear')),
            })),
          ]}
          value={value}
          onChoose={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
