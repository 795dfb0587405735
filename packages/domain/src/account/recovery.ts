import { z } from 'zod';
import { emailField, newPasswordField, passwordField } from './credentials';
import { orRefuse, refusal, type Refusal } from '../common/refusal';

export const RESET_CODE_DIGITS = 8;
export const RESET_CODE_MINUTES = 15;

/** Spaces and hyphens, as people type or paste them, are dropped. */
export function codeField(digits: number): z.ZodString {
  return z
    .string()
    .max(40)
    .overwrite((typed) => typed.replace(/[\s-]/g, ''))
    .refine(
      (code) => code.length === digits && /^\d+$/.test(code),
      orRefuse('invalid_code', `Enter the ${digits}-digit code.`, `Entrez le code à ${digits} chiffres.`),
    );
}

export function wrongCode(): Refusal {
  return refusal('wrong_code', 'This code is wrong or has expired.', 'Ce code est incorrect ou a expiré.');
}

export const resetRequestSchema = z.object({ email: emailField });

export const resetRequestedSchema = z.object({
  delivery: z
    .enum(['email', 'log'])
    .describe('`log` when there is no mail server: the request is logged, and the operator prints a code'),
});
export type ResetRequested = z.infer<typeof resetRequestedSchema>;

export const resetSchema = z.object({
  email: emailField,
  code: codeField(RESET_CODE_DIGITS),
  password: newPasswordField,
});

export const passwordChangeSchema = z.object({ password: passwordField, newPassword: newPasswordField });

export const deleteAccountSchema = z.object({ password: passwordField });
