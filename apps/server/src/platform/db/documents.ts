import type { Platform } from '../platform';
import type { Db } from './schema';

export interface DocumentOptions {
  /** The link or account that it belongs to, and is deleted with. */
  aboutId?: string;
  expiresAt?: number;
}

export interface OwnedDocument<Value> {
  userId: string;
  value: Value;
}

/**
 * Sealed values of one kind that stay on the server: provider tokens, tickets, codes, what an undo needs.
 * A name must be unique among all users, so it is a secret or holds an id. Only its keyed hash is stored.
 */
export class Documents<Value> {
  constructor(
    private readonly parts: Pick<Platform, 'db' | 'vault' | 'clock'>,
    private readonly kind: string,
  ) {}

  async find(name: string): Promise<OwnedDocument<Value> | undefined> {
    const { db, vault, clock } = this.parts;
    const nameHash = this.hashOf(name);
    const row = await db
      .selectFrom('documents')
      .selectAll()
      .where('name_hash', '=', nameHash)
      .executeTakeFirst();
    if (!row || (row.expires_at !== null && row.expires_at <= clock())) return undefined;
    return { userId: row.user_id, value: vault.open(row.sealed, placeOf(row.user_id, nameHash)) as Value };
  }

  /** Pass the transaction of `LedgerWrite.alongside` as `db` to store it together with records. */
  async save(
    db: Db,
    userId: string,
    name: string,
    value: Value,
    options: DocumentOptions = {},
  ): Promise<void> {
    const nameHash = this.hashOf(name);
    const row = {
      user_id: userId,
      about_id: options.aboutId ?? null,
      expires_at: options.expiresAt ?? null,
      sealed: this.parts.vault.seal(value, placeOf(userId, nameHash)),
    };
    await db
      .insertInto('documents')
      .values({ name_hash: nameHash, ...row })
      .onConflict((conflict) => conflict.column('name_hash').doUpdateSet(row))
      .execute();
  }

  /** True for the one caller that deleted it, which makes a code single-use. */
  async delete(db: Db, name: string): Promise<boolean> {
    const result = await db
      .deleteFrom('documents')
      .where('name_hash', '=', this.hashOf(name))
      .executeTakeFirst();
    return result.numDeletedRows > 0n;
  }

  private hashOf(name: string): string {
    return this.parts.vault.hash(`document ${this.kind}`, name);
  }
}

function placeOf(userId: string, nameHash: string): string {
  return `documents ${userId} ${nameHash}`;
}

export async function deleteDocumentsAbout(db: Db, userId: string, ids: readonly string[]): Promise<void> {
  if (ids.length === 0) return;
  await db.deleteFrom('documents').where('user_id', '=', userId).where('about_id', 'in', ids).execute();
}
