import type { Locale } from './locale';
import { MAX_CENTS, toDecimal, type Cents } from './money';
import { refusal, type Refusal } from './refusal';

/** A sign and a dollar symbol, each where either language puts it, around the number. */
const AROUND = /^(?:([-−]) ?\$?|\$ ?([-−])?)? ?([\d.,][\d., ]*?) ?\$?$/;
/** Digits, plain or in threes under one separator, then perhaps another mark and up to two decimals. */
const NUMBER = /^(\d*|[1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:([.,])(\d{0,2}))?$/;
const THREE_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const LONGEST_TEXT = 40;

const missing = (): Refusal => refusal('amount_missing', 'Enter an amount.', 'Saisissez un montant.');

const tooLarge = (): Refusal =>
  refusal('amount_too_large', 'This amount is too large.', 'Ce montant est trop élevé.');

const unreadable = (): Refusal =>
  refusal(
    'amount_unreadable',
    'Use digits and at most two decimals, like 1,234.56.',
    'Utilisez des chiffres et au plus deux décimales, comme 1\u00a0234,56.',
  );

function ambiguous(number: string): Refusal {
  const [asThousands, asDecimals] = [number.replace(/[.,]/, ''), number.slice(0, -1)];
  return refusal(
    'amount_ambiguous',
    `This can be read two ways. Type ${asThousands} or ${asDecimals}.`,
    `Ce montant se lit de deux façons. Écrivez ${asThousands} ou ${asDecimals}.`,
  );
}

/**
 * Reads an amount typed the English or the French way, whatever the user's language. The language settles
 * one case only: "1,234" is plainly a thousand in English, while in French it may be a slip for 1,23.
 */
export function parseAmount(text: string, locale: Locale): Cents | Refusal {
  const typed = text.trim().replace(/\s+/g, ' ');
  if (typed === '') return missing();
  const [, minusFirst, minusAfterSymbol, number = ''] = AROUND.exec(typed.slice(0, LONGEST_TEXT)) ?? [];
  const [, whole = '', separator, mark, decimals = ''] = NUMBER.exec(number) ?? [];
  const isMixedUp = separator !== undefined && separator === mark;
  if (typed.length > LONGEST_TEXT || whole + decimals === '' || isMixedUp) return unreadable();
  if (THREE_DECIMALS.test(number) && !(locale === 'en' && separator === ',')) return ambiguous(number);

  const cents = Number(whole.replace(/\D/g, '') + decimals.padEnd(2, '0'));
  if (cents > MAX_CENTS) return tooLarge();
  return (minusFirst ?? minusAfterSymbol) ? 0 - cents : cents;
}

/** An amount as a field starts with it: easy to edit, and read back as the same. */
export function amountAsTyped(cents: Cents, locale: Locale): string {
  const text = toDecimal(cents).replace(/\.00$/, '');
  return locale === 'en' ? text : text.replace('.', ',');
}
