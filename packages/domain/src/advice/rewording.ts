import { fold } from '../common/locale';
import { NAME_SLOT } from './words';

/** What fits the dashboard's card. */
export const LONGEST_BODY = 150;

const FIGURE = /[−+-]?\$?\d+(?:[.,\s]\d+)*(?:\s?(?:[$%]|point))?/g;

const anyOf = (words: string): RegExp => new RegExp(`\\b(?:${words.replace(/\s+/g, '|')})\\b`, 'g');

/** Words that carry a fact, by what they say. Another word of the same sense may take one's place. */
const SENSES: readonly RegExp[] = [
  anyOf(String.raw`more higher above over up extra rais\w+ ris\w+ rose increas\w+ add\w* gain\w* plus davantage
    hauss\w+ augment\w+ ajout\w+ gagn\w+`),
  anyOf(String.raw`less fewer lower\w* below under down cut\w* fell fall\w* drop\w* decreas\w+ reduc\w+ los[et]\w*
    moins baiss\w+ diminu\w+ redui\w+ perd\w+`),
  anyOf(String.raw`not no never cannot without \w+n['’]t pas jamais aucune? sans`),
  anyOf(String.raw`ke(?:ep|pt)\w* sav(?:e|ing)\w* gard\w+ epargn\w+`),
  anyOf(String.raw`spen[dt]\w* paid pay cost\w* depens\w+ paye\w* cout\w+`),
];

/** Figures in words, months, advice on rent, and links: they must be the very same. */
const EXACT =
  anyOf(String.raw`two three four five six seven eight nine tens? tenth fifth twenty fifty hundreds? thousands?
  millions? half third quarter twice double triple deux trois quatre cinq sept huit dix dixieme cinquieme vingt cents? mille
  moitie tiers quart weeks? months? years? semaines? mois ans? annees? january february march april may june july august
  september october november december janvier fevrier mars avril mai juin juillet aout septembre octobre novembre
  decembre rents? mortgages? housing loyers? hypotheques? logements? https? www`);

/** What a text asserts, in order. */
function factsOf(text: string): string {
  const folded = fold(text);
  const found = [FIGURE, EXACT, ...SENSES].flatMap((pattern, index) =>
    [...folded.matchAll(pattern)].map((match) => ({
      at: match.index,
      fact: SENSES.includes(pattern) ? `sense${index}` : match[0].replace(/\s/g, ''),
    })),
  );
  return found
    .sort((a, b) => a.at - b.at)
    .map(({ fact }) => fact)
    .join(' ');
}

/** Whether a model's wording of a card's body keeps every figure and direction, in order, and adds none. */
export function isFaithful(original: string, rewording: string): boolean {
  return (
    rewording.length <= LONGEST_BODY &&
    rewording.split(NAME_SLOT).length === original.split(NAME_SLOT).length &&
    factsOf(rewording) === factsOf(original)
  );
}
