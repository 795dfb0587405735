import { Tokenizer } from 'htmlparser2';

export interface ElementListener {
  /** `at` is the tag's place in the text. */
  open(name: string, at: number): void;
  close(name: string): void;
  value(name: string, text: string): void;
}

const ignore = (): undefined => undefined;

/** Walks OFX, SGML or XML alike: an element's value is the text up to the next tag, closed or not. */
export function walkElements(text: string, listener: ElementListener): void {
  let name = '';
  let value = '';
  const endValue = (): void => {
    if (name && value.trim()) listener.value(name, value.trim());
    name = value = '';
  };
  const tokenizer = new Tokenizer(
    { xmlMode: true, decodeEntities: true },
    {
      onopentagname(start, end) {
        endValue();
        name = text.slice(start, end).toUpperCase();
        listener.open(name, start);
      },
      onclosetag(start, end) {
        endValue();
        listener.close(text.slice(start, end).toUpperCase());
      },
      ontext: (start, end) => (value += text.slice(start, end)),
      oncdata: (start, end, offset) => (value += text.slice(start, end - offset)),
      ontextentity: (codePoint) => (value += String.fromCodePoint(codePoint)),
      onend: endValue,
      onattribdata: ignore,
      onattribentity: ignore,
      onattribend: ignore,
      onattribname: ignore,
      oncomment: ignore,
      ondeclaration: ignore,
      onopentagend: ignore,
      onprocessinginstruction: ignore,
      onselfclosingtag: ignore,
    },
  );
  tokenizer.write(text);
  tokenizer.end();
}
