import { z } from 'zod';
import { OWN_ID } from '../records/fields';
import { layoutSchema, WIDGET_KEYS } from '../records/layout';
import { orRefuse } from '../common/refusal';
import { defineEdit } from './define';

const setLayout = defineEdit({
  summary: 'Order the dashboard’s cards, and show or hide them',
  method: 'PUT',
  path: '/layout',
  input: z.strictObject({
    widgets: layoutSchema.shape.widgets
      .refine(
        (widgets) =>
          widgets.length === WIDGET_KEYS.length &&
          WIDGET_KEYS.every((key) => widgets.some((widget) => widget.key === key)),
        orRefuse('incomplete_layout', 'List each card once.', 'Indiquez chaque carte une seule fois.'),
      )
      .refine(
        (widgets) => widgets.every(({ key, visible }) => visible || key !== 'rate'),
        orRefuse(
          'rate_hidden',
          'The savings rate is always shown.',
          'Le taux d’épargne est toujours affiché.',
        ),
      ),
  }),
  needsPro: () => true,
  effect(draft, { widgets }) {
    draft.put('layout', { id: OWN_ID, widgets });
  },
});

export const layoutEdits = { setLayout };
