import { z } from 'zod';
import { homeCurrencyField, localeField, OWN_ID, timeZoneField } from '../records/fields';
import { savedAtWorkSchema } from '../records/user';
import { refusal } from '../common/refusal';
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

const MAX_SAVED_AT_WORK = 200;

const setSavedAtWork = defineEdit({
  summary: 'Say what is saved from each of an employer’s pays, from a day on',
  method: 'PUT',
  path: '/saved-at-work',
  input: savedAtWorkSchema,
  claimsOwnFields: true,
  effect(draft, input) {
    if (!draft.claim(`/saved-at-work ${input.employer}`)) return;
    const profile = draft.require('profile', OWN_ID);
    const isOwn = ({ employer }: typeof input): boolean => employer === input.employer;
    const kept = (profile.savedAtWork ?? []).filter((some) => !isOwn(some) || some.from < input.from);
    const isNew = input.perPayCents !== (kept.findLast(isOwn)?.perPayCents ?? 0);
    const amounts = isNew ? [...kept, input] : kept;
    if (amounts.length > MAX_SAVED_AT_WORK) {
      throw refusal(
        'too_many_amounts',
        `Up to ${MAX_SAVED_AT_WORK} amounts saved at work can be kept.`,
        `Jusqu’à ${MAX_SAVED_AT_WORK} montants épargnés au travail peuvent être conservés.`,
      );
    }
    draft.put('profile', { ...profile, savedAtWork: amounts.length > 0 ? amounts : undefined });
  },
});

export const profileEdits = { editProfile, setSavedAtWork };
