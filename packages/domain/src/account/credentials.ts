import { z } from 'zod';
import { homeCurrencyField, localeField, timeZoneField } from '../records/fields';
import { orRefuse } from '../common/refusal';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;
const MAX_EMAIL_LENGTH = 254;

export const emailField = z
  .string()
  .trim()
  .toLowerCase()
  .refine(
    (email) => email.length <= MAX_EMAIL_LENGTH && z.regexes.email.test(email),
    orRefuse(
      'invalid_email',
      'Enter an e-mail address such as name@example.com.',
      'Entrez un courriel comme nom@exemple.ca.',
    ),
  );

export const newPasswordField = z
  .string()
  .refine(
    ({ length }) => length >= MIN_PASSWORD_LENGTH && length <= MAX_PASSWORD_LENGTH,
    orRefuse(
      'invalid_password',
      `Use a password of ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters.`,
      `Choisissez un mot de passe de ${MIN_PASSWORD_LENGTH} à ${MAX_PASSWORD_LENGTH} caractères.`,
    ),
  );

export const passwordField = z
  .string()
  .max(MAX_PASSWORD_LENGTH)
  .refine(Boolean, orRefuse('missing_password', 'Enter your password.', 'Entrez votre mot de passe.'));

export const signInSchema = z.object({ email: emailField, password: passwordField });

export const signUpSchema = z.object({
  email: emailField,
  password: newPasswordField,
  locale: localeField,
  homeCurrency: homeCurrencyField,
  timeZone: timeZoneField.optional(),
});
export type SignUpInput = z.input<typeof signUpSchema>;

export const signedInSchema = z.object({ token: z.string(), userId: z.string() });
export type SignedIn = z.infer<typeof signedInSchema>;
