export const LOCALES = ['en', 'fr-CA'] as const;
export type Locale = (typeof LOCALES)[number];

/** Text in every language, so that a missing translation is a type error. */
export type Localized = Readonly<Record<Locale, string>>;

export function localized(english: string, french: string): Localized {
  return { en: english, 'fr-CA': french };
}

/** Our language for a tag such as `fr-FR`, or for an Accept-Language header. */
export function localeFor(languageTag: string | undefined): Locale {
  return languageTag?.trim().toLowerCase().startsWith('fr') ? 'fr-CA' : 'en';
}

/** Lower case without accents, for comparing what people and banks write. */
export function fold(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
