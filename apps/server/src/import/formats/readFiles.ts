import { once } from 'node:events';
import type { Worker } from 'node:worker_threads';
import { sumOf } from '@savings-rate/domain/common/money';
import type { Refusal } from '@savings-rate/domain/common/refusal';
import { startWorker } from '../../platform/workers';
import { labelFrom } from './descriptions';
import { readUpload, type FileReading } from './read';
import { aboutFile, tooMuchAtOnce } from './refusals';
import type { UploadedFile } from './statement';
import { isZip } from './xlsx';

export interface ReadFile extends FileReading {
  /** Why the file has no statements. It names the file. */
  refusal?: Refusal;
}

/** Reading this much stalls nobody. */
const MOST_BYTES_READ_IN_PLACE = 48 * 1024;
/** After more than this, a thread ends, to give its memory back. */
const MOST_BYTES_TO_STAY = 4 * 1024 * 1024;
const MOST_HEAP_MB = 320;
let idle: Worker | undefined;

function startReader(): Worker {
  return startWorker('read', import.meta.url, { resourceLimits: { maxOldGenerationSizeMb: MOST_HEAP_MB } });
}

/** Keeps one thread waiting, since starting one takes as long as reading 10,000 rows. */
export function keepReaderReady(worker = startReader()): void {
  if (idle) return void worker.terminate();
  idle = worker;
  worker.unref();
}

async function readAll(files: readonly UploadedFile[], signal?: AbortSignal): Promise<FileReading[]> {
  // A spreadsheet is compressed, so its size says little.
  const size = sumOf(files, ({ bytes }) => (isZip(bytes) ? Infinity : bytes.length));
  if (size <= MOST_BYTES_READ_IN_PLACE) return readUpload(files);
  const worker = idle ?? startReader();
  idle = undefined;
  worker.ref();
  worker.postMessage(files);
  const [json] = (await once(worker, 'message', { signal }).catch((error: { code?: string }) => {
    void worker.terminate();
    signal?.throwIfAborted();
    throw error.code === 'ERR_WORKER_OUT_OF_MEMORY' || error.code === 'file_too_large'
      ? tooMuchAtOnce()
      : error;
  })) as [string];
  if (size <= MOST_BYTES_TO_STAY) keepReaderReady(worker);
  else void worker.terminate();
  return JSON.parse(json) as FileReading[];
}

/** Reads files without stalling other requests. Throws only when they are too much together. */
export async function readFiles(files: readonly UploadedFile[], signal?: AbortSignal): Promise<ReadFile[]> {
  return (await readAll(files, signal)).map(({ name, statements, refusal }) => ({
    name: labelFrom(name) ?? '',
    statements,
    refusal: refusal && aboutFile(name, refusal),
  }));
}
