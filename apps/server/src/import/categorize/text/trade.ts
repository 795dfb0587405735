import type { CategoryId } from '@savings-rate/domain/transactions/categories';
import { endsAtWord, lexicon, type Meaning } from './lexicon';
import type { Piece } from './pieces';

/** What a description says that its merchant sells. */
export interface Trade {
  categoryId: CategoryId;
  strength: number;
}

/** The strongest sign decides; of two equal ones the later, as in "Pizza Oven Repair". */
export const STRENGTH = {
  department: 9,
  brand: 8,
  laterBrand: 7,
  trade: 6,
  laterTrade: 5,
  commonName: 4,
  partOfWord: 3,
  leaning: 2,
  lastGuess: 1,
} as const;

const SHORTEST_LATER_BRAND = 6;
const SHORTEST_SURE_STUB = 5;
const SHORTEST_FIRM_STUB = 7;
const SHORTEST_HIDING_WORD = 5;
const SHORTEST_HIDDEN_TRADE = 5;
const SHORTEST_HIDDEN_ENDING = 3;

/** Ends the part of a name that says what the business is: "Resto de la Gare", "Pizza on Transit Road". */
const JOINING_WORD = /^(LE|LA|LES|DE|DU|DES|CHEZ|OF|AT|ON)$/;

/** "Hampton Inn" for "Hampton Inn & Suites": enough for a category, and not to rename the payee. */
export function isFirstWordsOnly({ fit, meaning, key }: Piece): boolean {
  return fit === 'cut' && meaning !== undefined && endsAtWord(meaning, key.length);
}

function strengthOfBrand(piece: Piece, isFirst: boolean, isLast: boolean): number {
  if (piece.fit !== 'cut') {
    if (isFirst) return STRENGTH.brand;
    return piece.key.length >= SHORTEST_LATER_BRAND ? STRENGTH.laterBrand : STRENGTH.partOfWord;
  }
  if (!isFirst) return 0;
  if (isFirstWordsOnly(piece)) return isLast ? STRENGTH.commonName : STRENGTH.lastGuess;
  return isLast ? STRENGTH.brand : STRENGTH.leaning;
}

function strengthOfTrade(piece: Piece, meaning: Meaning, name: readonly Piece[]): number {
  const shop = name[0]?.meaning?.category;
  const isLast = piece === name.at(-1);
  const atEnd =
    piece.key.length >= SHORTEST_FIRM_STUB && !meaning.isBroad ? STRENGTH.trade : STRENGTH.laterTrade;
  if (piece.fit === 'glued') return isLast ? atEnd : STRENGTH.partOfWord;
  if (piece.fit === 'cut') {
    // Banks cut a name at its end, and a short stub may as well be a word of its own.
    if (piece.key.length < SHORTEST_SURE_STUB) return isLast ? STRENGTH.leaning : 0;
    return isLast ? atEnd : STRENGTH.lastGuess;
  }
  if (meaning.isDepartment && (shop === 'groceries' || shop === 'shopping')) return STRENGTH.department;
  return name.includes(piece) && !meaning.isBroad ? STRENGTH.trade : STRENGTH.laterTrade;
}

function strengthOf(piece: Piece, meaning: Meaning, name: readonly Piece[]): number {
  const isFirst = piece === name[0] || (piece === name[1] && name[0]?.key === 'THE');
  const isLast = piece === name.at(-1);
  switch (meaning.source) {
    case 'brand':
      return strengthOfBrand(piece, isFirst, isLast);
    case 'name':
      if (!isFirst)
        return piece.fit === 'whole' && piece.key.length >= SHORTEST_LATER_BRAND ? STRENGTH.lastGuess : 0;
      return isLast ? STRENGTH.brand : STRENGTH.commonName;
    case 'trade':
      return strengthOfTrade(piece, meaning, name);
    default:
      if (piece.fit === 'cut') return isLast ? STRENGTH.lastGuess : 0;
      return meaning.role === 'leadIn' && !name.includes(piece) ? 0 : STRENGTH.leaning;
  }
}

function hiddenTrade({ key, meaning, fit, isCode }: Piece): Trade | undefined {
  if ((meaning && fit === 'whole') || isCode || key.length < SHORTEST_HIDING_WORD) return undefined;
  let found: Trade | undefined;
  for (const { value, letters, endsWord } of lexicon().within(key)) {
    if (!value.category || value.source === 'name') continue;
    const shortestTrade = endsWord ? SHORTEST_HIDDEN_ENDING : SHORTEST_HIDDEN_ENDING + 1;
    if (letters < (value.source === 'trade' && !value.isBroad ? shortestTrade : SHORTEST_HIDDEN_TRADE))
      continue;
    const isFirm = value.source !== 'leaning' && letters >= SHORTEST_HIDDEN_TRADE;
    const strength = isFirm ? STRENGTH.partOfWord : STRENGTH.lastGuess;
    if (strength >= (found?.strength ?? 0)) found = { categoryId: value.category, strength };
  }
  return found;
}

export function findTrade(pieces: readonly Piece[], name: readonly Piece[]): Trade | undefined {
  let best: Trade | undefined;
  let processor: Meaning['processor'];
  let isPastHead = false;
  for (const piece of pieces) {
    const { meaning } = piece;
    if (best && JOINING_WORD.test(piece.key)) isPastHead = true;
    if (meaning?.processor && piece.end <= (name[0]?.start ?? 0)) processor = meaning.processor;
    else if (meaning?.category) {
      const strength = strengthOf(piece, meaning, name);
      const winsTies = !isPastHead && strength !== STRENGTH.laterBrand;
      const outranks = strength > (best?.strength ?? 0) || (winsTies && strength === best?.strength);
      if (outranks) best = { categoryId: meaning.category, strength };
    }
  }
  for (const piece of (best?.strength ?? 0) < STRENGTH.partOfWord ? name : []) {
    const hidden = hiddenTrade(piece);
    if (hidden && hidden.strength > (best?.strength ?? 0)) best = hidden;
  }
  return withProcessor(best, processor);
}

/** With no word to go by, a name's shape: "Luigi's" is most often a place to eat, "acme.com" a shop. */
export function tradeOfShape(description: string, name: readonly Piece[]): Trade | undefined {
  const last = name.at(-1);
  if (!last) return undefined;
  if (/^\.(com|ca|co)\b/i.test(description.slice(last.end)))
    return { categoryId: 'shopping', strength: STRENGTH.lastGuess };
  const isPossessive = name.some(({ start, end }) => /['’]s$/i.test(description.slice(start, end)));
  return isPossessive ? { categoryId: 'dining', strength: STRENGTH.lastGuess } : undefined;
}

function withProcessor(trade: Trade | undefined, processor: Meaning['processor']): Trade | undefined {
  const strength = trade?.strength ?? 0;
  if (processor === 'dining' && trade?.categoryId !== 'coffee' && trade?.categoryId !== 'dining') {
    return { categoryId: 'dining', strength: STRENGTH.trade };
  }
  if (processor === 'shopping' && strength < STRENGTH.laterTrade) {
    return { categoryId: 'shopping', strength: STRENGTH.partOfWord };
  }
  if (processor === 'leisure' && strength < STRENGTH.brand)
    return { categoryId: 'leisure', strength: STRENGTH.trade };
  if (processor === 'maybeDining' && strength <= STRENGTH.lastGuess) {
    return { categoryId: 'dining', strength: STRENGTH.lastGuess };
  }
  return trade;
}
