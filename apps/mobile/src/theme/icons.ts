import type { CategoryId } from '@savings-rate/domain/transactions/categories';
import type glyphs from './glyphs.generated.json';

/** To add one of Ionicons' names: `npm run fonts -w apps/mobile -- NAME`. */
export type IconName = keyof typeof glyphs;

export const CATEGORY_ICONS: Readonly<Record<CategoryId, IconName>> = {
  pay: 'briefcase',
  other_income: 'cash',
  housing: 'home',
  bills: 'flash',
  groceries: 'cart',
  dining: 'restaurant',
  coffee: 'cafe',
  transport: 'bus',
  health: 'medkit',
  shopping: 'bag-handle',
  leisure: 'airplane',
  debt: 'card',
  other: 'ellipsis-horizontal',
  transfer: 'swap-horizontal',
};
