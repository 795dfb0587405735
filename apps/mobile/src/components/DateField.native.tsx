import DateTimePicker from '@react-native-community/datetimepicker';
import { makeDay, type Day } from '@savings-rate/domain/common/calendar';
import { useCallback, useState, type ReactNode } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { commonTexts } from '../i18n/common';
import { useLocale, useTexts } from '../i18n/texts';
import { useFormatter } from '../i18n/useFormatter';
import { useToday } from '../sync/hooks';
import { usePalette, useScheme } from '../theme/theme';
import { IconButton } from './Button';
import type { DateFieldProps } from './DateField';
import { FieldFrame } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

// The system's picker speaks in local instants. Noon is in the same day whatever the clocks do.
const atNoon = (day: Day): Date => new Date(`${day}T12:00:00`);
const dayOf = (date: Date): Day => makeDay(date.getFullYear(), date.getMonth() + 1, date.getDate());

export function DateField({ value, onChange, min, max, ...field }: DateFieldProps): ReactNode {
  const t = useTexts(commonTexts);
  const format = useFormatter();
  const locale = useLocale();
  const today = useToday();
  const scheme = useScheme();
  const { link } = usePalette();
  const [open, setOpen] = useState(false);
  const shown = value ? format.day(value, 'dayYear') : t('chooseDate');
  // Android's dialog goes back to `value` whenever these change, losing the day that was being chosen.
  const close = useCallback(() => setOpen(false), []);
  const choose = useCallback(
    (_event: unknown, date: Date) => {
      // Android's dialog has closed by now; iOS's calendar stays, as it also reports a turned year.
      setOpen(Platform.OS === 'ios');
      onChange(dayOf(date));
    },
    [onChange],
  );
  return (
    <View>
      <FieldFrame {...field} focused={open}>
        <Touch
          aria-label={field.label}
          aria-valuetext={shown}
          className="min-h-11 flex-1 flex-row items-center gap-2 px-3"
          onPress={() => {
            Keyboard.dismiss();
            setOpen(!open);
          }}
        >
          <Icon name="calendar-outline" />
          <Text tone={value ? 'ink' : 'muted'}>{shown}</Text>
        </Touch>
        {value ? (
          <IconButton
            icon="close"
            label={t('clearField', { label: field.label })}
            onPress={() => onChange(undefined)}
          />
        ) : null}
      </FieldFrame>
      {open && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          locale={locale}
          themeVariant={scheme}
          accentColor={link}
          value={atNoon(value ?? min ?? today)}
          minimumDate={min ? atNoon(min) : undefined}
          maximumDate={max ? atNoon(max) : undefined}
          onDismiss={close}
          onValueChange={choose}
        />
      )}
    </View>
  );
}
