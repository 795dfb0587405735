import { findNameStart, nameIn } from './name';
import { anyHas, hasCue, piecesOf, type Piece } from './pieces';
import { findRegion, withoutTown } from './place';
import { wordsOf } from './words';

/** A description in three: "POS PURCHASE", "DOE HARDWARE", "#12". Its town is in none of them. */
export interface Parts {
  lead: Piece[];
  name: Piece[];
  after: Piece[];
  /** The three together. */
  pieces: Piece[];
  /** The account's holder, where the bank marks the name as that. */
  holder: Piece[];
  hasPlace: boolean;
  isAtShop: boolean;
}

export function partsOf(description: string, hadTown: boolean): Parts {
  const words = wordsOf(description);
  let region = hadTown ? { at: words.length, hasTown: true } : findRegion(description, words);
  let all = piecesOf(description, words.slice(0, region?.at));
  // People have names like towns'.
  if (region && anyHas(all, 'peer', 'holder')) [all, region] = [piecesOf(description, words), undefined];
  const holder = all.splice(all.findIndex((piece) => hasCue(piece, 'holder')) + 1 || all.length);
  const start = findNameStart(all);
  const pieces = region?.hasTown || anyHas(all, 'peer') ? all : withoutTown(all, start, !!region);
  // Two letters alone are as likely part of a name.
  const hasPlace = !!region && (region.hasTown || pieces !== all);
  const lead = pieces.slice(0, start);
  const isAtShop = hasPlace || anyHas(lead, 'purchase');
  const name = nameIn(pieces.slice(start), anyHas(lead, 'peer'), isAtShop);
  return { lead, name, after: pieces.slice(start + name.length), pieces, holder, hasPlace, isAtShop };
}
