import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { sumOf } from '@savings-rate/domain/common/money';
import { Refusal } from '@savings-rate/domain/common/refusal';
import { eachInTurns } from '../../platform/turns';
import { labelFrom } from './descriptions';
import { readPacked, type Packed, type PackedStatement, type UploadedFile } from './packed';
import { tooMuchAtOnce } from './refusals';
import type { FileRow, Statement } from './statement';
import { isZip } from './xlsx';

export interface ReadFile {
  name: string;
  statements: Statement[];
  /** Why the file has no statements. It names the file. */
  refusal?: Refusal;
}

/** Reading this much stalls nobody. */
const MOST_BYTES_READ_IN_PLACE = 48 * 1024;
/** After more than this, a thread ends, to give its memory back. */
const MOST_BYTES_TO_STAY = 4 * 1024 * 1024;
const MOST_HEAP_MB = 320;
let idle: Worker | undefined;

function startWorker(): Worker {
  const isSource = import.meta.url.endsWith('.ts');
  const url = new URL(isSource ? './read.worker.ts' : './read.worker.js', import.meta.url);
  const options = { resourceLimits: { maxOldGenerationSizeMb: MOST_HEAP_MB } };
  if (!isSource) return new Worker(url, options);
  const path = JSON.stringify(url.href);
  const loader = `import('tsx/esm/api').then(({ tsImport }) => tsImport(${path}, ${path}))`;
  return new Worker(loader, { ...options, eval: true, execArgv: [] });
}

/** Keeps one thread waiting, since starting one takes as long as reading 10,000 rows. */
export function keepReaderReady(worker = startWorker()): void {
  if (idle) return void worker.terminate();
  idle = worker;
  worker.unref();
}

async function readAll(files: readonly UploadedFile[], signal?: AbortSignal): Promise<Packed> {
  // A spreadsheet is compressed, so its size says little.
  const size = sumOf(files, ({ bytes }) => (isZip(bytes) ? Infinity : bytes.length));
  if (size <= MOST_BYTES_READ_IN_PLACE) return readPacked(files);
  const worker = idle ?? startWorker();
  idle = undefined;
  worker.ref();
  worker.postMessage(files);
  const [packed] = (await once(worker, 'message', { signal }).catch((error: { code?: string }) => {
    void worker.terminate();
    signal?.throwIfAborted();
    throw error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? tooMuchAtOnce() : error;
  })) as [Packed];
  if (size <= MOST_BYTES_TO_STAY) keepReaderReady(worker);
  else void worker.terminate();
  return packed;
}

async function unpacked(packed: readonly PackedStatement[]): Promise<Statement[]> {
  const statements: Statement[] = [];
  for (const { pieces, ...rest } of packed) {
    const rows: FileRow[] = [];
    await eachInTurns(pieces, (piece) => rows.push(...(JSON.parse(piece) as FileRow[])));
    statements.push({ ...rest, rows });
  }
  return statements;
}

/** Reads files without stalling other requests. Throws only when they are too much together. */
export async function readFiles(files: readonly UploadedFile[], signal?: AbortSignal): Promise<ReadFile[]> {
  const packed = await readAll(files, signal);
  if ('code' in packed) throw new Refusal(packed.code, packed.text);
  const read: ReadFile[] = [];
  for (const [at, own] of packed.files.entries()) {
    const name = labelFrom(files[at]?.name) ?? '';
    if ('code' in own) read.push({ name, statements: [], refusal: new Refusal(own.code, own.text) });
    else read.push({ name, statements: await unpacked(own) });
  }
  return read;
}
