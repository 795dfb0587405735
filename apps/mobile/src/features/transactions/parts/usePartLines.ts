import { sumOf, type Cents } from '@savings-rate/domain/common/money';
import { Refusal } from '@savings-rate/domain/common/refusal';
import { amountAsTyped, parseAmount } from '@savings-rate/domain/common/typedAmount';
import { useState } from 'react';
import { useLocale } from '../../../i18n/texts';

export interface Part<Target> {
  target: Target;
  /** Positive in the transaction's own direction. */
  cents: Cents;
}

interface TypedLine<Target> {
  key: number;
  target: Target;
  /** Undefined until the user types in it. */
  text?: string;
}

export interface PartLine<Target> extends Part<Target>, TypedLine<Target> {
  text: string;
  /** Why the text is not an amount. */
  error?: string;
}

export interface PartLines<Target> {
  lines: PartLine<Target>[];
  isChanged: boolean;
  /** What the fullest pool has left. */
  leftCents: Cents;
  add(target: Target): void;
  change(key: number, fields: Partial<TypedLine<Target>>): void;
  remove(key: number): void;
}

/** Each pool of lines shares out the amount. Its first line that nobody has typed in holds what the others leave. */
export function usePartLines<Target>(
  sizeCents: Cents,
  start: readonly { target: Target; cents?: Cents }[],
  poolOf: (target: Target) => string = () => '',
): PartLines<Target> {
  const locale = useLocale();
  const [initial] = useState((): TypedLine<Target>[] =>
    start.map(({ target, cents }, key) => ({
      key,
      target,
      text: cents === undefined ? undefined : amountAsTyped(cents, locale),
    })),
  );
  const [typed, setTyped] = useState(initial);

  const lines = typed.map(({ text = '', ...line }): PartLine<Target> => {
    const read = text.trim() === '' ? 0 : parseAmount(text, locale);
    return read instanceof Refusal
      ? { ...line, text, cents: 0, error: read.text[locale] }
      : { ...line, text, cents: read };
  });
  const restBeside = ({ target }: TypedLine<Target>): Cents =>
    sizeCents - sumOf(lines, (line) => (poolOf(line.target) === poolOf(target) ? line.cents : 0));
  for (const [index, line] of lines.entries()) {
    const rest = typed[index]?.text === undefined ? restBeside(line) : 0;
    if (rest > 0) Object.assign(line, { cents: rest, text: amountAsTyped(rest, locale) });
  }

  return {
    lines,
    leftCents: lines.length > 0 ? Math.min(...lines.map(restBeside)) : sizeCents,
    isChanged: typed !== initial,
    add: (target) => setTyped([...typed, { key: (typed.at(-1)?.key ?? 0) + 1, target }]),
    change: (key, fields) =>
      setTyped(typed.map((line) => (line.key === key ? { ...line, ...fields } : line))),
    remove: (key) => setTyped(typed.filter((line) => line.key !== key)),
  };
}
