import { says, type Entry } from '../entry';

/** The words of the account holders' names, which banks print on direct deposits and debits. */
export type Holders = ReadonlySet<string>;

export function findHolders(entries: readonly Entry[]): Holders {
  const words = new Set<string>();
  for (const entry of entries) {
    if (entry.guess.reason !== 'pay' && !says(entry, 'holder')) continue;
    for (const key of entry.text.otherKeys) words.add(key);
  }
  return words;
}

/** Whether a row names one of the account's own holders, by given name and surname. */
export function namesHolder({ text }: Entry, holders: Holders): boolean {
  const words = text.nameKeys.filter((key) => key.length > 1);
  return words.length >= 2 && words.every((key) => holders.has(key));
}
