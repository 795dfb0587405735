import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { sumOf } from '@savings-rate/domain/money';
import { Refusal, refusal } from '@savings-rate/domain/refusal';
import { Semaphore } from 'async-mutex';
import { eachInTurns } from '../../turns';
import { labelFrom } from './descriptions';
import { readPacked, type Packed } from './packed';
import { tooLarge, tooManyRows } from './refusals';
import { MAX_FILE_ROWS, type FileRow, type Statement } from './statement';

export interface UploadedFile {
  name: string;
  bytes: Uint8Array;
}

export interface ReadFile {
  name: string;
  statements: Statement[];
}

/** Reading this much takes less time than starting a thread. */
const MOST_BYTES_READ_IN_PLACE = 48 * 1024;
const MOST_HEAP_MB = 768;
const threads = new Semaphore(2);

function startWorker(workerData: Uint8Array[]): Worker {
  const isSource = import.meta.url.endsWith('.ts');
  const url = new URL(isSource ? './read.worker.ts' : './read.worker.js', import.meta.url);
  const options = { workerData, resourceLimits: { maxOldGenerationSizeMb: MOST_HEAP_MB } };
  if (!isSource) return new Worker(url, options);
  const path = JSON.stringify(url.href);
  const loader = `import('tsx/esm/api').then(({ tsImport }) => tsImport(${path}, ${path}))`;
  return new Worker(loader, { ...options, eval: true, execArgv: [] });
}

function readAll(contents: Uint8Array[]): Packed[] | Promise<Packed[]> {
  if (sumOf(contents, ({ length }) => length) <= MOST_BYTES_READ_IN_PLACE) return contents.map(readPacked);
  return threads.runExclusive(async () => {
    const [results] = (await once(startWorker(contents), 'message').catch((error: { code?: string }) => {
      throw error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? tooLarge() : error;
    })) as [Packed[]];
    return results;
  });
}

export function aboutFile(name: string, { code, text }: Pick<Refusal, 'code' | 'text'>): Refusal {
  return name
    ? refusal(code, `${name}: ${text.en}`, `${name}\u00a0: ${text['fr-CA']}`)
    : new Refusal(code, text);
}

/** Reads files without stalling other requests. One that cannot be read refuses them all. */
export async function readFiles(files: readonly UploadedFile[]): Promise<ReadFile[]> {
  const results = await readAll(files.map(({ bytes }) => bytes));
  const read: ReadFile[] = [];
  let rowCount = 0;
  for (const [at, result] of results.entries()) {
    const name = labelFrom(files[at]?.name) ?? '';
    if ('refusal' in result) throw aboutFile(name, result.refusal);
    const statements: Statement[] = [];
    for (const { pieces, ...rest } of result.statements) {
      const rows: FileRow[] = [];
      await eachInTurns(pieces, (piece) => rows.push(...(JSON.parse(piece) as FileRow[])));
      if ((rowCount += rows.length) > MAX_FILE_ROWS) throw tooManyRows();
      statements.push({ ...rest, rows });
    }
    read.push({ name, statements });
  }
  return read;
}
