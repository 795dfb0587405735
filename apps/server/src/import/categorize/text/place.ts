import grammar from '../knowledge/grammar.json';
import places from '../knowledge/places.json';
import towns from '../knowledge/towns.generated.json';

import type { Piece } from './pieces';
import { keysOf, lazily, wordsOf, type Word } from './words';

const REGIONS = keysOf(places.regions);
const WORDLIKE_REGIONS = keysOf(places.wordlikeRegions);
const LINKS = keysOf(grammar.links);
const TRAILERS = keysOf(places.trailers);
/** Card networks cut a town's name here. */
export const TOWN_LENGTH = 13;

const TOWNS = new Map(Object.entries(towns).map(([region, list]) => [region, lazily(() => new Set(list))]));

/** The index of the state or province that ends a description, or -1. */
function findRegion(words: readonly Word[]): number {
  const at = words.findLastIndex(({ key, isCode }) => !isCode && !TRAILERS.has(key));
  return at > 0 && REGIONS.has(words[at]?.key ?? '') && !LINKS.has(words[at - 1]?.key ?? '') ? at : -1;
}

/** Puts one code and region for a known town and its store's number, so that a shop reads alike everywhere. */
export function withAnyTown(description: string): string {
  const words = wordsOf(description);
  const at = findRegion(words);
  const known = TOWNS.get(words[at]?.key ?? '')?.();
  let start: number | undefined;
  let town = '';
  for (let from = at - 1; from > 0; from -= 1) {
    town = `${words[from]?.key} ${town}`;
    if (town.trimEnd().lastIndexOf(' ') >= TOWN_LENGTH) break;
    if (known?.has(town.slice(0, TOWN_LENGTH).trimEnd())) start = words[from]?.start;
  }
  return start === undefined
    ? description
    : `${description.slice(0, start).replace(/ ?([#*] ?0000)? *$/, '')} 0 CA`;
}

/** Where the region begins, and whether a code stands for the town, as an online shop's telephone does. */
export function findPlace(
  description: string,
  words: readonly Word[],
): { at: number; hasTown: boolean } | undefined {
  const at = findRegion(words);
  if (at < 0) return undefined;
  const region = words[at] as Word;
  const before = words[at - 1] as Word;
  const isAddress =
    before.isCode || before.gap === '.' || region.gap.startsWith('.') || words.at(-2)?.key === 'CARD';
  const isWord =
    WORDLIKE_REGIONS.has(region.key) &&
    (!isAddress || /^(ID[:#]|ON \d)/i.test(description.slice(region.start)));
  return isWord ? undefined : { at, hasTown: before.isCode };
}

/** Takes off the end a town that no list holds, when a region followed it, or a large city. */
export function withoutTown(pieces: Piece[], nameStart: number, hasRegion: boolean): Piece[] {
  const at = pieces.findLastIndex(({ gap, isCode }) => (hasRegion ? /\s/.test(gap) : !isCode));
  const { meaning, fit } = pieces[at] ?? {};
  const isTelling = fit === 'whole' && (meaning?.cues.length || meaning?.source === 'trade');
  const isTown = hasRegion ? !isTelling : meaning?.role === 'city';
  const isInName = /\b(OF|DE)$/i.test(pieces[at - 1]?.meaning?.spelling ?? pieces[at - 1]?.key ?? '');
  return isTown && !isInName && at > nameStart ? pieces.slice(0, at) : pieces;
}
