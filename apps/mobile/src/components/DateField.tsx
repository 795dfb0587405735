import type { Day } from '@savings-rate/domain/common/calendar';
import { useId, useState, type ReactNode } from 'react';
import { FONTS, usePalette } from '../theme/theme';
import { FieldFrame, type FieldProps } from './Field';

export interface DateFieldProps extends FieldProps {
  value: Day | undefined;
  /** Undefined when the field is cleared, and not a real day while it is half typed: see `useTypedDay`. */
  onChange: (day: Day | undefined) => void;
  min?: Day;
  max?: Day;
}

/** A browser gives no value for a date that lacks a part. */
function typedIn({ value, validity }: HTMLInputElement): string | undefined {
  return value || (validity.badInput ? '' : undefined);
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
        onChange={(event) => onChange(typedIn(event.target))}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onChange(typedIn(event.target));
        }}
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
