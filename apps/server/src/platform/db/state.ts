import type { Db } from './schema';

export async function readState(db: Db, name: string): Promise<string | undefined> {
  return (await db.selectFrom('server_state').select('value').where('name', '=', name).executeTakeFirst())
    ?.value;
}

export async function writeState(db: Db, name: string, value: string): Promise<void> {
  await db
    .insertInto('server_state')
    .values({ name, value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
    .execute();
}

/** Leaves a value that another server wrote first. */
export async function writeStateOnce(db: Db, name: string, value: string): Promise<void> {
  await db
    .insertInto('server_state')
    .values({ name, value })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
