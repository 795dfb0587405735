import { localeFor } from '@savings-rate/domain/common/locale';
import { SIMULATIONS, type LinkReply, type OpenPage } from '@savings-rate/domain/linking/page';
import { SAMPLE_PROVIDER } from '@savings-rate/domain/records/providers';
import { linkSchema } from '@savings-rate/domain/records/banking';
import { idField } from '@savings-rate/domain/records/fields';
import { notFound, Refusal } from '@savings-rate/domain/common/refusal';
import { z } from 'zod';
import { providersOf } from '../../../import/providers/providers';
import { SAMPLE_BANK_IDS, SAMPLE_BANKS } from '../../../import/providers/sample/banks';
import { MAX_FILE_BYTES } from '../../../import/formats/statement';
import { SampleProvider } from '../../../import/providers/sample/provider';
import type { App } from '../../../platform/http/app';
import type { Services } from '../../../services';
import { redeemTicket, type LinkTicket } from '../../../platform/sessions/tickets';
import { connectBank, hasRealAccounts } from '../connect';
import { stateOf, type LinkAddress } from './linkState';
import { pageHtml } from './pageHtml';
import { syncingSchema, waitBriefly } from './waitBriefly';
import { receiveWebhook } from './webhooks';

const params = z.object({ ticket: z.string() });
const response = { 200: syncingSchema.extend({ link: linkSchema.pick({ id: true, status: true }) }) };

const completeSchema = {
  summary: 'Report that the user has linked or reconnected a bank',
  params,
  body: z.object({
    provider: z.string().max(100),
    handoff: z.string().max(2000).describe('What the provider’s flow gave; for a sample, `us` or `ca`'),
    linkId: idField.optional().describe('The link to reconnect, if not the ticket’s'),
  }),
  response,
};

const simulateSchema = {
  summary: 'Make something happen at a linked sample bank',
  params,
  body: z.object({ linkId: idField, simulation: z.enum(SIMULATIONS) }),
  response,
};

async function openPage(services: Services, userId: string, ticket: LinkTicket): Promise<OpenPage> {
  const ledger = await services.ledgers.read(userId);
  const { locale, homeCurrency } = ledger.profile;
  const linked = new Map<string | undefined, LinkReply['link']>();
  for (const { id, provider, status } of ledger.all('link')) {
    if (provider !== SAMPLE_PROVIDER) continue;
    const state = await stateOf(services, { userId, linkId: id });
    linked.set(state?.connection.institutionId, { id, status });
  }
  const samples = SAMPLE_BANK_IDS.map((id) => {
    const { bankName, currency } = SAMPLE_BANKS[id];
    return { id, name: bankName[locale], currency, link: linked.get(id) };
  });
  const account = ledger.get('account', ticket.accountId ?? '');
  return {
    locale,
    homeCurrency,
    account: account && { name: account.name, mask: account.mask },
    linkId: ticket.linkId,
    samples,
    hasRealAccounts: hasRealAccounts(ledger),
    maxBytes: MAX_FILE_BYTES,
  };
}

export function pageRoutes(app: App, services: Services): void {
  const config = { access: 'ticket' } as const;

  async function replyAfter(sync: Promise<void> | undefined, address: LinkAddress): Promise<LinkReply> {
    const { syncing } = await waitBriefly(sync);
    const { id, status } = (await services.ledgers.read(address.userId)).require('link', address.linkId);
    return { link: { id, status }, syncing };
  }

  // It checks its ticket itself, since an expired one must get a page and not JSON.
  app.get(
    '/link/:ticket',
    { config: { access: 'public' }, schema: { summary: 'The link page', params } },
    async (request, reply) => {
      try {
        const { userId, value: ticket } = await redeemTicket(services, request.params.ticket);
        const html = pageHtml(await openPage(services, userId, ticket), ticket.theme);
        return await reply.type('text/html; charset=utf-8').send(html);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        const html = pageHtml({ locale: localeFor(request.headers['accept-language']), expired: true });
        return reply.status(error.status).type('text/html; charset=utf-8').send(html);
      }
    },
  );

  app.post('/link/:ticket/complete', { config, schema: completeSchema }, async ({ userId, ticket, body }) => {
    if (!providersOf(services).has(body.provider)) throw notFound();
    const { linkId, sync } = await connectBank(services, { userId, linkId: ticket?.linkId, ...body });
    return replyAfter(sync, { userId, linkId });
  });

  app.post('/link/:ticket/simulate', { config, schema: simulateSchema }, async ({ userId, body }) => {
    const address = { userId, linkId: body.linkId };
    const state = await stateOf(services, address);
    const provider = providersOf(services).get(state?.provider ?? '');
    if (!state || !(provider instanceof SampleProvider)) throw notFound();
    const webhook = await provider.simulate(state.connection, body.simulation);
    const { sync } = await receiveWebhook(services, provider.name, webhook);
    return replyAfter(sync, address);
  });
}
