import { fold } from '@savings-rate/domain/common/locale';

const STEM_LENGTH = 4;
/** What banks write around a payee's name. */
const BANK_WORDS = new Set(
  `purc auth pend debi cred card pos poin sale inte cont reta paym onli recu visa chec cheq tran acha paie the and tst
  www com inc aplp ach with retr depo zell from sent vire etra payp venm bill elec prea misc`.split(/\s+/),
);

/** The starts of a description's own words, since banks cut words short. */
export function stemsOf(description: string): string[] {
  const words =
    fold(description)
      .replace(/['’]|(?<=\b[a-z])[-.&](?=[a-z]\b)/g, '')
      .match(/[a-z]{3,}/g) ?? [];
  const stems = words.map((word) => word.slice(0, STEM_LENGTH));
  const own = stems.filter((stem) => !BANK_WORDS.has(stem));
  return own.length > 0 ? own : stems.length > 0 ? stems : [description];
}

/** Whether either starts with a word that the other has, or its start. Sharing a city is not enough. */
export function areAlike(a: readonly string[], b: readonly string[]): boolean {
  const has = (stems: readonly string[], first = ''): boolean =>
    stems.some((stem) => stem.startsWith(first) || first.startsWith(stem));
  return has(b, a[0]) || has(a, b[0]);
}

/** "POS PURCHASE" and "CHECK 1042" could be anyone's. */
export function namesNobody(stems: readonly string[]): boolean {
  return stems.every((stem) => BANK_WORDS.has(stem) || !/[a-z]{3}/i.test(stem));
}

/** Stricter, for rows whose amounts differ: the name's first two words, where both have two. */
export function haveSamePayee(a: readonly string[], b: readonly string[]): boolean {
  return a[0] === b[0] && (a[1] === b[1] || a.length === 1 || b.length === 1);
}
