import { idField } from '@savings-rate/domain/records/fields';
import type { BankLink } from '@savings-rate/domain/records/banking';
import { z } from 'zod';
import { providersOf } from '../../import/providers/providers';
import type { Feature } from '../../feature';
import type { App } from '../../platform/http/app';
import { MINUTE_MS } from '../../platform/http/limits';
import { doneSchema } from '../../platform/http/openApi';
import { unlink } from '../../import/ingest';
import type { Services } from '../../services';
import { issueTicket } from '../../platform/sessions/tickets';
import { pageRoutes } from './parts/pageRoutes';
import { syncingSchema, waitBriefly } from './parts/waitBriefly';
import { syncLink, syncTask } from './parts/sync';
import { webhookRoutes } from './parts/webhooks';
import { revokeEndedLinks, revokeTask } from './revoke';

const STALE_MS = 15 * MINUTE_MS;

const startSchema = {
  summary: 'The address of the link page, good for 30 minutes',
  body: z.object({
    linkId: idField.optional().describe('To reconnect this link'),
    accountId: idField.optional().describe('To add a statement to this account'),
    theme: z.enum(['light', 'dark']).optional(),
  }),
  response: { 200: z.object({ url: z.string() }) },
};

const refreshSchema = {
  summary: 'Ask the linked banks for news',
  body: z.object({ onlyIfStale: z.boolean().optional().describe('Only those not synced for 15 minutes') }),
  response: { 200: syncingSchema },
};

const byId = { params: z.object({ id: idField }), response: { 200: doneSchema } };

function linkRoutes(app: App, services: Services): void {
  const { ledgers, clock } = services;

  app.post('/links/start', { schema: startSchema }, async (request) => {
    const { userId, body, protocol, host } = request;
    const ledger = await ledgers.read(userId);
    if (body.linkId !== undefined) ledger.require('link', body.linkId);
    if (body.accountId !== undefined) ledger.require('account', body.accountId);
    return { url: `${protocol}://${host}/link/${await issueTicket(services, request, body)}` };
  });

  app.post('/links/refresh', { schema: refreshSchema }, async ({ userId, body }) => {
    const isDue = ({ provider, lastSyncAt = -Infinity }: BankLink): boolean =>
      providersOf(services).has(provider) && (!body.onlyIfStale || clock() - lastSyncAt > STALE_MS);
    const links = (await ledgers.read(userId)).all('link').filter(isDue);
    return waitBriefly(Promise.all(links.map(({ id }) => syncLink(services, { userId, linkId: id }))));
  });

  app.delete(
    '/links/:id',
    { schema: { summary: 'Unlink a bank, deleting its accounts and their transactions', ...byId } },
    async ({ userId, params }) => {
      await ledgers.write(userId, (write) => {
        const link = write.draft.require('link', params.id);
        const ids = write.draft.all('account').flatMap(({ id, linkId }) => (linkId === link.id ? [id] : []));
        return unlink(services, write, ids);
      });
      return {};
    },
  );

  app.delete(
    '/accounts/:id',
    { schema: { summary: 'Unlink one account, deleting its transactions', ...byId } },
    async ({ userId, params }) => {
      await ledgers.write(userId, (write) => unlink(services, write, [params.id]));
      return {};
    },
  );
}

export const linksFeature: Feature = {
  async routes(app, services) {
    linkRoutes(app, services);
    pageRoutes(app, services);
    await app.register(async (scope: App) => webhookRoutes(scope, services));
  },
  tasks: [syncTask, revokeTask],
  // Whichever feature unlinks a bank, its access ends.
  onBankData: revokeEndedLinks,
};
