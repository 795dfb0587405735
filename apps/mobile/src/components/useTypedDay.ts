import { isDay, type Day } from '@savings-rate/domain/common/calendar';
import { useState } from 'react';
import { commonTexts } from '../i18n/common';
import { useTexts } from '../i18n/texts';
import type { DateFieldProps } from './DateField';

interface TypedDay {
  /** To spread on a `DateField`. */
  field: Pick<DateFieldProps, 'value' | 'onChange'>;
  /** Undefined while the field is empty or half typed; `problem` tells the two apart. */
  day: Day | undefined;
  problem: string | undefined;
}

export function useTypedDay(initial: Day | undefined): TypedDay {
  const t = useTexts(commonTexts);
  const [value, onChange] = useState(initial);
  const isReadable = value === undefined || isDay(value);
  return {
    field: { value, onChange },
    day: isReadable ? value : undefined,
    problem: isReadable ? undefined : t('unfinishedDate'),
  };
}
