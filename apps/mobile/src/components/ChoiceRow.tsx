import { useState, type ReactNode } from 'react';
import type { IconName } from '../theme/icons';
import { useProGate } from './Pro';
import { ListRow } from './Row';
import { ChoiceSheet, type ChoiceSheetProps } from './Sheet';
import { Text } from './Text';

interface ChoiceRowProps<Value> extends Omit<ChoiceSheetProps<Value>, 'onClose' | 'visible' | 'children'> {
  icon?: IconName;
  /** Shown above the choices. */
  note?: string;
  pro?: boolean;
}

/** A row that names the current choice and opens a sheet of the others. */
export function ChoiceRow<Value>({ icon, note, pro, ...sheet }: ChoiceRowProps<Value>): ReactNode {
  const [open, setOpen] = useState(false);
  const { locked, gate } = useProGate();
  const show = (): void => setOpen(true);
  return (
    <>
      <ListRow
        bare
        chevron
        icon={icon}
        title={sheet.title}
        value={sheet.choices.find(({ value }) => value === sheet.value)?.label}
        valueTone="link"
        locked={pro && locked}
        onPress={pro ? gate(show) : show}
      />
      {open && (
        <ChoiceSheet {...sheet} onClose={() => setOpen(false)}>
          {note ? <Text tone="muted">{note}</Text> : null}
        </ChoiceSheet>
      )}
    </>
  );
}
