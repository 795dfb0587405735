import Sqlite from 'better-sqlite3';
import type { Database } from '../sync/sqliteStore';

/** expo-sqlite's calls, run on better-sqlite3. */
export function openTestDatabase(): Database {
  const database = new Sqlite(':memory:');
  return {
    execSync: (sql) => void database.exec(sql),
    runSync: (sql, values) => database.prepare(sql).run(values),
    getAllSync: <Row>(sql: string, values: string[]) => database.prepare(sql).all(values) as Row[],
    withTransactionSync: (task) => database.transaction(task)(),
  };
}
