import { z } from 'zod';
import { lastSettingsOf, turnOff, turnOn } from '../alerts/settings';
import { positiveCentsField } from '../goals/rules';
import { alertRuleSchema, CHANNELS } from '../records/alerts';
import { homeCurrencyField, OWN_ID } from '../records/fields';
import { orRefuse, refusal } from '../common/refusal';
import { defineEdit } from './define';

const { id: kindField, channels: channelsField } = alertRuleSchema.shape;

const setAlertRule = defineEdit({
  summary: 'Turn an alert rule on as it last was, or change it',
  method: 'PATCH',
  path: '/alert-rules/:id',
  input: z.strictObject({
    id: kindField,
    thresholdCents: positiveCentsField.optional().describe('For `amount_over`'),
    currency: homeCurrencyField.optional().describe('Of the threshold. The home currency unless given'),
    channels: channelsField
      .refine(
        ({ length }) => length > 0,
        orRefuse('no_channel', 'Keep at least one way to be told.', 'Gardez au moins un moyen d’être avisé.'),
      )
      .optional()
      .describe('A new rule starts with push'),
  }),
  needsPro: () => true,
  effect(draft, input) {
    const { id } = input;
    const { homeCurrency, phoneEnding } = draft.require('profile', OWN_ID);
    const last = lastSettingsOf(draft, id);
    const channels = input.channels ?? last?.channels ?? ['push'];
    const { thresholdCents, currency = homeCurrency } =
      input.thresholdCents === undefined && last ? last : input;
    if (id === 'amount_over' && thresholdCents === undefined) {
      throw refusal('no_threshold', 'Enter an amount.', 'Entrez un montant.');
    }
    if (channels.includes('sms') && phoneEnding === undefined) {
      const french = 'Confirmez d’abord votre numéro de téléphone.';
      throw refusal('phone_unverified', 'Verify your phone number first.', french);
    }
    // Another device may have turned it off since this edit was made.
    const staysOff = !draft.claim(`/alert-rules/${id}`) && !draft.get('alertRule', id);
    turnOn(draft, {
      id,
      ...(id === 'amount_over' && { thresholdCents, currency }),
      channels: CHANNELS.filter((channel) => channels.includes(channel)),
    });
    if (staysOff) turnOff(draft, id);
  },
});

const removeAlertRule = defineEdit({
  summary: 'Turn an alert rule off',
  method: 'DELETE',
  path: '/alert-rules/:id',
  input: z.strictObject({ id: kindField }),
  needsPro: () => true,
  effect: (draft, { id }) => turnOff(draft, id),
});

export const alertEdits = { setAlertRule, removeAlertRule };
