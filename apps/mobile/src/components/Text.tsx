import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const VARIANTS = {
  /** The savings rate. */
  hero: 'font-heavy text-[64px] leading-[72px] tracking-[-2px]',
  /** The dash in its place, which in the heavy face would look like a bar. */
  noHero: 'font-regular text-[64px] leading-[72px]',
  display: 'font-heavy text-[28px] leading-[34px] tracking-[-0.5px]',
  title: 'font-heavy text-[20px] leading-[26px] tracking-[-0.2px]',
  heading: 'font-heavy text-[17px] leading-[22px]',
  body: 'font-regular text-[15px] leading-[21px]',
  strong: 'font-strong text-[15px] leading-[21px]',
  label: 'font-strong text-[14px] leading-[19px]',
  caption: 'font-regular text-[13px] leading-[18px]',
  tiny: 'font-strong text-[11px] leading-[14px]',
} as const;

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  link: 'text-link',
  good: 'text-good',
  bad: 'text-bad',
  onAccent: 'text-on-accent',
} as const;

export type TextVariant = keyof typeof VARIANTS;
export type TextTone = keyof typeof TONES;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Captions are muted unless told otherwise. */
  tone?: TextTone;
  /** Makes it a heading for screen readers: 1 for a screen, 2 for a card. */
  level?: 1 | 2 | 3;
}

/** All text. `className` is for layout; size and colour come from `variant` and `tone`. */
export function Text({ variant = 'body', tone, level, className = '', ...rest }: TextProps): ReactNode {
  const colour = TONES[tone ?? (variant === 'caption' ? 'muted' : 'ink')];
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...(variant === 'hero' && { numberOfLines: 1, adjustsFontSizeToFit: true })}
      className={`${VARIANTS[variant]} ${colour} ${className}`}
      {...rest}
    />
  );
}

/** A bold part inside a `Text`. */
export function Strong({ children }: { children: ReactNode }): ReactNode {
  return <NativeText className="font-strong">{children}</NativeText>;
}
