import { z } from 'zod';
import { idField } from './fields';

export const WIDGET_KEYS = ['rate', 'advice', 'goals'] as const;
export type WidgetKey = (typeof WIDGET_KEYS)[number];

export const layoutSchema = z.object({
  id: idField,
  widgets: z.array(z.strictObject({ key: z.enum(WIDGET_KEYS), visible: z.boolean() })).describe('In order'),
});
export type DashboardLayout = z.infer<typeof layoutSchema>;
export type Widget = DashboardLayout['widgets'][number];

export const DEFAULT_WIDGETS: readonly Widget[] = WIDGET_KEYS.map((key) => ({ key, visible: true }));
