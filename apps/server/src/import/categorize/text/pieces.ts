import grammar from '../knowledge/grammar.json';
import { HEAD, lexicon, type Cue, type Meaning } from './lexicon';
import { keyOf, keysOf, type Word } from './words';

/** How a phrase was found: as it is, with more letters stuck to it, cut off, or as its first words only. */
type Fit = 'whole' | 'glued' | 'cut' | 'firstWords';

/** A known phrase of a description, or one unknown word or code. */
export interface Piece extends Word {
  meaning: Meaning | undefined;
  fit: Fit;
}

interface Match {
  meaning: Meaning;
  fit: Fit;
  last: number;
  rank: number;
}

/** The fewest letters that it takes to recognise a phrase that is not whole, and the least share of it. */
const TOLERANCE: Record<'brand' | 'cue' | 'name' | 'trade' | 'leaning', Partial<Record<Fit, number[]>>> = {
  brand: { glued: [6], cut: [6, 0.6], firstWords: [8, 0.35] },
  // A short name starts too many other words: "Discovery", "Revolution".
  cue: { glued: [10], cut: [7, 0.6] },
  name: { cut: [6, 0.6] },
  trade: { glued: [5], cut: [4, 0.5] },
  leaning: { cut: [4, 0.5] },
};
const FIELD_NAMES = keysOf(grammar.fieldNames);
const FIELD: Meaning = { key: '', spelling: '', cues: ['noise'], role: 'wording' };

export const hasCue = (piece: Piece | undefined, cue: Cue): boolean =>
  piece?.meaning?.cues.includes(cue) ?? false;

export const anyHas = (pieces: readonly Piece[], ...cues: Cue[]): boolean =>
  pieces.some(({ meaning }) => meaning?.cues.some((cue) => cues.includes(cue)));

function isTolerated({ key, cues, source, role, isAmbiguous }: Meaning, fit: Fit, letters: number): boolean {
  const kind = cues.length > 0 && (source !== 'brand' || fit === 'firstWords') ? 'cue' : source;
  const [fewest = Infinity, share = 0] = (kind && TOLERANCE[kind][fit]) ?? [];
  return letters >= fewest && letters >= share * key.length && !isAmbiguous && !(fit === 'glued' && role);
}

/** "Checks" and "Chases" are not what their singulars are. */
const hasPlural = ({ key, source, role }: Meaning): boolean =>
  key.length > 3 && !!source && source !== 'name' && !role;

function endsAtWord({ spelling }: Meaning, letters: number): boolean {
  let count = 0;
  return spelling.split(/[ -]/).some((word) => (count += keyOf(word).length) === letters);
}

/** The phrase that covers the most words from one on. `ends` says where each word ends in `letters`. */
function matchAt(letters: string, ends: readonly number[], first: number): Match | undefined {
  const from = ends[first - 1] ?? 0;
  let best: Match | undefined;
  for (let head = 1; head <= HEAD; head += 1) {
    // A phrase shorter than the head counts only as whole words.
    const candidates =
      (head === HEAD || ends.includes(from + head)) && lexicon().get(letters.slice(from, from + head));
    if (!candidates) continue;
    for (const meaning of candidates) {
      const { key } = meaning;
      let shared = head;
      while (shared < key.length && key.charCodeAt(shared) === letters.charCodeAt(from + shared)) shared += 1;
      if (shared < key.length && from + shared < (ends[first] ?? 0)) continue;
      let last = first;
      while ((ends[last] ?? Infinity) < from + shared) last += 1;
      const extra = (ends[last] ?? 0) - from - shared;
      const isPlural = extra === 1 && letters[from + shared] === 'S';
      const isWhole = shared === key.length && (extra === 0 || (isPlural && hasPlural(meaning)));
      const endsInWord =
        shared === key.length && extra > 0 && !isPlural && from + shared - (ends[last - 1] ?? 0) >= HEAD - 1;
      // A known word is not cut in two: "Capital One Autopay" is not Capital One Auto.
      const isGlued = endsInWord && (last === first || matchAt(letters, ends, last)?.fit !== 'whole');
      if (extra > 0 && !isWhole && !isGlued) last -= 1;
      const kept = Math.min(shared, (ends[last] ?? 0) - from);
      // A whole phrase counts for three letters more, and of two cut ones the shorter is likelier.
      const rank = kept + (isWhole ? 3 : isGlued ? 1 : -key.length / 100);
      if (rank <= (best?.rank ?? 0) || (!isWhole && kept < HEAD)) continue;
      const fit = isWhole ? 'whole' : isGlued ? 'glued' : endsAtWord(meaning, kept) ? 'firstWords' : 'cut';
      if (isWhole || isTolerated(meaning, fit, kept)) best = { meaning, fit, last, rank };
    }
  }
  return best;
}

export function piecesOf(description: string, words: readonly Word[]): Piece[] {
  // Phrases are found letter by letter, so that spaces and "and" do not matter.
  let letters = '';
  const ends = words.map(({ key }) => (letters += key === 'AND' ? '' : key).length);
  const pieces: Piece[] = [];
  for (let index = 0, word = words[0]; word; word = words[(index += 1)]) {
    const { key, start, end, gap, isCode } = word;
    // Before a number, INV is an invoice and no investment.
    const isField =
      description[end] === ':' ? FIELD_NAMES.has(key) : key === 'INV' && words[index + 1]?.isCode;
    const isReference = gap.endsWith('***') || (gap.includes('#') && /^\d/.test(key));
    const isSkipped = isField || isReference || key === 'AND';
    // No name starts at these, as AMC would in "Virement à MC 2".
    const isLink = key === 'TO' || (key === 'A' && anyHas(pieces, 'transfer'));
    const match = isSkipped
      ? undefined
      : matchAt(isLink ? letters.slice(0, ends[index]) : letters, ends, index);
    const { meaning = isField ? FIELD : undefined, fit = 'whole', last = index } = match ?? {};
    const whole = last > index ? letters.slice(ends[index - 1] ?? 0, ends[last]) : key;
    pieces.push({
      key: whole,
      start,
      end: words[last]?.end ?? end,
      gap,
      isCode: isCode && !match,
      meaning,
      fit,
    });
    index = last;
  }
  return pieces;
}
