import grammar from '../knowledge/grammar.json';
import places from '../knowledge/places.json';
import { lexicon, type Meaning } from './lexicon';
import type { Fit } from './phraseTree';
import { fold, lazily, wordsOf, type Word } from './words';

/** A known phrase of a description, or one unknown word or code. */
export interface Piece extends Word {
  meaning: Meaning | undefined;
  fit: Fit;
  /** The spaces and punctuation before it. */
  gap: string;
}

export const setOf = (list: string[]): (() => Set<string>) => lazily(() => new Set(list.map(fold)));
const regions = setOf(places.regions);
const wordlikeRegions = setOf(places.wordlikeRegions);
const trailers = setOf(places.trailers);
const townPrefixes = setOf(places.townPrefixes);

const fieldNames = setOf(grammar.fieldNames);
const FIELD_NAME: Meaning = { spelling: '', cues: ['noise'], role: 'wording' };
const HOLDER_FIELD: Meaning = { spelling: '', cues: ['holder'], role: 'wording' };

/** After the company's field, "NAME:" is the account holder's. */
const fieldOf = ({ key, start }: Word, description: string): Meaning =>
  key === 'NAME' && description.lastIndexOf('CO:', start) >= 0 ? HOLDER_FIELD : FIELD_NAME;

export function piecesOf(description: string): Piece[] {
  const words = wordsOf(description);
  const pieces: Piece[] = [];
  let previousEnd = 0;
  for (let index = 0, word = words[0]; word; word = words[index]) {
    const isField = description[word.end] === ':' && fieldNames().has(word.key);
    // Spaces do not matter to a phrase, so French "à" would make a name of "Virement à MC 2".
    const isLink = word.key === 'A' && pieces.some(({ meaning }) => meaning?.cues.includes('transfer'));
    const match = isField ? undefined : lexicon().matchAt(isLink ? words.slice(0, index + 1) : words, index);
    const next = index + (match?.wordCount ?? 1);
    let { key, end } = word;
    for (index += 1; index < next; index += 1) {
      key += words[index]?.key ?? '';
      end = words[index]?.end ?? end;
    }
    pieces.push({
      key,
      start: word.start,
      end,
      isCode: word.isCode && !match,
      meaning: isField ? fieldOf(word, description) : match?.value,
      fit: match?.fit ?? 'whole',
      gap: description.slice(previousEnd, word.start),
    });
    previousEnd = end;
  }
  return pieces;
}

export function isRegion({ key }: Piece): boolean {
  return regions().has(key);
}

function couldBeTown({ key, isCode, meaning, fit }: Piece): boolean {
  if (isCode || key === 'OF') return false;
  if (!meaning || meaning.role === 'city' || fit !== 'whole') return true;
  return meaning.cues.length === 0 && meaning.source !== 'trade' && meaning.source !== 'brand';
}

/** Where "OAKLAND CA" and what follows it begins, or -1. */
export function findLocation(pieces: readonly Piece[], nameStart: number): number {
  const isTrailer = (piece: Piece): boolean =>
    piece.isCode || trailers().has(piece.key) || piece.meaning?.cues[0] === 'purchase';
  const at = pieces.findLastIndex((piece) => !isTrailer(piece));
  const region = pieces[at];
  const town = pieces[at - 1];
  if (!region || !town || at <= nameStart) return -1;
  if (region.meaning?.role === 'city') return /\b(OF|DE)$/.test(town.meaning?.spelling ?? town.key) ? -1 : at;
  if (!isRegion(region)) return -1;
  // After a number, a town can be all that is left of a row that names no one.
  const isAllLeft = at - 1 === nameStart && pieces[at - 2]?.isCode === true;
  if (
    isAllLeft
      ? couldBeTown(town) && (town.gap === '' || town.meaning?.role === 'city')
      : town.meaning?.role === 'city' && at - 1 > nameStart
  )
    return at - 1;

  const hasTown = at - 1 > nameStart && couldBeTown(town);
  if (wordlikeRegions().has(region.key)) {
    const isLast = at === pieces.length - 1;
    const isCompany = region.key === 'CO' && at - nameStart < 3;
    if (!isLast || isCompany || !(hasTown || town.isCode)) return -1;
  }
  if (!hasTown) return town.isCode ? at : -1;
  return at - 2 > nameStart && townPrefixes().has(pieces[at - 2]?.key ?? '') ? at - 2 : at - 1;
}
