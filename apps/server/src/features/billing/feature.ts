import {
  billingStateSchema,
  checkoutOutcomeField,
  checkoutSchema,
  manageActionField,
} from '@savings-rate/domain/account/billing';
import { z } from 'zod';
import type { Feature } from '../../feature';
import { LocalBilling } from './parts/local';

export const billingFeature: Feature = {
  routes(app, services) {
    const billing = new LocalBilling(services);
    const response = { 200: billingStateSchema };

    app.get(
      '/billing',
      { schema: { summary: 'The subscription; its plan is the tier', response } },
      ({ userId }) => billing.getState(userId),
    );

    app.post(
      '/billing/checkout',
      {
        schema: {
          summary: 'Start a checkout',
          body: z.strictObject({ plan: z.literal('pro') }),
          response: { 200: checkoutSchema },
        },
      },
      ({ userId, body }) => billing.startCheckout(userId, body.plan),
    );

    app.post(
      '/billing/checkout/:id',
      {
        schema: {
          summary: 'End a local checkout, which takes no payment',
          params: z.object({ id: z.string() }),
          body: z.strictObject({ outcome: checkoutOutcomeField }),
          response,
        },
      },
      ({ userId, params, body }) => billing.finishCheckout(userId, params.id, body.outcome),
    );

    app.post(
      '/billing/restore',
      { schema: { summary: 'Look for an earlier purchase', response } },
      ({ userId }) => billing.restore(userId),
    );

    app.post(
      '/billing/manage',
      {
        schema: {
          summary: 'Cancel the subscription, or take that back',
          body: z.strictObject({ action: manageActionField }),
          response,
        },
      },
      ({ userId, body }) => billing.manage(userId, body.action),
    );
  },

  async onSync(services, userId) {
    await new LocalBilling(services).getState(userId);
  },
};
