import { fold } from '@savings-rate/domain/common/locale';
import { maskAccountNumbers } from './accountNumbers';

const LONGEST_DESCRIPTION = 300;
/** The same word in both languages, for a row of which the bank said nothing. */
const NO_DESCRIPTION = 'Transaction';
const ENTITIES: Readonly<Record<string, string>> = {
  amp: '&',
  lt: '<',
  gt: '>',
  apos: "'",
  '#39': "'",
  quot: '"',
  nbsp: ' ',
};
const NEEDS_CLEANING = /[^ -%'-~]|^ | $/;
const SOURCE_NOTE = /^download(?:ed)? from \S+ ?/i;
const BOILERPLATE =
  /^(?:[-*.;_ ]*|n\/?a|null|none|no description|transferred|rewards earned:.*|reference: \w+|[\dA-Z]*; ?\d{5};.*)$/i;

/** One line of plain text. Runs of spaces stay, since banks pad their fields with them. */
export function cleanText(text: string): string {
  if (!NEEDS_CLEANING.test(text)) return text;
  return text
    .normalize()
    .replace(
      /&(amp|lt|gt|apos|#39|quot|nbsp);/gi,
      (whole, name: string) => ENTITIES[name.toLowerCase()] ?? whole,
    )
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/[\p{Cc}\p{Z}]/gu, ' ')
    .trim();
}

function squeezed(text: string): string {
  return fold(text).replace(/[^\p{L}\d]+/gu, '');
}

/** Whether `whole` says all that `part` says, as the memo does of a name that was cut short. */
export function completes(whole: string, part: string): boolean {
  return squeezed(whole).includes(squeezed(part));
}

/** Joins a row's texts, the main one first, leaving out those that add nothing. */
export function describe(texts: readonly string[], fallback: string | undefined, ownDigits?: string): string {
  let joined = '';
  for (const raw of texts) {
    const text = raw && cleanText(raw.slice(0, 2 * LONGEST_DESCRIPTION)).replace(SOURCE_NOTE, '');
    if (!text || BOILERPLATE.test(text)) continue;
    if (!joined) joined = text;
    else if (!completes(joined, text)) joined = completes(text, joined) ? text : `${joined} ${text}`;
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
