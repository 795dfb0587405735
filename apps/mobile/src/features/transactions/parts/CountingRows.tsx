import { capitalize } from '@savings-rate/domain/common/format';
import { countedMonth, type Transaction } from '@savings-rate/domain/records/transaction';
import { memo, type ReactNode } from 'react';
import { ChoiceRow } from '../../../components/Chooser';
import { SwitchRow } from '../../../components/Row';
import { useTexts } from '../../../i18n/texts';
import { useFormatter } from '../../../i18n/useFormatter';
import { submit } from '../../../sync/actions';
import { detailTexts } from '../texts';

const MONTH_SHIFTS = [-1, 0, 1] as const;

type CountingRowsProps = Pick<Transaction, 'id' | 'date' | 'monthShift' | 'excludedFromRate'>;

/** The month that a transaction counts in, and whether it counts at all. */
export const CountingRows = memo(function CountingRows(transaction: CountingRowsProps): ReactNode {
  const t = useTexts(detailTexts);
  const format = useFormatter();
  const { id, date } = transaction;
  const months = MONTH_SHIFTS.map((shift) => ({
    value: shift,
    label: capitalize(format.month(countedMonth({ date, monthShift: shift || undefined }), 'monthYear')),
    detail: shift === 0 ? t('ownMonth') : undefined,
  }));
  return (
    <>
      <ChoiceRow<(typeof MONTH_SHIFTS)[number]>
        title={t('countsIn')}
        note={t('countsInHint')}
        choices={months}
        value={transaction.monthShift ?? 0}
        onChoose={(monthShift) => submit('editTransaction', { id, monthShift })}
      />
      <SwitchRow
        label={t('exclude')}
        value={transaction.excludedFromRate ?? false}
        onChange={(excludedFromRate) => submit('editTransaction', { id, excludedFromRate })}
      />
    </>
  );
});
