import { colorScheme } from 'nativewind';
import { useLayoutEffect } from 'react';
import { Appearance, Platform, type ViewStyle } from 'react-native';
import { create } from 'zustand';
import { usePreferences } from '../core/preferences';
import palettes from './palettes.json';

export type Scheme = keyof typeof palettes;
/** Colours by role. Each is also a class: `bg-card`, `border-line`, `text-on-accent`. */
export type Palette = (typeof palettes)[Scheme];
export type Tone = keyof Palette;

export const COLUMN_WIDTH = 640;
export const GUTTER = 16;

/** Font families by weight, for SVG text. Elsewhere they are the classes `font-regular` and so on. */
export const FONTS = { regular: 'InterRegular', strong: 'InterSemiBold', heavy: 'InterExtraBold' } as const;

export const SHADOWS = {
  faint: { boxShadow: '0 4px 12px rgba(0, 0, 0, 0.05)' },
  floating: { boxShadow: '0 8px 20px rgba(0, 0, 0, 0.1)' },
  glow: { boxShadow: `0 6px 14px ${palettes.light.accent}33` },
} as const satisfies Record<string, ViewStyle>;

// `useColorScheme` asks the browser at every render, and Chromium does not report a change that it was asked about.
const useSystem = create(() => ({ isDark: Appearance.getColorScheme() === 'dark' }));
Appearance.addChangeListener((system) => useSystem.setState({ isDark: system.colorScheme === 'dark' }));

export function useScheme(): Scheme {
  const choice = usePreferences((preferences) => preferences.theme);
  const system = useSystem(({ isDark }) => (isDark ? 'dark' : 'light'));
  return choice === 'system' ? system : choice;
}

export function usePalette(): Palette {
  return palettes[useScheme()];
}

/** Makes the classes follow the user's choice of theme. */
export function useThemeClasses(): void {
  const choice = usePreferences((preferences) => preferences.theme);
  const scheme = useScheme();
  // Phones follow the system by themselves; on the web, "system" would stay light.
  const wanted = Platform.OS === 'web' ? scheme : choice;
  useLayoutEffect(() => colorScheme.set(wanted), [wanted]);
}
