import { fold } from '@savings-rate/domain/common/locale';
import { decodeHTMLStrict } from 'entities';
import { areAlike, stemsOf } from '../duplicates/likeness';
import { maskAccountNumbers } from './accountNumbers';

const LONGEST_DESCRIPTION = 300;
const STEM_LENGTH = 5;
const REPEATED_SHARE = 0.75;
/** The same word in both languages, for a row of which the bank said nothing. */
const NO_DESCRIPTION = 'Transaction';
const NEEDS_CLEANING = /[^ -%'-~]|^ | $/;
const SOURCE_NOTE = /^download(?:ed)? from \S+ ?/i;
const BOILERPLATE =
  /^(?:[-*.;_ ]*|n\/?a|null|none|no description|transferred|(?:rewards earned|remises gagn[ée]es) ?:.*|reference: \w+|[\dA-Z]*; ?\d{5};.*)$/i;

/** One line of plain text. Runs of spaces stay, since banks pad their fields with them. */
export function cleanText(text: string): string {
  if (!NEEDS_CLEANING.test(text)) return text;
  return decodeHTMLStrict(text)
    .normalize()
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/[\p{Cc}\p{Z}]/gu, ' ')
    .trim();
}

function squeezed(text: string): string {
  return fold(text).replace(/[^\p{L}\d]+/gu, '');
}

/** Whether `whole` says all that `part` says, as the memo does of a name that was cut short. */
export function completes(whole: string, part: string): boolean {
  return whole.includes(part) || squeezed(whole).includes(squeezed(part));
}

/** Whether the longer text has most of the shorter one's words, perhaps cut short or in another order. */
function repeatEachOther(a: string, b: string): boolean {
  const [longer, shorter] = b.length > a.length ? [b, a] : [a, b];
  if (completes(longer, shorter)) return true;
  const words = fold(shorter).match(/\p{L}{3,}/gu) ?? [];
  const text = squeezed(longer);
  const sharedCount = words.filter((word) => text.includes(word.slice(0, STEM_LENGTH))).length;
  return sharedCount > 1 && sharedCount >= REPEATED_SHARE * words.length && areAlike(stemsOf(a), stemsOf(b));
}

/** Joins a row's texts, the main one first. Of two that repeat each other, the fuller one stays. */
export function describe(texts: readonly string[], fallback: string | undefined, ownDigits?: string): string {
  let joined = '';
  for (const raw of texts) {
    const text = raw && cleanText(raw.slice(0, 2 * LONGEST_DESCRIPTION)).replace(SOURCE_NOTE, '');
    if (!text || BOILERPLATE.test(text)) continue;
    if (joined && !repeatEachOther(joined, text)) joined = `${joined} ${text}`;
    else if (text.length > joined.length) joined = text;
  }
  return maskAccountNumbers(joined || fallback || NO_DESCRIPTION, ownDigits).slice(0, LONGEST_DESCRIPTION);
}

/** A short word of the bank's, such as a row's type or category. */
export function labelFrom(text: string | undefined): string | undefined {
  return text ? maskAccountNumbers(cleanText(text.slice(0, 200))).slice(0, 80) || undefined : undefined;
}

export function merchantCodeFrom(text: string | undefined): string | undefined {
  return text && /^0?\d{4}$/.test(text) && Number(text) > 0 ? text.slice(-4) : undefined;
}
