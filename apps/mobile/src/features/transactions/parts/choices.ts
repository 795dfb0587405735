import type { Transaction } from '@savings-rate/domain/records/transaction';
import { CATEGORIES, CATEGORY_IDS, type CategoryId } from '@savings-rate/domain/transactions/categories';
import type { Locale } from '@savings-rate/domain/common/locale';
import { CONTEXT_IDS, type ContextId } from '@savings-rate/domain/records/fields';
import type { Choice } from '../../../components/Pill';
import { commonTexts } from '../../../i18n/common';
import { translator } from '../../../i18n/texts';
import { CATEGORY_ICONS, type IconName } from '../../../theme/icons';
import { detailTexts } from '../texts';

const CONTEXT_ICONS: Readonly<Record<ContextId, IconName>> = {
  personal: 'person',
  joint: 'people',
  business: 'business',
};

/** Transfer comes first: it is the correction that moves the rate most, and the hardest to find. */
const CATEGORY_ORDER = ['transfer' as const, ...CATEGORY_IDS.filter((id) => id !== 'transfer')];

/** The categories that are not spending say what they would do to the given rows. */
export function categoryChoices(locale: Locale, rows?: readonly Transaction[]): Choice<CategoryId>[] {
  const t = translator(detailTexts, locale);
  const isMoneyOut = rows?.every(({ amountCents }) => amountCents > 0);
  const details: Partial<Record<CategoryId, string>> = {
    transfer: t('transferDetail'),
    pay: t(isMoneyOut ? 'lowersPayDetail' : 'incomeDetail'),
    other_income: t(isMoneyOut ? 'lowersIncomeDetail' : 'incomeDetail'),
  };
  return CATEGORY_ORDER.map((value) => ({
    value,
    label: CATEGORIES[value].name[locale],
    icon: CATEGORY_ICONS[value],
    detail: rows && details[value],
  }));
}

export function contextChoices(locale: Locale): Choice<ContextId>[] {
  const t = translator(commonTexts, locale);
  return CONTEXT_IDS.map((value) => ({ value, label: t(value), icon: CONTEXT_ICONS[value] }));
}
