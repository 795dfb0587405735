import type { Kysely } from 'kysely';

/** The version of what is sealed in a user's rows. */
export const STORED_FORMAT = 2;

export type BytesType = 'blob' | 'bytea';

/** Instants are milliseconds since 1970. A `sealed` value holds all that is private in its row. */
export interface Tables {
  server_state: { name: string; value: string };
  users: {
    id: string;
    email_hash: string;
    /** Below `STORED_FORMAT` until the user's data has been upgraded. */
    format: number;
    /** Renewed by a restore, which makes every cursor start over. */
    epoch: string;
    /** How many changes the user's ledger has had. */
    head: number;
    sealed: Buffer;
  };
  sessions: { token_hash: string; user_id: string; expires_at: number };
  /** Keyed hashes of deleted users' ids and tokens. */
  deletions: { key_hash: string };
  /** Each row is a `Block`: `change` is its number, and `count` says how many changes it holds. */
  records: { user_id: string; change: number; month: number; count: number; sealed: Buffer };
  documents: {
    user_id: string;
    name_hash: string;
    about_id: string | null;
    expires_at: number | null;
    sealed: Buffer;
  };
  applied_edits: { user_id: string; key_hash: string; expires_at: number };
  /** When the edit that last set a field was made. */
  edited_fields: { user_id: string; field_hash: string; made_at: number; expires_at: number };
  tasks: {
    key_hash: string;
    kind: string;
    user_id: string | null;
    /** Null once it is finished or given up. */
    run_at: number | null;
    attempts: number;
    expires_at: number | null;
    sealed: Buffer;
  };
  rate_limits: { key_hash: string; count: number; expires_at: number };
}

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
