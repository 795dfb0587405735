import { createHash } from 'node:crypto';
import { sumOf } from '@savings-rate/domain/common/money';
import { LRUCache } from 'lru-cache';
import type { UploadedFile } from '../../../import/formats/packed';
import { readFiles, type ReadFile } from '../../../import/formats/readFiles';
import { MAX_FILE_ROWS } from '../../../import/formats/statement';

const LIFE_MS = 5 * 60_000;
const MOST_UPLOADS = 100;

function fingerprintOf(files: readonly UploadedFile[]): string {
  const hash = createHash('sha256');
  for (const { name, bytes } of files) hash.update(JSON.stringify([name, bytes.length])).update(bytes);
  return hash.digest('hex');
}

function rowCountOf(files: readonly ReadFile[]): number {
  return sumOf(files, ({ statements }) => sumOf(statements, ({ rows }) => rows.length));
}

/** The page sends its files again with each answer and to confirm. This spares reading them each time. */
export class Readings {
  private readonly previewed = new LRUCache<string, { fingerprint: string; files: ReadFile[] }>({
    max: MOST_UPLOADS,
    maxSize: MAX_FILE_ROWS,
    sizeCalculation: ({ files }) => rowCountOf(files) || 1,
    ttl: LIFE_MS,
    ttlAutopurge: true,
  });

  /** Only a user's latest preview is held, and only until it is confirmed. */
  async of(
    userId: string,
    uploaded: readonly UploadedFile[],
    isPreview: boolean,
    signal: AbortSignal,
  ): Promise<ReadFile[]> {
    const last = this.previewed.get(userId);
    this.previewed.delete(userId);
    if (!last && !isPreview) return readFiles(uploaded, signal);
    const fingerprint = fingerprintOf(uploaded);
    const files = last?.fingerprint === fingerprint ? last.files : await readFiles(uploaded, signal);
    if (isPreview) this.previewed.set(userId, { fingerprint, files });
    return files;
  }
}
