import type { Day } from '@savings-rate/domain/calendar';
import { useId, useState, type ReactNode } from 'react';
import { FONTS, usePalette } from '../theme/theme';
import { FieldFrame, type FieldProps } from './Field';

export interface DateFieldProps extends FieldProps {
  value: Day | undefined;
  /** Undefined when the field is cleared. */
  onChange: (day: Day | undefined) => void;
  min?: Day;
  max?: Day;
}

export function DateField({ value, onChange, min, max = '2999-12-31', ...field }: DateFieldProps): ReactNode {
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  const { ink } = usePalette();
  return (
    <FieldFrame {...field} focused={focused} noteId={noteId}>
      <input
        type="date"
        aria-label={field.label}
        aria-invalid={Boolean(field.error)}
        aria-describedby={field.error || field.hint ? noteId : undefined}
        value={value ?? ''}
        min={min}
        max={max}
        onChange={(event) => onChange(event.target.value || undefined)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{
          flex: 1,
          height: 44,
          padding: '0 12px',
          background: 'none',
          color: ink,
          font: `16px ${FONTS.regular}`,
        }}
      />
    </FieldFrame>
  );
}
