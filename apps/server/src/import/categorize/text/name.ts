import grammar from '../knowledge/grammar.json';
import { hasCue, type Piece } from './pieces';
import { keysOf } from './words';

/** A gap that ends a name: "Affirm*Store", "Shop #12", "Jo Doe /rent", or a column's padding. */
const BREAK = /[*#:;("@_~]|\s[/-]|-\s|\s\s/;
const LONGEST_PROCESSOR_MARK = 3;
const MOST_NAME_PIECES = 6;
const NAME_WITH_DIGITS = /^(\d{1,3}[A-Z]{2,4}|[A-Z]{4,}[24][A-Z]{3,})$/;
const MONTHS = keysOf(grammar.months);
const WORDLIKE_MONTHS = keysOf(grammar.wordlikeMonths);
const LOOSE_ENDS = keysOf(grammar.looseEnds);
const ACRONYMS = keysOf(grammar.acronyms);
const SMALL_WORDS = keysOf(grammar.smallWords);

const isWording = (piece: Piece | undefined): boolean => piece?.meaning?.role === 'wording';
const isMoneyWord = ({ meaning }: Piece): boolean => !!meaning?.cues.length && !meaning.name;
const isDomain = ({ key, gap }: Piece): boolean => gap === '.' && /^(COM|CA|CO|NET|ORG|IO)$/.test(key);

function comesBeforeName(pieces: readonly Piece[], index: number): boolean {
  const piece = pieces[index];
  const next = pieces[index + 1];
  if (!piece) return false;
  const { role, processor, name, source, category, isAmbiguous } = piece.meaning ?? {};
  const isMark = processor || ((!name || isAmbiguous) && piece.key.length <= LONGEST_PROCESSOR_MARK);
  if (isMark && role !== 'wording' && next?.gap.includes('*')) return true;
  // "5th Avenue Deli" and "WPCHRG.COM" only look like codes.
  if (piece.isCode) return !next || !(NAME_WITH_DIGITS.test(piece.key) || isDomain(next));
  // After a processor's mark, even a bank's word is the merchant's name.
  if (role === 'wording') return !(piece.gap.includes('*') && pieces[index - 1]?.meaning?.processor);
  if (role === 'link') return index > 0 || !next || piece.key === 'TO' || piece.key === 'FROM';
  if (!next) return role === 'leadIn' && !piece.meaning?.cues.length;
  if (processor && processor !== 'leisure' && !source && (!name || !isWording(next))) return true;
  if (role === 'leadIn' && (index === 0 || !name) && next.meaning?.role && comesBeforeName(pieces, index + 1))
    return next.meaning.role !== 'link' || !category;
  // "Investment Questrade": the kind of row, then the name.
  const named = isMoneyWord(piece) ? pieces.slice(index).find((later) => !isMoneyWord(later)) : undefined;
  return named?.meaning?.name !== undefined && named.meaning.source !== 'name' && named.fit !== 'firstWords';
}

/** The index of the counterparty's first piece; past the end when the bank names none. */
export function findNameStart(pieces: readonly Piece[]): number {
  // Some banks write "kind of row /name /memo".
  const slash = pieces.findIndex(({ gap }) => gap.endsWith(' /'));
  let index = Math.max(
    slash,
    pieces.findIndex((piece) => hasCue(piece, 'party')),
    0,
  );
  while (comesBeforeName(pieces, index)) index += 1;
  return index;
}

/** The counterparty's name, out of the pieces that start with it. */
export function nameIn(pieces: readonly Piece[], isPeer: boolean, isAtShop: boolean): Piece[] {
  const end = pieces.findIndex((piece, at) => {
    const next = pieces[at + 1];
    if (at === 0) return false;
    if (
      at === MOST_NAME_PIECES ||
      piece.isCode ||
      isWording(piece) ||
      isDomain(piece) ||
      BREAK.test(piece.gap)
    )
      return true;
    // After a person comes a memo, or a reference that starts with letters.
    if (isPeer && (piece.key === 'FOR' || piece.key === 'ON' || (next?.isCode && /^#?$/.test(next.gap))))
      return true;
    // What follows a benefit's name is the account's holder.
    if (at > 1 && pieces[at - 1]?.meaning?.cues[0] === 'benefit') return true;
    if (isAtShop) return false;
    const isDated = !next || next.isCode || isWording(next) || next.key === 'RENT';
    return (
      (MONTHS.has(piece.key) || (WORDLIKE_MONTHS.has(piece.key) && isDated)) &&
      !(at === 1 && (isPeer || piece.gap.includes(',')))
    );
  });
  const name = pieces.slice(0, end < 0 ? undefined : end);
  const isOwn = ({ meaning, key }: Piece): boolean =>
    !LOOSE_ENDS.has(key) && !(meaning?.role === 'link' && key.length > 1) && meaning?.cues[0] !== 'company';
  return name.slice(0, Math.max(name.findLastIndex(isOwn), 0) + 1);
}

/** Text as people write it. Where it already mixes capitals and small letters, it is mostly left so. */
export function readable(text: string): string {
  if (/^\S+@\S+$/.test(text)) return text.toLowerCase();
  const isMixed = text !== text.toUpperCase() && text !== text.toLowerCase();
  return text.replace(/\s+/g, ' ').replace(/[\p{L}\p{M}\d'’`]+/gu, (word, at: number) => {
    const upper = word.toUpperCase();
    const lower = word.toLowerCase();
    if (isMixed && !(word === upper && word.length > 4) && !(at === 0 && word === lower)) return word;
    if (/^(?!\d+(st|nd|rd|th))\w{0,3}\d\w{0,2}$/.test(lower)) return upper;
    if (at > 0 && SMALL_WORDS.has(upper === 'À' ? 'AU' : upper)) return lower;
    if (ACRONYMS.has(upper) || /^(?!(st|mr|mrs|dr|mt|ft)$)[^aeiouyà-ÿ\d'’]{2,4}$/.test(lower)) return upper;
    const capitals = /^[ldo]['’]/.test(lower) ? 3 : 1;
    return lower.slice(0, capitals).toUpperCase() + lower.slice(capitals);
  });
}
