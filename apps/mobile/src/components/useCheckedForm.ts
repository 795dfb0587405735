import { refusalsByField } from '@savings-rate/domain/common/refusal';
import { useState } from 'react';
import type { z } from 'zod';
import { useRequest } from '../core/useRequest';
import { useLocale } from '../i18n/texts';

export interface CheckedForm<Input> {
  busy: boolean;
  /** To show beside a field. There is none before the first try. */
  errorOf(field: keyof Input & string): string | undefined;
  /** What went wrong that is about no one field. */
  error: string | undefined;
  send(): void;
  /** Takes the errors away until the next try. */
  reset(): void;
}

/**
 * A form for the server, checked first by the schema that the server uses. `fieldOfCode` puts a refusal
 * beside the field that it is about.
 */
export function useCheckedForm<Input extends object>(
  schema: z.ZodType,
  input: Input,
  work: (input: Input) => Promise<unknown>,
  fieldOfCode: Readonly<Record<string, keyof Input>> = {},
): CheckedForm<Input> {
  const locale = useLocale();
  const { busy, problem, run, clearProblem } = useRequest();
  const [tried, setTried] = useState<Input>();
  const refusals = refusalsByField(schema, input);
  const refusedField = problem && fieldOfCode[problem.code];
  return {
    busy,
    errorOf: (field) =>
      (tried ? refusals[field]?.text[locale] : undefined) ??
      (refusedField === field && tried?.[field] === input[field] ? problem?.message : undefined),
    error: refusedField ? undefined : problem?.message,
    send() {
      setTried(input);
      if (Object.keys(refusals).length === 0) run(() => work(input));
    },
    reset() {
      setTried(undefined);
      clearProblem();
    },
  };
}
