import { z } from 'zod';
import { idField } from '../records/fields';
import { defineEdit } from './define';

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

export const noticeEdits = { dismissNotice };
