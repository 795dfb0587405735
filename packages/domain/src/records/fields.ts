import { z } from 'zod';
import { isDay, isMonth, isTimeZone } from '../common/calendar';
import { CATEGORY_IDS } from '../transactions/categories';
import { LOCALES } from '../common/locale';
import { HOME_CURRENCIES, MAX_CENTS } from '../common/money';

export const idField = z.string().regex(/^[\w.:-]{1,100}$/);
export const dayField = z.string().refine(isDay).describe('YYYY-MM-DD');
export const monthField = z.string().refine(isMonth).describe('YYYY-MM');
export const instantField = z.number().describe('Milliseconds since 1970, UTC');
export const centsField = z.int().min(-MAX_CENTS).max(MAX_CENTS);
export const currencyField = z.string().regex(/^[A-Z]{3}$/);
export const categoryField = z.enum(CATEGORY_IDS);
export const localeField = z.enum(LOCALES);
export const homeCurrencyField = z.enum(HOME_CURRENCIES);
export const timeZoneField = z.string().max(64).refine(isTimeZone).describe('Such as America/Toronto');

export const CONTEXT_IDS = ['personal', 'joint', 'business'] as const;
export type ContextId = (typeof CONTEXT_IDS)[number];
export const contextField = z.enum(CONTEXT_IDS);

/** The id of the records that a user has one of: profile, subscription and layout. */
export const OWN_ID = 'own';
