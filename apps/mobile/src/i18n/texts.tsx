import { LOCALES, type Locale } from '@savings-rate/domain/common/locale';
import { createInstance } from 'i18next';
import { useMemo, type ReactNode } from 'react';
import { Strong } from '../components/Text';
import { usePreferences } from '../core/preferences';

/** Each key has its English and its French, so a missing translation is a type error. */
type Translations = Record<string, readonly [english: string, french: string]>;

export interface Texts<Own extends Translations> {
  namespace: string;
  translations: Own;
}

type Singular<Key> = Key extends `${infer Stem}_${'one' | 'other'}` ? Stem : Key;
type Blanks<Text> = Text extends `${string}{{${infer Name}}}${infer Rest}` ? Name | Blanks<Rest> : never;
type BlanksOf<Own extends Translations, Key extends string> = `${Key}_other` extends keyof Own
  ? 'count' | Blanks<Own[`${Key}_other`][number]>
  : Blanks<Own[Key][number]>;
type Values<Names extends string> = [Names] extends [never] ? [] : [values: Record<Names, string | number>];

export type TextKey<Own extends Translations> = Singular<keyof Own & string>;

export interface Translate<Own extends Translations> {
  <Key extends TextKey<Own>>(key: Key, ...values: Values<BlanksOf<Own, Key>>): string;
  /** The same text with its `<b>` parts in bold, to put inside a `Text`. */
  rich<Key extends TextKey<Own>>(key: Key, ...values: Values<BlanksOf<Own, Key>>): ReactNode;
}

// A noncharacter stands for our own <b> tags, so that a payee named "<b>" stays text.
const BOLD_EDGE = '\ufdd0';

const i18next = createInstance({
  resources: {},
  initAsync: false,
  fallbackLng: false,
  keySeparator: false,
  nsSeparator: false,
  interpolation: { escapeValue: false },
});
void i18next.init();

/** A feature's texts. `{{name}}` is a blank; `key_one` and `key_other` are chosen by `count`. */
export function defineTexts<const Own extends Translations>(
  namespace: string,
  translations: Own,
): Texts<Own> {
  LOCALES.forEach((locale, column) => {
    const bundle: Record<string, string | undefined> = {};
    for (const [key, pair] of Object.entries(translations)) {
      // The bare key serves every count but "one", French's "many" included.
      bundle[key.replace(/_other$/, '')] = pair[column]?.replace(/<\/?b>/g, BOLD_EDGE);
    }
    i18next.addResourceBundle(locale, namespace, bundle);
  });
  return { namespace, translations };
}

export function currentLocale(): Locale {
  return usePreferences.getState().locale;
}

export function useLocale(): Locale {
  return usePreferences((preferences) => preferences.locale);
}

/** For code outside components. */
export function translator<Own extends Translations>(
  texts: Texts<Own>,
  locale = currentLocale(),
): Translate<Own> {
  function pieces(key: string, values?: Record<string, string | number>): string[] {
    const count = values?.count;
    const options = { lng: locale, ns: texts.namespace, replace: values };
    return i18next.t(key, typeof count === 'number' ? { ...options, count } : options).split(BOLD_EDGE);
  }
  const plain = (...call: Parameters<typeof pieces>): string => pieces(...call).join('');
  const rich = (...call: Parameters<typeof pieces>): ReactNode =>
    pieces(...call).map((piece, index) => (index % 2 === 1 ? <Strong key={index}>{piece}</Strong> : piece));
  return Object.assign(plain, { rich }) as Translate<Own>;
}

export function useTexts<Own extends Translations>(texts: Texts<Own>): Translate<Own> {
  const locale = useLocale();
  return useMemo(() => translator(texts, locale), [texts, locale]);
}
