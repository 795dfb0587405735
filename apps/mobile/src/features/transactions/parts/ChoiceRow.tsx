import { useState, type ReactNode } from 'react';
import { useProGate } from '../../../components/Pro';
import { ListRow } from '../../../components/Row';
import { ChoiceSheet, type ChoiceSheetProps } from '../../../components/Sheet';

type ChoiceRowProps<Value> = Omit<ChoiceSheetProps<Value>, 'onClose' | 'visible'> & { pro?: boolean };

/** A row that names the current choice and opens a sheet of the others. */
export function ChoiceRow<Value>({ pro, ...sheet }: ChoiceRowProps<Value>): ReactNode {
  const [open, setOpen] = useState(false);
  const { locked, gate } = useProGate();
  const show = (): void => setOpen(true);
  return (
    <>
      <ListRow
        bare
        chevron
        title={sheet.title}
        value={sheet.choices.find(({ value }) => value === sheet.value)?.label}
        valueTone="link"
        locked={pro && locked}
        onPress={pro ? gate(show) : show}
      />
      <ChoiceSheet {...sheet} visible={open} onClose={() => setOpen(false)} />
    </>
  );
}
