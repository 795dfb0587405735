/** A run of letters and digits in a description. */
export interface Word {
  /** In capitals, without accents or apostrophes. */
  key: string;
  start: number;
  end: number;
  /** A number, a reference or masked text. */
  isCode: boolean;
}

/** French "l'" and "d'" are words of their own. */
const RUN = /[ldLD](?=['’]\p{L})|[\p{L}\p{M}\d]+(?:['’][\p{L}\p{M}]+)*/gu;
const PLAIN_WORD = /^[A-Z\d]*$/;
const LETTER = /\p{L}/u;
const ASCII = /^[ -~]*$/;
/** A store number or a town glued to its neighbour: "SHELL40117", "0BROOKLYN". */
const GLUED = /^(?:([A-Z]{3,4})(\d{3,})|([A-Z]{5,})(\d\w*)|(\d+)([A-Z]{6,}))$/;
const REFERENCE = /\d|^XXX|^[^AEIOUY]{6,}$/;

/** The form in which text is compared: capitals and digits only. */
export function fold(text: string): string {
  const upper = text.toUpperCase();
  if (PLAIN_WORD.test(upper)) return upper;
  if (ASCII.test(upper)) return upper.replace(/[^A-Z\d]/g, '');
  return foldWords(upper).replace(/[ ,=]/g, '');
}

/** Folds the words of a list, and keeps the spaces, commas and equals signs between them. */
export function foldWords(list: string): string {
  return list
    .toUpperCase()
    .normalize('NFD')
    .replaceAll('Œ', 'OE')
    .replace(/[^A-Z\d ,=]/gu, (other) => (LETTER.test(other) ? other : ''))
    .replace(/ {2,}/g, ' ');
}

export function wordsOf(text: string): Word[] {
  const words: Word[] = [];
  RUN.lastIndex = 0;
  for (let run = RUN.exec(text); run; run = RUN.exec(text)) {
    const key = fold(run[0]);
    const start = run.index;
    const end = RUN.lastIndex;
    const isCode = REFERENCE.test(key) || (text[start - 1] === '*' && text[start - 2] === '*');
    const glued = isCode && !key.startsWith('XXX') ? GLUED.exec(key) : null;
    const head = glued?.[1] ?? glued?.[3] ?? glued?.[5];
    if (head === undefined) {
      words.push({ key, start, end, isCode });
      continue;
    }
    const tail = key.slice(head.length);
    const cut = end - tail.length;
    const startsWithCode = glued?.[5] !== undefined;
    words.push({ key: head, start, end: cut, isCode: startsWithCode });
    words.push({ key: tail, start: cut, end, isCode: !startsWithCode });
  }
  return words;
}

/** Builds a value on first use, so that the server starts without indexing anything. */
export function lazily<Value>(build: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= build());
}
