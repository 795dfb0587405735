import { open, type FileHandle } from 'node:fs/promises';
import { MIGRATION_NAMES } from '../../../platform/db/migrations';
import type { Vault } from '../../../platform/db/vault';
import { newId } from '../../../platform/ids';
import { SetupError } from '../../../platform/settings';

// A backup file is a series of frames, each a 32-bit length and its bytes. The first is a plain header.
// The others are sealed with that header and their position, and the last is null, so a file that was
// changed, reordered or cut short does not open.

const MAGIC = Buffer.from('savings-rate backup\n');
const FORMAT = 2;
const LENGTH_BYTES = 4;

interface Header {
  format: number;
  id: string;
  keyFingerprint: string;
  /** The last migration that its tables had been through. */
  migration: string;
}

const FORMAT_1 = { migration: '001-tables' };

const placeOf = (header: string, index: number): string => `backup ${index} ${header}`;

function framed(bytes: Buffer): Buffer {
  const length = Buffer.alloc(LENGTH_BYTES);
  length.writeUInt32BE(bytes.length);
  return Buffer.concat([length, bytes]);
}

/** The bytes of a backup that holds the given JSON values. */
export async function* sealArchive(vault: Vault, values: AsyncIterable<unknown>): AsyncGenerator<Buffer> {
  const header = JSON.stringify({
    format: FORMAT,
    id: newId(),
    keyFingerprint: vault.fingerprint,
    migration: MIGRATION_NAMES.at(-1) as string,
  } satisfies Header);
  yield Buffer.concat([MAGIC, framed(Buffer.from(header))]);
  let index = 0;
  for await (const value of values) yield framed(vault.seal(value, placeOf(header, index++)));
  yield framed(vault.seal(null, placeOf(header, index)));
}

async function* openFrames(vault: Vault, file: FileHandle, path: string): AsyncGenerator<unknown, Header> {
  let bytesLeft = (await file.stat()).size;
  async function readBytes(count: number): Promise<Buffer> {
    if (count > bytesLeft) throw new RangeError('The file ends early');
    bytesLeft -= count;
    return (await file.read({ buffer: Buffer.alloc(count) })).buffer;
  }
  const readFrame = async (): Promise<Buffer> => readBytes((await readBytes(LENGTH_BYTES)).readUInt32BE());

  const start = await readBytes(MAGIC.length).catch(() => undefined);
  if (!start?.equals(MAGIC)) throw new SetupError(`${path} is not a Savings Rate Tracker backup.`);
  const headerText = (await readFrame()).toString();
  const header = { ...FORMAT_1, ...JSON.parse(headerText) } as Header;
  if (header.format > FORMAT || !MIGRATION_NAMES.includes(header.migration))
    throw new SetupError(`${path} was made by a newer release. Upgrade to restore it.`);
  if (header.keyFingerprint !== vault.fingerprint) {
    throw new SetupError(`${path} was made with another encryption key. Set KEY_FILE to the right one.`);
  }
  for (let index = 0; ; index += 1) {
    const value = vault.open(await readFrame(), placeOf(headerText, index));
    if (value === null) break;
    yield value;
  }
  if (bytesLeft > 0) throw new RangeError('The file goes on past its end');
  return header;
}

/** The values in a backup. It is whole only if this ends without an error. */
export async function* openArchive(vault: Vault, path: string): AsyncGenerator<unknown, Header> {
  const file = await open(path).catch(({ code }: NodeJS.ErrnoException) => {
    throw new SetupError(`${path} cannot be opened (${code}).`);
  });
  try {
    return yield* openFrames(vault, file, path);
  } catch (error) {
    throw error instanceof SetupError ? error : new SetupError(`${path} is damaged or incomplete.`);
  } finally {
    await file.close();
  }
}

/** Reads a backup to its end, and returns its header if it is whole. */
export async function checkArchive(vault: Vault, path: string): Promise<Header> {
  const values = openArchive(vault, path);
  for (;;) {
    const next = await values.next();
    if (next.done) return next.value;
  }
}
