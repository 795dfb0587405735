import { localeFor, type Locale } from '@savings-rate/domain/common/locale';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { device } from './device';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

interface Preferences {
  theme: ThemeChoice;
  /** Follows the profile while someone is signed in. */
  locale: Locale;
  /** The language was chosen before signing in, so the profile follows it this once. */
  isLocaleChosen?: boolean;
  serverUrl?: string;
}

/** This device's own choices. Change one with `usePreferences.setState`. */
export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ theme: 'system', locale: localeFor(getLocales()[0]?.languageTag) }), {
    name: 'savings-rate.preferences',
    storage: createJSONStorage(device.settings),
  }),
);

export function serverUrl(preferences = usePreferences.getState()): string {
  return preferences.serverUrl ?? device.serverUrl;
}
