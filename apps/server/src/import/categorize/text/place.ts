import grammar from '../knowledge/grammar.json';
import places from '../knowledge/places.json';
import towns from '../knowledge/towns.generated.json';
import type { Piece } from './pieces';
import { keyOf, keysOf, lazily, type Word } from './words';

/** Card networks cut a town's name here. */
export const TOWN_LENGTH = 13;
/** A state or province after which come only codes and words such as "USA". */
const LAST_REGION = new RegExp(
  `[ -/](${places.regions.join('|')})(?:[ -/:]+(?:${places.trailers.join('|')}|(?=[\\w#]*(?:\\d|XXX))[\\w#]+))*[ -/]*$`,
  'i',
);
/** A card network's name, town and region, which some banks pass on with nothing between them. */
const NETWORK_COLUMNS = /^(.{25})(.{13})(..)$/;
/** As `readDescription` has blanked it. */
const STORE_NUMBER = / ?[ #*]0000 *$/;
const WORDLIKE_REGIONS = keysOf(places.wordlikeRegions);
const LINKS = keysOf(grammar.links);

export const townsByRegion = lazily(
  () => new Map(Object.entries(towns).map(([region, list]) => [region, new Set(list)])),
);

/** An online shop gives its telephone number for a town. */
const isTown = (town = '', region = ''): boolean =>
  /^\d{3}-[\d-]+$/.test(town) || !!townsByRegion().get(region.toUpperCase())?.has(keyOf(town));

/** What comes before a known town and the store's number, so that a shop reads alike everywhere. */
export function beforeKnownTown(description: string): string | undefined {
  const columns = NETWORK_COLUMNS.exec(description);
  if (columns && isTown(columns[2], columns[3])) return columns[1]?.trimEnd();
  const region = LAST_REGION.exec(description);
  const text = description.slice(0, region?.index ?? 0).trimEnd();
  // The longest name wins, among those whose last word starts before the cut.
  const earliest = text.lastIndexOf(' ') + 1 - TOWN_LENGTH;
  for (let at = text.indexOf(' ', earliest); at > 0; at = text.indexOf(' ', at + 1))
    if (isTown(text.slice(at + 1, at + 1 + TOWN_LENGTH), region?.[1]))
      return text.slice(0, at).replace(STORE_NUMBER, '');
  return undefined;
}

/** Where the region begins, and whether a code stands for the town, as an online shop's telephone does. */
export function findRegion(
  description: string,
  words: readonly Word[],
): { at: number; hasTown: boolean } | undefined {
  const index = LAST_REGION.exec(description)?.index ?? Infinity;
  const at = words.findIndex(({ start }) => start > index);
  const [before, region] = [words[at - 1], words[at]];
  if (!before || !region || LINKS.has(before.key)) return undefined;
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
  const isPlace = hasRegion ? !isTelling : meaning?.role === 'city';
  const isInName = /\b(OF|DE)$/i.test(pieces[at - 1]?.meaning?.spelling ?? pieces[at - 1]?.key ?? '');
  return isPlace && !isInName && at > nameStart ? pieces.slice(0, at) : pieces;
}
