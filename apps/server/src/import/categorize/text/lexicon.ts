import { addToGroup } from '@savings-rate/domain/common/grouping';
import type { CategoryId } from '@savings-rate/domain/transactions/categories';
import brands from '../knowledge/brands.generated.json';
import commonNames from '../knowledge/commonNames.json';
import exceptions from '../knowledge/exceptions.json';
import grammar from '../knowledge/grammar.json';
import institutions from '../knowledge/institutions.json';
import leanings from '../knowledge/leanings.json';
import merchants from '../knowledge/merchants.json';
import moneyWords from '../knowledge/moneyWords.json';
import places from '../knowledge/places.json';
import processors from '../knowledge/processors.json';
import trades from '../knowledge/trades.json';
import wording from '../knowledge/wording.json';
import { keyOf, lazily } from './words';

/** Something that a description tells about where its money went. */
export type Cue = keyof typeof wording | keyof typeof moneyWords | keyof typeof institutions;

/** All that the knowledge files say about one phrase. */
export interface Meaning {
  key: string;
  spelling: string;
  cues: readonly Cue[];
  category?: CategoryId;
  /** What gave the category. A `name` is a brand that could as well be an ordinary word. */
  source?: 'brand' | 'name' | 'trade' | 'leaning';
  /** A merchant's or an institution's name, as people write it. */
  name?: string;
  role?: 'wording' | 'leadIn' | 'link' | 'city';
  processor?: keyof typeof processors;
  isAmbiguous?: boolean;
  isDepartment?: boolean;
  isBroad?: boolean;
}

/** Phrases are filed under this many of their first letters. */
export const HEAD = 4;
const UNSPOKEN = /^the | and(?= )/gi;

export function listsOf<Key extends string>(lists: Partial<Record<Key, string[]>>): [Key, string[]][] {
  return Object.entries(lists) as [Key, string[]][];
}

function gatherMeanings(): Map<string, Meaning> {
  const meanings = new Map<string, Meaning>();
  const define = (
    list: string[],
    describe: (meaning: Meaning, name: string) => Partial<Meaning> | false,
  ): void => {
    for (const spellings of list.map((phrase) => phrase.split('='))) {
      for (const spelling of spellings.map((one) => one.replace(UNSPOKEN, ''))) {
        const key = keyOf(spelling);
        const meaning = meanings.get(key) ?? { key, spelling, cues: [] };
        const described = describe(meaning, spellings[0] ?? '');
        if (described) meanings.set(key, Object.assign(meaning, described));
      }
    }
  };

  // A phrase keeps the first category that it is given.
  const sources = [
    ['name', commonNames],
    ['brand', merchants],
    ['trade', trades],
    ['leaning', leanings],
  ] as const;
  for (const [source, lists] of sources) {
    const isNamed = source === 'name' || source === 'brand';
    for (const [category, list] of listsOf<CategoryId>(lists))
      define(
        list,
        (known, name) => !known.category && { category, source, name: isNamed ? name : undefined },
      );
  }
  define(grammar.leadIns, () => ({ role: 'leadIn' }));
  define(grammar.links, () => ({ role: 'link' }));
  define(places.cities, () => ({ role: 'city' }));
  for (const [cue, list] of listsOf(wording))
    define(list, ({ cues }) => ({ cues: [...cues, cue], role: 'wording' }));
  define(wording.wallet, (_, name) => ({ name }));
  for (const [cue, list] of listsOf(moneyWords)) define(list, ({ cues }) => ({ cues: [...cues, cue] }));
  for (const [cue, list] of listsOf(institutions))
    define(list, (known, name) => ({ cues: [...known.cues, cue], name: known.name ?? name }));
  for (const [processor, list] of listsOf(processors)) define(list, () => ({ processor }));
  define(exceptions.ambiguousInstitutions, () => ({ isAmbiguous: true }));
  define(exceptions.departments, () => ({ isDepartment: true }));
  define(exceptions.broadTrades, () => ({ isBroad: true }));
  define(exceptions.falseFriends, () => ({}));

  // The brand index fills in what our own lists leave out. Its one-word names are often ordinary words.
  for (const [group, list] of listsOf(brands)) {
    define(list, ({ key, spelling, category, cues }, name) => {
      if (meanings.has(key) && (category || cues[0] !== 'storeCard')) return false;
      const isOneWord = !/[ -]/.test(spelling);
      if (group === 'bank' || group === 'loan' || group === 'insurance')
        return { name, cues: [group], isAmbiguous: isOneWord };
      // "Peet's Coffee" must not become a second payee beside our "Peet's".
      for (let end = spelling.indexOf(' '); end > 0; end = spelling.indexOf(' ', end + 1)) {
        const own = meanings.get(keyOf(spelling.slice(0, end)));
        if (own?.source === 'brand' && own.category === group) return false;
      }
      return { name, category: group, source: isOneWord ? 'name' : 'brand' };
    });
  }
  return meanings;
}

/** Every known phrase, by its first letters. */
export const lexicon = lazily(() => {
  const byHead = new Map<string, Meaning[]>();
  for (const [key, meaning] of gatherMeanings()) addToGroup(byHead, key.slice(0, HEAD), meaning);
  return byHead;
});
