import { isDay } from '@savings-rate/domain/common/calendar';
import { Refusal } from '@savings-rate/domain/common/refusal';
import { amountAsTyped, parseAmount } from '@savings-rate/domain/common/typedAmount';
import { employersOf, type Employer } from '@savings-rate/domain/rate/savedAtWork';
import { savedAtWorkSchema } from '@savings-rate/domain/records/user';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AmountField } from '../../../components/AmountField';
import { Button } from '../../../components/Button';
import { DateField } from '../../../components/DateField';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { commonTexts } from '../../../i18n/common';
import { useLocale, useTexts } from '../../../i18n/texts';
import { useFormatter } from '../../../i18n/useFormatter';
import { submit } from '../../../sync/actions';
import { useEngine } from '../../../sync/hooks';
import { workTexts } from './workTexts';

interface Typed extends Employer {
  amount: string;
  from: string;
  isChanged: boolean;
}

export function SavedAtWorkSheet({ onClose }: { onClose: () => void }): ReactNode {
  const t = useTexts(workTexts);
  const common = useTexts(commonTexts);
  const locale = useLocale();
  const format = useFormatter();
  const engine = useEngine();
  const [tried, setTried] = useState(false);
  const [rows, setRows] = useState(() =>
    employersOf(engine.ledger).map((employer): Typed => {
      const latest = employer.amounts.at(-1);
      const amount = latest ? amountAsTyped(latest.perPayCents, locale) : '';
      return { ...employer, amount, from: latest?.from ?? employer.firstPayday, isChanged: false };
    }),
  );
  const changed = rows.filter(({ isChanged }) => isChanged);
  const type = (row: Typed, fields: Pick<Typed, 'amount'> | Pick<Typed, 'from'>): void =>
    setRows(rows.map((some) => (some === row ? { ...row, ...fields, isChanged: true } : some)));
  const centsOf = ({ amount }: Typed): number | Refusal => (amount.trim() ? parseAmount(amount, locale) : 0);

  function amountProblem(row: Typed): string | undefined {
    const cents = centsOf(row);
    if (cents instanceof Refusal) return cents.text[locale];
    return savedAtWorkSchema.shape.perPayCents.safeParse(cents).success ? undefined : t('notNegative');
  }

  function save(): void {
    setTried(true);
    if (changed.some((row) => amountProblem(row) ?? !isDay(row.from))) return;
    const isSaved = changed.every((row) =>
      submit('setSavedAtWork', { employer: row.employer, perPayCents: Number(centsOf(row)), from: row.from }),
    );
    if (isSaved) onClose();
  }

  function earlierAmount({ amounts, from, currency }: Typed): string | undefined {
    const earlier = amounts.findLast((some) => some.from < from);
    return earlier && t('before', { amount: format.money(earlier.perPayCents, { currency }) });
  }

  return (
    <Sheet title={t('title')} dirty={changed.length > 0} onClose={onClose}>
      <Text tone="muted">{t(rows.length > 0 ? 'about' : 'noEmployer')}</Text>
      {rows.map((row) => (
        <View key={row.employer} role="group" aria-label={row.name} className="gap-2">
          <AmountField
            label={t('eachPay', { name: row.name })}
            currency={row.currency}
            value={row.amount}
            error={tried ? amountProblem(row) : undefined}
            onChangeText={(amount) => type(row, { amount })}
            onSubmitEditing={save}
          />
          {(row.isChanged || row.amount !== '') && (
            <DateField
              label={t('since')}
              value={row.from}
              hint={earlierAmount(row)}
              error={tried && !isDay(row.from) ? common('unfinishedDate') : undefined}
              onChange={(from = '') => from !== row.from && type(row, { from })}
            />
          )}
        </View>
      ))}
      {rows.length > 0 && <Button label={common('save')} onPress={save} />}
    </Sheet>
  );
}
