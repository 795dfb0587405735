import type { Feature, TaskKind } from '../../feature';

const TABLES_THAT_EXPIRE = [
  'sessions',
  'documents',
  'applied_edits',
  'edited_fields',
  'tasks',
  'rate_limits',
] as const;

const deleteExpired: TaskKind = {
  name: 'cleanup',
  daily: true,
  attempts: 3,
  async run({ db, clock }) {
    for (const table of TABLES_THAT_EXPIRE)
      await db.deleteFrom(table).where('expires_at', '<=', clock()).execute();
  },
};

export const cleanupFeature: Feature = { tasks: [deleteExpired] };
