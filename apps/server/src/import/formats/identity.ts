import { fold } from '@savings-rate/domain/common/locale';
import type { AccountType } from '@savings-rate/domain/records/banking';
import type { AccountNumber } from './statement';

const TYPE_WORDS: readonly [AccountType, RegExp][] = [
  ['credit', /credit(?! union)|visa|master ?card|amex|marge|\bloc\b|^mc\d$/],
  ['savings', /saving|epargne|money ?m(?:arke|rk)t|^e[st]\d+$/],
  ['checking', /check|chequ|courant|^(?:eop|pca)$/],
  ['other', /loan|\bpret|mortgage|hypothe|invest|broker|placement|^(?:cd|cs|pr\d+|ln\d+)$/],
];

/** Whole words, and ahead of the others, since some plans are called savings. */
const RETIREMENT_PLAN =
  /\b(?:ira|roth|40[13] ?\(?[kb]|tsp|thrift savings|rrsp|reer|rrif|ferr|lira|retirement|retraite)\b(?!.*(?:check|chequ))/;

/** The type that a bank's word or code stands for: `Chequing`, `MONEYMRKT`, `Visa`, `ES1`. */
export function accountTypeFrom(word: string | undefined): AccountType | undefined {
  const folded = fold(word ?? '');
  if (RETIREMENT_PLAN.test(folded)) return 'other';
  return TYPE_WORDS.find(([, words]) => words.test(folded.replaceAll(' ', '')))?.[0];
}

export function accountNumberFrom(written: string | undefined, ownCode?: string): AccountNumber | undefined {
  // A spreadsheet rounds a long number to 4.51E+15, and its last digits are lost.
  if (!written || written.length > 100 || /^\d[.,]\d+E\+\d+$/i.test(written)) return undefined;
  const [, number = written, suffix] = /^(.*\d)[-\s:=~]*([A-WYZ]{1,3} ?\d{0,4})$/i.exec(written) ?? [];
  const code = (ownCode ?? suffix)?.replace(' ', '').toUpperCase();
  const digits = number.replace(/\D/g, '');
  return digits ? { digits, code } : undefined;
}

/** Has a word, which `XXXX-1234` and `1234-CHQ` have not. */
export function isAccountName(text: string): boolean {
  return /\p{L}{4}/u.test(text.replace(/x{2,}/gi, ''));
}

/** The last digits in a name such as `Checking (...4417)` or `Visa x0932`, but not the year in `Trip 2027`. */
export function maskIn(name: string | undefined): string | undefined {
  return /(?:[-.…x*•#(] ?|ending(?: in)? |\s(?!20\d\d))(\d{4})\)?$/i.exec(name ?? '')?.[1];
}

export function currencyFrom(text: string | undefined): string | undefined {
  return text && /^[a-z]{3}$/i.test(text) ? text.toUpperCase() : undefined;
}
