import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { readTable } from './csv/readTable';
import { tableIn } from './csv/table';
import { isOfx, readOfx } from './ofx';
import { isAPdf, noTransactions, notAStatement, tooLarge, tooManyAccounts, tooManyRows } from './refusals';
import { MAX_FILE_ACCOUNTS, MAX_FILE_BYTES, MAX_FILE_ROWS, type Statement } from './statement';
import { isZip, readXlsx } from './xlsx';

const PDF = '25504446';
/** Excel's old format, PNG, JPEG and gzip. */
const OTHER_FORMATS = ['d0cf11e0', '89504e47', 'ffd8ff', '1f8b'];
/** Rows that start with a date or an entry's tag, give or take a header and a totals line. */
const ROW_START = /<STMTTRN>|^[^\n\r]{0,80}?(?:\d[-/]\d\d?[-/]\d|,20\d{6},)[^\n\r]{0,200}?[,;\t]/gim;
const ENCODINGS = ['ascii', 'utf-8', 'utf-16', 'utf-16-le', 'utf-16-be', 'cp1252'];
const SPARE_LINES = 100;
const SHORTEST_ROW_BYTES = 10;

/** Counts on the bytes, since decoding a file that is far too long takes seconds. */
function isFarTooLong(bytes: Buffer): boolean {
  if (bytes.length < MAX_FILE_ROWS * SHORTEST_ROW_BYTES) return false;
  const starts = bytes.toString('latin1').matchAll(ROW_START);
  for (let count = 0; count <= MAX_FILE_ROWS + SPARE_LINES; count++) if (starts.next().done) return false;
  return true;
}

function decode(bytes: Buffer): string {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: bytes.length,
    compatNames: false,
  });
  if (!encoding) throw notAStatement();
  return iconv.decode(bytes, encoding);
}

function checked(statements: Statement[]): Statement[] {
  if (statements.length === 0) throw noTransactions();
  if (statements.length > MAX_FILE_ACCOUNTS) throw tooManyAccounts(MAX_FILE_ACCOUNTS);
  return statements;
}

/** The accounts in a CSV or OFX file. Throws a `Refusal` unless all of it can be read. */
export function readTextFile(bytes: Buffer): Statement[] {
  if (bytes.length > MAX_FILE_BYTES) throw tooLarge();
  if (bytes.length === 0) throw noTransactions();
  const start = bytes.toString('hex', 0, 4);
  if (start === PDF) throw isAPdf();
  if (OTHER_FORMATS.some((own) => start.startsWith(own))) throw notAStatement();
  if (isFarTooLong(bytes)) throw tooManyRows();
  const text = decode(bytes);
  return checked(isOfx(text) ? readOfx(text) : readTable(tableIn(text)));
}

export async function readStatements(bytes: Buffer): Promise<Statement[]> {
  return isZip(bytes) ? checked(await readXlsx(bytes)) : readTextFile(bytes);
}
