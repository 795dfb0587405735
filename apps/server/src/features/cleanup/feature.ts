import { DAY_MS } from '@savings-rate/domain/common/calendar';
import type { Feature, TaskKind } from '../../feature';
import { eraseDeleted } from '../../platform/db/erasing';
import { addTask } from '../../platform/jobs/tasks';
import type { Services } from '../../services';

const TABLES_THAT_EXPIRE = [
  'sessions',
  'documents',
  'applied_edits',
  'edited_fields',
  'tasks',
  'rate_limits',
] as const;

/** 08:00 UTC, when it is night in both countries. */
const QUIET_TIME_MS = DAY_MS / 3;

/** Does the erasing that a crash, or the size of the database, has put off. */
const finishErasing = (services: Services): Promise<void> => eraseDeleted(services, { mayPause: true });

const nightCleanup: TaskKind = { name: 'night cleanup', attempts: 3, run: finishErasing };

const cleanup: TaskKind = {
  name: 'cleanup',
  daily: true,
  attempts: 3,
  async run(services) {
    const { db, clock } = services;
    for (const table of TABLES_THAT_EXPIRE)
      await db.deleteFrom(table).where('expires_at', '<=', clock()).execute();
    const runAt = Math.ceil((clock() - QUIET_TIME_MS) / DAY_MS) * DAY_MS + QUIET_TIME_MS;
    await addTask(services, db, nightCleanup, { key: String(runAt), payload: null, runAt });
  },
};

export const cleanupFeature: Feature = { onStart: finishErasing, tasks: [cleanup, nightCleanup] };
