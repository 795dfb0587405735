import { useState, type ReactNode } from 'react';
import type { IconName } from '../theme/icons';
import type { Choice } from './Pill';
import { useProGate } from './useProGate';
import { ListRow } from './Row';
import { ChoiceSheet } from './Sheet';
import { Text } from './Text';

export interface ChooserProps<Value> {
  title: string;
  /** Shown above the choices. */
  note?: string;
  /** Called only once the sheet opens: there may be years of months to name. */
  choices: () => readonly Choice<Value>[];
  value: Value;
  onChoose: (value: Value) => void;
  pro?: boolean;
  /** Draws the control that opens the sheet. */
  children: (control: { onPress: () => void; locked?: boolean }) => ReactNode;
}

/** A control that opens a sheet of choices. */
export function Chooser<Value>({ note, choices, pro, children, ...sheet }: ChooserProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { locked, gate } = useProGate();
  const open = (): void => setIsOpen(true);
  return (
    <>
      {children(pro ? { locked, onPress: gate(open) } : { onPress: open })}
      {isOpen && (
        <ChoiceSheet {...sheet} choices={choices()} onClose={() => setIsOpen(false)}>
          {note ? <Text tone="muted">{note}</Text> : null}
        </ChoiceSheet>
      )}
    </>
  );
}

interface ChoiceRowProps<Value> extends Omit<ChooserProps<Value>, 'choices' | 'children'> {
  icon?: IconName;
  choices: readonly Choice<Value>[];
}

/** A row that names the current choice and opens a sheet of the others. */
export function ChoiceRow<Value>({ icon, choices, ...chooser }: ChoiceRowProps<Value>): ReactNode {
  const chosen = choices.find(({ value }) => value === chooser.value)?.label;
  return (
    <Chooser {...chooser} choices={() => choices}>
      {(control) => (
        <ListRow
          bare
          chevron
          icon={icon}
          title={chooser.title}
          value={chosen}
          valueTone="link"
          {...control}
        />
      )}
    </Chooser>
  );
}
