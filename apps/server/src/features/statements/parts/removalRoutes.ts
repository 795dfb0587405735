import { idField } from '@savings-rate/domain/records/fields';
import { z } from 'zod';
import { undoLastImport } from '../../../import/undo';
import type { App } from '../../../platform/http/app';
import type { Services } from '../../../services';

const undoSchema = {
  summary: 'Undo the last import into an account',
  params: z.object({ id: idField }),
  response: { 200: z.object({ removedCount: z.int(), accountRemoved: z.boolean() }) },
};

export function removalRoutes(app: App, services: Services): void {
  app.delete('/accounts/:id/last-import', { schema: undoSchema }, ({ userId, params }) =>
    undoLastImport(services, userId, params.id),
  );
}
