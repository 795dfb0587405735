import { effectOfCopying } from '@savings-rate/domain/budget/budget';
import { addMonths, type Month } from '@savings-rate/domain/common/calendar';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { confirm } from '../../../components/confirm';
import { showToast } from '../../../components/toast';
import { useTexts } from '../../../i18n/texts';
import { useFormatter } from '../../../i18n/useFormatter';
import { submit } from '../../../sync/actions';
import { useLedger } from '../../../sync/hooks';
import { budgetTexts } from '../texts';

/** Asks first when it would replace an amount, and is off when it would change nothing. */
export function CopyButton({ month }: { month: Month }): ReactNode {
  const t = useTexts(budgetTexts);
  const format = useFormatter();
  const effect = effectOfCopying(useLedger(), month);

  async function copy(): Promise<void> {
    const message = t('replaceMessage', { month: format.month(addMonths(month, -1)) });
    const question = { title: t('replaceTitle'), message, confirmLabel: t('replace') };
    if (effect === 'replaces' && !(await confirm(question))) return;
    if (submit('copyLastPlan', { month })) showToast(t('copied'));
  }

  return (
    <Button
      small
      kind="secondary"
      label={t('copy')}
      disabled={effect === 'nothing'}
      onPress={() => void copy()}
    />
  );
}
