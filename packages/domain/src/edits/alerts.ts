import { z } from 'zod';
import { positiveCentsField } from '../goals/rules';
import { alertRuleSchema, CHANNELS } from '../records/alerts';
import { OWN_ID } from '../records/fields';
import { orRefuse, refusal } from '../common/refusal';
import { defineEdit, given } from './define';

const { id: kindField, channels: channelsField } = alertRuleSchema.shape;

const setAlertRule = defineEdit({
  summary: 'Turn an alert rule on, or change it',
  method: 'PATCH',
  path: '/alert-rules/:id',
  input: z.strictObject({
    id: kindField,
    thresholdCents: positiveCentsField.optional().describe('For `amount_over`, in the home currency'),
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
    const { thresholdCents, channels = ['push'] } = { ...draft.get('alertRule', id), ...given(input) };
    if (id === 'amount_over' && thresholdCents === undefined) {
      throw refusal('no_threshold', 'Enter an amount.', 'Entrez un montant.');
    }
    if (channels.includes('sms') && draft.require('profile', OWN_ID).phoneEnding === undefined) {
      const french = 'Confirmez d’abord votre numéro de téléphone.';
      throw refusal('phone_unverified', 'Verify your phone number first.', french);
    }
    draft.put('alertRule', {
      id,
      thresholdCents: id === 'amount_over' ? thresholdCents : undefined,
      channels: CHANNELS.filter((channel) => channels.includes(channel)),
    });
  },
});

const removeAlertRule = defineEdit({
  summary: 'Turn an alert rule off',
  method: 'DELETE',
  path: '/alert-rules/:id',
  input: z.strictObject({ id: kindField }),
  needsPro: () => true,
  effect: (draft, { id }) => draft.remove('alertRule', id),
});

export const alertEdits = { setAlertRule, removeAlertRule };
