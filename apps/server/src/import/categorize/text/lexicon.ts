import type { CategoryId } from '@savings-rate/domain/transactions/categories';
import brands from '../knowledge/brands.generated.json';
import COMMON_NAMES from '../knowledge/commonNames.json';
import exceptions from '../knowledge/exceptions.json';
import grammar from '../knowledge/grammar.json';
import INSTITUTIONS from '../knowledge/institutions.json';
import LEANINGS from '../knowledge/leanings.json';
import MERCHANTS from '../knowledge/merchants.json';
import MONEY_WORDS from '../knowledge/moneyWords.json';
import places from '../knowledge/places.json';
import PROCESSORS from '../knowledge/processors.json';
import TRADES from '../knowledge/trades.json';
import WORDING from '../knowledge/wording.json';
import { PhraseTree, type Fit } from './phraseTree';
import { foldWords, lazily } from './words';

/** Something that a description tells about where its money went. */
export type Cue = keyof typeof WORDING | keyof typeof MONEY_WORDS | keyof typeof INSTITUTIONS;

/** All that the knowledge files say about one phrase. */
export interface Meaning {
  /** Its words, folded, with a space between them. */
  spelling: string;
  cues: readonly Cue[];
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

export const wordsIn = ({ spelling }: Meaning): string[] => spelling.split(' ');

/** Whether a phrase's first letters are its first words, with none cut in two. */
export function endsAtWord(meaning: Meaning, letters: number): boolean {
  let count = 0;
  return wordsIn(meaning).some((word) => (count += word.length) === letters);
}

function allowsCut(meaning: Meaning, letters: number): boolean {
  const { cues, source } = meaning;
  const kept = letters / wordsIn(meaning).join('').length;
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

export function listsOf<Key extends string>(lists: Partial<Record<Key, string[]>>): [Key, string[]][] {
  return Object.entries(lists) as [Key, string[]][];
}

/** Every field is set, so that all meanings share one shape and reading them stays fast. */
function meaningOf(spelling: string): Meaning {
  return {
    spelling,
    cues: NO_CUES,
    category: undefined,
    source: undefined,
    name: undefined,
    role: undefined,
    processor: undefined,
    isAmbiguous: false,
    isDepartment: false,
    isBroad: false,
  };
}

const NO_CUES: readonly Cue[] = [];
const UNSPOKEN = /(?<=^|[,=])\s*the | and(?= )/gi;

/** Visits each spelling in a list, with its phrase's name. Folding a list whole is far faster than by word. */
function eachSpelling(list: string[], visit: (key: string, spelling: string, name: string) => void): void {
  const folded = foldWords(list.join(',').replace(UNSPOKEN, '').replaceAll('-', ' '));
  const spellings = folded.split(/ ?[,=] ?/);
  const keys = folded.replaceAll(' ', '').split(/[,=]/);
  let index = 0;
  for (const phrase of list) {
    const names = phrase.includes('=') ? phrase.split('=') : undefined;
    for (const end = index + (names?.length ?? 1); index < end; index += 1)
      visit(keys[index] ?? '', spellings[index] ?? '', names?.[0] ?? phrase);
  }
}

function addCue(meaning: Meaning, cue: Cue): void {
  meaning.cues = [...meaning.cues, cue];
}

function gatherMeanings(): Map<string, Meaning> {
  const meanings = new Map<string, Meaning>();
  const define = (list: string[], describe: (meaning: Meaning, name: string) => void): void => {
    eachSpelling(list, (key, spelling, name) => {
      let meaning = meanings.get(key);
      if (!meaning) meanings.set(key, (meaning = meaningOf(spelling)));
      describe(meaning, name);
    });
  };
  // A phrase keeps the first category that it is given.
  const defineCategories = (
    lists: Partial<Record<CategoryId, string[]>>,
    source: Meaning['source'],
  ): void => {
    for (const [category, list] of listsOf(lists)) {
      define(list, (meaning, name) => {
        if (meaning.category) return;
        meaning.category = category;
        meaning.source = source;
        if (source === 'brand' || source === 'name') meaning.name = name;
      });
    }
  };

  defineCategories(COMMON_NAMES, 'name');
  defineCategories(MERCHANTS, 'brand');
  defineCategories(TRADES, 'trade');
  defineCategories(LEANINGS, 'leaning');
  define(grammar.leadIns, (meaning) => (meaning.role = 'leadIn'));
  define(grammar.links, (meaning) => (meaning.role = 'link'));
  define(places.cities, (meaning) => (meaning.role = 'city'));
  for (const [cue, list] of listsOf(WORDING)) {
    define(list, (meaning) => {
      meaning.role = 'wording';
      addCue(meaning, cue);
    });
  }
  for (const [cue, list] of listsOf(MONEY_WORDS)) define(list, (meaning) => addCue(meaning, cue));
  for (const [cue, list] of listsOf(INSTITUTIONS)) {
    define(list, (meaning, name) => {
      addCue(meaning, cue);
      meaning.name ??= name;
    });
  }
  for (const [kind, list] of listsOf(PROCESSORS)) define(list, (meaning) => (meaning.processor = kind));
  define(exceptions.ambiguousInstitutions, (meaning) => (meaning.isAmbiguous = true));
  define(exceptions.departments, (meaning) => (meaning.isDepartment = true));
  define(exceptions.broadTrades, (meaning) => (meaning.isBroad = true));
  define(exceptions.falseFriends, () => undefined);
  addBrandIndex(meanings);
  return meanings;
}

/** "Peet's Coffee" must not become a second payee beside our "Peet's". */
function extendsOwnBrand(spelling: string, group: string, meanings: Map<string, Meaning>): boolean {
  let key = '';
  for (let from = 0, to = spelling.indexOf(' '); to >= 0; from = to + 1, to = spelling.indexOf(' ', from)) {
    key += spelling.slice(from, to);
    const own = meanings.get(key);
    if (own?.source === 'brand' && own.category === group) return true;
  }
  return false;
}

/** The index fills in what our own lists leave out. Its one-word names are often ordinary words. */
function addBrandIndex(meanings: Map<string, Meaning>): void {
  for (const [group, list] of listsOf(brands)) {
    eachSpelling(list, (key, spelling, name) => {
      const known = meanings.get(key);
      if (known && (known.category || known.cues[0] !== 'storeCard')) return;
      if (extendsOwnBrand(spelling, group, meanings)) return;
      const isOneWord = key.length === spelling.length;
      const meaning = meaningOf(spelling);
      meaning.name = name;
      if (group === 'bank' || group === 'loan' || group === 'insurance') {
        addCue(meaning, group);
        meaning.isAmbiguous = isOneWord;
      } else {
        meaning.cues = known?.cues ?? NO_CUES;
        meaning.category = group;
        meaning.source = isOneWord ? 'name' : 'brand';
      }
      meanings.set(key, meaning);
    });
  }
}

export const lexicon = lazily(() => new PhraseTree(gatherMeanings(), { allows, agree }));
