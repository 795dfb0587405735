/** A run of letters and digits in a description. */
export interface Word {
  key: string;
  start: number;
  end: number;
  /** The spaces and punctuation before it. */
  gap: string;
  /** A number, a reference or masked text. */
  isCode: boolean;
}

/** An email address; a name or a town glued to a number ("SHELL4011", "H&M025"); French "l'"; a word. */
const WORD =
  /[\w.-]{1,40}@[\w-]+\.\w+|(?!\w*XXX)[A-Z]{3,}(?=\d{3})|(?!\w*XXX)[A-Z]{5,}(?=\d+\b)|\d+(?=[A-Z]{6,}\b)|(?<=&)[A-Z](?=#?\d)|[A-Z]#\d+|[ld](?=['’]\p{L})|[\p{L}\p{M}\d]+(?:['’`][\p{L}\p{M}]+)*/giu;
const CODE = /\d|XXX|^[^AEIOUY]{6,}$/;

/** The form in which text is compared: capitals and digits, with no accents. */
export function keyOf(text: string): string {
  const upper = text.toUpperCase();
  if (/^[A-Z\d]*$/.test(upper)) return upper;
  if (/^[ -~]*$/.test(upper)) return upper.replace(/[^A-Z\d]/g, '');
  return upper
    .normalize('NFD')
    .replaceAll('Œ', 'OE')
    .replace(/[^\p{L}\d]/gu, '');
}

export function wordsOf(text: string): Word[] {
  const words: Word[] = [];
  for (let found = WORD.exec(text); found; found = WORD.exec(text)) {
    const { 0: word, index: start } = found;
    const key = keyOf(word);
    const gap = text.slice(words.at(-1)?.end ?? 0, start);
    const isCode = (CODE.test(key) && !word.includes('@')) || gap.endsWith('**');
    words.push({ key, start, end: start + word.length, gap, isCode });
  }
  return words;
}

/** Builds a value on first use, so that the server starts without indexing anything. */
export function lazily<Value>(build: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= build());
}

export const keysOf = (list: readonly string[]): ReadonlySet<string> => new Set(list.map(keyOf));
