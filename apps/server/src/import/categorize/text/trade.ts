import type { CategoryId } from '@savings-rate/domain/transactions/categories';
import { HEAD, lexicon, type Meaning } from './lexicon';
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

/** Ends the part of a name that says what the business is: "Resto de la Gare", "Pizza on Transit Road". */
const JOINING_WORD = /^(LE|LA|LES|DE|DU|DES|CHEZ|OF|AT|ON)$/;
/** What a processor's sellers sell, unless the name says otherwise more strongly. */
const PROCESSED: Partial<Record<NonNullable<Meaning['processor']>, Trade>> = {
  dining: { categoryId: 'dining', strength: STRENGTH.trade },
  leisure: { categoryId: 'leisure', strength: STRENGTH.trade },
  shopping: { categoryId: 'shopping', strength: STRENGTH.commonName },
  maybeDining: { categoryId: 'dining', strength: STRENGTH.lastGuess },
};

function strengthOf(
  piece: Piece,
  { source, role, isBroad, isDepartment }: Meaning,
  name: readonly Piece[],
): number {
  const { fit, key } = piece;
  const isFirst = piece === name[0] || (piece === name[1] && name[0]?.key === 'THE');
  // Banks cut a name at its end, and a short stub may as well be a word of its own.
  const isLast = piece === name.at(-1);
  const isLong = key.length > 5;
  if (source === 'brand' || source === 'name') {
    if (!isFirst && source === 'name') return fit === 'whole' && isLong ? STRENGTH.lastGuess : 0;
    if (!isFirst)
      return fit === 'cut' || fit === 'firstWords' ? 0 : isLong ? STRENGTH.laterBrand : STRENGTH.partOfWord;
    if (fit === 'firstWords') return isLast ? STRENGTH.commonName : STRENGTH.lastGuess;
    if (isLast || (source === 'brand' && fit !== 'cut')) return STRENGTH.brand;
    return source === 'name' ? STRENGTH.commonName : STRENGTH.leaning;
  }
  if (source === 'leaning') {
    if (fit === 'cut') return isLast ? STRENGTH.lastGuess : 0;
    return role === 'leadIn' && !name.includes(piece) ? 0 : STRENGTH.leaning;
  }
  if (fit === 'cut' && key.length === HEAD) return isLast ? STRENGTH.leaning : 0;
  if (fit !== 'whole' && !isLast) return fit === 'glued' ? STRENGTH.partOfWord : STRENGTH.lastGuess;
  const shop = name[0]?.meaning?.category;
  if (isDepartment && fit === 'whole' && (shop === 'groceries' || shop === 'shopping'))
    return STRENGTH.department;
  return name.includes(piece) && !isBroad && (fit === 'whole' || key.length > 6)
    ? STRENGTH.trade
    : STRENGTH.laterTrade;
}

/** The phrases hidden inside a run of letters: PIZZA in "TONYSPIZZANYC". */
function* hiddenTrades({ key, meaning, fit, isCode }: Piece): Generator<Trade> {
  if ((meaning && fit === 'whole') || isCode) return;
  for (let from = 0; from < key.length - 2; from += 1) {
    for (const { key: phrase, category, source, isBroad } of lexicon().get(key.slice(from, from + HEAD)) ??
      []) {
      if (!category || source === 'name' || !key.startsWith(phrase, from)) continue;
      const isLong = phrase.length > HEAD;
      const strength = isLong && source !== 'leaning' ? STRENGTH.partOfWord : STRENGTH.lastGuess;
      if (isLong || (source === 'trade' && !isBroad && key.length > HEAD))
        yield { categoryId: category, strength };
    }
  }
}

export function findTrade(pieces: readonly Piece[], name: readonly Piece[]): Trade | undefined {
  let best: Trade | undefined;
  let processed: Trade | undefined;
  let isPastHead = false;
  const weigh = (trade: Trade, winsTies: boolean): void => {
    if (trade.strength > (best?.strength ?? 0) || (winsTies && trade.strength === best?.strength))
      best = trade;
  };
  for (const piece of pieces) {
    const { meaning } = piece;
    isPastHead ||= best !== undefined && JOINING_WORD.test(piece.key);
    if (meaning?.processor && piece.end <= (name[0]?.start ?? 0)) processed = PROCESSED[meaning.processor];
    else if (meaning?.category) {
      const strength = strengthOf(piece, meaning, name);
      weigh({ categoryId: meaning.category, strength }, !isPastHead && strength !== STRENGTH.laterBrand);
    }
  }
  if ((best?.strength ?? 0) < STRENGTH.partOfWord)
    for (const piece of name) for (const hidden of hiddenTrades(piece)) weigh(hidden, true);
  if (processed && best?.categoryId !== 'coffee') weigh(processed, true);
  return best;
}

/** With no word to go by, a name's shape: "Luigi's" is most often a place to eat, "acme.com" a shop. */
export function tradeOfShape(description: string, name: readonly Piece[]): Trade | undefined {
  const [start = 0, end = 0] = [name[0]?.start, name.at(-1)?.end];
  if (/^\.(com|ca|co)\b/i.test(description.slice(end)))
    return { categoryId: 'shopping', strength: STRENGTH.lastGuess };
  return /['’]s\b/i.test(description.slice(start, end))
    ? { categoryId: 'dining', strength: STRENGTH.lastGuess }
    : undefined;
}
