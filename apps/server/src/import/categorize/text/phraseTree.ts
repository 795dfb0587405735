import type { Word } from './words';

/** How a phrase was found: as it is, with its end cut off, or with more letters stuck to it. */
export type Fit = 'whole' | 'cut' | 'glued';

export interface Match<Value> {
  value: Value;
  wordCount: number;
  fit: Fit;
}

export interface Tolerance<Value> {
  /** Whether this many letters of a phrase are enough to recognise it. */
  allows(value: Value, fit: Fit, letters: number): boolean;
  /** Whether two phrases mean the same, so that a cut-off word may stand for either. */
  agree(a: Value, b: Value): boolean;
}

const ROOT = 0;
const PLURAL = 'S'.charCodeAt(0);
const SHORTEST_SINGULAR = 4;

const RIVAL_LETTERS = 1;
const SKIPPED_WORD = 'AND';

/** A tree's links as lists of siblings in typed arrays, which fill and search far faster than a Map. */
class Edges {
  private readonly firstChild: Int32Array;
  private readonly nextSibling: Int32Array;
  private readonly letter: Uint16Array;

  constructor(mostEdges: number) {
    this.firstChild = new Int32Array(mostEdges + 1);
    this.nextSibling = new Int32Array(mostEdges + 1);
    this.letter = new Uint16Array(mostEdges + 1);
  }

  get(parent: number, letter: number): number | undefined {
    let child = this.firstChild[parent];
    while (child && this.letter[child] !== letter) child = this.nextSibling[child];
    return child === ROOT ? undefined : child;
  }

  set(parent: number, letter: number, child: number): void {
    this.letter[child] = letter;
    this.nextSibling[child] = this.firstChild[parent] ?? ROOT;
    this.firstChild[parent] = child;
  }
}

/** Finds phrases letter by letter, so that spaces do not matter and the cost is the same at any size. */
export class PhraseTree<Value> {
  private readonly edges: Edges;
  private readonly values: (Value | undefined)[] = [undefined];
  /** For each node, the shortest phrase below it; null when one about as short means something else. */
  private readonly endings: (Value | null)[] = [null];
  private readonly endingLengths: number[] = [0];

  constructor(
    phrases: ReadonlyMap<string, Value>,
    private readonly tolerance: Tolerance<Value>,
  ) {
    const byLength: string[][] = [];
    let letters = 0;
    for (const key of phrases.keys()) {
      (byLength[key.length] ??= []).push(key);
      letters += key.length;
    }
    this.edges = new Edges(letters);
    for (const key of byLength.flat()) this.add(key, phrases.get(key) as Value);
  }

  /** The longest phrase that starts at a word. */
  matchAt(words: readonly Word[], first: number): Match<Value> | undefined {
    let best: Match<Value> | undefined;
    let node: number | undefined = ROOT;
    let letters = 0;
    for (let index = first; index < words.length; index += 1) {
      const key = words[index]?.key ?? '';
      if (key === SKIPPED_WORD && index > first) continue;
      const wordCount = index - first + 1;
      for (let at = 0; at < key.length; at += 1) {
        const code = key.charCodeAt(at);
        const value = at > 0 ? this.values[node] : undefined;
        if (value !== undefined) {
          const isPlural = code === PLURAL && at === key.length - 1 && letters >= SHORTEST_SINGULAR;
          const fit = isPlural ? 'whole' : 'glued';
          if (this.tolerance.allows(value, fit, letters)) best = { value, wordCount, fit };
        }
        node = this.edges.get(node, code);
        if (node === undefined) return best;
        letters += 1;
      }
      const value = this.values[node];
      const ending = this.endings[node];
      if (value !== undefined) best = { value, wordCount, fit: 'whole' };
      else if (ending && best?.wordCount !== wordCount && this.tolerance.allows(ending, 'cut', letters))
        best = { value: ending, wordCount, fit: 'cut' };
    }
    return best;
  }

  /** The phrases hidden inside a run of letters: PIZZA in "TONYSPIZZANYC". */
  *within(key: string): Generator<{ value: Value; letters: number; endsWord: boolean }> {
    for (let from = 0; from < key.length; from += 1) {
      let node: number | undefined = ROOT;
      for (let at = from; at < key.length; at += 1) {
        node = this.edges.get(node, key.charCodeAt(at));
        if (node === undefined) break;
        const value = this.values[node];
        if (value !== undefined) yield { value, letters: at - from + 1, endsWord: at === key.length - 1 };
      }
    }
  }

  /** Phrases must come shortest first. */
  private add(key: string, value: Value): void {
    let node = ROOT;
    for (let at = 0; at < key.length; at += 1) {
      const parent = node;
      node = this.edges.get(parent, key.charCodeAt(at)) ?? this.values.length;
      if (node === this.values.length) {
        this.edges.set(parent, key.charCodeAt(at), node);
        this.values.push(undefined);
        this.endings.push(value);
        this.endingLengths.push(key.length);
      }
      const shortest = this.endings[node];
      const isRival = shortest && key.length <= (this.endingLengths[node] ?? 0) + RIVAL_LETTERS;
      if (isRival && !this.tolerance.agree(shortest, value)) this.endings[node] = null;
    }
    this.values[node] = value;
  }
}
