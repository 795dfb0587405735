import { z } from 'zod';
import { homeCurrencyField, localeField, OWN_ID, timeZoneField } from '../records/fields';
import { defineEdit, given } from './define';

const editProfile = defineEdit({
  summary: 'Change the user’s settings',
  method: 'PATCH',
  path: '/profile',
  input: z.strictObject({
    locale: localeField.optional(),
    homeCurrency: homeCurrencyField.optional(),
    timeZone: timeZoneField.optional(),
    biometricEnabled: z.boolean().optional(),
    onboarded: z.boolean().optional(),
  }),
  effect(draft, input) {
    draft.put('profile', { ...draft.require('profile', OWN_ID), ...given(input) });
  },
});

export const profileEdits = { editProfile };
