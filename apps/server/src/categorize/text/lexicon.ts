import type { CategoryId } from '@savings-rate/domain/categories';
import brands from '../knowledge/brands.generated.json';
import type { ByCategory } from '../knowledge/codes';
import { COMMON_NAMES } from '../knowledge/commonNames';
import { AMBIGUOUS_INSTITUTIONS, INSTITUTIONS } from '../knowledge/institutions';
import { LEANINGS } from '../knowledge/leanings';
import { MERCHANTS } from '../knowledge/merchants';
import { FALSE_FRIENDS, MONEY_WORDS } from '../knowledge/moneyWords';
import { CITIES } from '../knowledge/peopleAndPlaces';
import { BROAD_TRADES, DEPARTMENTS, TRADES } from '../knowledge/trades';
import { LEAD_INS, LINKS, PROCESSORS, WORDING } from '../knowledge/wording';
import { PhraseTree, type Fit } from './phraseTree';
import { fold, lazily, phrasesOf } from './words';

/** Something that a description tells about where its money went. */
export type Cue = keyof typeof WORDING | keyof typeof MONEY_WORDS | keyof typeof INSTITUTIONS;

/** All that the knowledge files say about one phrase. */
export interface Meaning {
  /** Its words, folded. */
  words: readonly string[];
  cues: Cue[];
  category?: CategoryId;
  /** What gave the category. A `name` is a brand that could as well be an ordinary word. */
  source?: 'brand' | 'name' | 'trade' | 'leaning';
  /** A merchant's or an institution's name, as people write it. */
  name?: string;
  role?: 'wording' | 'leadIn' | 'link' | 'city';
  processor?: keyof typeof PROCESSORS;
  isAmbiguous?: boolean;
  isDepartment?: boolean;
  isBroad?: boolean;
}

/** The letters that it takes to recognise a phrase that is cut off, or glued to another word. */
const SHORTEST_CUT_TRADE = 4;
const SHORTEST_GLUED_TRADE = 5;
const SHORTEST_BRAND_PART = 6;
const SHORTEST_CUT_CUE = 7;
const SHORTEST_GLUED_CUE = 10;
const SHORTEST_FIRST_WORDS = 8;
/** A cut-off phrase must keep this share of its letters. */
const LEAST_KEPT = 0.6;
const LEAST_KEPT_OF_TRADE = 0.5;
const LEAST_KEPT_OF_BRAND = 0.35;

/** Whether a phrase's first letters are its first words, with none cut in two. */
export function endsAtWord({ words }: Meaning, letters: number): boolean {
  let count = 0;
  return words.some((word) => (count += word.length) === letters);
}

function allowsCut(meaning: Meaning, letters: number): boolean {
  const { cues, source, words } = meaning;
  const kept = letters / words.join('').length;
  if (endsAtWord(meaning, letters)) {
    return (
      source === 'brand' &&
      cues.length === 0 &&
      letters >= SHORTEST_FIRST_WORDS &&
      kept >= LEAST_KEPT_OF_BRAND
    );
  }
  if (cues.length > 0 && source !== 'brand') return letters >= SHORTEST_CUT_CUE && kept >= LEAST_KEPT;
  if (source === 'brand' || source === 'name') return letters >= SHORTEST_BRAND_PART && kept >= LEAST_KEPT;
  return source !== undefined && letters >= SHORTEST_CUT_TRADE && kept >= LEAST_KEPT_OF_TRADE;
}

function allows(meaning: Meaning, fit: Fit, letters: number): boolean {
  const { cues, source, role, isAmbiguous } = meaning;
  // "Checks" and "Chases" are not what their singulars are.
  if (fit === 'whole') return source !== undefined && source !== 'name' && role === undefined;
  if (isAmbiguous) return false;
  if (fit === 'cut') return allowsCut(meaning, letters);
  if (source === 'brand') return letters >= SHORTEST_BRAND_PART;
  // A short name starts too many other words: "Discovery", "Revolution".
  if (cues.length > 0) return role === undefined && letters >= SHORTEST_GLUED_CUE;
  return source === 'trade' && letters >= SHORTEST_GLUED_TRADE;
}

function agree(a: Meaning, b: Meaning): boolean {
  return a.category === b.category && a.cues[0] === b.cues[0] && a.name === b.name;
}

export function listsOf<Key extends string>(lists: Partial<Record<Key, string>>): [Key, string][] {
  return Object.entries(lists) as [Key, string][];
}

const wordsIn = (phrase: string): string[] =>
  phrase
    .replace(/^the | and(?= )/gi, '')
    .split(/[ -]/)
    .map(fold);

function gatherMeanings(): Map<string, Meaning> {
  const meanings = new Map<string, Meaning>();
  const define = (list: string, describe: (meaning: Meaning, name: string) => void): void => {
    for (const phrase of phrasesOf(list)) {
      const spellings = phrase.split('=');
      for (const words of spellings.map(wordsIn)) {
        const key = words.join('');
        const meaning = meanings.get(key) ?? { words, cues: [] };
        meanings.set(key, meaning);
        describe(meaning, spellings[0] ?? phrase);
      }
    }
  };
  // A phrase keeps the first category that it is given.
  const defineCategories = (lists: ByCategory, source: Meaning['source']): void => {
    for (const [category, list] of listsOf(lists)) {
      define(list, (meaning, name) => {
        if (meaning.category) return;
        Object.assign(meaning, { category, source });
        if (source === 'brand' || source === 'name') meaning.name = name;
      });
    }
  };

  defineCategories(COMMON_NAMES, 'name');
  defineCategories(MERCHANTS, 'brand');
  defineCategories(TRADES, 'trade');
  defineCategories(LEANINGS, 'leaning');
  define(LEAD_INS, (meaning) => (meaning.role = 'leadIn'));
  define(LINKS, (meaning) => (meaning.role = 'link'));
  define(CITIES, (meaning) => (meaning.role = 'city'));
  for (const [cue, list] of listsOf(WORDING)) {
    define(list, (meaning) => Object.assign(meaning, { role: 'wording' }).cues.push(cue));
  }
  for (const [cue, list] of listsOf(MONEY_WORDS)) define(list, ({ cues }) => cues.push(cue));
  for (const [cue, list] of listsOf(INSTITUTIONS)) {
    define(list, (meaning, name) => {
      meaning.cues.push(cue);
      meaning.name ??= name;
    });
  }
  for (const [kind, list] of listsOf(PROCESSORS)) define(list, (meaning) => (meaning.processor = kind));
  define(AMBIGUOUS_INSTITUTIONS, (meaning) => (meaning.isAmbiguous = true));
  define(DEPARTMENTS, (meaning) => (meaning.isDepartment = true));
  define(BROAD_TRADES, (meaning) => (meaning.isBroad = true));
  define(FALSE_FRIENDS, () => undefined);
  addBrandIndex(meanings);
  return meanings;
}

/** The index fills in what our own lists leave out. Its one-word names are often ordinary words. */
function addBrandIndex(meanings: Map<string, Meaning>): void {
  for (const [group, list] of listsOf(brands)) {
    for (const name of phrasesOf(list)) {
      const words = wordsIn(name);
      const key = words.join('');
      const known = meanings.get(key);
      if (known && (known.category || known.cues[0] !== 'storeCard')) continue;
      // "Peet's Coffee" must not become a second payee beside our "Peet's".
      const isLongerName = words.some((_, count) => {
        const own = meanings.get(words.slice(0, count).join(''));
        return own?.source === 'brand' && own.category === group;
      });
      if (isLongerName) continue;
      const isOneWord = words.length === 1;
      const meaning: Meaning =
        group === 'bank' || group === 'loan' || group === 'insurance'
          ? { words, cues: [group], name, isAmbiguous: isOneWord }
          : { words, cues: known?.cues ?? [], name, category: group, source: isOneWord ? 'name' : 'brand' };
      meanings.set(key, meaning);
    }
  }
}

export const lexicon = lazily(() => new PhraseTree(gatherMeanings(), { allows, agree }));
