import chardet from 'chardet';
import iconv from 'iconv-lite';
import { readCsv } from './csv/readCsv';
import { isOfx, readOfx } from './ofx';
import { noTransactions, notAStatement, tooLarge, tooManyAccounts, tooManyRows } from './refusals';
import { MAX_FILE_ACCOUNTS, MAX_FILE_BYTES, MAX_FILE_ROWS, type Statement } from './statement';

/** PDF, zip (and so xlsx), xls, PNG, JPEG and gzip. */
const OTHER_FORMATS = ['25504446', '504b0304', 'd0cf11e0', '89504e47', 'ffd8ff', '1f8b'];
/** Rows that start with a date or an entry's tag, give or take a header and a totals line. */
const ROW_START = /<STMTTRN>|^[^\n\r]{0,80}?(?:\d[-/]\d\d?[-/]\d|,20\d{6},)[^\n\r]{0,200}?[,;\t]/gim;
const SPARE_LINES = 100;
const SHORTEST_ROW_BYTES = 10;

/** Counts on the bytes, since decoding a file that is far too long takes seconds. */
function isFarTooLong(bytes: Buffer): boolean {
  if (bytes.length < MAX_FILE_ROWS * SHORTEST_ROW_BYTES) return false;
  const starts = bytes.toString('latin1').matchAll(ROW_START);
  for (let count = 0; count <= MAX_FILE_ROWS + SPARE_LINES; count++) if (starts.next().done) return false;
  return true;
}

/** Bytes that are no text get a charset that cannot be decoded, or none. */
function decode(bytes: Buffer): string {
  try {
    return iconv.decode(bytes, chardet.detect(bytes) as string);
  } catch {
    throw notAStatement();
  }
}

/** The accounts in a statement file. Throws a `Refusal` unless all of it can be read. */
export function readStatements(bytes: Buffer): Statement[] {
  if (bytes.length > MAX_FILE_BYTES) throw tooLarge();
  if (bytes.length === 0) throw noTransactions();
  if (OTHER_FORMATS.some((start) => bytes.toString('hex', 0, 4).startsWith(start))) throw notAStatement();
  if (isFarTooLong(bytes)) throw tooManyRows();
  const text = decode(bytes);
  const statements = isOfx(text) ? readOfx(text) : readCsv(text);
  if (statements.length === 0) throw noTransactions();
  if (statements.length > MAX_FILE_ACCOUNTS) throw tooManyAccounts(MAX_FILE_ACCOUNTS);
  return statements;
}
