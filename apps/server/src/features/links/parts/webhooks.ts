import { notFound, refusal } from '@savings-rate/domain/common/refusal';
import { z } from 'zod';
import type { Webhook } from '../../../import/providers/provider';
import { providersOf } from '../../../import/providers/providers';
import type { App } from '../../../platform/http/app';
import { doneSchema } from '../../../platform/http/openApi';
import type { Services } from '../../../services';
import { linkOfItem } from './linkState';
import { promiseSync } from './sync';

/** A webhook only says that there is news, so a repeated one does no harm. */
export async function receiveWebhook(
  services: Services,
  providerName: string,
  webhook: Webhook,
): Promise<{ sync?: Promise<void> }> {
  const provider = providersOf(services).get(providerName);
  if (!provider) throw notFound();
  const itemId = await provider.itemOfWebhook(webhook);
  if (itemId === undefined) {
    throw refusal('bad_signature', 'The signature is wrong.', 'La signature est incorrecte.', 401);
  }
  const link = await linkOfItem(services, providerName, itemId);
  return link ? promiseSync(services, link) : {};
}

/** Needs a scope of its own, since it leaves bodies unparsed. */
export function webhookRoutes(app: App, services: Services): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'string' }, (_request, body, done) => done(null, body));
  const schema = {
    summary: 'A provider’s signed word that a bank has news',
    params: z.object({ provider: z.string() }),
    response: { 200: doneSchema },
  };
  app.post(
    '/webhooks/:provider',
    { config: { access: 'public' }, schema },
    async ({ params, body, headers }) => {
      await receiveWebhook(services, params.provider, { body: String(body), headers });
      return {};
    },
  );
}
