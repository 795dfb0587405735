import {
  EXPORT_NAMES,
  EXPORT_PATHS,
  exportFileName,
  type ExportName,
} from '@savings-rate/domain/transactions/exports';
import type { Ledger } from '@savings-rate/domain/ledger/ledger';
import { z } from 'zod';
import type { Feature } from '../../feature';
import { csvStream, type Table } from './parts/csv';
import { budgetTable, contributionsTable, goalsTable } from './parts/planning';
import { transactionsTable } from './parts/transactions';

const EXPORTS: Record<ExportName, { summary: string; tableOf(ledger: Ledger): Table<unknown> }> = {
  transactions: { summary: 'Every transaction or split line, as CSV', tableOf: transactionsTable },
  goals: { summary: 'Every goal, as CSV', tableOf: goalsTable },
  contributions: { summary: 'Every contribution to a goal, as CSV', tableOf: contributionsTable },
  budget: { summary: 'Every planned amount, as CSV', tableOf: budgetTable },
};

const csvReply: z.ZodType = z.string().describe('CSV in UTF-8, with a byte order mark');
const response = { 200: { content: { 'text/csv': { schema: csvReply } } } };

export const exportFeature: Feature = {
  routes(app, { ledgers }) {
    for (const name of EXPORT_NAMES) {
      const { summary, tableOf } = EXPORTS[name];
      app.get(EXPORT_PATHS[name], { schema: { summary, response } }, async ({ userId }, reply) =>
        reply
          .type('text/csv; charset=utf-8')
          .header('content-disposition', `attachment; filename="${exportFileName(name)}"`)
          .send(csvStream(tableOf(await ledgers.read(userId)))),
      );
    }
  },
};
