import grammar from '../knowledge/grammar.json';
import places from '../knowledge/places.json';
import towns from '../knowledge/towns.generated.json';

import type { Piece } from './pieces';
import { keysOf, lazily, type Word } from './words';

const REGIONS = keysOf(places.regions);
const WORDLIKE_REGIONS = keysOf(places.wordlikeRegions);
const LINKS = keysOf(grammar.links);
const TRAILERS = keysOf(places.trailers);
/** Card networks cut a town's name here. */
export const TOWN_LENGTH = 13;
const MOST_TOWN_WORDS = 4;

const TOWNS = new Map(Object.entries(towns).map(([region, list]) => [region, lazily(() => new Set(list))]));

/** Where "QUARTZ HILL CA" and what follows it begins: at the region, when the town is unknown. */
export function findPlace(
  description: string,
  words: readonly Word[],
): { at: number; hasTown: boolean } | undefined {
  const at = words.findLastIndex(({ key, isCode }) => !isCode && !TRAILERS.has(key));
  const region = words[at];
  const before = words[at - 1];
  if (!region || !before || !REGIONS.has(region.key) || LINKS.has(before.key)) return undefined;
  for (let from = Math.max(at - MOST_TOWN_WORDS, 1); from < at; from += 1) {
    if (before.start - (words[from]?.start ?? 0) >= TOWN_LENGTH) continue;
    const town = words
      .slice(from, at)
      .map(({ key }) => key)
      .join(' ');
    if (TOWNS.get(region.key)?.().has(town.slice(0, TOWN_LENGTH))) return { at: from, hasTown: true };
  }
  // An online shop gives a telephone number or a web address for its town.
  const isAddress =
    before.isCode || before.gap === '.' || region.gap.startsWith('.') || words.at(-2)?.key === 'CARD';
  if (
    WORDLIKE_REGIONS.has(region.key) &&
    (!isAddress || /^(ID[:#]|ON \d)/i.test(description.slice(region.start)))
  )
    return undefined;
  return { at, hasTown: before.isCode };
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
