import { sumOf } from '@savings-rate/domain/common/money';
import { Refusal } from '@savings-rate/domain/common/refusal';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { readTable } from './csv/readTable';
import { tableIn } from './csv/table';
import { isOfx, readOfx } from './ofx/readOfx';
import {
  isAPdf,
  noTransactions,
  notAStatement,
  tooManyAccounts,
  tooManyRows,
  tooMuchAtOnce,
} from './refusals';
import { MAX_FILE_ACCOUNTS, MAX_FILE_ROWS, type Statement, type UploadedFile } from './statement';
import { isZip, readXlsx } from './xlsx';

/** A file's accounts or why it has none, as plain data that can cross threads. */
export interface FileReading {
  name: string;
  statements: Statement[];
  refusal?: Pick<Refusal, 'code' | 'text'>;
}

const PDF = '25504446';
/** Excel's old format, PNG, JPEG and gzip. */
const OTHER_FORMATS = /^(?:d0cf11e0|89504e47|ffd8ff|1f8b)/;
const ENCODINGS = ['ascii', 'utf-8', 'utf-16', 'utf-16-le', 'utf-16-be', 'cp1252'];

const rowCountOf = (statements: readonly Statement[]): number => sumOf(statements, ({ rows }) => rows.length);

function checked(statements: Statement[]): Statement[] {
  if (statements.length === 0) throw noTransactions();
  if (statements.length > MAX_FILE_ACCOUNTS) throw tooManyAccounts();
  if (rowCountOf(statements) > MAX_FILE_ROWS) throw tooManyRows();
  return statements;
}

/** The accounts in a CSV or OFX file. Throws a `Refusal` unless all of it can be read. */
export function readTextFile(bytes: Uint8Array): Statement[] {
  if (bytes.length === 0) throw noTransactions();
  const start = Buffer.from(bytes.subarray(0, 4)).toString('hex');
  if (start === PDF) throw isAPdf();
  const options = { includeEncodings: ENCODINGS, maxBytes: bytes.length, compatNames: false };
  const { encoding } = chardet.detect(bytes, options);
  if (!encoding || OTHER_FORMATS.test(start)) throw notAStatement();
  const text = iconv.decode(bytes, encoding);
  return checked(isOfx(text) ? readOfx(text) : readTable(tableIn(text)));
}

export async function readStatements(bytes: Uint8Array): Promise<Statement[]> {
  return isZip(bytes) ? checked(await readXlsx(bytes)) : readTextFile(bytes);
}

/** Throws only when the files are too much together. */
export async function readUpload(files: readonly UploadedFile[]): Promise<FileReading[]> {
  const readings: FileReading[] = [];
  for (const { name, bytes } of files) {
    try {
      readings.push({ name, statements: await readStatements(bytes) });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      readings.push({ name, statements: [], refusal: { code: error.code, text: error.text } });
    }
    if (rowCountOf(readings.flatMap(({ statements }) => statements)) > MAX_FILE_ROWS) throw tooMuchAtOnce();
  }
  return readings;
}
