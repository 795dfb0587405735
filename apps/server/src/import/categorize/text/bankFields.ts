import type { CategoryId } from '@savings-rate/domain/transactions/categories';
import BANK_TYPES from '../knowledge/bankTypes.json';
import MERCHANT_CODES from '../knowledge/merchantCodes.json';
import PROVIDER_CATEGORIES from '../knowledge/providerCategories.json';
import { listsOf, type Cue } from './lexicon';
import { fold, lazily, wordsOf } from './words';

function indexOf<Key extends string>(
  lists: Partial<Record<Key, string[]>>,
  keysOf: (phrase: string) => string[],
): Map<string, Key> {
  return new Map(
    listsOf(lists).flatMap(([value, list]) => list.flatMap(keysOf).map((key) => [key, value] as const)),
  );
}

function codesIn(range: string): string[] {
  const [from = 0, to = from] = range.split('-').map(Number);
  return Array.from({ length: to - from + 1 }, (_, offset) => String(from + offset));
}

const bankTypes = lazily(() => indexOf(BANK_TYPES, (phrase) => [fold(phrase)]));
const merchantCodes = lazily(() => indexOf(MERCHANT_CODES, codesIn));
const providerWords = lazily(() => indexOf(PROVIDER_CATEGORIES, (phrase) => [fold(phrase)]));

const LONGEST_PROVIDER_PHRASE = 3;

export function cueOfBankType(bankType: string): Cue | undefined {
  return bankTypes().get(fold(bankType));
}

export function categoryOfMerchantCode(code: string): CategoryId | undefined {
  return merchantCodes().get(String(Number(code)));
}

/** Ours for a bank's or an aggregator's own category, such as "Food & Drink" or "RENT_AND_UTILITIES_RENT". */
export function categoryOfProvider(providerCategory: string): CategoryId | undefined {
  const keys = wordsOf(providerCategory.replaceAll('&', ' and ')).map(({ key }) => key);
  for (let end = keys.length; end > 0; end -= 1) {
    for (let from = Math.max(end - LONGEST_PROVIDER_PHRASE, 0); from < end; from += 1) {
      const categoryId = providerWords().get(keys.slice(from, end).join(''));
      if (categoryId) return categoryId;
    }
  }
  return undefined;
}
