import { CONTEXT_IDS, type ContextId } from '@savings-rate/domain/records/fields';
import type { ReactNode } from 'react';
import { Chooser } from '../../../components/Chooser';
import { Pill } from '../../../components/Pill';
import { commonTexts } from '../../../i18n/common';
import { useTexts } from '../../../i18n/texts';
import { dashboardTexts } from '../texts';

interface ContextChipProps {
  value: ContextId | undefined;
  onChange: (context: ContextId | undefined) => void;
}

export function ContextChip({ value, onChange }: ContextChipProps): ReactNode {
  const t = useTexts(dashboardTexts);
  const common = useTexts(commonTexts);
  const nameOf = (context: ContextId | undefined): string => (context ? common(context) : t('all'));
  const choices = [undefined, ...CONTEXT_IDS].map((context) => ({ value: context, label: nameOf(context) }));
  return (
    <Chooser title={common('context')} choices={() => choices} value={value} onChoose={onChange}>
      {(control) => (
        <Pill
          caret
          selected={value !== undefined}
          label={nameOf(value)}
          aria-label={t('contextIs', { context: nameOf(value) })}
          {...control}
        />
      )}
    </Chooser>
  );
}
