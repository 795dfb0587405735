import { refusalsByField } from '@savings-rate/domain/common/refusal';
import { useState } from 'react';
import type { z } from 'zod';
import { useRequest } from '../core/useRequest';
import { useLocale } from '../i18n/texts';

interface FormOptions<Name extends string> {
  /** The schema that the server checks the same fields with. */
  schema: z.ZodType;
  initial: Record<Name, string>;
  /** Puts a refusal from the server beside the field that it is about. */
  fieldOfCode?: Readonly<Record<string, NoInfer<Name>>>;
  send(values: Record<Name, string>): Promise<unknown>;
}

interface CheckedForm<Name extends string> {
  values: Record<Name, string>;
  /** To spread on a text field. It has no error before the first try. */
  field(name: Name): { value: string; error: string | undefined; onChangeText(text: string): void };
  /** To spread on a `SubmitButton`, with what went wrong that is about no one field. */
  button: { busy: boolean; error: string | undefined; onPress(): void };
  submit(): void;
  /** Takes the errors away until the next try. */
  clearErrors(): void;
}

/** Holds the text fields of a form that goes to the server, and checks them before it does. */
export function useCheckedForm<Name extends string>(options: FormOptions<Name>): CheckedForm<Name> {
  const { schema, initial, fieldOfCode, send } = options;
  const locale = useLocale();
  const { busy, problem, run, clearProblem } = useRequest();
  const [values, setValues] = useState(initial);
  const [tried, setTried] = useState<typeof values>();
  const refusals = refusalsByField(schema, values);
  const refusedField = problem && fieldOfCode?.[problem.code];

  function errorOf(name: Name): string | undefined {
    if (!tried) return undefined;
    const isStillRefused = refusedField === name && tried[name] === values[name];
    return isStillRefused ? problem?.message : refusals[name]?.text[locale];
  }

  function submit(): void {
    setTried(values);
    if (Object.keys(refusals).length === 0) run(() => send(values));
  }

  return {
    values,
    field: (name) => ({
      value: values[name],
      error: errorOf(name),
      // A password manager fills several fields before the form is drawn again.
      onChangeText: (text) => setValues((latest) => ({ ...latest, [name]: text })),
    }),
    button: { busy, error: refusedField ? undefined : problem?.message, onPress: submit },
    submit,
    clearErrors() {
      setTried(undefined);
      clearProblem();
    },
  };
}
