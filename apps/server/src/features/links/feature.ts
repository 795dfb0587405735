import { idField } from '@savings-rate/domain/records/fields';
import { z } from 'zod';
import type { Feature } from '../../feature';
import { issueTicket } from '../auth/tickets';

const startSchema = {
  summary: 'The address of the link page, good for 30 minutes',
  body: z.object({
    linkId: idField.optional().describe('To reconnect this link'),
    accountId: idField.optional().describe('To add a statement to this account'),
    theme: z.enum(['light', 'dark']).optional(),
  }),
  response: { 200: z.object({ url: z.string() }) },
};

export const linksFeature: Feature = {
  routes(app, services) {
    app.post('/links/start', { schema: startSchema }, async ({ userId, body, protocol, host }) => {
      const ledger = await services.ledgers.read(userId);
      if (body.linkId !== undefined) ledger.require('link', body.linkId);
      if (body.accountId !== undefined) ledger.require('account', body.accountId);
      return { url: `${protocol}://${host}/link/${await issueTicket(services, userId, body)}` };
    });
  },
};
