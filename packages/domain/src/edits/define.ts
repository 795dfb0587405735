import type { z } from 'zod';
import type { Draft } from '../ledger/draft';

/** An edit, defined once: the app applies it at once and queues it, and the server runs the same code. */
export interface EditDefinition<Schema extends z.ZodObject = z.ZodObject> {
  summary: string;
  method: 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Each `:name` is a field of the input; the other fields are the JSON body. */
  path: string;
  input: Schema;
  needsPro?(input: z.output<Schema>): boolean;
  /** The effect claims what it sets. Otherwise a PATCH claims each field, and a PUT or DELETE its path. */
  claimsOwnFields?: true;
  /** Writes the edit's changes to the draft, or throws a Refusal. */
  effect(draft: Draft, input: z.output<Schema>, now: number): void;
}

export function defineEdit<Schema extends z.ZodObject>(edit: EditDefinition<Schema>): EditDefinition<Schema> {
  return edit;
}

/** The fields of an input that were given, to spread over a record. */
export function given<Fields extends object>(fields: Fields): Partial<Fields> {
  return Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== undefined),
  ) as Partial<Fields>;
}

/** The given fields, less those of the record at this path that a later edit has set. */
export function claimed<Fields extends object>(draft: Draft, path: string, fields: Fields): Partial<Fields> {
  return Object.fromEntries(
    Object.entries(given(fields)).filter(([field]) => draft.claim(`${path} ${field}`)),
  ) as Partial<Fields>;
}
