import Papa from 'papaparse';
import { isAmount } from '../amounts';
import { readDateCell } from '../dates';
import { badQuotes, tooManyRows } from '../refusals';
import { MAX_FILE_ROWS } from '../statement';

/** A row that is not empty, with its cells trimmed. */
export interface Line {
  number: number;
  cells: string[];
}

export interface Table {
  separator: string;
  lines: Line[];
}

const SEPARATORS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 20_000;
const SAMPLE_LINES = 60;
const MOST_COLUMNS = 100;
/** Room for titles, headers and totals. The transactions themselves are counted later. */
export const MOST_LINES = MAX_FILE_ROWS + 1000;
/** Spreadsheets keep a cell as text by writing `="0123"` or `'0123`. */
const KEPT_AS_TEXT = /^="(.*)"$|^'([^']*)'?$/s;

function cleanCell(cell: string): string {
  const text = cell.trim();
  return text.startsWith("'") || text.startsWith('=') ? text.replace(KEPT_AS_TEXT, '$1$2') : text;
}

export function cleanCells(cells: readonly string[]): string[] {
  return cells.slice(0, MOST_COLUMNS).map(cleanCell);
}

/** Papa Parse only sees a quote that comes straight after the separator. */
function withoutPadding(text: string, separator: string): string {
  return text.includes(' "') ? text.replace(new RegExp(`(^|[${separator}]) +"`, 'gm'), '$1"') : text;
}

export function looksLikeTransaction(cells: readonly string[]): boolean {
  const dateAt = cells.findIndex((cell) => readDateCell(cell));
  return dateAt >= 0 && cells.some((cell, at) => at !== dateAt && isAmount(cell));
}

/** The separator that yields the most transactions. Counting separators is misled by titles and decimal commas. */
function separatorOf(text: string): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const scores = SEPARATORS.map((delimiter) => {
    const options = { delimiter, newline: '\n' as const, preview: SAMPLE_LINES, skipEmptyLines: true };
    const rows = Papa.parse<string[]>(withoutPadding(sample, delimiter), options).data;
    const found = rows.filter((cells) => looksLikeTransaction(cleanCells(cells)));
    return found.length * SAMPLE_LINES + rows.filter((cells) => cells.length > 2).length;
  });
  return SEPARATORS[scores.indexOf(Math.max(...scores))] ?? ',';
}

export function tableIn(original: string): Table {
  const unified = original.replace(/\r{1,2}\n|\r/g, '\n').replaceAll('\0', '');
  const separator = separatorOf(unified);
  const lines: Line[] = [];
  let number = 1;
  Papa.parse<string[]>(withoutPadding(unified, separator), {
    delimiter: separator,
    newline: '\n',
    step({ data, errors }) {
      let breaks = 0;
      for (const cell of data) if (cell.includes('\n')) breaks += cell.split('\n').length - 1;
      // A stray quote within one line is harmless, but one that runs on swallows the next rows.
      if (errors.some(({ code }) => code === 'MissingQuotes' || breaks > 0)) throw badQuotes(number);
      const cells = cleanCells(data);
      if (cells.some(Boolean) && lines.push({ number, cells }) > MOST_LINES) throw tooManyRows();
      number += breaks + 1;
    },
  });
  return { separator, lines };
}
