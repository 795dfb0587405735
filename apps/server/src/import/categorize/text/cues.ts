import type { Cue } from './lexicon';
import type { Parts } from './parts';
import { anyHas, hasCue, type Piece } from './pieces';

/** A bank's word or an institution's name, which is nobody's own. */
export const isGeneric = ({ meaning }: Piece): boolean =>
  meaning?.role ? meaning.role !== 'city' : !!meaning?.cues.length && meaning.cues[0] !== 'school';

const isTrade = (piece: Piece): boolean =>
  piece.meaning?.source === 'trade' && piece.fit === 'whole' && !isGeneric(piece);

/** "Vanguard Cleaning" and "Dave Doe" are not the institutions whose names they hold, nor is shop 529 a plan. */
function isMistaken({ key, meaning, start }: Piece, { name, isAtShop }: Parts): boolean {
  if (key === '529') return isAtShop || name.some(isTrade) || name[0]?.meaning?.source === 'brand';
  const cue = meaning?.cues[0];
  if (!meaning?.name || meaning.source === 'brand' || cue === 'wallet') return false;
  // Some banks print the name a second time.
  const at = name.findIndex((own) => own.meaning === meaning);
  if (at < 0) return meaning.isAmbiguous === true && start > (name[0]?.start ?? 0);
  const isLonger = at > 0 || (name[1] !== undefined && !isGeneric(name[1]));
  if (meaning.isAmbiguous) return isLonger || (isAtShop && cue !== 'advance');
  const hasTrade = name.some(isTrade);
  if (cue === 'broker') return hasTrade || (isLonger && isAtShop);
  return hasTrade && at === 0 && isLonger && cue !== 'insurance';
}

/** The cues of the pieces that tell, less those that the rest of the description takes back. */
export function cuesOf(telling: readonly Piece[], parts: Parts, namesTrade: boolean): Set<Cue> {
  const { name, after, hasPlace } = parts;
  const cues = new Set<Cue>();
  for (const piece of telling)
    if (!isMistaken(piece, parts)) piece.meaning?.cues.forEach((cue) => cues.add(cue));
  // Fund companies print "Purchase" after their name, and tills before it or with a town.
  const isTills = (piece: Piece): boolean =>
    hasCue(piece, 'purchase') && !(after.includes(piece) && /^PURCH(ASE)?$/.test(piece.key));
  if (!hasPlace && !namesTrade && !name.every(isGeneric) && !telling.some(isTills)) cues.delete('purchase');
  return cues;
}

/** Whether only one word, and not a whole phrase, speaks of saving or borrowing. */
export function hasOneMoneyWord(pieces: readonly Piece[]): boolean {
  const found = pieces.filter((piece) =>
    anyHas(
      [piece],
      'savings',
      'likelySavings',
      'investments',
      'retirement',
      'broker',
      'loan',
      'lineOfCredit',
    ),
  );
  const [only] = found;
  return found.length === 1 && (only?.fit !== 'whole' || !/[ -]/.test(only.meaning?.spelling ?? ''));
}
