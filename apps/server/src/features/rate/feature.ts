import { requirePro } from '@savings-rate/domain/account/tiers';
import { monthOf, type Month } from '@savings-rate/domain/common/calendar';
import { refusal } from '@savings-rate/domain/common/refusal';
import { explain } from '@savings-rate/domain/rate/explain';
import { keptGroups } from '@savings-rate/domain/rate/kept';
import { isPeriod, MOST_PERIOD_MONTHS, periodOf, type Period } from '@savings-rate/domain/rate/periods';
import { explanationSchema, keptPartSchema } from '@savings-rate/domain/rate/schema';
import { contextField, monthField } from '@savings-rate/domain/records/fields';
import { z } from 'zod';
import type { Feature } from '../../feature';

const querystring = z.object({
  month: monthField.optional().describe('YYYY-MM; the user’s current month unless given'),
  from: monthField.optional().describe('With `to`, in place of `month`: a period’s first month'),
  to: monthField.optional().describe(`Its last month; up to ${MOST_PERIOD_MONTHS} in all`),
  context: contextField.optional().describe('Pro: only this context’s part of each transaction'),
});

const schema = {
  summary: 'The savings rate of a month or a period, with its whole explanation',
  querystring,
  response: {
    200: explanationSchema.extend({
      kept: z.array(keptPartSchema).describe('Where it is now; the parts add up to `keptCents`'),
    }),
  },
};

function periodAsked({ month, from, to }: z.infer<typeof querystring>, current: Month): Period {
  if (!from && !to) return month ?? current;
  if (from && to && !month && isPeriod(periodOf(from, to))) return periodOf(from, to);
  throw refusal(
    'invalid_period',
    `Give “month”, or else both “from” and “to”, in order and for up to ${MOST_PERIOD_MONTHS} months.`,
    `Indiquez « month », ou bien « from » et « to », dans l’ordre et pour ${MOST_PERIOD_MONTHS} mois au plus.`,
    400,
  );
}

export const rateFeature: Feature = {
  routes(app, { ledgers, clock }) {
    app.get('/rate', { schema }, async ({ userId, query }) => {
      const { context } = query;
      const ledger = await ledgers.read(userId);
      if (context) requirePro(ledger, clock());
      const today = ledger.today(clock());
      const period = periodAsked(query, monthOf(today));
      const kept = keptGroups(ledger, period, context).map(({ lines: _, direction: __, ...part }) => part);
      return { ...explain(ledger, period, { today, context }), kept };
    });
  },
};
