import type { Piece } from './pieces';

/** A gap that ends a name: "Affirm*Store", "Shop #12", "Jo Doe /rent", or a column's padding. */
const BREAK = /[*#:;("@_]|\s[/-]|\s\s/;
const LONGEST_PROCESSOR_MARK = 3;
const MOST_NAME_PIECES = 6;
const MOST_LABEL_PIECES = 7;
const LONGEST_ACRONYM = 4;
const WORD = /[\p{L}\p{M}'’]+/gu;
/** French "d'" and "l'", which are pieces of their own. */
const ELIDED = /(?<=^| )([dl]) /gi;
const SMALL_WORDS = /^(of|the|and|to|from|on|in|at|for|de|du|des|et|au|à)$/;

const isWording = (piece: Piece | undefined): boolean => piece?.meaning?.role === 'wording';
const isMoneyWord = ({ meaning }: Piece): boolean => !!meaning && meaning.cues.length > 0 && !meaning.name;

function comesBeforeName(pieces: readonly Piece[], index: number): boolean {
  const piece = pieces[index];
  const next = pieces[index + 1];
  if (!piece) return false;
  // After a processor's mark, even a bank's word is the merchant's name.
  const followsMark = piece.gap.includes('*') && pieces[index - 1]?.meaning?.processor !== undefined;
  if (piece.isCode || (isWording(piece) && !followsMark)) return true;
  if (!next) return piece.meaning?.role === 'link' || (index > 0 && piece.meaning?.role === 'leadIn');
  const { role, processor, name } = piece.meaning ?? {};
  const isStarred = next.gap.includes('*');
  if (
    processor &&
    (isStarred || (processor !== 'leisure' && !piece.meaning?.source && (!name || !isWording(next))))
  )
    return true;
  if (isStarred && !name && piece.key.length <= LONGEST_PROCESSOR_MARK) return true;
  if (role === 'link') return index > 0 || piece.key === 'TO' || piece.key === 'FROM';
  if (role === 'leadIn' && next.meaning?.role && comesBeforeName(pieces, index + 1)) {
    return next.meaning.role !== 'link' || !piece.meaning?.category;
  }
  // "Investment Questrade": the kind of row, then the name.
  const named = isMoneyWord(piece) ? pieces.slice(index).find((later) => !isMoneyWord(later)) : undefined;
  return named?.meaning?.name !== undefined && named.meaning.source !== 'name';
}

/** The index of the counterparty's first piece; past the end when the bank names none. */
export function findNameStart(pieces: readonly Piece[]): number {
  // Some banks write "kind of row /name /memo".
  const slash = pieces.findIndex(({ gap }) => gap.endsWith(' /'));
  const party = pieces.findIndex(({ meaning }) => meaning?.cues[0] === 'party');
  let index = Math.max(slash, party, 0);
  while (comesBeforeName(pieces, index)) index += 1;
  return index;
}

/** The pieces of the counterparty's name. */
export function nameAt(pieces: readonly Piece[], start: number, isPeer: boolean): Piece[] {
  const name: Piece[] = [];
  for (const piece of pieces.slice(start, start + MOST_NAME_PIECES)) {
    const isMemo = isPeer && (piece.key === 'FOR' || piece.key === 'ON');
    if (name.length > 0 && (piece.isCode || isWording(piece) || isMemo || BREAK.test(piece.gap))) break;
    // What follows a benefit's name is the account's holder.
    if (name.length > 1 && name.at(-1)?.meaning?.cues[0] === 'benefit') break;
    name.push(piece);
  }
  const isLooseEnd = ({ meaning, key }: Piece): boolean =>
    key === 'AND' || (meaning?.role === 'link' && key.length > 1) || meaning?.cues[0] === 'company';
  while (name.length > 1 && name.slice(-1).some(isLooseEnd)) name.pop();
  return name;
}

function capitalize(word: string, at: number): string {
  const lower = word.toLowerCase();
  if (at > 0 && SMALL_WORDS.test(lower)) return lower;
  const isAcronym =
    /^([^aeiouyà-ÿ]{2,4}|atm|abm|usa|us|ach|hoa|ira|cpe|cisss|ciusss|tfsa|rrsp|resp|celi|reer|reee)$/.test(
      lower,
    ) && !/^(st|mr|mrs|dr|mt|ft)$/.test(lower);
  return isAcronym ? word.toUpperCase() : lower.replace(/^[ldo]['’].|^./u, (start) => start.toUpperCase());
}

/** Text as people write it. Text that already mixes capitals and small letters is mostly left so. */
function readable(text: string): string {
  const spaced = text.replace(/\s+/g, ' ');
  const isMixed = spaced !== spaced.toUpperCase() && spaced !== spaced.toLowerCase();
  if (!isMixed) return spaced.replace(WORD, capitalize);
  return spaced.replace(WORD, (word, at: number) => {
    const isShouted = word.length > LONGEST_ACRONYM && word === word.toUpperCase();
    return isShouted || (at === 0 && word === word.toLowerCase()) ? capitalize(word, at) : word;
  });
}

export function spell(description: string, name: readonly Piece[]): string {
  return readable(description.slice(name[0]?.start ?? 0, name.at(-1)?.end ?? 0));
}

/** The bank's words without their references, for a row that names no one: "Monthly Service Fee". */
export function labelOf(
  description: string,
  pieces: readonly Piece[],
  accounts: ReadonlyMap<Piece, string>,
): string {
  const isTelling = (piece: Piece): boolean =>
    piece.isCode
      ? accounts.has(piece)
      : piece.meaning?.cues[0] !== 'noise' && piece.meaning?.cues[0] !== 'holder';
  const telling = pieces.filter((piece, index) => isTelling(piece) && piece.key !== pieces[index - 1]?.key);
  const kept = (telling.length > 0 ? telling : pieces).slice(0, MOST_LABEL_PIECES);
  while (kept.length > 1 && kept.at(-1)?.meaning?.role === 'link') kept.pop();
  const label = kept
    .map((piece) => accounts.get(piece) ?? description.slice(piece.start, piece.end))
    .join(' ')
    .replace(ELIDED, (whole, letter: string) =>
      description.includes(`${letter}'`) || description.includes(`${letter}’`) ? `${letter}’` : whole,
    );
  return readable(label || description.trim());
}
