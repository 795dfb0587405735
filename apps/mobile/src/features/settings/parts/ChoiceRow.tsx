import { useState, type ReactNode } from 'react';
import type { Choice } from '../../../components/Pill';
import { ListRow } from '../../../components/Row';
import { ChoiceSheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import type { IconName } from '../../../theme/icons';

interface ChoiceRowProps<Value> {
  icon: IconName;
  title: string;
  /** Shown above the choices. */
  note?: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChoose: (value: Value) => void;
}

/** A setting with its current value, which opens a sheet of the others. */
export function ChoiceRow<Value>({ icon, note, ...choice }: ChoiceRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        bare
        chevron
        icon={icon}
        title={choice.title}
        value={choice.choices.find(({ value }) => value === choice.value)?.label}
        valueTone="muted"
        onPress={() => setIsOpen(true)}
      />
      <ChoiceSheet {...choice} visible={isOpen} onClose={() => setIsOpen(false)}>
        {note ? <Text tone="muted">{note}</Text> : null}
      </ChoiceSheet>
    </>
  );
}
