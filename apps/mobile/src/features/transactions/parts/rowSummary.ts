import { CATEGORIES } from '@savings-rate/domain/transactions/categories';
import type { Formatter } from '@savings-rate/domain/common/format';
import type { Locale } from '@savings-rate/domain/common/locale';
import type { Cents } from '@savings-rate/domain/common/money';
import { basisOf, linesOf, type Basis, type CountedLine } from '@savings-rate/domain/rate/lines';
import { countedMonth, type Transaction } from '@savings-rate/domain/records/transaction';
import { useMemo } from 'react';
import type { TextTone } from '../../../components/Text';
import { translator, useLocale } from '../../../i18n/texts';
import { useFormatter } from '../../../i18n/useFormatter';
import { useLedger } from '../../../sync/hooks';
import { CATEGORY_ICONS, type IconName } from '../../../theme/icons';
import { rowTexts } from '../texts';

export interface RowSummary {
  icon: IconName;
  detail: string;
  amount: string;
  tone: TextTone;
}

/** What a row's words depend on, apart from its transaction. */
export interface RowSettings {
  basis: Basis;
  format: Formatter;
  locale: Locale;
}

/** Keeps its identity across edits of transactions, so that rows need not redraw. */
export function useRowSettings(): RowSettings {
  const ledger = useLedger();
  const format = useFormatter();
  const locale = useLocale();
  const inputs = [ledger.all('account'), ledger.rates, ledger.profile.homeCurrency, locale];
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the ledger itself is new after every edit
  return useMemo(() => ({ basis: basisOf(ledger), format, locale }), inputs);
}

/** As on a statement: money out is plain, and money in has a plus. */
export function flowOf(format: Formatter, cents: Cents, currency: string): string {
  return format.money(Math.abs(cents), { currency, signed: cents < 0 });
}

function stateOf(
  lines: readonly CountedLine[],
): 'pending' | 'excluded' | 'notCounted' | 'refund' | undefined {
  const [first] = lines;
  if (!first) return undefined;
  if (first.transaction.pending) return 'pending';
  if (first.notCounted === 'excluded') return 'excluded';
  if (lines.every(({ notCounted }) => notCounted)) return 'notCounted';
  return lines.length === 1 && first.place === 'spending' && first.amountCents < 0 ? 'refund' : undefined;
}

/** A whole transaction in its own currency, or one counted line of it in the home currency. */
export function summaryOf(
  transaction: Transaction,
  line: CountedLine | undefined,
  settings: RowSettings,
): RowSummary {
  const { basis, format, locale } = settings;
  const t = translator(rowTexts, locale);
  const { categoryId, amountCents } = line ?? transaction;
  const { currency } = transaction;
  const lines = line ? [line] : linesOf(transaction, basis);
  const state = stateOf(lines);
  const isWholeSplit = !line && transaction.splits !== undefined;
  const homeCents = line?.homeCents ?? null;
  const original = format.money(Math.abs(transaction.amountCents), { currency });

  const details = [
    isWholeSplit ? t('split') : CATEGORIES[categoryId].name[locale],
    state && t(state),
    amountCents === transaction.amountCents
      ? homeCents !== null && currency !== basis.homeCurrency && original
      : t('partOf', { amount: original }),
    isWholeSplit && [...new Set(lines.map((each) => CATEGORIES[each.categoryId].name[locale]))].join(', '),
    transaction.monthShift && t('countsIn', { month: format.month(countedMonth(transaction)) }),
  ];
  const countedTone = amountCents < 0 ? 'good' : 'ink';
  return {
    icon: isWholeSplit ? 'git-branch' : CATEGORY_ICONS[categoryId],
    detail: details.filter(Boolean).join(' · '),
    amount:
      homeCents === null
        ? flowOf(format, amountCents, currency)
        : flowOf(format, homeCents, basis.homeCurrency),
    tone: state === undefined || state === 'refund' ? countedTone : 'muted',
  };
}
