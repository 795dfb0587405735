import { monthOf } from '@savings-rate/domain/common/calendar';
import { explain } from '@savings-rate/domain/rate/explain';
import { explanationSchema } from '@savings-rate/domain/rate/schema';
import { contextField, monthField } from '@savings-rate/domain/records/fields';
import { requirePro } from '@savings-rate/domain/account/tiers';
import { z } from 'zod';
import type { Feature } from '../../feature';

const schema = {
  summary: 'A month’s savings rate, with its whole explanation',
  querystring: z.object({
    month: monthField.optional().describe('YYYY-MM; the user’s current month unless given'),
    context: contextField.optional().describe('Pro: only this context’s part of each transaction'),
  }),
  response: { 200: explanationSchema },
};

export const rateFeature: Feature = {
  routes(app, { ledgers, clock }) {
    app.get('/rate', { schema }, async ({ userId, query: { month, context } }) => {
      const ledger = await ledgers.read(userId);
      if (context) requirePro(ledger, clock());
      const today = ledger.today(clock());
      return explain(ledger, month ?? monthOf(today), { today, context });
    });
  },
};
