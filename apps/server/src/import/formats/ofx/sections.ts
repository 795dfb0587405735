import type { AccountType } from '@savings-rate/domain/records/banking';
import { decodeXML, escapeUTF8 } from 'entities';
import { memoized } from '../memoized';
import { cutShort, tooManyRows } from '../refusals';
import { MAX_FILE_ROWS } from '../statement';

/** The first text that each element had, by its name. */
export type Values = Partial<Record<string, string>>;

export interface OfxRow {
  /** Its place in the file's text. */
  at: number;
  pending: boolean;
  values: Values;
}

/** One account's statement. */
export interface Section {
  type?: AccountType;
  values: Values;
  rows: OfxRow[];
}

const NAME = String.raw`\/?[a-z][\w.:-]*`;
const TAG_END = String.raw`(?:\s[^<>]*)?\/?>`;
const COMMENT_OR_CDATA = /<!--.*?(?:-->|$)|<!\[CDATA\[(.*?)(?:\]\]>|$)/gs;
/** A tag and the text up to the next. SGML closes no element, and banks escape neither `&` nor `<` in a name. */
const ELEMENT = new RegExp(
  `<(${NAME})${TAG_END}([^<]*(?:(?:${COMMENT_OR_CDATA.source}|<(?!${NAME}${TAG_END}))[^<]*){0,100})`,
  'gis',
);
const SECTION_TYPES: Readonly<Record<string, AccountType | undefined>> = {
  STMTRS: undefined,
  CCSTMTRS: 'credit',
  INVSTMTRS: 'other',
  LOANSTMTRS: 'other',
};
const ROW_STARTS = new Set(['STMTTRN', 'STMTTRNP', 'LOANSTMTTRN']);
const ROW_ENDS = new Set([...ROW_STARTS].map((name) => `/${name}`));
const LIST_ENDS = /^\/\w*TRANLISTP?$|STMTRS$|^\/OFX$|^LEDGERBAL$/;
/** Their values are kept under `PARENT.NAME`, since other parents use the same names. */
const PARENTS = new Set(['LEDGERBAL', 'AVAILBAL', 'CURRENCY', 'ORIGCURRENCY']);
const NESTED = new Set(['BALAMT', 'DTASOF', 'CURSYM', 'CURRATE']);

export function lineAt(text: string, at = text.length): number {
  return text.slice(0, at).split(/\r\n?|\n/).length;
}

function valueIn(written: string): string {
  if (!/[<&]/.test(written)) return written.trim();
  return decodeXML(written.replace(COMMENT_OR_CDATA, (_, data?: string) => escapeUTF8(data ?? ''))).trim();
}

/** The statements of an OFX file, SGML or XML alike, and the name of the bank that wrote it. */
export function sectionsIn(text: string): { bank?: string; sections: Section[] } {
  let section: Section = { values: {}, rows: [] };
  const sections = [section];
  let row: OfxRow | undefined;
  let parent = '';
  let isListOpen = false;
  let rowCount = 0;
  const inCapitals = memoized((tag) => tag.toUpperCase());
  for (const match of text.matchAll(ELEMENT)) {
    const tag = inCapitals(match[1] ?? '');
    if (ROW_STARTS.has(tag)) {
      if (++rowCount > MAX_FILE_ROWS) throw tooManyRows();
      section.rows.push((row = { at: match.index, pending: tag === 'STMTTRNP', values: {} }));
      isListOpen = true;
    } else if (ROW_ENDS.has(tag)) row = undefined;
    else if (LIST_ENDS.test(tag)) {
      row = undefined;
      isListOpen = false;
      if (tag in SECTION_TYPES) sections.push((section = { type: SECTION_TYPES[tag], values: {}, rows: [] }));
    } else if (tag === 'BANKTRANLIST') isListOpen = true;
    else if (tag === 'CCACCTFROM' && !row) section.type = 'credit';
    if (PARENTS.has(tag)) parent = tag;

    const value = match[2] && valueIn(match[2]);
    if (!value) continue;
    // An amount with no row of its own means that the row's tag was damaged.
    if (tag === 'TRNAMT' && isListOpen && (!row || row.values.TRNAMT)) throw cutShort(lineAt(text, row?.at));
    (row ?? section).values[NESTED.has(tag) ? `${parent}.${tag}` : tag] ??= value;
  }
  if (isListOpen) throw cutShort(lineAt(text));
  return { bank: sections[0]?.values.ORG, sections };
}
