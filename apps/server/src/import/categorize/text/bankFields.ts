import type { CategoryId } from '@savings-rate/domain/transactions/categories';
import bankTypes from '../knowledge/bankTypes.json';
import merchantCodes from '../knowledge/merchantCodes.json';
import providerCategories from '../knowledge/providerCategories.json';
import { listsOf, type Cue } from './lexicon';
import { keyOf, wordsOf } from './words';

function byPhrase<Key extends string>(lists: Partial<Record<Key, string[]>>): Map<string, Key> {
  return new Map(listsOf(lists).flatMap(([value, list]) => list.map((phrase) => [keyOf(phrase), value])));
}

const BANK_TYPES = byPhrase<Cue>(bankTypes);
const PROVIDER_WORDS = byPhrase<CategoryId>(providerCategories);
const CODE_RANGES = listsOf<CategoryId>(merchantCodes).flatMap(([categoryId, ranges]) =>
  ranges.map((range) => ({ categoryId, from: parseInt(range), to: Number(range.split('-').at(-1)) })),
);
const LONGEST_PROVIDER_PHRASE = 3;

export const cueOfBankType = (bankType: string): Cue | undefined => BANK_TYPES.get(keyOf(bankType));

export const categoryOfMerchantCode = (code: string): CategoryId | undefined =>
  CODE_RANGES.findLast(({ from, to }) => from <= Number(code) && Number(code) <= to)?.categoryId;

/** Ours for a bank's or an aggregator's own category, such as "Food & Drink" or "RENT_AND_UTILITIES_RENT". */
export function categoryOfProvider(providerCategory: string): CategoryId | undefined {
  const keys = wordsOf(providerCategory.replaceAll('&', ' and ')).map(({ key }) => key);
  for (let end = keys.length; end > 0; end -= 1) {
    for (let from = Math.max(end - LONGEST_PROVIDER_PHRASE, 0); from < end; from += 1) {
      const categoryId = PROVIDER_WORDS.get(keys.slice(from, end).join(''));
      if (categoryId) return categoryId;
    }
  }
  return undefined;
}
