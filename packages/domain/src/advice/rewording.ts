import { fold } from '../common/locale';
import { NAME_SLOT } from './finding';

/** What fits the dashboard's card. */
export const LONGEST_BODY = 140;

const FIGURE = /[−+-]?\$?\d+(?:[.,\s]\d+)*(?:\s?(?:[$%]|point))?/g;
/** Figures in words, advice on rent, and links: a rewording may not bring in any of them. */
const GUARDED =
  /\b(?:two|three|four|five|six|seven|eight|nine|ten|twenty|fifty|hundred|thousand|million|half|twice|double|triple|deux|trois|quatre|cinq|sept|huit|dix|vingt|cent|mille|moitie|rent|mortgage|housing|loyer|hypotheque|logement|https?|www)s?\b/g;

const matches = (text: string, pattern: RegExp): string[] =>
  (fold(text).match(pattern) ?? []).map((found) => found.replace(/\s/g, ''));

/** Whether a model's wording of a card's body keeps every figure, in its order and unit, and adds none. */
export function isFaithful(original: string, rewording: string): boolean {
  const allowed = matches(original, GUARDED);
  return (
    rewording.length <= LONGEST_BODY &&
    rewording.split(NAME_SLOT).length === original.split(NAME_SLOT).length &&
    matches(rewording, FIGURE).join(' ') === matches(original, FIGURE).join(' ') &&
    matches(rewording, GUARDED).every((word) => allowed.includes(word))
  );
}
