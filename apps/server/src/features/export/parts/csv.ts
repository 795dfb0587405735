import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import Papa from 'papaparse';
import { batchesOf } from '../../../platform/db/database';

export type Cell = string | undefined;

export interface Table<Item> {
  columns: readonly string[];
  items: readonly Item[];
  rowsOf(item: Item): Cell[][];
}

/** Without it, Excel reads accents in the computer's own code page. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';
const AMOUNT = /^-\d+\.\d\d$/;
// A spreadsheet set to another separator ignores our quotes, and starts a cell at each of these.
const FORMULA_START = /(^|[;\t\r\n])(?=[\s"]*[=+\-@＝＋－＠])/g;

/** An apostrophe makes a spreadsheet show as text what it would otherwise run. */
function defuse(cell: Cell): string {
  if (!cell) return '';
  return AMOUNT.test(cell) ? cell : cell.replace(FORMULA_START, "$1'");
}

async function* chunksOf<Item>(table: Table<Item>): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK + table.columns.join(',') + LINE_END;
  for (const batch of batchesOf(table.items)) {
    const rows = batch.flatMap((item) => table.rowsOf(item)).map((row) => row.map(defuse));
    yield Papa.unparse(rows, { newline: LINE_END }) + LINE_END;
    await nextTurn();
  }
}

export function csvStream<Item>(table: Table<Item>): Readable {
  return Readable.from(chunksOf(table), { objectMode: false });
}
