import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { SetupError } from '../settings';
import type { Db } from './schema';
import { readState, writeStateOnce } from './state';
import { KEY_BYTES, Vault } from './vault';

const FINGERPRINT = 'key_fingerprint';

export function readKeyFile(path: string): Vault {
  if (!existsSync(path)) {
    throw new SetupError(
      `The encryption key ${path} is missing, and the data cannot be read without it. ` +
        'Put your copy of the key there, or set KEY_FILE to where it is.',
    );
  }
  const key = Buffer.from(readFileSync(path, 'utf8').trim(), 'hex');
  if (key.length !== KEY_BYTES)
    throw new SetupError(`${path} is not a key: it must hold 64 hexadecimal digits.`);
  return new Vault(key);
}

function makeKeyFile(path: string): void {
  mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
  writeFileSync(path, `${randomBytes(KEY_BYTES).toString('hex')}\n`, {
    mode: 0o600,
    flag: 'wx',
    flush: true,
  });
}

/** Opens the database's key. One is made only for a database that has never had one. */
export async function unlock(db: Db, path: string): Promise<Vault> {
  if (!existsSync(path) && (await readState(db, FINGERPRINT)) === undefined) makeKeyFile(path);
  const vault = readKeyFile(path);
  await writeStateOnce(db, FINGERPRINT, vault.fingerprint);
  if ((await readState(db, FINGERPRINT)) !== vault.fingerprint) {
    throw new SetupError(
      `The encryption key ${path} is not the one that this database was made with. ` +
        'Put the right key there, or set KEY_FILE to where it is.',
    );
  }
  return vault;
}
