import { setTimeout as sleep } from 'node:timers/promises';
import { dayField, instantField, monthField } from '@savings-rate/domain/records/fields';
import { RECORD_SCHEMAS } from '@savings-rate/domain/records/kinds';
import { z } from 'zod';
import type { Feature } from '../../feature';
import { needsSeveralPages, syncPage } from './page';

const LONGEST_WAIT_FOR_FEATURES_MS = 40;

const changeSchemas = Object.entries(RECORD_SCHEMAS).map(([kind, schema]) =>
  z.object({ kind: z.literal(kind), id: z.string(), record: schema.nullable().describe('Null deletes it') }),
);

const pageSchema: z.ZodType = z.object({
  changes: z.array(z.union(changeSchemas)).describe('To apply in order'),
  cursor: z.string(),
  reset: z.boolean().describe('Drop the local copy before applying this page'),
  wholeFrom: monthField.nullable().describe('Until null, ask again: earlier months are still to come'),
  rates: z
    .array(z.tuple([dayField, z.int()]))
    .optional()
    .describe('CAD per 10,000 USD, when changed'),
  now: instantField,
});

export const syncFeature: Feature = {
  routes(app, services) {
    const schema = {
      summary: 'The user’s records, or what changed since a cursor',
      querystring: z.object({ cursor: z.string().max(500).optional() }),
      response: { 200: pageSchema },
    };
    app.get('/sync', { schema }, async ({ userId, query }, reply) => {
      // The rate does not wait for what features write, such as the day's advice, if a later page can bring it.
      if (query.cursor || !(await needsSeveralPages(services.db, userId))) {
        const work = Promise.all(services.features.map((feature) => feature.onSync?.(services, userId)));
        await Promise.race([services.runner.inBackground(work), sleep(LONGEST_WAIT_FOR_FEATURES_MS)]);
      }
      return reply.type('application/json').send(await syncPage(services, userId, query.cursor));
    });
  },
};
