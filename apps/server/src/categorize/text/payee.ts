import type { Piece } from './pieces';

/** A gap that ends a name: "Klarna*Shein", "Shop #12", "Pat Lee /rent", or a column's padding. */
const BREAK = /[*#:;("@_]|\s[/-]|\s\s/;
const LONGEST_PROCESSOR_MARK = 3;
const MOST_NAME_PIECES = 6;
const MOST_LABEL_PIECES = 7;
const SMALL_WORDS = /^(of|the|and|to|from|on|in|at|for|de|du|des|et|au|à)$/;

const isWording = (piece: Piece | undefined): boolean => piece?.meaning?.role === 'wording';
const isMoneyWord = ({ meaning }: Piece): boolean => !!meaning && meaning.cues.length > 0 && !meaning.name;

function comesBeforeName(pieces: readonly Piece[], index: number): boolean {
  const piece = pieces[index];
  const next = pieces[index + 1];
  if (!piece) return false;
  if (piece.isCode || isWording(piece)) return true;
  if (!next) return piece.meaning?.role === 'link' || (index > 0 && piece.meaning?.role === 'leadIn');
  const { role, processor, name } = piece.meaning ?? {};
  const isStarred = next.gap.includes('*');
  if (processor && (isStarred || piece.meaning?.source === undefined)) return true;
  if (isStarred && !name && piece.key.length <= LONGEST_PROCESSOR_MARK) return true;
  if (role === 'link') return index > 0;
  if (role === 'leadIn' && next.meaning?.role && comesBeforeName(pieces, index + 1)) {
    return next.meaning.role !== 'link' || !piece.meaning?.category;
  }
  // "Investment Questrade": the kind of row, then the name.
  return isMoneyWord(piece) && next.meaning?.name !== undefined && next.meaning.source !== 'name';
}

/** The index of the counterparty's first piece; past the end when the bank names none. */
export function findNameStart(pieces: readonly Piece[]): number {
  // Some banks write "kind of row /name /memo".
  const slash = pieces.findIndex(({ gap }) => gap.endsWith(' /'));
  let index = Math.max(slash, 0);
  while (comesBeforeName(pieces, index)) index += 1;
  return index;
}

/** The pieces of the counterparty's name. */
export function nameAt(pieces: readonly Piece[], start: number, isPeer: boolean): Piece[] {
  const name: Piece[] = [];
  for (const piece of pieces.slice(start, start + MOST_NAME_PIECES)) {
    const isMemo = isPeer && (piece.key === 'FOR' || piece.key === 'ON');
    if (name.length > 0 && (piece.isCode || isWording(piece) || isMemo || BREAK.test(piece.gap))) break;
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
    /^([^aeiouyà-ÿ]{2,4}|atm|abm|usa|ach)$/.test(lower) && !/^(st|mr|mrs|dr|mt|ft)$/.test(lower);
  return isAcronym ? word.toUpperCase() : lower.charAt(0).toUpperCase() + lower.slice(1);
}

/** Text as people write it. Text that already mixes capitals and small letters is left so. */
function readable(text: string): string {
  const spaced = text.replace(/\s+/g, ' ');
  const isMixed = spaced !== spaced.toUpperCase() && spaced !== spaced.toLowerCase();
  return isMixed ? spaced : spaced.replace(/[\p{L}\p{M}'’]+/gu, capitalize);
}

export function spell(description: string, name: readonly Piece[]): string {
  return readable(description.slice(name[0]?.start ?? 0, name.at(-1)?.end ?? 0));
}

/** The bank's words without their references, for a row that names no one: "Monthly Service Fee". */
export function labelOf(description: string, pieces: readonly Piece[]): string {
  const words = pieces.filter(({ isCode, meaning }) => !isCode && meaning?.cues[0] !== 'noise');
  const kept = (words.length > 0 ? words : pieces).slice(0, MOST_LABEL_PIECES);
  while (kept.length > 1 && kept.at(-1)?.meaning?.role === 'link') kept.pop();
  const label = kept.map(({ start, end }) => description.slice(start, end)).join(' ');
  return readable(label || description.trim());
}
