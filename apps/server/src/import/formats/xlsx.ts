import { Refusal } from '@savings-rate/domain/common/refusal';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readXlsxFile, { type Sheet } from 'read-excel-file/universal';
import { readTable } from './csv/readTable';
import { cleanCells, MOST_LINES } from './csv/table';
import { labelFrom } from './descriptions';
import { aboutFile, notAStatement, tooLargeUnpacked, tooManyRows } from './refusals';
import { MAX_FILE_BYTES, type Statement } from './statement';

export const MAX_UNPACKED_BYTES = 2 * MAX_FILE_BYTES;
/** Deflate expands a thousandfold at most, so no piece overshoots the limit by much. */
const PIECE_BYTES = 8 * 1024;
const LAST_SHEET_ROW = 2 ** 20;
const MOST_CELLS = 8_000_000;
const ROW_OR_CELL = /<(?:\w+:)?(?:row|c)(?=[\s/>])([^<>]*)>/g;
const ADDRESS = /\sr=["']([A-Z]*)(\d+)/;
/** A cover, a summary or a chart. */
const NO_TABLE = new Set(['no_transactions', 'missing_column']);

export function isZip(bytes: Uint8Array): boolean {
  return Buffer.from(bytes.subarray(0, 4)).toString('hex') === '504b0304';
}

/** Counts what comes out, since the sizes that an archive states can be false. */
function unpack(bytes: Uint8Array): Map<string, Uint8Array[]> {
  const parts = new Map<string, Uint8Array[]>();
  let size = 0;
  const unzip = new Unzip((file) => {
    if (!/\.(?:xml|rels)$/.test(file.name)) return;
    if ((file.originalSize ?? 0) > MAX_UNPACKED_BYTES) throw tooLargeUnpacked();
    const chunks: Uint8Array[] = [];
    parts.set(file.name, chunks);
    file.ondata = (error, chunk) => {
      if (error) throw error;
      if ((size += chunk.length) > MAX_UNPACKED_BYTES) throw tooLargeUnpacked();
      chunks.push(chunk);
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += PIECE_BYTES) {
    unzip.push(bytes.subarray(at, at + PIECE_BYTES), at + PIECE_BYTES >= bytes.length);
  }
  return parts;
}

function columnName(column: number): string {
  return column === 0
    ? ''
    : columnName(Math.floor((column - 1) / 26)) + String.fromCharCode(65 + ((column - 1) % 26));
}

/**
 * The format lets a cell leave out its address, but the library needs one. It also fills in every cell up to
 * the furthest, so a sheet that reaches too far is refused here.
 */
function withAddresses(xml: string): string {
  let [row, column, widest] = [0, 0, 0];
  return xml.replace(ROW_OR_CELL, (tag, attributes: string) => {
    const start = tag.slice(0, -attributes.length - 1);
    const isRow = start.endsWith('row');
    const [address, letters = '', digits] = ADDRESS.exec(attributes) ?? [];
    row = address ? Number(digits) : row + Number(isRow);
    column =
      address || isRow
        ? [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0)
        : column + 1;
    const isFilled = !isRow && !attributes.endsWith('/');
    if (isFilled) widest = Math.max(widest, column);
    if (row > (isFilled ? MOST_LINES : LAST_SHEET_ROW)) throw tooManyRows();
    if (row * widest > MOST_CELLS) throw tooLargeUnpacked();
    return address ? tag : `${start} r="${columnName(column)}${row}"${attributes}>`;
  });
}

async function sheetsIn(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const parts = [...unpack(bytes)].map(([name, chunks]): [string, Uint8Array] => {
      const part = Buffer.concat(chunks);
      return [name, part.includes('sheetData') ? Buffer.from(withAddresses(part.toString())) : part];
    });
    return await readXlsxFile(zipSync(Object.fromEntries(parts), { level: 0 }));
  } catch (error) {
    throw error instanceof Refusal ? error : notAStatement();
  }
}

/** A cell as a CSV file would have it. A spreadsheet's dates have no zone, and are read as UTC. */
function textOf(cell: unknown): string {
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? '';
  if (typeof cell === 'number') return Number.isInteger(cell) ? String(cell) : cell.toFixed(2);
  return typeof cell === 'string' || typeof cell === 'boolean' ? String(cell) : '';
}

function readSheet({ data }: Sheet): Statement[] {
  const lines = data.map((row, at) => ({ number: at + 1, cells: cleanCells(row.map(textOf)) }));
  return readTable({ separator: ',', lines: lines.filter(({ cells }) => cells.some(Boolean)) });
}

/** The accounts on every sheet that holds transactions. Where several do, a sheet's name is its account's. */
export async function readXlsx(bytes: Uint8Array): Promise<Statement[]> {
  const sheets = await sheetsIn(bytes);
  if (sheets.length === 1) return sheets.flatMap(readSheet);
  const found = sheets.flatMap((sheet) => {
    try {
      return readSheet(sheet).map((statement) => ({ statement, name: labelFrom(sheet.sheet) }));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      if (NO_TABLE.has(error.code)) return [];
      throw aboutFile(sheet.sheet, error);
    }
  });
  return found.map(({ statement, name }, at) =>
    found.length === 1 ? statement : { ...statement, label: statement.label ?? name, part: at + 1 },
  );
}
