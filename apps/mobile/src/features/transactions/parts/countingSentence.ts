import { CATEGORIES } from '@savings-rate/domain/transactions/categories';
import { formatterFor } from '@savings-rate/domain/common/format';
import type { Ledger } from '@savings-rate/domain/ledger/ledger';
import type { Locale } from '@savings-rate/domain/common/locale';
import { sumOf } from '@savings-rate/domain/common/money';
import { basisOf, linesOf, type CountedLine } from '@savings-rate/domain/rate/lines';
import { countedMonth, type Transaction } from '@savings-rate/domain/records/transaction';
import type { ReactNode } from 'react';
import { translator } from '../../../i18n/texts';
import { countingTexts, reasonTexts } from './countingTexts';

const EFFECTS = ['income', 'lessIncome', 'spending', 'lessSpending', 'notCounted'] as const;

function effectOf({ place, amountCents }: CountedLine): (typeof EFFECTS)[number] {
  if (place === 'not_counted') return 'notCounted';
  if (place === 'income') return amountCents > 0 ? 'lessIncome' : 'income';
  return amountCents < 0 ? 'lessSpending' : 'spending';
}

export interface Counting {
  sentence: ReactNode;
  /** The user could know better, and a different category would change the rate. */
  isUnsure: boolean;
}

/** One sentence on how a transaction counts and why, from the same lines that make the rate. */
export function countingOf(ledger: Ledger, transaction: Transaction, locale: Locale): Counting {
  const t = translator(countingTexts, locale);
  const format = formatterFor(locale, ledger.profile.homeCurrency);
  const { payee, currency, reason, categoryId, accountId, splits, doubt } = transaction;
  const month = format.month(countedMonth(transaction));
  const lines = linesOf(transaction, basisOf(ledger));

  const obstacle = lines.find(({ notCounted }) => notCounted && notCounted !== 'transfer')?.notCounted;
  if (obstacle && obstacle !== 'transfer') {
    const why = t(obstacle, { currency, account: ledger.require('account', accountId).name });
    return { sentence: t.rich('notCounted', { why }), isUnsure: false };
  }
  const [line] = lines;
  if (line && !splits) {
    const why = translator(reasonTexts, locale)(reason, {
      payee,
      category: CATEGORIES[categoryId].name[locale],
    });
    return { sentence: t.rich(effectOf(line), { month, why }), isUnsure: doubt === 'always' };
  }
  const parts = EFFECTS.flatMap((effect) => {
    const cents = sumOf(lines, (each) => (effectOf(each) === effect ? Math.abs(each.amountCents) : 0));
    return cents === 0 ? [] : t(`${effect}Part`, { amount: format.money(cents, { currency }) });
  });
  return { sentence: t.rich('split', { month, parts: parts.join('; ') }), isUnsure: false };
}
