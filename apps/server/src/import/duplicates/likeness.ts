import { fold } from '@savings-rate/domain/common/locale';

const STEM_LENGTH = 4;
/** What banks write around a payee's name. */
const BANK_WORDS = new Set(
  'purc auth pend debi cred card pos poin sale inte cont reta paym onli recu visa chec tran acha paie the and tst www com inc aplp'.split(
    ' ',
  ),
);

/** The starts of a description's own words, since banks cut words short. */
export function stemsOf(description: string): string[] {
  const words =
    fold(description)
      .replace(/['’]/g, '')
      .match(/[a-z]{3,}/g) ?? [];
  const stems = words.map((word) => word.slice(0, STEM_LENGTH));
  const own = stems.filter((stem) => !BANK_WORDS.has(stem));
  return own.length > 0 ? own : stems.length > 0 ? stems : [description];
}

/** Whether either starts with a word that the other has. Sharing a city is not enough. */
export function areAlike(a: readonly string[], b: readonly string[]): boolean {
  return b.includes(a[0] ?? '') || a.includes(b[0] ?? '');
}

/** Stricter, for rows whose amounts differ: the name's first two words, where both have two. */
export function haveSamePayee(a: readonly string[], b: readonly string[]): boolean {
  return a[0] === b[0] && (a[1] === b[1] || a.length === 1 || b.length === 1);
}
