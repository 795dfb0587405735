import { fold } from '../locale';
import { NAME_SLOT, type Wording } from './finding';

/** What fits the dashboard's card. */
export const LONGEST_TITLE = 40;
export const LONGEST_BODY = 140;

const FIGURE = /[−+-]?\$?\d+(?:[.,\s]\d+)*(?:\s?(?:[$%]|point))?/g;
/** Figures in words, advice on rent, and links: a rewording may not bring in any of them. */
const GUARDED =
  /\b(?:two|three|four|five|six|seven|eight|nine|ten|twenty|fifty|hundred|thousand|million|half|twice|double|triple|deux|trois|quatre|cinq|sept|huit|dix|vingt|cent|mille|moitie|rent|mortgage|housing|loyer|hypotheque|logement|https?|www)s?\b/g;

const matches = ({ title, body }: Wording, pattern: RegExp): string[] =>
  (fold(`${title} | ${body}`).match(pattern) ?? []).map((found) => found.replace(/\s/g, ''));

/** Whether a model's wording keeps every figure, in its order and unit, and adds none. */
export function isFaithful(original: Wording, rewording: Wording): boolean {
  const { title, body } = rewording;
  const slotsIn = (text: Wording): number => `${text.title}${text.body}`.split(NAME_SLOT).length;
  const allowed = matches(original, GUARDED);
  return (
    title.length > 0 &&
    title.length <= LONGEST_TITLE &&
    body.length <= LONGEST_BODY &&
    slotsIn(rewording) === slotsIn(original) &&
    matches(rewording, FIGURE).join(' ') === matches(original, FIGURE).join(' ') &&
    matches(rewording, GUARDED).every((word) => allowed.includes(word))
  );
}
