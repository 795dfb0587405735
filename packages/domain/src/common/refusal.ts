import type { z } from 'zod';
import { localized, type Localized } from './locale';

/** A request that will not be carried out, with its cause in every language. */
export class Refusal extends Error {
  constructor(
    readonly code: string,
    readonly text: Localized,
    /** The HTTP status that the server answers with. */
    readonly status = 422,
  ) {
    super(text.en);
  }
}

export function refusal(code: string, english: string, french: string, status?: number): Refusal {
  return new Refusal(code, localized(english, french), status);
}

export function notFound(): Refusal {
  return refusal('not_found', 'This item no longer exists.', 'Cet élément n’existe plus.', 404);
}

/** The second argument of a schema's `refine`, which gives the rule its own message. */
export function orRefuse(code: string, english: string, french: string): { params: { refusal: Refusal } } {
  return { params: { refusal: refusal(code, english, french) } };
}

export function refusalForIssue(issue: z.core.$ZodIssue): Refusal {
  const own: unknown = issue.code === 'custom' && issue.params?.refusal;
  if (own instanceof Refusal) return own;
  const path = issue.code === 'unrecognized_keys' ? [...issue.path, issue.keys[0]] : issue.path;
  const field = path.join('.').slice(0, 80) || 'body';
  return refusal(
    'invalid_input',
    `“${field}” is missing, unknown or not valid.`,
    `« ${field} » est absent, inconnu ou non valide.`,
    400,
  );
}

export function parseOrRefuse<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw issue ? refusalForIssue(issue) : result.error;
}

/** The first problem of each field, for a form to show beside it. */
export function refusalsByField(schema: z.ZodType, input: unknown): Partial<Record<string, Refusal>> {
  const found: Partial<Record<string, Refusal>> = {};
  for (const issue of schema.safeParse(input).error?.issues ?? []) {
    found[String(issue.path[0] ?? '')] ??= refusalForIssue(issue);
  }
  return found;
}
