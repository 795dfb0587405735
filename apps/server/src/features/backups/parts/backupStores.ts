import { createReadStream, createWriteStream, openAsBlob } from 'node:fs';
import { mkdir, readdir, rename, rm } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { AwsClient } from 'aws4fetch';
import { SetupError, type Settings } from '../../../platform/settings';

/** A place that keeps backup files. */
export interface BackupStore {
  names(): Promise<string[]>;
  copyFrom(path: string): Promise<void>;
  delete(name: string): Promise<void>;
}

export const PARTIAL = '.partial';
const LONGEST_REQUEST_MS = 3_600_000;

export class FolderStore implements BackupStore {
  constructor(readonly folder: string) {}

  async names(): Promise<string[]> {
    await this.prepare();
    return readdir(this.folder);
  }

  /** The file gets its name only once it is whole and on the disk. */
  async write(name: string, bytes: AsyncIterable<Buffer>): Promise<void> {
    await this.prepare();
    const path = join(this.folder, name);
    try {
      await pipeline(bytes, createWriteStream(path + PARTIAL, { mode: 0o600, flush: true }));
      await rename(path + PARTIAL, path);
    } finally {
      await rm(path + PARTIAL, { force: true });
    }
  }

  async copyFrom(path: string): Promise<void> {
    await this.prepare();
    await this.write(basename(path), createReadStream(path));
  }

  delete(name: string): Promise<void> {
    return rm(join(this.folder, name), { force: true });
  }

  private async prepare(): Promise<void> {
    await mkdir(this.folder, { recursive: true, mode: 0o700 });
  }
}

class BucketStore implements BackupStore {
  private readonly bucketUrl: string;
  private readonly prefix: string;

  /** The address is `https://host/bucket`, with an optional folder after it. */
  constructor(
    address: URL,
    private readonly client: AwsClient,
  ) {
    const [bucket, ...folders] = address.pathname.split('/').filter(Boolean);
    if (!bucket) throw new SetupError('BACKUP_OFFSITE must name its bucket, as in https://host/bucket.');
    this.bucketUrl = `${address.origin}/${bucket}`;
    this.prefix = folders.map((folder) => `${folder}/`).join('');
  }

  async names(): Promise<string[]> {
    const listing = await this.send('GET', `?list-type=2&delimiter=/&prefix=${this.prefix}`);
    return [...listing.matchAll(/<Key>([^<]+)<\/Key>/g)].map(([, key = '']) => basename(key));
  }

  async copyFrom(path: string): Promise<void> {
    await this.send('PUT', `/${this.prefix}${basename(path)}`, await openAsBlob(path));
  }

  async delete(name: string): Promise<void> {
    await this.send('DELETE', `/${this.prefix}${name}`);
  }

  private async send(method: string, path: string, body?: Blob): Promise<string> {
    const signal = AbortSignal.timeout(LONGEST_REQUEST_MS);
    const reply = await this.client.fetch(this.bucketUrl + path, { method, body, signal });
    const text = await reply.text();
    if (reply.ok) return text;
    throw new Error(`The bucket answered ${reply.status} ${/<Code>(\w+)</.exec(text)?.[1] ?? ''}`.trim());
  }
}

export function offsiteStore(settings: Settings): BackupStore | undefined {
  const {
    BACKUP_OFFSITE: place,
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
  } = settings;
  if (place === undefined) return undefined;
  if (!place.includes('://')) return new FolderStore(place);
  if (!/^https?:/.test(place) || !URL.canParse(place)) {
    throw new SetupError(
      'BACKUP_OFFSITE must be a folder, or a bucket’s address such as https://host/bucket.',
    );
  }
  if (!accessKeyId || !secretAccessKey) {
    throw new SetupError('A bucket in BACKUP_OFFSITE needs S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY.');
  }
  // The daily task does the retrying.
  const client = new AwsClient({
    accessKeyId,
    secretAccessKey,
    service: 's3',
    region: settings.S3_REGION,
    retries: 0,
  });
  return new BucketStore(new URL(place), client);
}
