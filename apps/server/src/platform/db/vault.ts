import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  hkdfSync,
  randomBytes,
  type KeyObject,
} from 'node:crypto';
import { gunzipSync, gzipSync } from 'node:zlib';

export const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
/** Longer JSON is compressed, which keeps the largest write to one short transaction. */
const LONGEST_UNCOMPRESSED = 1000;
/** No JSON starts with it. */
const GZIP_FIRST_BYTE = 0x1f;

function subkey(key: Uint8Array, purpose: string): KeyObject {
  return createSecretKey(Buffer.from(hkdfSync('sha256', key, '', `savings-rate ${purpose}`, KEY_BYTES)));
}

/**
 * Seals JSON with AES-256-GCM, as nonce, text and tag. `place` names where a value is stored and is
 * authenticated with it, so a value copied to another row or user does not open.
 */
export class Vault {
  private readonly sealKey: KeyObject;
  private readonly hashKey: KeyObject;

  constructor(key: Uint8Array) {
    this.sealKey = subkey(key, 'seal');
    this.hashKey = subkey(key, 'hash');
  }

  sealJson(json: string, place: string): Buffer {
    const bytes = json.length > LONGEST_UNCOMPRESSED ? gzipSync(json, { level: 1 }) : Buffer.from(json);
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv('aes-256-gcm', this.sealKey, nonce).setAAD(Buffer.from(place));
    return Buffer.concat([nonce, cipher.update(bytes), cipher.final(), cipher.getAuthTag()]);
  }

  seal(value: unknown, place: string): Buffer {
    return this.sealJson(JSON.stringify(value), place);
  }

  /** Throws when the value was changed, moved or sealed under another key. */
  openJson(sealed: Buffer, place: string): string {
    const decipher = createDecipheriv('aes-256-gcm', this.sealKey, sealed.subarray(0, NONCE_BYTES), {
      authTagLength: TAG_BYTES,
    });
    decipher.setAAD(Buffer.from(place)).setAuthTag(sealed.subarray(-TAG_BYTES));
    const bytes = decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES));
    decipher.final();
    return (bytes[0] === GZIP_FIRST_BYTE ? gunzipSync(bytes) : bytes).toString();
  }

  open(sealed: Buffer, place: string): unknown {
    return JSON.parse(this.openJson(sealed, place));
  }

  /** A keyed hash, to find a row by something that must not be stored. */
  hash(purpose: string, text: string): string {
    return createHmac('sha256', this.hashKey).update(`${purpose}\0${text}`).digest('base64url');
  }

  /** Tells keys apart without revealing them. */
  get fingerprint(): string {
    return this.hash('fingerprint', '');
  }
}
