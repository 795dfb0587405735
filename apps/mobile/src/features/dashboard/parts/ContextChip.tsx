import { CONTEXT_IDS, type ContextId } from '@savings-rate/domain/records/fields';
import { useState, type ReactNode } from 'react';
import { Pill } from '../../../components/Pill';
import { ChoiceSheet } from '../../../components/Sheet';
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
  const [open, setOpen] = useState(false);
  const nameOf = (context: ContextId | undefined): string => (context ? common(context) : t('all'));
  return (
    <>
      <Pill
        caret
        selected={value !== undefined}
        label={nameOf(value)}
        aria-label={t('contextIs', { context: nameOf(value) })}
        onPress={() => setOpen(true)}
      />
      <ChoiceSheet
        visible={open}
        title={common('context')}
        choices={[undefined, ...CONTEXT_IDS].map((context) => ({ value: context, label: nameOf(context) }))}
        value={value}
        onChoose={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
