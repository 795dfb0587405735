import { idField } from '@savings-rate/domain/records/fields';
import { z } from 'zod';
import type { Feature } from '../../feature';
import { placeAllAgain } from '../../import/ingest';
import { removeFiles } from '../../import/removeFiles';

const removalSchema = {
  headers: z.looseObject({ 'idempotency-key': z.string().optional() }),
  response: { 200: z.object({ removedCount: z.int(), accountRemoved: z.boolean() }) },
};

const fileSchema = {
  summary: 'Remove one of an account’s statement files',
  params: z.object({ id: idField, fileId: idField }),
  ...removalSchema,
};

const lastImportSchema = {
  summary: 'Undo the last import into an account',
  params: z.object({ id: idField }),
  ...removalSchema,
};

export const accountsFeature: Feature = {
  routes(app, services) {
    app.delete('/accounts/:id/files/:fileId', { schema: fileSchema }, ({ userId, params, headers }) =>
      removeFiles(services, userId, {
        accountId: params.id,
        fileId: params.fileId,
        idempotencyKey: headers['idempotency-key'],
      }),
    );
    app.delete('/accounts/:id/last-import', { schema: lastImportSchema }, ({ userId, params, headers }) =>
      removeFiles(services, userId, { accountId: params.id, idempotencyKey: headers['idempotency-key'] }),
    );
  },

  // The categoriser reads an account's name, type and currency.
  async onEdit(services, write) {
    const { ledger } = write.draft;
    const isRedescribed = write.draft.changesOf('account').some(({ id, record }) => {
      const before = ledger.get('account', id);
      return (['name', 'type', 'currency'] as const).some((field) => record?.[field] !== before?.[field]);
    });
    if (isRedescribed) await placeAllAgain(services, write);
  },
};
