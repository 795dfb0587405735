import { z } from 'zod';
import { idField } from '../records/fields';
import { defineEdit } from './define';

const MAX_NOTICE_LENGTH = 1000;
const noticeText = z.string().transform((text) => text.slice(0, MAX_NOTICE_LENGTH));

const addNotice = defineEdit({
  summary: 'Keep a message for the user, as the app does when it has to drop a queued edit',
  method: 'POST',
  path: '/notices',
  input: z.strictObject({ id: idField, title: noticeText, body: noticeText }),
  effect: (draft, input, now) => draft.put('notice', { ...input, createdAt: now }),
});

const dismissNotice = defineEdit({
  summary: 'Remove a notice that was read',
  method: 'DELETE',
  path: '/notices/:id',
  input: z.strictObject({ id: idField }),
  // Two devices can dismiss the same notice, so one that is gone is no error.
  effect(draft, { id }) {
    if (draft.get('notice', id)) draft.remove('notice', id);
  },
});

export const noticeEdits = { addNotice, dismissNotice };
