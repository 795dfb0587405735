import type { Kind, RecordOf } from '../records/kinds';

export interface ChangeOf<K extends Kind> {
  kind: K;
  id: string;
  /** Null deletes the record. */
  record: RecordOf<K> | null;
}

/** A record's new state: what an edit yields, the database stores and sync carries. */
export type Change = { [K in Kind]: ChangeOf<K> }[Kind];

export function put<K extends Kind>(kind: K, record: RecordOf<K>): Change {
  return { kind, id: record.id, record } as Change;
}

export function remove(kind: Kind, id: string): Change {
  return { kind, id, record: null };
}

/**
 * Like `{ ...record, ...fields }`, for work on many records. V8 gives each result of that spread a hidden
 * class of its own when it adds a field, which doubles the time that teaching a large payee takes.
 */
export function copyWith<Item extends object>(record: Item, fields: Partial<Item>): Item {
  return Object.assign({}, record, fields);
}

/** Equality of JSON values, where a field set to undefined is the same as an absent one. */
export function isSameValue(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (typeof a !== 'object' || typeof b !== 'object' || a === null || b === null) return false;
  const left = a as Record<string, unknown>;
  const right = b as Record<string, unknown>;
  for (const key in left) if (!isSameValue(left[key], right[key])) return false;
  for (const key in right) if (right[key] !== undefined && left[key] === undefined) return false;
  return true;
}
