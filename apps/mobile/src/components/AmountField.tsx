import type { Cents } from '@savings-rate/domain/common/money';
import { Refusal } from '@savings-rate/domain/common/refusal';
import { amountAsTyped, parseAmount } from '@savings-rate/domain/common/typedAmount';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useLocale } from '../i18n/texts';
import { useProfile } from '../sync/hooks';
import { TextField, type TextFieldProps } from './Field';
import { Text } from './Text';

export interface AmountFieldProps extends TextFieldProps {
  /** Named in the field when it is not the home currency. */
  currency?: string;
  /** Offers a keypad that has a minus sign. */
  signed?: boolean;
}

// Only a browser's full keyboard and iOS's punctuation keypad have a minus sign.
const SIGNED_KEYPAD = Platform.select<Partial<TextFieldProps>>({
  ios: { keyboardType: 'numbers-and-punctuation' },
  android: { keyboardType: 'numeric' },
  default: {},
});

/** Holds an amount as it is typed. Read it with `useTypedAmount`, or `parseAmount` for a list of them. */
export function AmountField({ currency, signed, ...field }: AmountFieldProps): ReactNode {
  const { homeCurrency } = useProfile();
  const unit = currency === undefined || currency === homeCurrency ? '$' : currency;
  const isUnitFirst = useLocale() === 'en' && unit === '$';
  const unitText = (
    <Text tone="muted" className={isUnitFirst ? '-mr-2 pl-3' : 'pr-3'}>
      {unit}
    </Text>
  );
  return (
    <TextField
      {...(signed ? SIGNED_KEYPAD : { inputMode: 'decimal' })}
      autoComplete="off"
      autoCorrect={false}
      selectTextOnFocus
      {...(isUnitFirst ? { leading: unitText } : { trailing: unitText })}
      {...field}
    />
  );
}

export interface TypedAmount {
  /** To spread on an `AmountField`. */
  field: { value: string; onChangeText: (text: string) => void };
  /** Undefined while the text is blank or cannot be read; `problem` then says why. */
  cents: Cents | undefined;
  problem: string | undefined;
  isBlank: boolean;
  isChanged: boolean;
  /** What `refuse` was last told, until the text changes. */
  refused: string | undefined;
  refuse(problem: string | undefined): void;
}

export function useTypedAmount(initialCents?: Cents | null): TypedAmount {
  const locale = useLocale();
  const [initial] = useState(typeof initialCents === 'number' ? amountAsTyped(initialCents, locale) : '');
  const [{ value, refused }, setTyped] = useState<{ value: string; refused?: string }>({ value: initial });
  const read = parseAmount(value, locale);
  return {
    field: { value, onChangeText: (text) => setTyped({ value: text }) },
    cents: read instanceof Refusal ? undefined : read,
    problem: read instanceof Refusal ? read.text[locale] : undefined,
    isBlank: value.trim() === '',
    isChanged: value !== initial,
    refused,
    refuse: (problem) => setTyped({ value, refused: problem }),
  };
}
